import { useState } from 'react';
import ZoomButtons from '../../components/chart/ZoomButtons.jsx';
import IconButton from '../../components/ui/IconButton.jsx';
import LayerSheet from './layer-sheet.jsx';

/** The round buttons on the chart. With the list always beside it, zoom takes that button's place. */
const ChartButtons = ({ chartRef, layers, region, onOpenList, onLocate }) => {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <IconButton
        isFloating
        icon="layers-outline"
        label="Layers and legend"
        onPress={() => setIsChoosing(true)}
      />
      {onOpenList && (
        <IconButton isFloating icon="list-outline" label="Best spots" onPress={onOpenList} />
      )}
      <IconButton isFloating icon="locate-outline" label="My location" onPress={onLocate} />
      {!onOpenList && <ZoomButtons chartRef={chartRef} />}
      {isChoosing && (
        <LayerSheet layers={layers} region={region} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
};

export default ChartButtons;
