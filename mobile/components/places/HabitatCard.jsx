import { countOf } from '@grassline/rules/wording';
import { NO_SURVEY } from '../chart/layers.js';
import Card from '../ui/Card.jsx';
import ListRow from '../ui/ListRow.jsx';

const surveyed = (amount, year, describe) => {
  if (amount === null) return { detail: NO_SURVEY };
  return { value: amount > 0 ? describe(amount) : 'None mapped', detail: `${year} survey` };
};

/** @param {{ spot: object }} props */
const HabitatCard = ({ spot }) => (
  <Card title="Habitat">
    <ListRow
      icon="leaf-outline"
      title="Seagrass"
      {...surveyed(spot.grass_pct, spot.grass_year, (pct) => `${pct}% cover`)}
    />
    <ListRow
      icon="egg-outline"
      title="Oyster beds"
      {...surveyed(spot.oyster_acres, spot.oyster_year, (acres) => countOf(acres, 'acre'))}
    />
    {spot.mangroves && <ListRow icon="git-network-outline" title="Mangrove shore" />}
  </Card>
);

export default HabitatCard;
