import { Fragment, memo, use } from 'react';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { SKY_COLORS } from '../../config/skyColors.js';
import { FONTS } from '../../config/theme.js';
import { SchemeContext, useColors } from '../../hooks/useTheme.js';
import { LINE_PT } from './tidePlot.js';

const Words = ({ isStrong = false, ...rest }) => (
  <Text
    textAnchor="middle"
    fontSize={12}
    fontFamily={isStrong ? FONTS.semibold : FONTS.regular}
    fill={useColors()[isStrong ? 'ink' : 'muted']}
    {...rest}
  />
);

/**
 * The part of a tide curve that stays still under the finger.
 *
 * @param {object} props
 * @param {ReturnType<import('./tidePlot.js').plotTide>} props.plot
 * @param {{ startMs: number, endMs: number }} [props.highlight]
 */
const TideDrawing = ({ plot, highlight }) => {
  const colors = useColors();
  const sky = SKY_COLORS[use(SchemeContext)];
  return (
    <Svg aria-hidden pointerEvents="none" width={plot.widthPt} height={plot.heightPt}>
      {plot.nights.map((night) => (
        <Rect key={night.x} {...night} height={plot.floorY} rx={6} fill={sky.night} />
      ))}
      <Path d={plot.water} fill={colors.plotFill} fillOpacity={0.85} />
      {highlight && (
        <Rect {...plot.bandOf(highlight)} height={plot.floorY} rx={6} fill={sky.window} />
      )}
      <Path d={plot.line} fill="none" stroke={colors.plotLine} strokeWidth={2.5} />
      {plot.turns.map(({ atMs, x, y }) => (
        <Circle
          key={atMs}
          cx={x}
          cy={y}
          r={4}
          fill={colors.surface}
          stroke={colors.plotLine}
          strokeWidth={2}
        />
      ))}
      {plot.labels.map(({ atMs, x, y, time, height }) => (
        <Fragment key={atMs}>
          <Words isStrong x={x} y={y}>
            {time}
          </Words>
          <Words x={x} y={y + LINE_PT}>
            {height}
          </Words>
        </Fragment>
      ))}
      {plot.ticks.map(({ atMs, x, text }) => (
        <Words key={atMs} x={x} y={plot.heightPt - 4}>
          {text}
        </Words>
      ))}
    </Svg>
  );
};

export default memo(TideDrawing);
