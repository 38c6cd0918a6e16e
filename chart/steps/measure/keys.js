import { compassWord } from '@grassline/rules/wording';
import { greatest, groups, least } from 'd3-array';
import { islandOf } from '../cut/strips.js';
import { CELL_M, cellsIn, centreOf, NEXT_CELL_M } from '../water/grid.js';
import { bearingDeg, gapM, middleOf, toPosition } from '../water/points.js';
import { grow, hullOf, perimeterM } from '../water/shapes.js';
import { fromRecord } from './records.js';
import { STRETCH_M, STRIP_M } from './sizes.js';

const LONGEST_WHOLE_KEY_M = 1.3 * STRETCH_M;
const LONGEST_TWO_SIDED_M = 2.6 * STRETCH_M;
const LONGEST_FOUR_SIDED_M = 5 * STRETCH_M;
const SHORTEST_SIDE_M = 700;

const sidesOf = (sea, place, island, hull) => {
  const shore = cellsIn(grow(island, NEXT_CELL_M)).filter(
    (cell) => sea.isShore(cell) && sea.isWide(cell),
  );
  const middle = middleOf(cellsIn([hull]).map(centreOf));
  const tip = greatest(hull, (corner) => gapM(middle, corner));
  // The first side faces across the key's length, to the nearest compass point.
  const firstDeg = 45 * Math.round((bearingDeg(middle, tip) + 90) / 45);
  const sideDeg = perimeterM(hull) <= LONGEST_TWO_SIDED_M ? 180 : 90;
  const sideOf = (point) => {
    const sidesOn = Math.round((bearingDeg(middle, point) - firstDeg) / sideDeg);
    return compassWord((firstDeg + sidesOn * sideDeg + 720) % 360);
  };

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

/**
 * A key too large for one spot becomes its two or four sides. One that the coast fuses to other
 * named land keeps only the shore at its own position. So does a long barrier island, whose other
 * stretches need local names that only a person can give.
 */
export const divideKeys = (sea, places) => {
  const islands = places.map((place) => place.shape === 'key' && islandOf(sea, place));
  return places.flatMap((place, i) => {
    const island = islands[i];
    if (!island) return place;
    const [hull] = hullOf(island[0]);
    const isFused = islands.indexOf(island) !== islands.lastIndexOf(island);
    if (isFused || perimeterM(hull) > LONGEST_FOUR_SIDED_M) return { ...place, shape: 'shore' };
    return perimeterM(hull) <= LONGEST_WHOLE_KEY_M ? place : sidesOf(sea, place, island, hull);
  });
};
