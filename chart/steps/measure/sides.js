import { greatest, groups, least } from 'd3-array';
import { compassWord } from '@grassline/rules/wording';
import { islandOf } from '../cut/strips.js';
import { CELL_M, cellsIn, centreOf } from '../water/grid.js';
import {
  bearingDeg,
  gapM,
  grow,
  hullOf,
  middleOf,
  perimeterM,
  toPosition,
} from '../water/shapes.js';
import { fromRecord } from './records.js';
import { STRETCH_M, STRIP_M } from './sizes.js';

const LONGEST_WHOLE_KEY_M = 1.3 * STRETCH_M;
const LONGEST_TWO_SIDED_M = 2.6 * STRETCH_M;
const LONGEST_FOUR_SIDED_M = 5 * STRETCH_M;
const SHORTEST_SIDE_M = 700;

/**
 * A key too large for one spot becomes its two or four sides. Larger islands need a local name for
 * each stretch, which only a person can give.
 */
export const sidesOf = (sea, place) => {
  const island = place.shape === 'key' && islandOf(sea, place);
  const [hull] = island ? hullOf(island[0]) : [];
  const girthM = hull ? perimeterM(hull) : 0;
  if (girthM <= LONGEST_WHOLE_KEY_M || girthM > LONGEST_FOUR_SIDED_M) return [place];

  const shore = cellsIn(grow(island, 1.5 * CELL_M)).filter(
    (cell) => sea.isShore(cell) && sea.isWide(cell),
  );
  const middle = middleOf(cellsIn([hull]).map(centreOf));
  const tip = greatest(hull, (corner) => gapM(middle, corner));
  const firstDeg = 45 * Math.round((bearingDeg(middle, tip) + 90) / 45);
  const sideDeg = girthM <= LONGEST_TWO_SIDED_M ? 180 : 90;
  const sideOf = (point) =>
    compassWord(
      (firstDeg + 720 + sideDeg * Math.round((bearingDeg(middle, point) - firstDeg) / sideDeg)) %
        360,
    );

  return groups(shore.map(centreOf), sideOf)
    .filter(([, points]) => points.length * CELL_M >= SHORTEST_SIDE_M)
    .map(([side, points]) => {
      const sideMiddle = middleOf(points);
      return {
        ...place,
        ...fromRecord(`${place.record}:${side}`),
        ...toPosition(least(points, (point) => gapM(point, sideMiddle))),
        name: `${place.name}, ${side} side`,
        shape: 'shore',
        length_m: LONGEST_WHOLE_KEY_M,
        reach_m: [STRIP_M],
      };
    });
};
