import { useNavigation } from '@react-navigation/native';
import SpotRow from '../../components/places/SpotRow.jsx';

/**
 * Scored spots, each of which opens on the hour that it was scored for.
 *
 * @param {object} props
 * @param {object[]} props.entries - as `rankSpots` gives them
 * @param {import('@grassline/rules/forecast').ForecastView} [props.view]
 * @param {(spot: object) => number | undefined} [props.milesTo]
 */
const SpotRows = ({ entries, view, milesTo }) => {
  const navigation = useNavigation();
  return entries.map((entry) => (
    <SpotRow
      key={entry.spot.id}
      entry={entry}
      distanceMiles={milesTo?.(entry.spot)}
      onPress={() =>
        navigation.navigate('SpotDetail', { spotId: entry.spot.id, slotMs: view?.startMs })
      }
    />
  ));
};

export default SpotRows;
