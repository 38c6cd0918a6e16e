import { REGIONS } from '@grassline/rules/regions';
import { useDispatch, useSelector } from 'react-redux';
import ChoiceRow from '../../components/ui/ChoiceRow.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import { regionChosen, selectRegion } from '../../store/preferences.js';

/** @param {{ isOpen: boolean, onClose: () => void }} props */
const RegionSheet = ({ isOpen, onClose }) => {
  const dispatch = useDispatch();
  const chosen = useSelector(selectRegion);
  const choose = (region) => {
    dispatch(regionChosen(region));
    onClose();
  };
  return (
    <Sheet isOpen={isOpen} title="Region" onClose={onClose}>
      {Object.entries(REGIONS).map(([region, { name, reach }]) => (
        <ChoiceRow
          key={region}
          title={name}
          detail={reach}
          isChosen={region === chosen}
          onPress={() => choose(region)}
        />
      ))}
    </Sheet>
  );
};

export default RegionSheet;
