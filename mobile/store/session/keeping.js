import { postLogout, postRefresh } from '../../services/http/account.js';
import { regionChosen } from '../preferences.js';
import { whenChanged } from '../whenChanged.js';
import {
  selectAccount,
  selectTokens,
  sessionClosed,
  sessionOpened,
  sessionRestored,
  tokensRenewed,
  userReceived,
} from './slice.js';

const ACCOUNT_KEY = 'v1/account';
const TOKENS_KEY = 'v1.tokens';
const UNSENT_LOGOUT_KEY = 'v1.logout';

const tokensFrom = (grant, savedAtMs) => ({
  userId: grant.user.id,
  access: grant.token,
  refresh: grant.refresh_token,
  savedAtMs,
});

/** Takes in the User as the server has just sent it. */
export const receiveUser =
  (user) =>
  (dispatch, _, { nowMs }) =>
    dispatch(userReceived({ user, phoneTimeMs: nowMs() }));

/** Tells the server of a sign-out, if one is waiting. A failure leaves it for the next time. */
export const deliverLogout =
  () =>
  async (_dispatch, _getState, { http, secrets }) => {
    try {
      const logout = await secrets.read(UNSENT_LOGOUT_KEY);
      if (!logout) return;
      await postLogout(http, logout);
      await secrets.remove(UNSENT_LOGOUT_KEY);
    } catch {}
  };

const revoke =
  ({ refresh }) =>
  (dispatch, _, { http, secrets }) => {
    const logout = { refresh_token: refresh };
    return secrets.write(UNSENT_LOGOUT_KEY, logout).then(
      () => dispatch(deliverLogout()),
      () => postLogout(http, logout).catch(() => {}),
    );
  };

/** Signs out at once, with or without a connection. */
export const logOut = () => async (dispatch, getState) => {
  const tokens = selectTokens(getState());
  if (!tokens) return;
  dispatch(sessionClosed());
  await dispatch(revoke(tokens));
};

/** Signs in with a grant from the server, in place of whoever was signed in. */
export const openSession =
  (grant) =>
  (dispatch, getState, { nowMs }) => {
    const held = selectTokens(getState());
    dispatch(held?.userId === grant.user.id ? revoke(held) : logOut());
    dispatch(regionChosen(grant.user.region));
    dispatch(
      sessionOpened({
        user: grant.user,
        phoneTimeMs: nowMs(),
        tokens: tokensFrom(grant, nowMs()),
        asksPassword: grant.asks_password === true,
      }),
    );
  };

/** Another tab of the same browser may have moved on to later tokens than this one holds. */
const latestTokens = async (secrets, held) => {
  const stored = await secrets.read(TOKENS_KEY).catch(() => null);
  return stored?.userId === held.userId && stored.savedAtMs > held.savedAtMs ? stored : held;
};

const renewSession =
  () =>
  async (dispatch, getState, { http, secrets, nowMs }) => {
    const held = selectTokens(getState());
    const isStillHeld = () => selectTokens(getState()) === held;
    try {
      const { refresh } = await latestTokens(secrets, held);
      const grant = await postRefresh(http, { refresh_token: refresh });
      if (!isStillHeld()) return;
      dispatch(tokensRenewed(tokensFrom(grant, nowMs())));
      dispatch(receiveUser(grant.user));
    } catch (error) {
      if (error.response?.status !== 401) throw error;
      if (!isStillHeld()) return;
      // A missing account alone wipes nothing: the server may have been restored from a backup.
      const isDeleted =
        selectAccount(getState()).hasAskedDeletion && error.response.data?.is_account_gone;
      dispatch(sessionClosed(isDeleted ? 'deleted' : 'refused'));
    }
  };

/** Picks up the stored sign-in, without the network. One that cannot be read leaves a guest. */
export const restoreSession =
  () =>
  async (dispatch, getState, { http, storage, secrets }) => {
    http.actFor({ tokens: () => selectTokens(getState()), renew: () => dispatch(renewSession()) });
    const [account, tokens] = await Promise.all([
      storage.records.read(ACCOUNT_KEY),
      secrets.read(TOKENS_KEY),
    ]).catch(() => []);
    const isWhole = tokens?.userId && tokens.userId === account?.user?.id;
    if (isWhole && !selectTokens(getState())) dispatch(sessionRestored({ account, tokens }));
  };

/** A sign-in that cannot be stored still holds until the app closes. */
const keep = (place, key, value) =>
  (value ? place.write(key, value) : place.remove(key)).catch(() => {});

export const listenToStoreSession = (startListening) => {
  startListening({
    predicate: whenChanged(selectAccount),
    effect: (_, { getState, extra }) =>
      keep(extra.storage.records, ACCOUNT_KEY, selectAccount(getState())),
  });
  startListening({
    predicate: whenChanged(selectTokens),
    effect: (_, { getState, extra }) => keep(extra.secrets, TOKENS_KEY, selectTokens(getState())),
  });
};
