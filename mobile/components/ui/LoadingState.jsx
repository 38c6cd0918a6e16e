import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { useColors } from '../../hooks/useTheme.js';
import Type from './Type.jsx';

/** @param {{ label: string }} props - what is being waited for */
const LoadingState = ({ label }) => (
  <View style={styles.state}>
    <ActivityIndicator size="large" aria-label={label} color={useColors().plotLine} />
    <Type aria-hidden tone="muted" isCentered>
      {label}
    </Type>
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
  },
});

export default LoadingState;
