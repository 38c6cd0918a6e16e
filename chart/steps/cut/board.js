import { blur2, extent } from 'd3-array';
import { contours } from 'd3-contour';
import { Refusal } from '../refusal.js';
import {
  CELL_COUNT,
  cellAt,
  columnOf,
  COLUMNS,
  gridPoint,
  nearestCell,
  paint,
  rowOf,
} from '../water/grid.js';
import { toPoint } from '../water/points.js';
import {
  areaM2,
  boxesMeet,
  boxOf,
  grow,
  merge,
  overlap,
  perimeterM,
  piecesOf,
  subtract,
  thinLine,
} from '../water/shapes.js';

// A named point can lie this far from the water that it names.
const SNAP_M = 450;
const OUTLINE_TOLERANCE_M = 6;
const LEAST_AREA_M2 = 4000;
const LEAST_HOLE_M2 = 120_000;
const LEAST_WIDTH_M = 20;
const LEAST_SHARE_OF_LARGEST = 0.15;
const NEIGHBOURHOOD_M = 500;

// Far from any free water, a share would otherwise be nothing divided by nothing.
const LEAST_VOTES = 0.02;

/** The cell closest to a place that `suits`, or a refusal saying `what` is missing. */
export const snap = (place, what, suits, withinM = SNAP_M) => {
  const cell = nearestCell(cellAt(toPoint(place)), withinM, suits);
  if (cell === undefined) throw new Refusal(`No ${what} within ${withinM} m`);
  return cell;
};

/** Removes every arm narrower than `widthM`. `choose` picks among the bodies that they joined. */
export const withoutArms = (shape, widthM, choose = (bodies) => bodies) =>
  overlap(shape, grow(choose(grow(shape, -widthM / 2)), widthM / 2 + OUTLINE_TOLERANCE_M));

/** Drops the scraps and slivers that cutting leaves, and refuses a shape that is nothing more. */
export const withoutScraps = (shape) => {
  const pieces = piecesOf(shape).filter(
    (piece, _, [largest]) =>
      areaM2(piece) >= Math.max(LEAST_AREA_M2, LEAST_SHARE_OF_LARGEST * areaM2(largest)) &&
      (2 * areaM2(piece)) / perimeterM(piece[0]) >= LEAST_WIDTH_M,
  );
  if (pieces.length === 0) throw new Refusal('Too little water of its own');
  return pieces.flat();
};

const windowAround = (cells, marginCells) => {
  const widened = ([first, last]) => [first - marginCells, last + marginCells];
  const [west, east] = widened(extent(cells, columnOf));
  const [south, north] = widened(extent(cells, rowOf));
  return { west, south, width: east - west + 1, height: north - south + 1 };
};

/**
 * A smooth outline around cells. Only free water votes on where it runs, so it carries on under
 * land and earlier spots, and subtracting those leaves no gap beside them.
 */
const trace = (cells, blurCells, isFree) => {
  if (cells.length === 0) return [];
  const { west, south, width, height } = windowAround(cells, Math.ceil(3 * blurCells) + 1);
  const own = new Float32Array(width * height);
  for (const cell of cells) own[(rowOf(cell) - south) * width + columnOf(cell) - west] = 1;
  const free = own.map(
    (isOwn, i) => isOwn || isFree((south + Math.floor(i / width)) * COLUMNS + west + (i % width)),
  );
  [own, free].forEach((data) => blur2({ data, width, height }, blurCells));
  const share = own.map((votes, i) => votes / Math.max(free[i], LEAST_VOTES));
  const rings = contours().size([width, height]).contour(share, 0.5).coordinates.flat();
  const toRing = (ring) => ring.map(([column, row]) => gridPoint(west + column, south + row));
  const outline = merge([
    rings.map((ring) => thinLine(toRing(ring.slice(1)), OUTLINE_TOLERANCE_M)),
  ]);
  return outline.filter((ring) => areaM2([ring]) > 0 || -areaM2([ring]) >= LEAST_HOLE_M2);
};

/** The water being shared out. Whatever one spot takes, no later spot on this board can have. */
export const createBoard = (sea) => {
  const takenCells = new Uint8Array(CELL_COUNT);
  const taken = [];
  const isFree = (cell) => sea.isWater(cell) && takenCells[cell] === 0;
  const freePartOf = (shape) => {
    if (shape.length === 0) return shape;
    const box = boxOf(shape, NEIGHBOURHOOD_M);
    const neighbours = taken.filter((other) => boxesMeet(box, other.box));
    return subtract(shape, [...sea.landIn(box), ...neighbours.flatMap((other) => other.shape)]);
  };

  return {
    sea,
    isFree,
    freePartOf,
    outlineOf: (cells, blurCells) => freePartOf(trace(cells, blurCells, isFree)),
    take(shape) {
      taken.push({ shape, box: boxOf(shape) });
      paint(takenCells, shape, 1);
    },
  };
};
