import { tallyOf } from '@grassline/rules/patterns';
import { speciesName } from '@grassline/rules/species';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { joinFacts } from '../places/spotWords.js';
import Card from '../ui/Card.jsx';
import Tag from '../ui/Tag.jsx';
import Type from '../ui/Type.jsx';
import FishPlate from './FishPlate.jsx';
import { catchCount, tripDay, tripHours } from './logWords.js';

const SPECIES_SHOWN = 3;

/** @param {{ trip: object, catches: object[], boat: object | null, spots: object[], today: string }} props */
const TripCard = ({ trip, catches, boat, spots, today, onPress }) => (
  <Card
    title={tripDay(trip, today)}
    aside={
      <>
        {!trip.ended_at && <Tag label="Under way" tone="success" />}
        <Type variant="strong" tone="link">
          {catchCount(catches.length)}
        </Type>
      </>
    }
    onPress={onPress}
    style={styles.card}
  >
    <View>
      {spots.length > 0 && (
        <Type variant="label" numberOfLines={2}>
          {joinFacts(spots.map(({ name }) => name))}
        </Type>
      )}
      <Type variant="detail" tone="muted">
        {joinFacts([tripHours(trip, today), boat?.name])}
      </Type>
    </View>
    {catches.length > 0 && (
      <View style={styles.bag}>
        {tallyOf(catches, 'species')
          .slice(0, SPECIES_SHOWN)
          .map(({ key: species, count }) => (
            <FishPlate key={species} species={species} widthPt={72} style={styles.plate}>
              <Type variant="tag" numberOfLines={1}>
                {count} {speciesName(species)}
              </Type>
            </FishPlate>
          ))}
      </View>
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
  bag: { flexDirection: 'row', gap: 6 },
  plate: { flex: 1, maxWidth: '33%' },
});

export default TripCard;
