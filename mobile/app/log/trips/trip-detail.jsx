import { personalBests, tallyOf } from '@grassline/rules/patterns';
import { speciesName } from '@grassline/rules/species';
import { SPOT_TYPES } from '@grassline/rules/spots';
import { dateOf, dayBounds, toIso } from '@grassline/rules/time';
import { joinFacts } from '@grassline/rules/wording';
import { useDispatch, useSelector } from 'react-redux';
import Bag from '../../../components/log/Bag.jsx';
import FewAtATime from '../../../components/log/FewAtATime.jsx';
import SampleWeatherTag from '../../../components/log/SampleWeatherTag.jsx';
import TideCurve from '../../../components/tides/TideCurve.jsx';
import ButtonPair from '../../../components/ui/ButtonPair.jsx';
import Card from '../../../components/ui/Card.jsx';
import IconButton from '../../../components/ui/IconButton.jsx';
import ListRow from '../../../components/ui/ListRow.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import Page from '../../../components/ui/Page.jsx';
import Tag from '../../../components/ui/Tag.jsx';
import TapButton from '../../../components/ui/TapButton.jsx';
import TileGrid from '../../../components/ui/TileGrid.jsx';
import Type from '../../../components/ui/Type.jsx';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { selectNowMs } from '../../../store/lifecycle.js';
import { saveRecord } from '../../../store/logbook/index.js';
import {
  catchCount,
  describeBoat,
  formatInches,
  tripDay,
  tripHours,
} from '../../../wording/logWords.js';
import { describeDuration } from '../../../wording/timeWords.js';
import CatchRow from '../catches/catch-row.jsx';
import DeleteButton from '../delete-button.jsx';
import RecordGate from '../record-gate.jsx';
import RejectionNotice from '../rejection-notice.jsx';
import { useAddAction } from '../useAddAction.js';
import { useTripFacts } from './useTripFacts.js';

const tilesOf = (catches, { startMs, endMs }) => {
  const [longest] = personalBests(catches);
  const bag = tallyOf(catches, 'species');
  return [
    {
      label: 'Catches',
      icon: 'fish-outline',
      value: `${catches.length}`,
      detail: `${catches.filter((fish) => fish.released).length} released`,
    },
    {
      label: 'Longest',
      icon: 'trophy-outline',
      value: longest ? formatInches(longest.length_in) : '–',
      detail: longest ? speciesName(longest.species) : 'None measured',
    },
    { label: 'Species', icon: 'shapes-outline', value: `${bag.length}` },
    { label: 'Duration', icon: 'time-outline', value: describeDuration(endMs - startMs) },
  ];
};

const endTrip = (trip) =>
  saveRecord({
    kind: 'trips',
    original: trip,
    values: { ended_at: toIso(Math.max(Date.now(), Date.parse(trip.started_at))) },
  });

const OpenTripActions = ({ trip }) => {
  const dispatch = useDispatch();
  const { attempt, error } = useAttempt();
  return (
    <>
      {error && <Notice kind="error" text={error.message} />}
      <ButtonPair
        second={{ label: 'End trip', onPress: () => attempt('end', () => dispatch(endTrip(trip))) }}
        main={useAddAction('catches', 'Log a catch')}
      />
    </>
  );
};

const TripPage = ({ trip, navigation }) => {
  const { catches, spots, boat, today } = useTripFacts(trip);
  const nowMs = useSelector(selectNowMs);
  const isOpen = trip.ended_at === null;
  const startMs = Date.parse(trip.started_at);
  const endMs = isOpen ? Math.max(startMs, nowMs) : Date.parse(trip.ended_at);
  const day = dayBounds(dateOf(startMs));
  const edit = {
    icon: 'create-outline',
    label: 'Edit trip',
    onPress: () => navigation.navigate('TripEditor', { tripId: trip.id }),
  };

  return (
    <Page
      title="Trip"
      onBack={navigation.goBack}
      actions={
        <>
          {isOpen && <IconButton {...edit} />}
          <DeleteButton kind="trips" id={trip.id} onDeleted={navigation.goBack} />
        </>
      }
      footer={isOpen ? <OpenTripActions trip={trip} /> : <TapButton variant="outline" {...edit} />}
    >
      <RejectionNotice kind="trips" record={trip} />
      <Card title={tripDay(trip, today)} aside={isOpen && <Tag label="Under way" tone="success" />}>
        <Type tone="muted">{tripHours(trip, today)}</Type>
        <TileGrid tiles={tilesOf(catches, { startMs, endMs })} />
        <Bag catches={catches} />
        {boat && <ListRow icon="boat-outline" {...describeBoat(boat)} />}
        {Boolean(trip.notes) && <Type selectable>{trip.notes}</Type>}
      </Card>
      <Card title="Catches" aside={<SampleWeatherTag catches={catches} />}>
        {catches.length === 0 && (
          <Type tone="muted">
            {isOpen ? 'Every fish that you log from now joins this trip.' : 'No fish on this one.'}
          </Type>
        )}
        <FewAtATime items={catches} draw={(fish) => <CatchRow key={fish.id} fish={fish} />} />
      </Card>
      {spots.length > 0 && (
        <Card title="The water you fished">
          <TideCurve
            stationId={spots[0].nearest_station_id}
            {...day}
            highlight={{ startMs, endMs: Math.min(endMs, day.endMs) }}
          />
          {spots.map(({ id, name, type }) => (
            <ListRow
              key={id}
              icon="location-outline"
              title={name}
              detail={joinFacts([
                SPOT_TYPES[type].name,
                catchCount(catches.filter((fish) => fish.spot_id === id).length),
              ])}
              onPress={() => navigation.navigate('SpotDetail', { spotId: id })}
            />
          ))}
        </Card>
      )}
    </Page>
  );
};

const TripDetail = ({ route, navigation }) => (
  <RecordGate kind="trips" id={route.params.tripId}>
    {(trip) => <TripPage trip={trip} navigation={navigation} />}
  </RecordGate>
);

export default TripDetail;
