import { WINDOW_HOURS } from '../scoring/index.js';
import { DAY_MS, HOUR_MS, slotsOf } from '../time/index.js';
import { tideInSlot, weatherInSlot } from './regionDay.js';
import { createScoreSheet } from './scoreSheet.js';
import { surveyDay } from './windows.js';

/**
 * @typedef {object} ForecastView
 * The region during one hour, or during the best window. Each function takes a spot's id and
 * gives null for a spot that the server did not score.
 *
 * @property {number} startMs
 * @property {number} endMs
 * @property {(spotId: string) => number | null} scoreOf
 * @property {(spotId: string) => { height_ft: number, rate_ft_h: number, phase: string } | null} tideOf
 * @property {(spotId: string) => object | null} weatherOf - the WEATHER_FIELDS
 */

/** Scores are shown for 24 hours from when they were computed, and are grey after that. */
export const isForecastExpired = (computedAt, nowMs) => nowMs - Date.parse(computedAt) > DAY_MS;

const viewOf = (byId, { startMs, endMs, score, tide, weather }) => ({
  startMs,
  endMs,
  scoreOf: byId(score),
  tideOf: byId(tide),
  weatherOf: byId(weather),
});

const sentView = (reply, byId, sent) =>
  viewOf(byId, {
    startMs: Date.parse(sent.start),
    endMs: Date.parse(sent.end),
    score: (spot) => sent.scores[spot],
    tide: (spot) => sent.tides[reply.spot_stations[spot]],
    weather: (spot) => sent.weather[reply.spot_cells[spot]],
  });

const readHourly = (reply, indexes, byId) => {
  const sheet = createScoreSheet(reply, reply.bias);
  return {
    views: reply.hours.map((start, slot) =>
      viewOf(byId, {
        startMs: Date.parse(start),
        endMs: Date.parse(start) + HOUR_MS,
        score: (spot) => sheet.score(spot, slot),
        tide: (spot) => tideInSlot(sheet.stationOf(spot), slot),
        weather: (spot) => weatherInSlot(reply.cells[reply.spot_cells[spot]], slot),
      }),
    ),

    /** One spot's score in each slot. */
    scoresOf: byId(sheet.scoresOfSpot),

    /** The median score of some spots in each slot, or null if none of them was scored. */
    shapeOf: (spotIds) => {
      const spots = spotIds.filter((id) => indexes.has(id)).map((id) => indexes.get(id));
      return spots.length === 0 ? null : surveyDay(sheet, spots).medians.map(Math.round);
    },

    /** A spot's points in one slot, with what the sky and the angler's log had to do with them. */
    breakdownOf: byId((spot, slot) => ({
      factors: sheet.factors(spot, slot),
      moonEvent: sheet.stationOf(spot).moon_event[slot],
      light: sheet.stationOf(spot).daylight[slot],
      personalWeight: sheet.personalWeight(spot, slot),
    })),
  };
};

/** Unpacks a reply of `GET /scores`. `hourly` is null unless it is a Pro reply. */
export const readForecast = (reply) => {
  const indexes = new Map(reply.spot_ids.map((spotId, spot) => [spotId, spot]));
  const byId = (read) => (spotId, slot) => {
    const spot = indexes.get(spotId);
    return spot === undefined ? null : read(spot, slot);
  };
  const slotsMs = slotsOf(reply.date);
  const hourly = reply.hours ? readHourly(reply, indexes, byId) : null;
  const views = hourly?.views ?? (reply.current ? [sentView(reply, byId, reply.current)] : []);

  return {
    date: reply.date,
    slotsMs,
    hourly,

    /** Each spot's mean over the best window, with the conditions of its first hour. */
    window: {
      ...sentView(reply, byId, reply.window),
      score: reply.window.score,
      basis: reply.window.basis,
      homeSpotIds: reply.window.home_spot_ids,
    },

    /** @returns {ForecastView | null} null for an hour that the reply does not hold */
    viewAt: (atMs) => views.find((view) => atMs >= view.startMs && atMs < view.endMs) ?? null,

    /** A spot's own best two hours. */
    windowOf: byId((spot) => {
      const startMs = slotsMs[reply.spot_window_slots[spot]];
      return { startMs, endMs: startMs + WINDOW_HOURS * HOUR_MS };
    }),
  };
};
