import { greatest, least, max, min, range } from 'd3-array';
import { clamp } from 'es-toolkit';
import { snap } from '../cut/board.js';
import { facesGulf } from '../cut/exposure.js';
import { smallIslandAt } from '../cut/strips.js';
import { cellAt, cellGapM, centreOf, reachable } from '../water/grid.js';
import { middleOf, pointAlong, toPosition } from '../water/points.js';
import { areaM2, thinLine } from '../water/shapes.js';

/** How far a shoreline's water reaches out, and the length of one stretch of beach. */
export const STRIP_M = 130;
export const STRETCH_M = 2500;
const BAY_STRETCH_M = 1600;

const WIDEST_PASS_M = 2000;
const LONGEST_HALF_PASS_M = 900;
const PASS_STEP_M = 50;
const COURSE_STEP_DEG = 10;
const SHARPEST_BEND_DEG = 40;

const CLIMB_M = 80;
const FARTHEST_MIDDLE_M = 450;
const GROUP_OF_KEYS_M = 1200;

// Rules of thumb for a first size. The row keeps it, and can be corrected from the proof sheets.
const passMouthM = (throatM) => Math.min(WIDEST_PASS_M, 1.4 * throatM + 160);
const passReachM = (widestM) => 0.6 * widestM + 60;
const bayReachM = (clearanceM) => clamp(3.5 * clearanceM + 400, 500, 2200);
const keyReachM = (islandM2) => clamp(0.7 * Math.sqrt(islandM2), 70, STRIP_M);

export const toTens = (value) => Math.round(value / 10) * 10;

/** The shortest line from shore to shore through a point, across one of the given courses. */
const narrowestCrossing = (sea, point, coursesDeg) => {
  const crossings = coursesDeg.map((courseDeg) => {
    const [leftM, rightM] = [-90, 90].map((turn) =>
      sea.sightM(point, courseDeg + turn, WIDEST_PASS_M),
    );
    return {
      courseDeg,
      widthM: leftM + rightM,
      middle: pointAlong(point, courseDeg + 90, (rightM - leftM) / 2),
    };
  });
  return least(crossings, ({ widthM }) => widthM);
};

/** Follows mid-channel until the shores fall away. */
const followChannel = (sea, start, turnDeg) => {
  const crossings = [{ ...start, courseDeg: start.courseDeg + turnDeg }];
  while (crossings.length * PASS_STEP_M < LONGEST_HALF_PASS_M) {
    const { middle, courseDeg } = crossings.at(-1);
    const ahead = pointAlong(middle, courseDeg, PASS_STEP_M);
    const next = narrowestCrossing(
      sea,
      ahead,
      range(courseDeg - SHARPEST_BEND_DEG, courseDeg + SHARPEST_BEND_DEG + 1, COURSE_STEP_DEG),
    );
    const throatM = min(crossings, ({ widthM }) => widthM);
    const hasOpenedOut = next.widthM >= passMouthM(throatM);
    if (hasOpenedOut || !sea.isWater(cellAt(ahead))) break;
    crossings.push(next);
  }
  return crossings;
};

const sizePass = (sea, place) => {
  const crossingAt = (cell) =>
    narrowestCrossing(sea, centreOf(cell), range(0, 180, COURSE_STEP_DEG));
  const isBetweenShores = (cell) =>
    sea.isWater(cell) && !sea.isShore(cell) && crossingAt(cell).widthM < WIDEST_PASS_M;
  const start = crossingAt(snap(place, 'water between two shores', isBetweenShores));
  const crossings = [...followChannel(sea, start, 180).reverse(), ...followChannel(sea, start, 0)];
  const middles = crossings.map(({ middle }) => middle);
  const evened = middles.map((_, i) => middleOf(middles.slice(Math.max(0, i - 1), i + 2)));
  const reachM = toTens(passReachM(max(crossings, ({ widthM }) => widthM)));
  return {
    ...toPosition(start.middle),
    reach_m: [reachM],
    line: thinLine(evened, reachM / 4).map(toPosition),
  };
};

/** Climbs to the widest water around a cell. An open cove only widens, so it has no such middle. */
const middleOfBasin = (sea, start) => {
  let cell = start;
  while (cellGapM(start, cell) <= FARTHEST_MIDDLE_M) {
    const wider = greatest(reachable(cell, CLIMB_M, sea.isWater), sea.clearanceM);
    if (wider === cell) return cell;
    cell = wider;
  }
  return greatest(reachable(start, CLIMB_M / 2, sea.isWater), sea.clearanceM);
};

const sizeBay = (sea, place) => {
  const middle = middleOfBasin(sea, snap(place, 'water', sea.isWater, STRIP_M));
  const reachM = toTens(bayReachM(sea.clearanceM(middle)));
  return { ...toPosition(centreOf(middle)), reach_m: [reachM] };
};

const sizeKey = (sea, place) => {
  const island = smallIslandAt(sea, place);
  const isGroup = /(Keys|Islands|Rocks)$/.test(place.name);
  return {
    length_m: isGroup ? GROUP_OF_KEYS_M : 0,
    reach_m: [toTens(keyReachM(areaM2(island)))],
  };
};

const sizeShore = (sea, place) => {
  const isBeach = facesGulf(sea, centreOf(snap(place, 'open water', sea.isWide)), place.type);
  return { length_m: isBeach ? STRETCH_M : BAY_STRETCH_M, reach_m: [STRIP_M] };
};

const SIZES = {
  pass: sizePass,
  bay: sizeBay,
  key: sizeKey,
  shore: sizeShore,
  mouth: () => ({ length_m: 700, reach_m: [STRIP_M] }),
  bank: () => ({ length_m: 500, reach_m: [90] }),
  span: () => ({ reach_m: [60] }),
  reef: () => ({ reach_m: [110] }),
};

/** Measures a place whose reach is blank. A pass or a bay also moves to the middle of its water. */
export const withSize = (sea, place) => {
  if (place.reach_m.length > 0) return place;
  const size = SIZES[place.shape]?.(sea, place) ?? {};
  return {
    ...place,
    ...size,
    length_m: place.length_m ?? size.length_m,
    line: place.line ?? size.line,
  };
};
