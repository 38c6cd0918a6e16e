import { DateTime } from 'luxon';
import { HOUR_MS } from './durations.js';

/** Every day, month and shown time belongs to this zone, wherever the phone or server is. */
const COAST_ZONE = 'America/New_York';

const ON_THE_COAST = { zone: COAST_ZONE, locale: 'en-US' };

/** An instant as a Luxon DateTime on the coast's clock. */
export const coastTime = (atMs) => DateTime.fromMillis(atMs, ON_THE_COAST);

/**
 * The instant of an ISO date or time. Without an offset it is read on the coast's clock.
 * @returns {number} NaN if the text names no instant
 */
export const parseCoastTime = (isoText) => DateTime.fromISO(isoText, ON_THE_COAST).toMillis();

/** @returns {string} the calendar date, as `2027-01-09` */
export const dateOf = (atMs) => coastTime(atMs).toISODate();

export const monthOf = (date) => Number(date.slice(5, 7));

export const addDays = (date, days) =>
  DateTime.fromISO(date, { zone: 'utc' }).plus({ days }).toISODate();

export const dayBounds = (date) => ({
  startMs: parseCoastTime(date),
  endMs: parseCoastTime(addDays(date, 1)),
});

/** Start instants of a date's real hours: 24, or 23 and 25 when the clocks change. */
export const slotsOf = (date) => {
  const { startMs, endMs } = dayBounds(date);
  return Array.from({ length: (endMs - startMs) / HOUR_MS }, (_, i) => startMs + i * HOUR_MS);
};
