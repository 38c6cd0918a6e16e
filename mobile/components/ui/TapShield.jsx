import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET_PT } from '../../config/theme.js';

const DOUBLE_TAP_MS = 300;

const watchers = new Set();
let shielded = null;
let timer;

const watch = (watcher) => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

const shield = (place) => {
  shielded = place;
  watchers.forEach((watcher) => watcher());
};

/** Covers the place of a press for a moment. A press by keyboard or screen reader has none. */
export const shieldPlaceOf = (press) => {
  const { pageX: left, pageY: top } = press?.nativeEvent ?? {};
  if (!left) return;
  shield({ left, top });
  clearTimeout(timer);
  timer = setTimeout(() => shield(null), DOUBLE_TAP_MS);
};

/**
 * Takes the second tap of a double tap, which would otherwise undo the first, or press whatever the
 * next screen has in the same place. Goes last in the app's root, and in each Modal.
 */
const TapShield = () => {
  const place = useSyncExternalStore(watch, () => shielded);
  return (
    place && (
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        <View collapsable={false} style={[styles.shield, place]} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: TARGET_PT, height: TARGET_PT, margin: -TARGET_PT / 2 },
});

export default TapShield;
