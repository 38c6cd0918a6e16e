import { range } from 'd3-array';
import { clamp } from 'es-toolkit';
import FlatQueue from 'flatqueue';
import { EXTENT } from '../../extent.js';
import { toPoint } from './points.js';

/** The coast as square cells of 20 m. A cell is one number, counted by rows from the south-west. */
export const CELL_M = 20;

/** Takes in a cell's eight neighbours, and no more. */
export const NEXT_CELL_M = 1.5 * CELL_M;

// A cell's sides, in a point's units.
const CELL_X = 20;
const CELL_Y = 18;

const SOUTH_WEST = toPoint({ lat: EXTENT.south, lon: EXTENT.west });
const NORTH_EAST = toPoint({ lat: EXTENT.north, lon: EXTENT.east });

export const COLUMNS = Math.floor((NORTH_EAST.x - SOUTH_WEST.x) / CELL_X);
export const ROWS = Math.floor((NORTH_EAST.y - SOUTH_WEST.y) / CELL_Y);
export const CELL_COUNT = COLUMNS * ROWS;

/** What to add to a cell to reach each neighbour: the four sides, then the four corners. */
export const NEIGHBOURS = [
  1,
  -1,
  COLUMNS,
  -COLUMNS,
  COLUMNS + 1,
  COLUMNS - 1,
  1 - COLUMNS,
  -1 - COLUMNS,
];

const NEIGHBOUR_GAPS_M = NEIGHBOURS.map((_, i) => CELL_M * (i < 4 ? 1 : Math.SQRT2));

// A path of side and corner steps is at most this much longer than the straight line.
const STEP_EXCESS = 1.083;

export const columnOf = (cell) => cell % COLUMNS;

export const rowOf = (cell) => Math.floor(cell / COLUMNS);

export const cellAt = ({ x, y }) =>
  Math.floor((y - SOUTH_WEST.y) / CELL_Y) * COLUMNS + Math.floor((x - SOUTH_WEST.x) / CELL_X);

/** Whole numbers are the corners of cells. */
export const gridPoint = (column, row) => ({
  x: Math.round(SOUTH_WEST.x + column * CELL_X),
  y: Math.round(SOUTH_WEST.y + row * CELL_Y),
});

export const centreOf = (cell) => gridPoint(columnOf(cell) + 0.5, rowOf(cell) + 0.5);

export const cellGapM = (a, b) =>
  Math.sqrt((columnOf(a) - columnOf(b)) ** 2 + (rowOf(a) - rowOf(b)) ** 2) * CELL_M;

/** The cells whose centres lie in a shape, as runs of `[first, afterLast]`. */
const runsIn = (shape) => {
  const crossings = [];
  for (const ring of shape) {
    ring.forEach((to, i) => {
      const from = ring.at(i - 1);
      const [fromRow, toRow] = [from, to].map(({ y }) => (y - SOUTH_WEST.y) / CELL_Y - 0.5);
      const endRow = Math.min(ROWS, Math.max(fromRow, toRow));
      for (let row = Math.max(0, Math.ceil(Math.min(fromRow, toRow))); row < endRow; row++) {
        const x = from.x + ((to.x - from.x) * (row - fromRow)) / (toRow - fromRow);
        const column = Math.ceil((x - SOUTH_WEST.x) / CELL_X - 0.5);
        crossings.push(row * COLUMNS + clamp(column, 0, COLUMNS));
      }
    });
  }
  const sorted = Int32Array.from(crossings).sort();
  return Array.from({ length: sorted.length / 2 }, (_, i) => [sorted[2 * i], sorted[2 * i + 1]]);
};

export const cellsIn = (shape) => {
  const cells = [];
  for (const [first, end] of runsIn(shape)) {
    for (let cell = first; cell < end; cell++) cells.push(cell);
  }
  return cells;
};

export const paint = (layer, shape, value) =>
  runsIn(shape).forEach(([first, end]) => layer.fill(value, first, end));

const FARTHEST_SEARCH_CELLS = 50;
const SPAN = range(-FARTHEST_SEARCH_CELLS, FARTHEST_SEARCH_CELLS + 1);
const OUTWARD = SPAN.flatMap((rows) =>
  SPAN.map((columns) => ({
    step: rows * COLUMNS + columns,
    awayM: Math.sqrt(rows ** 2 + columns ** 2) * CELL_M,
  })),
).sort((a, b) => a.awayM - b.awayM);

/** The closest cell, up to a kilometre away, that `suits(cell, awayM)`; else undefined. */
export const nearestCell = (from, withinM, suits) => {
  for (const { step, awayM } of OUTWARD) {
    if (awayM > withinM) break;
    if (suits(from + step, awayM)) return from + step;
  }
  return undefined;
};

// Shared by every spread, which leaves `state` clear. Only the pages that it touches take memory.
const [CLAIMED, SETTLED] = [1, 2];
const claims = {
  state: new Uint8Array(CELL_COUNT),
  seedIndex: new Uint32Array(CELL_COUNT),
  pathM: new Float32Array(CELL_COUNT),
  awayM: new Uint16Array(CELL_COUNT),
};

/**
 * Spreads from every seed at once, around whatever cannot be entered, and gives each cell to the
 * seed that reaches it first.
 *
 * @param {{ cell: number, limitM: number, owner: any }[]} seeds
 * @param {(cell: number, owner: any) => boolean} mayEnter
 * @returns {Map<any, number[]>} each owner's cells, nearest first
 */
export const spread = (seeds, mayEnter) => {
  const cellsByOwner = new Map(seeds.map(({ owner }) => [owner, []]));
  const queue = new FlatQueue();
  const offer = (cell, seedIndex, pathM) => {
    const seed = seeds[seedIndex];
    const awayM = Math.max(cellGapM(seed.cell, cell), pathM / STEP_EXCESS);
    const isBeaten = claims.state[cell] === CLAIMED && awayM >= claims.awayM[cell];
    if (awayM > seed.limitM || isBeaten) return;
    claims.state[cell] = CLAIMED;
    claims.seedIndex[cell] = seedIndex;
    claims.pathM[cell] = pathM;
    claims.awayM[cell] = awayM;
    queue.push(cell, awayM);
  };

  seeds.forEach(({ cell }, seedIndex) => offer(cell, seedIndex, 0));
  while (queue.length > 0) {
    const cell = queue.pop();
    if (claims.state[cell] === SETTLED) continue;
    claims.state[cell] = SETTLED;
    const { owner } = seeds[claims.seedIndex[cell]];
    cellsByOwner.get(owner).push(cell);
    for (let i = 0; i < NEIGHBOURS.length; i++) {
      const next = cell + NEIGHBOURS[i];
      if (claims.state[next] === SETTLED || !mayEnter(next, owner)) continue;
      offer(next, claims.seedIndex[cell], claims.pathM[cell] + NEIGHBOUR_GAPS_M[i]);
    }
  }
  for (const cells of cellsByOwner.values()) for (const cell of cells) claims.state[cell] = 0;
  return cellsByOwner;
};

/** The cells that can be reached from one cell, nearest first. */
export const reachable = (cell, limitM, mayEnter) =>
  spread([{ cell, limitM, owner: cell }], mayEnter).get(cell);
