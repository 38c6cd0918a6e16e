import { HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import { clamp } from 'es-toolkit/math/clamp';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { steppedBy } from '../ui/steppedBy.js';

const TOUCH_STEP_MS = 10 * MINUTE_MS;

/**
 * Makes a plot of time into a slider: by tap, sideways drag, arrow key or screen reader. An upward
 * drag still scrolls the page.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.valueText - what is read out at `atMs`
 * @param {(atMs: number) => void} props.onChange
 */
const TimeScrubber = ({ label, valueText, startMs, endMs, atMs, widthPt, onChange, children }) => {
  const moveTo = (toMs) => onChange(clamp(toMs, startMs, endMs));

  const touch = ({ x }) => {
    const touchedMs = startMs + (x / widthPt) * (endMs - startMs);
    moveTo(Math.round(touchedMs / TOUCH_STEP_MS) * TOUCH_STEP_MS);
  };
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(touch)
    .onStart(touch)
    .onUpdate(touch);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible

        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round((endMs - startMs) / MINUTE_MS)}
        aria-valuenow={Math.round((atMs - startMs) / MINUTE_MS)}
        aria-valuetext={valueText}
        {...steppedBy((hours) => moveTo(atMs + hours * HOUR_MS))}
      >
        {children}
      </View>
    </GestureDetector>
  );
};

export default TimeScrubber;
