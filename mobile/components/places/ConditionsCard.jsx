import { mayRunDry, shelterOf } from '@grassline/rules/spots';
import { formatFeet, formatWind, TIDE_PHASE_NAMES } from '@grassline/rules/wording';
import { SHELTER_NAMES } from '../../wording/spotWords.js';
import { describeAir, describeChance, describeGusts } from '../../wording/weatherWords.js';
import Card from '../ui/Card.jsx';
import Notice from '../ui/Notice.jsx';
import Tag from '../ui/Tag.jsx';
import TileGrid from '../ui/TileGrid.jsx';

const SHELTER_NOTICES = {
  sheltered: { kind: 'success', text: 'Land close upwind keeps the chop down.' },
  exposed: { kind: 'info', text: 'This wind crosses open water to get here.' },
};

const tilesOf = (tide, weather) => [
  {
    label: 'Tide',
    icon: 'water-outline',
    value: formatFeet(tide.height_ft),
    detail: `${TIDE_PHASE_NAMES[tide.phase]} (predicted)`,
  },
  {
    label: 'Wind',
    icon: 'flag-outline',
    value: formatWind(weather),
    detail: describeGusts(weather),
  },
  { label: 'Air', icon: 'thermometer-outline', value: describeAir(weather) ?? 'Unknown' },
  {
    label: 'Rain',
    icon: 'rainy-outline',
    value: weather.rain_pct === null ? 'Unknown' : `${Math.round(weather.rain_pct)}%`,
    detail: describeChance('Thunder', weather.thunder_pct),
  },
];

/**
 * What it is like at a spot during one hour.
 * @param {{ title: string, spot: object, view: import('@grassline/rules/forecast').ForecastView, isSample: boolean }} props
 */
const ConditionsCard = ({ title, spot, view, isSample }) => {
  const tide = view.tideOf(spot.id);
  const weather = view.weatherOf(spot.id);
  const shelter = shelterOf(spot, weather);
  return (
    <Card title={title} aside={isSample && <Tag label="Sample" />}>
      <TileGrid tiles={tilesOf(tide, weather)} />
      {shelter && (
        <Notice
          icon="flag-outline"
          lead={`${SHELTER_NAMES[shelter]}.`}
          {...SHELTER_NOTICES[shelter]}
        />
      )}
      {mayRunDry(spot, tide) && (
        <Notice
          kind="warning"
          lead="Very low water."
          text={
            'The predicted tide is below 0\u00A0ft, so this flat may be too thin to float a boat.'
          }
        />
      )}
    </Card>
  );
};

export default ConditionsCard;
