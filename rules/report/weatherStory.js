import { greatest, max, min } from 'd3-array';
import { HOUR_MS } from '../time/index.js';
import { compassWord } from '../wording/index.js';
import { hourWords, listed, paragraph, windWords } from './phrases.js';
import { COLD_F, sumUpWeather, THUNDER_PCT, WIND_MPH } from './weatherFacts.js';

const NOTICED_MPH = 4;
const NOTICED_DEG = 60;
const RAIN_PCT = 30;
const HOT_F = 90;

const hasShifted = (from, to) =>
  from.wind_dir_deg !== null &&
  to.wind_dir_deg !== null &&
  180 - Math.abs(Math.abs(from.wind_dir_deg - to.wind_dir_deg) - 180) >= NOTICED_DEG;

/** How the wind changes between two parts of the day, or null if nobody would notice. */
const changeBetween = (from, to) => {
  if (to.wind_mph - from.wind_mph >= NOTICED_MPH) return 'building to';
  if (from.wind_mph - to.wind_mph >= NOTICED_MPH) return 'easing to';
  return hasShifted(from, to) ? 'at' : null;
};

/** Runs of parts with much the same wind. */
const spellsOf = (parts) =>
  parts.reduce((spells, part) => {
    const last = spells.at(-1);
    return last && !changeBetween(sumUpWeather(last), part)
      ? [...spells.slice(0, -1), [...last, part]]
      : [...spells, [part]];
  }, []);

const during = (parts) => {
  const names = parts.map(({ name }) => name.toLowerCase()).filter((name) => name !== 'pre-dawn');
  if (names.length === 3) return 'all day';
  const isEarly = names.length < parts.length;
  return listed(
    [isEarly && 'before dawn', names.length > 0 && `in the ${listed(names)}`].filter(Boolean),
  );
};

const speedOf = (parts) => {
  const low = min(parts, (part) => part.wind_low_mph);
  const high = max(parts, (part) => part.wind_high_mph);
  if (high < WIND_MPH.ripple) return `under ${WIND_MPH.ripple} mph`;
  return low === high ? `${low} mph` : `${low}–${high} mph`;
};

const windCourse = (parts) => {
  const clauses = spellsOf(parts).map((spell, i, spells) => {
    const wind = sumUpWeather(spell);
    const speed = `${speedOf(spell)} ${during(spell)}`;
    if (i === 0) return `${windWords(wind)} ${speed}`;
    const before = sumUpWeather(spells[i - 1]);
    const change = `${changeBetween(before, spell[0])} ${speed}`;
    if (!hasShifted(before, spell[0])) return change;
    const shift = `going ${compassWord(spell[0].wind_dir_deg)}`;
    return `${shift} ${change.startsWith('at') ? '' : 'and '}${change}`;
  });
  return `${listed(clauses, clauses.length > 2 ? ', then ' : ', ')}.`;
};

const windAdvice = (parts) => {
  const worst = greatest(parts, (part) => part.peak_mph);
  const when = (leastMph) => during(parts.filter((part) => part.peak_mph >= leastMph));
  const gusts = worst.gust_mph > worst.peak_mph ? `, gusting to ${worst.gust_mph}` : '';
  const peak = `The windiest water sees ${worst.peak_mph} mph${gusts}`;
  const lee =
    worst.wind_dir_deg === null
      ? 'a sheltered shore'
      : `a shore with land to its ${compassWord(worst.wind_dir_deg)}`;

  if (worst.peak_mph >= WIND_MPH.gale) {
    return `${peak}. With gale-force wind ${when(WIND_MPH.gale)}, stay off the water, the piers and the jetties.`;
  }
  if (worst.peak_mph >= WIND_MPH.strong) {
    return `${peak}. It is too much for a small boat ${when(WIND_MPH.strong)}; if you go, fish on foot from ${lee}.`;
  }
  if (worst.peak_mph >= WIND_MPH.rough) {
    return `${peak}. Open bays will be rough ${when(WIND_MPH.rough)}, so tuck in along ${lee}.`;
  }
  const highMph = max(parts, (part) => part.wind_high_mph);
  if (highMph >= WIND_MPH.chop)
    return `Expect some chop in the open; it will be calmer along ${lee}.`;
  const slick = parts.filter((part) => part.wind_mph < WIND_MPH.ripple);
  return slick.length > 0
    ? `Slick water ${during(slick)} makes fish wary, so go quietly and cast long.`
    : 'That is enough ripple to hide you, and an easy drift.';
};

const windStory = ({ parts, hours }) => {
  const known = parts.filter((part) => part.wind_mph !== null);
  if (known.length === 0) {
    return ['There is no wind forecast for this day, so check the marine forecast before you go.'];
  }
  // Few fish before dawn, so those hours are told only when they are dangerous or all there is.
  const isTold = (part) =>
    part.name !== 'Pre-dawn' || part.peak_mph >= WIND_MPH.strong || known.length === 1;
  const told = known.filter(isTold);
  const hasGaps = hours.some((hour) => hour.wind_mph === null);
  return [windCourse(told), windAdvice(told), hasGaps && 'Some hours have no wind forecast.'];
};

export const thunderOdds = (pct) => (pct >= THUNDER_PCT.likely ? 'likely' : 'possible');

const spanOf = (hours) => {
  const [startMs, endMs] = [hours[0].startMs, hours.at(-1).startMs + HOUR_MS];
  return endMs - startMs > 18 * HOUR_MS
    ? 'at any hour'
    : `between ${hourWords(startMs)} and ${hourWords(endMs)}`;
};

const stormStory = ({ hours, allDay: { thunder_pct: thunderPct, rain_pct: rainPct } }) => {
  if (thunderPct >= THUNDER_PCT.possible) {
    const span = spanOf(hours.filter((hour) => hour.thunder_pct >= THUNDER_PCT.possible));
    return `Thunderstorms are ${thunderOdds(thunderPct)} ${span}, with the chance reaching ${thunderPct}%. Head in at the first rumble.`;
  }
  if (rainPct < RAIN_PCT) return null;
  return `The chance of rain reaches ${rainPct}% ${spanOf(hours.filter((hour) => hour.rain_pct >= RAIN_PCT))}.`;
};

const airStory = ({ lowF, highF, daytime }) => {
  if (lowF === null) return null;
  const air =
    lowF === highF ? `The air stays at ${lowF}°` : `The air runs from ${lowF}° to ${highF}°`;
  if (daytime.peak_mph >= WIND_MPH.strong) return `${air}.`;
  if (lowF <= COLD_F) return `${air}, cold enough to send fish into creeks and deep holes.`;
  return highF >= HOT_F ? `${air}, so look for shade and depth once the sun is high.` : `${air}.`;
};

export const weatherStory = ({ weather }) =>
  paragraph(...windStory(weather), stormStory(weather), airStory(weather));
