import { joinFacts, NOT_RECORDED } from '@grassline/rules/wording';
import { useSelector } from 'react-redux';
import PlacePage from '../../components/places/PlacePage.jsx';
import Card from '../../components/ui/Card.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Type from '../../components/ui/Type.jsx';
import { useForecast } from '../../hooks/useForecast.js';
import { launchById } from '../../services/launches.js';
import { selectChosenDate, selectChosenSlotMs } from '../../store/forecast/index.js';
import { describeSource, LAUNCH_KINDS } from '../../wording/accessWords.js';
import { shownView } from '../chart/shownView.js';
import AdvisoryBanners from '../shared/advisory-banners.jsx';
import { LastUpdated, StandingNotice } from '../shared/forecast-standing.jsx';
import LaunchSpots from './launch-spots.jsx';
import UnknownPlace from './unknown-place.jsx';

const YES_OR_NO = { true: 'Yes', false: 'No' };
const LONGEST_VALUE = 17;

/** Some hours are a whole sentence, which reads better under its title than squeezed beside it. */
const placed = (text) => (text.length > LONGEST_VALUE ? { detail: text } : { value: text });

const factsOf = (launch) =>
  [
    { icon: 'time-outline', title: 'Hours', value: launch.hours ?? NOT_RECORDED },
    { icon: 'cash-outline', title: 'Fee', value: launch.fee ?? NOT_RECORDED },
    { icon: 'boat-outline', title: 'Lanes', value: launch.lanes?.toString() },
    { icon: 'car-outline', title: 'Trailer spaces', value: launch.trailer_spaces?.toString() },
    { icon: 'body-outline', title: 'Restrooms', value: YES_OR_NO[launch.restrooms] },
  ].filter(({ value }) => value);

const KnownLaunch = ({ launch, onBack }) => {
  const date = useSelector(selectChosenDate);
  const slotMs = useSelector(selectChosenSlotMs);
  const { forecast, ...standing } = useForecast(launch.region, date);
  const view = shownView(forecast, slotMs);
  const kind = LAUNCH_KINDS[launch.kind];
  return (
    <PlacePage
      chart={{ position: launch }}
      name={launch.name}
      icon={kind.icon}
      facts={joinFacts([kind.name, launch.operator])}
      onBack={onBack}
    >
      <AdvisoryBanners region={launch.region} isCompact />
      <Card>
        {factsOf(launch).map(({ value, ...fact }) => (
          <ListRow key={fact.title} accessible {...fact} {...placed(value)} />
        ))}
        <Type variant="caption" tone="muted">
          {describeSource(launch)}
        </Type>
      </Card>
      <StandingNotice standing={standing} />
      <LaunchSpots launch={launch} date={date} view={view} />
      <LastUpdated standing={standing} />
    </PlacePage>
  );
};

const Launch = ({ route, navigation }) => {
  const launch = launchById(route.params.launchId);
  if (!launch) return <UnknownPlace kind="Launch" />;
  return <KnownLaunch launch={launch} onBack={navigation.goBack} />;
};

export default Launch;
