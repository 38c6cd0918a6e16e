import { memo } from 'react';
import { G, Text } from 'react-native-svg';
import { FONTS } from '../../config/theme.js';
import { LETTERING, LINE_HEIGHT_EM } from './plan/lettering.js';
import { useChartColors } from './useChartColors.js';

const FACES = {
  water: { fontFamily: FONTS.italic, tone: 'waterName' },
  town: { fontFamily: FONTS.semibold, tone: 'townName' },
  island: { fontFamily: FONTS.regular, tone: 'islandName' },
  spot: { fontFamily: FONTS.semibold, tone: 'ink' },
};

const MIDDLE_TO_BASELINE_EM = 0.35;

const Letters = memo(function Letters({ kind, text, anchor }) {
  const colors = useChartColors();
  const { sizePt, spacingPt } = LETTERING[kind];
  const { fontFamily, tone } = FACES[kind];
  const write = (paint) =>
    text.split('\n').map((line, row, lines) => (
      <Text
        key={row}
        y={((row - (lines.length - 1) / 2) * LINE_HEIGHT_EM + MIDDLE_TO_BASELINE_EM) * sizePt}
        textAnchor={anchor}
        fontFamily={fontFamily}
        fontSize={sizePt}
        letterSpacing={spacingPt}
        {...paint}
      >
        {line}
      </Text>
    ));
  // Phones have no `paint-order`, so the halo is a second copy underneath.
  const halo = { stroke: colors.halo, strokeOpacity: 0.8, strokeWidth: 3, strokeLinejoin: 'round' };
  return (
    <>
      {write({ fill: 'none', ...halo })}
      {write({ fill: colors[tone] })}
    </>
  );
});

/** @param {{ label: object }} props - one of a plan's labels */
const PlaceName = ({ label: { kind, lines, x, y, anchor } }) => (
  <G testID={`name-${kind}`} transform={`translate(${x} ${y})`}>
    <Letters kind={kind} anchor={anchor} text={lines.join('\n')} />
  </G>
);

export default PlaceName;
