import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { aheadOf, ROAMING_BOX, stillServes } from './plan/camera.js';

/** How far a drawing reaches beyond the screen. Android holds each Svg as one bitmap of this size. */
export const MARGIN_PT = 110;

// The next drawing starts this much before the last one's edge would show.
const HEAD_START_PT = 20;
const REST_MS = 120;
const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };

const movedTo = (camera) => (was) => (isEqual(was, camera) ? was : camera);

const useLiveCamera = (start) => {
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const mPerPt = useSharedValue(start.mPerPt);
  const isHeld = useSharedValue(false);

  return useMemo(
    () => ({
      read: () => {
        'worklet';
        return { x: x.get(), y: y.get(), mPerPt: mPerPt.get() };
      },
      jumpTo: (camera) => {
        'worklet';
        x.set(camera.x);
        y.set(camera.y);
        mPerPt.set(camera.mPerPt);
      },
      glideTo: (camera) => {
        'worklet';
        x.set(withTiming(camera.x, GLIDE));
        y.set(withTiming(camera.y, GLIDE));
        mPerPt.set(withTiming(camera.mPerPt, GLIDE));
      },
      fling: (rightPtS, downPtS) => {
        'worklet';
        const [left, top, right, bottom] = ROAMING_BOX;
        x.set(withDecay({ velocity: -rightPtS * mPerPt.get(), clamp: [left, right] }));
        y.set(withDecay({ velocity: -downPtS * mPerPt.get(), clamp: [top, bottom] }));
      },
      hold: () => {
        'worklet';
        isHeld.set(true);
        [x, y, mPerPt].forEach((value) => cancelAnimation(value));
      },
      release: () => {
        'worklet';
        isHeld.set(false);
      },
      values: { x, y, mPerPt, isHeld },
    }),
    [x, y, mPerPt, isHeld],
  );
};

/**
 * Two cameras. The `live` one follows the fingers on the UI thread. The `drawn` one is what the
 * paths were planned for, and catches up when the chart rests or the drawing runs out.
 *
 * @param {import('./plan/camera.js').Camera} start
 * @param {import('./plan/camera.js').Size} size
 */
export const useCamera = (start, size) => {
  const live = useLiveCamera(start);
  const [drawn, setDrawn] = useState(start);
  const [resting, setResting] = useState(start);
  const latestDrawn = useRef(start);
  const restTimer = useRef(null);

  const follow = useCallback(
    ({ isHeld, ...camera }) => {
      const drawFor = (wanted) => {
        latestDrawn.current = wanted;
        setDrawn(movedTo(wanted));
      };
      if (!stillServes(latestDrawn.current, camera, size, MARGIN_PT - HEAD_START_PT)) {
        drawFor(aheadOf(camera, latestDrawn.current));
      }

      // Under a finger, one slow frame would pass for a rest, whose drawing would slow the next.
      clearTimeout(restTimer.current);
      if (isHeld) return;
      restTimer.current = setTimeout(() => {
        drawFor(camera);
        setResting(movedTo(camera));
      }, REST_MS);
    },
    [size],
  );
  useEffect(() => () => clearTimeout(restTimer.current), []);

  const { x, y, mPerPt, isHeld: held } = live.values;
  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), mPerPt: mPerPt.get(), isHeld: held.get() }),
    (state) => scheduleOnRN(follow, state),
  );

  return { live, drawn, resting };
};
