import { tallyOf } from '@grassline/rules/patterns';
import { speciesName } from '@grassline/rules/species';
import { StyleSheet, View } from 'react-native';
import FishPlate from '../art/FishPlate.jsx';
import Type from '../ui/Type.jsx';

/** How many of each species some catches hold, commonest first. */
const Bag = ({ catches, mostSpecies = Infinity }) =>
  catches.length > 0 && (
    <View style={styles.bag}>
      {tallyOf(catches, 'species')
        .slice(0, mostSpecies)
        .map(({ key: species, count }) => (
          <View key={species} style={styles.place}>
            <FishPlate species={species} widthPt={72} style={styles.plate}>
              <Type variant="tag" isCentered maxFontSizeMultiplier={1.2}>
                {count} {speciesName(species)}
              </Type>
            </FishPlate>
          </View>
        ))}
    </View>
  );

const styles = StyleSheet.create({
  bag: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  place: { width: '33.33%', padding: 3 },
  plate: { flexGrow: 1 },
});

export default Bag;
