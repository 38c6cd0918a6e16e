import { REGIONS } from '@grassline/rules/regions';
import { shelterOf } from '@grassline/rules/spots';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectHomeSpotIds, selectLogStatus } from '../../store/logbook/index.js';
import { describeSpan } from '../../wording/timeWords.js';
import SpotRows from '../shared/spot-rows.jsx';

// Not `rankSpots`, which would leave out a home water that is closed or has no score.
const entryFor = (spot, view) => {
  const score = view?.scoreOf(spot.id) ?? null;
  if (score === null) return { spot, score };
  const shelter = shelterOf(spot, view.weatherOf(spot.id));
  return { spot, score, shelter, tide: view.tideOf(spot.id) };
};

/**
 * The angler's home waters in a region, or the prompt to pick one.
 * @param {{ region: string, atlas: object, view?: import('@grassline/rules/forecast').ForecastView }} props
 */
const HomeWaters = ({ region, atlas, view }) => {
  const navigation = useNavigation();
  const spots = useSelector(selectHomeSpotIds).map(atlas.spot).filter(Boolean);
  const isLogRead = useSelector(selectLogStatus) === 'loaded';

  if (!isLogRead) return null;
  if (spots.length === 0) {
    return (
      <Card>
        <ListRow
          icon="home-outline"
          title="Pick a home water"
          detail={`Choose a ${REGIONS[region].name} spot on the chart, and the window is timed for where you fish.`}
          onPress={() => navigation.navigate('Chart')}
        />
      </Card>
    );
  }

  const entries = spots.map((spot) => entryFor(spot, view)).sort((a, b) => b.score - a.score);
  return (
    <Card
      title="Home waters"
      aside={
        <Type variant="detail" tone="muted">
          {view && describeSpan(view)}
        </Type>
      }
    >
      <SpotRows entries={entries} view={view} />
    </Card>
  );
};

export default HomeWaters;
