import { roundTo } from '@grassline/rules/wording';
import { median } from 'd3-array';
import { cellsIn } from '../water/grid.js';
import {
  areaM2,
  around,
  boxesMeet,
  boxOf,
  grow,
  M2_PER_ACRE,
  merge,
  overlap,
  toShape,
} from '../water/shapes.js';

const CAST_M = 80;
const BANK_M = 50;
const LEAST_MANGROVES_M2 = 2000;
const LIKELY_GRASS_SHARE = 0.2;
const LEAST_SOUNDED_SHARE = 0.5;
const BESIDE_M = 100;
const INSIDE_SHARE = 0.2;

/** The water that is fished from a spot: its outline, or a cast around a pier or jetty. */
const groundOf = (cut) => cut.shape ?? around([cut.anchor], CAST_M);

const sharedM2 = (shape, features) =>
  areaM2(
    overlap(
      shape,
      features.flatMap((feature) => feature.shape),
    ),
  );

/** Grass, oysters, mangroves and depth in a spot. Null means that no survey covers it. */
export const measureCover = (sea, surveys, place, cut) => {
  const ground = groundOf(cut);
  const cells = cellsIn(ground).filter(sea.isWater);
  const shareOf = (test) => cells.filter(test).length / cells.length;
  const grassYear = surveys.grassYearAt(place);
  const oysters = surveys.oysterSurveyAt(place, ground);
  const depthsFt = cells.map(surveys.depthFt).filter((depthFt) => depthFt !== null);
  const isSounded = depthsFt.length >= LEAST_SOUNDED_SHARE * cells.length;
  const withBanks = grow(ground, BANK_M);

  return {
    id: place.id,
    name: place.name,
    grass_pct: grassYear && Math.round(100 * shareOf(surveys.isGrass)),
    grass_year: grassYear,
    grass_likely: grassYear === null && shareOf(surveys.isLikelyGrass) >= LIKELY_GRASS_SHARE,
    oyster_acres: oysters && roundTo(sharedM2(ground, oysters.beds) / M2_PER_ACRE, 1),
    oyster_year: oysters && oysters.year,
    depth_ft: isSounded ? Math.max(1, Math.round(median(depthsFt))) : null,
    mangroves: surveys.mapsMangrovesAt(place)
      ? sharedM2(withBanks, surveys.mangrovesIn(boxOf(withBanks))) >= LEAST_MANGROVES_M2
      : null,
  };
};

/**
 * Which closed waters a spot lies `inside` or `beside`. The agencies' own outlines decide, since
 * the gazetteer holds only a point for most of them.
 */
export const createClosureFinder = (sources, closedWaters, closedOutlines) => {
  const mapped = sources
    .features('access/closed-areas')
    .filter(({ geometry }) => /Polygon/.test(geometry.type));
  const areas = closedWaters.map((water) => {
    const outlines = mapped.filter(({ properties }) => water.records.includes(properties.id));
    const shape = merge([
      closedOutlines.get(water) ?? [],
      ...outlines.map(({ geometry }) => toShape(geometry)),
    ]);
    return {
      id: water.id,
      shape,
      surroundings: grow(shape, BESIDE_M),
      box: boxOf(shape, BESIDE_M),
    };
  });

  return (cut) => {
    // With its holes filled, since a closure may be little more than the key that a spot surrounds.
    const ground = merge([groundOf(cut).filter((ring) => areaM2([ring]) > 0)]);
    const near = areas.filter(
      ({ box, surroundings }) =>
        boxesMeet(box, boxOf(ground)) && overlap(ground, surroundings).length > 0,
    );
    const isInside = (area) => sharedM2(ground, [area]) >= INSIDE_SHARE * areaM2(ground);
    return {
      inside: near.filter(isInside).map(({ id }) => id),
      beside: near.filter((area) => !isInside(area)).map(({ id }) => id),
    };
  };
};
