import { tideTable } from '@grassline/chart/stations.js';
import { bitingSpecies } from '@grassline/rules/species';
import { suitsAccess } from '@grassline/rules/spots';
import { monthOf } from '@grassline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import ByBoatCard from '../../components/places/ByBoatCard.jsx';
import HabitatCard from '../../components/places/HabitatCard.jsx';
import OnFootCard from '../../components/places/OnFootCard.jsx';
import TideCard from '../../components/tides/TideCard.jsx';
import SpeciesCard from '../../components/today/SpeciesCard.jsx';
import { launchById } from '../../services/launches.js';
import { selectNowMs } from '../../store/lifecycle.js';
import { selectAccess } from '../../store/preferences.js';
import SpotCatches from '../log/spot-catches.jsx';

/**
 * The cards of a spot's screen that don't change with the hour.
 * @param {{ spot: object, date: string, window: { startMs: number, endMs: number } | null }} props
 */
const SpotGuide = ({ spot, date, window }) => {
  const navigation = useNavigation();
  const nowMs = useSelector(selectNowMs);
  const access = useSelector(selectAccess);
  const station = tideTable.station(spot.nearest_station_id);
  const month = monthOf(date);
  const biting = bitingSpecies(spot.species, month);

  return (
    <>
      {(spot.shore_access || access === 'shore') && (
        <OnFootCard shore={spot.shore_access ? spot.shore : null} />
      )}
      {suitsAccess(spot, 'boat') && (
        <ByBoatCard
          launches={spot.launches.map(({ id, miles }) => ({ ...launchById(id), miles }))}
          depthFt={spot.depth_ft}
          onOpenLaunch={(launchId) => navigation.navigate('Launch', { launchId })}
        />
      )}
      <SpeciesCard
        codes={biting}
        month={month}
        story={biting.length === 0 && 'This is a slow month for the fish that use this spot.'}
      />
      <SpotCatches spotId={spot.id} />
      <TideCard
        station={station}
        date={date}
        nowMs={nowMs}
        window={window}
        onOpenStation={() => navigation.navigate('TideStation', { stationId: station.id })}
      />
      <HabitatCard spot={spot} />
    </>
  );
};

export default memo(SpotGuide);
