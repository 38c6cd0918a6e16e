import { StyleSheet } from 'react-native';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import LoadingState from '../ui/LoadingState.jsx';
import ScoreBadge from '../ui/ScoreBadge.jsx';

/**
 * Stands where the best window would be.
 * @param {{ isLoading: boolean }} props
 */
const MissingWindow = ({ isLoading }) =>
  isLoading ? (
    <Card style={styles.loading}>
      <LoadingState label="Finding the best window…" />
    </Card>
  ) : (
    <Card>
      <ListRow
        title="No best window yet"
        detail="It needs fresh scores, and will appear as soon as Grassline can be reached."
        trailing={<ScoreBadge score={null} sizePt={52} />}
      />
    </Card>
  );

const styles = StyleSheet.create({
  loading: { minHeight: 190 },
});

export default MissingWindow;
