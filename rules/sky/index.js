import * as SunCalc from 'suncalc';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/index.js';

// A fixed offset gives days of exactly 24 hours, so no event falls between two of them. UTC days
// would do that too, but they lose one August sunset.
const STANDARD_OFFSET_MINUTES = -300;

/** The solunar period that each moon event makes. */
export const MOON_EVENTS = {
  overhead: { period: 'major', reachMs: HOUR_MS, label: 'Moon overhead' },
  underfoot: { period: 'major', reachMs: HOUR_MS, label: 'Moon underfoot' },
  moonrise: { period: 'minor', reachMs: 30 * MINUTE_MS, label: 'Moonrise' },
  moonset: { period: 'minor', reachMs: 30 * MINUTE_MS, label: 'Moonset' },
};

const LOW_LIGHT_REACH_MS = HOUR_MS;

const eventsOfStandardDay = ({ lat, lon }, atMs) => {
  const day = new Date(atMs);
  const sun = SunCalc.getTimes(day, lat, lon, 0, STANDARD_OFFSET_MINUTES);
  const moon = SunCalc.getMoonTimes(day, lat, lon, STANDARD_OFFSET_MINUTES);
  return Object.entries({
    sunrise: sun.sunrise,
    sunset: sun.sunset,
    moonrise: moon.rise,
    moonset: moon.set,
    overhead: moon.transit,
    underfoot: moon.lowerTransit,
  })
    .filter(([, time]) => time)
    .map(([kind, time]) => ({ kind, atMs: time.getTime() }));
};

/**
 * Sun and moon events at a place, in order. They run beyond both ends of the span, because
 * solunar periods cross midnight. A day may lack any one of the moon's events.
 *
 * @returns {{ kind: 'sunrise' | 'sunset' | keyof MOON_EVENTS, atMs: number }[]}
 */
export const skyEvents = (position, startMs, endMs = startMs) => {
  const offsetMs = STANDARD_OFFSET_MINUTES * MINUTE_MS;
  const dayOf = (atMs) => Math.floor((atMs + offsetMs) / DAY_MS);
  const events = [];
  for (let day = dayOf(startMs - HOUR_MS); day <= dayOf(endMs + HOUR_MS); day += 1) {
    events.push(...eventsOfStandardDay(position, (day + 0.5) * DAY_MS - offsetMs));
  }
  return events.sort((a, b) => a.atMs - b.atMs);
};

/** The moon event whose period covers a moment, a major before a minor, or null. */
export const moonEventAt = (events, atMs) =>
  Object.keys(MOON_EVENTS).find((kind) =>
    events.some(
      (event) => event.kind === kind && Math.abs(event.atMs - atMs) <= MOON_EVENTS[kind].reachMs,
    ),
  ) ?? null;

/** @returns {'major' | 'minor' | 'none'} */
export const solunarPeriodOf = (moonEvent) => MOON_EVENTS[moonEvent]?.period ?? 'none';

/** @returns {'dawn' | 'day' | 'dusk' | 'night'} dawn and dusk last an hour each side of the sun */
export const lightAt = (events, atMs) => {
  const gapMs = (event) => Math.abs(event.atMs - atMs);
  const nearest = events
    .filter(({ kind }) => kind === 'sunrise' || kind === 'sunset')
    .reduce((best, event) => (gapMs(event) < gapMs(best) ? event : best));
  const isSunrise = nearest.kind === 'sunrise';
  if (gapMs(nearest) <= LOW_LIGHT_REACH_MS) return isSunrise ? 'dawn' : 'dusk';
  return isSunrise === atMs > nearest.atMs ? 'day' : 'night';
};

export const isLowLight = (light) => light === 'dawn' || light === 'dusk';

/** `phase` is the place in the cycle (0 new, 0.5 full) and `fraction` the share that is lit. */
export const moonAt = (atMs) => {
  const { phase, fraction } = SunCalc.getMoonIllumination(new Date(atMs));
  return { phase, fraction };
};

/** The phase of the nearest new, quarter or full moon: 0, 0.25, 0.5 or 0.75. */
export const nearestQuarterOf = (phase) => (Math.round(phase * 4) / 4) % 1;

const QUARTER_NAMES = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];
const BETWEEN_NAMES = ['Waxing crescent', 'Waxing gibbous', 'Waning gibbous', 'Waning crescent'];
const ONE_DAY_OF_CYCLE = 1 / 29.53;

export const moonPhaseName = (phase) => {
  const quarter = Math.round(phase * 4);
  return Math.abs(phase - quarter / 4) <= ONE_DAY_OF_CYCLE
    ? QUARTER_NAMES[quarter % 4]
    : BETWEEN_NAMES[Math.floor(phase * 4)];
};
