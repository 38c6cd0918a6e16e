import { range } from 'es-toolkit/math/range';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { path } from './fish/outline.js';

const WIDTH = 1600;
const HEIGHT_PT = 64;
const BLADE_GAP = 11;

const bladesOf = (offset, tallest) =>
  range(offset, WIDTH, BLADE_GAP)
    .map((x) => {
      const height = tallest * (0.62 + 0.2 * Math.sin(x * 0.9) + 0.18 * Math.sin(x / 31));
      const lean = 7 + 6 * Math.sin(x * 0.37);
      return path`M${x},${HEIGHT_PT}q-2,${-height / 2} ${lean},${-height}q${3 - lean},${height / 2} ${5 - lean},${height}Z`;
    })
    .join('');

/** A bed of grass along the bottom of its parent. */
const Seagrass = () => (
  <View aria-hidden style={styles.bed}>
    <Svg
      width="100%"
      height={HEIGHT_PT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT_PT}`}
      preserveAspectRatio="xMidYMin slice"
    >
      <Path d={bladesOf(0, HEIGHT_PT)} fill="#4FA583" fillOpacity={0.35} />
      <Path d={bladesOf(5, HEIGHT_PT * 0.65)} fill="#2E8560" fillOpacity={0.75} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  bed: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});

export default memo(Seagrass);
