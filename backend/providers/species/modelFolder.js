import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * @typedef {object} Manifest - names the model in use, whose files are in `<folder>/<model_id>/`.
 *   It is written last, so a folder that has one holds a whole model.
 * @property {string} model_id
 * @property {string} [labels_digest]
 * @property {number[][]} [label_vectors]
 */

const manifestIn = (folder) => path.join(folder, 'identifier-v1.json');

export const holdsModel = (folder) => existsSync(manifestIn(folder));

/** @returns {Promise<Manifest>} */
export const readManifest = async (folder) =>
  JSON.parse(await readFile(manifestIn(folder), 'utf8'));

export const writeManifest = async (folder, manifest) => {
  const draft = `${manifestIn(folder)}.draft`;
  await writeFile(draft, JSON.stringify(manifest));
  await rename(draft, manifestIn(folder));
};
