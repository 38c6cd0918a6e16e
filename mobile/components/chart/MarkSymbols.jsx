import { Path } from 'react-native-svg';
import { MARK_SYMBOLS } from '../../config/chartColors.js';
import { MARK_RADIUS_PT } from './plan/lettering.js';
import { useChartColors } from './useChartColors.js';

const R = MARK_RADIUS_PT - 0.5;
const DISC = `m${-R} 0a${R} ${R} 0 0 0 ${2 * R} 0a${R} ${R} 0 0 0 ${-2 * R} 0z`;

/**
 * Every symbol of one kind, as two paths however many there are.
 * @param {{ kind: keyof MARK_SYMBOLS, points: { x: number, y: number }[] }} props
 */
const MarkSymbols = ({ kind, points }) => {
  const { onBlue } = useChartColors();
  const { fill, glyph } = MARK_SYMBOLS[kind];
  const atEach = (shape) => points.map(({ x, y }) => `M${x} ${y}${shape}`).join('');
  if (points.length === 0) return null;
  return (
    <>
      <Path
        testID={`marks-${kind}`}
        d={atEach(DISC)}
        fill={fill}
        stroke={onBlue}
        strokeWidth={1.5}
      />
      <Path
        d={atEach(glyph)}
        fill="none"
        stroke={onBlue}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
};

export default MarkSymbols;
