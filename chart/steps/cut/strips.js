import { Refusal } from '../refusal.js';
import { CELL_M, cellAt, cellsIn, NEXT_CELL_M, spread } from '../water/grid.js';
import { toPoint } from '../water/points.js';
import { grow, perimeterM } from '../water/shapes.js';
import { snap, withoutArms, withoutScraps } from './board.js';

// A stretch follows the shore through water this close to it, so it steps over a canal's mouth.
const ALONG_SHORE_M = 2.3 * CELL_M;
const KEY_SNAP_M = 160;
const LONGEST_KEY_SHORE_M = 15_000;
const SLIVER_M = 16;
const BLUR_CELLS = 1;

/** The land that a key's position is on, or just off. */
export const islandOf = (sea, place) => sea.islandNear(cellAt(toPoint(place)), KEY_SNAP_M);

export const smallIslandAt = (sea, place) => {
  const island = islandOf(sea, place);
  if (!island || perimeterM(island[0]) > LONGEST_KEY_SHORE_M) {
    throw new Refusal('The coast has no small island here');
  }
  return island;
};

// Only a creek's mouth and a park's bank run into narrow water; that keeps the rest out of canals.
const mayHold = (board, cell, { shape }) =>
  board.isFree(cell) && (shape === 'mouth' || shape === 'bank' || board.sea.isWide(cell));

/** Where a strip starts from: all around a key, or else the shore nearest to its position. */
export const stripSeeds = (board, place) => {
  const isOwnShore = (cell) => board.sea.isShore(cell) && mayHold(board, cell, place);
  const seedAt = (cell) => ({ cell, limitM: place.length_m / 2, owner: place });
  if (place.shape !== 'key') return [seedAt(snap(place, 'free shore', isOwnShore))];

  return cellsIn(grow(smallIslandAt(board.sea, place), NEXT_CELL_M))
    .filter(isOwnShore)
    .map(seedAt);
};

/** Neighbours share out the shore between them, and then the water off it. */
export const shareStrips = (board, seeds) => {
  const { sea } = board;
  const landBy = (cell) => sea.islandNear(cell, ALONG_SHORE_M);
  const homes = new Map(seeds.map(({ cell, owner }) => [owner, landBy(cell)]));
  const isOwnLand = (island, place) =>
    place.shape === 'mouth' ||
    place.shape === 'key' ||
    island === homes.get(place) ||
    sea.isIslet(island);
  const stretches = spread(
    seeds,
    (cell, place) =>
      sea.clearanceM(cell) <= ALONG_SHORE_M &&
      mayHold(board, cell, place) &&
      isOwnLand(landBy(cell), place),
  );
  const shoreSeeds = [...stretches].flatMap(([place, cells]) =>
    cells
      .filter(sea.isShore)
      .map((cell) => ({ cell, limitM: place.reach_m[0] - CELL_M, owner: place })),
  );
  return spread(shoreSeeds, (cell, place) => mayHold(board, cell, place));
};

export const cutStrip = (board, cells) =>
  withoutScraps(withoutArms(board.outlineOf(cells, BLUR_CELLS), SLIVER_M));
