import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import IconButton from './IconButton.jsx';
import Type, { TextScaleContext } from './Type.jsx';

const LARGEST_TEXT_SCALE = 1.2;

/**
 * @param {object} props
 * @param {React.ReactNode} props.title - text, or a control to stand in its place
 * @param {() => void} [props.onBack]
 * @param {React.ReactNode} [props.actions]
 */
const TitleBar = ({ title, onBack, actions }) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <TextScaleContext value={LARGEST_TEXT_SCALE}>
        <View style={styles.row}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              label="Back"
              onPress={() => onBack()}
              style={styles.back}
            />
          )}
          <View style={styles.title}>
            {typeof title === 'string' ? (
              <Type variant="title" isHeading numberOfLines={2}>
                {title}
              </Type>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
      </TextScaleContext>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.rule, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
  },
  back: { marginLeft: -SPACE.md },
  title: { flex: 1, alignItems: 'flex-start' },
}));

export default TitleBar;
