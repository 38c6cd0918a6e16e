import { Platform } from 'react-native';

const READER_STEPS = { increment: 1, decrement: -1 };
const READER_ACTIONS = Object.keys(READER_STEPS).map((name) => ({ name }));
const KEY_STEPS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 6,
  PageDown: -6,
  Home: -Infinity,
  End: Infinity,
};

/** The props that let a keyboard, or a phone's screen reader, move a slider by `step(count)`. */
export const steppedBy = (step) =>
  Platform.OS === 'web'
    ? {
        role: 'slider',
        tabIndex: 0,
        onKeyDown: (event) => {
          if (!(event.key in KEY_STEPS)) return;
          event.preventDefault();
          step(KEY_STEPS[event.key]);
        },
      }
    : {
        // iOS has no trait for the role `slider`, and VoiceOver would not step it.
        accessibilityRole: 'adjustable',
        accessibilityActions: READER_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) => step(READER_STEPS[nativeEvent.actionName]),
      };
