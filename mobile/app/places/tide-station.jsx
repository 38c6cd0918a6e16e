import { tideTable } from '@grassline/chart/stations.js';
import { markersBetween } from '@grassline/rules/tides';
import { dateOf, DAY_MS, dayBounds, formatRelativeDate } from '@grassline/rules/time';
import { formatFeet, joinFacts } from '@grassline/rules/wording';
import { useSelector } from 'react-redux';
import KeyFigures from '../../components/places/KeyFigures.jsx';
import PlacePage from '../../components/places/PlacePage.jsx';
import SkyCard from '../../components/sky/SkyCard.jsx';
import TideCurve from '../../components/tides/TideCurve.jsx';
import { tideFigures } from '../../components/tides/tideFigures.js';
import Card from '../../components/ui/Card.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Type from '../../components/ui/Type.jsx';
import { selectChosenDate } from '../../store/forecast/index.js';
import { selectNowMs, selectToday } from '../../store/lifecycle.js';
import { selectHasPro } from '../../store/session/index.js';
import { TURN_NAMES } from '../../wording/tideWords.js';
import { describeTime } from '../../wording/timeWords.js';
import DayPicker from '../shared/day-picker.jsx';
import UnknownPlace from './unknown-place.jsx';

const SPAN_MS = 2 * DAY_MS;
const TURN_ICONS = { high: 'arrow-up-circle', low: 'arrow-down-circle-outline' };

const TideStation = ({ route, navigation }) => {
  const nowMs = useSelector(selectNowMs);
  const today = useSelector(selectToday);
  const date = useSelector(selectChosenDate);
  const hasPro = useSelector(selectHasPro);

  const station = tideTable.station(route.params.stationId);
  if (!station) return <UnknownPlace kind="Tide station" />;

  const { startMs } = dayBounds(date);
  const endMs = startMs + SPAN_MS;
  const turns = markersBetween(tideTable.curve(station.id, startMs, endMs), startMs, endMs);

  return (
    <PlacePage
      chart={{ position: station }}
      name={station.name}
      icon="water-outline"
      facts={joinFacts([station.context, `NOAA tide station ${station.id}`])}
      onBack={navigation.goBack}
    >
      <KeyFigures figures={Object.values(tideFigures(station.id, nowMs))} />
      <Card title="48 hours" aside={hasPro && <DayPicker />}>
        <TideCurve
          isInteractive
          stationId={station.id}
          startMs={startMs}
          endMs={endMs}
          markMs={nowMs}
          heightPt={220}
        />
        <Type variant="caption" tone="muted">
          Touch the curve to read any time. Nights are shaded.
        </Type>
      </Card>
      <Card title="Highs and lows">
        {turns.map(({ atMs, kind, heightFt }) => (
          <ListRow
            key={atMs}
            accessible
            icon={TURN_ICONS[kind]}
            title={`${TURN_NAMES[kind]} at ${describeTime(atMs)}`}
            detail={formatRelativeDate(dateOf(atMs), today, 'weekday')}
            value={formatFeet(heightFt)}
          />
        ))}
        <Type variant="caption" tone="muted">
          Predicted feet above mean lower low water, from NOAA’s constants. Wind can hold the real
          water well above or below them.
        </Type>
      </Card>
      <SkyCard position={station} date={date} />
    </PlacePage>
  );
};

export default TideStation;
