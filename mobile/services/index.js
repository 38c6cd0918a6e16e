import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { phoneStorage } from './device/phoneStorage.js';
import { photoStore } from './device/photoStore.js';
import { secrets } from './device/secrets.js';
import { createHttpClient } from './http/client.js';

/** What thunks and listeners receive as `extra`. The store itself imports nothing of the device. */
export const createServices = ({ serverAddress, billing = null }) => ({
  http: createHttpClient(serverAddress),
  storage: phoneStorage,
  secrets,
  photos: photoStore,
  billing,
  // Browsers keep their own randomUUID for HTTPS, which a server on the local network lacks.
  newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
  nowMs: () => Date.now(),
});
