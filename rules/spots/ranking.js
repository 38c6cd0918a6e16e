import { distanceM } from '../geometry/index.js';
import { dateOf } from '../time/index.js';
import { isRecommended, isStructure } from './kinds.js';
import { shelterOf } from './shelter.js';

const FULL_OYSTER_ACRES = 5;
const SPREAD_M = 3000;

/** What there is to hold fish: grass, oysters and structure each count up to one. */
const coverOf = (spot) =>
  (spot.grass_pct ?? 0) / 100 +
  Math.min(1, (spot.oyster_acres ?? 0) / FULL_OYSTER_ACRES) +
  (isStructure(spot) ? 1 : 0);

const bestFirst = (a, b) =>
  b.score - a.score ||
  (b.shelter === 'sheltered') - (a.shelter === 'sheltered') ||
  b.tide.rate_ft_h - a.tide.rate_ft_h ||
  coverOf(b.spot) - coverOf(a.spot);

/**
 * The spots that may be recommended, best first. Up to a quarter of a region ties for the top
 * score, so ties go the way an angler would break them: shelter, moving water, then cover.
 *
 * @param {object[]} spots - spots' properties
 * @param {import('../forecast/reader.js').ForecastView} view
 * @returns {{ spot: object, score: number, shelter: string | null, tide: object, weather: object }[]}
 */
export const rankSpots = (spots, view) => {
  const date = dateOf(view.startMs);
  return spots
    .filter((spot) => isRecommended(spot, date) && view.scoreOf(spot.id) !== null)
    .map((spot) => {
      const weather = view.weatherOf(spot.id);
      const shelter = shelterOf(spot, weather);
      return { spot, score: view.scoreOf(spot.id), shelter, tide: view.tideOf(spot.id), weather };
    })
    .sort(bestFirst);
};

/** The best few of a ranking, taking neighbours only when nothing farther apart is left. */
export const shortList = (ranking, count, spreadM = SPREAD_M) => {
  const apart = [];
  for (const entry of ranking) {
    if (apart.length === count) break;
    if (apart.every(({ spot }) => distanceM(spot, entry.spot) >= spreadM)) apart.push(entry);
  }
  const neighbours = ranking.filter((entry) => !apart.includes(entry));
  return [...apart, ...neighbours.slice(0, count - apart.length)].sort(bestFirst);
};
