import { forecastDates } from '@grassline/rules/plan';
import { coastTime, dateOf, slotsOf } from '@grassline/rules/time';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectCurrentSlotMs, selectToday } from '../lifecycle.js';
import { selectHasPro } from '../session/index.js';

const NO_CHOICE = { date: null, slotMs: null };

/** The day and hour that Today, the Chart and a spot's screen show. */
export const choiceSlice = createSlice({
  name: 'forecastChoice',
  initialState: NO_CHOICE,
  reducers: {
    dateChosen: (state, { payload: date }) => {
      state.date = date;
    },
    slotChosen: (state, { payload: slotMs }) => {
      state.slotMs = slotMs;
    },
    choiceCleared: () => NO_CHOICE,
  },
  selectors: {
    selectDate: (state) => state.date,
    selectSlotMs: (state) => state.slotMs,
  },
});

export const { dateChosen, slotChosen, choiceCleared } = choiceSlice.actions;
const { selectDate, selectSlotMs } = choiceSlice.selectors;

/** The slot of `date` at the same hour on the clock, or the next when the clocks skip that hour. */
export const sameHourOn = (date, slotMs) => {
  if (dateOf(slotMs) === date) return slotMs;
  const { hour } = coastTime(slotMs);
  return slotsOf(date).find((startMs) => coastTime(startMs).hour >= hour);
};

/** Today, unless a Pro member has picked a day that is still to come. */
export const selectChosenDate = createSelector(
  [selectDate, selectToday, selectHasPro],
  (date, today, hasPro) => (hasPro && forecastDates(today, hasPro).includes(date) ? date : today),
);

/** Always a slot of the chosen date. It follows the clock until the user moves it. */
export const selectChosenSlotMs = createSelector(
  [selectSlotMs, selectCurrentSlotMs, selectChosenDate, selectToday],
  (slotMs, currentSlotMs, date, today) =>
    sameHourOn(date, slotMs !== null && dateOf(slotMs) >= today ? slotMs : currentSlotMs),
);
