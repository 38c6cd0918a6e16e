import { Pressable, StyleSheet } from 'react-native';
import { PRESSED, TARGET_PT } from '../../config/theme.js';

/** The base of every control: a full-size target that dims while pressed. Takes Pressable's props. */
const Tappable = ({ style, ...rest }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [styles.target, style, pressed && PRESSED]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TARGET_PT, minHeight: TARGET_PT },
});

export default Tappable;
