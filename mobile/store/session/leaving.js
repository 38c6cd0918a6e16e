import { zipOf } from '../../services/archive.js';
import { deleteUser, getExport } from '../../services/http/account.js';
import { isUnreachable } from '../../services/http/client.js';
import { selectToday } from '../lifecycle.js';
import { eraseLocalLog, logExportFiles } from '../logbook/index.js';
import { deletionAsked, selectUserId, sessionClosed } from './slice.js';

/** Zips all the user's data or, with no signal, what this phone has of it. */
export const buildExport =
  () =>
  async (dispatch, getState, { http }) => {
    const serverExport = await getExport(http).catch((error) => {
      if (!isUnreachable(error)) throw error;
      return null;
    });
    return {
      name: `grassline-${selectToday(getState())}.zip`,
      bytes: await zipOf(await dispatch(logExportFiles(serverExport))),
      isPhoneOnly: serverExport === null,
    };
  };

export const deleteAccount =
  () =>
  async (dispatch, getState, { http }) => {
    const userId = selectUserId(getState());
    dispatch(deletionAsked());
    await deleteUser(http);
    if (selectUserId(getState()) === userId) dispatch(sessionClosed('deleted'));
  };

/** Wipes the phone once the server confirms a deletion, be it in its reply or a later one. */
export const listenForDeletion = (startListening) =>
  startListening({
    predicate: (action) => sessionClosed.match(action) && action.payload === 'deleted',
    effect: (_, { dispatch, getOriginalState }) =>
      dispatch(eraseLocalLog(selectUserId(getOriginalState()))),
  });
