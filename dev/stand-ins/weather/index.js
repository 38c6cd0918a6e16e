import { once } from 'node:events';
import { promisify } from 'node:util';
import { createWeatherFeed } from '@grassline/backend/providers/weather/index.js';
import { zonesOf } from '@grassline/backend/services/forecast/coverage.js';
import { REGIONS } from '@grassline/rules/regions';
import express from 'express';
import { sampleWeather } from './climate.js';
import { alertsReply, completeAlert, feature, gridReply, observationsReply } from './replies.js';

/** About 2.5 km, like the feed's own cells. */
const CELLS_PER_DEGREE = 40;
const MID_COAST = { lat: 27.3, lon: -82.5 };

const createFeedApp = (state, clock) => {
  const weatherAt = (position) => (atMs) => ({ ...sampleWeather(position, atMs), ...state.wind });
  const app = express().set('etag', false);

  app.use((req, res, next) => {
    state.requests.push(req.url);
    const { how, pathPart } = state.failure;
    if (!how || !req.path.includes(pathPart)) return next();
    if (how === 'html') return res.send('<html><body>Access Denied</body></html>');
    if (how !== 'hang') res.status(how).json({ title: 'Unexpected Problem', status: how });
  });

  app.get('/points/:lat,:lon', ({ params }, res) => {
    const [gridX, gridY] = [-params.lon, params.lat].map((deg) =>
      Math.round(deg * CELLS_PER_DEGREE),
    );
    res.json(feature({ gridId: 'DEV', gridX, gridY }));
  });
  app.get('/gridpoints/DEV/:x,:y', ({ params }, res) => {
    const position = { lat: params.y / CELLS_PER_DEGREE, lon: -params.x / CELLS_PER_DEGREE };
    res.json(gridReply(weatherAt(position), clock.nowMs()));
  });
  app.get('/alerts/active', ({ query }, res) => {
    const standing = state.standingAlerts.map((alert) => completeAlert(alert, 0, clock.nowMs()));
    res.json(alertsReply([...standing, ...state.alerts], query.zone.split(',')));
  });
  app.get('/zones/:type/:id', ({ params }, res) => res.json(feature(params)));
  app.get('/stations/:id/observations', ({ query }, res) => {
    res.json(observationsReply(weatherAt(MID_COAST), query, clock.nowMs()));
  });
  return app;
};

/** Sample weather on loopback, in the real feed's wire format, so the real provider is what runs. */
export const startWeatherStandIn = async ({ env, clock }) => {
  if (env.WEATHER_FEED_URL) return { notice: `Weather: live from ${env.WEATHER_FEED_URL}` };

  const advised = env.SAMPLE_ADVISORY_REGION;
  const standingAlerts = REGIONS[advised] ? [{ geocode: { UGC: [zonesOf(advised)[0]] } }] : [];
  const extra = REGIONS[advised] ? `, with an advisory in ${REGIONS[advised].name}` : '';

  const state = { wind: null, standingAlerts, alerts: [], failure: {}, requests: [] };
  const server = createFeedApp(state, clock).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    env: { WEATHER_FEED_URL: `http://127.0.0.1:${server.address().port}` },
    providers: (settings) => ({
      weather: { ...createWeatherFeed({ settings, clock }), isSample: true },
    }),
    notice: `Weather: a sample${extra}. Set WEATHER_FEED_URL for live weather.`,
    stop: async () => {
      server.closeAllConnections();
      await promisify(server.close).call(server);
    },

    /** One wind for every place and hour, where `mph: null` is unknown. Null restores the sample. */
    setWind: (wind) => {
      state.wind = wind && { windMph: wind.mph, gustMph: wind.mph, fromDeg: wind.fromDeg ?? null };
    },
    /** @param {object[]} alerts - any of an alert's properties, by the feed's names */
    setAlerts: (alerts) => {
      state.alerts = alerts.map((alert, index) => completeAlert(alert, index, clock.nowMs()));
    },
    /**
     * @param {number | 'hang' | 'html' | null} how - a status is sent with an error's body
     * @param {string} [pathPart] - only paths that contain it fail
     */
    failWith: (how, pathPart = '/') => {
      state.failure = { how, pathPart };
    },
    /** The paths that were asked for since the last call. */
    takeRequests: () => state.requests.splice(0),
  };
};
