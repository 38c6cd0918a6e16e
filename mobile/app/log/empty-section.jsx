import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/ui/EmptyState.jsx';
import FailureCard from '../../components/ui/FailureCard.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { selectSyncState, syncNow } from '../../store/logbook/index.js';
import { selectUserId } from '../../store/session/index.js';

/**
 * An EmptyState with one button. A phone that has never had the whole log cannot know that there
 * is nothing in it, and says so instead.
 *
 * @param {{ action: { label: string, onPress: () => void } }} props
 */
const EmptySection = ({ action, ...emptyState }) => {
  const dispatch = useDispatch();
  const { status, message, syncedAtMs } = useSelector(selectSyncState);
  const isKnown = useSelector(selectUserId) === null || syncedAtMs !== null;
  const button = <TapButton isPill icon="add" {...action} />;

  if (isKnown) return <EmptyState {...emptyState}>{button}</EmptyState>;
  if (status === 'idle' || status === 'sending') {
    return (
      <>
        <LoadingState label="Fetching your log…" />
        {button}
      </>
    );
  }
  return (
    <>
      <FailureCard
        icon="cloud-offline-outline"
        title="Your log has not reached this phone yet"
        text={message}
        onRetry={() => dispatch(syncNow())}
      />
      {button}
    </>
  );
};

export default EmptySection;
