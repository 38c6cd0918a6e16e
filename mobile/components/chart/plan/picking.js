import { unproject } from '@grassline/chart/drawing.js';
import { boxHolds, loosenBox } from './boxes.js';
import { fromScreen, toScreen } from './camera.js';
import { bestMember, choosePins } from './colouring.js';

const DIRECT_HIT_PT = 12;
const PIN_TARGET_PT = 30;
const NEAR_MISS_PT = 26;

/**
 * What a tap meant. Whatever is right under the finger wins, topmost first; failing that, whatever
 * it narrowly missed.
 *
 * @param {ReturnType<import('./planView.js').planView>} plan
 * @param {{ x: number, y: number }} point - on the screen
 * @param {{ view: object | null, closedWaterAt: Function }} chart
 * @returns {{ kind: string, place: object } | null} `spot`, or the kind of a mark
 */
export const pickAt = (plan, point, { view, closedWaterAt }) => {
  const { camera, size, spots } = plan;
  const scores = spots.scoresIn(view);
  const position = unproject(fromScreen(camera, size, point));
  const found = (kind, place) => (place ? { kind, place } : null);

  const markers = plan.figures
    .filter(({ isMarker }) => isMarker)
    .map((figure) => ({
      kind: 'spot',
      place: spots.entries[bestMember(figure, scores)].spot,
      ...toScreen(camera, size, figure.anchor),
    }));
  const gapPt = ({ x, y }) => Math.hypot(x - point.x, y - point.y);
  const nearestOf = (symbols, reachPt) => {
    const [nearest] = symbols
      .filter((s) => gapPt(s) <= reachPt)
      .sort((a, b) => gapPt(a) - gapPt(b));
    return found(nearest?.kind, nearest?.place);
  };
  const marks = plan.marks.filter(({ kind }) => kind !== 'me');
  const pin = choosePins(plan, scores).find(({ box }) =>
    boxHolds(loosenBox(box, 1, PIN_TARGET_PT), point),
  );

  return (
    found('spot', pin && spots.entries[pin.member].spot) ??
    nearestOf(marks, DIRECT_HIT_PT) ??
    nearestOf(markers, DIRECT_HIT_PT / (plan.isClose ? 1 : 2)) ??
    found('spot', spots.spotAt(position, 0)) ??
    found('closed', closedWaterAt(position, 0)) ??
    nearestOf(marks, NEAR_MISS_PT) ??
    found('spot', spots.spotAt(position, NEAR_MISS_PT * camera.mPerPt))
  );
};
