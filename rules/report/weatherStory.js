import { greatest } from 'd3-array';
import { HOUR_MS, hourWords } from '../time/index.js';
import { compassWord } from '../wording/index.js';
import { listed, paragraph, windWords, withArticle } from './phrases.js';
import { COLD_F, sumUpWeather, THUNDER_PCT, WIND_MPH } from './weatherFacts.js';

const FELT_MPH = 3;
const NOTICED_MPH = 4;
const NOTICED_DEG = 60;
const RAIN_PCT = 30;
const HOT_F = 90;

const isCalm = (wind) => wind.wind_high_mph < WIND_MPH.ripple;

const hasShifted = (from, to) =>
  [from, to].every((wind) => wind.wind_dir_deg !== null && !isCalm(wind)) &&
  180 - Math.abs(Math.abs(from.wind_dir_deg - to.wind_dir_deg) - 180) >= NOTICED_DEG;

const hasNewSpeed = (from, to) => Math.abs(to.wind_mph - from.wind_mph) >= NOTICED_MPH;

const isMuchTheSame = (from, to) => !hasNewSpeed(from, to) && !hasShifted(from, to);

/** Runs of parts with much the same wind. */
const spellsOf = (parts) =>
  parts.reduce((spells, part) => {
    const last = spells.at(-1);
    return last && isMuchTheSame(sumUpWeather(last), part)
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

const rangeOf = ({ wind_low_mph: low, wind_high_mph: high }) =>
  low === high ? `${low} mph` : `${low}–${high} mph`;

const speedOf = (wind) =>
  wind.wind_low_mph < FELT_MPH ? `up to ${wind.wind_high_mph} mph` : rangeOf(wind);

/** A modest wind off the land that turns onshore in the heat of the day. */
const isSeaBreeze = (before, wind, spell) =>
  spell[0].name === 'Afternoon' &&
  before.wind_dir_deg < 180 &&
  Math.abs(wind.wind_dir_deg - 270) <= 45 &&
  wind.wind_high_mph < WIND_MPH.rough;

const windChange = (first, before, spell) => {
  const wind = sumUpWeather(spell);
  if (isCalm(wind)) return 'dying away';
  if (isCalm(before)) return `${withArticle(windWords(wind))} of ${speedOf(wind)}`;
  const trend = wind.wind_mph > before.wind_mph ? 'building' : 'easing';
  const newSpeed = `${trend} to ${rangeOf(wind)}`;
  if (!hasShifted(before, wind)) return newSpeed;
  if (isSeaBreeze(before, wind, spell)) return `giving way to a sea breeze of ${speedOf(wind)}`;
  const isBack = windWords(wind) === windWords(first);
  const swing = `swinging ${isBack ? 'back ' : ''}${compassWord(wind.wind_dir_deg)}`;
  return hasNewSpeed(before, wind) ? `${swing} and ${newSpeed}` : `${swing} at ${speedOf(wind)}`;
};

const windCourse = (parts) => {
  const spells = spellsOf(parts);
  const { wind_high_mph: highMph } = sumUpWeather(parts);
  if (spells.length > 1 && highMph < WIND_MPH.steady) {
    return `Light, fitful wind ${during(parts)}, ${highMph} mph at most.`;
  }
  const first = sumUpWeather(spells[0]);
  const opening = isCalm(first) ? 'hardly any wind' : `${windWords(first)} ${speedOf(first)}`;
  const clauses = spells.map(
    (spell, i) =>
      `${i === 0 ? opening : windChange(first, sumUpWeather(spells[i - 1]), spell)} ${during(spell)}`,
  );
  return `${listed(clauses, ', then ')}.`;
};

const windAdvice = (parts) => {
  const worst = greatest(parts, (part) => part.peak_mph);
  const when = (leastMph) => during(parts.filter((part) => part.peak_mph >= leastMph));
  const gusts = worst.gust_mph > worst.peak_mph ? `, gusting to ${worst.gust_mph}` : '';
  const peak = `The windiest water sees ${worst.peak_mph} mph${gusts}`;
  const lee = `a shore that blocks the ${windWords(worst)}`;

  if (worst.peak_mph >= WIND_MPH.gale) {
    return `${peak}. With gale-force wind ${when(WIND_MPH.gale)}, stay off the water, the piers and the jetties.`;
  }
  if (worst.peak_mph >= WIND_MPH.strong) {
    return `${peak}. It is too much for a small boat ${when(WIND_MPH.strong)}; if you go, fish on foot from ${lee}.`;
  }
  if (worst.peak_mph >= WIND_MPH.rough) {
    return `${peak}. Open bays will be rough ${when(WIND_MPH.rough)}, so tuck in along ${lee}.`;
  }
  if (parts.some((part) => part.wind_high_mph >= WIND_MPH.chop)) {
    return `Expect some chop in the open; it will be calmer along ${lee}.`;
  }
  const slick = parts.filter((part) => part.wind_mph < WIND_MPH.ripple);
  if (slick.length === 0) return 'That is enough ripple to hide you, and an easy drift.';
  const spell = slick.length < parts.length ? ` ${during(slick)}` : '';
  return `Slick water${spell} makes fish wary, so go quietly and cast long.`;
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
    return `Thunderstorms are ${thunderOdds(thunderPct)} ${span} (up to ${thunderPct}%), so head in at the first rumble.`;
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
