import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme.js';

/**
 * A whole photo, since cropping would cut off a head or a tail, over a blur of itself.
 * @param {{ uri: string | null, label: string }} props
 */
const PhotoFrame = ({ uri, label, style, children }) => (
  <View style={[styles.frame, { backgroundColor: useColors().chip }, style]}>
    {uri && (
      <>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image source={uri} blurRadius={24} style={styles.backdrop} />
        </View>
        <Image
          accessible
          source={uri}
          accessibilityLabel={label}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  backdrop: { flex: 1, transform: [{ scale: 1.3 }] },
});

export default PhotoFrame;
