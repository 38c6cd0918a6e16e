import { dateOf, formatClock, formatRelativeDate } from '@grassline/rules/time';
import { GEAR_KINDS } from '@grassline/rules/validation';
import { countOf, roundTo } from '@grassline/rules/wording';
import { withZone } from '../services/device/zone.js';

export const TIDE_ICONS = { rising: 'arrow-up', falling: 'arrow-down', slack: 'swap-vertical' };

export const catchCount = (count) => countOf(count, 'catch', 'catches');

/** `27.5 in` */
export const formatInches = (lengthIn) => `${roundTo(lengthIn, 2)} in`;

/** `Today`, `Sat, Jan 9`, or `Dec 5, 2026` in another year. */
const dayName = (date, today) =>
  formatRelativeDate(date, today, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');

/** `Today, 7:05 AM`, for an ISO time. */
export const describeWhen = (time, today) => {
  const atMs = Date.parse(time);
  return withZone(`${dayName(dateOf(atMs), today)}, ${formatClock(atMs)}`, atMs);
};

/** `27.7606° N, 82.6269° W` */
export const formatPosition = ({ lat, lon }) =>
  `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;

export const tripDay = (trip, today) => dayName(dateOf(Date.parse(trip.started_at)), today);

/** `6:00 AM – 10:00 AM`, with the day of the end when that is another, or `Since 6:00 AM`. */
export const tripHours = (trip, today) => {
  const [startMs, endMs] = [trip.started_at, trip.ended_at].map(Date.parse);
  const start = formatClock(startMs);
  if (!trip.ended_at) return withZone(`Since ${start}`, startMs);
  return dateOf(startMs) === dateOf(endMs)
    ? withZone(`${start} – ${formatClock(endMs)}`, endMs)
    : `${start} – ${describeWhen(trip.ended_at, today)}`;
};

/** `6 AM`, for an hour of the day from 0 to 23. */
export const hourName = (hour) =>
  ({ 0: 'Midnight', 12: 'Noon' })[hour] ?? `${hour % 12} ${hour < 12 ? 'AM' : 'PM'}`;

export const describeGear = ({ name, kind }) => ({ title: name, detail: GEAR_KINDS[kind] });

export const describeBoat = ({ name, length_ft: lengthFt }) => ({
  title: name,
  detail: lengthFt && `${roundTo(lengthFt, 1)} ft`,
});
