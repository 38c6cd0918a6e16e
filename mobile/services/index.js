import { randomUUID } from 'expo-crypto';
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
  newId: randomUUID,
  nowMs: () => Date.now(),
});
