/**
 * The plane that the chart is drawn on, shared by the step that cuts tiles and the phone that draws
 * them. A point is `{ x, y }` in metres east and south of the chart's north-west corner, and a box
 * is `[left, top, right, bottom]`.
 */
import { EXTENT, M_PER_DEG_LAT, M_PER_DEG_LON } from './extent.js';

// Well out in the Gulf, so that offshore reefs and the water around them are on the plane.
const WEST_DEG = -84;

export const project = ({ lat, lon }) => ({
  x: (lon - WEST_DEG) * M_PER_DEG_LON,
  y: (EXTENT.north - lat) * M_PER_DEG_LAT,
});

export const unproject = ({ x, y }) => ({
  lat: EXTENT.north - y / M_PER_DEG_LAT,
  lon: WEST_DEG + x / M_PER_DEG_LON,
});

export const projectBounds = ([west, south, east, north]) => {
  const from = project({ lat: north, lon: west });
  const to = project({ lat: south, lon: east });
  return [from.x, from.y, to.x, to.y];
};

/** Where the coastline ends on three sides; the fourth is open Gulf. */
export const CHARTED_BOX = projectBounds([WEST_DEG, EXTENT.south, EXTENT.east, EXTENT.north]);

/** Coarsest first. Each serves from `fromMPerPt` outwards, and is then true to under a point. */
export const DETAIL_LEVELS = [
  { fromMPerPt: 240, toleranceM: 180, tileM: 96_000 },
  { fromMPerPt: 80, toleranceM: 65, tileM: 32_000 },
  { fromMPerPt: 25, toleranceM: 18, tileM: 16_000 },
  { fromMPerPt: 0, toleranceM: 2, tileM: 6000 },
];

export const detailLevelAt = (mPerPt) =>
  DETAIL_LEVELS.findIndex(({ fromMPerPt }) => mPerPt >= fromMPerPt);

const ringText = (ring) => {
  const [start, ...steps] = ring.map(({ x, y }, i) => {
    const before = ring[i - 1] ?? { x: 0, y: 0 };
    return `${Math.round(x) - Math.round(before.x)} ${Math.round(y) - Math.round(before.y)}`;
  });
  return `M${start}l${steps.join(' ').replaceAll(' -', '-')}z`;
};

/** Rings of points as SVG path data, in whole metres and relative steps, which keeps it short. */
export const pathText = (rings) => rings.map(ringText).join('');
