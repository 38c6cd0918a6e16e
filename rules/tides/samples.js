import { MINUTE_MS } from '../time/index.js';

/**
 * @typedef {{ startMs: number, heightsFt: number[] }} Samples
 *   Predicted feet above mean lower low water, on a fixed 6-minute UTC grid.
 * @typedef {{ atMs: number, heightFt: number, kind: 'high' | 'low' }} Turn
 */

export const STEP_MS = 6 * MINUTE_MS;

/** No two neighbours in NOAA's published lists of highs and lows are closer than this. */
export const RIPPLE_MS = 120 * MINUTE_MS;

export const sampleAt = ({ startMs, heightsFt }, atMs) => {
  const position = (atMs - startMs) / STEP_MS;
  const i = Math.min(Math.floor(position), heightsFt.length - 2);
  return heightsFt[i] + (heightsFt[i + 1] - heightsFt[i]) * (position - i);
};

/**
 * Every change of direction, timed by the vertex of the parabola through its three samples.
 * @returns {Turn[]}
 */
export const findTurns = ({ startMs, heightsFt }) => {
  const turns = [];
  for (let i = 1; i < heightsFt.length - 1; i += 1) {
    const riseInFt = heightsFt[i] - heightsFt[i - 1];
    const riseOutFt = heightsFt[i + 1] - heightsFt[i];
    if (riseInFt > 0 === riseOutFt > 0) continue;
    const shiftSteps = (riseInFt + riseOutFt) / (2 * (riseInFt - riseOutFt));
    turns.push({
      atMs: startMs + (i + shiftSteps) * STEP_MS,
      heightFt: heightsFt[i] + ((riseInFt + riseOutFt) * shiftSteps) / 4,
      kind: riseInFt > 0 ? 'high' : 'low',
    });
  }
  return turns;
};

/** Drops neighbours two at a time, so that highs and lows still alternate. */
export const withoutPairs = (turns, isRipple) => {
  const kept = [];
  for (const turn of turns) {
    if (kept.length > 0 && isRipple(kept.at(-1), turn)) kept.pop();
    else kept.push(turn);
  }
  return kept;
};
