import { dayBounds } from '@grassline/rules/time';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import Type from '../ui/Type.jsx';
import TideCurve from './TideCurve.jsx';

/**
 * One day's tide, leading on to its station. `markMs` and `highlight` go to the TideCurve.
 * @param {{ station: object, date: string, story?: string, onOpenStation: () => void }} props
 */
const TideCard = ({ station, date, story, onOpenStation, ...rest }) => (
  <Card title="The tide">
    <TideCurve stationId={station.id} {...dayBounds(date)} {...rest} />
    {Boolean(story) && <Type>{story}</Type>}
    <ListRow
      icon="water-outline"
      title={`${station.name} tide station`}
      detail="Predicted heights for 48 hours"
      onPress={onOpenStation}
    />
  </Card>
);

export default TideCard;
