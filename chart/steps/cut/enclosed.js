import FlatQueue from 'flatqueue';
import { Refusal } from '../refusal.js';
import {
  CELL_M,
  cellGapM,
  centreOf,
  NEIGHBOURS,
  NEXT_CELL_M,
  reachable,
  spread,
} from '../water/grid.js';
import { toPoint } from '../water/points.js';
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
} from '../water/shapes.js';
import { snap, withoutArms, withoutScraps } from './board.js';

const LARGEST_SPOT_M2 = 8e6;
const NARROWEST_MOUTH_M2 = 40;
const LAND_MARGIN_M = 100;

// Enough to close the gap that rounding leaves between shapes that touch.
const HAIRLINE_M = 2;

// An arm is a canal, and is cut off, if it is narrower than both of these. The share is of the
// clearance at the water's centre.
const CANAL_WIDTH_M = 80;
const CANAL_SHARE = 0.6;

// A bay takes in a dead end of up to this length, and up to this many times its own area.
const DEEPEST_POCKET_M = 1200;
const POCKET_RATIO = 1.5;

// A bay ends at water that is WIDER_RATIO times as wide as its centre. It also ends at a neck, under
// NECK_SHARE of that width, where the water beyond is BEYOND_NECK_RATIO times as wide as the neck.
const WIDER_RATIO = 1.7;
const NECK_SHARE = 0.7;
const BEYOND_NECK_RATIO = 1.5;
const SLACK_M = 30;
const LOOK_BEYOND_M = 300;

/** A cove's name may be printed just outside it, so the largest piece stands in. */
const pieceAt = (shape, point) => {
  const pieces = piecesOf(shape);
  return pieces.find((piece) => contains(piece, point)) ?? pieces[0] ?? [];
};

/** Adds the dead ends that a shape seals off, such as the head of a winding bayou. */
export const withPockets = (board, shape, largestM2, deepestM = DEEPEST_POCKET_M) => {
  if (shape.length === 0) return shape;
  const box = boxOf(shape, deepestM);
  const edge = grow(shape, HAIRLINE_M);
  const pockets = piecesOf(subtract(board.freePartOf(boxShape(box)), edge))
    .filter(
      (piece) => areaM2(piece) < largestM2 && boxOf(piece).every((side, i) => side !== box[i]),
    )
    .map((piece) => grow(piece, 2 * HAIRLINE_M))
    .filter((piece) => overlap(piece, edge).length > 0);
  return board.freePartOf(merge([shape, ...pockets]));
};

const finish = (board, water, centre) => {
  const canalM = Math.min(CANAL_WIDTH_M, CANAL_SHARE * board.sea.clearanceM(centre));
  const ownPiece = (pieces) => pieceAt(pieces, centreOf(centre));
  const shape = withoutScraps(ownPiece(withoutArms(water, canalM, ownPiece)));
  if (areaM2(shape) > LARGEST_SPOT_M2) throw new Refusal('Over 8 km², so a label and not a spot');
  return shape;
};

const countMouths = (sea, shape) => {
  const rim = subtract(grow(shape, CELL_M / 2), [
    ...grow(shape, HAIRLINE_M),
    ...sea.landIn(boxOf(shape, LAND_MARGIN_M)),
  ]);
  return piecesOf(rim).filter((piece) => areaM2(piece) >= NARROWEST_MOUTH_M2).length;
};

/** The water between the shores within reach of a pass's line, closed headland to headland. */
export const cutPass = (board, place) => {
  const centre = snap(place, 'free water', board.isFree);
  const corridor = around(place.line.map(toPoint), place.reach_m[0]);
  const shores = overlap(corridor, board.sea.landIn(boxOf(corridor, LAND_MARGIN_M)));
  if (piecesOf(shores).length < 2) throw new Refusal('No shore on both sides');
  const between = board.freePartOf(overlap(hullOf(shores.flat()), corridor));
  const water = pieceAt(between, centreOf(centre));
  if (countMouths(board.sea, water) < 2) throw new Refusal('Not open at both ends');
  return finish(board, water, centre);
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
  const widestAllowedM = (neckM) =>
    SLACK_M + (neckM < NECK_SHARE * ownM ? BEYOND_NECK_RATIO * neckM : WIDER_RATIO * ownM);
  const hearts = [...bottlenecks(board.sea, centre, zone)]
    .filter(([cell, neckM]) => clearanceM(cell) > widestAllowedM(neckM))
    .map(([cell]) => ({ cell, limitM: clearanceM(cell) + NEXT_CELL_M, owner: 'outside' }));
  const beyondCentre = (cell) => zone.has(cell) && cellGapM(cell, centre) > ownM;
  return new Set(spread(hearts, beyondCentre).get('outside'));
};

/** The water within reach of a bay's position, up to its necks, closed headland to headland. */
export const cutBay = (board, place) => {
  const [reachM] = place.reach_m;
  const centre = snap(place, 'free water', board.isFree);
  const outside = waterOutside(board, centre, reachM);
  const inside = reachable(centre, reachM, (cell) => board.isFree(cell) && !outside.has(cell));
  const shore = inside.filter(board.sea.isShore).map(centreOf);
  const water = pieceAt(board.freePartOf(grow(hullOf(shore), CELL_M)), centreOf(centre));
  if (water.length === 0) throw new Refusal('No shore encloses it');
  return finish(board, withPockets(board, water, POCKET_RATIO * areaM2(water)), centre);
};
