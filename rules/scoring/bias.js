import { isLowLight } from '../sky/index.js';
import { FACTOR_MAXIMUMS } from './factors.js';

/**
 * @typedef {{ tidePhase: string, solunar: string, light: string }} Moment
 * @typedef {{ spot_id: string | null, factor: string, weight: number, catches: number }} BiasWeight
 *   `spot_id` is null for the angler's overall weights.
 */

const LEAST_CATCHES = 3;
const POINTS_PER_CATCH = 2;

const onTide = (phase, when) => ({
  group: 'tide',
  when,
  holds: (moment) => moment.tidePhase === phase,
});
const inPeriod = (period) => ({
  group: 'solunar',
  when: `in a ${period} period`,
  holds: (moment) => moment.solunar === period,
});

const FACTORS = {
  tide_rising: onTide('rising', 'on a rising tide'),
  tide_falling: onTide('falling', 'on a falling tide'),
  tide_slack: onTide('slack', 'at the turn of the tide'),
  solunar_major: inPeriod('major'),
  solunar_minor: inPeriod('minor'),
  low_light: {
    group: 'light',
    when: 'at dawn or dusk',
    holds: (moment) => isLowLight(moment.light),
  },
};

// Only a group's commonest value counts. Otherwise a long log would add 10 to every hour.
const weightsOf = (moments, spotId) => {
  const leaders = new Map();
  for (const [factor, { group, holds }] of Object.entries(FACTORS)) {
    const catches = moments.filter(holds).length;
    if (catches < LEAST_CATCHES || catches <= (leaders.get(group)?.catches ?? 0)) continue;
    const weight = Math.min(FACTOR_MAXIMUMS.personal, POINTS_PER_CATCH * catches);
    leaders.set(group, { spot_id: spotId, factor, weight, catches });
  }
  return [...leaders.values()];
};

/**
 * @param {(Moment & { spotId: string | null })[]} moments - one for each catch
 * @returns {BiasWeight[]}
 */
export const learnBias = (moments) => {
  const bySpot = new Map();
  for (const moment of moments.filter(({ spotId }) => spotId)) {
    if (!bySpot.has(moment.spotId)) bySpot.set(moment.spotId, []);
    bySpot.get(moment.spotId).push(moment);
  }
  return [[null, moments], ...bySpot].flatMap(([spotId, own]) => weightsOf(own, spotId));
};

/** A spot with weights of its own uses those, else the angler's overall ones. */
export const weightsAtSpot = (bias, spotId) => {
  const own = bias.filter((weight) => weight.spot_id === spotId);
  return own.length > 0 ? own : bias.filter((weight) => weight.spot_id === null);
};

/** The largest of a spot's weights that holds at a moment, or null. */
export const strongestWeight = (weights, moment) =>
  weights.reduce(
    (best, row) =>
      FACTORS[row.factor].holds(moment) && row.catches > (best?.catches ?? 0) ? row : best,
    null,
  );

/** `5 of your catches here came on a falling tide` */
export const explainWeight = ({ spot_id: spotId, factor, catches }) =>
  `${catches} of your catches ${spotId ? 'here ' : ''}came ${FACTORS[factor].when}`;
