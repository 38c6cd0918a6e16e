import { createTideTable } from '@grassline/rules/tides';
import stations from './sources/stations.json' with { type: 'json' };

/** NOAA's 125 tide stations from Anclote to Chokoloskee, and their curves. */
export const tideTable = createTideTable(stations);
