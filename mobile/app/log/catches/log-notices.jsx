import { speciesName } from '@grassline/rules/species';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Notice from '../../../components/ui/Notice.jsx';
import { selectCatchDrafts } from '../../../store/catchDrafts.js';
import { selectToday } from '../../../store/lifecycle.js';
import { selectOpenTrip, selectRejected } from '../../../store/logViews.js';
import { describeWhen } from '../../../wording/logWords.js';
import RejectionNotice from '../rejection-notice.jsx';

const MOST_REJECTIONS = 3;

/** What the angler has left open: rejected records, drafts and a trip under way. */
const LogNotices = () => {
  const navigation = useNavigation();
  const rejected = useSelector(selectRejected);
  const drafts = useSelector(selectCatchDrafts);
  const trip = useSelector(selectOpenTrip);
  const today = useSelector(selectToday);
  return (
    <>
      {rejected.slice(0, MOST_REJECTIONS).map(({ kind, record }) => (
        <RejectionNotice key={record.id} kind={kind} record={record} />
      ))}
      {drafts.map(({ params, fields }) => (
        <Notice
          key={JSON.stringify(params)}
          icon="create-outline"
          lead={params.catchId ? 'Unfinished edit.' : 'Unfinished catch.'}
          text={`Tap to finish ${fields.species ? `your ${speciesName(fields.species)}` : 'it'}.`}
          onPress={() => navigation.navigate('CatchEditor', params)}
        />
      ))}
      {trip && (
        <Notice
          kind="success"
          icon="compass-outline"
          lead="Trip under way:"
          text={describeWhen(trip.started_at, today)}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        />
      )}
    </>
  );
};

export default LogNotices;
