import { useEffect } from 'react';
import { Platform } from 'react-native';
import { dragBy, zoomAbout } from './plan/camera.js';

const KEY_STEP_PT = 80;
const WHEEL_PX_PER_DOUBLING = 300;
// A browser reports a pinch on a trackpad as a slow wheel with Ctrl held.
const TRACKPAD_PX_PER_DOUBLING = 70;

const KEY_DRAGS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const KEY_ZOOMS = { '+': 2, '=': 2, '-': 0.5 };

/** In a browser the wheel, + and − zoom, the arrows pan, and Enter taps the middle of the chart. */
export const useWheelAndKeys = (viewRef, { read, jumpTo, glideTo }, size, onTap) =>
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = viewRef.current;
    const middle = { x: size.width / 2, y: size.height / 2 };

    const onWheel = (event) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const point = { x: event.clientX - left, y: event.clientY - top };
      const pace = event.ctrlKey ? TRACKPAD_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING;
      jumpTo(zoomAbout(read(), size, point, 2 ** (-event.deltaY / pace)));
    };

    const onKeyDown = (event) => {
      const { key, ctrlKey, metaKey, altKey } = event;
      if (ctrlKey || metaKey || altKey) return;
      if (key in KEY_DRAGS) glideTo(dragBy(read(), ...KEY_DRAGS[key].map((n) => n * KEY_STEP_PT)));
      else if (key in KEY_ZOOMS) glideTo(zoomAbout(read(), size, middle, KEY_ZOOMS[key]));
      else if (key === 'Enter') onTap(read(), middle);
      else return;
      event.preventDefault();
    };

    const listening = new AbortController();
    element.addEventListener('wheel', onWheel, { passive: false, signal: listening.signal });
    element.addEventListener('keydown', onKeyDown, { signal: listening.signal });
    return () => listening.abort();
  }, [viewRef, read, jumpTo, glideTo, size, onTap]);
