import { speciesName } from '@grassline/rules/species';
import FishPlate from '../art/FishPlate.jsx';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';

/** @param {{ lureAdvice: { species: string, advice: string }[] }} props */
const LureCard = ({ lureAdvice }) => (
  <Card title="What to throw">
    {lureAdvice.map(({ species, advice }) => (
      <ListRow
        key={species}
        leading={<FishPlate species={species} widthPt={64} />}
        title={speciesName(species)}
        detail={advice}
      />
    ))}
  </Card>
);

export default LureCard;
