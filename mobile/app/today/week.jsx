import { useDispatch, useSelector } from 'react-redux';
import WeekStrip from '../../components/today/WeekStrip.jsx';
import { useWeek } from '../../hooks/useForecast.js';
import { dateChosen, selectChosenDate } from '../../store/forecast/index.js';
import { selectToday } from '../../store/lifecycle.js';

/** @param {{ region: string }} props */
const Week = ({ region }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const chosenDate = useSelector(selectChosenDate);
  const { days } = useWeek(region);
  return (
    <WeekStrip
      days={days}
      today={today}
      chosenDate={chosenDate}
      onChoose={(date) => dispatch(dateChosen(date))}
    />
  );
};

export default Week;
