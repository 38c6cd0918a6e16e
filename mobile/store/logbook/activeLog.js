import { appResumed } from '../lifecycle.js';
import { selectUserId } from '../session/index.js';
import { whenChanged } from '../whenChanged.js';
import { LocalLog, LocalLogError } from './localLog.js';
import { sweepPhotos } from './photoFiles.js';
import { logReplaced } from './state.js';
import { storedLogOf } from './storedLog.js';
import { startSync } from './sync.js';

/** The `{ log, sync }` of each store's latest user, by that store's services. */
const latest = new WeakMap();

/** A thunk that hands `work` the signed-in user's `log` and `sync`, and rejects for a guest. */
export const withLog = (work) => async (_, getState, services) => {
  if (!selectUserId(getState())) throw new LocalLogError('Sign in to use your log.');
  return work({ ...latest.get(services), getState });
};

const closeLatest = (services) => {
  latest.get(services)?.sync.stop();
  return latest.get(services)?.log.close();
};

export const syncNow = () => async (_, getState, services) => {
  if (selectUserId(getState())) await latest.get(services).sync.run();
};

export const eraseLocalLog = (userId) => async (dispatch, _, services) => {
  const { storage, photos } = services;
  if (latest.get(services)?.log.userId === userId) {
    const closing = closeLatest(services);
    dispatch(logReplaced('loaded'));
    await closing;
  }
  await storedLogOf(storage, userId).erase();
  await photos.remove(userId, await photos.list(userId));
  await photos.removeTemporary();
};

// Nothing is awaited, so no screen is ever drawn with one user signed in and another's log.
const followUser = (_, { dispatch, getState, extra: services }) => {
  const userId = selectUserId(getState());
  closeLatest(services);
  dispatch(logReplaced(userId ? 'loading' : 'loaded'));
  if (!userId) return;

  const log = new LocalLog({ userId, services, dispatch });
  const sync = startSync(log);
  latest.set(services, { log, sync });
  sync.run();
  sweepPhotos(log).catch(() => {});
};

export const listenForLogbook = (startListening) => {
  startListening({ predicate: whenChanged(selectUserId), effect: followUser });
  startListening({ actionCreator: appResumed, effect: (_, { dispatch }) => dispatch(syncNow()) });
};
