import { strongestWeight, totalScore, weightsAtSpot } from '../scoring/index.js';
import { solunarPeriodOf } from '../sky/index.js';

/**
 * Adds up a day's factors for one angler. The server and the phone both score through this.
 * `spot` is an index into the day's `spot_ids`, and `slot` into its `hours`.
 *
 * @param {import('./regionDay.js').RegionDay} day
 * @param {import('../scoring/bias.js').BiasWeight[]} [bias]
 */
export const createScoreSheet = (day, bias = []) => {
  const weightsBySpot = day.spot_ids.map((spotId) => weightsAtSpot(bias, spotId));
  const stationOf = (spot) => day.stations[day.spot_stations[spot]];

  const personalWeight = (spot, slot) => {
    if (weightsBySpot[spot].length === 0) return null;
    const station = stationOf(spot);
    return strongestWeight(weightsBySpot[spot], {
      tidePhase: station.phase[slot],
      solunar: solunarPeriodOf(station.moon_event[slot]),
      light: station.daylight[slot],
    });
  };

  const factors = (spot, slot) => {
    const station = stationOf(spot);
    return {
      tide: station.tide[slot],
      wind: day.cells[day.spot_cells[spot]].wind[slot],
      solunar: station.solunar[slot],
      season: day.spot_seasons[spot],
      light: station.light[slot],
      personal: personalWeight(spot, slot)?.weight ?? 0,
    };
  };

  const score = (spot, slot) => totalScore(factors(spot, slot));
  const scoresOfSpot = (spot) => day.hours.map((_, slot) => score(spot, slot));

  return { day, bias, stationOf, personalWeight, factors, score, scoresOfSpot };
};
