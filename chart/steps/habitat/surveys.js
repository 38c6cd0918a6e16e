import { groups } from 'd3-array';
import { boxOf, cropTo, grow, hullOf, overlap, subtract, thinLine } from '../water/shapes.js';
import { indexShapes } from '../water/spatialIndex.js';

// A survey maps beds, not the water that it searched. That is taken to reach this far around its
// beds, but not beyond the outermost, where the next survey may begin.
const SEARCHED_M = 200;
const ROUGH_M = 20;

/** @returns {(shape: object[][]) => object[][]} what is left of a shape outside the survey */
const createEraser = (beds) => {
  const index = indexShapes(beds.map(({ shape }) => shape));
  const extent = hullOf(beds.flatMap(({ shape }) => shape.flat()));
  return (shape) => {
    const box = boxOf(shape, SEARCHED_M);
    const near = index.search(...box).flatMap((i) => cropTo(beds[i].shape, box));
    if (near.length === 0) return shape;
    const rough = near.map((ring) => thinLine(ring, ROUGH_M));
    return subtract(shape, overlap(grow(rough, SEARCHED_M), extent));
  };
};

/**
 * Keeps each bed only where no later survey has looked, so that grass which has died back since is
 * not drawn. An undated bed counts as the oldest.
 *
 * @param {import('./records.js').Bed[]} beds
 */
export const newestOf = (beds) => {
  const surveys = groups(beds, ({ year }) => year)
    .sort(([a], [b]) => b - a)
    .map(([, survey]) => survey);
  const erasers = surveys.slice(0, -1).map(createEraser);
  return surveys
    .flatMap((survey, i) =>
      survey.map((bed) => ({
        ...bed,
        shape: erasers.slice(0, i).reduce((left, erase) => erase(left), bed.shape),
      })),
    )
    .filter(({ shape }) => shape.length > 0);
};
