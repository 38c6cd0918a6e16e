import { SAFETY_NOTICE } from '@grassline/rules/wording';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { describeLayer, LAYERS } from '../../components/chart/layers.js';
import ScoreRamp from '../../components/chart/ScoreRamp.jsx';
import Swatch from '../../components/chart/Swatch.jsx';
import ChoiceRow from '../../components/ui/ChoiceRow.jsx';
import ListRow from '../../components/ui/ListRow.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Type from '../../components/ui/Type.jsx';
import { SPACE } from '../../config/theme.js';
import { layersChosen } from '../../store/preferences.js';
import { toggled } from './useSpotFilters.js';

const KEY = [
  ['built', 'Pier, bridge, jetty or reef', 'Far out, one square shows the best of its neighbours'],
  ['unscored', 'Grey', 'No current score, or not recommended, like a ruined pier'],
  ['closedWater', 'Closed water', 'Tap it for the rule'],
  ['home', 'Home water', 'Set on a spot’s own screen'],
  ['continuousGrass', 'Continuous seagrass'],
  ['patchyGrass', 'Patchy seagrass'],
];

const CREDITS =
  'Coast © OpenStreetMap contributors (ODbL) and the Digital Chart of the World. Place names: USGS. Tides: NOAA. Habitat, reefs and launches: the Florida Fish and Wildlife Conservation Commission and the Southwest Florida Water Management District.';

const Heading = (props) => <Type variant="cardTitle" isHeading style={styles.heading} {...props} />;

/**
 * The layers to turn on, then the chart's legend and credits.
 * @param {{ layers: string[], region: string, onClose: () => void }} props
 */
const LayerSheet = ({ layers, region, onClose }) => {
  const dispatch = useDispatch();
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
          onPress={() => dispatch(layersChosen(toggled(layers, layer)))}
        />
      ))}

      <Heading>Legend</Heading>
      <ScoreRamp />
      <Type variant="detail" tone="muted">
        The greener a spot, the better the bite. Paler water is near the shore, and says nothing of
        depth.
      </Type>
      {KEY.map(([kind, title, detail]) => (
        <ListRow key={kind} leading={<Swatch kind={kind} />} title={title} detail={detail} />
      ))}

      <Heading>Credits</Heading>
      <Type variant="detail" tone="muted">
        {CREDITS}
      </Type>
      <Type variant="detail" tone="muted">
        {SAFETY_NOTICE}
      </Type>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.sm },
});

export default LayerSheet;
