import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme.js';
import { disc } from './fish/marks.js';

const OUTLINES = {
  rod: `M11,34Q19,18 33,11V25a2.5,2.5 0 0 1 -5,0${disc([18.5, 29.5], 3)}`,
  reel: `${disc([21, 24], 9)}${disc([21, 24], 2.5)}M23,22 31,15${disc([33, 13.5], 2)}M16,11H26M21,11V15`,
  lure: `M11,19C16,11 28,13 35,19 28,24 16,25 11,19L8,24M17,18h0.1M22,24V31a2.5,2.5 0 0 1 -5,0M33,21V28a2.5,2.5 0 0 1 -5,0`,
  bait: `${disc([27, 11], 2)}M27,13V28a6,6 0 0 1 -12,0V22l4,4`,
  other: 'M11,18H33V31H11ZM17,18V14H27V18M11,23H33M22,22V26',
  boat: 'M9,23H36L31,30H12ZM18,23V18H24L27,23M16,13H26M20,13V18M10,35q3,-2 6,0t6,0t6,0t6,0',
};

/** @param {{ kind: keyof OUTLINES }} props - a kind of gear, or `boat` */
const TackleArt = ({ kind }) => {
  const { tint, link } = useColors();
  return (
    <Svg aria-hidden width={44} height={44} viewBox="0 0 44 44">
      <Circle cx={22} cy={22} r={22} fill={tint} />
      <Path
        d={OUTLINES[kind]}
        fill="none"
        stroke={link}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default TackleArt;
