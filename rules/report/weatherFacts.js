import { max, mean, min, sum } from 'd3-array';
import { weatherInSlot } from '../forecast/index.js';
import { coastTime, HOUR_MS, toIso } from '../time/index.js';

/** The sustained wind at which each kind of day begins. A gale is 34 knots. */
export const WIND_MPH = { ripple: 5, steady: 9, chop: 13, rough: 18, strong: 25, gale: 39 };

/** The least chance of thunder that is worth a word, and the least that is called likely. */
export const THUNDER_PCT = { possible: 20, likely: 60 };

export const COLD_F = 50;

const PART_HOURS = 6;
const PART_NAMES = ['Pre-dawn', 'Morning', 'Afternoon', 'Evening'];

const whole = (value) => (value === undefined ? null : Math.round(value));

/** Directions are averaged as vectors: halfway between 350° and 10° is north. */
const prevailingDeg = (readings) => {
  const blowing = readings.filter((reading) => reading.wind_dir_deg !== null && reading.wind_mph);
  if (blowing.length === 0) return null;
  const along = (axis) =>
    sum(blowing, (reading) => reading.wind_mph * axis((reading.wind_dir_deg * Math.PI) / 180));
  return Math.round((Math.atan2(along(Math.sin), along(Math.cos)) * 180) / Math.PI + 360) % 360;
};

/**
 * Sums up several cells or several hours. Wind and air are means. Whatever could hurt someone is
 * the worst of them: `peak_mph` is the strongest sustained wind in any one cell and hour.
 */
export const sumUpWeather = (readings) => {
  const of = (reduce, field) => whole(reduce(readings, (reading) => reading[field]));
  return {
    wind_mph: of(mean, 'wind_mph'),
    wind_low_mph: of(min, 'wind_low_mph'),
    wind_high_mph: of(max, 'wind_high_mph'),
    peak_mph: of(max, 'peak_mph'),
    wind_dir_deg: prevailingDeg(readings),
    gust_mph: of(max, 'gust_mph'),
    air_f: of(mean, 'air_f'),
    rain_pct: of(max, 'rain_pct'),
    thunder_pct: of(max, 'thunder_pct'),
  };
};

/** An hour has one wind, the mean of its cells. Lows and highs are of those hourly means. */
const acrossCells = (readings) => {
  const hour = sumUpWeather(
    readings.map((reading) => ({ ...reading, peak_mph: reading.wind_mph })),
  );
  return { ...hour, wind_low_mph: hour.wind_mph, wind_high_mph: hour.wind_mph };
};

/** The weather over some spots: by the hour, by part of the day, and for the whole of it. */
export const weatherFacts = (day, spots) => {
  const cells = [...new Set(spots.map((spot) => day.cells[day.spot_cells[spot]]))];
  const hours = day.hours.map((start, slot) => ({
    startMs: Date.parse(start),
    ...acrossCells(cells.map((cell) => weatherInSlot(cell, slot))),
  }));
  const partOfSlot = hours.map(({ startMs }) => Math.floor(coastTime(startMs).hour / PART_HOURS));
  const parts = PART_NAMES.map((name, part) => {
    const own = hours.filter((_, slot) => partOfSlot[slot] === part);
    const span = { start: toIso(own[0].startMs), end: toIso(own.at(-1).startMs + HOUR_MS) };
    return { name, ...span, ...sumUpWeather(own) };
  });
  const [, morning, afternoon] = parts;
  return {
    hours,
    parts,
    daytime: sumUpWeather([morning, afternoon]),
    allDay: sumUpWeather(hours),
    lowF: whole(min(hours, (hour) => hour.air_f)),
    highF: whole(max(hours, (hour) => hour.air_f)),
  };
};
