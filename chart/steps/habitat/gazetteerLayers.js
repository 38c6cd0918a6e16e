import { atlas } from '../../atlas.js';
import reefs from '../../snapshot/reefs.json' with { type: 'json' };
import { pointGeometry } from '../water/points.js';
import { coverageOf, surveyDate, toLayer, toReefLayer } from './collection.js';

const LEAST_GRASS_PCT = 15;
const CONTINUOUS_GRASS_PCT = 60;
const origin = 'gazetteer';

const seagrass = () =>
  toLayer(
    { kind: 'seagrass', origin, coverage: coverageOf((spot) => spot.grass_pct !== null) },
    atlas.features
      .filter(({ geometry }) => geometry.type.endsWith('Polygon'))
      .filter(({ properties }) => properties.grass_pct >= LEAST_GRASS_PCT)
      .map(({ properties: spot, geometry }) => ({
        id: `seagrass-${spot.id}`,
        source_updated: surveyDate(spot.grass_year),
        density: spot.grass_pct >= CONTINUOUS_GRASS_PCT ? 'continuous' : 'patchy',
        geometry,
      })),
  );

const oyster = () =>
  toLayer(
    { kind: 'oyster', origin, coverage: coverageOf((spot) => spot.oyster_acres !== null) },
    atlas.spots
      .filter((spot) => spot.oyster_acres > 0)
      .map((spot) => ({
        id: `oyster-${spot.id}`,
        source_updated: surveyDate(spot.oyster_year),
        acres: spot.oyster_acres,
        geometry: pointGeometry(spot),
      })),
  );

/** Each layer as the committed snapshot can give it: what the surveys measured in each spot. */
export const GAZETTEER_LAYERS = {
  seagrass,
  oyster,
  artificial_reef: () => toReefLayer(origin, reefs),
};
