import { Platform, Pressable, StyleSheet } from 'react-native';
import { PRESSED, TARGET_PT } from '../../config/theme.js';
import { shieldPlaceOf } from './TapShield.jsx';

/** In a browser, Pressable answers the space bar on buttons alone. */
const spaceBarFor = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) onPress(event);
};

const CHOICE_ROLES = ['checkbox', 'radio', 'tab'];

/**
 * The base of every control: a full-size target that dims while pressed, and takes a double tap as
 * one. Takes Pressable's props.
 *
 * @param {{ isRepeatable?: boolean }} props - counts every tap, as a stepper must
 */
const Tappable = ({ role = 'button', isRepeatable = false, onPress, style, ...rest }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [styles.target, style, pressed && PRESSED]}
    onPress={(press) => {
      if (!isRepeatable) shieldPlaceOf(press);
      return onPress(press);
    }}
    {...(Platform.OS === 'web' &&
      CHOICE_ROLES.includes(role) && { onKeyDown: spaceBarFor(onPress) })}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TARGET_PT, minHeight: TARGET_PT },
});

export default Tappable;
