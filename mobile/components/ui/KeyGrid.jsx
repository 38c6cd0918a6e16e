import { View } from 'react-native';
import { RADIUS } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

const toneOf = ({ isChosen, isDisabled }) => {
  if (isChosen) return 'onBlue';
  return isDisabled ? 'fieldBorder' : 'ink';
};

/**
 * Short choices laid out like a keypad, so that any of them takes one tap.
 *
 * @param {object} props
 * @param {string} props.label - names the group for screen readers
 * @param {number} props.columns
 * @param {number} [props.skip] - empty places before the first key
 * @param {{ value: any, text: string, label?: string, isChosen: boolean, isDisabled?: boolean }[]} props.keys
 * @param {(value: any) => void} props.onPress
 */
const KeyGrid = ({ label, columns, skip = 0, keys, onPress }) => {
  const styles = useStyles();
  // Rounded down, or the last key of a row may wrap.
  const widthOf = (places) => ({ width: `${(places * Math.floor(10_000 / columns)) / 100}%` });
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <View style={widthOf(skip)} />
      {keys.map((key) => (
        <Tappable
          key={key.text}
          role="radio"
          aria-label={key.label}
          aria-checked={key.isChosen}
          disabled={key.isDisabled}
          onPress={() => onPress(key.value)}
          style={[styles.target, widthOf(1)]}
        >
          <View style={[styles.key, !key.isDisabled && styles.open, key.isChosen && styles.chosen]}>
            <Type variant="strong" tone={toneOf(key)} maxFontSizeMultiplier={1.4}>
              {key.text}
            </Type>
          </View>
        </Tappable>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: { minWidth: 0, padding: 2 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  open: { backgroundColor: colors.chip },
  chosen: { backgroundColor: colors.blue },
}));

export default KeyGrid;
