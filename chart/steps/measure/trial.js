import { createCutter } from '../cut/outlines.js';
import { areaM2 } from '../water/shapes.js';
import { measureCover } from './cover.js';
import { UNNAMED } from './flatNames.js';
import { northToSouth } from './records.js';

const DEEPEST_BARE_FLAT_FT = 8;
const LEAST_GRASS_PCT = 10;
const SMALLEST_M2 = {
  grass: 100_000,
  shoal: 100_000,
  shore: 30_000,
  bay: 12_000,
  mouth: 8000,
  bank: 8000,
};

/** Why a place that can be cut is still not worth a spot, or null. */
const whyNoSpot = ({ sea, surveys }, place, shape) => {
  if (areaM2(shape) < SMALLEST_M2[place.shape]) return 'Too little water of its own';
  if (place.name === UNNAMED) return 'No landmark is near enough to name it';
  if (place.shape !== 'bay') return null;
  const { depth_ft: depthFt, grass_pct: grassPct } = measureCover(sea, surveys, place, { shape });
  const isDeepAndBare = depthFt > DEEPEST_BARE_FLAT_FT && grassPct < LEAST_GRASS_PCT;
  return isDeepAndBare ? `${depthFt} ft deep, so no flat` : null;
};

/**
 * Cuts the draft over and over until no new place fails, since each one that goes leaves its water
 * to the others.
 *
 * @param {(cutter: object, places: object[]) => any} cut - its last result is returned
 */
export const cutUntilSettled = (context, cut) => {
  const { sea, draft, closedOutlines } = context;
  const cutter = createCutter(sea, closedOutlines);
  // The build cuts in the table's order, so a trial must too.
  draft.places = northToSouth(draft.places);
  const result = cut(cutter, draft.places);
  const misfits = [...cutter.shapes].map(([place, shape]) => [
    place,
    whyNoSpot(context, place, shape),
  ]);
  const rejected = [...cutter.refusals, ...misfits].filter(
    ([place, why]) => why && draft.reject(place, why),
  );
  return rejected.length > 0 ? cutUntilSettled(context, cut) : result;
};
