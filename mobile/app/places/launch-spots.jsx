import { distanceM, METERS_PER_MILE } from '@grassline/rules/geometry';
import { isRecommended, rankSpots, shortList, suitsAccess } from '@grassline/rules/spots';
import { useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Type from '../../components/ui/Type.jsx';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { regionAtlases } from '../../services/atlases.js';
import { selectToday } from '../../store/lifecycle.js';
import { describeDay, describeSpan } from '../../wording/timeWords.js';
import SpotRows from '../shared/spot-rows.jsx';

const SHOWN_SPOTS = 6;
const SPREAD_M = 800;
const REACH_MILES = { ramp: 6, paddle: 2.5 };
const IN_SIGHT_M = METERS_PER_MILE;

const milesByWater = (spot, launch) => spot.launches.find(({ id }) => id === launch.id)?.miles;

/** A spot records only its few nearest launches, so one that few record also gets those in sight. */
const withinReach = (spots, launch) => {
  const isRouted = (spot) => milesByWater(spot, launch) <= REACH_MILES[launch.kind];
  const routed = spots.filter(isRouted);
  if (routed.length >= SHOWN_SPOTS / 2) return routed;
  return spots.filter((spot) => isRouted(spot) || distanceM(spot, launch) <= IN_SIGHT_M);
};

/** The best in a view, or with no scores the nearest, in grey. */
const entriesNear = ({ launch, atlas, view, date }) => {
  const isForBoats = (spot) => suitsAccess(spot, 'boat') && isRecommended(spot, date);
  const spots = withinReach(atlas.spots.filter(isForBoats), launch);
  if (view) return shortList(rankSpots(spots, view), SHOWN_SPOTS, SPREAD_M);
  return spots
    .sort((a, b) => distanceM(a, launch) - distanceM(b, launch))
    .slice(0, SHOWN_SPOTS)
    .map((spot) => ({ spot, score: null }));
};

/** @param {{ launch: object, date: string, view?: import('@grassline/rules/forecast').ForecastView }} props */
const LaunchSpots = ({ launch, date, view }) => {
  const today = useSelector(selectToday);
  const atlas = useLazyValue(regionAtlases[launch.region]);
  if (!atlas) return <LoadingState label="Finding spots nearby…" />;

  const entries = entriesNear({ launch, atlas, view, date });
  const order = view ? `${describeSpan(view)} ${describeDay(date, today)}` : 'Nearest first';
  return (
    <Card title="Best spots nearby">
      <Type variant="detail" tone="muted">
        {entries.length > 0
          ? `${order}. Miles are by water.`
          : 'No charted spot lies within a short run of this launch.'}
      </Type>
      <SpotRows entries={entries} view={view} milesTo={(spot) => milesByWater(spot, launch)} />
    </Card>
  );
};

export default LaunchSpots;
