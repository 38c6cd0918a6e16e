import { ErrorBoundary as Boundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import MiniChart from '../../../components/chart/MiniChart.jsx';
import CatchPortrait from '../../../components/log/CatchPortrait.jsx';
import ButtonPair from '../../../components/ui/ButtonPair.jsx';
import Card from '../../../components/ui/Card.jsx';
import ListRow from '../../../components/ui/ListRow.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import Page from '../../../components/ui/Page.jsx';
import Type from '../../../components/ui/Type.jsx';
import { RADIUS } from '../../../config/theme.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { useSpotsAtHand } from '../../../hooks/useSpotsAtHand.js';
import { keepCatchDraft } from '../../../store/catchDrafts.js';
import { selectToday } from '../../../store/lifecycle.js';
import { selectRecord } from '../../../store/logbook/index.js';
import { selectPersonalBests } from '../../../store/logViews.js';
import {
  describeGear,
  describeWhen,
  formatPosition,
  tripDay,
  tripHours,
} from '../../../wording/logWords.js';
import DeleteButton from '../delete-button.jsx';
import RecordGate from '../record-gate.jsx';
import RejectionNotice from '../rejection-notice.jsx';
import CatchConditions from './catch-conditions.jsx';

const PlaceCard = ({ fish, spot, navigation }) => (
  <Card title="Where">
    {/* With no signal a browser may lack the chart, and the rest of the page still has to show. */}
    <Boundary fallback={null}>
      <View style={styles.chart}>
        <MiniChart spotId={spot?.id} position={fish} heightPt={170} />
      </View>
    </Boundary>
    <ListRow
      icon="location-outline"
      title={spot?.name ?? 'Pinned position'}
      detail={formatPosition(fish)}
      onPress={spot ? () => navigation.navigate('SpotDetail', { spotId: spot.id }) : undefined}
    />
  </Card>
);

const StoryCard = ({ fish, today, navigation }) => {
  const trip = useSelector((state) => selectRecord(state, 'trips', fish.trip_id));
  const gear = useSelector((state) => selectRecord(state, 'gear', fish.gear_id));
  if (!trip && !gear && !fish.notes) return null;
  return (
    <Card title="How">
      {Boolean(fish.notes) && <Type selectable>{fish.notes}</Type>}
      {gear && <ListRow icon="briefcase-outline" {...describeGear(gear)} />}
      {trip && (
        <ListRow
          icon="compass-outline"
          title={`Trip: ${tripDay(trip, today)}`}
          detail={tripHours(trip, today)}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
    </Card>
  );
};

const CatchPage = ({ fish, navigation }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isBest = useSelector((state) => selectPersonalBests(state).includes(fish));
  const photoUri = usePhotoUri(fish);
  const atlas = useSpotsAtHand();
  const openEditor = (params) => () => navigation.navigate('CatchEditor', params);

  const leaveDeleted = () => {
    dispatch(keepCatchDraft({ catchId: fish.id }, null));
    navigation.goBack();
  };

  return (
    <Page
      title="Catch"
      onBack={navigation.goBack}
      actions={<DeleteButton kind="catches" id={fish.id} onDeleted={leaveDeleted} />}
      lead={
        <CatchPortrait
          fish={fish}
          photoUri={photoUri}
          when={describeWhen(fish.caught_at, today)}
          isBest={isBest}
        />
      }
      footer={
        <ButtonPair
          second={{
            icon: 'create-outline',
            label: 'Edit',
            onPress: openEditor({ catchId: fish.id }),
          }}
          main={{ icon: 'repeat', label: 'Same again', onPress: openEditor({ likeId: fish.id }) }}
        />
      }
    >
      <RejectionNotice kind="catches" record={fish} />
      {fish.photo_problem && (
        <Notice kind="warning" lead="The photo is only on this phone." text={fish.photo_problem} />
      )}
      <CatchConditions fish={fish} atlas={atlas} />
      <PlaceCard fish={fish} spot={atlas.spot(fish.spot_id)} navigation={navigation} />
      <StoryCard fish={fish} today={today} navigation={navigation} />
    </Page>
  );
};

const CatchDetail = ({ route, navigation }) => (
  <RecordGate kind="catches" id={route.params.catchId}>
    {(fish) => <CatchPage fish={fish} navigation={navigation} />}
  </RecordGate>
);

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', borderRadius: RADIUS.control },
});

export default CatchDetail;
