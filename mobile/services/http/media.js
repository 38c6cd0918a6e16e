import { z } from 'zod';

// A photo on one bar of signal needs longer than other requests get.
const TRANSFER_TIMEOUT_MS = 90_000;

const uploadReply = z.object({ photo_key: z.string() });

/** @returns {Promise<string>} the photo's key */
export const postPhoto = async (http, formPart, signal) => {
  const form = new FormData();
  form.append('photo', formPart);
  const { data } = await http.postForm('/media', form, { signal, timeout: TRANSFER_TIMEOUT_MS });
  return uploadReply.parse(data).photo_key;
};

export const getPhoto = async (http, photoKey, { size, signal }) => {
  const { data, headers } = await http.get(`/media/${photoKey}`, {
    params: { size },
    responseType: 'arraybuffer',
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (headers['content-type'] !== 'image/jpeg') throw new Error('The reply was not a photo.');
  return new Uint8Array(data);
};
