import { createAtlas } from '@grassline/rules/spots';
import charlotteHarbor from './snapshot/spots/charlotte_harbor.json' with { type: 'json' };
import naples from './snapshot/spots/naples.json' with { type: 'json' };
import sarasota from './snapshot/spots/sarasota.json' with { type: 'json' };
import tampaBay from './snapshot/spots/tampa_bay.json' with { type: 'json' };

/** Every spot, for the server and build steps. The phone loads regions as it needs them instead. */
export const atlas = createAtlas(
  [tampaBay, sarasota, charlotteHarbor, naples].flatMap(({ features }) => features),
);
