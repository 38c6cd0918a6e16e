import { createMailer } from './mail.js';
import { createPhotoFolder } from './photoFolder.js';
import { createSpeciesIdentifier } from './species/index.js';
import { createWeatherFeed } from './weather/index.js';

/**
 * The server's links to the outside. One that its settings leave out is null. A provider may have
 * a `close()`, which is called at shutdown.
 */
export const createProviders = ({ settings, clock, log }) => ({
  mail: createMailer(settings),
  photos: createPhotoFolder(settings),
  weather: settings.WEATHER_FEED_URL ? createWeatherFeed({ settings, clock }) : null,
  species: settings.SPECIES_MODEL_FOLDER ? createSpeciesIdentifier({ settings, log }) : null,
  // Only an entry point that can check a store's proofs hands in a verifier.
  purchases: null,
});
