import { useId } from 'react';
import { ClipPath, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useChartColors } from './useChartColors.js';

// Just enough to show the shape of a bed that is smaller than its pattern.
const WASH_OPACITY = 0.07;

const tuftAt = (x, y) => `M${x} ${y}v-4M${x - 1} ${y}l-1.4 -3M${x + 1} ${y}l1.4 -3`;

const PATTERNS = {
  continuousGrass: { sidePt: 14, d: tuftAt(3.5, 5.5) + tuftAt(10.5, 12.5), tone: 'grass' },
  patchyGrass: { sidePt: 10, d: 'M2.5 4v-2.4M7.5 9v-2.4', tone: 'grass' },
  closedWater: { sidePt: 7, d: 'M-1 1l2 -2M0 7l7 -7M6 8l2 -2', tone: 'closed', opacity: 0.55 },
};

/**
 * Fills a shape with a pattern that keeps its size at any zoom. The pattern fills a rectangle in
 * screen points and the shape clips it: Android makes a bitmap as large as a pattern's own units,
 * which in metres would be huge, and iOS ignores `patternTransform`.
 *
 * @param {object} props
 * @param {keyof PATTERNS} props.pattern
 * @param {string} props.d - the shape
 * @param {string} [props.transform] - from the shape's units to points
 * @param {{ x: number, y: number, width: number, height: number }} props.area - in points
 */
const PatternFill = ({ pattern, d, transform, area }) => {
  const colors = useChartColors();
  const id = useId().replace(/\W/g, '');
  const { sidePt, d: motif, tone, opacity = 1 } = PATTERNS[pattern];
  if (d === '') return null;
  return (
    <>
      <Defs>
        <Pattern id={`motif${id}`} width={sidePt} height={sidePt} patternUnits="userSpaceOnUse">
          <Rect width={sidePt} height={sidePt} fill={colors[tone]} fillOpacity={WASH_OPACITY} />
          {tone === 'grass' && (
            <Path
              d={motif}
              fill="none"
              stroke={colors.grassHalo}
              strokeOpacity={0.45}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          )}
          <Path
            d={motif}
            fill="none"
            stroke={colors[tone]}
            strokeOpacity={opacity}
            strokeWidth={0.9}
            strokeLinecap="round"
          />
        </Pattern>
        <ClipPath id={`shape${id}`}>
          <Path d={d} transform={transform} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <Rect {...area} fill={`url(#motif${id})`} clipPath={`url(#shape${id})`} clipRule="evenodd" />
    </>
  );
};

export default PatternFill;
