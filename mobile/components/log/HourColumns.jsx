import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme.js';
import { catchCount, hourName } from '../../wording/logWords.js';
import Type from '../ui/Type.jsx';

const TALLEST_PT = 72;
const AXIS_HOURS = [0, 6, 12, 18];

/** Catches by hour of the day. */
const HourColumns = ({ tally }) => {
  const styles = useStyles();
  const most = Math.max(...tally.map(({ count }) => count));
  const label = tally
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => `${hourName(key)}: ${catchCount(count)}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={label}>
      <Type variant="caption" tone="muted">
        {catchCount(most)}
      </Type>
      <View style={styles.columns}>
        {tally.map(({ key, count }) => (
          <View key={key} style={[styles.column, { height: (TALLEST_PT * count) / most }]} />
        ))}
      </View>
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <View key={hour} style={styles.tick}>
            <Type variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {hourName(hour)}
            </Type>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  column: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.plotLine,
  },
  axis: { flexDirection: 'row' },
  tick: { flex: 1, paddingTop: 2, paddingLeft: 3, borderLeftWidth: 1, borderColor: colors.rule },
}));

export default HourColumns;
