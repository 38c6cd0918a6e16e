import { memo, use } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { bandOf, SCORE_BANDS } from '../../config/scoreBands.js';
import { FONTS, PALETTES } from '../../config/theme.js';
import { PlanContext } from './ChartDrawing.jsx';
import { OWN_LAYER, OWN_LAYOUT } from './browserHints.js';
import { choosePins } from './plan/colouring.js';
import { PIN } from './plan/planView.js';

const RIM = PALETTES.light.surface;
const RIM_PT = 2;
const TAIL_SIDE_PT = 10;

const Pin = memo(function Pin({ x, y, hangs, score }) {
  const top = hangs ? y + PIN.tailPt : y - PIN.tailPt - PIN.heightPt;
  return (
    <View
      testID="score-pin"
      style={[styles.pin, { transform: [{ translateX: x }, { translateY: top }] }]}
    >
      {hangs ? TAIL_ABOVE : TAIL_BELOW}
      <Text allowFontScaling={false} style={[styles.pill, bandStyles[bandOf(score).from]]}>
        {score}
      </Text>
    </View>
  );
});

/**
 * Numbers on the best spots in view. Goes inside a ChartCanvas.
 * @param {{ view: import('@grassline/rules/forecast').ForecastView | null }} props
 */
const ScorePins = ({ view }) => {
  const plan = use(PlanContext);
  return choosePins(plan, plan.spots.scoresIn(view)).map(({ x, y, hangs, score }, rank) => (
    // Keyed by rank, so that an hour step moves the same few views and makes no new ones.
    <Pin key={rank} x={Math.round(x)} y={Math.round(y)} hangs={hangs} score={score} />
  ));
};

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: -PIN.widthPt / 2,
    top: 0,
    width: PIN.widthPt,
    height: PIN.heightPt,
    zIndex: 1,
    borderRadius: PIN.heightPt / 2,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
    ...OWN_LAYER,
    ...OWN_LAYOUT,
  },
  pill: {
    height: PIN.heightPt,
    overflow: 'hidden',
    borderWidth: RIM_PT,
    borderColor: RIM,
    borderRadius: PIN.heightPt / 2,
    fontFamily: FONTS.bold,
    fontSize: 14,
    lineHeight: PIN.heightPt - 2 * RIM_PT - 1,
    textAlign: 'center',
  },
  tail: {
    position: 'absolute',
    left: (PIN.widthPt - TAIL_SIDE_PT) / 2,
    width: TAIL_SIDE_PT,
    height: TAIL_SIDE_PT,
    backgroundColor: RIM,
    boxShadow: '0 0 1px rgba(0, 0, 0, 0.7)',
    transform: [{ rotate: '45deg' }],
  },
});

const bandStyles = StyleSheet.create(
  Object.fromEntries(
    SCORE_BANDS.map(({ from, fill, ink }) => [from, { backgroundColor: fill, color: ink }]),
  ),
);

const TAIL_ABOVE = <View style={[styles.tail, { top: 1 - TAIL_SIDE_PT / 2 }]} />;
const TAIL_BELOW = <View style={[styles.tail, { bottom: 1 - TAIL_SIDE_PT / 2 }]} />;

export default ScorePins;
