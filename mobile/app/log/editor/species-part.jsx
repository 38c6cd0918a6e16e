import { NAMED_BY_ANGLER } from '@grassline/rules/logbook';
import { likelySpecies } from '@grassline/rules/patterns';
import { SPECIES, speciesName } from '@grassline/rules/species';
import { monthOf } from '@grassline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useState } from 'react';
import { useStore } from 'react-redux';
import SpeciesGrid from '../../../components/log/SpeciesGrid.jsx';
import SpeciesSuggestions from '../../../components/log/SpeciesSuggestions.jsx';
import FieldFrame from '../../../components/ui/FieldFrame.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { useIdentification } from '../../../hooks/useIdentification.js';
import { selectToday } from '../../../store/lifecycle.js';
import { selectCatches } from '../../../store/logbook/index.js';
import FormPart from '../form-part.jsx';

const AT_HAND = 5;
const BY_NAME = [...sortBy(Object.keys(SPECIES), [speciesName]), 'other'];

const likelyIn = (state) =>
  likelySpecies(selectCatches(state), monthOf(selectToday(state))).slice(0, AT_HAND);

const SpeciesPart = ({ form: { values, changes, problems, change } }) => {
  const navigation = useNavigation();
  const store = useStore();
  // Fixed once, so that no tile moves under a thumb.
  const [likely] = useState(() => likelyIn(store.getState()));
  const [picker, setPicker] = useState(null);
  const { species } = values;

  const identification = useIdentification(changes.photo_name ?? null, {
    onFailure: (reason) => !species && navigation.isFocused() && setPicker({ reason }),
  });

  const choose = (code) => {
    if (code !== species) change({ species: code, ...NAMED_BY_ANGLER });
    setPicker(null);
  };

  return (
    <>
      <SpeciesSuggestions
        identification={identification}
        species={species}
        onConfirm={change}
        onUnlock={() => navigation.navigate('Paywall', { feature: 'species' })}
      />
      <FormPart field="species">
        <FieldFrame label="Species" error={problems.species}>
          <SpeciesGrid
            codes={
              !species || likely.includes(species) ? likely : [...likely.slice(0, -1), species]
            }
            chosen={species}
            onChoose={choose}
            onMore={() => setPicker({})}
          />
        </FieldFrame>
      </FormPart>
      <Sheet isOpen={picker !== null} title="Choose the species" onClose={() => setPicker(null)}>
        {picker?.reason && <Notice kind="warning" text={picker.reason} />}
        <SpeciesGrid codes={BY_NAME} chosen={species} onChoose={choose} />
      </Sheet>
    </>
  );
};

export default SpeciesPart;
