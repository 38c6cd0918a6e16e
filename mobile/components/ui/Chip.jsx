import { View } from 'react-native';
import { floatingOn, RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/**
 * A pill. With `onPress` it is a control, whose target is taller than the pill itself.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {'button' | 'radio' | 'checkbox'} [props.role]
 * @param {boolean} [props.isSelected]
 * @param {boolean} [props.isFloating] - raised, for use over the chart
 */
const Chip = ({
  label,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  isFloating = false,
  onPress,
  ...rest
}) => {
  const styles = useStyles();
  const tone = isSelected ? 'onBlue' : 'ink';
  const pill = (
    <View style={[styles.pill, isFloating && styles.floating, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Type variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Type>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
      {...rest}
    >
      {pill}
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.chip,
  },
  label: { flexShrink: 1 },
  floating: floatingOn(colors),
  selected: { backgroundColor: colors.blue },
}));

export default Chip;
