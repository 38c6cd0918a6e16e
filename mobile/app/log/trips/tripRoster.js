/**
 * The catches that a trip's form offers: those on the trip, and those within its hours. One that
 * the hours newly take in is ticked unless it is on another trip, and the angler's own ticks win.
 *
 * @param {{ catches: object[], trips: object[] }} log
 * @param {object | null} original - the trip as stored
 * @param {{ started_at: string, ended_at: string | null, ticks: Record<string, boolean> }} values
 * @returns {{ fish: object, isOnTrip: boolean }[]}
 */
export const tripRoster = ({ catches, trips }, original, values) => {
  const tripIds = new Set(trips.map(({ id }) => id));
  const covers = (trip, { caught_at: time }) =>
    time >= trip.started_at && (trip.ended_at === null || time <= trip.ended_at);
  const wasOnTrip = (fish) => fish.trip_id === original?.id;
  const isTakenIn = (fish) => !tripIds.has(fish.trip_id) && !(original && covers(original, fish));

  return catches
    .filter((fish) => wasOnTrip(fish) || covers(values, fish))
    .map((fish) => ({
      fish,
      isOnTrip: values.ticks[fish.id] ?? (wasOnTrip(fish) || isTakenIn(fish)),
    }));
};
