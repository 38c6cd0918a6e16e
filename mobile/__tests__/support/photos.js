import { readFile } from 'node:fs/promises';

/** A PhotoStore in memory. Picked photos are files on disk, named by `file:` addresses. */
export const createMemoryPhotos = () => {
  const folders = new Map();
  const folderOf = (userId) => folders.get(userId) ?? folders.set(userId, new Map()).get(userId);
  const write = async (userId, file, bytes) => void folderOf(userId).set(file, bytes);
  const ifKept = (present) => async (userId, file) =>
    folderOf(userId).has(file) ? present(folderOf(userId).get(file), file) : null;

  return {
    write,
    copyIn: async (userId, file, uri) => write(userId, file, await readFile(new URL(uri))),
    read: ifKept((bytes) => bytes),
    open: ifKept((_, file) => ({ uri: `memory:${file}`, close: () => {} })),
    formPart: ifKept((bytes) => new Blob([bytes], { type: 'image/jpeg' })),
    list: async (userId) => [...folderOf(userId).keys()],
    remove: async (userId, files) => files.forEach((file) => folderOf(userId).delete(file)),
    removeTemporary: async () => {},
  };
};
