import { View } from 'react-native';
import { COLUMN, SHADOWS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Tappable from './Tappable.jsx';

const SIZE_PT = 56;

/** The room to leave at the end of a list, so that its last row clears the button. */
export const ADD_BUTTON_ROOM_PT = SIZE_PT + 2 * SPACE.lg;

/**
 * Floats over the bottom corner of the list before it. Its children float to its left.
 * @param {{ label: string, onPress: () => void }} props
 */
const AddButton = ({ label, onPress, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <View style={styles.row}>
        {children}
        <Tappable aria-label={label} onPress={onPress} style={styles.button}>
          <Icon name="add" size={32} tone="onBlue" />
        </Tappable>
      </View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  row: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.md,
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  button: {
    width: SIZE_PT,
    height: SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE_PT / 2,
    backgroundColor: colors.blue,
    ...SHADOWS.floating,
  },
}));

export default AddButton;
