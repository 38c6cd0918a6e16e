import { uniq } from 'es-toolkit/array/uniq';
import { useSelector } from 'react-redux';
import { useSpotsAtHand } from '../../../hooks/useSpotsAtHand.js';
import { selectToday } from '../../../store/lifecycle.js';
import { selectRecord } from '../../../store/logbook/index.js';
import { selectTripCatches } from '../../../store/logViews.js';

/** A trip's catches and boat, and its spots: those listed, then any others that gave up a fish. */
export const useTripFacts = (trip) => {
  const atlas = useSpotsAtHand();
  const catches = useSelector((state) => selectTripCatches(state, trip.id));
  const spotIds = uniq([...trip.spot_ids, ...catches.map((fish) => fish.spot_id)]);
  return {
    catches,
    spots: spotIds.flatMap((id) => atlas.spot(id) ?? []),
    boat: useSelector((state) => selectRecord(state, 'boats', trip.boat_id)),
    today: useSelector(selectToday),
  };
};
