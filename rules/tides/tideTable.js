import { useStation as predictorFor } from '@neaps/tide-predictor';
import QuickLRU from 'quick-lru';
import { DAY_MS, MINUTE_MS } from '../time/index.js';
import { findTurns, RIPPLE_MS, sampleAt, STEP_MS, withoutPairs } from './samples.js';
import { subordinateSamples } from './subordinate.js';

const REFERENCE_SPARE_DAYS = 2;
const CACHED_STATION_DAYS = 1000;

const predictUtcDay = (station, day) =>
  predictorFor(station)
    .getTimelinePrediction({
      start: new Date(day * DAY_MS),
      end: new Date((day + 1) * DAY_MS - STEP_MS),
      timeFidelity: STEP_MS / 1000,
      units: 'feet',
    })
    .timeline.map(({ level }) => level);

/**
 * @typedef {object} TideCurve
 * @property {(atMs: number) => number} heightAt - feet above mean lower low water
 * @property {import('./samples.js').Turn[]} turns - every change of direction, ripples included
 * @property {import('./samples.js').Turn[]} markers - the highs and lows that are shown
 */

/**
 * Tide curves from harmonic constants. Heights are predicted one UTC day at a time, so a moment
 * has the same height whichever span asks for it, on the phone and on the server.
 *
 * @param {object[]} stations - NOAA reference and subordinate stations
 */
export const createTideTable = (stations) => {
  const stationsById = new Map(stations.map((station) => [station.id, station]));
  const predictedDays = new QuickLRU({ maxSize: CACHED_STATION_DAYS });

  const harmonicSamples = (station, firstDay, endDay) => {
    const heightsFt = [];
    for (let day = firstDay; day < endDay; day += 1) {
      const key = `${station.id} ${day}`;
      if (!predictedDays.has(key)) predictedDays.set(key, predictUtcDay(station, day));
      heightsFt.push(...predictedDays.get(key));
    }
    return { startMs: firstDay * DAY_MS, heightsFt };
  };

  const samplesOf = (station, firstDay, endDay) => {
    if (!station.offsets) return harmonicSamples(station, firstDay, endDay);
    const reference = harmonicSamples(
      stationsById.get(station.offsets.reference),
      firstDay - REFERENCE_SPARE_DAYS,
      endDay + REFERENCE_SPARE_DAYS,
    );
    return subordinateSamples(reference, station.offsets, firstDay * DAY_MS, endDay * DAY_MS);
  };

  return {
    stations,
    station: (stationId) => stationsById.get(stationId),

    /**
     * @param {number} [spareMs] - how far the curve runs beyond each end of the span, at least.
     *   The next marker may be a day away, and markers nearer an end depend on where it was cut.
     * @returns {TideCurve}
     */
    curve: (stationId, startMs, endMs = startMs, spareMs = DAY_MS) => {
      const samples = samplesOf(
        stationsById.get(stationId),
        Math.floor((startMs - spareMs) / DAY_MS),
        Math.floor((endMs + spareMs) / DAY_MS) + 1,
      );
      const turns = findTurns(samples).map((turn) => ({
        ...turn,
        atMs: Math.round(turn.atMs / MINUTE_MS) * MINUTE_MS,
      }));
      return {
        heightAt: (atMs) => sampleAt(samples, atMs),
        turns,
        markers: withoutPairs(turns, (first, second) => second.atMs - first.atMs < RIPPLE_MS),
      };
    },
  };
};
