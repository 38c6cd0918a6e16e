import { joinFacts } from '@grassline/rules/wording';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme.js';
import { catchCount, tripDay, tripHours } from '../../wording/logWords.js';
import Card from '../ui/Card.jsx';
import Tag from '../ui/Tag.jsx';
import Type from '../ui/Type.jsx';
import Bag from './Bag.jsx';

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
    <Bag catches={catches} mostSpecies={SPECIES_SHOWN} />
  </Card>
);

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.md },
});

export default TripCard;
