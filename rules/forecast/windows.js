import { bestWindowSlot, median, totalScore, WINDOW_HOURS, windowScore } from '../scoring/index.js';
import { HOUR_MS, toIso } from '../time/index.js';

/**
 * The spots that an angler's window rests on: their home waters in this region, else every spot.
 * @returns {{ basis: 'home_waters' | 'region', spots: number[] }} indexes into `day.spot_ids`
 */
export const windowBasis = (day, homeSpotIds) => {
  const everySpot = day.spot_ids.map((_, spot) => spot);
  const homeSpots = everySpot.filter((spot) => homeSpotIds.includes(day.spot_ids[spot]));
  return homeSpots.length > 0
    ? { basis: 'home_waters', spots: homeSpots }
    : { basis: 'region', spots: everySpot };
};

const hasGapsInWind = ({ wind_mph: windMph }) =>
  windMph.includes(null) && windMph.some((mph) => mph !== null);

/**
 * The shape of the day over some spots, and its best windows.
 *
 * @param {ReturnType<import('./scoreSheet.js').createScoreSheet>} sheet
 * @param {number[]} spots - indexes into the day's `spot_ids`
 */
export const surveyDay = (sheet, spots) => {
  const { day } = sheet;
  const mediansOf = (scoreOf) =>
    day.hours.map((_, slot) => median(spots.map((spot) => scoreOf(spot, slot))));
  const medians = mediansOf(sheet.score);

  // Unknown wind scores 10 where a fair breeze scores 20, which would pull the window towards
  // whichever hours happen to have a forecast.
  const deciding = spots.some((spot) => hasGapsInWind(day.cells[day.spot_cells[spot]]))
    ? mediansOf((spot, slot) => totalScore({ ...sheet.factors(spot, slot), wind: 0 }))
    : medians;

  return {
    medians,
    /**
     * @param {(slot: number) => boolean} [isAllowed]
     * @returns {{ slot: number, score: number } | null}
     */
    bestWindow: (isAllowed) => {
      const slot = bestWindowSlot(deciding, isAllowed);
      return slot === null ? null : { slot, score: windowScore(medians, slot) };
    },
  };
};

export const windowTimes = (day, slot) => ({
  start: day.hours[slot],
  end: toIso(Date.parse(day.hours[slot]) + WINDOW_HOURS * HOUR_MS),
});
