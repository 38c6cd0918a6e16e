import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../config/theme.js';
import { themedStyles } from '../../hooks/useTheme.js';
import PinChart from '../chart/PinChart.jsx';
import CrashGuard from '../ui/CrashGuard.jsx';
import ListRow from '../ui/ListRow.jsx';
import Overlay from '../ui/Overlay.jsx';
import TapButton from '../ui/TapButton.jsx';
import TitleBar from '../ui/TitleBar.jsx';

const TITLE = 'Pin the catch';

/**
 * The chart over the whole screen, to place a pin on. Mount it to open it.
 *
 * @param {object} props
 * @param {{ lat: number, lon: number } | null} props.startingPosition
 * @param {string} props.region
 * @param {(position: object) => string} props.nameOf
 * @param {(position: object) => void} props.onPick
 * @param {() => void} props.onClose - also follows a pick
 */
const PinPicker = ({ startingPosition, region, nameOf, onPick, onClose }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [tapped, setTapped] = useState(null);
  const position = tapped ?? startingPosition;
  const finish = () => {
    onPick(position);
    onClose();
  };
  return (
    <Overlay isOpen label={TITLE} onClose={onClose}>
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
        <TitleBar title={TITLE} onBack={onClose} />
        <CrashGuard>
          <PinChart position={position} region={region} onChange={setTapped} />
        </CrashGuard>
        <View style={styles.footer}>
          <ListRow
            aria-live="polite"
            icon="location-outline"
            title={position ? nameOf(position) : 'No pin yet'}
            detail="Tap the chart where you caught it."
          />
          <TapButton label="Use this pin" isDisabled={!position} onPress={finish} />
        </View>
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  footer: { ...COLUMN, gap: SPACE.sm, paddingVertical: SPACE.md, paddingHorizontal: SPACE.lg },
}));

export default PinPicker;
