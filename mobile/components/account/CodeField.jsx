import { CODE_DIGITS } from '@grassline/rules/accounts';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import FieldFrame from '../ui/FieldFrame.jsx';
import Type from '../ui/Type.jsx';

/**
 * A form's `code`, with a box for each digit. One unseen input lies over the boxes, so that
 * pasting, autofill and screen readers work as they do in any field.
 *
 * @param {{ control: object, label: string, hint: string, autoFocus: boolean, onComplete: () => void }} props
 */
const CodeField = ({ control, label, hint, autoFocus, onComplete }) => {
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const nextPlace = hasFocus ? Math.min(value.length, CODE_DIGITS - 1) : null;

  const type = (text) => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_DIGITS);
    onChange(digits);
    if (digits.length === CODE_DIGITS && digits !== value) onComplete();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_DIGITS }, (_, place) => (
            <View
              key={place}
              style={[
                styles.box,
                place === CODE_DIGITS / 2 && styles.secondHalf,
                error && styles.wrong,
                place === nextPlace && styles.next,
              ]}
            >
              <Type variant="heading" maxFontSizeMultiplier={1.3}>
                {value[place]}
              </Type>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={type}
          onSubmitEditing={onComplete}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
};

const useStyles = themedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACE.xs },
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.field,
  },
  secondHalf: { marginLeft: SPACE.sm },
  wrong: { borderColor: colors.error },
  next: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  // iOS gives no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
}));

export default CodeField;
