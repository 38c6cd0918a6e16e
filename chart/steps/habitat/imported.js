import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const IMPORTED_FOLDER = fileURLToPath(new URL('../../imported', import.meta.url));

const fileIn = (folder) => join(folder, 'habitat-v1.json');

/** The layers of the last good import, by kind. */
export const readImported = async (folder) =>
  existsSync(fileIn(folder)) ? JSON.parse(await readFile(fileIn(folder), 'utf8')) : {};

/** Replaces the given kinds in one step, so that an interrupted import changes nothing. */
export const writeImported = async (folder, layers) => {
  const draft = `${fileIn(folder)}.draft`;
  await mkdir(folder, { recursive: true });
  await writeFile(draft, JSON.stringify({ ...(await readImported(folder)), ...layers }));
  await rename(draft, fileIn(folder));
};
