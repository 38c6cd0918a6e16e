const CACHE_PREFIX = 'cache/';

// On a phone, `multiGet` compares each key with every other: 12 million times for 5,000 catches.
const KEYS_PER_READ = 250;

/**
 * JSON on the phone, in two classes. Records are the user's own: a failure to read or write one is
 * always thrown. Caches can be fetched again, so they give way when space runs out (Android allows
 * 6 MB in all) and a damaged one reads as missing.
 *
 * @param {import('@react-native-async-storage/async-storage').AsyncStorageStatic} device
 */
export const createStorage = (device) => {
  const keys = async (prefix) =>
    (await device.getAllKeys()).filter((key) => key.startsWith(prefix));

  const removeMany = async (doomed) => {
    if (doomed.length > 0) await device.multiRemove(doomed);
  };
  const removeAll = async (prefix) => removeMany(await keys(prefix));

  const read = async (key) => JSON.parse(await device.getItem(key));

  const readTexts = async (wanted) => {
    const pairs = [];
    for (let from = 0; from < wanted.length; from += KEYS_PER_READ) {
      pairs.push(...(await device.multiGet(wanted.slice(from, from + KEYS_PER_READ))));
    }
    return pairs;
  };

  const writeMany = async (entries) => {
    if (entries.length === 0) return;
    const pairs = entries.map(([key, value]) => [key, JSON.stringify(value)]);
    await device.multiSet(pairs).catch(async () => {
      await removeAll(CACHE_PREFIX);
      await device.multiSet(pairs);
    });
  };

  return {
    records: {
      keys,
      /** @returns {Promise<any>} null when nothing is stored */
      read,
      /** Many at once as `[key, text]`, unparsed so that one damaged record need not hide the rest. */
      readTexts,
      write: (key, value) => writeMany([[key, value]]),
      writeMany,
      remove: (key) => removeMany([key]),
      removeMany,
      removeAll,
    },
    cache: {
      keys: async (prefix) =>
        (await keys(CACHE_PREFIX + prefix)).map((key) => key.slice(CACHE_PREFIX.length)),
      read: (key) => read(CACHE_PREFIX + key).catch(() => null),
      write: (key, value) =>
        device.setItem(CACHE_PREFIX + key, JSON.stringify(value)).catch(() => {}),
      removeAll: (prefix) => removeAll(CACHE_PREFIX + prefix),
    },
  };
};
