import { forecastDates } from '@grassline/rules/plan';
import { coastTime, dateOf, dayBounds, slotsOf } from '@grassline/rules/time';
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

const selectChosenBounds = createSelector(selectChosenDate, dayBounds);

/** Always a slot of the chosen date. It follows the clock until the user moves it. */
export const selectChosenSlotMs = createSelector(
  [selectSlotMs, selectChosenBounds, selectCurrentSlotMs, selectChosenDate, selectToday],
  (slotMs, { startMs, endMs }, currentSlotMs, date, today) => {
    // Every step of a scrub ends here, with no work in the time zone.
    if (slotMs >= startMs && slotMs < endMs) return slotMs;
    return sameHourOn(date, slotMs !== null && dateOf(slotMs) >= today ? slotMs : currentSlotMs);
  },
);
