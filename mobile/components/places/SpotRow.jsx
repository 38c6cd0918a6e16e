import { mayRunDry, SPOT_TYPES } from '@grassline/rules/spots';
import { formatMiles, joinFacts } from '@grassline/rules/wording';
import { accessName, SHELTER_NAMES } from '../../wording/spotWords.js';
import ListRow from '../ui/ListRow.jsx';
import ScoreBadge from '../ui/ScoreBadge.jsx';

/**
 * @param {object} props
 * @param {ReturnType<import('@grassline/rules/spots').rankSpots>[number]} props.entry
 * @param {number} [props.distanceMiles]
 * @param {() => void} props.onPress
 */
const SpotRow = ({ entry: { spot, score, shelter, tide }, distanceMiles = null, onPress }) => (
  <ListRow
    leading={<ScoreBadge score={score} />}
    title={spot.name}
    detail={joinFacts([
      SPOT_TYPES[spot.type].name,
      accessName(spot),
      SHELTER_NAMES[shelter],
      tide && mayRunDry(spot, tide) && 'Very low water',
    ])}
    value={distanceMiles !== null && formatMiles(distanceMiles)}
    onPress={onPress}
  />
);

export default SpotRow;
