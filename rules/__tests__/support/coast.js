import { parseCoastTime } from '../../time/index.js';

export { tideTable } from '@grassline/chart/stations.js';

export const ST_PETERSBURG = '8726520';

/** An instant on the coast's clock, such as `et('2027-01-09T07:00')`. */
export const et = parseCoastTime;

/** A spot's properties, in open water off St. Petersburg unless told otherwise. */
export const aSpot = (overrides) => ({
  id: 'spot',
  type: 'flat',
  lat: 27.76,
  lon: -82.6,
  shore_access: false,
  nearest_station_id: ST_PETERSBURG,
  species: ['redfish', 'snook'],
  grass_pct: null,
  oyster_acres: null,
  fetch_m: Array(16).fill(10_000),
  recommended: true,
  closed_season: null,
  ...overrides,
});
