import { toIso } from '@grassline/rules/time';
import { useState } from 'react';
import { describeWhen } from '../../wording/logWords.js';
import DateTimeSheet from '../ui/DateTimeSheet.jsx';
import SelectField from '../ui/SelectField.jsx';

/**
 * A date and time in a form. Other props go to the SelectField.
 *
 * @param {object} props
 * @param {string | null} props.time - ISO
 * @param {string} [props.blankText] - stands for a null time
 * @param {number} [props.suggestedMs] - where the choice starts from a null time
 * @param {string} props.today
 * @param {(time: string) => void} props.onChange
 */
const MomentField = ({ label, time, blankText, suggestedMs, today, onChange, ...field }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        icon="time-outline"
        value={time ? describeWhen(time, today) : blankText}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <DateTimeSheet
          title={label}
          chosenMs={time && Date.parse(time)}
          suggestedMs={suggestedMs}
          onPick={(atMs) => onChange(toIso(atMs))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default MomentField;
