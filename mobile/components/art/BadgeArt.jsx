import { memo, use } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { SchemeContext } from '../../hooks/useTheme.js';
import { BADGE_EMBLEMS, LOCKED_INKS } from './badgeEmblems.js';

/**
 * A badge as a stitched patch, grey until it is earned.
 * @param {{ code: string, sizePt: number, isEarned: boolean }} props
 */
const BadgeArt = ({ code, sizePt, isEarned }) => {
  const lockedInks = LOCKED_INKS[use(SchemeContext)];
  const emblem = BADGE_EMBLEMS[code];
  const inks = isEarned ? emblem.inks : lockedInks;
  const ring = { cx: 50, cy: 50, r: 44.5 };
  return (
    <Svg aria-hidden width={sizePt} height={sizePt} viewBox="0 0 100 100">
      <Circle {...ring} fill={inks.ground} />
      {emblem.layers.map(({ ink, width, ...shape }, i) => (
        <Path
          key={i}
          {...shape}
          fill={width ? 'none' : inks[ink]}
          fillRule="evenodd"
          stroke={width ? inks[ink] : 'none'}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle {...ring} fill="none" stroke={inks.deep} strokeWidth={10} />
      <Circle {...ring} fill="none" stroke={inks.light} strokeWidth={1.2} strokeDasharray="4 3" />
    </Svg>
  );
};

export default memo(BadgeArt);
