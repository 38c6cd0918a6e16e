// npm run chart:build [-- --check]
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../command.js';
import { readGazetteer } from '../gazetteer/tables.js';
import { Refusal } from '../refusal.js';
import { loadSea } from '../water/sea.js';
import { buildSnapshot } from './snapshot.js';

const inSnapshot = (path) => new URL(`../../snapshot/${path}`, import.meta.url);

const check = (files) => {
  const stale = files.filter(
    ([path, text]) => readFileSync(inSnapshot(path), 'utf8') !== `${text}\n`,
  );
  if (stale.length > 0) {
    throw new Refusal(stale.map(([path]) => `${path} is out of date: run npm run chart:build`));
  }
  console.log('The committed snapshot matches the gazetteer');
};

await runCommand(() => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const gazetteer = readGazetteer();
  console.log(`Reading the coast for ${gazetteer.places.length} places`);
  const files = Object.entries(buildSnapshot(loadSea(), gazetteer, console.log));
  if (values.check) check(files);
  else files.forEach(([path, text]) => writeFileSync(inSnapshot(path), `${text}\n`));
});
