import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragBy, zoomAbout } from './plan/camera.js';

// There a pinch's focal point is measured from the page, and on a phone from the view.
const IS_BROWSER = Platform.OS === 'web';

const TAP_SLOP_PT = 10;
const DOUBLE_TAP_SLOP_PT = 40;
const DOUBLE_TAP_MS = 220;
const LONGEST_TAP_MS = 900;
const LEAST_FLING_PT_S = 120;
const COASTING = { duration: 450 };

/**
 * Pan with momentum, pinch, double-tap and tap, all on the UI thread.
 * @param {(camera: object, point: { x: number, y: number }) => void} onTap
 */
export const useChartGesture = ({ read, jumpTo, glideTo, fling, hold, release }, size, onTap) => {
  const pinchOrigin = useSharedValue({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);
  const momentum = useSharedValue(0);
  const hasBraked = useSharedValue(false);

  return useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP_PT)
      .averageTouches(true)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        hold();
        hasBraked.set(momentum.get() > 0);
        hasPinched.set(false);
        if (IS_BROWSER) pinchOrigin.set({ x: absoluteX - x, y: absoluteY - y });
      })
      .onChange(({ changeX, changeY }) => jumpTo(dragBy(read(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        // Two fingers never lift together, and the last one's speed is no fling.
        if (hasPinched.get() || Math.hypot(velocityX, velocityY) < LEAST_FLING_PT_S) return;
        fling(velocityX, velocityY);
        momentum.set(1);
        momentum.set(withTiming(0, COASTING));
      })
      .onFinalize(release);

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const { x, y } = pinchOrigin.get();
      hasPinched.set(true);
      jumpTo(zoomAbout(read(), size, { x: focalX - x, y: focalY - y }, scaleChange));
    });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(DOUBLE_TAP_SLOP_PT)
      .onStart(({ x, y }) => glideTo(zoomAbout(read(), size, { x, y }, 2)));

    const tap = Gesture.Tap()
      .maxDuration(LONGEST_TAP_MS)
      .maxDistance(TAP_SLOP_PT)
      .onStart(({ x, y }) => {
        // A touch that stops a coasting chart chooses nothing.
        if (!hasBraked.get()) scheduleOnRN(onTap, read(), { x, y });
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [
    read,
    jumpTo,
    glideTo,
    fling,
    hold,
    release,
    size,
    onTap,
    pinchOrigin,
    hasPinched,
    momentum,
    hasBraked,
  ]);
};
