import { readFileSync } from 'node:fs';
import {
  CELL_COUNT,
  CELL_M,
  cellAt,
  COLUMNS,
  gridPoint,
  nearestCell,
  NEXT_CELL_M,
  paint,
  ROWS,
} from './grid.js';
import { pointAlong } from './points.js';
import { areaM2, cropTo, toShape } from './shapes.js';
import { indexPoints, indexShapes } from './spatialIndex.js';

const LAND_FILE = new URL('../../sources/land.geojson', import.meta.url);

// A cell's clearance is its distance from land in metres, or one of these.
const LAND = 0;
const UNMEASURED = 60_000;
const OPEN_GULF = 65_535;

// No part of Tampa Bay or Charlotte Harbor is this far from land, so what lies beyond is the Gulf.
const OPEN_GULF_UNITS = 7500;
const BLOCK_CELLS = 50;
const BORDER_CELLS = 2;
const ISLET_M2 = 25_000;

// Water too narrow for a circle of this radius is a canal or a creek.
const CANAL_CLEARANCE_M = 55;

// A line of sight strides by this share of the clearance, which is safe against the mask's error.
const STRIDE_SHARE = 0.9;

// Half of a 5 × 5 chamfer mask, which measures distance to within 2%.
const CHAMFER = [
  [0, 1],
  [1, 0],
  [1, 1],
  [1, -1],
  [1, 2],
  [1, -2],
  [2, 1],
  [2, -1],
];
const CHAMFER_STEPS = Int32Array.from(CHAMFER, ([rows, columns]) => rows * COLUMNS + columns);
const CHAMFER_M = Int32Array.from(CHAMFER, (step) => Math.round(Math.hypot(...step) * CELL_M));

/** Largest first. */
export const readIslands = () =>
  JSON.parse(readFileSync(LAND_FILE, 'utf8'))
    .features.map(({ geometry }) => toShape(geometry))
    .sort((a, b) => areaM2(b) - areaM2(a));

/** The runs of cells that lie near any coast, in order. The rest of the grid is never looked at. */
const coastalRuns = (islands) => {
  const corners = indexPoints(islands.flat(2));
  const runs = [];
  for (let south = BORDER_CELLS; south < ROWS; south += BLOCK_CELLS) {
    for (let west = BORDER_CELLS; west < COLUMNS; west += BLOCK_CELLS) {
      const { x, y } = gridPoint(west + BLOCK_CELLS / 2, south + BLOCK_CELLS / 2);
      if (corners.neighbors(x, y, 1, OPEN_GULF_UNITS).length === 0) continue;
      const east = Math.min(west + BLOCK_CELLS, COLUMNS - BORDER_CELLS);
      for (let row = south; row < Math.min(south + BLOCK_CELLS, ROWS - BORDER_CELLS); row++) {
        runs.push([row * COLUMNS + west, row * COLUMNS + east]);
      }
    }
  }
  return runs.sort((a, b) => a[0] - b[0]);
};

const measureClearance = (islands) => {
  const clearance = new Uint16Array(CELL_COUNT).fill(OPEN_GULF);
  const runs = coastalRuns(islands);
  runs.forEach(([first, end]) => clearance.fill(UNMEASURED, first, end));
  islands.forEach((island) => paint(clearance, island, LAND));

  const relax = (cell, direction) => {
    let least = clearance[cell];
    if (least === LAND) return;
    for (let i = 0; i < CHAMFER_STEPS.length; i++) {
      const byNeighbour = clearance[cell - direction * CHAMFER_STEPS[i]] + CHAMFER_M[i];
      if (byNeighbour < least) least = byNeighbour;
    }
    clearance[cell] = least;
  };
  for (const [first, end] of runs) for (let cell = first; cell < end; cell++) relax(cell, 1);
  for (const [first, end] of runs.reverse()) {
    for (let cell = end - 1; cell >= first; cell--) relax(cell, -1);
  }
  return clearance;
};

/** The committed coast, both as outlines and as each cell's distance from land. */
export const loadSea = () => {
  const islands = readIslands();
  const index = indexShapes(islands);
  const islandsIn = (box) =>
    index
      .search(...box)
      .sort((a, b) => a - b)
      .map((i) => islands[i]);
  const clearance = measureClearance(islands);
  const islets = new Set(islands.filter((island) => areaM2(island) < ISLET_M2));
  // The mainland is the first, so it needs no painting.
  const islandOfCell = new Uint16Array(CELL_COUNT);
  islands.forEach((island, i) => i > 0 && paint(islandOfCell, island, i));

  const isLand = (cell) => clearance[cell] === LAND;
  const isWater = (cell) => clearance[cell] > LAND && clearance[cell] < OPEN_GULF;
  const coversFrom = (cell, awayM) =>
    clearance[cell] >= CANAL_CLEARANCE_M && awayM < clearance[cell] + CELL_M / 2;

  return {
    /** Inshore water: neither land nor the open Gulf. */
    isWater,
    isLand,
    /** Water that touches land. */
    isShore: (cell) => clearance[cell] > LAND && clearance[cell] < NEXT_CELL_M,
    /** Water that is no canal or creek. */
    isWide: (cell) =>
      isWater(cell) && nearestCell(cell, CANAL_CLEARANCE_M + CELL_M / 2, coversFrom) !== undefined,
    clearanceM: (cell) => clearance[cell],
    landIn: (box) => cropTo(islandsIn(box).flat(), box),
    /** The nearest land, as one of the coast's shapes. */
    islandNear: (cell, withinM) => islands[islandOfCell[nearestCell(cell, withinM, isLand)]],
    isIslet: (island) => islets.has(island),

    /** How far it is to land on a heading: `limitM` at most, and Infinity into the open Gulf. */
    sightM(from, headingDeg, limitM) {
      let awayM = 0;
      while (awayM < limitM) {
        const clearM = clearance[cellAt(pointAlong(from, headingDeg, awayM))] ?? OPEN_GULF;
        if (clearM === LAND) return awayM;
        if (clearM === OPEN_GULF) return Infinity;
        awayM += Math.max(CELL_M / 2, STRIDE_SHARE * clearM - NEXT_CELL_M);
      }
      return limitM;
    },
  };
};
