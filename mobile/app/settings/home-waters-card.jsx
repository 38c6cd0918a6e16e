import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Notice from '../../components/ui/Notice.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { SPACE } from '../../config/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { coastAtlas } from '../../services/atlases.js';
import { selectHomeSpotIds, setHomeWater } from '../../store/logbook/index.js';
import { describeSpot } from '../../wording/spotWords.js';

const HomeWaterRows = ({ spotIds, onOpen, onRemove }) => {
  const atlas = useLazyValue(coastAtlas);
  if (!atlas) return <LoadingState label="Loading your home waters" />;

  return spotIds.map((spotId) => {
    const spot = atlas.spot(spotId);
    const name = spot?.name ?? 'A spot that is no longer charted';
    return (
      <View key={spotId} style={styles.row}>
        <ListRow
          icon="home-outline"
          title={name}
          detail={spot && describeSpot(spot)}
          onPress={spot ? () => onOpen(spotId) : undefined}
          trailing={null}
          style={styles.spot}
        />
        <IconButton
          icon="close-circle-outline"
          label={`Remove ${name}`}
          tone="muted"
          onPress={() => onRemove(spotId)}
        />
      </View>
    );
  });
};

const HomeWatersCard = () => {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const spotIds = useSelector(selectHomeSpotIds);
  const { attempt, error } = useAttempt();
  return (
    <Card title="Home waters">
      {spotIds.length > 0 ? (
        <HomeWaterRows
          spotIds={spotIds}
          onOpen={(spotId) => navigate('SpotDetail', { spotId })}
          onRemove={(spotId) => attempt('remove', () => dispatch(setHomeWater(spotId, false)))}
        />
      ) : (
        <Type tone="muted">
          Mark the spots you fish most. The chart opens on them, and your best window follows them.
        </Type>
      )}
      {error && <Notice kind="error" text="This phone couldn’t save that change. Try again." />}
      <TapButton variant="tinted" label="Pick on the chart" onPress={() => navigate('Chart')} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  spot: { flex: 1 },
});

export default HomeWatersCard;
