import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import IconButton from './IconButton.jsx';
import Overlay from './Overlay.jsx';
import Type from './Type.jsx';

/**
 * A panel at the bottom of the screen, within reach of one thumb.
 * @param {{ isOpen: boolean, title: string, onClose: () => void, footer?: React.ReactNode }} props
 */
const Sheet = ({ isOpen, title, onClose, footer, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isOpen={isOpen} label={title} onClose={onClose} style={styles.overlay}>
      <View
        style={[styles.sheet, { marginTop: insets.top + SPACE.xl, paddingBottom: insets.bottom }]}
      >
        <View style={styles.head}>
          <Type variant="title" isHeading style={styles.title}>
            {title}
          </Type>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles((colors) => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
  body: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.xs },
  footer: {
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));

export default Sheet;
