import { unproject } from '@grassline/chart/drawing.js';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSize } from '../../hooks/useSize.js';
import ChartDrawing from './ChartDrawing.jsx';
import { OWN_LAYER } from './browserHints.js';
import { fitCamera, fromScreen, stillServes, toScreen, zoomAbout } from './plan/camera.js';
import { NO_INSETS, planView } from './plan/planView.js';
import { MARGIN_PT, useCamera } from './useCamera.js';
import { useChartColors } from './useChartColors.js';
import { useChartGesture } from './useChartGesture.js';
import { useSteadyCallback } from './useSteadyCallback.js';
import { useWheelAndKeys } from './useWheelAndKeys.js';

// The scale at which the two transforms below meet. Any would do; this keeps both factors small.
const COMMON_M_PER_PT = 32;

/**
 * The outer view carries the live camera, and the inner one undoes the drawn camera. The inner one
 * is committed together with the paths, so a new drawing never jumps, even under a moving finger.
 * It lies far outside the outer one, so neither may hide its overflow.
 */
const Stage = ({ live, drawn, children }) => {
  const { x, y, mPerPt } = live.values;
  const liveStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -x.get() / mPerPt.get() },
      { translateY: -y.get() / mPerPt.get() },
      { scale: COMMON_M_PER_PT / mPerPt.get() },
    ],
  }));
  const transform = [
    { translateX: drawn.x / COMMON_M_PER_PT },
    { translateY: drawn.y / COMMON_M_PER_PT },
    { scale: drawn.mPerPt / COMMON_M_PER_PT },
  ];
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.stage, liveStyle]}>
      <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>
    </Animated.View>
  );
};

const Viewport = ({ ref, size, content, focus, insets, label, onTap, onRest, children }) => {
  const [start] = useState(() => ({ focus, camera: fitCamera(focus, size, insets) }));
  const { live, drawn, resting } = useCamera(start.camera, size);
  const plan = useMemo(
    () => planView(content, { camera: drawn, size, marginPt: MARGIN_PT, insets }),
    [content, drawn, size, insets],
  );

  const shownFocus = useRef(start.focus);
  useEffect(() => {
    if (focus === shownFocus.current) return;
    shownFocus.current = focus;
    const camera = fitCamera(focus, size, insets);
    // A long flight would be drawn afresh in every frame.
    (stillServes(drawn, camera, size, 3 * MARGIN_PT) ? live.glideTo : live.jumpTo)(camera);
  }, [focus, size, insets, drawn, live]);

  const reportRest = useSteadyCallback(onRest);
  useEffect(() => {
    reportRest(resting);
  }, [resting, reportRest]);

  const tapAt = useSteadyCallback((camera, point) => {
    const onPlane = fromScreen(camera, size, point);
    onTap?.({ plan, point: toScreen(drawn, size, onPlane), position: unproject(onPlane) });
  });
  const middle = { x: size.width / 2, y: size.height / 2 };
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => live.glideTo(zoomAbout(live.read(), size, middle, factor)),
  }));

  const viewRef = useRef(null);
  useWheelAndKeys(viewRef, live, size, tapAt);
  const gesture = useChartGesture(live, size, tapAt);

  return (
    <View ref={viewRef} accessible role="img" aria-label={label} tabIndex={0} style={styles.fill}>
      <Stage live={live} drawn={drawn}>
        <ChartDrawing plan={plan}>{children}</ChartDrawing>
      </Stage>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
};

/**
 * A chart that pans and zooms, filling its parent. It knows nothing of the store.
 *
 * @param {object} props
 * @param {import('./plan/planView.js').ChartContent | null} props.content - open water until given
 * @param {number[]} props.focus - a box of the drawing plane; the camera goes to each new one
 * @param {import('./plan/planView.js').Insets} [props.insets]
 * @param {string} props.label - for screen readers
 * @param {(tap: { plan: object, point: object, position: object }) => void} [props.onTap]
 * @param {(camera: import('./plan/camera.js').Camera) => void} [props.onRest]
 * @param {React.Ref<{ zoomBy: (factor: number) => void }>} [props.ref]
 * @param {React.ReactNode} props.children - a SpotLayer, ScorePins or PositionPin
 */
const ChartCanvas = ({ insets = NO_INSETS, ...props }) => {
  const [size, onLayout] = useSize();
  const { water } = useChartColors();
  return (
    <View onLayout={onLayout} style={[styles.fill, { backgroundColor: water }]}>
      {size && props.content && <Viewport size={size} insets={insets} {...props} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', outlineOffset: -2 },
  stage: { pointerEvents: 'none', ...OWN_LAYER },
});

export default ChartCanvas;
