import * as clipper from 'clipper2-ts';
import { readIslands } from '../water/sea.js';
import { cutTileSet, thin, toPlane } from './tileSet.js';

const INNER_FRINGE_M = 300;
const OUTER_FRINGE_M = 650;
const ROUGH_TOLERANCE_M = 45;
const ARC_TOLERANCE_M = 5;
const MITER_LIMIT = 2;

const widen = (shape, byM) =>
  clipper.inflatePaths(
    thin(shape, ROUGH_TOLERANCE_M),
    byM,
    clipper.JoinType.Round,
    clipper.EndType.Polygon,
    MITER_LIMIT,
    ARC_TOLERANCE_M,
  );

/** The land, and two bands of paler water around it. They show nearness to shore, not depth. */
export const buildFiles = () => {
  const land = toPlane(readIslands().flat());
  const innerFringe = widen(land, INNER_FRINGE_M);
  const outerFringe = widen(innerFringe, OUTER_FRINGE_M);
  const cut = (shape) => cutTileSet(shape, { overlaps: true });
  return {
    'coast.json': { land: cut(land), innerFringe: cut(innerFringe), outerFringe: cut(outerFringe) },
  };
};
