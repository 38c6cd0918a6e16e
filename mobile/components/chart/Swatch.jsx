import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_SYMBOLS } from '../../config/chartColors.js';
import { bandOf } from '../../config/scoreBands.js';
import MarkSymbols from './MarkSymbols.jsx';
import PatternFill from './PatternFill.jsx';
import { useChartColors } from './useChartColors.js';

const SIDE_PT = 20;
const AREA = { x: 0, y: 0, width: SIDE_PT, height: SIDE_PT };
const MIDDLE = [{ x: SIDE_PT / 2, y: SIDE_PT / 2 }];
const TILE = 'M3 0h14q3 0 3 3v14q0 3 -3 3h-14q-3 0 -3 -3v-14q0 -3 3 -3z';
const SAMPLE_SCORE = 80;

const Sample = ({ kind }) => {
  const colors = useChartColors();
  const raised = { fill: bandOf(SAMPLE_SCORE).fill, stroke: colors.raisedEdge };
  const shapes = {
    oyster: { d: 'M4 10l6 6l6 -6l-6 -6z', fill: colors.oyster },
    built: { d: 'M5 5v10h10v-10z', ...raised },
    bank: { d: 'M1 14l4 4l7 -5l7 -8l-4 -3l-6 7z', ...raised },
    unscored: { d: TILE, fill: bandOf(null).fill },
  };
  if (kind in shapes) return <Path {...shapes[kind]} />;
  if (kind in MARK_SYMBOLS) return <MarkSymbols kind={kind} points={MIDDLE} />;
  return (
    <>
      <Path d={TILE} fill={colors.innerFringe} />
      <PatternFill pattern={kind} d={TILE} area={AREA} />
    </>
  );
};

/**
 * A symbol or pattern just as the chart draws it, for a legend.
 * @param {{ kind: string }} props
 */
const Swatch = ({ kind }) => (
  <View aria-hidden>
    <Svg width={SIDE_PT} height={SIDE_PT}>
      <Sample kind={kind} />
    </Svg>
  </View>
);

export default Swatch;
