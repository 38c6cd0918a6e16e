import { holdsModel } from '@grassline/backend/providers/species/modelFolder.js';
import createError from 'http-errors';

const SAMPLE_SUGGESTIONS = [
  { species: 'redfish', confidence: 0.86, is_sample: true },
  { species: 'black_drum', confidence: 0.08, is_sample: true },
  { species: 'snook', confidence: 0.03, is_sample: true },
];

/** Until a model is downloaded, every photo gets the same suggestions, marked as samples. */
export const startSpeciesStandIn = async ({ env: { SPECIES_MODEL_FOLDER: folder } }) => {
  if (folder && holdsModel(folder)) return { notice: `Photo ID: the model in ${folder}` };

  let failure = null;
  const identify = async () => {
    if (failure === 'hang') return new Promise(() => {});
    if (failure) throw createError(failure, 'Photo ID is not working right now.');
    return SAMPLE_SUGGESTIONS;
  };

  return {
    env: { SPECIES_MODEL_FOLDER: '' },
    providers: () => ({ species: { identify } }),
    notice: 'Photo ID: sample suggestions. For the real model, run npm run species:download',
    /** @param {number | 'hang' | null} how - a status to answer with, no answer, or back to normal */
    failWith: (how) => {
      failure = how;
    },
  };
};
