import { REGION_CODES } from '@grassline/rules/regions';
import { extent, mean } from 'd3-array';
import { atlas } from '../../atlas.js';
import { pointGeometry } from '../water/points.js';

/**
 * @typedef {object} HabitatLayer - a GeoJSON FeatureCollection that also says where it comes from
 * @property {'survey' | 'gazetteer'} origin - the surveys' own outlines, or their figures by spot
 * @property {[number, number]} survey_years - the oldest and the newest
 * @property {string[]} unsurveyed_regions - where a blank means no data rather than no habitat
 * @property {string[]} partly_surveyed_regions - where a blank may mean either
 * @property {object[]} features
 */

const WHOLLY_SURVEYED_SHARE = 0.9;

/** A survey gives only its year, which is written as that year's first day. */
export const surveyDate = (year) => year && `${year}-01-01`;

/** How far the surveys reach, judged by the inshore spots of each region that they cover. */
export const coverageOf = (isSurveyed) => {
  const inshore = atlas.spots.filter(({ water }) => water !== 'gulf');
  const shares = REGION_CODES.map((code) =>
    mean(
      inshore.filter(({ region }) => region === code),
      (spot) => Number(isSurveyed(spot)),
    ),
  );
  return {
    unsurveyed_regions: REGION_CODES.filter((_, i) => shares[i] === 0),
    partly_surveyed_regions: REGION_CODES.filter(
      (_, i) => shares[i] > 0 && shares[i] < WHOLLY_SURVEYED_SHARE,
    ),
  };
};

/**
 * @param {{ id: string, source_updated: ?string, geometry: object }[]} entries - every other field
 *   becomes a property too
 * @returns {HabitatLayer}
 */
export const toLayer = ({ kind, origin, coverage }, entries) => ({
  type: 'FeatureCollection',
  origin,
  survey_years: extent(entries, ({ source_updated: date }) => date && Number(date.slice(0, 4))),
  ...coverage,
  features: entries.map(({ id, geometry, ...properties }) => ({
    type: 'Feature',
    properties: { id, kind, ...properties },
    geometry,
  })),
});

/** The reef inventory is statewide, so no region lacks it. */
export const toReefLayer = (origin, sites) =>
  toLayer(
    { kind: 'artificial_reef', origin, coverage: coverageOf(() => true) },
    sites.map((site) => ({
      id: site.id,
      source_updated: site.source_updated,
      name: site.name,
      depth_ft: site.depth_ft ?? null,
      last_deployed_year: site.last_deployed_year ?? null,
      geometry: pointGeometry(site),
    })),
  );
