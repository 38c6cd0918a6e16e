import { moonPhaseName } from '@grassline/rules/sky';
import {
  formatFeet,
  formatWind,
  joinFacts,
  LIGHT_NAMES,
  NOT_RECORDED,
  SOLUNAR_NAMES,
  TIDE_PHASE_NAMES,
} from '@grassline/rules/wording';
import MoonDisc from '../sky/MoonDisc.jsx';
import ListRow from '../ui/ListRow.jsx';
import TileGrid from '../ui/TileGrid.jsx';

/** The tide, weather and moon at the moment of a catch. */
const ConditionsTiles = ({ conditions }) => {
  const { tide_ft: tideFt, air_f: airF, moon_phase: moonPhase, solunar } = conditions;
  return (
    <>
      <TileGrid
        tiles={[
          {
            label: 'Tide',
            icon: 'water-outline',
            value: tideFt === null ? NOT_RECORDED : formatFeet(tideFt),
            detail: TIDE_PHASE_NAMES[conditions.tide_phase] ?? 'No station nearby',
          },
          {
            label: 'Wind',
            icon: 'flag-outline',
            value: conditions.wind_mph === null ? NOT_RECORDED : formatWind(conditions),
            detail: airF === null ? 'Air not recorded' : `Air ${Math.round(airF)}°F`,
          },
        ]}
      />
      <ListRow
        leading={<MoonDisc phase={moonPhase} sizePt={40} />}
        title={moonPhaseName(moonPhase)}
        detail={joinFacts([
          solunar === 'none' ? 'No feeding period' : SOLUNAR_NAMES[solunar],
          conditions.light !== 'day' && LIGHT_NAMES[conditions.light],
        ])}
      />
    </>
  );
};

export default ConditionsTiles;
