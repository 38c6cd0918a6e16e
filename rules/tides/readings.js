import { HOUR_MS, MINUTE_MS } from '../time/index.js';
import { STEP_MS } from './samples.js';

const STAND_FT_PER_HOUR = 0.05;
const SLACK_MS = 30 * MINUTE_MS;

const within = (startMs, endMs) => (turn) => turn.atMs >= startMs && turn.atMs < endMs;

export const markersBetween = (curve, startMs, endMs) =>
  curve.markers.filter(within(startMs, endMs));

export const nextMarker = (curve, atMs) => curve.markers.find((marker) => marker.atMs > atMs);

/** Heights every six minutes, both ends included. */
export const pointsBetween = (curve, startMs, endMs) =>
  Array.from({ length: Math.floor((endMs - startMs) / STEP_MS) + 1 }, (_, i) => {
    const atMs = startMs + i * STEP_MS;
    return { atMs, heightFt: curve.heightAt(atMs) };
  });

/** The tide at one moment, as a catch records it: slack within 30 minutes of a marked turn. */
export const tideAt = (curve, atMs) => {
  const heightFt = curve.heightAt(atMs);
  if (curve.markers.some((marker) => Math.abs(marker.atMs - atMs) <= SLACK_MS)) {
    return { heightFt, phase: 'slack' };
  }
  return { heightFt, phase: curve.heightAt(atMs + MINUTE_MS) > heightFt ? 'rising' : 'falling' };
};

/**
 * The tide over one slot, as it is scored. An hour that holds any turn is slack: its net change
 * is rarely zero, so a plain ramp would give points to 93% of highs and lows.
 */
export const tideDuring = (curve, slotStartMs) => {
  const endMs = slotStartMs + HOUR_MS;
  const riseFt = curve.heightAt(endMs) - curve.heightAt(slotStartMs);
  const rateFtPerHour = Math.abs(riseFt);
  const isSlack = rateFtPerHour < STAND_FT_PER_HOUR || curve.turns.some(within(slotStartMs, endMs));
  const direction = riseFt > 0 ? 'rising' : 'falling';
  return {
    heightFt: curve.heightAt(slotStartMs + HOUR_MS / 2),
    rateFtPerHour,
    phase: isSlack ? 'slack' : direction,
  };
};
