import { View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';

/** @param {{ count: number, index: number }} props */
const PageDots = ({ count, index }) => {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${index + 1} of ${count}`}
      aria-live="polite"
      style={styles.row}
    >
      {Array.from({ length: count }, (_, i) => (
        <View key={i} style={[styles.dot, i === index && styles.current]} />
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.fieldBorder, opacity: 0.45 },
  current: { width: 24, backgroundColor: colors.plotLine, opacity: 1 },
}));

export default PageDots;
