import { createAtlas } from '@grassline/rules/spots';
import { lazyValue } from './lazyValue.js';

/** What every chart shows: the coast, its names and its closed water. */
export const baseChart = lazyValue(async () => {
  const [coast, places, closed] = await Promise.all([
    import('@grassline/chart/generated/coast.json'),
    import('@grassline/chart/snapshot/labels.json'),
    import('@grassline/chart/snapshot/closed-waters.json'),
  ]);
  const { features, spots, spotAt } = createAtlas(closed.default.features);
  return {
    coast: coast.default,
    places: places.default,
    closedWaters: features,
    closedWaterAt: spotAt,
    marks: spots.map((place) => ({ kind: 'closed', place })),
  };
});

/** Seagrass, oyster beds and reef sites. */
export const habitatChart = lazyValue(
  async () => (await import('@grassline/chart/generated/habitat.json')).default,
);
