import { REGIONS } from '@grassline/rules/regions';
import { useSelector } from 'react-redux';
import WindowHero from '../../components/today/WindowHero.jsx';
import { selectCurrentSlotMs, selectToday } from '../../store/lifecycle.js';
import { describeDay } from '../../wording/timeWords.js';

const NAMED_HOME_WATERS = 2;

const describeBasis = ({ region, window }, atlas) => {
  if (window.basis === 'region') return `Across all of ${REGIONS[region].name}`;
  const names = window.home_spot_ids.map((spotId) => atlas?.spot(spotId)?.name).filter(Boolean);
  if (names.length === 0) return 'For your home waters';
  if (names.length > NAMED_HOME_WATERS) return `For your ${names.length} home waters here`;
  return `For your home waters: ${names.join(' and ')}`;
};

/** @param {{ report: import('@grassline/rules/report').Report, atlas: object | null }} props */
const BestWindow = ({ report, atlas }) => {
  const today = useSelector(selectToday);
  const currentSlotMs = useSelector(selectCurrentSlotMs);
  const hasPassed = (window) => Date.parse(window.end) <= currentSlotMs;

  const hasBegun = Date.parse(report.window.start) <= currentSlotMs;
  const isOver = hasPassed(report.window);
  const others = [
    { label: 'Best of the hours left', window: isOver && report.remaining_window },
    { label: 'Best in daylight', window: report.daylight_window },
    { label: 'Best window tomorrow', window: isOver && report.tomorrow_window },
  ].filter(({ window }) => window && !hasPassed(window));

  return (
    <WindowHero
      label={`Best window ${describeDay(report.date, today)}`}
      window={report.window}
      basis={describeBasis(report, atlas)}
      timing={isOver ? 'Passed' : hasBegun && 'On now'}
      isSample={report.is_sample}
      others={others.filter(({ window }, i) => window.start !== others[i - 1]?.window.start)}
    />
  );
};

export default BestWindow;
