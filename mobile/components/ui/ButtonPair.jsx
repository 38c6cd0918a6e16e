import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import TapButton from './TapButton.jsx';

/** @param {{ second: object, main: object }} props - each is the props of a TapButton */
const ButtonPair = ({ second, main }) => (
  <View style={styles.pair}>
    <TapButton variant="outline" style={styles.button} {...second} />
    <TapButton style={styles.button} {...main} />
  </View>
);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});

export default ButtonPair;
