import { distanceM, METERS_PER_MILE } from '@grassline/rules/geometry';
import { isRecommended, rankSpots, shortList, suitsAccess } from '@grassline/rules/spots';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import SpotRow from '../../components/places/SpotRow.jsx';
import { describeDay, describeSpan } from '../../components/today/timeWords.js';
import Card from '../../components/ui/Card.jsx';
import LoadingState from '../../components/ui/LoadingState.jsx';
import Type from '../../components/ui/Type.jsx';
import { useForecast } from '../../hooks/useForecast.js';
import { useLazyValue } from '../../hooks/useLazyValue.js';
import { regionAtlases } from '../../services/atlases.js';
import { selectChosenDate, selectChosenSlotMs } from '../../store/forecast/index.js';
import { selectToday } from '../../store/lifecycle.js';
import { LastUpdated, StandingNotice } from '../shared/forecast-standing.jsx';

const SHOWN_SPOTS = 6;
const SPREAD_M = 800;
const REACH_MILES = { ramp: 6, paddle: 2.5 };
/** A spot records only its few nearest launches, so one this close counts without a route. */
const IN_SIGHT_M = METERS_PER_MILE;

const milesByWater = (spot, launch) => spot.launches.find(({ id }) => id === launch.id)?.miles;

const isWithinReach = (spot, launch) => {
  const miles = milesByWater(spot, launch);
  return miles === undefined
    ? distanceM(spot, launch) <= IN_SIGHT_M
    : miles <= REACH_MILES[launch.kind];
};

/** The best in a view, or with no scores the nearest, in grey. */
const entriesNear = ({ launch, atlas, view, date }) => {
  const spots = atlas.spots
    .filter((spot) => suitsAccess(spot, 'boat') && isRecommended(spot, date))
    .filter((spot) => isWithinReach(spot, launch));
  if (view) return shortList(rankSpots(spots, view), SHOWN_SPOTS, SPREAD_M);
  return spots
    .sort((a, b) => distanceM(a, launch) - distanceM(b, launch))
    .slice(0, SHOWN_SPOTS)
    .map((spot) => ({ spot, score: null }));
};

/** @param {{ launch: object }} props */
const LaunchSpots = ({ launch }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const date = useSelector(selectChosenDate);
  const slotMs = useSelector(selectChosenSlotMs);
  const { forecast, ...standing } = useForecast(launch.region, date);
  const atlas = useLazyValue(regionAtlases[launch.region]);
  if (!atlas) return <LoadingState label="Finding spots nearby…" />;

  const view = forecast?.hourly ? forecast.viewAt(slotMs) : forecast?.window;
  const entries = entriesNear({ launch, atlas, view, date });
  const order = view ? `${describeSpan(view)} ${describeDay(date, today)}` : 'Nearest first';
  return (
    <>
      <StandingNotice standing={standing} />
      <Card title="Best spots nearby">
        <Type variant="detail" tone="muted">
          {entries.length > 0
            ? `${order}. Miles are by water.`
            : 'No charted spot lies within a short run of this launch.'}
        </Type>
        {entries.map((entry) => (
          <SpotRow
            key={entry.spot.id}
            entry={entry}
            distanceMiles={milesByWater(entry.spot, launch)}
            onPress={() => navigation.navigate('SpotDetail', { spotId: entry.spot.id })}
          />
        ))}
      </Card>
      <LastUpdated standing={standing} />
    </>
  );
};

export default LaunchSpots;
