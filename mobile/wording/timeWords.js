import {
  addDays,
  dateOf,
  DAY_MS,
  formatClock,
  formatDate,
  formatSpan,
  HOUR_MS,
  MINUTE_MS,
} from '@grassline/rules/time';
import { countOf } from '@grassline/rules/wording';
import { withZone } from '../services/device/zone.js';

/** The instants of anything that the server sent with a `start` and an `end`. */
export const spanOf = ({ start, end }) => ({ startMs: Date.parse(start), endMs: Date.parse(end) });

/** `10 AM – Noon`, with `ET` when the phone is elsewhere. */
export const describeSpan = ({ startMs, endMs }) => withZone(formatSpan(startMs, endMs), startMs);

/** `7:05 AM`, with `ET` when the phone is elsewhere. */
export const describeTime = (atMs) => withZone(formatClock(atMs), atMs);

/** `Jan 9, 2027`, for an ISO time. */
export const describeDate = (time) => formatDate(dateOf(Date.parse(time)), 'withYear');

/** A day as it ends a phrase: `today`, `tomorrow` or `Saturday`. */
export const describeDay = (date, today) =>
  ({ [today]: 'today', [addDays(today, 1)]: 'tomorrow' })[date] ?? formatDate(date, 'weekday');

/** `25 min`, `3 h`, `3 h 5 min` or `2 days` */
export const describeDuration = (durationMs) => {
  if (durationMs >= 2 * DAY_MS) return countOf(Math.floor(durationMs / DAY_MS), 'day');
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};
