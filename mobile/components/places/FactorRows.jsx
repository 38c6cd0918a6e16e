import { explainWeight, FACTOR_MAXIMUMS } from '@grassline/rules/scoring';
import { MOON_EVENTS } from '@grassline/rules/sky';
import { bitingSpecies } from '@grassline/rules/species';
import { shelterOf } from '@grassline/rules/spots';
import {
  formatFeet,
  formatWind,
  LIGHT_NAMES,
  SOLUNAR_NAMES,
  TIDE_PHASE_NAMES,
} from '@grassline/rules/wording';
import { StyleSheet, View } from 'react-native';
import FillBar from '../ui/FillBar.jsx';
import Type from '../ui/Type.jsx';

const describeFlow = ({ phase, rate_ft_h: rateFtPerHour, height_ft: heightFt }) =>
  phase === 'slack'
    ? `${TIDE_PHASE_NAMES.slack}, ${formatFeet(heightFt)}`
    : `${TIDE_PHASE_NAMES[phase]} ${formatFeet(rateFtPerHour, 2)}/h`;

const causesOf = ({ spot, view, month, breakdown: { moonEvent, light, personalWeight } }) => {
  const weather = view.weatherOf(spot.id);
  const wind = [formatWind(weather), shelterOf(spot, weather)].filter(Boolean).join(', ');
  const biting = `${bitingSpecies(spot.species, month).length} of ${spot.species.length} biting`;
  return [
    { factor: 'tide', name: 'Tide', cause: describeFlow(view.tideOf(spot.id)) },
    { factor: 'wind', name: 'Wind', cause: wind },
    {
      factor: 'solunar',
      name: 'Solunar',
      cause: MOON_EVENTS[moonEvent]?.label ?? SOLUNAR_NAMES.none,
    },
    { factor: 'season', name: 'Season', cause: biting },
    { factor: 'light', name: 'Light', cause: LIGHT_NAMES[light] },
    ...(personalWeight
      ? [{ factor: 'personal', name: 'Your log', cause: explainWeight(personalWeight) }]
      : []),
  ];
};

const FactorRow = ({ name, cause, points, maximum }) => (
  <View
    accessible
    role="img"
    aria-label={`${name}: ${cause}. ${points} of ${maximum} points`}
    style={styles.row}
  >
    <Type variant="label" style={styles.name}>
      {name}
    </Type>
    <Type variant="detail" tone="muted" style={styles.cause}>
      {cause}
    </Type>
    <FillBar share={points / maximum} style={styles.bar} />
    <Type variant="detail" tone="muted" style={styles.points}>
      <Type variant="label">{points}</Type>/{maximum}
    </Type>
  </View>
);

/**
 * The points that make up a spot's score in one hour, each beside the real value behind it.
 *
 * @param {object} props
 * @param {object} props.spot
 * @param {import('@grassline/rules/forecast').ForecastView} props.view
 * @param {object} props.breakdown - from the forecast's `breakdownOf`
 * @param {number} props.month
 */
const FactorRows = (props) =>
  causesOf(props).map(({ factor, ...words }) => (
    <FactorRow
      key={factor}
      {...words}
      points={props.breakdown.factors[factor]}
      maximum={FACTOR_MAXIMUMS[factor]}
    />
  ));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { minWidth: 54 },
  cause: { flex: 5 },
  bar: { flex: 2 },
  points: { minWidth: 38, textAlign: 'right' },
});

export default FactorRows;
