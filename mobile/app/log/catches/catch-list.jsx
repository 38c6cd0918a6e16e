import { distanceM, nearestTo } from '@grassline/rules/geometry';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import SampleWeatherTag from '../../../components/log/SampleWeatherTag.jsx';
import Type, { LARGEST_TEXT_SCALE } from '../../../components/ui/Type.jsx';
import { RADIUS, SHADOWS, SPACE } from '../../../config/theme.js';
import { themedStyles } from '../../../hooks/useTheme.js';
import { selectPersonalBests } from '../../../store/logViews.js';
import { formatPosition } from '../../../wording/logWords.js';
import RecordList from '../record-list.jsx';
import CatchRow from './catch-row.jsx';
import LogNotices from './log-notices.jsx';

const LINES_PT = 84;
const NEAR_M = 3000;

const placeOf = (fish, atlas) => {
  // A blank line holds the place of a spot's name while the spots load.
  if (atlas.spots.length === 0) return fish.spot_id ? '\u00A0' : formatPosition(fish);
  const spot = atlas.spot(fish.spot_id);
  if (spot) return spot.name;
  const nearest = nearestTo(fish, atlas.spots);
  return distanceM(fish, nearest) <= NEAR_M ? `Near ${nearest.name}` : formatPosition(fish);
};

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
          <View style={styles.summary}>
            <Type variant="eyebrow" tone="muted" aria-live="polite">
              {summary}
            </Type>
            <SampleWeatherTag catches={catches} />
          </View>
        </View>
      }
      ListEmptyComponent={empty}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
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
