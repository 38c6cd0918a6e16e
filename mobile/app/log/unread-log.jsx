import { useDispatch, useSelector } from 'react-redux';
import FailureCard from '../../components/ui/FailureCard.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import { selectLogStatus, syncNow } from '../../store/logbook/index.js';

/** Stands in for a log that has yet to be read from the phone, or could not be. */
const UnreadLog = () => {
  const dispatch = useDispatch();
  return useSelector(selectLogStatus) === 'failed' ? (
    <FailureCard
      title="Couldn’t read your log"
      text="This phone’s storage did not answer. Nothing has been erased."
      onRetry={() => dispatch(syncNow())}
    />
  ) : (
    <LoadingState label="Opening your log…" />
  );
};

export default UnreadLog;
