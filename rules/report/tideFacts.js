import { extent, greatest, max } from 'd3-array';
import { markersBetween, pointsBetween, tideDuring } from '../tides/index.js';
import { HOUR_MS } from '../time/index.js';

/** Below `weak` an hour earns under half of the tide's points. */
export const TIDE_FT_PER_HOUR = { weak: 0.15, strong: 0.4 };

const WEAK_DAY_FT_PER_HOUR = 0.2;
const STRONG_RANGE_FT = 2.5;

/** This far below the chart's datum, the shallowest flats are out of the water. */
const VERY_LOW_FT = -0.35;
const THIN_WATER_MS = 1.5 * HOUR_MS;

/** A day's tide at one station. */
export const tideFacts = (tideTable, stationId, { slotsMs, sky }) => {
  const [startMs, endMs] = [slotsMs[0], slotsMs.at(-1) + HOUR_MS];
  const curve = tideTable.curve(stationId, startMs, endMs);
  const turns = markersBetween(curve, startMs, endMs);
  const hours = slotsMs.map((atMs) => ({ atMs: atMs + HOUR_MS / 2, ...tideDuring(curve, atMs) }));
  const [lowFt, highFt] = extent(pointsBetween(curve, startMs, endMs), (point) => point.heightFt);

  const isVeryLow = (turn) => turn.kind === 'low' && turn.heightFt <= VERY_LOW_FT;
  const rateOf = (hour) => hour.rateFtPerHour;
  const peakRate = max(hours, rateOf);
  const isWeak = peakRate < WEAK_DAY_FT_PER_HOUR;
  const isRunning = (hour) => hour.phase !== 'slack' && rateOf(hour) >= TIDE_FT_PER_HOUR.weak;
  const daylightRuns = isWeak
    ? []
    : hours.filter((hour) => isRunning(hour) && sky.isSunUp(hour.atMs));

  return {
    station: tideTable.station(stationId),
    hours,
    turns,
    endMs,
    startFt: curve.heightAt(startMs),
    endFt: curve.heightAt(endMs),
    rangeFt: highFt - lowFt,
    isWeak,
    isStrong: highFt - lowFt >= STRONG_RANGE_FT && peakRate >= TIDE_FT_PER_HOUR.strong,
    /** The fastest hour of daylight, unless it or the whole day is weak. */
    bestRun: greatest(daylightRuns, rateOf) ?? null,
    /** A low that leaves the flats thin for some of the daylight. */
    veryLow: turns.find((turn) => isVeryLow(turn) && sky.isSunUp(turn.atMs, THIN_WATER_MS)) ?? null,
  };
};
