import { useNavigation } from '@react-navigation/native';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useEffect, useEffectEvent, useState } from 'react';
import ChoiceRow from '../../components/ui/ChoiceRow.jsx';
import SelectField from '../../components/ui/SelectField.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import { KINDS } from './kinds.js';

/**
 * Chooses one of the angler's trips, boats or gear in a form. Other props go to the SelectField.
 *
 * @param {object} props
 * @param {{ id: string }[]} props.records
 * @param {(record: object) => { title: string, detail?: string }} props.describe
 * @param {string | null} props.chosenId
 * @param {string} props.noneText
 * @param {keyof KINDS} [props.addsKind] - offers to add a record, and then chooses it
 * @param {(id: string | null) => void} props.onChange
 */
const RecordField = ({
  label,
  records,
  describe,
  chosenId,
  noneText,
  addsKind,
  onChange,
  ...field
}) => {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [beforeAdding, setBeforeAdding] = useState(null);
  const chosen = records.find(({ id }) => id === chosenId);

  const choose = (id) => {
    onChange(id);
    setIsOpen(false);
  };
  const add = () => {
    setIsOpen(false);
    setBeforeAdding(records);
    navigation.navigate(KINDS[addsKind].editor);
  };
  const chooseAdded = useEffectEvent(() => {
    const [added] = differenceBy(records, beforeAdding ?? records, ({ id }) => id);
    if (added) onChange(added.id);
    setBeforeAdding(null);
  });
  useEffect(() => navigation.addListener('focus', () => chooseAdded()), [navigation]);

  return (
    <>
      <SelectField
        label={label}
        value={chosen ? describe(chosen).title : noneText}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <Sheet
          isOpen
          title={label}
          onClose={() => setIsOpen(false)}
          footer={
            addsKind && (
              <TapButton
                variant="tinted"
                icon="add"
                label={`Add ${KINDS[addsKind].noun}`}
                onPress={add}
              />
            )
          }
        >
          <ChoiceRow title={noneText} isChosen={!chosen} onPress={() => choose(null)} />
          {records.map((record) => (
            <ChoiceRow
              key={record.id}
              {...describe(record)}
              isChosen={record === chosen}
              onPress={() => choose(record.id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};

export default RecordField;
