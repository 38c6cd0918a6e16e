// npm run species:check -- <folder>
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { typedPath } from '@grassline/chart/steps/command.js';
import { formatConfidence, isConfident } from '@grassline/rules/identification';
import { meanBy, uniq } from 'es-toolkit';
import { createLog } from '../config/log.js';
import { SetupError } from '../config/settings.js';
import { keepInferenceProcess } from '../providers/species/inferenceProcess.js';
import { holdsModel, readManifest } from '../providers/species/modelFolder.js';
import { findLabelledPhotos } from './labelledPhotos.js';
import { runSpeciesCommand } from './speciesCommand.js';

const isFirst = ({ species, suggestions }) => suggestions[0].species === species;
const isListed = ({ species, suggestions }) => suggestions.some((each) => each.species === species);
const isUnsure = ({ suggestions }) => !isConfident(suggestions);
const isConfidentMistake = (result) => !isUnsure(result) && !isFirst(result);

const share = (results, test) => {
  if (results.length === 0) return 'no photos';
  const count = results.filter(test).length;
  return `${count} of ${results.length} (${Math.round((100 * count) / results.length)}%)`;
};

const verdictOn = (result) => {
  if (!result.suggestions) return 'left out, as it cannot be read. Save it as a JPEG.';
  const [{ species, confidence }] = result.suggestions;
  const answer = `${species} ${formatConfidence(confidence)}`;
  if (isUnsure(result)) return `not sure (${answer})`;
  return isFirst(result) ? answer : `${answer}, a confident mistake`;
};

const summaryOf = (results) => {
  const ours = results.filter(({ species }) => species !== null);
  const others = results.filter(({ species }) => species === null);
  const otherGroups = uniq(others.map(({ group }) => group));
  const meanMs = meanBy(results, ({ tookMs }) => tookMs);
  return [
    '',
    'Photos of our species',
    `  Top-1: ${share(ours, isFirst)}`,
    `  Top-3: ${share(ours, isListed)}`,
    `  Not sure: ${share(ours, isUnsure)}`,
    `  Confident mistakes: ${share(ours, isConfidentMistake)}`,
    `Photos of anything else (${otherGroups.join(', ') || 'no such folder'})`,
    `  Not sure: ${share(others, isUnsure)}`,
    `  Confident mistakes: ${share(others, isConfidentMistake)}`,
    `Seconds a photo: ${(meanMs / 1000).toFixed(2)}`,
  ].join('\n');
};

const identifyAll = async (inference, folder, photos) => {
  await inference.whenReady();
  const results = [];
  for (const photo of photos) {
    const bytes = await readFile(path.join(folder, photo.file));
    const startMs = performance.now();
    const { suggestions } = await inference.ask(bytes);
    results.push({ ...photo, suggestions, tookMs: performance.now() - startMs });
    console.log(`${results.length}/${photos.length} ${photo.file}: ${verdictOn(results.at(-1))}`);
  }
  return results.filter(({ suggestions }) => suggestions);
};

await runSpeciesCommand(async (folders, modelFolder) => {
  if (folders.length !== 1) throw new SetupError('Usage: npm run species:check -- <folder>');
  const folder = typedPath(folders[0]);
  const photos = await findLabelledPhotos(folder);
  if (!holdsModel(modelFolder)) {
    throw new SetupError(`${modelFolder} holds no model. Run npm run species:download first.`);
  }

  console.log(`Loading ${(await readManifest(modelFolder)).model_id}`);
  const log = createLog({ LOG_LEVEL: 'silent' });
  const inference = keepInferenceProcess({ folder: modelFolder, log });
  const results = await identifyAll(inference, folder, photos).finally(inference.close);
  if (results.length === 0) throw new SetupError('None of the photos could be read.');
  console.log(summaryOf(results));
});
