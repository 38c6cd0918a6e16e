import { speciesName } from '@grassline/rules/species';
import { HOUR_MS, toIso } from '@grassline/rules/time';
import { RECORD_FIELDS } from '@grassline/rules/validation';
import { pick } from 'es-toolkit/object/pick';
import { useDispatch, useSelector } from 'react-redux';
import FishPlate from '../../../components/art/FishPlate.jsx';
import FewAtATime from '../../../components/log/FewAtATime.jsx';
import MomentField from '../../../components/log/MomentField.jsx';
import Card from '../../../components/ui/Card.jsx';
import Chip from '../../../components/ui/Chip.jsx';
import ChipRow from '../../../components/ui/ChipRow.jsx';
import ChoiceRow from '../../../components/ui/ChoiceRow.jsx';
import Type from '../../../components/ui/Type.jsx';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { selectNowMs, selectToday } from '../../../store/lifecycle.js';
import {
  saveRecord,
  selectBoats,
  selectCatches,
  selectTrips,
} from '../../../store/logbook/index.js';
import { describeBoat, describeWhen } from '../../../wording/logWords.js';
import FormPart from '../form-part.jsx';
import NotesField from '../notes-field.jsx';
import RecordField from '../record-field.jsx';
import RecordForm from '../record-form.jsx';
import RecordGate from '../record-gate.jsx';
import TripSpots from './trip-spots.jsx';
import { tripRoster } from './tripRoster.js';

const USUAL_TRIP_MS = 4 * HOUR_MS;

const startingValuesOf = (trip, nowMs) => ({
  started_at: toIso(nowMs),
  ended_at: null,
  boat_id: null,
  spot_ids: [],
  notes: '',
  ticks: {},
  ...pick(trip ?? {}, RECORD_FIELDS.trips),
});

const Roster = ({ roster, today, onTick }) => (
  <Card title="Catches">
    {roster.length === 0 && (
      <Type variant="detail" tone="muted">
        Fish caught between the start and the end join this trip.
      </Type>
    )}
    <FewAtATime
      items={roster}
      draw={({ fish, isOnTrip }) => (
        <ChoiceRow
          key={fish.id}
          role="checkbox"
          leading={<FishPlate species={fish.species} widthPt={60} />}
          title={speciesName(fish.species)}
          detail={describeWhen(fish.caught_at, today)}
          isChosen={isOnTrip}
          onPress={() => onTick({ [fish.id]: !isOnTrip })}
        />
      )}
    />
  </Card>
);

const TripForm = ({ original }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useRecordForm(
    'trips',
    original,
    startingValuesOf(original, useSelector(selectNowMs)),
  );
  const { values, problems, change } = form;
  const log = { catches: useSelector(selectCatches), trips: useSelector(selectTrips) };
  const roster = tripRoster(log, original, values);

  const moveCatches = async ({ id }) => {
    for (const { fish, isOnTrip } of roster) {
      if (isOnTrip === (fish.trip_id === id)) continue;
      await dispatch(
        saveRecord({ kind: 'catches', original: fish, values: { trip_id: isOnTrip ? id : null } }),
      );
    }
  };

  return (
    <RecordForm form={form} afterSave={moveCatches}>
      <Card>
        <FormPart field="started_at">
          <MomentField
            label="Start"
            time={values.started_at}
            today={today}
            error={problems.started_at}
            onChange={(time) => change({ started_at: time })}
          />
        </FormPart>
        <FormPart field="ended_at">
          <MomentField
            label="End"
            time={values.ended_at}
            blankText="Still fishing"
            suggestedMs={Date.parse(values.started_at) + USUAL_TRIP_MS}
            hint={!values.ended_at && 'New catches join this trip until you end it.'}
            today={today}
            error={problems.ended_at}
            onChange={(time) => change({ ended_at: time })}
          />
          {values.ended_at && (
            <ChipRow>
              <Chip
                icon="refresh"
                label="Still fishing"
                onPress={() => change({ ended_at: null })}
              />
            </ChipRow>
          )}
        </FormPart>
        <FormPart field="boat_id">
          <RecordField
            label="Boat"
            icon="boat-outline"
            records={useSelector(selectBoats)}
            describe={describeBoat}
            chosenId={values.boat_id}
            noneText="No boat"
            addsKind="boats"
            error={problems.boat_id}
            onChange={(id) => change({ boat_id: id })}
          />
        </FormPart>
        <NotesField form={form} placeholder="Who came, water clarity, bait about" />
      </Card>
      <TripSpots form={form} />
      <Roster
        roster={roster}
        today={today}
        onTick={(tick) => change({ ticks: { ...values.ticks, ...tick } })}
      />
    </RecordForm>
  );
};

const TripEditor = ({ route }) => (
  <RecordGate kind="trips" id={route.params?.tripId} isForm>
    {(original) => <TripForm original={original} />}
  </RecordGate>
);

export default TripEditor;
