import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCORE_BANDS } from '../../config/scoreBands.js';
import { COLUMN, SPACE } from '../../config/theme.js';
import { useColors } from '../../hooks/useTheme.js';
import DeepWater from '../ui/DeepWater.jsx';

// Wider than any window, which shows as much of it as fits.
const SHORE = { width: 2560, height: 40 };
const WAVE_LENGTH = 160;
const BLADE_GAP = 11;
const [FAR_GRASS, NEAR_GRASS] = SCORE_BANDS.slice(-2).map(({ fill }) => fill);

const repeat = (gap, draw) =>
  Array.from({ length: SHORE.width / gap + 1 }, (_, index) => draw(index)).join('');

const swell = (startX, y) =>
  `M${startX} ${y}${repeat(WAVE_LENGTH, () => 'q40 -10 80 0t80 0')}V${SHORE.height}H${startX}Z`;

const grass = (shift, tallest) =>
  repeat(BLADE_GAP, (index) => {
    const height = Math.round(tallest * (0.7 + 0.3 * Math.sin(index * 2.4 + shift)));
    const lean = Math.round(2 + 5 * Math.sin(index * 1.1 + shift));
    const foot = `M${index * BLADE_GAP + shift} ${SHORE.height}`;
    return `${foot}q-1 ${-height / 2} ${3 + lean} ${-height}q${3 - lean} ${height / 2} ${3 - lean} ${height}Z`;
  });

const PATHS = {
  farSwell: swell(-60, 7),
  nearSwell: swell(0, 14),
  farGrass: grass(5, 19),
  nearGrass: grass(0, 30),
};

/** Deep blue over a grass flat, as on the app's icon. Its children are written in `onBlue`. */
const ShoreBanner = ({ style, children }) => {
  const { aqua, deepBlue } = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: deepBlue }, style]}>
      <DeepWater deepestAt="top" />
      <View style={styles.words}>{children}</View>
      <View aria-hidden>
        <Svg
          width="100%"
          height={SHORE.height}
          viewBox={`0 0 ${SHORE.width} ${SHORE.height}`}
          preserveAspectRatio="xMinYMax slice"
        >
          <Path d={PATHS.farSwell} fill={aqua} fillOpacity={0.35} />
          <Path d={PATHS.nearSwell} fill={aqua} />
          <Path d={PATHS.farGrass} fill={FAR_GRASS} />
          <Path d={PATHS.nearGrass} fill={NEAR_GRASS} />
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { overflow: 'hidden' },
  words: { ...COLUMN, gap: SPACE.xs, padding: SPACE.lg, paddingBottom: SPACE.md },
});

export default ShoreBanner;
