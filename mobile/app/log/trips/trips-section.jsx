import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import TripCard from '../../../components/log/TripCard.jsx';
import AddButton from '../../../components/ui/AddButton.jsx';
import Page from '../../../components/ui/Page.jsx';
import { selectTrips } from '../../../store/logbook/index.js';
import EmptySection from '../empty-section.jsx';
import RecordList from '../record-list.jsx';
import { useAddAction } from '../useAddAction.js';
import { useTripFacts } from './useTripFacts.js';

const TripRow = ({ trip }) => {
  const navigation = useNavigation();
  return (
    <TripCard
      trip={trip}
      {...useTripFacts(trip)}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    />
  );
};

const renderItem = ({ item }) => <TripRow trip={item} />;

const TripsSection = () => {
  const trips = useSelector(selectTrips);
  const action = useAddAction('trips', 'Start a trip');
  return trips.length > 0 ? (
    <>
      <RecordList data={trips} renderItem={renderItem} />
      <AddButton {...action} />
    </>
  ) : (
    <Page>
      <EmptySection
        icon="compass-outline"
        title="No trips yet"
        hint="Start one as you set out, and every fish that you log joins it until you end it."
        action={action}
      />
    </Page>
  );
};

export default TripsSection;
