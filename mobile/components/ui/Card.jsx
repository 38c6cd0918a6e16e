import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Tappable from './Tappable.jsx';
import Type from './Type.jsx';

/**
 * @param {object} props
 * @param {string} [props.title]
 * @param {React.ReactNode} [props.aside] - sits to the right of the title
 * @param {() => void} [props.onPress] - makes the whole card a button
 */
const Card = ({ title, aside, style, children, ...rest }) => {
  const styles = useStyles();
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <View style={styles.head}>
          <Type variant="cardTitle" isHeading={!rest.onPress} style={styles.title}>
            {title}
          </Type>
          {aside}
        </View>
      )}
      {children}
    </Frame>
  );
};

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
}));

export default Card;
