// npm run chart:measure -- <folder>
import { Refusal, runCommand } from '../gazetteer/refusal.js';
import { readGazetteer, writeGazetteer } from '../gazetteer/tables.js';
import { loadSea } from '../water/sea.js';
import { measureGazetteer } from './gazetteer.js';
import { openSources } from './sources.js';

await runCommand(() => {
  const [folder] = process.argv.slice(2);
  if (!folder)
    throw new Refusal('Name the folder of source data: npm run chart:measure -- <folder>');
  const before = readGazetteer();
  const after = measureGazetteer(loadSea(), openSources(folder), before, console.log);
  writeGazetteer(after);
  console.log(
    `${after.places.length - before.places.length} new places. Now run npm run chart:build`,
  );
});
