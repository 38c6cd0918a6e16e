import { DateTime, IANAZone } from 'luxon';
import QuickLRU from 'quick-lru';
import { HOUR_MS, slotStartOf } from './durations.js';

/** Luxon asks `Intl` for every offset, which on a phone is a call into the system. */
class RememberingZone extends IANAZone {
  #offsets = new QuickLRU({ maxSize: 2000 });

  offset(atMs) {
    const slotMs = slotStartOf(atMs);
    if (!this.#offsets.has(slotMs)) this.#offsets.set(slotMs, super.offset(slotMs));
    return this.#offsets.get(slotMs);
  }
}

/** Every day, month and shown time belongs to this zone, wherever the phone or server is. */
const ON_THE_COAST = { zone: new RememberingZone('America/New_York'), locale: 'en-US' };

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
