import { isNearRegion, nearestTo } from '../geometry/index.js';
import { REGION_CODES } from '../regions/index.js';
import { lightAt, moonAt, moonEventAt, skyEvents, solunarPeriodOf } from '../sky/index.js';
import { tideAt } from '../tides/index.js';
import { roundTo } from '../wording/index.js';

/** Beyond this latitude a day may have no sunrise or sunset to judge the light by. */
const POLAR_LAT = 65;

/**
 * The id of the station whose tide a catch had: its spot's, which is the nearest by water, else
 * the nearest in a straight line. Away from this coast it is null, since no station speaks for it.
 */
export const stationOfCatch = (fish, { atlas, tideTable }) => {
  const spot = atlas.spot(fish.spot_id);
  if (spot) return spot.nearest_station_id;
  const isOnCoast = REGION_CODES.some((region) => isNearRegion(fish, region));
  return isOnCoast ? nearestTo(fish, tideTable.stations).id : null;
};

/** The conditions of a catch that can be computed for any date. Wind and air have to be recorded. */
export const tideAndSkyOf = (fish, { atlas, tideTable }) => {
  const atMs = Date.parse(fish.caught_at);
  const stationId = stationOfCatch(fish, { atlas, tideTable });
  const tide = stationId && tideAt(tideTable.curve(stationId, atMs), atMs);
  const events = skyEvents(fish, atMs);
  return {
    tide_ft: tide && roundTo(tide.heightFt, 2),
    tide_phase: tide && tide.phase,
    moon_phase: roundTo(moonAt(atMs).phase, 3),
    solunar: solunarPeriodOf(moonEventAt(events, atMs)),
    light: Math.abs(fish.lat) < POLAR_LAT ? lightAt(events, atMs) : null,
  };
};
