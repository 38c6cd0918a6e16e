import { addDays, dateOf, formatDate, hourWords, MINUTE_MS } from '../time/index.js';

/**
 * @typedef {object} Advisory
 * @property {string} id
 * @property {string} event - such as `Small Craft Advisory`
 * @property {string} headline
 * @property {string} severity - `Extreme`, `Severe`, `Moderate`, `Minor` or `Unknown`
 * @property {string} effective - when it was put in effect
 * @property {string | null} onset - when the hazard starts, which may be a day later
 * @property {string} expires - when the hazard ends
 * @property {string} area
 * @property {string} description - paragraphs, with a blank line between them
 * @property {string | null} instruction
 */

export const ADVISORIES_UNAVAILABLE = 'Advisories unavailable — check official sources';

const FRESH_MS = 15 * MINUTE_MS;
const RISING_SEVERITY = ['Minor', 'Moderate', 'Severe', 'Extreme'];

/** Only an answer this recent can support "No advisories in effect". */
export const isCheckFresh = (checkedAt, nowMs) => nowMs - Date.parse(checkedAt) <= FRESH_MS;

const startMsOf = ({ onset, effective }) => Date.parse(onset ?? effective);

const mostPressingFirst = (a, b) =>
  RISING_SEVERITY.indexOf(b.severity) - RISING_SEVERITY.indexOf(a.severity) ||
  b.event.endsWith('Warning') - a.event.endsWith('Warning') ||
  startMsOf(a) - startMsOf(b);

/** Those that have not ended, the most severe first. This is what the server sends. */
export const unexpiredAdvisories = (advisories, nowMs) =>
  advisories.filter(({ expires }) => nowMs < Date.parse(expires)).sort(mostPressingFirst);

/** Those to show at a moment, the most severe first. */
export const advisoriesInEffect = (advisories, nowMs) =>
  unexpiredAdvisories(advisories, nowMs).filter(({ effective }) => Date.parse(effective) <= nowMs);

const timeAhead = (atMs, nowMs) => {
  const time = hourWords(atMs);
  // Midnight belongs to the day that it ends.
  const date = dateOf(atMs - 1);
  const today = dateOf(nowMs);
  if (date === today) return time;
  return `${time} ${date === addDays(today, 1) ? 'tomorrow' : formatDate(date, 'weekday')}`;
};

/** `from 2 PM` while the hazard is ahead, then `until 10 PM` or `until 9 AM tomorrow`. */
export const advisoryTiming = (advisory, nowMs) =>
  startMsOf(advisory) > nowMs
    ? `from ${timeAhead(startMsOf(advisory), nowMs)}`
    : `until ${timeAhead(Date.parse(advisory.expires), nowMs)}`;
