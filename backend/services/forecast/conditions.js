import { distanceM, METERS_PER_MILE, nearestTo } from '@grassline/rules/geometry';
import { DAY_MS, HOUR_MS, MINUTE_MS, slotStartOf, toIso } from '@grassline/rules/time';
import createError from 'http-errors';
import { WEATHER_CELLS } from './coverage.js';

const REACH_M = 30 * METERS_PER_MILE;
const REACH_MS = 90 * MINUTE_MS;
const OBSERVATIONS_KEPT_MS = 7 * DAY_MS;
const KEEP_OBSERVATIONS_MS = 5 * MINUTE_MS;

/** Wind and air from the first readings that have them. A speed keeps its own direction. */
const conditionsFrom = (readings) => {
  const wind = readings.find((reading) => reading.wind_mph !== null);
  const air = readings.find((reading) => reading.air_f !== null);
  return {
    wind_mph: wind?.wind_mph ?? null,
    wind_dir_deg: wind?.wind_dir_deg ?? null,
    air_f: air?.air_f ?? null,
    is_sample: Boolean(wind?.is_sample || air?.is_sample),
  };
};

const nearestFirst = (readings, atMs) => {
  const gapMs = (reading) => Math.abs(reading.atMs - atMs);
  return readings
    .filter((reading) => gapMs(reading) <= REACH_MS)
    .sort((a, b) => gapMs(a) - gapMs(b) || b.atMs - a.atMs);
};

/** Finds the wind and air at a catch: in the archive, else in the nearest airports' observations. */
export const createConditionsFinder = ({ providers, clock }, { archive, feedAnswers }) => {
  const { weather: feed } = providers;

  const archived = async (cell, atMs) => {
    const span = { startMs: atMs - REACH_MS - HOUR_MS, endMs: atMs + REACH_MS };
    const rows = await archive.read([cell], { ...span, asOfMs: clock.nowMs() });
    const readings = rows.map((row) => ({ ...row, atMs: row.hour.getTime() + HOUR_MS / 2 }));
    return nearestFirst(readings, atMs);
  };

  // Asked by the hour, so that the catches of one hour share a call.
  const observed = async (airport, atMs) => {
    const hourMs = slotStartOf(atMs);
    const { value, failure } = await feedAnswers.answer({
      name: `observations of ${airport} around ${toIso(hourMs)}`,
      ask: () => feed.observations(airport, hourMs - REACH_MS, hourMs + HOUR_MS + REACH_MS),
      keepMs: KEEP_OBSERVATIONS_MS,
    });
    const readings = (value ?? []).map((reading) => ({ ...reading, is_sample: feed.isSample }));
    return { readings: nearestFirst(readings, atMs), failure };
  };

  return async (position, atMs) => {
    const cell = nearestTo(position, WEATHER_CELLS);
    if (distanceM(position, cell) > REACH_M) return conditionsFrom([]);

    const ownReadings = await archived(cell, atMs);
    const own = conditionsFrom(ownReadings);
    if (own.wind_mph !== null || !feed || clock.nowMs() - atMs > OBSERVATIONS_KEPT_MS) return own;

    const airports = await Promise.all(cell.airports.map((airport) => observed(airport, atMs)));
    const found = conditionsFrom([...airports.flatMap(({ readings }) => readings), ...ownReadings]);
    if (found.wind_mph === null && airports.some(({ failure }) => failure)) {
      throw createError(503, 'The weather service is not answering. Try again in a moment.');
    }
    return found;
  };
};
