import { HOUR_MS, monthOf, slotsOf } from '@grassline/rules/time';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import HourStrip from '../../components/chart/HourStrip.jsx';
import FactorRows from '../../components/places/FactorRows.jsx';
import Card from '../../components/ui/Card.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import { selectNowMs } from '../../store/lifecycle.js';
import { describeSpan } from '../../wording/timeWords.js';
import DayPicker from '../shared/day-picker.jsx';

/**
 * Pro's bars for each hour at a spot, and what makes up the chosen one. With no forecast the bars
 * are grey.
 *
 * @param {object} props
 * @param {object | null} props.forecast
 * @param {{ startMs: number, endMs: number } | null} props.window
 * @param {(slotMs: number) => void} props.onSelect
 */
const SpotHours = ({ spot, date, forecast, window, slotMs, onSelect }) => {
  const nowMs = useSelector(selectNowMs);
  const slotsMs = useMemo(() => slotsOf(date), [date]);
  const scores = useMemo(() => forecast?.hourly?.scoresOf(spot.id) ?? null, [forecast, spot]);
  const slot = slotsMs.indexOf(slotMs);

  return (
    <Card title="Hour by hour" aside={<DayPicker region={spot.region} />}>
      <HourStrip
        slotsMs={slotsMs}
        scores={scores}
        selectedMs={slotMs}
        onSelect={onSelect}
        nowMs={nowMs}
        window={window}
      />
      <ListRow
        title={describeSpan({ startMs: slotMs, endMs: slotMs + HOUR_MS })}
        value={scores ? `${scores[slot]} of 100` : 'No score'}
      />
      {scores && (
        <FactorRows
          spot={spot}
          view={forecast.viewAt(slotMs)}
          breakdown={forecast.hourly.breakdownOf(spot.id, slot)}
          month={monthOf(date)}
        />
      )}
    </Card>
  );
};

export default SpotHours;
