import { DAY_MS, HOUR_MS } from '@grassline/rules/time';

const TURN = 2 * Math.PI;
const YEAR_DAYS = 365.25;
const FRONT_DAYS = 6.4;
const STANDARD_OFFSET_HOURS = -5;

/** 1 at `peak`, falling smoothly to nothing on both sides, and repeating every `period`. */
const pulse = (position, { peak, width, period }) => {
  const gap = Math.abs(position - peak) % period;
  return Math.exp(-((Math.min(gap, period - gap) / width) ** 2));
};

/** Wanders between −1 and 1 over a few days, without ever repeating. */
const wander = (days, seed) =>
  (Math.sin(days * 0.83 + seed) + Math.sin(days * 0.31 + seed * 7)) / 2;

const nearest = (step, value) => Math.round(value / step) * step;

const addWinds = (winds) => {
  const along = (axis) =>
    winds.reduce((sum, [mph, fromDeg]) => sum + mph * axis((fromDeg * TURN) / 360), 0);
  const [east, north] = [along(Math.sin), along(Math.cos)];
  return {
    mph: Math.hypot(east, north),
    fromDeg: ((Math.atan2(east, north) * 360) / TURN + 360) % 360,
  };
};

/**
 * Made-up weather with this coast's habits: easterlies, an afternoon sea breeze, summer storms,
 * and a cold front every week in winter. A place and time always give the same answer.
 */
export const sampleWeather = ({ lat, lon }, atMs) => {
  const days = atMs / DAY_MS;
  const hour = (atMs / HOUR_MS + STANDARD_OFFSET_HOURS) % 24;
  const winter = (1 + Math.cos((TURN * (days - 18)) / YEAR_DAYS)) / 2;
  const afternoon = pulse(hour, { peak: 15, width: 3.5, period: 24 });

  // A front takes about half a day to come down the coast.
  const frontDays = days + (lat - 27) / 4;
  const frontStrength = winter ** 2 * (0.75 + 0.35 * wander(days / 4, 1));
  const nearFront = (peak, width) =>
    frontStrength * pulse(frontDays, { peak, width, period: FRONT_DAYS });
  const [ahead, passing, behind] = [nearFront(2, 0.5), nearFront(2.4, 0.2), nearFront(3, 0.55)];

  const { mph, fromDeg } = addWinds([
    [
      (7.5 + 3.5 * wander(days, 2)) * (1 - 0.8 * afternoon * (1 - winter)),
      85 + 45 * wander(days, 3),
    ],
    [afternoon * (11 - 7 * winter), 260],
    [18 * ahead, 215],
    [24 * behind, 325],
  ]);
  const windMph = mph * (1 + 0.22 * Math.sin(lat * 23 + lon * 17));
  const storms = (1 - winter) ** 2 * (0.5 + 0.35 * wander(days, 4));
  const thunder = storms * pulse(hour, { peak: 16, width: 2.5, period: 24 }) + 0.35 * passing;
  const warmth = pulse(hour, { peak: 15, width: 6, period: 24 });
  const chill = nearFront(3.6, 0.8);
  const airF = 79 - winter * (20 + 2 * (lat - 27)) + 12 * warmth + 4 * ahead - 15 * chill;

  return {
    windMph: Math.round(windMph),
    fromDeg: nearest(10, fromDeg) % 360,
    gustMph: Math.round(windMph * 1.35 + 1),
    airF: Math.round(airF),
    rainPct: Math.min(100, nearest(10, 110 * thunder + 40 * passing)),
    thunderPct: nearest(10, 100 * thunder),
  };
};
