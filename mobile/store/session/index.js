import { listenToCheckAccount } from './checking.js';
import { listenToStoreSession } from './keeping.js';
import { sessionSlice } from './slice.js';

export { logIn } from './entering.js';
export { logOut, openSession, restoreSession } from './keeping.js';
export { selectHasPro, selectPlan, selectUser, selectUserId } from './slice.js';

export const sessionSlices = [sessionSlice];

export const listenForSession = (startListening) => {
  listenToStoreSession(startListening);
  listenToCheckAccount(startListening);
};
