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
  const grade = GRADES.find(({ from }) => window.score >= from);
  if (!grade) return `A slow day, best ${when}`;
  return [grade.word, 'bite', when, onTheTide(tide, window)].filter(Boolean).join(' ');
};

/** The one other thing about the day that an angler most needs to hear. */
const theRider = ({ sky, weather }, window) => {
  const relativeTo = ({ startMs }) => {
    if (startMs > window.middleMs) return ' later';
    return startMs < window.middleMs - HOUR_MS ? ' earlier' : '';
  };
  const worstHour = (field) => greatest(weather.hours, (hour) => hour[field]);
  const windNote = () => {
    const hour = worstHour('peak_mph');
    const isThroughout = window.weather.peak_mph === hour.peak_mph;
    return `, with ${windWords(hour)} to ${hour.peak_mph} mph${isThroughout ? '' : relativeTo(hour)}`;
  };

  if (weather.allDay.peak_mph >= WIND_MPH.strong) return windNote();
  if (window.weather.thunder_pct >= THUNDER_PCT.possible) {
    return `, but storms are ${thunderOdds(window.weather.thunder_pct)}`;
  }
  if (weather.allDay.thunder_pct >= THUNDER_PCT.possible) {
    const hour = worstHour('thunder_pct');
    return `, with storms ${thunderOdds(hour.thunder_pct)}${relativeTo(hour)}`;
  }
  if (weather.allDay.peak_mph >= WIND_MPH.rough) return windNote();
  if (window.weather.air_f !== null && window.weather.air_f <= COLD_F) return ', but dress warmly';
  const moon = moonPhaseName(sky.moon.phase);
  return moon.endsWith('moon') ? `, with a ${moon.toLowerCase()}` : '';
};

/** The day in one line. Danger comes before the bite. */
export const headlineOf = (facts, window) => {
  const worst = greatest([window.weather, facts.weather.daytime], (span) => span.peak_mph ?? 0);
  if (worst.peak_mph >= WIND_MPH.gale) {
    return `Gale-force ${windWords(worst)} to ${worst.peak_mph} mph: stay off the water`;
  }
  if (window.weather.peak_mph >= WIND_MPH.strong) {
    return `Blown out for small boats, with ${windWords(worst)} to ${worst.peak_mph} mph`;
  }
  return theBite(facts, window) + theRider(facts, window);
};
