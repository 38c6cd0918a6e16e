import { personalBests } from '@grassline/rules/patterns';
import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array/groupBy';
import { selectBoats, selectCatches, selectGear, selectTrips } from './logbook/index.js';

const NONE = [];

export const selectPersonalBests = createSelector(selectCatches, personalBests);

const selectCatchesByTrip = createSelector(selectCatches, (catches) =>
  groupBy(catches, (fish) => fish.trip_id),
);

export const selectTripCatches = (state, tripId) => selectCatchesByTrip(state)[tripId] ?? NONE;

export const selectOpenTrip = (state) => selectTrips(state).find((trip) => !trip.ended_at) ?? null;

/** @returns {{ kind: string, record: object }[]} what the server has turned down */
export const selectRejected = createSelector(
  selectCatches,
  selectTrips,
  selectBoats,
  selectGear,
  (catches, trips, boats, gear) =>
    Object.entries({ catches, trips, boats, gear }).flatMap(([kind, records]) =>
      records.filter((record) => record.problems).map((record) => ({ kind, record })),
    ),
);
