import FlatQueue from 'flatqueue';
import { Refusal } from '../gazetteer/refusal.js';
import { CELL_M, NEIGHBOURS, cellGapM, centreOf, reachable, spread } from '../water/grid.js';
import {
  areaM2,
  around,
  boxOf,
  boxShape,
  contains,
  grow,
  hullOf,
  merge,
  overlap,
  piecesOf,
  subtract,
  toPoint,
} from '../water/shapes.js';
import { snap, withoutArms, withoutScraps } from './board.js';

const LARGEST_SPOT_M2 = 8e6;
const CANAL_WIDTH_M = 80;
const CENTRING_M = 120;
const LOOK_BEYOND_M = 300;

/** The widest water within a short drift of a cell. */
export const centreNear = (board, cell, driftM = CENTRING_M) =>
  reachable(cell, driftM, board.isFree).reduce((best, other) =>
    board.sea.clearanceM(other) > board.sea.clearanceM(best) ? other : best,
  );

const pieceAt = (shape, point) => piecesOf(shape).find((piece) => contains(piece, point)) ?? [];

/** Adds the dead ends that a shape seals off, such as the head of a winding bayou. */
export const withPockets = (board, shape, largestM2) => {
  if (shape.length === 0) return shape;
  const box = boxOf(shape, 1200);
  const edge = grow(shape, 2);
  const pockets = piecesOf(subtract(board.freePartOf(boxShape(box)), edge))
    .filter(
      (piece) => areaM2(piece) < largestM2 && boxOf(piece).every((side, i) => side !== box[i]),
    )
    .map((piece) => grow(piece, 4))
    .filter((piece) => overlap(piece, edge).length > 0);
  return board.freePartOf(merge([shape, ...pockets]));
};

const finish = (board, water, centre) => {
  const canalM = Math.min(CANAL_WIDTH_M, 0.6 * board.sea.clearanceM(centre));
  const shape = withoutScraps(pieceAt(withoutArms(water, canalM), centreOf(centre)));
  if (areaM2(shape) > LARGEST_SPOT_M2) throw new Refusal('Over 8 km², so a label and not a spot');
  return shape;
};

/** The water between the shores within reach of a pass's line, closed headland to headland. */
export const cutPass = (board, place) => {
  const centre = snap(place, 'free water', board.isFree);
  const corridor = around(place.line.map(toPoint), place.reach_m[0]);
  const shores = overlap(corridor, board.sea.landIn(boxOf(corridor, 100)));
  if (piecesOf(shores).length < 2) throw new Refusal('No shore on both sides');
  const between = board.freePartOf(overlap(hullOf(shores.flat()), corridor));
  const water = pieceAt(between, centreOf(centre));
  return finish(board, withPockets(board, water, 0.15 * areaM2(water)), centre);
};

/** For each cell of a zone, the clearance at the tightest point of the widest way to it. */
const bottlenecks = (sea, centre, zone) => {
  const tightestM = new Map([[centre, sea.clearanceM(centre)]]);
  const queue = new FlatQueue();
  queue.push(centre, 0);
  while (queue.length > 0) {
    const cell = queue.pop();
    for (const step of NEIGHBOURS) {
      const next = cell + step;
      if (!zone.has(next) || tightestM.has(next)) continue;
      tightestM.set(next, Math.min(tightestM.get(cell), sea.clearanceM(next)));
      queue.push(next, -tightestM.get(next));
    }
  }
  return tightestM;
};

/** Other water than the bay's: much wider than it, or widening again beyond a neck. */
const waterOutside = (board, centre, reachM) => {
  const { clearanceM } = board.sea;
  const ownM = clearanceM(centre);
  const zone = new Set(reachable(centre, reachM + LOOK_BEYOND_M, board.isFree));
  const hearts = [...bottlenecks(board.sea, centre, zone)]
    .filter(
      ([cell, neckM]) => clearanceM(cell) > (neckM < 0.7 * ownM ? 1.5 * neckM : 1.7 * ownM) + 30,
    )
    .map(([cell]) => ({ cell, limitM: clearanceM(cell) + 1.5 * CELL_M, owner: 'outside' }));
  const beyondCentre = (cell) => zone.has(cell) && cellGapM(cell, centre) > ownM;
  return new Set(spread(hearts, beyondCentre).get('outside'));
};

/** The water within reach of a bay's position, up to its necks, closed headland to headland. */
export const cutBay = (board, place) => {
  const [reachM] = place.reach_m;
  const centre = centreNear(
    board,
    snap(place, 'free water', board.isFree),
    Math.min(CENTRING_M, reachM / 8),
  );
  const outside = waterOutside(board, centre, reachM);
  const inside = reachable(centre, reachM, (cell) => board.isFree(cell) && !outside.has(cell));
  const shore = inside.filter(board.sea.isShore).map(centreOf);
  const water = pieceAt(board.freePartOf(grow(hullOf(shore), CELL_M)), centreOf(centre));
  if (water.length === 0) throw new Refusal('No shore encloses it');
  return finish(board, withPockets(board, water, 1.5 * areaM2(water)), centre);
};
