import { View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import Type from './Type.jsx';

/**
 * Says why there is nothing to show. Its children are the buttons that lead on.
 * @param {{ icon?: string, picture?: React.ReactNode, title: string, hint?: string }} props
 */
const EmptyState = ({ icon, picture, title, hint, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {picture ?? (
        <View style={styles.disc}>
          <Icon name={icon} size={56} tone="link" />
        </View>
      )}
      <Type variant="title" isCentered>
        {title}
      </Type>
      {Boolean(hint) && (
        <Type tone="muted" isCentered style={styles.hint}>
          {hint}
        </Type>
      )}
      {children}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: 48,
    backgroundColor: colors.highlight,
  },
  hint: { maxWidth: 320, marginBottom: SPACE.sm },
}));

export default EmptyState;
