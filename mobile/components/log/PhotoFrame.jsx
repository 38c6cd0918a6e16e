import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useTheme.js';
import OwnPhoto from './OwnPhoto.jsx';

/**
 * A whole photo, since cropping would cut off a head or a tail, over a blur of itself.
 * @param {{ uri: string | null, label: string }} props
 */
const PhotoFrame = ({ uri, label, style, children }) => (
  <View style={[styles.frame, { backgroundColor: useColors().chip }, style]}>
    {uri && (
      <>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <OwnPhoto source={uri} blurRadius={24} style={styles.backdrop} />
        </View>
        <OwnPhoto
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
