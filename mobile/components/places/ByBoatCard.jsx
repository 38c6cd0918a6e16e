import { countOf, formatFeet, formatMiles, joinFacts } from '@grassline/rules/wording';
import { describeSource, LAUNCH_KINDS } from '../../wording/accessWords.js';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import Tag from '../ui/Tag.jsx';
import Type from '../ui/Type.jsx';

/**
 * @param {object} props
 * @param {object[]} props.launches - the nearest, each with its `miles` by water
 * @param {number | null} props.depthFt
 * @param {(launchId: string) => void} props.onOpenLaunch
 */
const ByBoatCard = ({ launches, depthFt, onOpenLaunch }) => (
  <Card
    title="By boat"
    aside={
      depthFt !== null && <Tag tone="link" label={`Typical depth ${formatFeet(depthFt, 0)}`} />
    }
  >
    {launches.map(({ id, name, kind, lanes, hours, fee, miles }) => (
      <ListRow
        key={id}
        title={name}
        detail={joinFacts([LAUNCH_KINDS[kind].name, lanes && countOf(lanes, 'lane'), hours, fee])}
        value={formatMiles(miles)}
        onPress={() => onOpenLaunch(id)}
      />
    ))}
    {launches.length > 0 ? (
      <Type variant="caption" tone="muted">
        Miles are by water. {describeSource(launches[0])}
      </Type>
    ) : (
      <Type tone="muted">No public launch within reach is on record.</Type>
    )}
  </Card>
);

export default ByBoatCard;
