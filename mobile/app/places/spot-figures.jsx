import { formatDate } from '@grassline/rules/time';
import { useDispatch, useSelector } from 'react-redux';
import KeyFigures from '../../components/places/KeyFigures.jsx';
import { tideFigures } from '../../components/tides/tideFigures.js';
import { useForecast } from '../../hooks/useForecast.js';
import { dateChosen } from '../../store/forecast/index.js';
import { selectCurrentSlotMs, selectNowMs, selectToday } from '../../store/lifecycle.js';
import { selectHasPro } from '../../store/session/index.js';
import { describeDay, describeDuration, describeSpan } from '../../wording/timeWords.js';

const describeWait = ({ startMs, endMs }, nowMs) => {
  if (nowMs >= endMs) return 'Passed';
  return nowMs >= startMs ? 'On now' : `In ${describeDuration(startMs - nowMs)}`;
};

/**
 * A spot's own best window, beside the score that the heading doesn't show. For Pro that is the
 * score now, or the next tide when the heading has it; for others, the one that coloured their chart.
 *
 * @param {object} props
 * @param {{ startMs: number, endMs: number } | null} props.window
 * @param {number} props.slotMs - the hour whose score is in the heading
 * @param {(slotMs: number) => void} props.onPickSlot
 */
const SpotFigures = ({ spot, date, window, slotMs, onPickSlot }) => {
  const dispatch = useDispatch();
  const hasPro = useSelector(selectHasPro);
  const today = useSelector(selectToday);
  const nowMs = useSelector(selectNowMs);
  const currentSlotMs = useSelector(selectCurrentSlotMs);
  const { forecast } = useForecast(spot.region, today);

  const scoreIn = (view) => ({ value: view?.scoreOf(spot.id), detail: view && describeSpan(view) });
  const showNow = () => {
    dispatch(dateChosen(today));
    onPickSlot(currentSlotMs);
  };

  const secondFigure = () => {
    if (!hasPro) return { label: 'On the chart', ...scoreIn(forecast?.window) };
    if (slotMs === currentSlotMs) return tideFigures(spot.nearest_station_id, nowMs).nextTurn;
    return { label: 'Score now', ...scoreIn(forecast?.viewAt(nowMs)), onPress: showNow };
  };

  return (
    <KeyFigures
      figures={[
        {
          label: `Best window ${describeDay(date, today)}`,
          value: window && describeSpan(window),
          detail:
            window && date === today ? describeWait(window, nowMs) : formatDate(date, 'short'),
          onPress: hasPro && window ? () => onPickSlot(window.startMs) : undefined,
        },
        secondFigure(),
      ]}
    />
  );
};

export default SpotFigures;
