import { formatClock, HOUR_MS, hourWords } from '../time/index.js';
import { compassPoint, formatFeet } from '../wording/index.js';
import { listed, paragraph, timeOfDay, windWords } from './phrases.js';
import { WIND_MPH } from './weatherFacts.js';

const SMALL_MOVE_FT = 0.4;
const BIG_MOVE_FT = 1.8;
const VERBS = { high: ['edges up', 'rises', 'climbs'], low: ['dips', 'falls', 'drains'] };
const FLOWS = { rising: 'incoming', falling: 'outgoing' };
const TURN_COUNTS = { 3: 'three', 5: 'five' };

/** Winds that blow water out of this coast's bays, and winds that pile it in. */
const EMPTYING_WINDS = ['N', 'NE', 'E'];
const FILLING_WINDS = ['S', 'SW', 'W'];

const character = ({ station, turns, rangeFt, isWeak, isStrong }) => {
  const place = station.name.replace(/ \(.*/, '');
  const range = formatFeet(rangeFt);
  if (isWeak) return `A weak tide at ${place}, creeping through a range of ${range}.`;
  if (turns.length <= 2) {
    return isStrong
      ? `A one-tide day at ${place}, and a strong one: ${range} from top to bottom.`
      : `A one-tide day at ${place}, with ${range} spread over long, steady runs.`;
  }
  if (isStrong) return `Strong tides at ${place}, ${range} from top to bottom.`;
  return turns.length === 4
    ? `Two tides at ${place}, over a range of ${range}.`
    : `The tide turns ${TURN_COUNTS[turns.length]} times at ${place}, over a range of ${range}.`;
};

const verbFor = (kind, moveFt) => VERBS[kind][(moveFt >= SMALL_MOVE_FT) + (moveFt >= BIG_MOVE_FT)];

const course = ({ turns, startFt, endFt, endMs }) => {
  if (turns.length === 0) {
    return `It never turns, going from ${formatFeet(startFt)} to ${formatFeet(endFt)} by midnight.`;
  }
  const level = ({ heightFt, atMs }) => `${formatFeet(heightFt)} at ${formatClock(atMs)}`;
  const [first, ...later] = turns;
  const moves = later.map((turn, i) =>
    formatFeet(turn.heightFt) === formatFeet(turns[i].heightFt)
      ? `stands until ${formatClock(turn.atMs)}`
      : `${verbFor(turn.kind, Math.abs(turn.heightFt - turns[i].heightFt))} to ${level(turn)}`,
  );
  const last = turns.at(-1);
  if (later.length === 0 || (later.length < 3 && endMs - last.atMs >= 3 * HOUR_MS)) {
    moves.push(`${last.kind === 'low' ? 'comes in' : 'goes out'} for the rest of the day`);
  }
  return `From a ${first.kind} of ${level(first)}, the water ${listed(moves, ', then ')}.`;
};

const pace = ({ bestRun, isWeak }) => {
  if (isWeak) return null;
  if (!bestRun) return 'Its fastest run comes in the dark.';
  const [from, to] = [-1, 1].map((side) => hourWords(bestRun.atMs + (side * HOUR_MS) / 2));
  return `Its fastest run in daylight is the ${FLOWS[bestRun.phase]}, from ${from} to ${to}.`;
};

const plan = ({ tide: { bestRun, veryLow, isStrong }, sky }) => {
  if (veryLow) {
    return `The very low water ${timeOfDay(veryLow.atMs, sky)} will empty the flats: fish potholes and channel edges, and leave yourself a way out.`;
  }
  if (!bestRun)
    return 'Fish passes, bridges and narrow cuts, which make the most of a little flow.';
  if (bestRun.phase === 'rising') {
    return isStrong
      ? 'Fish will ride that water in, so keep moving with it toward the mangroves.'
      : 'Start on the outside edges and follow it up onto the grass.';
  }
  return isStrong
    ? 'Be at a creek mouth or cut by then, where bait gets flushed off the flats.'
    : 'As it drops, back off the shoreline and work the edges of the flats.';
};

const windEffect = ({ parts: [, morning, afternoon], daytime }) => {
  const blowsFrom = (points) =>
    [morning, afternoon].every(
      ({ wind_mph: mph, wind_dir_deg: fromDeg }) =>
        mph >= WIND_MPH.chop && fromDeg !== null && points.includes(compassPoint(fromDeg)),
    );
  const wind = windWords(daytime);
  if (blowsFrom(EMPTYING_WINDS)) return `The ${wind} may leave the water lower than predicted.`;
  return blowsFrom(FILLING_WINDS) && `The ${wind} may hold the water higher than predicted.`;
};

export const tideStory = (facts) => {
  const { tide, weather } = facts;
  const isFishable = weather.daytime.peak_mph < WIND_MPH.strong;
  return paragraph(
    character(tide),
    course(tide),
    pace(tide),
    isFishable && plan(facts),
    windEffect(weather),
  );
};
