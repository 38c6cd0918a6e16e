import { atlas } from '@grassline/chart/atlas.js';
import { tideTable } from '@grassline/chart/stations.js';
import { computeRegionDay, readForecast, scoresReply } from '@grassline/rules/forecast';

/** The pictures show a date's real tides, sun and moon. Its wind is left unknown. */
export const picturedForecast = (date) =>
  readForecast(
    scoresReply(
      computeRegionDay({
        date,
        spots: atlas.spots,
        tideTable,
        cells: [{ lat: 27.7, lon: -82.6, hours: new Map() }],
      }),
      { nowMs: 0, hasPro: true },
    ),
  );
