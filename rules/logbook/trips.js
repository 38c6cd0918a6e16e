import { maxBy } from 'es-toolkit/array/maxBy';

const startOf = (trip) => Date.parse(trip.started_at);

/** The trip under way at a moment, or null. An open trip has no end; of several, the last begun. */
export const tripCovering = (trips, atMs) =>
  maxBy(
    trips.filter(
      (trip) =>
        startOf(trip) <= atMs && (trip.ended_at === null || atMs <= Date.parse(trip.ended_at)),
    ),
    startOf,
  ) ?? null;
