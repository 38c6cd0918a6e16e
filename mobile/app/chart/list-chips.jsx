import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/ui/Chip.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import { slotChosen } from '../../store/forecast/index.js';
import { selectCurrentSlotMs, selectToday } from '../../store/lifecycle.js';
import { bestHours } from './bestHours.js';

/** Short cuts over the ranked list: the best hour left, the best tonight, and out of the wind. */
const ListChips = ({ forecast, spots, view, wantsShelter, onWantShelter }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isToday = useSelector(selectToday) === forecast.date;
  const nowMs = useSelector(selectCurrentSlotMs);
  const { hourly } = forecast;
  const { bestMs, tonightMs } = hourly ? bestHours(hourly, spots, nowMs) : {};

  const hourChip = (label, slotMs) => {
    if (!hourly) {
      const unlock = () => navigation.navigate('Paywall', { feature: 'hours' });
      return <Chip label={label} trailingIcon="lock-closed-outline" onPress={unlock} />;
    }
    const choose = () => dispatch(slotChosen(slotMs));
    return slotMs && <Chip label={label} isSelected={slotMs === view.startMs} onPress={choose} />;
  };

  return (
    <ChipRow style={styles.row}>
      {hourly && hourChip('Best hour', bestMs)}
      {hourChip(isToday ? 'Tonight' : 'Evening', tonightMs)}
      <Chip
        role="checkbox"
        label="Sheltered"
        isSelected={wantsShelter}
        onPress={() => onWantShelter(!wantsShelter)}
      />
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  row: { columnGap: 6, rowGap: 0 },
});

export default ListChips;
