import { dateOf, MINUTE_MS, slotStartOf } from '@grassline/rules/time';
import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';

const toMinute = (atMs) => Math.floor(atMs / MINUTE_MS) * MINUTE_MS;

export const startingLifecycle = (nowMs) => ({ nowMs: toMinute(nowMs), isOnline: true });

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: startingLifecycle(0),
  reducers: {
    minutePassed: (state, { payload: nowMs }) => {
      state.nowMs = nowMs;
    },
    connectionChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
  },
  selectors: {
    /** The phone's time, to the minute. Screens read it here so that they move on by themselves. */
    selectNowMs: (state) => state.nowMs,
    selectCurrentSlotMs: (state) => slotStartOf(state.nowMs),
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { minutePassed, connectionChanged } = lifecycleSlice.actions;
export const { selectNowMs, selectCurrentSlotMs, selectIsOnline } = lifecycleSlice.selectors;
export const selectToday = createSelector(selectCurrentSlotMs, dateOf);

/** A moment to catch up with the server: launch, coming to the front, or getting signal back. */
export const appResumed = createAction('lifecycle/appResumed');

export const checkClock =
  () =>
  (dispatch, getState, { nowMs }) => {
    const minuteMs = toMinute(nowMs());
    if (minuteMs !== selectNowMs(getState())) dispatch(minutePassed(minuteMs));
  };

export const resume = () => (dispatch) => {
  dispatch(checkClock());
  dispatch(appResumed());
};

export const noteConnection = (isOnline) => (dispatch, getState) => {
  if (isOnline === selectIsOnline(getState())) return;
  dispatch(connectionChanged(isOnline));
  if (isOnline) dispatch(resume());
};
