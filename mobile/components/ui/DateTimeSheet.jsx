import { coastTime, dateOf, formatDate, MINUTE_MS } from '@grassline/rules/time';
import { useState } from 'react';
import { describeTime } from '../../wording/timeWords.js';
import Calendar from './Calendar.jsx';
import Chip from './Chip.jsx';
import ChipRow from './ChipRow.jsx';
import ClockKeys from './ClockKeys.jsx';
import Segments from './Segments.jsx';
import Sheet from './Sheet.jsx';
import TapButton from './TapButton.jsx';

const MINUTES_AGO = { Now: 0, '15 min ago': 15, '1 hour ago': 60 };

const movedTo = (date, atMs) => {
  const [year, month, day] = date.split('-').map(Number);
  return coastTime(atMs).set({ year, month, day }).toMillis();
};

/**
 * Picks a moment on the coast's clock, up to the end of today. Mount it to open it.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {number | null} props.chosenMs
 * @param {number} [props.suggestedMs] - where it starts when nothing is chosen, if that is before now
 * @param {(atMs: number) => void} props.onPick
 * @param {() => void} props.onClose - also follows a pick
 */
const DateTimeSheet = ({ title, chosenMs, suggestedMs = Infinity, onPick, onClose }) => {
  const [nowMs] = useState(Date.now);
  const [atMs, setAtMs] = useState(chosenMs ?? Math.min(suggestedMs, nowMs));
  const [part, setPart] = useState('time');
  const finish = (pickedMs) => {
    if (pickedMs !== chosenMs) onPick(pickedMs);
    onClose();
  };

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<TapButton label="Done" onPress={() => finish(atMs)} />}
    >
      <ChipRow>
        {Object.entries(MINUTES_AGO).map(([label, minutes]) => (
          <Chip key={label} label={label} onPress={() => finish(nowMs - minutes * MINUTE_MS)} />
        ))}
      </ChipRow>
      <Segments
        label="What to change"
        options={[
          { value: 'date', icon: 'calendar-outline', label: formatDate(dateOf(atMs), 'withYear') },
          { value: 'time', icon: 'time-outline', label: describeTime(atMs) },
        ]}
        value={part}
        onChange={setPart}
      />
      {part === 'time' ? (
        <ClockKeys atMs={atMs} onChange={setAtMs} />
      ) : (
        <Calendar
          from={dateOf(atMs)}
          lastDate={dateOf(nowMs)}
          onPick={(date) => setAtMs(movedTo(date, atMs))}
        />
      )}
    </Sheet>
  );
};

export default DateTimeSheet;
