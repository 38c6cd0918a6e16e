import { cumsum, maxIndex, range, sum } from 'd3-array';
import { clamp } from 'es-toolkit';
import { isWithinReach, outwardM } from '../cut/flats.js';
import { centreOf, COLUMNS, ROWS } from '../water/grid.js';
import { bearingDeg, gapM, middleOf, toPoint, toPosition } from '../water/points.js';
import { indexPoints } from '../water/spatialIndex.js';
import { UNNAMED } from './flatNames.js';
import { fromRecord } from './records.js';
import { toTens } from './sizes.js';

export const FLAT_LENGTH_M = 3600;

// Samples are 100 m apart, so each stands for a hectare.
const SAMPLE_CELLS = 5;
const SAMPLE_RADIUS_UNITS = 600;
const LEAST_HECTARES = 11;
const FLATS_APART_M = 1550;
const FLATS_APART_OVER_LAND_M = 1150;
const MEADOW_EDGE_M = 1400;
const SHOAL_FT = 4;
const SATELLITE_YEAR = 2024;

const SECTORS = 16;
const REACH_STEP_M = 20;
const BARE_WEIGHT = -0.5;

// The bounds of one direction's reach, as shares of its two neighbours'.
const DEEPEST_NOTCH = 0.85;
const LONGEST_SPIKE = 1.2;

// A flat that follows the shore reads better than one drawn round a point, so it wins near ties.
const SHOAL_HANDICAP = 0.92;

/** North of Clearwater the grass runs out into the Gulf for miles, and only its edge is a flat. */
const isGulfMeadow = (sea, cell) => {
  const { lat, lon } = toPosition(centreOf(cell));
  return lat > 28 && (lon < -82.852 || (lat > 28.16 && sea.clearanceM(cell) > MEADOW_EDGE_M));
};

const isFlatIn = (sea, surveys) => (cell) => surveys.isFlat(cell) && !isGulfMeadow(sea, cell);

/** The thickest grass that no flat is near yet, one point to a flat. */
const findGrassBeds = (board, isFlat, settled) => {
  const samples = range(0, ROWS, SAMPLE_CELLS).flatMap((row) =>
    range(row * COLUMNS, (row + 1) * COLUMNS, SAMPLE_CELLS)
      .filter((cell) => board.isFree(cell) && isFlat(cell))
      .map(centreOf),
  );
  const index = indexPoints(samples);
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

/** Nameless flats on the grass that is left over, away from those at the `settled` positions. */
export const proposeFlats = (board, surveys, settled) =>
  findGrassBeds(board, isFlatIn(board.sea, surveys), settled).map((flat) => ({
    ...fromRecord(`grass:${flat.lat},${flat.lon}`),
    ...flat,
    name: UNNAMED,
    type: 'flat',
    shape: 'grass',
    as_of: String(surveys.grassYearAt(flat) ?? SATELLITE_YEAR),
  }));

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
    return toTens(clamp(reachM, DEEPEST_NOTCH * lowM, LONGEST_SPIKE * highM));
  });
};

/** The `size` that best fits the grass in a flat's ground, and the `middle` of what it takes in. */
export const fitFlat = (sea, surveys, place, ground) => {
  const isFlat = isFlatIn(sea, surveys);
  // A named bar may be bare sand, so shallow water counts for it too.
  const isBar = (cell) =>
    place.shape === 'shoal' && (surveys.depthFt(cell) ?? Infinity) <= SHOAL_FT;
  const wanted = new Set(ground.filter((cell) => isFlat(cell) || isBar(cell)));
  const worthOf = (cell) => (wanted.has(cell) ? 1 : BARE_WEIGHT);
  const [grass, shoal] = ['grass', 'shoal'].map((shape) => {
    const size = { shape, reach_m: bestReaches(sea, { ...place, shape }, ground, worthOf) };
    const cells = ground.filter(isWithinReach(sea, { ...place, ...size }));
    return { size, cells, worth: sum(cells, worthOf) };
  });
  const best = SHOAL_HANDICAP * shoal.worth > grass.worth ? shoal : grass;
  return { size: best.size, middle: middleOf([toPoint(place), ...best.cells.map(centreOf)]) };
};
