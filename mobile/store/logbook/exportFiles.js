import { catchesAsCsv, catchesAsGpx } from '@grassline/rules/logbook';
import { dateOf } from '@grassline/rules/time';
import { RECORD_KINDS } from '@grassline/rules/validation';
import { orderBy } from 'es-toolkit/array/orderBy';
import { coastAtlas } from '../../services/atlases.js';
import { isUnreachable } from '../../services/http/client.js';
import { getPhoto } from '../../services/http/media.js';
import { withLog } from './activeLog.js';
import { blankEntry, keyOf, recordOf, withServerCopy } from './entries.js';
import { photoFileOf } from './photoFiles.js';

/** Every record that either side holds, as it will stand once this phone has synced. */
const recordsOf = (log, kind, serverRows = []) => {
  const entries = new Map([...log.entries].filter(([, entry]) => entry.kind === kind));
  for (const row of serverRows) {
    const key = keyOf({ kind, id: row.id });
    entries.set(key, withServerCopy(entries.get(key) ?? blankEntry(kind, row.id), row));
  }
  const rowsById = new Map(serverRows.map((row) => [row.id, row]));
  return [...entries.values()]
    .filter((entry) => !entry.deleted)
    .map((entry) => ({ ...rowsById.get(entry.id), ...recordOf(entry) }));
};

/** Gives a catch's photo, or null. After one request goes unanswered it waits for no more. */
const createPhotoReader = (log) => {
  let isOffline = false;
  return async ({ photo_name: name, photo_key: key }) => {
    const kept = await log.services.photos.read(log.userId, photoFileOf(name, 'full'));
    if (kept || !key || isOffline) return kept;
    return getPhoto(log.http, key, { size: 'full' }).catch((error) => {
      isOffline = isUnreachable(error);
      return null;
    });
  };
};

const photoFilesOf = async (log, catches) => {
  const readPhoto = createPhotoReader(log);
  const files = [];
  const missing = [];
  for (const fish of catches.filter((each) => each.photo_file)) {
    const data = await readPhoto(fish);
    if (data) files.push({ name: fish.photo_file, data });
    else missing.push(fish.photo_file);
  }
  if (missing.length === 0) return files;
  const apology = 'These photos are not on this phone and could not be fetched:';
  return [...files, { name: 'missing-photos.txt', data: [apology, ...missing, ''].join('\n') }];
};

const withNames = (fish, { atlas, gear }) => ({
  ...fish,
  spot: atlas?.spot(fish.spot_id)?.name ?? fish.spot_id,
  gear: gear.find(({ id }) => id === fish.gear_id)?.name ?? null,
  photo_file:
    fish.photo_name &&
    `photos/${dateOf(Date.parse(fish.caught_at))}-${fish.species}-${fish.id}.jpg`,
});

export const logExportFiles = (serverExport) =>
  withLog(async ({ log }) => {
    const tables = await log.hold(() =>
      Object.fromEntries(
        RECORD_KINDS.map((kind) => [kind, recordsOf(log, kind, serverExport?.[kind])]),
      ),
    );
    const atlas = await coastAtlas.load().catch(() => null);
    const catches = orderBy(tables.catches, ['caught_at'], ['asc']).map((fish) =>
      withNames(fish, { atlas, gear: tables.gear }),
    );
    const everything = { user_badges: log.notes.sync.badges, ...serverExport, ...tables, catches };
    return [
      { name: 'grassline.json', data: JSON.stringify(everything, null, 2) },
      { name: 'catches.csv', data: catchesAsCsv(catches) },
      { name: 'catches.gpx', data: catchesAsGpx(catches) },
      ...(await photoFilesOf(log, catches)),
    ];
  });
