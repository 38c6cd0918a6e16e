import { formatRelativeDate } from '@grassline/rules/time';
import { formatWind, joinFacts } from '@grassline/rules/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../components/ui/Chip.jsx';
import ChoiceRow from '../../components/ui/ChoiceRow.jsx';
import ScoreBadge from '../../components/ui/ScoreBadge.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Tag from '../../components/ui/Tag.jsx';
import { RADIUS, SPACE } from '../../config/theme.js';
import { useWeek } from '../../hooks/useForecast.js';
import { themedStyles } from '../../hooks/useTheme.js';
import { dateChosen, selectChosenDate } from '../../store/forecast/index.js';
import { selectToday } from '../../store/lifecycle.js';
import { selectRegion } from '../../store/preferences.js';
import { selectHasPro } from '../../store/session/index.js';
import { describeSpan, spanOf } from '../../wording/timeWords.js';

const WeekRows = ({ region, today, chosenDate, onChoose }) => {
  const styles = useStyles();
  return useWeek(region).days.map(({ date, window, isBest }) => (
    <ChoiceRow
      key={date}
      leading={<ScoreBadge score={window?.score ?? null} />}
      title={formatRelativeDate(date, today, 'weekday')}
      detail={window && joinFacts([describeSpan(spanOf(window)), formatWind(window)])}
      trailing={isBest && <Tag label="Best day" icon="star" tone="success" />}
      isChosen={date === chosenDate}
      onPress={() => onChoose(date)}
      style={[styles.row, date === chosenDate && styles.chosen]}
    />
  ));
};

/**
 * A chip that shows the chosen day and opens the week, or the paywall. Takes Chip's props.
 * @param {{ region?: string }} props - whose scores the week shows; the angler's own by default
 */
const DayPicker = ({ region, ...rest }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ownRegion = useSelector(selectRegion);
  const hasPro = useSelector(selectHasPro);
  const today = useSelector(selectToday);
  const chosenDate = useSelector(selectChosenDate);
  const [isOpen, setIsOpen] = useState(false);

  const open = () =>
    hasPro ? setIsOpen(true) : navigation.navigate('Paywall', { feature: 'week' });
  const choose = (date) => {
    setIsOpen(false);
    dispatch(dateChosen(date));
  };

  const label = formatRelativeDate(chosenDate, today, 'weekday');
  return (
    <>
      <Chip
        label={label}
        aria-label={`Day: ${label}`}
        trailingIcon={hasPro ? 'chevron-down' : 'lock-closed-outline'}
        onPress={open}
        {...rest}
      />
      <Sheet isOpen={isOpen && hasPro} title="The week ahead" onClose={() => setIsOpen(false)}>
        <WeekRows
          region={region ?? ownRegion}
          today={today}
          chosenDate={chosenDate}
          onChoose={choose}
        />
      </Sheet>
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  row: {
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  chosen: { borderColor: colors.plotLine, backgroundColor: colors.tint },
}));

export default DayPicker;
