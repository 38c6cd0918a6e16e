// npm run habitat:import [folder]
import dotenv from 'dotenv';
import { folderArgument, runCommand } from '../command.js';
import { IMPORTED_FOLDER } from './imported.js';
import { importHabitat } from './importHabitat.js';

dotenv.config({ quiet: true });

await runCommand(async () => {
  const from = folderArgument('npm run habitat:import [folder of .geojson files]', {
    isOptional: true,
  });

  await importHabitat({
    from,
    env: process.env,
    into: IMPORTED_FOLDER,
    report: console.log,
  }).catch((error) => {
    console.error('The import failed, and the layers are as they were.');
    throw error;
  });
  console.log('Imported. The chart shows these layers from its next start or build.');
});
