import { centreOf, spread } from '../water/grid.js';
import { bearingDeg, gapM, toPoint } from '../water/points.js';
import { snap, withoutArms, withoutScraps } from './board.js';

const SLIVER_M = 50;
const BLUR_CELLS = 3;

export const OPEN_FLAT_SHAPES = ['grass', 'shoal'];

export const flatSeed = (board, place) => ({
  cell: snap(place, 'free water', board.isFree),
  limitM: place.length_m / 2,
  owner: place,
});

/** Each flat's ground: the free water that is nearer to it than to any other flat. */
export const shareFlats = (board, seeds) => spread(seeds, board.isFree);

/** How far out a cell lies: from the shore for `grass`, from the flat's position for a `shoal`. */
export const outwardM = (sea, shape, origin, cell) =>
  shape === 'grass' ? sea.clearanceM(cell) : gapM(origin, centreOf(cell));

/** The figures of `reach_m` run clockwise from north in equal steps; one figure holds all round. */
const reachTowardM = (reachesM, headingDeg) => {
  const step = (headingDeg / 360) * reachesM.length;
  const [before, after] = [Math.floor(step), Math.ceil(step) % reachesM.length];
  return reachesM[before] + (reachesM[after] - reachesM[before]) * (step - before);
};

export const isWithinReach = (sea, place) => {
  const origin = toPoint(place);
  return (cell) =>
    outwardM(sea, place.shape, origin, cell) <=
    reachTowardM(place.reach_m, bearingDeg(origin, centreOf(cell)));
};

export const cutFlat = (board, ground, place) => {
  const outline = board.outlineOf(ground.filter(isWithinReach(board.sea, place)), BLUR_CELLS);
  return withoutScraps(withoutArms(outline, SLIVER_M));
};
