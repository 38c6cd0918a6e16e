import { HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from './tidePlot.js';

const TOUCH_STEP_MS = 10 * MINUTE_MS;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const HOURS_BY_COMMAND = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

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

  const step = (command) => moveTo(atMs + HOURS_BY_COMMAND[command] * HOUR_MS);
  const stepByKey = (event) => {
    if (!(event.key in HOURS_BY_COMMAND)) return;
    event.preventDefault();
    step(event.key);
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round((endMs - startMs) / MINUTE_MS)}
        aria-valuenow={Math.round((atMs - startMs) / MINUTE_MS)}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown: stepByKey })}
      >
        {children}
      </View>
    </GestureDetector>
  );
};

export default TimeScrubber;
