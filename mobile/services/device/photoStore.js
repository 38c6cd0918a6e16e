import { Directory, File, Paths } from 'expo-file-system';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { Platform } from 'react-native';

/**
 * @typedef {object} PhotoStore - JPEG files in the app's own storage, apart for each user. Every
 *   method is async and takes the user's id first. Those that read give null for a missing file.
 * @property {(userId, file, uri) => void} copyIn - from the picker's temporary address
 * @property {(userId, file, bytes) => void} write
 * @property {(userId, file) => Uint8Array} read
 * @property {(userId, file) => { uri: string, close: () => void }} open - for an image view
 * @property {(userId, file) => object} formPart - for a FormData
 * @property {(userId) => string[]} list
 * @property {(userId, files) => void} remove
 * @property {() => void} removeTemporary - what picking photos left behind, whoever picked them
 */

const JPEG = 'image/jpeg';

// Picked originals, which still carry their position, wait here until the system needs the space.
const TEMPORARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

// An iOS update moves the documents folder, so its path is looked up each time and never stored.
const folderOf = (userId) => new Directory(Paths.document, 'photos', userId);

const newFile = (userId, file) => {
  folderOf(userId).create({ intermediates: true, idempotent: true });
  return new File(folderOf(userId), file);
};

const fromFile = (present) => async (userId, name) => {
  const file = new File(folderOf(userId), name);
  return file.exists ? present(file) : null;
};

const inDocuments = () => ({
  copyIn: async (userId, file, uri) => new File(uri).copy(newFile(userId, file)),
  write: async (userId, file, bytes) => newFile(userId, file).write(bytes),
  read: fromFile((file) => file.bytes()),
  open: fromFile(({ uri }) => ({ uri, close: () => {} })),
  formPart: fromFile(({ uri, name }) => ({ uri, name, type: JPEG })),
  list: async (userId) => {
    const folder = folderOf(userId);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  remove: (userId, files) =>
    Promise.all(files.map((name) => fromFile((file) => file.delete())(userId, name))),
  removeTemporary: async () => {
    for (const name of TEMPORARY_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
});

const inIndexedDb = () => {
  const table = createStore('grassline-photos', 'photos');
  const write = (userId, file, bytes) => set([userId, file], bytes, table);
  const read = async (userId, file) => (await get([userId, file], table)) ?? null;
  const formPart = async (userId, file) => {
    const bytes = await read(userId, file);
    return bytes && new Blob([bytes], { type: JPEG });
  };

  return {
    copyIn: async (userId, file, uri) =>
      write(userId, file, new Uint8Array(await (await fetch(uri)).arrayBuffer())),
    write,
    read,
    open: async (userId, file) => {
      const blob = await formPart(userId, file);
      const uri = blob && URL.createObjectURL(blob);
      return uri && { uri, close: () => URL.revokeObjectURL(uri) };
    },
    formPart,
    list: async (userId) =>
      (await keys(table)).filter(([owner]) => owner === userId).map(([, file]) => file),
    remove: (userId, files) =>
      delMany(
        files.map((file) => [userId, file]),
        table,
      ),
    removeTemporary: async () => {},
  };
};

/** @type {PhotoStore} */
export const photoStore = Platform.OS === 'web' ? inIndexedDb() : inDocuments();
