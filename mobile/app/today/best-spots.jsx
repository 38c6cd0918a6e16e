import { windowScore } from '@grassline/rules/scoring';
import { rankSpots, shortList, suitsAccess } from '@grassline/rules/spots';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import Segments from '../../components/ui/Segments.jsx';
import Type from '../../components/ui/Type.jsx';
import { ACCESS_OPTIONS } from '../../config/access.js';
import { accessChosen, selectAccess } from '../../store/preferences.js';
import { describeSpan, spanOf } from '../../wording/timeWords.js';
import SpotRows from '../shared/spot-rows.jsx';

const SHOWN_SPOTS = 5;

/** The day's best window until it has passed, and then the best of the hours left. */
const viewToFish = (forecast, remainingWindow) => {
  if (!remainingWindow || !forecast.hourly) return forecast.window;
  const { startMs, endMs } = spanOf(remainingWindow);
  const hours = [forecast.viewAt(startMs), forecast.viewAt(endMs - 1)];
  const scoreOf = (spotId) => {
    const scores = hours.map((hour) => hour.scoreOf(spotId));
    return scores.includes(null) ? null : windowScore(scores, 0);
  };
  return { ...hours[0], endMs, scoreOf };
};

/** @param {{ atlas: object, forecast: object, remainingWindow?: object | null }} props */
const BestSpots = ({ atlas, forecast, remainingWindow }) => {
  const dispatch = useDispatch();
  const access = useSelector(selectAccess);

  const view = useMemo(() => viewToFish(forecast, remainingWindow), [forecast, remainingWindow]);
  const entries = useMemo(() => {
    const withinReach = atlas.spots.filter((spot) => suitsAccess(spot, access));
    return shortList(rankSpots(withinReach, view), SHOWN_SPOTS);
  }, [atlas, access, view]);

  return (
    <Card
      title="Best spots"
      aside={
        <Type variant="detail" tone="muted">
          {describeSpan(view)}
        </Type>
      }
    >
      <Segments
        label="How you fish"
        options={ACCESS_OPTIONS}
        value={access}
        onChange={(chosen) => dispatch(accessChosen(chosen))}
      />
      <SpotRows entries={entries} view={view} />
    </Card>
  );
};

export default BestSpots;
