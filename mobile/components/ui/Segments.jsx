import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/**
 * One choice among a few, side by side.
 *
 * @param {object} props
 * @param {string} props.label - names the group for screen readers
 * @param {{ value: any, label: string, icon?: string }[]} props.options
 */
const Segments = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const tone = isChosen ? 'onBlue' : 'ink';
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Type variant="label" tone={tone} isCentered>
              {option.label}
            </Type>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.chip },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  chosen: { backgroundColor: colors.blue },
}));

export default Segments;
