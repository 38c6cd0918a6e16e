import { countBy } from 'es-toolkit/array/countBy';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import { learnBias } from '../scoring/index.js';
import { nearestQuarterOf } from '../sky/index.js';
import { bitingSpecies, SPECIES } from '../species/index.js';
import { coastTime, DAY_MS, MINUTE_MS } from '../time/index.js';

/** @typedef {{ key: any, count: number }[]} Tally */

const LEAST_SAMPLE = 5;
const RECENT_CATCHES = 50;
// Too short for the clocks to change twice.
const OFFSET_BLOCK_MS = 14 * DAY_MS;

/**
 * How many catches share each value of a field, commonest first. Blanks are left out.
 * @returns {Tally}
 */
export const tallyOf = (catches, field) =>
  Object.entries(
    countBy(
      catches.filter((fish) => fish[field]),
      (fish) => fish[field],
    ),
  )
    .map(([key, count]) => ({ key, count }))
    .sort((a, b) => b.count - a.count);

export const sampleSizeOf = (tally) => sumBy(tally, ({ count }) => count);

/**
 * The entry with the most catches, or the top two when chance could explain the gap between them
 * (it is within one standard error). None while there are too few catches to tell.
 * @returns {Tally}
 */
export const leadersOf = (tally) => {
  if (sampleSizeOf(tally) < LEAST_SAMPLE) return [];
  const [first, second = { count: 0 }] = [...tally].sort((a, b) => b.count - a.count);
  const isClear = first.count - second.count > Math.sqrt(first.count + second.count);
  return isClear ? [first] : [first, second];
};

/** The longest catch of each species, longest first. Of two as long, the earlier holds the record. */
export const personalBests = (catches) => {
  const byRank = (a, b) => b.length_in - a.length_in || (a.caught_at < b.caught_at ? -1 : 1);
  const bests = new Map();
  for (const fish of catches) {
    const best = bests.get(fish.species);
    if (fish.length_in && (!best || byRank(fish, best) < 0)) bests.set(fish.species, fish);
  }
  return [...bests.values()].sort(byRank);
};

/** What the next catch is likely to be: what the angler has caught lately, then what is biting. */
export const likelySpecies = (newestFirst, month) =>
  uniq([
    ...tallyOf(newestFirst.slice(0, RECENT_CATCHES), 'species').map(({ key }) => key),
    'snook',
    'redfish',
    'trout',
    ...bitingSpecies(Object.keys(SPECIES), month),
  ]);

/** Zone look-ups are slow over a whole log, so one serves every catch in a fortnight. */
const createHourReader = () => {
  const offsetAt = memoize((block) => coastTime(block * OFFSET_BLOCK_MS).offset);
  return (atMs) => {
    const block = Math.floor(atMs / OFFSET_BLOCK_MS);
    if (offsetAt(block) !== offsetAt(block + 1)) return coastTime(atMs).hour;
    return new Date(atMs + offsetAt(block) * MINUTE_MS).getUTCHours();
  };
};

const conditionsOf = (catches) => catches.flatMap((fish) => fish.conditions ?? []);

const tallyOver = (keys, values) => {
  const counts = countBy(values, (value) => value);
  return keys.map((key) => ({ key, count: counts[key] ?? 0 }));
};

/**
 * When a log's fish were caught. A catch whose conditions are still to come counts only by hour.
 *
 * @returns {{ tide: Tally, hour: Tally, moon: Tally }} keyed by tide phase, by hour
 *   of the coast's day, and by the phase of the nearest quarter moon
 */
export const patternsOf = (catches) => {
  const hourAt = createHourReader();
  const known = conditionsOf(catches);
  return {
    tide: tallyOver(
      ['rising', 'falling', 'slack'],
      known.map((moment) => moment.tide_phase),
    ),
    hour: tallyOver(
      range(24),
      catches.map((fish) => hourAt(Date.parse(fish.caught_at))),
    ),
    moon: tallyOver(
      [0, 0.25, 0.5, 0.75],
      known.map((moment) => nearestQuarterOf(moment.moon_phase)),
    ),
  };
};

/** The weights that a log adds to Pro scores wherever a spot has none of its own. */
export const overallBiasOf = (catches) =>
  learnBias(conditionsOf(catches).map((moment) => ({ ...moment, tidePhase: moment.tide_phase })));
