import { skyEvents } from '@grassline/rules/sky';
import { markersBetween, pointsBetween } from '@grassline/rules/tides';
import {
  coastTime,
  dateOf,
  DAY_MS,
  formatClock,
  formatDate,
  formatHour,
  HOUR_MS,
  slotStartOf,
} from '@grassline/rules/time';
import { formatFeet, roundTo } from '@grassline/rules/wording';
import { clamp } from 'es-toolkit/math/clamp';
import { withZone } from '../../services/device/zone.js';

export const LINE_PT = 13;
const AXIS_PT = 20;
const LABEL_WIDTH_PT = 52;
const LABEL_GAP_PT = 8;
/** Room above the highest water and below the lowest, for two lines of label. */
const MARGIN_PT = 2 * LINE_PT + LABEL_GAP_PT;
/** A day of weak tides is drawn flat, not stretched to look like a strong one. */
const LEAST_RANGE_FT = 1.5;

const nightsBetween = (station, startMs, endMs) => {
  const sun = skyEvents(station, startMs - DAY_MS, endMs + DAY_MS).filter(
    ({ kind }) => kind === 'sunrise' || kind === 'sunset',
  );
  return sun
    .slice(0, -1)
    .map(({ kind, atMs }, i) => ({
      isNight: kind === 'sunset',
      startMs: Math.max(startMs, atMs),
      endMs: Math.min(endMs, sun[i + 1].atMs),
    }))
    .filter((span) => span.isNight && span.startMs < span.endMs);
};

/** Round hours, as many as fit. Noon has the zone, and over several days midnight names each one. */
const ticksBetween = (startMs, endMs, widthPt) => {
  const hourPt = (widthPt * HOUR_MS) / (endMs - startMs);
  const everyHours = [3, 6, 12].find((hours) => hours * hourPt >= LABEL_WIDTH_PT) ?? 24;
  const namesDays = dateOf(startMs) !== dateOf(endMs - 1);
  const midnightName = (atMs) => (namesDays ? formatDate(dateOf(atMs), 'shortWeekday') : '12 AM');
  const ticks = [];
  for (let atMs = slotStartOf(startMs + HOUR_MS - 1); atMs < endMs; atMs += HOUR_MS) {
    const { hour } = coastTime(atMs);
    if (hour % everyHours !== 0) continue;
    const text = hour === 0 ? midnightName(atMs) : formatHour(atMs);
    ticks.push({ atMs, text: hour === 12 ? withZone(text, atMs) : text });
  }
  return ticks;
};

const overlap = (a, b) => Math.abs(a.x - b.x) < LABEL_WIDTH_PT && Math.abs(a.y - b.y) < 2 * LINE_PT;

/** Highs are labelled above and lows below. A label that would cover an earlier one is left out. */
const labelsOf = (turns, widthPt) => {
  const labels = [];
  for (const { atMs, heightFt, kind, x, y } of turns) {
    const label = {
      atMs,
      x: clamp(x, LABEL_WIDTH_PT / 2, widthPt - LABEL_WIDTH_PT / 2),
      y: kind === 'high' ? y - LABEL_GAP_PT - LINE_PT : y + LABEL_GAP_PT / 2 + LINE_PT,
      time: formatClock(atMs),
      height: formatFeet(heightFt),
    };
    if (!labels.some((earlier) => overlap(earlier, label))) labels.push(label);
  }
  return labels;
};

/** Where everything on a tide curve goes, in points. */
export const plotTide = ({ station, curve, startMs, endMs, widthPt, heightPt }) => {
  const points = pointsBetween(curve, startMs, endMs);
  const heightsFt = points.map(({ heightFt }) => heightFt);
  const [lowFt, highFt] = [Math.min(...heightsFt), Math.max(...heightsFt)];
  const floorY = heightPt - AXIS_PT;
  const footPt = (floorY - 2 * MARGIN_PT) / Math.max(LEAST_RANGE_FT, highFt - lowFt);

  const xOf = (atMs) => roundTo(clamp((atMs - startMs) / (endMs - startMs), 0, 1) * widthPt, 1);
  const yOf = (heightFt) => roundTo(floorY / 2 - (heightFt - (lowFt + highFt) / 2) * footPt, 1);
  const bandOf = (span) => ({ x: xOf(span.startMs), width: xOf(span.endMs) - xOf(span.startMs) });
  const pointAt = (atMs) => ({ x: xOf(atMs), y: yOf(curve.heightAt(atMs)) });

  const line = `M${points.map(({ atMs, heightFt }) => `${xOf(atMs)} ${yOf(heightFt)}`).join('L')}`;
  const turns = markersBetween(curve, startMs, endMs).map((turn) => ({
    ...turn,
    ...pointAt(turn.atMs),
  }));

  return {
    widthPt,
    heightPt,
    floorY,
    line,
    water: `${line}V${floorY}H0Z`,
    turns,
    labels: labelsOf(turns, widthPt),
    nights: nightsBetween(station, startMs, endMs).map(bandOf),
    ticks: ticksBetween(startMs, endMs, widthPt).map(({ atMs, text }) => ({
      atMs,
      text,
      x: clamp(xOf(atMs), LABEL_WIDTH_PT / 3, widthPt - LABEL_WIDTH_PT / 3),
    })),
    bandOf,
    pointAt,
  };
};
