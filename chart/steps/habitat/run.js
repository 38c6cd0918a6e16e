// npm run habitat:import [folder]
import { resolve } from 'node:path';
import dotenv from 'dotenv';
import { Refusal, runCommand } from '../gazetteer/refusal.js';
import { IMPORTED_FOLDER } from './imported.js';
import { importHabitat } from './importHabitat.js';

dotenv.config({ quiet: true });

await runCommand(async () => {
  const [folder, ...others] = process.argv.slice(2);
  if (others.length > 0 || folder === '' || folder?.startsWith('-')) {
    throw new Refusal('Usage: npm run habitat:import [folder of .geojson files]');
  }
  await importHabitat({
    // npm runs commands from the project's root, and notes where it was called from.
    from: folder && resolve(process.env.INIT_CWD ?? '', folder),
    env: process.env,
    into: IMPORTED_FOLDER,
    report: console.log,
  }).catch((error) => {
    console.error('The import failed, and the layers are as they were.');
    throw error;
  });
  console.log('Imported. The chart shows these layers from its next start or build.');
});
