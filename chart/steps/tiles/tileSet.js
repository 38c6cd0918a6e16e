import * as clipper from 'clipper2-ts';
import { range } from 'd3-array';
import { DETAIL_LEVELS, pathText, project } from '../../drawing.js';
import { toPosition } from '../water/points.js';
import { cropTo, merge } from '../water/shapes.js';

/**
 * @typedef {{ box: number[], d: string }[][]} TileSet - for each of DETAIL_LEVELS, the tiles that
 *   hold anything, each with its SVG path data
 */

const OVERLAP_TOLERANCES = 8;

/** A shape of the snapshot's own units, moved on to the drawing plane. */
export const toPlane = (shape) =>
  shape.map((ring) =>
    ring
      .map((point) => project(toPosition(point)))
      .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))
      // The plane's y runs south, which would otherwise turn every outline into a hole.
      .reverse(),
  );

/** Drops the corners, and the whole rings, that are too small to see at a tolerance. */
export const thin = (shape, toleranceM) =>
  clipper
    .ramerDouglasPeuckerPaths(shape, toleranceM)
    .filter((ring) => Math.abs(clipper.area(ring)) > 2 * toleranceM ** 2);

const startsBetween = (from, to, stepM) => range(Math.floor(from / stepM) * stepM, to, stepM);

const cutLevel = (shape, tileM, overlapM) => {
  if (shape.length === 0) return [];
  const { left, top, right, bottom } = clipper.getBoundsPaths(shape);
  return startsBetween(top, bottom, tileM).flatMap((y) => {
    const [north, south] = [y - overlapM, y + tileM + overlapM];
    const row = cropTo(shape, [left - 1, north - 1, right + 1, south + 1]);
    return startsBetween(left, right, tileM)
      .map((x) => ({
        box: [x, y, x + tileM, y + tileM],
        // Cropping leaves hairs along the tile's edge, which a stroke would show. Merging drops them.
        d: pathText(merge([cropTo(row, [x - overlapM, north, x + tileM + overlapM, south])])),
      }))
      .filter(({ d }) => d !== '');
  });
};

/**
 * @param {{ overlaps: boolean }} options - Tiles that are filled one by one must overlap, or a seam
 *   shows between them. Tiles that are joined into one clip must not.
 * @returns {TileSet}
 */
export const cutTileSet = (shape, { overlaps }) =>
  DETAIL_LEVELS.map(({ toleranceM, tileM }) =>
    cutLevel(thin(shape, toleranceM), tileM, overlaps ? OVERLAP_TOLERANCES * toleranceM : 0),
  );
