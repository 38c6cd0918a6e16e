import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Icon from './Icon.jsx';
import TapButton from './TapButton.jsx';
import Type from './Type.jsx';

/**
 * Stands where something failed to load, so that a failure never looks like an empty list.
 * @param {{ title: string, text: string, icon?: string, onRetry: () => void }} props
 */
const FailureCard = ({ title, text, icon = 'alert-circle-outline', onRetry }) => {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <Icon name={icon} size={36} tone="error" />
      <Type variant="cardTitle" tone="error" isCentered>
        {title}
      </Type>
      <Type isCentered>{text}</Type>
      <TapButton
        variant="danger"
        isPill
        icon="refresh"
        label="Try again"
        onPress={() => onRetry()}
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.errorGround,
  },
}));

export default FailureCard;
