import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { themedStyles } from '../../hooks/useTheme.js';

/** Dims the screen behind a Sheet or Dialog. A tap outside, Escape or Android's back closes it. */
const Overlay = ({ isOpen, label, onClose, style, children }) => {
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));

export default Overlay;
