import Card from './Card.jsx';
import ListRow from './ListRow.jsx';

/** @param {{ groups: Record<string, object[]> }} props - ListRow props, under each card's title */
const FactCards = ({ groups }) =>
  Object.entries(groups).map(([title, facts]) => (
    <Card key={title} title={title}>
      {facts.map((fact) => (
        <ListRow key={fact.title} {...fact} />
      ))}
    </Card>
  ));

export default FactCards;
