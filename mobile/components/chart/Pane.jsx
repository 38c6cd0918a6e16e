import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { OWN_LAYER, OWN_LAYOUT } from './browserHints.js';

/**
 * One of the chart's stacked Svgs, the size of the screen plus the plan's margin. A change inside
 * an Svg repaints all of it, so what changes by the hour has one to itself.
 *
 * @param {{ plan: object, units: 'metres' | 'points' }} props
 */
const Pane = ({ plan: { size, marginPt, box }, units, testID, children }) => {
  const width = size.width + 2 * marginPt;
  const height = size.height + 2 * marginPt;
  const viewBox =
    units === 'metres'
      ? [box[0], box[1], box[2] - box[0], box[3] - box[1]]
      : [-marginPt, -marginPt, width, height];
  return (
    <View testID={testID} style={[styles.pane, { left: -marginPt, top: -marginPt, width, height }]}>
      <Svg width={width} height={height} viewBox={viewBox.join(' ')}>
        {children}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { position: 'absolute', ...OWN_LAYER, ...OWN_LAYOUT },
});

export default Pane;
