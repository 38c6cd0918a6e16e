import { formatDate } from '@grassline/rules/time';
import { useDispatch, useSelector } from 'react-redux';
import KeyFigures from '../../components/places/KeyFigures.jsx';
import { describeDay, describeDuration, describeSpan } from '../../components/today/timeWords.js';
import { useForecast } from '../../hooks/useForecast.js';
import { dateChosen } from '../../store/forecast/index.js';
import { selectCurrentSlotMs, selectNowMs, selectToday } from '../../store/lifecycle.js';
import { selectHasPro } from '../../store/session/index.js';

const describeWait = ({ startMs, endMs }, nowMs) => {
  if (nowMs >= endMs) return 'Passed';
  return nowMs >= startMs ? 'On now' : `In ${describeDuration(startMs - nowMs)}`;
};

/**
 * A spot's own best window, beside the score that the heading doesn't show. For Pro that is the
 * score now; for others, the one that coloured the spot on their chart.
 *
 * @param {object} props
 * @param {{ startMs: number, endMs: number } | null} props.window
 * @param {(slotMs: number) => void} props.onPickSlot
 */
const SpotFigures = ({ spot, date, window, onPickSlot }) => {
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
        hasPro
          ? { label: 'Score now', ...scoreIn(forecast?.viewAt(nowMs)), onPress: showNow }
          : { label: 'On the chart', ...scoreIn(forecast?.window) },
      ]}
    />
  );
};

export default SpotFigures;
