import { regionAt } from '@grassline/rules/regions';
import { roundTo } from '@grassline/rules/wording';
import { groups } from 'd3-array';
import chartedReefs from '../../snapshot/reefs.json' with { type: 'json' };
import { byId } from '../gazetteer/rows.js';
import { reefSitesOf } from '../measure/reefs.js';
import { middleOf, pointGeometry, toPoint, toPosition } from '../water/points.js';
import { areaM2, boxOf, M2_PER_ACRE, thinLine, toGeometry } from '../water/shapes.js';
import { indexShapes } from '../water/spatialIndex.js';
import { coverageOf, surveyDate, toLayer, toReefLayer } from './collection.js';
import { newestOf } from './surveys.js';

// Small holes are dropped along with small beds, and the two nearly cancel in acreage.
const GRASS_DETAIL = { toleranceM: 20, leastM2: 1600 };
const OYSTER_DETAIL = { toleranceM: 3, leastM2: 400 };

// A small ring is thinned by no more than this share of its width, so that it keeps its area.
const MOST_THINNING = 0.18;

// Sides of the squares within which beds share a feature, in hundred-thousandths of a degree.
const GRASS_SQUARE_UNITS = 2000;
const OYSTER_SQUARE_UNITS = 200;

const SURVEYED_WITHIN_M = 5000;
const origin = 'survey';

export const acresOf = (shape) => areaM2(shape) / M2_PER_ACRE;

export const shapeOf = (beds) => beds.flatMap(({ shape }) => shape);

const generalise = (shape, { toleranceM, leastM2 }) =>
  shape.flatMap((ring) => {
    const ringM2 = Math.abs(areaM2([ring]));
    if (ringM2 < leastM2) return [];
    return [thinLine(ring, Math.min(toleranceM, MOST_THINNING * Math.sqrt(ringM2)))];
  });

/** Like beds that begin in the same square. */
const neighbourhoods = (beds, sideUnits) =>
  groups(beds, ({ year, density, shape: [[{ x, y }]] }) =>
    [year, density, Math.floor(x / sideUnits), Math.floor(y / sideUnits)].join(),
  ).map(([, members]) => members);

/** A spot counts as surveyed when a bed of its own region is mapped anywhere near it. */
const coverageBy = (beds) => {
  const index = indexShapes(beds.map(({ shape }) => shape));
  const regions = beds.map(({ shape }) => regionAt(toPosition(shape[0][0])));
  return coverageOf((spot) =>
    index
      .search(...boxOf([[toPoint(spot)]], SURVEYED_WITHIN_M))
      .some((i) => regions[i] === spot.region),
  );
};

const bedLayer = (kind, toEntries) => (beds) =>
  toLayer(
    { kind, origin, coverage: coverageBy(beds) },
    toEntries(newestOf(beds))
      .filter(({ geometry }) => geometry.coordinates.length > 0)
      .map(({ year, ...entry }, i) => ({
        id: `${kind}-${i + 1}`,
        source_updated: surveyDate(year),
        ...entry,
      })),
  );

const grassEntries = (beds) =>
  neighbourhoods(beds, GRASS_SQUARE_UNITS).map((members) => ({
    year: members[0].year,
    density: members[0].density,
    geometry: toGeometry(generalise(shapeOf(members), GRASS_DETAIL)),
  }));

const oysterEntry = (beds, geometry) => ({
  year: beds[0].year,
  acres: roundTo(acresOf(shapeOf(beds)), 3),
  geometry,
});

/** Most oyster beds are too small to outline, and too many to leave out: those become points. */
const oysterEntries = (beds) => {
  const drawn = beds.map((bed) => ({ ...bed, outline: generalise(bed.shape, OYSTER_DETAIL) }));
  const bars = drawn.filter(({ outline }) => outline.length > 0);
  const clumps = drawn.filter(({ outline }) => outline.length === 0);
  return [
    ...bars.map((bar) => oysterEntry([bar], toGeometry(bar.outline))),
    ...neighbourhoods(clumps, OYSTER_SQUARE_UNITS).map((members) =>
      oysterEntry(members, pointGeometry(toPosition(middleOf(shapeOf(members).flat())))),
    ),
  ].filter(({ acres }) => acres > 0);
};

/** A site that is already charted keeps its name, which may have been corrected in the gazetteer. */
const reefLayer = (deployments) => {
  const charted = byId(chartedReefs);
  return toReefLayer(
    origin,
    reefSitesOf(deployments).map((site) => ({
      ...site,
      name: charted.get(site.id)?.name ?? site.name,
    })),
  );
};

/** Each layer from its kind's records, made light enough for a phone to bundle and draw. */
export const SURVEY_LAYERS = {
  seagrass: bedLayer('seagrass', grassEntries),
  oyster: bedLayer('oyster', oysterEntries),
  artificial_reef: reefLayer,
};
