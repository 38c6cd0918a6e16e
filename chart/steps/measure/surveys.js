import { CELL_COUNT, centreOf, paint } from '../water/grid.js';
import { toPosition } from '../water/points.js';
import { boxOf, toShape } from '../water/shapes.js';
import { indexShapes } from '../water/spatialIndex.js';

const FEET_PER_DECIMETRE = 0.328084;

// Where each of the water district's surveys ends.
const SURVEY_2024_SOUTH_LAT = 26.946;
const SURVEY_2024_EAST_LON = -82.3;
const SURVEY_2020_SOUTH_LAT = 26.696;
const SURVEY_2020_EAST_LON = -82;

// The state's other oyster surveys give no outline, so they are taken to cover water near their beds.
const OYSTER_SURVEY_REACH_M = 1500;

// Grids on NAVD88 read deeper than a chart does. NOAA's datums at the gauges inside them put mean
// lower low water about this far below NAVD88.
const MLLW_BELOW_DATUM_FT = { MLLW: 0, NAVD88: 1.5 };

const DEPTH_GRIDS = ['tampa-bay', 'lemon-bay', 'pine-island-sound', 'estero-bay'];

const BOTTOM = { shallows: 1, likelyGrass: 2, grass2020: 3, grass2024: 4 };

/** @returns {(box: number[]) => object[]} the features near a box, each with its `shape` */
const indexFeatures = (features) => {
  const shaped = features.map(({ properties, geometry }) => ({
    ...properties,
    shape: toShape(geometry),
  }));
  const index = indexShapes(shaped.map(({ shape }) => shape));
  return (box) => index.search(...box).map((i) => shaped[i]);
};

const isMappedIn2024 = ({ lat, lon }) => lat >= SURVEY_2024_SOUTH_LAT && lon < SURVEY_2024_EAST_LON;

const grassYearAt = (position) => {
  if (isMappedIn2024(position)) return 2024;
  return position.lat >= SURVEY_2020_SOUTH_LAT && position.lon < SURVEY_2020_EAST_LON ? 2020 : null;
};

const depthIn = (grid, { lat, lon }) => {
  const row = grid.depth[Math.floor((grid.north - lat) / grid.dlat)];
  const decimetres = row?.[Math.floor((lon - grid.west) / grid.dlon)] ?? null;
  return decimetres === null
    ? null
    : decimetres * FEET_PER_DECIMETRE - MLLW_BELOW_DATUM_FT[grid.datum];
};

/** What the surveys say of the bottom and the banks, by cell or by box. */
export const loadSurveys = (sources) => {
  const bottom = new Uint8Array(CELL_COUNT);
  const paintFile = (path, value) =>
    sources.features(path).forEach(({ geometry }) => paint(bottom, toShape(geometry), value));
  paintFile('cover/tidal-flats-swfwmd-2024', BOTTOM.shallows);
  paintFile('cover/seagrass-satellite-2024-lee-collier', BOTTOM.likelyGrass);
  paintFile('habitat/seagrass-swfwmd-2020-charlotte', BOTTOM.grass2020);
  paintFile('habitat/seagrass-swfwmd-2024', BOTTOM.grass2024);

  const grids = DEPTH_GRIDS.map((name) => sources.json(`depth/${name}-grid.json`));
  const districtOysters = indexFeatures(sources.features('habitat/oyster-swfwmd-2024'));
  const preserveOysters = indexFeatures(
    sources.features('habitat/oyster-fwc-lemon-pineisland-estero'),
  );

  // Where two maps overlap, only the better one counts.
  const isMapped = (cell, value, year) =>
    bottom[cell] === value && grassYearAt(toPosition(centreOf(cell))) === year;
  const isGrass = (cell) =>
    bottom[cell] === BOTTOM.grass2024 || isMapped(cell, BOTTOM.grass2020, 2020);
  const isLikelyGrass = (cell) => isMapped(cell, BOTTOM.likelyGrass, null);

  return {
    grassYearAt,
    isGrass,
    isLikelyGrass,
    isFlat: (cell) => isGrass(cell) || bottom[cell] === BOTTOM.shallows || isLikelyGrass(cell),
    mangrovesIn: indexFeatures(sources.features('cover/mangroves-swfwmd-2023')),
    mapsMangrovesAt: isMappedIn2024,

    /** Below mean lower low water, or null. */
    depthFt(cell) {
      const position = toPosition(centreOf(cell));
      return grids.reduce((found, grid) => found ?? depthIn(grid, position), null);
    },

    /** The survey that covers a place and its beds near a shape, or null. */
    oysterSurveyAt(place, shape) {
      if (isMappedIn2024(place)) return { year: 2024, beds: districtOysters(boxOf(shape)) };
      const beds = preserveOysters(boxOf(shape));
      const evidence =
        beds.length > 0 ? beds : preserveOysters(boxOf(shape, OYSTER_SURVEY_REACH_M));
      const years = evidence.map(({ SOURCEDATE }) => Number(SOURCEDATE.slice(-4)));
      return years.length > 0 ? { year: Math.max(...years), beds } : null;
    },
  };
};
