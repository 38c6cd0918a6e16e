import { Image, StyleSheet, View } from 'react-native';
import emblem from '../../assets/emblem.png';

/** Carries on the system's splash screen for the moment that the rest of the app takes to load. */
const Splash = () => (
  <View accessible role="progressbar" aria-label="Opening Grassline" style={styles.screen}>
    <Image aria-hidden source={emblem} fadeDuration={0} style={styles.emblem} />
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  emblem: { width: 128, height: 128 },
});

export default Splash;
