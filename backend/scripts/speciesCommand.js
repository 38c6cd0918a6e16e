import path from 'node:path';
import dotenv from 'dotenv';
import { SetupError } from '../config/settings.js';

// Where `npm run dev` looks for a model.
const USUAL_FOLDER = '.data/species-model';

/** Runs a command with its arguments and the model's folder. A set-up fault prints as one message. */
export const runSpeciesCommand = async (command) => {
  dotenv.config({ quiet: true });
  const modelFolder = path.resolve(process.env.SPECIES_MODEL_FOLDER || USUAL_FOLDER);
  await command(process.argv.slice(2), modelFolder).catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  });
};
