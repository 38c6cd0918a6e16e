import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

/**
 * A ListRow that is chosen or not.
 * @param {{ role?: keyof MARKS, isChosen: boolean }} props
 */
const ChoiceRow = ({ role = 'radio', isChosen, ...rest }) => (
  <ListRow
    role={role}
    aria-checked={isChosen}
    trailing={
      <Icon
        name={MARKS[role][isChosen ? 'on' : 'off']}
        size={26}
        tone={isChosen ? 'link' : 'fieldBorder'}
      />
    }
    {...rest}
  />
);

export default ChoiceRow;
