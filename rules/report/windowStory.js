import { mean, mode } from 'd3-array';
import { windowTimes } from '../forecast/index.js';
import { explainWeight } from '../scoring/index.js';
import { isLowLight, MOON_EVENTS } from '../sky/index.js';
import { HOUR_MS } from '../time/index.js';
import { paragraph, windWords, withArticle } from './phrases.js';
import { TIDE_FT_PER_HOUR } from './tideFacts.js';
import { sumUpWeather, THUNDER_PCT, WIND_MPH } from './weatherFacts.js';
import { thunderOdds } from './weatherStory.js';

const WATER_WORDS = {
  rising: { slow: 'a slow rise', steady: 'rising water', hard: 'a hard incoming tide' },
  falling: { slow: 'a slow fall', steady: 'falling water', hard: 'a hard outgoing tide' },
};
const MEETING_WORDS = {
  overhead: 'meets',
  underfoot: 'runs through',
  moonrise: 'catches',
  moonset: 'overlaps',
};
const LIGHT_WORDS = { dawn: 'first light', dusk: 'last light' };

/** The value that over half of a list shares, or null. */
const majorityOf = (values) => {
  const commonest = mode(values);
  return values.filter((value) => value === commonest).length > values.length / 2
    ? commonest
    : null;
};

const paceOf = (rateFtPerHour) => {
  if (rateFtPerHour < TIDE_FT_PER_HOUR.weak) return 'slow';
  return rateFtPerHour < TIDE_FT_PER_HOUR.strong ? 'steady' : 'hard';
};

/**
 * What most of the window's spots have in common during it. `flow` is null where the tide is
 * turning or runs both ways among them.
 *
 * @param {(slot: number) => boolean} [isAllowed]
 * @returns {object | null} null when no two allowed slots are adjacent
 */
export const findWindow = ({ day, sheet, survey, basisSpots, sky, tide, weather }, isAllowed) => {
  const best = survey.bestWindow(isAllowed);
  if (!best) return null;
  const slots = [best.slot, best.slot + 1];
  const stations = basisSpots.map(sheet.stationOf);
  const column = (name) => slots.map((slot) => stations.map((station) => station[name][slot]));
  const weightsIn = (slot) => basisSpots.map((spot) => sheet.personalWeight(spot, slot));

  const phase = majorityOf(column('phase').flat());
  const moonEvents = column('moon_event').map(majorityOf);
  return {
    ...best,
    slots,
    middleMs: Date.parse(day.hours[best.slot]) + HOUR_MS,
    flow: phase === 'slack' ? null : phase,
    // A region's tides run hours apart, so the curve beside these words may show something else.
    isAsDrawn: slots.every((slot) => tide.hours[slot].phase === phase),
    isTurning: phase === 'slack',
    pace: paceOf(mean(column('rate_ft_h').flat())),
    moonEvent: Object.keys(MOON_EVENTS).find((kind) => moonEvents.includes(kind)),
    lowLight: slots.map((slot) => sky.lights[slot]).find(isLowLight),
    weight: slots.map((slot) => majorityOf(weightsIn(slot))).find(Boolean),
    weather: sumUpWeather(slots.map((slot) => weather.hours[slot])),
  };
};

const causes = ({ flow, isAsDrawn, isTurning, pace, moonEvent, lowLight }) => {
  const moon = moonEvent && `a ${MOON_EVENTS[moonEvent].period} feeding period`;
  const light = LIGHT_WORDS[lowLight];
  const sky = [moon, light].filter(Boolean).join(' at ');
  if (!flow) {
    const unsettled = isTurning ? 'a turning tide' : 'patchy flow';
    const water = pace === 'slow' ? 'little moving water' : unsettled;
    return sky
      ? `${sky} makes up for ${water}`
      : 'nothing much lines up, but these hours score best';
  }
  const water = `${WATER_WORDS[flow][pace]}${isAsDrawn ? '' : ' at most spots'}`;
  if (!sky) return `${water} carries the bite`;
  return `${water} ${MEETING_WORDS[moonEvent] ?? 'comes at'} ${sky}`;
};

const windEnding = (weather) => {
  const { wind_mph: mph } = weather;
  if (mph === null) return '. The wind is unknown.';
  if (mph < WIND_MPH.ripple) return ', with barely a ripple.';
  if (mph >= WIND_MPH.chop) return `, despite ${withArticle(windWords(weather))} of ${mph} mph.`;
  return `, with a ${mph < WIND_MPH.steady ? 'gentle' : 'steady'} ${windWords(weather, 'breeze')}.`;
};

const cautionFor = ({ peak_mph: peakMph, thunder_pct: thunderPct }) => {
  const verdict = peakMph >= WIND_MPH.gale ? ': stay off the water' : ', too much for a small boat';
  return (
    paragraph(
      peakMph >= WIND_MPH.strong && `Wind reaches ${peakMph} mph in these hours${verdict}.`,
      thunderPct >= THUNDER_PCT.possible &&
        `Thunderstorms are ${thunderOdds(thunderPct)}, so watch the sky.`,
    ) || null
  );
};

/** @returns {import('./index.js').ReportWindow | null} */
export const describeWindow = (facts, window) =>
  window && {
    date: facts.day.date,
    ...windowTimes(facts.day, window.slot),
    score: window.score,
    why: paragraph(
      causes(window) + windEnding(window.weather),
      window.weight && `Your log agrees: ${explainWeight(window.weight)}.`,
    ),
    caution: cautionFor(window.weather),
  };
