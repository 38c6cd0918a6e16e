import { windowScore } from '../scoring/index.js';
import { HOUR_MS, slotStartOf, toIso } from '../time/index.js';
import { tideInSlot, weatherInSlot } from './regionDay.js';
import { createScoreSheet } from './scoreSheet.js';
import { surveyDay, windowBasis, windowTimes } from './windows.js';

const conditionsIn = (day, slot) => ({
  tides: day.stations.map((station) => tideInSlot(station, slot)),
  weather: day.cells.map((cell) => weatherInSlot(cell, slot)),
});

const currentHour = (day, scoresBySpot, nowMs) => {
  const startMs = slotStartOf(nowMs);
  const slot = day.hours.indexOf(toIso(startMs));
  if (slot === -1) return null;
  return {
    start: day.hours[slot],
    end: toIso(startMs + HOUR_MS),
    scores: scoresBySpot.map((scores) => scores[slot]),
    ...conditionsIn(day, slot),
  };
};

/**
 * What one caller may know of a day. Without Pro that is the best window and the current hour:
 * the hourly columns are left out, and the angler's bias is not applied.
 *
 * @param {import('./regionDay.js').RegionDay} day
 * @param {{ nowMs: number, hasPro: boolean, homeSpotIds?: string[], bias?: object[] }} caller
 */
export const scoresReply = (day, { nowMs, hasPro, homeSpotIds = [], bias = [] }) => {
  const applies = ({ spot_id: spotId }) => spotId === null || day.spot_ids.includes(spotId);
  const sheet = createScoreSheet(day, hasPro ? bias.filter(applies) : []);
  const { basis, spots } = windowBasis(day, homeSpotIds);
  const { slot, score } = surveyDay(sheet, spots).bestWindow();
  const ownDays = day.spot_ids.map((_, spot) => surveyDay(sheet, [spot]));
  const scoresBySpot = ownDays.map(({ medians }) => medians);

  const forEveryone = {
    date: day.date,
    spot_ids: day.spot_ids,
    spot_stations: day.spot_stations,
    spot_cells: day.spot_cells,
    spot_window_slots: ownDays.map((own) => own.bestWindow().slot),
    window: {
      ...windowTimes(day, slot),
      score,
      basis,
      home_spot_ids: basis === 'home_waters' ? spots.map((spot) => day.spot_ids[spot]) : [],
      scores: scoresBySpot.map((scores) => windowScore(scores, slot)),
      ...conditionsIn(day, slot),
    },
    current: currentHour(day, scoresBySpot, nowMs),
  };
  return hasPro ? { ...forEveryone, ...day, bias: sheet.bias } : forEveryone;
};
