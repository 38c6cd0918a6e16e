import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { themedStyles } from '../../hooks/useTheme.js';
import TapShield, { shieldPlaceOf } from './TapShield.jsx';

const IOS_FADE_OUT_MS = 400;

/** The overlays that are open, each as the function that shows it. */
const queue = [];

/** Whether the screen that an overlay belongs to is the one on show. */
export const InFrontContext = createContext(true);

/** iOS never shows a Modal that opens while another is still up, so they take turns. */
const useTurn = () => {
  const [hasTurn, setHasTurn] = useState(false);

  useLayoutEffect(() => {
    const show = () => {
      if (Platform.OS !== 'web') Keyboard.dismiss();
      setHasTurn(true);
    };
    const leave = () => {
      const place = queue.indexOf(show);
      queue.splice(place, 1);
      if (place === 0) queue[0]?.();
    };
    if (queue.push(show) === 1) show();
    return Platform.OS === 'ios' ? () => setTimeout(leave, IOS_FADE_OUT_MS) : leave;
  }, []);

  return hasTurn;
};

const OpenOverlay = ({ label, onClose, style, children }) => {
  const styles = useStyles();

  // A browser's Back button or a link can change the screen from under an open overlay.
  const isInFront = use(InFrontContext);
  useEffect(() => {
    if (!isInFront) onClose();
  }, [isInFront, onClose]);

  const closeByTap = (press) => {
    shieldPlaceOf(press);
    onClose();
  };

  if (!useTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, style]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={closeByTap} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
};

/**
 * Dims the screen behind a Sheet or Dialog. A tap outside, Escape or Android's back closes it.
 * Only one shows at a time, so never put one inside another.
 */
const Overlay = ({ isOpen, ...overlay }) => (isOpen ? <OpenOverlay {...overlay} /> : null);

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));

export default Overlay;
