import { tallyOf } from '@grassline/rules/patterns';
import { speciesName } from '@grassline/rules/species';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import FishPlate from '../../../components/art/FishPlate.jsx';
import SpotSearch from '../../../components/log/SpotSearch.jsx';
import Chip from '../../../components/ui/Chip.jsx';
import ChoiceRow from '../../../components/ui/ChoiceRow.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { COLUMN, SPACE } from '../../../config/theme.js';
import { catchCount } from '../../../wording/logWords.js';
import DateFilter from './date-filter.jsx';

const SpeciesChoices = ({ catches, chosen, onChoose }) => (
  <>
    <ChoiceRow title="All species" isChosen={!chosen} onPress={() => onChoose(undefined)} />
    {tallyOf(catches, 'species').map(({ key: species, count }) => (
      <ChoiceRow
        key={species}
        leading={<FishPlate species={species} widthPt={72} />}
        title={speciesName(species)}
        detail={catchCount(count)}
        isChosen={species === chosen}
        onPress={() => onChoose(species)}
      />
    ))}
  </>
);

const SpotChoices = ({ catches, atlas, chosen, onChoose }) => {
  const counts = new Map(tallyOf(catches, 'spot_id').map(({ key, count }) => [key, count]));
  return (
    <SpotSearch
      spots={[...counts.keys()].flatMap((id) => atlas.spot(id) ?? [])}
      rowOf={({ id }) => ({
        detail: catchCount(counts.get(id)),
        isChosen: id === chosen,
        onPress: () => onChoose(id),
      })}
    >
      <ChoiceRow title="All spots" isChosen={!chosen} onPress={() => onChoose(undefined)} />
    </SpotSearch>
  );
};

/** @param {{ catches: object[], atlas: object, filters: object, onChange: (filters: object) => void }} props */
const CatchFilters = ({ catches, atlas, filters: { species, spotId, dates }, onChange }) => {
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const choose = (name) => (value) => {
    onChange({ [name]: value });
    close();
  };
  const chosenNames = {
    Species: species && speciesName(species),
    Spot: spotId && (atlas.spot(spotId)?.name ?? 'One spot'),
    Date: dates?.label,
  };

  return (
    <View style={COLUMN}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {Object.entries(chosenNames).map(([name, chosen]) => (
          <Chip
            key={name}
            label={chosen || name}
            aria-label={chosen ? `${name}: ${chosen}` : name}
            trailingIcon="chevron-down"
            isSelected={Boolean(chosen)}
            onPress={() => setOpen(name)}
          />
        ))}
      </ScrollView>
      <Sheet isOpen={open === 'Species'} title="Species" onClose={close}>
        <SpeciesChoices catches={catches} chosen={species} onChoose={choose('species')} />
      </Sheet>
      <Sheet isOpen={open === 'Spot'} title="Spot" onClose={close}>
        <SpotChoices catches={catches} atlas={atlas} chosen={spotId} onChoose={choose('spotId')} />
      </Sheet>
      {open === 'Date' && <DateFilter dates={dates} onChoose={choose('dates')} onClose={close} />}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});

export default CatchFilters;
