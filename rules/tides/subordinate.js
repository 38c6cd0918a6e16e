import { MINUTE_MS } from '../time/index.js';
import { findTurns, RIPPLE_MS, sampleAt, STEP_MS, withoutPairs } from './samples.js';

const LEAST_RANGE_FT = 0.01;

const cannotAnchor = (first, second) => {
  const [high, low] = first.kind === 'high' ? [first, second] : [second, first];
  return (
    second.atMs - first.atMs < RIPPLE_MS ||
    high.heightFt <= low.heightFt ||
    high.reference.heightFt - low.reference.heightFt < LEAST_RANGE_FT
  );
};

const blend = (from, to, share) => from + (to - from) * share;

/**
 * A subordinate station has only offsets for its highs and lows. Between two shifted turns its
 * curve keeps the reference station's shape, stretched in time and height. The library's own
 * subordinate curve is not used because it changes by up to 0.4 ft with the window asked for.
 *
 * @param {import('./samples.js').Samples} reference - must reach 48 hours beyond both ends
 */
export const subordinateSamples = (reference, offsets, startMs, endMs) => {
  const shifted = findTurns(reference).map((turn) => ({
    kind: turn.kind,
    atMs: turn.atMs + offsets.time[turn.kind] * MINUTE_MS,
    heightFt: turn.heightFt * offsets.height[turn.kind],
    reference: turn,
  }));
  const anchors = withoutPairs(shifted, cannotAnchor);

  const heightsFt = [];
  let next = 1;
  for (let atMs = startMs; atMs < endMs; atMs += STEP_MS) {
    while (anchors[next].atMs < atMs) next += 1;
    const from = anchors[next - 1];
    const to = anchors[next];
    const timeShare = (atMs - from.atMs) / (to.atMs - from.atMs);
    const referenceFt = sampleAt(
      reference,
      blend(from.reference.atMs, to.reference.atMs, timeShare),
    );
    const heightShare =
      (referenceFt - from.reference.heightFt) / (to.reference.heightFt - from.reference.heightFt);
    heightsFt.push(blend(from.heightFt, to.heightFt, heightShare));
  }
  return { startMs, heightsFt };
};
