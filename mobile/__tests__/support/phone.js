import { randomUUID } from 'node:crypto';
import { createHttpClient } from '../../services/http/client.js';
import { readPreferences } from '../../services/preferences.js';
import { createStorage } from '../../services/storage.js';
import { createStore } from '../../store/index.js';
import { openSession, restoreSession } from '../../store/session/index.js';
import { createMemoryPhotos } from './photos.js';

/** An AsyncStorage in memory. `entries` is what it holds, and `photos` the folder beside it. */
export const createDevice = () => {
  const entries = new Map();
  return {
    entries,
    photos: createMemoryPhotos(),
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: async (key, value) => void entries.set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
};

/**
 * The app's real store in Node, against a test stack and on its clock. It has not yet resumed:
 * dispatch `resume()` for what a launch does next.
 *
 * @param {object} options
 * @param {object} [options.member] - from `createMember`; signed in unless the device already is
 * @param {object} [options.device] - pass an earlier phone's to restart it
 * @param {object} [options.services] - used in place of the usual ones
 */
export const startPhone = async ({ stack, member, device = createDevice(), services: given }) => {
  const storage = createStorage(device);
  const services = {
    http: createHttpClient(stack.address),
    storage,
    secrets: storage.records,
    photos: device.photos,
    billing: null,
    newId: randomUUID,
    nowMs: stack.clock.nowMs,
    ...given,
  };
  const store = createStore({ services, preferences: await readPreferences(services.storage) });
  await store.dispatch(restoreSession());
  if (member && store.getState().session.tokens?.userId !== member.user.id) {
    const user = { ...member.user, checked_at: new Date(stack.clock.nowMs()).toISOString() };
    store.dispatch(openSession({ ...member, user }));
  }
  return { store, device, services };
};

/** Resolves once the store's state passes a check. */
export const stateReached = (store, check) =>
  new Promise((resolve) => {
    const look = () => {
      if (!check(store.getState())) return;
      stop();
      resolve();
    };
    const stop = store.subscribe(look);
    look();
  });
