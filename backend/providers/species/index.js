import createError from 'http-errors';
import { keepInferenceProcess } from './inferenceProcess.js';
import { holdsModel } from './modelFolder.js';
import { createShortQueue } from './shortQueue.js';

/** Identifies fish with the model in the settings' folder. It is null when that holds none. */
export const createSpeciesIdentifier = ({ settings: { SPECIES_MODEL_FOLDER: folder }, log }) => {
  if (!holdsModel(folder)) {
    log.warn('SPECIES_MODEL_FOLDER holds no model. Run npm run species:download, then restart.');
    return null;
  }
  const inference = keepInferenceProcess({ folder, log });
  const enqueue = createShortQueue();

  const ask = (photo) =>
    inference.ask(photo).catch((error) => {
      log.warn(error.message);
      throw createError(503, 'Photo ID is not working right now.');
    });

  return {
    /** @returns {Promise<{ species: string, confidence: number }[]>} */
    identify: async (photo) => {
      const { suggestions } = await enqueue(() => ask(photo));
      if (!suggestions) throw createError(422, 'That photo cannot be read as an image.');
      return suggestions;
    },
    whenReady: inference.whenReady,
    close: inference.close,
  };
};
