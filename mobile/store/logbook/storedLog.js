import { RECORD_KINDS } from '@grassline/rules/validation';
import { zipObject } from 'es-toolkit/array/zipObject';
import { fieldsOf, keyOf } from './entries.js';

// The server's copy of a catch is stored as bare values, which halves the size of a long log.
// Phones hold logs in this order, so a name may be added at the end but never moved or removed.
const CATCH_COLUMNS = `species species_source ai_confidence length_in caught_at lat lon spot_id
  trip_id gear_id released notes photo_key updated_at conditions`.split(/\s+/);
const CONDITIONS_COLUMNS = `tide_ft tide_phase wind_mph wind_dir_deg air_f moon_phase solunar light
  is_sample`.split(/\s+/);

/** A field that every record of a kind has held since the first release. */
const TELLTALES = {
  catches: 'caught_at',
  trips: 'started_at',
  boats: 'name',
  gear: 'name',
  home_waters: 'spot_id',
};

const pack = (columns, row) => row && columns.map((column) => row[column]);
const unpack = (columns, values) => values && zipObject(columns, values);

const packCatch = (fish) =>
  pack(CATCH_COLUMNS, { ...fish, conditions: pack(CONDITIONS_COLUMNS, fish.conditions) });

const unpackCatch = (values) => {
  const fish = unpack(CATCH_COLUMNS, values);
  return { ...fish, conditions: unpack(CONDITIONS_COLUMNS, fish.conditions) };
};

const packEntry = ({ kind, id, ...entry }) =>
  kind === 'catches' && entry.saved ? { ...entry, saved: packCatch(entry.saved) } : entry;

const unpackEntry = (kind, id, stored) => {
  const entry = { ...stored, kind, id };
  if (kind === 'catches' && stored.saved) entry.saved = unpackCatch(stored.saved);
  const isWhole = typeof fieldsOf(entry)[TELLTALES[kind]] === 'string' || entry.deleted;
  if (!isWhole) throw new Error('The stored record has no content.');
  return entry;
};

/**
 * One user's log in the phone's storage: a key for each record, and the notes `sync` and `draft`.
 * `stamp` changes with every write, which is how a browser tab learns that another has written.
 */
export const storedLogOf = ({ records }, userId) => {
  const prefix = `v1/log/${userId}/`;
  const write = (pairs) => records.writeMany(pairs.map(([key, value]) => [prefix + key, value]));
  const remove = (keys) => records.removeMany(keys.map((key) => prefix + key));

  /** The text is kept, and dropping the cursor makes the server send its copies again. */
  const setAside = async (damaged, sync) => {
    await write([['sync', sync], ...damaged.map(([key, text]) => [`damaged/${key}`, text])]);
    await remove(damaged.map(([key]) => key).filter((key) => key !== 'sync'));
  };

  const readStamp = async () => (await records.readTexts([`${prefix}stamp`]))[0][1];

  return {
    readStamp,

    read: async () => {
      const log = { entries: [], notes: { sync: {}, draft: null } };
      const damaged = [];
      for (const [fullKey, text] of await records.readTexts(await records.keys(prefix))) {
        const key = fullKey.slice(prefix.length);
        const [kind, id] = key.split('/');
        try {
          if (RECORD_KINDS.includes(kind))
            log.entries.push(unpackEntry(kind, id, JSON.parse(text)));
          else if (key in log.notes) log.notes[key] = JSON.parse(text) ?? log.notes[key];
        } catch {
          damaged.push([key, text]);
        }
      }
      if (damaged.length > 0) {
        log.notes.sync = { ...log.notes.sync, cursor: null };
        await setAside(damaged, log.notes.sync);
      }
      return log;
    },

    /**
     * A browser may refuse part of a write, so the notes go last: a cursor is stored only after
     * every record that it covers.
     * @returns {Promise<string>} the stamp as `readStamp` will give it
     */
    write: async ({ entries, removed, notes }, stamp) => {
      await write([['stamp', stamp], ...entries.map((entry) => [keyOf(entry), packEntry(entry)])]);
      await remove(removed.map(keyOf));
      await write(Object.entries(notes));
      return JSON.stringify(stamp);
    },

    erase: () => records.removeAll(prefix),
  };
};
