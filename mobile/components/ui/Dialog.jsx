import { ScrollView, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Overlay from './Overlay.jsx';
import TapButton from './TapButton.jsx';
import Type from './Type.jsx';

/**
 * Asks before something that cannot be undone. React Native's Alert does nothing in a browser.
 *
 * @param {object} props
 * @param {boolean} props.isOpen
 * @param {string} props.title
 * @param {string} [props.text]
 * @param {object} props.confirm - props of the TapButton that goes ahead
 * @param {string} [props.cancelLabel]
 * @param {() => void} props.onClose
 */
const Dialog = ({ isOpen, title, text, confirm, cancelLabel = 'Cancel', onClose, children }) => {
  const styles = useStyles();
  return (
    <Overlay isOpen={isOpen} label={title} onClose={onClose} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <Type variant="title" isHeading>
            {title}
          </Type>
          {Boolean(text) && <Type tone="muted">{text}</Type>}
          {children}
          <View style={styles.buttons}>
            <TapButton {...confirm} />
            <TapButton variant="tinted" label={cancelLabel} onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '88%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  body: { gap: SPACE.md, padding: 20 },
  buttons: { gap: SPACE.sm, marginTop: SPACE.xs },
}));

export default Dialog;
