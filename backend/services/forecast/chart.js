import { atlas } from '@grassline/chart/atlas.js';
import { tideTable } from '@grassline/chart/stations.js';
import { readHabitatLayer } from '@grassline/chart/steps/habitat/layers.js';
import { markersBetween, pointsBetween } from '@grassline/rules/tides';
import { DAY_MS, dayBounds, toIso } from '@grassline/rules/time';
import { roundTo } from '@grassline/rules/wording';
import createError from 'http-errors';

const CURVE_MS = 2 * DAY_MS;

const describeStation = ({ id, name, lat, lon }) => ({ id, name, lat, lon });

const describeHeight = ({ atMs, heightFt, kind }) => ({
  time: toIso(atMs),
  height_ft: roundTo(heightFt, 3),
  kind,
});

/** What is on the chart. It is the same for everyone, and needs no database. */
export const chart = {
  spots: (region) => ({
    type: 'FeatureCollection',
    features: atlas.features.filter(({ properties }) => properties.region === region),
  }),

  habitat: readHabitatLayer,

  stations: () => tideTable.stations.map(describeStation),

  /** Predicted feet above mean lower low water, for 48 hours from the start of a date. */
  tides: (stationId, date) => {
    const station = tideTable.station(stationId);
    if (!station) throw createError(404, `There is no tide station with the id ${stationId}`);
    const { startMs } = dayBounds(date);
    const endMs = startMs + CURVE_MS;
    const curve = tideTable.curve(stationId, startMs, endMs);
    return {
      station: describeStation(station),
      date,
      points: pointsBetween(curve, startMs, endMs).map(describeHeight),
      turns: markersBetween(curve, startMs, endMs).map(describeHeight),
    };
  },
};
