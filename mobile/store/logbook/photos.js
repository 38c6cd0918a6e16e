import { PHOTO_SIZES } from '@grassline/rules/logbook';
import { getPhoto } from '../../services/http/media.js';
import { withLog } from './activeLog.js';
import { refuseWrite } from './localLog.js';
import { newPhotoName, photoFileOf } from './photoFiles.js';
import { uploadOnce } from './uploads.js';

export const keepPhoto = (uris) =>
  withLog(({ log }) =>
    log.hold(async () => {
      const { userId, services } = log;
      const name = newPhotoName(services);
      for (const size of PHOTO_SIZES) {
        await services.photos
          .copyIn(userId, photoFileOf(name, size), uris[size])
          .catch(refuseWrite);
      }
      return name;
    }),
  );

export const uploadPhoto = (name, { signal } = {}) =>
  withLog(({ log }) => uploadOnce(log, name, signal));

const openOrFetch = async (log, { photo_name: name, photo_key: key }, { size, signal }) => {
  const { photos } = log.services;
  const file = photoFileOf(name, size);
  const kept = await photos.open(log.userId, file);
  if (kept || !key) return kept;

  const bytes = await getPhoto(log.http, key, { size, signal });
  // A full disk leaves part of a file, which would pass for the photo from then on.
  await log.hold(() =>
    photos.write(log.userId, file, bytes).catch(() => photos.remove(log.userId, [file])),
  );
  return photos.open(log.userId, file);
};

export const openPhoto = (owner, options) => (dispatch) =>
  dispatch(withLog(({ log }) => openOrFetch(log, owner, options))).catch(() => null);
