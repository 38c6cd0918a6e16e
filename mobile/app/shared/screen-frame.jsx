import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import CrashGuard from '../../components/ui/CrashGuard.jsx';
import { InFrontContext } from '../../components/ui/Overlay.jsx';

/** Goes around every screen, and keeps its crashes, sheets and keyboard stops off the others. */
const ScreenFrame = ({ onLeave, children }) => {
  const isInFront = useIsFocused();
  return (
    <InFrontContext value={isInFront}>
      <View inert={!isInFront} style={styles.screen}>
        <CrashGuard onLeave={onLeave}>{children}</CrashGuard>
      </View>
    </InFrontContext>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default ScreenFrame;
