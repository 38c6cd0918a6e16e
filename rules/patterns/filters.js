import { dayBounds, toIso } from '../time/index.js';

/**
 * @param {object} filters - one that is left out filters nothing
 * @param {string} [filters.species]
 * @param {string} [filters.spotId]
 * @param {{ from: string, to: string }} [filters.dates] - inclusive, on the coast's calendar
 */
export const filterCatches = (catches, { species, spotId, dates }) => {
  if (!species && !spotId && !dates) return catches;
  const start = dates && toIso(dayBounds(dates.from).startMs);
  const end = dates && toIso(dayBounds(dates.to).endMs);
  return catches.filter(
    (fish) =>
      (!species || fish.species === species) &&
      (!spotId || fish.spot_id === spotId) &&
      (!dates || (fish.caught_at >= start && fish.caught_at < end)),
  );
};
