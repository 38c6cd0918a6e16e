import { boxAround, boxesOverlap, boxSurrounds, loosenBox } from './boxes.js';
import { fitCamera, toScreen } from './camera.js';
import { NO_INSETS, planView } from './planView.js';

const LEAST_SPAN_M = 1300;
const ROOM_AROUND = 1.4;
const SUBJECT_ROOM_PT = 26;
const BACK_BUTTON_ROOM_PT = 60;

/**
 * Plans a chart that cannot be panned, so a name must be whole, and off the subject, to be shown.
 * @param {{ anchor: { x: number, y: number }, box: number[] }} subject
 */
export const planStill = (content, subject, size) => {
  const camera = fitCamera(loosenBox(subject.box, ROOM_AROUND, LEAST_SPAN_M), size, NO_INSETS);
  const plan = planView(content, { camera, size });
  const screen = [BACK_BUTTON_ROOM_PT, 0, size.width, size.height];
  const kept = boxAround(toScreen(camera, size, subject.anchor), SUBJECT_ROOM_PT);
  const isLegible = ({ box }) => boxSurrounds(screen, box) && !boxesOverlap(kept, box);
  return { ...plan, labels: plan.labels.filter(isLegible) };
};
