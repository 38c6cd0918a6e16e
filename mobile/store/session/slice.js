import { planOf, trialDaysLeft, unlocksPro } from '@grassline/rules/plan';
import { MINUTE_MS } from '@grassline/rules/time';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectNowMs } from '../lifecycle.js';
import { regionChosen } from '../preferences.js';

/**
 * @typedef {object} Account - what the phone remembers of who is signed in
 * @property {object} user
 * @property {number} serverTimeMs - the server's time when it last sent the user
 * @property {number} phoneAheadMs - how fast the phone's clock was running then
 * @property {boolean} [hasUnsentRegion]
 * @property {boolean} [hasAskedDeletion]
 *
 * @typedef {{ userId: string, access: string, refresh: string, savedAtMs: number }} Tokens
 */

const SIGNED_OUT = {
  /** @type {Account | null} */
  account: null,
  /** @type {Tokens | null} */
  tokens: null,
  /** What the sign-in screens hand each other. A route's params would show in the address bar. */
  entry: { email: '', purpose: 'sign_in' },
  /** @type {{ asksPassword: boolean } | null} a new object for each session that begins */
  arrival: null,
  /** @type {'refused' | 'deleted' | null} why the last session ended, until the user is told */
  farewell: null,
};

const accountFrom = ({ user: { checked_at: checkedAt, ...user }, phoneTimeMs }) => {
  const serverTimeMs = Date.parse(checkedAt);
  return { user, serverTimeMs, phoneAheadMs: Math.max(0, phoneTimeMs - serverTimeMs) };
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    sessionRestored: (_, { payload: { account, tokens } }) => ({
      ...SIGNED_OUT,
      account,
      tokens,
      arrival: { asksPassword: false },
    }),
    sessionOpened: (_, { payload }) => ({
      ...SIGNED_OUT,
      account: accountFrom(payload),
      tokens: payload.tokens,
      arrival: { asksPassword: payload.asksPassword },
    }),
    sessionClosed: (state, { payload: farewell = null }) => ({
      ...SIGNED_OUT,
      entry: { ...SIGNED_OUT.entry, email: farewell === 'refused' ? state.account.user.email : '' },
      farewell,
    }),
    tokensRenewed: (state, { payload: tokens }) => {
      state.tokens = tokens;
    },
    userReceived: ({ account }, { payload }) => {
      const { user, ...times } = accountFrom(payload);
      if (user.id !== account?.user.id) return;
      // A slow reply must not undo a later one. A bigger step back is the server's clock being set.
      const lateByMs = account.serverTimeMs - times.serverTimeMs;
      if (lateByMs > 0 && lateByMs < MINUTE_MS) return;
      Object.assign(account.user, user);
      Object.assign(account, times);
    },
    regionSettled: ({ account }) => {
      account.hasUnsentRegion = false;
    },
    deletionAsked: ({ account }) => {
      account.hasAskedDeletion = true;
    },
    entryChanged: ({ entry }, { payload: changes }) => {
      Object.assign(entry, changes);
    },
    farewellSeen: (state) => {
      state.farewell = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(regionChosen, ({ account }) => {
      if (account) account.hasUnsentRegion = true;
    }),
  selectors: {
    selectAccount: (state) => state.account,
    selectTokens: (state) => state.tokens,
    selectUser: (state) => state.account?.user ?? null,
    selectUserId: (state) => state.account?.user.id ?? null,
    selectEntry: (state) => state.entry,
    selectArrival: (state) => state.arrival,
    selectFarewell: (state) => state.farewell,
  },
});

export const {
  sessionRestored,
  sessionOpened,
  sessionClosed,
  tokensRenewed,
  userReceived,
  regionSettled,
  deletionAsked,
  entryChanged,
  farewellSeen,
} = sessionSlice.actions;
export const {
  selectAccount,
  selectTokens,
  selectUser,
  selectUserId,
  selectEntry,
  selectArrival,
  selectFarewell,
} = sessionSlice.selectors;

/** Winding the phone's clock back revives no plan, and a clock known to be fast ends none early. */
const selectPlanTimeMs = (state) => {
  const account = selectAccount(state);
  return account && Math.max(selectNowMs(state) - account.phoneAheadMs, account.serverTimeMs);
};

export const selectPlan = createSelector(selectUser, selectPlanTimeMs, planOf);
export const selectHasPro = (state) => unlocksPro(selectPlan(state));
export const selectTrialDaysLeft = (state) =>
  selectPlan(state) === 'trial' ? trialDaysLeft(selectUser(state), selectPlanTimeMs(state)) : 0;
