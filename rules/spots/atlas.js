import { createSpotFinder } from '../geometry/index.js';

/** Look-ups over spots. A "spot" is a feature's properties; its boundary stays on the feature. */
export const createAtlas = (features) => {
  const featuresById = new Map(features.map((feature) => [feature.properties.id, feature]));
  let findFeature;
  return {
    features,
    spots: features.map((feature) => feature.properties),
    feature: (spotId) => featuresById.get(spotId) ?? null,
    spot: (spotId) => featuresById.get(spotId)?.properties ?? null,
    /** The spot that contains a position, else the nearest within reach, else null. */
    spotAt: (position, reachM) => {
      findFeature ??= createSpotFinder(features);
      return findFeature(position, reachM)?.properties ?? null;
    },
  };
};
