import { addDays, formatDate } from '@grassline/rules/time';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Calendar from '../../../components/ui/Calendar.jsx';
import Chip from '../../../components/ui/Chip.jsx';
import ChipRow from '../../../components/ui/ChipRow.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import TapButton from '../../../components/ui/TapButton.jsx';
import { selectToday } from '../../../store/lifecycle.js';

const usualSpans = (today) => {
  const year = Number(today.slice(0, 4));
  return [
    { label: '7 days', from: addDays(today, -6), to: today },
    { label: '30 days', from: addDays(today, -29), to: today },
    { label: `${year}`, from: `${year}-01-01`, to: today },
    { label: `${year - 1}`, from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ];
};

const spanOf = ([from, to = from]) => ({
  label: [...new Set([from, to])].map((date) => formatDate(date, 'short')).join(' – '),
  from,
  to,
});

/** Picks a day or a span of days, as `{ label, from, to }`. Mount it to open it. */
const DateFilter = ({ dates, onChoose, onClose }) => {
  const today = useSelector(selectToday);
  const [ends, setEnds] = useState([]);
  const picked = ends.length > 0 ? spanOf(ends) : null;
  const { from, to } = picked ?? dates ?? {};
  return (
    <Sheet
      isOpen
      title="Date"
      onClose={onClose}
      footer={
        <TapButton
          label={picked ? `Show ${picked.label}` : 'Tap a day, or a first and last'}
          isDisabled={!picked}
          onPress={() => onChoose(picked)}
        />
      }
    >
      <ChipRow>
        <Chip label="Any date" isSelected={!from} onPress={() => onChoose(undefined)} />
        {usualSpans(today).map((span) => (
          <Chip
            key={span.label}
            label={span.label}
            isSelected={!picked && span.label === dates?.label}
            onPress={() => onChoose(span)}
          />
        ))}
      </ChipRow>
      <Calendar
        from={from}
        to={to}
        lastDate={today}
        onPick={(date) => setEnds(ends.length === 1 ? [...ends, date].sort() : [date])}
      />
    </Sheet>
  );
};

export default DateFilter;
