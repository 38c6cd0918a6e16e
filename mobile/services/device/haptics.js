import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** The light click of a dial passing a notch. A browser can only buzz, so it stays still. */
export const tick = () => {
  if (Platform.OS !== 'web') selectionAsync().catch(() => {});
};
