import { coastTime, MINUTE_MS } from '@grassline/rules/time';
import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import Chip from './Chip.jsx';
import KeyGrid from './KeyGrid.jsx';
import Segments from './Segments.jsx';

const NOON = 12;
const MINUTE_STEP = 5;
const HALVES = [
  { value: 0, label: 'AM' },
  { value: NOON, label: 'PM' },
];

/**
 * Sets the time of day on the coast's clock by taps alone, since a wet thumb cannot spin a wheel.
 * @param {{ atMs: number, onChange: (atMs: number) => void }} props
 */
const ClockKeys = ({ atMs, onChange }) => {
  const time = coastTime(atMs);
  const dialHour = time.hour % NOON;
  const half = time.hour - dialHour;
  const set = (parts) => onChange(time.set(parts).startOf('minute').toMillis());
  return (
    <>
      <KeyGrid
        label="Hour"
        columns={6}
        keys={range(NOON).map((hour) => ({
          value: half + hour,
          text: `${hour || NOON}`,
          isChosen: hour === dialHour,
        }))}
        onPress={(hour) => set({ hour })}
      />
      <KeyGrid
        label="Minute"
        columns={6}
        keys={range(0, 60, MINUTE_STEP).map((minute) => ({
          value: minute,
          text: `:${`${minute}`.padStart(2, '0')}`,
          isChosen: minute === time.minute,
        }))}
        onPress={(minute) => set({ minute })}
      />
      <View style={styles.row}>
        <View style={styles.halves}>
          <Segments
            label="Half of the day"
            options={HALVES}
            value={half}
            onChange={(chosen) => set({ hour: chosen + dialHour })}
          />
        </View>
        <Chip isRepeatable label="−1 min" onPress={() => onChange(atMs - MINUTE_MS)} />
        <Chip isRepeatable label="+1 min" onPress={() => onChange(atMs + MINUTE_MS)} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  halves: { flex: 1 },
});

export default ClockKeys;
