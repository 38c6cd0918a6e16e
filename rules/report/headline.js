import { greatest } from 'd3-array';
import { moonPhaseName } from '../sky/index.js';
import { HOUR_MS } from '../time/index.js';
import { timeOfDay, windWords } from './phrases.js';
import { COLD_F, THUNDER_PCT, WIND_MPH } from './weatherFacts.js';
import { thunderOdds } from './weatherStory.js';

const GRADES = [
  { from: 80, word: 'Excellent' },
  { from: 68, word: 'Good' },
  { from: 55, word: 'Fair' },
];

const ON_THE_TIDE = {
  rising: { slow: 'on a slow rise', steady: 'on a rising tide', hard: 'as the tide pours in' },
  falling: { slow: 'on a slow fall', steady: 'on a falling tide', hard: 'as the tide pours out' },
};

const REFILL_MS = 4 * HOUR_MS;

const onTheTide = ({ veryLow }, { flow, pace, middleMs }) => {
  const isRefilling = veryLow && middleMs > veryLow.atMs && middleMs - veryLow.atMs <= REFILL_MS;
  return flow === 'rising' && isRefilling ? 'as the flats refill' : ON_THE_TIDE[flow]?.[pace];
};

const theBite = ({ sky, tide }, window) => {
  const when = window.lowLight ? `at ${window.lowLight}` : timeOfDay(window.middleMs, sky);
  // Unknown wind earns half its points, so the score would undersell or oversell the day.
  const grade =
    window.weather.wind_mph === null
      ? 'Best'
      : GRADES.find(({ from }) => window.score >= from)?.word;
  if (!grade) return `A slow day, best ${when}`;
  return [grade, 'bite', when, window.isAsDrawn && onTheTide(tide, window)]
    .filter(Boolean)
    .join(' ');
};

const windTo = (hour) => `${windWords(hour)} to ${hour.peak_mph} mph`;

/** The one other thing about the day that an angler most needs to hear. */
const theRider = ({ sky }, window, { windiest, stormiest }) => {
  const when = ({ startMs }) => {
    const time = timeOfDay(startMs + HOUR_MS / 2, sky);
    return time === timeOfDay(window.middleMs, sky) ? '' : ` ${time}`;
  };
  const windNote = () => `, with ${windTo(windiest)}${when(windiest)}`;
  const { thunder_pct: thunderPct, air_f: airF } = window.weather;

  if (windiest.peak_mph >= WIND_MPH.strong) return windNote();
  if (thunderPct >= THUNDER_PCT.possible) return `, but storms are ${thunderOdds(thunderPct)}`;
  if (stormiest.thunder_pct > THUNDER_PCT.possible) {
    return `, with storms ${thunderOdds(stormiest.thunder_pct)}${when(stormiest)}`;
  }
  if (windiest.peak_mph >= WIND_MPH.rough) return windNote();
  if (airF !== null && airF <= COLD_F) return ', but dress warmly';
  const moon = moonPhaseName(sky.moon.phase);
  return moon.endsWith('moon') ? `, with a ${moon.toLowerCase()}` : '';
};

/** The day in one line. Danger comes before the bite. */
export const headlineOf = (facts, window) => {
  const { sky, weather } = facts;
  const fished = weather.hours.filter(
    ({ startMs }, slot) => startMs + HOUR_MS > sky.sunriseMs || window.slots.includes(slot),
  );
  const windiest = greatest(fished, (hour) => hour.peak_mph ?? 0);
  const stormiest = greatest(fished, (hour) => hour.thunder_pct ?? 0);

  if (windiest.peak_mph >= WIND_MPH.gale)
    return `Gale-force ${windTo(windiest)}: stay off the water`;
  if (window.weather.peak_mph >= WIND_MPH.strong) {
    return `Blown out for small boats, with ${windTo(windiest)}`;
  }
  return theBite(facts, window) + theRider(facts, window, { windiest, stormiest });
};
