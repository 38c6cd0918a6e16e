import { View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import Type from '../ui/Type.jsx';

const OrRule = () => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <Type variant="detail" tone="muted">
        or
      </Type>
      <View style={styles.rule} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
}));

export default OrRule;
