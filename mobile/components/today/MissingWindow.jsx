import { StyleSheet } from 'react-native';
import Card from '../ui/Card.jsx';
import FailureCard from '../ui/FailureCard.jsx';
import ListRow from '../ui/ListRow.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import ScoreBadge from '../ui/ScoreBadge.jsx';

const FAILURES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No signal',
    text: 'This day’s report isn’t saved on your phone. It will load when you’re back in range.',
  },
  failed: {
    title: 'Can’t get the report',
    text: 'Grassline had a problem, and will try again in a minute.',
  },
};

/**
 * Stands where the best window would be.
 * @param {{ status: 'loading' | 'offline' | 'failed' | 'expired', onRetry: () => void }} props
 */
const MissingWindow = ({ status, onRetry }) => {
  if (status in FAILURES) return <FailureCard {...FAILURES[status]} onRetry={onRetry} />;
  return status === 'loading' ? (
    <Card style={styles.loading}>
      <LoadingState label="Finding the best window…" />
    </Card>
  ) : (
    <Card>
      <ListRow
        title="No best window"
        detail="It needs fresh scores, and returns as soon as Grassline can be reached."
        trailing={<ScoreBadge score={null} sizePt={52} />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  loading: { minHeight: 190 },
});

export default MissingWindow;
