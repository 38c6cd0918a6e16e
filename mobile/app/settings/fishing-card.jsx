import { REGIONS } from '@grassline/rules/regions';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../components/ui/Card.jsx';
import FieldFrame from '../../components/ui/FieldFrame.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Segments from '../../components/ui/Segments.jsx';
import { ACCESS_OPTIONS } from '../../config/access.js';
import { accessChosen, selectAccess, selectRegion } from '../../store/preferences.js';
import RegionSheet from '../shared/region-sheet.jsx';

const ACCESS_LABEL = 'I fish from';

const FishingCard = () => {
  const dispatch = useDispatch();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  return (
    <Card title="Your fishing">
      <ListRow
        icon="map-outline"
        title="Region"
        value={REGIONS[useSelector(selectRegion)].name}
        onPress={() => setIsChoosingRegion(true)}
      />
      <FieldFrame label={ACCESS_LABEL} hint="The chart and best spots keep to water you can reach.">
        <Segments
          label={ACCESS_LABEL}
          options={ACCESS_OPTIONS}
          value={useSelector(selectAccess)}
          onChange={(access) => dispatch(accessChosen(access))}
        />
      </FieldFrame>
      <RegionSheet isOpen={isChoosingRegion} onClose={() => setIsChoosingRegion(false)} />
    </Card>
  );
};

export default FishingCard;
