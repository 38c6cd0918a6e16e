import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { RADIUS, SPACE, TARGET_PT, TYPE } from '../../config/theme.js';
import { themedStyles, useColors } from '../../hooks/useTheme.js';
import FieldFrame from './FieldFrame.jsx';
import Icon from './Icon.jsx';

/**
 * A labelled input. Other props, `ref` included, go to the TextInput.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.trailing] - a unit or a button, inside the box
 */
const TextField = ({ label, hint, error, icon, trailing, onBlur, ...input }) => {
  const styles = useStyles();
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[styles.box, hasFocus && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && <Icon name={icon} size={18} tone="muted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.fieldBorder}
          onFocus={() => setHasFocus(true)}
          onBlur={(event) => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.tall]}
          {...input}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  wrong: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  icon: { marginLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_PT,
    padding: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 2 * TARGET_PT, textAlignVertical: 'top' },
}));

export default TextField;
