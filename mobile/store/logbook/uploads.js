import { postPhoto } from '../../services/http/media.js';
import { awaitsUpload, keyOf, withEdit } from './entries.js';
import { LocalLogError } from './localLog.js';
import { photoFileOf } from './photoFiles.js';

const REFUSALS = [400, 413, 415];

class MissingPhotoError extends LocalLogError {}

/** @returns {Promise<string>} the key of a photo on this phone, uploading it unless that is done */
export const uploadOnce = async (log, name, signal) => {
  if (!log.uploadedKeys.has(name)) {
    const part = await log.services.photos.formPart(log.userId, photoFileOf(name, 'full'));
    if (!part) throw new MissingPhotoError('The photo is no longer on this phone.');
    log.uploadedKeys.set(name, await postPhoto(log.http, part, signal));
  }
  return log.uploadedKeys.get(name);
};

/** Gives the problem that no retry would mend, or throws the failure on. */
const lastingProblemOf = (error) => {
  if (error instanceof MissingPhotoError) return error.message;
  if (REFUSALS.includes(error.response?.status)) return 'The server could not read this photo.';
  throw error;
};

const uploadFor = async (log, waiting) => {
  const { name } = waiting.photo;
  const photo = await uploadOnce(log, name).then(
    (key) => ({ name, key }),
    (error) => ({ name, problem: lastingProblemOf(error) }),
  );
  await log.hold(async () => {
    const entry = log.entries.get(keyOf(waiting));
    if (entry?.photo?.name !== name) return;
    const edit = { id: log.services.newId(), fields: photo.key ? { photo_key: photo.key } : {} };
    await log.write({ entries: [withEdit({ ...entry, photo }, edit)] });
  });
  // Should the server turn out to have swept it away, the next try has to be a real upload.
  log.uploadedKeys.delete(name);
};

/** Uploads each waiting photo, and has `send` give its key to the catch as one more edit. */
export const uploadWaitingPhotos = async (log, send) => {
  for (const entry of [...log.unfinished.values()].filter(awaitsUpload)) {
    await uploadFor(log, entry);
    await send();
  }
};
