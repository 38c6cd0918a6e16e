import { projectBounds } from '@grassline/chart/drawing.js';
import { boxAround, boxSurrounds, middleOfBox } from './boxes.js';

/**
 * @typedef {{ x: number, y: number, mPerPt: number }} Camera - the point of the drawing plane at
 *   the middle of the chart, and the metres that one screen point covers
 * @typedef {{ width: number, height: number }} Size - of the chart on screen, in points
 */

export const NEAREST_M_PER_PT = 2;
export const FARTHEST_M_PER_PT = 480;

/** Where the middle of the chart may go: the coast, and the reefs off it. */
export const ROAMING_BOX = projectBounds([-83.2, 25.77, -81.33, 28.29]);

// A drawing is stretched while the fingers move, and is too blurred to keep beyond this.
const GREATEST_STRETCH = 2;

const LEAD_PT = 70;
const LEAD_OUTWARDS = 1.25;

export const clamp = (value, least, most) => {
  'worklet';
  return Math.min(Math.max(value, least), most);
};

const confine = ({ x, y, mPerPt }) => {
  'worklet';
  return {
    x: clamp(x, ROAMING_BOX[0], ROAMING_BOX[2]),
    y: clamp(y, ROAMING_BOX[1], ROAMING_BOX[3]),
    mPerPt,
  };
};

/** Whether the chart shows a bay or a few keys, rather than a region. */
export const isClose = ({ mPerPt }) => mPerPt < 40;

export const toScreen = (camera, size, { x, y }) => ({
  x: (x - camera.x) / camera.mPerPt + size.width / 2,
  y: (y - camera.y) / camera.mPerPt + size.height / 2,
});

export const fromScreen = (camera, size, { x, y }) => ({
  x: camera.x + (x - size.width / 2) * camera.mPerPt,
  y: camera.y + (y - size.height / 2) * camera.mPerPt,
});

/** `toScreen` as an SVG transform. */
export const metresToPoints = (camera, size) => {
  const origin = toScreen(camera, size, { x: 0, y: 0 });
  return `translate(${origin.x} ${origin.y}) scale(${1 / camera.mPerPt})`;
};

/** The part of the plane on screen, with a margin. */
export const boxInView = (camera, size, marginPt) =>
  boxAround(
    camera,
    (size.width / 2 + marginPt) * camera.mPerPt,
    (size.height / 2 + marginPt) * camera.mPerPt,
  );

/** Follows a finger that has moved by so many points. */
export const dragBy = ({ x, y, mPerPt }, rightPt, downPt) => {
  'worklet';
  return confine({ x: x - rightPt * mPerPt, y: y - downPt * mPerPt, mPerPt });
};

/** Magnifies by `factor`, keeping what is under a screen point where it is. */
export const zoomAbout = (camera, size, point, factor) => {
  'worklet';
  const mPerPt = clamp(camera.mPerPt / factor, NEAREST_M_PER_PT, FARTHEST_M_PER_PT);
  const closerM = camera.mPerPt - mPerPt;
  return confine({
    x: camera.x + (point.x - size.width / 2) * closerM,
    y: camera.y + (point.y - size.height / 2) * closerM,
    mPerPt,
  });
};

/** Shows the whole of a box between whatever covers the top and the bottom of the chart. */
export const fitCamera = (box, size, { top, bottom }) => {
  const clearHeight = Math.max(size.height - top - bottom, size.height / 2);
  const mPerPt = clamp(
    Math.max((box[2] - box[0]) / size.width, (box[3] - box[1]) / clearHeight),
    NEAREST_M_PER_PT,
    FARTHEST_M_PER_PT,
  );
  return dragBy({ ...middleOfBox(box), mPerPt }, 0, (top - bottom) / 2);
};

/** Whether a drawing made for one camera still fills the screen, sharply enough, under another. */
export const stillServes = (drawn, live, size, marginPt) =>
  boxSurrounds(boxInView(drawn, size, marginPt), boxInView(live, size, 0)) &&
  drawn.mPerPt / live.mPerPt <= GREATEST_STRETCH;

/** Where to draw for a camera that has outrun its drawing: further along its way, to last longer. */
export const aheadOf = (live, drawn) => {
  if (live.mPerPt < drawn.mPerPt) return live;
  if (live.mPerPt > drawn.mPerPt) return { ...live, mPerPt: live.mPerPt * LEAD_OUTWARDS };
  const leadM = LEAD_PT * live.mPerPt;
  const along = (axis) => live[axis] + clamp(live[axis] - drawn[axis], -leadM, leadM);
  return { ...live, x: along('x'), y: along('y') };
};
