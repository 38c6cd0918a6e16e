import { cumsum, maxIndex, range, sum } from 'd3-array';
import { distanceM } from '@grassline/rules/geometry';
import { compassWord } from '@grassline/rules/wording';
import { isWithinReach, outwardM } from '../cut/flats.js';
import { COLUMNS, ROWS, centreOf } from '../water/grid.js';
import { indexBoxes } from '../water/sea.js';
import { bearingDeg, gapM, toPoint, toPosition } from '../water/shapes.js';
import { fromRecord } from './records.js';
import { toTens } from './sizes.js';

export const FLAT_LENGTH_M = 3200;

const SAMPLE_CELLS = 5;
const SAMPLE_RADIUS_UNITS = 600;
const LEAST_HECTARES = 11;
const FLATS_APART_M = 1450;
const FLATS_APART_OVER_LAND_M = 800;
const FARTHEST_LANDMARK_M = 3500;

const SECTORS = 16;
const REACH_STEP_M = 20;
const BARE_WEIGHT = -0.6;

// A flat that follows the shore reads better than one drawn round a point, so it wins near ties.
const SHOAL_HANDICAP = 0.92;

/** The thickest grass that no flat is near yet, one point to a flat. */
const findGrassBeds = (board, surveys, settled) => {
  const samples = range(0, ROWS, SAMPLE_CELLS).flatMap((row) =>
    range(row * COLUMNS, (row + 1) * COLUMNS, SAMPLE_CELLS)
      .filter((cell) => board.isFree(cell) && surveys.isFlat(cell))
      .map(centreOf),
  );
  const index = indexBoxes(samples.map(({ x, y }) => [x, y, x, y]));
  const centres = settled.map(toPoint);
  const isCrowdedBy = (point) => (other) => {
    const apartM = gapM(point, other);
    if (apartM >= FLATS_APART_M) return false;
    return (
      apartM < FLATS_APART_OVER_LAND_M ||
      board.sea.sightM(point, bearingDeg(point, other), apartM) >= apartM
    );
  };

  return samples
    .map((point) => ({
      point,
      hectares: index.neighbors(point.x, point.y, Infinity, SAMPLE_RADIUS_UNITS).length,
    }))
    .filter(({ hectares }) => hectares >= LEAST_HECTARES)
    .sort((a, b) => b.hectares - a.hectares)
    .flatMap(({ point }) => {
      if (centres.some(isCrowdedBy(point))) return [];
      centres.push(point);
      return toPosition(point);
    });
};

const landmarkName = ({ name }) => name.replace(/, .*| mouth$/, '');

/** Each flat takes the name of its nearest landmark, and a second one there adds its direction. */
const nameFlats = (flats, landmarks, usedNames) => {
  const names = new Map();
  const choices = flats.flatMap((flat) =>
    landmarks.flatMap((landmark) => {
      const awayM = distanceM(flat, landmark);
      if (awayM > FARTHEST_LANDMARK_M) return [];
      const direction = compassWord(bearingDeg(toPoint(landmark), toPoint(flat)));
      return [
        { flat, name: `${landmarkName(landmark)} flat`, costM: awayM },
        { flat, name: `${landmarkName(landmark)} ${direction} flat`, costM: 1.3 * awayM + 300 },
      ];
    }),
  );
  for (const { flat, name } of choices.sort((a, b) => a.costM - b.costM)) {
    if (names.has(flat) || usedNames.has(name)) continue;
    names.set(flat, name);
    usedNames.add(name);
  }
  return names;
};

/** Open flats on the grass that is left over, away from those at the `settled` positions. */
export const proposeFlats = (board, surveys, places, settled) => {
  const flats = findGrassBeds(board, surveys, settled);
  const landmarks = places.filter(({ shape }) =>
    ['pass', 'bay', 'mouth', 'shore', 'key'].includes(shape),
  );
  const names = nameFlats(flats, landmarks, new Set(places.map(({ name }) => name)));
  return [...names].map(([flat, name]) => ({
    ...fromRecord(`grass:${flat.lat},${flat.lon}`),
    ...flat,
    name,
    type: 'flat',
    shape: 'grass',
    as_of: String(surveys.grassYearAt(flat) ?? 2024),
  }));
};

/** In each direction, the reach that takes in the most grass for the least bare bottom. */
const bestReaches = (sea, place, ground, worthOf) => {
  const origin = toPoint(place);
  const worth = range(SECTORS).map(() => new Float64Array(place.length_m / REACH_STEP_M + 2));
  for (const cell of ground) {
    const step = (bearingDeg(origin, centreOf(cell)) / 360) * SECTORS;
    const ring = Math.ceil(outwardM(sea, place.shape, origin, cell) / REACH_STEP_M);
    worth[Math.floor(step) % SECTORS][ring] += worthOf(cell) * (1 - (step % 1));
    worth[Math.ceil(step) % SECTORS][ring] += worthOf(cell) * (step % 1);
  }
  const reachesM = worth.map((rings) => maxIndex(cumsum(rings)) * REACH_STEP_M);
  // One direction far out of line with both its neighbours would draw a spike or a notch.
  return reachesM.map((reachM, i) => {
    const [lowM, highM] = [reachesM.at(i - 1), reachesM[(i + 1) % SECTORS]].sort((a, b) => a - b);
    return toTens(Math.min(1.2 * highM, Math.max(0.85 * lowM, reachM)));
  });
};

/** The shape and reach that best fit the cells of a flat's ground that `isFlat`. */
export const fitFlat = (sea, place, ground, isFlat) => {
  const worthOf = (cell) => (isFlat(cell) ? 1 : BARE_WEIGHT);
  const [grass, shoal] = ['grass', 'shoal'].map((shape) => {
    const size = { shape, reach_m: bestReaches(sea, { ...place, shape }, ground, worthOf) };
    return { size, worth: sum(ground.filter(isWithinReach(sea, { ...place, ...size })), worthOf) };
  });
  return (SHOAL_HANDICAP * shoal.worth > grass.worth ? shoal : grass).size;
};
