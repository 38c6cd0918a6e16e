import { addDays, coastTime, parseCoastTime } from './calendar.js';

/** `7:05 AM` */
export const formatClock = (atMs) => coastTime(atMs).toFormat('h:mm a');

/** `10 AM`, `Noon`, `Midnight`, or `10:30 AM` off the hour. */
export const formatHour = (atMs) => {
  const time = coastTime(atMs);
  if (time.minute !== 0) return formatClock(atMs);
  return { 0: 'Midnight', 12: 'Noon' }[time.hour] ?? time.toFormat('h a');
};

/** An hour within a sentence: `2 PM`, `noon`. */
export const hourWords = (atMs) =>
  formatHour(atMs).replace(/^[NM]/, (first) => first.toLowerCase());

/** `10 AM – Noon` */
export const formatSpan = (startMs, endMs) => `${formatHour(startMs)} – ${formatHour(endMs)}`;

const DATE_PATTERNS = {
  long: 'cccc, LLLL d',
  medium: 'ccc, LLL d',
  short: 'LLL d',
  withYear: 'LLL d, yyyy',
  weekday: 'cccc',
  shortWeekday: 'ccc',
  month: 'LLLL yyyy',
};

/**
 * @param {string} date - such as `2027-04-17`
 * @param {keyof DATE_PATTERNS} [length] - `long` gives `Saturday, April 17`
 */
export const formatDate = (date, length = 'long') =>
  coastTime(parseCoastTime(date)).toFormat(DATE_PATTERNS[length]);

/** `Today`, `Tomorrow` or `Yesterday`; any other date as `formatDate` writes it. */
export const formatRelativeDate = (date, today, length = 'medium') =>
  ({ [addDays(today, -1)]: 'Yesterday', [today]: 'Today', [addDays(today, 1)]: 'Tomorrow' })[
    date
  ] ?? formatDate(date, length);
