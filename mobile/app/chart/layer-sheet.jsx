import { SAFETY_NOTICE } from '@grassline/rules/wording';
import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { describeLayer, LAYERS } from '../../components/chart/layers.js';
import ScoreRamp from '../../components/chart/ScoreRamp.jsx';
import Swatch from '../../components/chart/Swatch.jsx';
import ChoiceRow from '../../components/ui/ChoiceRow.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import TapButton from '../../components/ui/TapButton.jsx';
import Type from '../../components/ui/Type.jsx';
import { layersChosen } from '../../store/preferences.js';

const LEGEND_TITLE = 'Legend and credits';

const KEY = [
  ['built', 'Pier, bridge, jetty or reef', 'Far out, one square shows the best of its neighbors'],
  ['bank', 'Outlined shore', 'Close in, a bank that you can walk to'],
  ['unscored', 'Gray', 'No current score, or not recommended, like a ruined pier'],
  ['closedWater', 'Closed water', 'Tap it for the rule'],
  ['home', 'Home water', 'Set on a spot’s own screen'],
  ['continuousGrass', 'Continuous seagrass'],
  ['patchyGrass', 'Patchy seagrass'],
];

const CREDITS =
  'Coast © OpenStreetMap contributors (ODbL) and the Digital Chart of the World. Place names: USGS. Tides: NOAA. Habitat, reefs and launches: the Florida Fish and Wildlife Conservation Commission and the Southwest Florida Water Management District.';

const Note = (props) => <Type variant="detail" tone="muted" {...props} />;

const Legend = () => (
  <>
    <ScoreRamp />
    <Note>
      The greener a spot, the better the bite. Paler water is near the shore, and says nothing of
      depth.
    </Note>
    {KEY.map(([kind, title, detail]) => (
      <ListRow key={kind} leading={<Swatch kind={kind} />} title={title} detail={detail} />
    ))}
    <Note>
      The hour strip’s bars are the typical score of the spots shown. Under them, the line is the
      best window and the dot is now.
    </Note>
    <Note>{CREDITS}</Note>
    <Notice text={SAFETY_NOTICE} />
  </>
);

/**
 * The layers to turn on, and a step further the chart's legend and credits.
 * @param {{ layers: string[], region: string, onClose: () => void }} props
 */
const LayerSheet = ({ layers, region, onClose }) => {
  const dispatch = useDispatch();
  const [wantsLegend, setWantsLegend] = useState(false);
  if (wantsLegend) {
    return (
      <Sheet isOpen title={LEGEND_TITLE} onClose={onClose}>
        <Legend />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title="Layers" onClose={onClose}>
      {Object.entries(LAYERS).map(([layer, { name, swatch }]) => (
        <ChoiceRow
          key={layer}
          role="checkbox"
          leading={<Swatch kind={swatch} />}
          title={name}
          detail={describeLayer(layer, region)}
          isChosen={layers.includes(layer)}
          onPress={() => dispatch(layersChosen(xor(layers, [layer])))}
        />
      ))}
      <TapButton variant="tinted" label={LEGEND_TITLE} onPress={() => setWantsLegend(true)} />
    </Sheet>
  );
};

export default LayerSheet;
