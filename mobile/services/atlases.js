import { createAtlas } from '@grassline/rules/spots';
import { lazyValue } from './lazyValue.js';

const lazyAtlas = (importSpots) =>
  lazyValue(async () => createAtlas((await importSpots()).default.features));

/** The bundled spots of each region, parsed when first wanted. Read one with `useLazyValue`. */
export const regionAtlases = {
  tampa_bay: lazyAtlas(() => import('@grassline/chart/snapshot/spots/tampa_bay.json')),
  sarasota: lazyAtlas(() => import('@grassline/chart/snapshot/spots/sarasota.json')),
  charlotte_harbor: lazyAtlas(
    () => import('@grassline/chart/snapshot/spots/charlotte_harbor.json'),
  ),
  naples: lazyAtlas(() => import('@grassline/chart/snapshot/spots/naples.json')),
};

/** All four together, since a log and its home waters may span regions. */
export const coastAtlas = lazyValue(async () => {
  const atlases = await Promise.all(Object.values(regionAtlases).map((atlas) => atlas.load()));
  return createAtlas(atlases.flatMap(({ features }) => features));
});
