// npm run chart:measure -- <folder>
import { folderArgument, runCommand } from '../command.js';
import { readGazetteer, writeGazetteer } from '../gazetteer/tables.js';
import { loadSea } from '../water/sea.js';
import { measureGazetteer } from './gazetteer.js';
import { openSources } from './sources.js';

await runCommand(() => {
  const folder = folderArgument('npm run chart:measure -- <folder of source data>');
  const before = readGazetteer();
  const after = measureGazetteer(loadSea(), openSources(folder), before, console.log);
  writeGazetteer(after);
  console.log(
    `${after.places.length - before.places.length} new places. Now run npm run chart:build`,
  );
});
