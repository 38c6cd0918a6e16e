import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatPosition } from '../../../components/log/logWords.js';
import Type, { LARGEST_TEXT_SCALE } from '../../../components/ui/Type.jsx';
import { RADIUS, SHADOWS, SPACE } from '../../../config/theme.js';
import { themedStyles } from '../../../hooks/useTheme.js';
import { selectPersonalBests } from '../../../store/logViews.js';
import RecordList from '../record-list.jsx';
import CatchRow from './catch-row.jsx';
import LogNotices from './log-notices.jsx';

const LINES_PT = 84;

// A blank line holds the place of a spot's name while the spots load.
const placeOf = (fish, atlas) =>
  atlas.spot(fish.spot_id)?.name ??
  (fish.spot_id && atlas.spots.length === 0 ? '\u00A0' : formatPosition(fish));

/** Rows of one known height, so that only those in view cost anything, however long the log. */
const CatchList = ({ catches, atlas, summary, empty }) => {
  const styles = useStyles();
  const bests = useSelector(selectPersonalBests);
  const [headerPt, setHeaderPt] = useState(0);
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  const rowPt = Math.ceil(LINES_PT * Math.max(1, textScale)) + 3 * SPACE.sm;

  const renderItem = useCallback(
    ({ item: fish }) => (
      <View style={{ height: rowPt }}>
        <CatchRow
          fish={fish}
          where={placeOf(fish, atlas)}
          isBest={bests.includes(fish)}
          style={styles.card}
        />
      </View>
    ),
    [rowPt, atlas, bests, styles],
  );

  return (
    <RecordList
      data={catches}
      renderItem={renderItem}
      getItemLayout={(_, index) => ({
        index,
        length: rowPt,
        offset: SPACE.md + headerPt + index * rowPt,
      })}
      ListHeaderComponent={
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => setHeaderPt(nativeEvent.layout.height)}
        >
          <LogNotices />
          <Type variant="eyebrow" tone="muted" aria-live="polite">
            {summary}
          </Type>
        </View>
      }
      ListEmptyComponent={empty}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  card: {
    flex: 1,
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
}));

export default CatchList;
