import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../config/settings.js';

const checkWritable = (folder) => {
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new SetupError(`MEDIA_FOLDER cannot be written to: ${error.message}`);
  }
};

/** Photos on disk, in one folder for each user. Callers pass only names that the server made. */
export const createPhotoFolder = ({ MEDIA_FOLDER }) => {
  checkWritable(MEDIA_FOLDER);
  const pathOf = (...parts) => path.join(MEDIA_FOLDER, ...parts);

  return {
    /** The file is on the disk when this resolves, and a reader never sees part of it. */
    write: async (userId, name, bytes) => {
      const file = pathOf(userId, name);
      await mkdir(pathOf(userId), { recursive: true });
      await writeFile(`${file}.part`, bytes, { flush: true });
      await rename(`${file}.part`, file);
    },

    /** @returns {Promise<Buffer | null>} */
    read: (userId, name) =>
      readFile(pathOf(userId, name)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
        return null;
      }),

    remove: (userId, name) => rm(pathOf(userId, name), { force: true }),

    removeAll: (userId) => rm(pathOf(userId), { recursive: true, force: true }),
  };
};
