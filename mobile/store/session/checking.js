import { getUser, patchUser } from '../../services/http/account.js';
import { appResumed } from '../lifecycle.js';
import { regionChosen, selectRegion } from '../preferences.js';
import { deliverLogout, receiveUser, restoreSession } from './keeping.js';
import { regionSettled, selectAccount, selectUserId } from './slice.js';
import { reportEntitlement } from './subscription.js';

/** Fetches the plan. A region chosen on this phone goes up; otherwise the account's comes down. */
const exchangeUser =
  () =>
  async (dispatch, getState, { http }) => {
    const account = selectAccount(getState());
    if (!account) return;
    const region = selectRegion(getState());
    const user = await (account.hasUnsentRegion ? patchUser(http, { region }) : getUser(http));
    dispatch(receiveUser(user));

    if (selectUserId(getState()) !== user.id || selectRegion(getState()) !== region) return;
    if (user.region !== region) dispatch(regionChosen(user.region));
    dispatch(regionSettled());
  };

// What fails here is tried again when the app next resumes.
const tryLater = () => {};

export const listenToCheckAccount = (startListening) => {
  // One at a time, so that the last region chosen is the last to arrive.
  let exchanges = Promise.resolve();
  const inTurn = (exchange) => (exchanges = exchanges.then(exchange).catch(tryLater));

  startListening({
    actionCreator: appResumed,
    effect: async (_, { dispatch, getState }) => {
      dispatch(deliverLogout());
      // A mailed link opens a tab of its own, and the tab that asked for it follows.
      if (!selectAccount(getState())) await dispatch(restoreSession());
      if (!selectAccount(getState())) return;
      dispatch(reportEntitlement()).catch(tryLater);
      inTurn(() => dispatch(exchangeUser()));
    },
  });
  startListening({
    actionCreator: regionChosen,
    effect: (_, { dispatch, getState }) =>
      inTurn(() => selectAccount(getState())?.hasUnsentRegion && dispatch(exchangeUser())),
  });
};
