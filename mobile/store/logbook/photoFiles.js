import { PHOTO_SIZES } from '@grassline/rules/logbook';
import { DAY_MS } from '@grassline/rules/time';
import { uniq } from 'es-toolkit/array/uniq';
import { photoNameOf } from './entries.js';

/** A photo added here is named for the time. One fetched from the server goes by its key. */
export const newPhotoName = ({ nowMs, newId }) => `${nowMs()}_${newId().slice(0, 8)}`;

export const photoFileOf = (name, size) => `${name}.${size}.jpg`;

/** Removes those of these photos that no catch or draft shows. A failure only wastes space. */
export const releasePhotos = async ({ userId, services, entries, notes }, names) => {
  if (names.length === 0) return;
  const shown = new Set([...entries.values()].map(photoNameOf));
  const draft = JSON.stringify(notes.draft);
  const files = names
    .filter((name) => !shown.has(name) && !draft.includes(name))
    .flatMap((name) => PHOTO_SIZES.map((size) => photoFileOf(name, size)));
  await services.photos.remove(userId, files).catch(() => {});
};

/** Clears away photos that were picked and abandoned. Today's may be in a form in another tab. */
export const sweepPhotos = async (log) => {
  const { photos, nowMs } = log.services;
  const isFresh = (name) => nowMs() - Number(name.split('_')[0]) < DAY_MS;
  const names = uniq((await photos.list(log.userId)).map((file) => file.split('.')[0]));
  await log.hold(() =>
    releasePhotos(
      log,
      names.filter((name) => !isFresh(name)),
    ),
  );
};
