import { joinFacts } from '@grassline/rules/wording';
import { describeSource } from '../../wording/accessWords.js';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';
import Notice from '../ui/Notice.jsx';
import Type from '../ui/Type.jsx';

/** Says nothing of an amenity that the source does not record. */
const describeAmenity = (name, isPresent) =>
  isPresent === false ? `No ${name.toLowerCase()}` : isPresent && name;

/** @param {{ shore: object | null }} props - a spot's `shore` */
const OnFootCard = ({ shore }) => (
  <Card title="On foot">
    {shore ? (
      <>
        <ListRow
          icon="walk-outline"
          title={shore.via}
          detail={joinFacts([
            describeAmenity('Parking', shore.parking),
            describeAmenity('Restrooms', shore.restrooms),
            shore.hours,
          ])}
        />
        {shore.rules.map((rule) => (
          <Notice key={rule} text={rule} />
        ))}
        <Type variant="caption" tone="muted">
          {describeSource(shore)}
        </Type>
      </>
    ) : (
      <Type tone="muted">No open public access from land is on record.</Type>
    )}
  </Card>
);

export default OnFootCard;
