import { memo, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSize } from '../../hooks/useSize.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { BARS_HEIGHT_PT } from './HourBars.jsx';
import { OWN_LAYER } from './browserHints.js';
import { clamp } from './plan/camera.js';

const RIM_PT = 2;
const HELD_SCALE = 1.14;
const LIFT = { duration: 100 };

/**
 * The hour strip's touch surface and the frame around the chosen bar. The frame follows the finger
 * on the UI thread, and is moved through `ref` otherwise, so this never renders during a drag.
 *
 * @param {object} props
 * @param {React.Ref<{ showSlot: (slot: number) => void }>} props.ref
 * @param {number} props.slotCount
 * @param {(slot: number) => void} props.onSlot
 */
const HourCursor = ({ ref, slotCount, onSlot }) => {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const slotPt = (size?.width ?? 0) / slotCount;
  const slot = useSharedValue(-1);
  const isHeld = useSharedValue(false);
  const scale = useSharedValue(1);

  useImperativeHandle(ref, () => ({
    // React may be a few hours behind a quick finger, and must not drag the frame back.
    showSlot: (chosen) => !isHeld.get() && slot.set(chosen),
  }));

  const gesture = useMemo(() => {
    const moveTo = ({ x }) => {
      'worklet';
      const under = clamp(Math.floor(x / slotPt), 0, slotCount - 1);
      if (under === slot.get()) return;
      slot.set(under);
      scheduleOnRN(onSlot, under);
    };
    const hold = (isDown) => {
      'worklet';
      isHeld.set(isDown);
      scale.set(withTiming(isDown ? HELD_SCALE : 1, LIFT));
    };
    // An upward swipe is left to the page that the strip may be on.
    const drag = Gesture.Pan()
      .activeOffsetX([-4, 4])
      .failOffsetY([-14, 14])
      .onStart((event) => {
        hold(true);
        moveTo(event);
      })
      .onUpdate(moveTo)
      .onEnd(() => hold(false));
    return Gesture.Race(drag, Gesture.Tap().maxDuration(2000).maxDistance(14).onStart(moveTo));
  }, [slotPt, slotCount, onSlot, slot, isHeld, scale]);

  const place = useAnimatedStyle(() => ({
    opacity: slot.get() < 0 || slotPt === 0 ? 0 : 1,
    transform: [{ translateX: slot.get() * slotPt }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.frame, { width: slotPt + 2 * RIM_PT }, place]} />
      </View>
    </GestureDetector>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: {
    height: BARS_HEIGHT_PT + RIM_PT + 1,
    marginLeft: -RIM_PT,
    borderWidth: RIM_PT,
    borderColor: colors.ink,
    borderRadius: 6,
    pointerEvents: 'none',
    ...OWN_LAYER,
  },
}));

export default memo(HourCursor);
