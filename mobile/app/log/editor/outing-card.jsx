import { tripCovering } from '@grassline/rules/logbook';
import { joinFacts } from '@grassline/rules/wording';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import Card from '../../../components/ui/Card.jsx';
import { selectToday } from '../../../store/lifecycle.js';
import { selectGear, selectTrips } from '../../../store/logbook/index.js';
import { describeGear, tripDay, tripHours } from '../../../wording/logWords.js';
import FormPart from '../form-part.jsx';
import NotesField from '../notes-field.jsx';
import RecordField from '../record-field.jsx';

const TRIPS_OFFERED = 12;

const tripsAround = (trips, atMs, chosenId) => {
  const gapMs = (trip) =>
    trip.id === chosenId ? -1 : Math.abs(Date.parse(trip.started_at) - atMs);
  return orderBy(sortBy(trips, [gapMs]).slice(0, TRIPS_OFFERED), ['started_at'], ['desc']);
};

/** A catch's trip, gear and notes. */
const OutingCard = ({ form }) => {
  const { values, problems, change } = form;
  const today = useSelector(selectToday);
  const trips = useSelector(selectTrips);
  const atMs = Date.parse(values.caught_at);
  const { trip_id: tripId = tripCovering(trips, atMs)?.id } = values;

  return (
    <Card>
      <FormPart field="trip_id">
        <RecordField
          label="Trip"
          icon="compass-outline"
          records={useMemo(() => tripsAround(trips, atMs, tripId), [trips, atMs, tripId])}
          describe={(trip) => ({
            title: joinFacts([tripDay(trip, today), tripHours(trip, today)]),
          })}
          chosenId={tripId}
          noneText="No trip"
          error={problems.trip_id}
          onChange={(id) => change({ trip_id: id })}
        />
      </FormPart>
      <FormPart field="gear_id">
        <RecordField
          label="Gear"
          icon="briefcase-outline"
          records={useSelector(selectGear)}
          describe={describeGear}
          chosenId={values.gear_id}
          noneText="No gear"
          addsKind="gear"
          error={problems.gear_id}
          onChange={(id) => change({ gear_id: id })}
        />
      </FormPart>
      <NotesField form={form} placeholder="Depth, retrieve, what the water looked like" />
    </Card>
  );
};

export default OutingCard;
