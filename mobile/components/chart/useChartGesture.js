import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dragBy, zoomAbout } from './plan/camera.js';

const TAP_SLOP_PT = 10;
const DOUBLE_TAP_SLOP_PT = 40;
const DOUBLE_TAP_MS = 220;
const LONGEST_TAP_MS = 900;

/**
 * Pan with momentum, pinch, double-tap and tap, all on the UI thread.
 * @param {(camera: object, point: { x: number, y: number }) => void} onTap
 */
export const useChartGesture = ({ read, jumpTo, glideTo, fling, halt }, size, onTap) => {
  const pinchMiddle = useSharedValue({ x: 0, y: 0 });
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP_PT)
      .averageTouches(true)
      .onBegin(() => {
        halt();
        hasPinched.set(false);
      })
      .onChange(({ changeX, changeY }) => jumpTo(dragBy(read(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        // Two fingers never lift together, and the last one's speed is no fling.
        if (!hasPinched.get()) fling(velocityX, velocityY);
      });

    // A pinch's own focal point is measured from the page in a browser, but from the view on a phone.
    const trackFingers = ({ allTouches: [a, b] }) => {
      'worklet';
      if (b) pinchMiddle.set({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
    };
    const pinch = Gesture.Pinch()
      .onTouchesDown(trackFingers)
      .onTouchesMove(trackFingers)
      .onChange(({ scaleChange }) => {
        hasPinched.set(true);
        jumpTo(zoomAbout(read(), size, pinchMiddle.get(), scaleChange));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .maxDistance(DOUBLE_TAP_SLOP_PT)
      .onStart(({ x, y }) => glideTo(zoomAbout(read(), size, { x, y }, 2)));

    const tap = Gesture.Tap()
      .maxDuration(LONGEST_TAP_MS)
      .maxDistance(TAP_SLOP_PT)
      .onStart(({ x, y }) => scheduleOnRN(onTap, read(), { x, y }));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [read, jumpTo, glideTo, fling, halt, size, onTap, pinchMiddle, hasPinched]);
};
