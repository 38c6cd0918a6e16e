import { SPECIES } from '@grassline/rules/species';
import { SPOT_TYPES } from '@grassline/rules/spots';
import { countOf } from '@grassline/rules/wording';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/ui/Chip.jsx';
import ChipRow from '../../components/ui/ChipRow.jsx';
import Segments from '../../components/ui/Segments.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { ACCESS_OPTIONS } from '../../config/access.js';
import { SPACE } from '../../config/theme.js';
import { NO_KINDS } from './useSpotFilters.js';

const TYPE_NAMES = Object.entries(SPOT_TYPES).map(([code, { plural }]) => [code, plural]);
const SPECIES_NAMES = Object.entries(SPECIES).map(([code, { name }]) => [code, name]);

const Choices = ({ title, names, chosen, onChange }) => (
  <View style={styles.choices}>
    <Type variant="cardTitle" isHeading>
      {title}
    </Type>
    <ChipRow role="group" aria-label={title} style={styles.chips}>
      {names.map(([code, name]) => (
        <Chip
          key={code}
          role="checkbox"
          label={name}
          isSelected={chosen.includes(code)}
          onPress={() => onChange(xor(chosen, [code]))}
        />
      ))}
    </ChipRow>
  </View>
);

/** The "Filters" chip and the sheet that it opens. Changes apply at once. */
const FilterSheet = ({ filters, spotCount, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const count = filters.types.length + filters.species.length;

  const footer = (
    <View style={styles.footer}>
      <TapButton
        variant="outline"
        label="Clear"
        isDisabled={count === 0}
        onPress={() => onChange(NO_KINDS)}
      />
      <TapButton label={`Show ${countOf(spotCount, 'spot')}`} onPress={close} style={styles.show} />
    </View>
  );

  return (
    <>
      <Chip
        icon="options-outline"
        label={count === 0 ? 'Filters' : `Filters ${count}`}
        isSelected={count > 0}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Filters" onClose={close} footer={footer}>
        <Segments
          label="Access"
          options={ACCESS_OPTIONS}
          value={filters.access}
          onChange={(access) => onChange({ access })}
        />
        <Choices
          title="Type"
          names={TYPE_NAMES}
          chosen={filters.types}
          onChange={(types) => onChange({ types })}
        />
        <Choices
          title="Species"
          names={SPECIES_NAMES}
          chosen={filters.species}
          onChange={(species) => onChange({ species })}
        />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  choices: { marginTop: SPACE.sm },
  chips: { rowGap: 0 },
  footer: { flexDirection: 'row', gap: SPACE.sm },
  show: { flex: 1 },
});

export default FilterSheet;
