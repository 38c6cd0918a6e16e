import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FieldFrame from './FieldFrame.jsx';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/**
 * A field whose value is chosen elsewhere, such as in a sheet that `onPress` opens.
 *
 * @param {object} props - `label`, `hint` and `error` go to the FieldFrame
 * @param {string} props.icon
 * @param {string} props.value
 * @param {string} [props.detail] - under the value, such as where it came from
 */
const SelectField = ({ label, hint, error, icon, value, detail, onPress }) => {
  const styles = useStyles();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${[value, detail].filter(Boolean).join(', ')}`}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.wrong]}
      >
        <Icon name={icon} size={18} tone="muted" />
        <View style={styles.words}>
          <Type>{value}</Type>
          {Boolean(detail) && (
            <Type variant="tag" tone="link">
              {detail}
            </Type>
          )}
        </View>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Tappable>
    </FieldFrame>
  );
};

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
  wrong: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  words: { flex: 1 },
}));

export default SelectField;
