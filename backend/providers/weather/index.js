import { toIso } from '@grassline/rules/time';
import { roundTo } from '@grassline/rules/wording';
import { readAlerts } from './alerts.js';
import { createFeedClient } from './client.js';
import { readGrid, readGridPath } from './grid.js';
import { readObservations } from './observations.js';

const toWholeSeconds = (atMs) => toIso(atMs).replace(/\.\d+/, '');

/** A feed in the National Weather Service's format. Each call rejects unless its reply is sound. */
export const createWeatherFeed = ({ settings, clock }) => {
  const { get, close } = createFeedClient(settings);
  const bodyOf = async (path) => (await get(path)).body;

  return {
    address: settings.WEATHER_FEED_URL,
    /** Whether what it supplies has to be marked "Sample". */
    isSample: false,
    close,

    gridPathAt: async ({ lat, lon }) =>
      readGridPath(await bodyOf(`/points/${roundTo(lat, 4)},${roundTo(lon, 4)}`)),

    grid: async (gridPath) => readGrid(await bodyOf(gridPath)),

    alerts: async (zoneIds) => {
      const { body, ageMs } = await get(`/alerts/active?status=actual&zone=${zoneIds.join(',')}`);
      return { advisories: readAlerts(body), checked_at: toIso(clock.nowMs() - ageMs) };
    },

    /** Asking for the alerts of a zone that has been retired gives an empty list, not an error. */
    confirmZone: async (zoneId) => {
      const body = await bodyOf(`/zones/${zoneId[2] === 'C' ? 'county' : 'forecast'}/${zoneId}`);
      if (!body?.properties) throw new Error(`The feed did not describe zone ${zoneId}`);
    },

    observations: async (stationId, startMs, endMs) => {
      const span = `start=${toWholeSeconds(startMs)}&end=${toWholeSeconds(endMs)}`;
      return readObservations(await bodyOf(`/stations/${stationId}/observations?${span}`));
    },
  };
};
