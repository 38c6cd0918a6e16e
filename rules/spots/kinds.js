export const SPOT_TYPES = {
  flat: { name: 'Flat', plural: 'Flats' },
  pass: { name: 'Pass', plural: 'Passes' },
  bridge: { name: 'Bridge', plural: 'Bridges' },
  pier: { name: 'Pier', plural: 'Piers' },
  reef: { name: 'Reef', plural: 'Reefs' },
  jetty: { name: 'Jetty', plural: 'Jetties' },
  shoreline: { name: 'Shoreline', plural: 'Shorelines' },
};

export const HABITAT_KINDS = ['seagrass', 'oyster', 'artificial_reef'];

const STRUCTURE_TYPES = ['bridge', 'pier', 'jetty', 'reef'];

export const isStructure = (spot) => STRUCTURE_TYPES.includes(spot.type);

/**
 * Whether a spot suits the way an angler fishes. Boats keep clear of the lines around a pier
 * that is open to anglers, but fish a bridge or a park's shoreline like any other water.
 *
 * @param {object} spot - a spot's properties
 * @param {'shore' | 'boat' | 'both'} access
 */
export const suitsAccess = (spot, access) => {
  if (access === 'shore') return spot.shore_access;
  return access === 'both' || !(spot.type === 'pier' && spot.shore_access);
};

/** An empty `types` or `species` list filters nothing. */
export const matchesFilters = (spot, { access = 'both', types = [], species = [] }) =>
  suitsAccess(spot, access) &&
  (types.length === 0 || types.includes(spot.type)) &&
  (species.length === 0 || species.some((code) => spot.species.includes(code)));

/** @param {{ from: string, to: string }} season - inclusive days as `11-15`; may span New Year */
export const isWithinSeason = ({ from, to }, date) => {
  const day = date.slice(5);
  return from <= to ? day >= from && day <= to : day >= from || day <= to;
};

/** False for a destroyed, doubtful or private pier, and for water during its seasonal closure. */
export const isRecommended = (spot, date) =>
  spot.recommended && !(spot.closed_season && isWithinSeason(spot.closed_season, date));
