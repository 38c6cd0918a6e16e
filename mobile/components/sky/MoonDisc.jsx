import { use } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { SKY_COLORS } from '../../config/skyColors.js';
import { SchemeContext } from '../../hooks/useTheme.js';

const RADIUS = 48;

/** Down the lit limb, then back up the terminator, which is half an ellipse. */
const litPath = (phase) => {
  const isWaxing = phase < 0.5;
  const bulge = Math.cos(2 * Math.PI * phase);
  const isCrescent = bulge > 0;
  const terminatorRadius = (Math.abs(bulge) * RADIUS).toFixed(2);
  return [
    `M0 ${-RADIUS}`,
    `A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`,
    `A${terminatorRadius} ${RADIUS} 0 0 ${Number(isWaxing !== isCrescent)} 0 ${-RADIUS}Z`,
  ].join('');
};

/**
 * The moon as seen from Florida. It is hidden from screen readers, so name the phase beside it.
 * @param {{ phase: number, sizePt: number }} props - `phase` is 0 at new moon and 0.5 at full
 */
const MoonDisc = ({ phase, sizePt }) => {
  const { moonLit, moonShadow, moonEdge } = SKY_COLORS[use(SchemeContext)];
  return (
    <Svg aria-hidden width={sizePt} height={sizePt} viewBox="-50 -50 100 100">
      <Circle r={RADIUS} fill={moonShadow} />
      <Path d={litPath(phase)} fill={moonLit} />
      <Circle r={RADIUS} fill="none" stroke={moonEdge} strokeWidth={3} />
    </Svg>
  );
};

export default MoonDisc;
