import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles, useColors } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

const TONES = { filled: 'onAqua', tinted: 'ink', outline: 'link', danger: 'error', plain: 'link' };

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof TONES} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.isBusy] - shows a spinner and ignores taps
 * @param {boolean} [props.isPill]
 */
const TapButton = ({
  label,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  isPill = false,
  style,
  ...rest
}) => {
  const styles = useStyles();
  const colors = useColors();
  const tone = isDisabled ? 'muted' : TONES[variant];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[
        styles.button,
        styles[isDisabled ? 'disabled' : variant],
        isPill && styles.pill,
        style,
      ]}
      {...rest}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      <Type variant="strong" tone={tone} isCentered style={styles.label}>
        {label}
      </Type>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: 20,
    borderRadius: RADIUS.control,
  },
  pill: { borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.aqua },
  tinted: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.link },
  danger: { borderWidth: 1, borderColor: colors.error },
  plain: { paddingHorizontal: SPACE.sm },
  disabled: { backgroundColor: colors.chip },
}));

export default TapButton;
