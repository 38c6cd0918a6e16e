import { GAZETTEER_LAYERS } from './gazetteerLayers.js';
import { IMPORTED_FOLDER, readImported } from './imported.js';

/**
 * The imported survey of a kind of habitat or, until there is one, the gazetteer's figures.
 *
 * @param {'seagrass' | 'oyster' | 'artificial_reef'} kind
 * @returns {Promise<import('./collection.js').HabitatLayer>}
 */
export const readHabitatLayer = async (kind, folder = IMPORTED_FOLDER) =>
  (await readImported(folder))[kind] ?? GAZETTEER_LAYERS[kind]();
