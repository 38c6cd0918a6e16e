import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { bandOf } from '../../config/scoreBands.js';
import { FONTS } from '../../config/theme.js';
import { useColors } from '../../hooks/useTheme.js';

// An illustration, not a forecast.
const SCORES = [
  44, 36, 30, 40, 52, 66, 81, 92, 78, 63, 49, 33, 22, 32, 46, 58, 70, 84, 76, 62, 50, 38, 34, 42,
];
const BEST_HOUR = SCORES.indexOf(Math.max(...SCORES));
const HOUR_LABELS = { 2: '2 AM', 7: '7 AM', 12: 'Noon', 17: '5 PM', 22: '10 PM' };

const PITCH = 14;
const BAR_WIDTH = 11;
const FLOOR = 112;
const TIDE = 'M4 62C20 66 28 67 40 67C88 67 124 22 178 22S262 62 312 62C322 62 328 61 336 59';
const MOON = 'M306 10a12 12 0 1 0 13 17a10.5 10.5 0 0 1 -13 -17Z';
const SUN_COLOR = bandOf(58).fill;

const centreOf = (hour) => 9 + hour * PITCH;
const heightOf = (score) => score * 0.68;

const BEST = {
  x: centreOf(BEST_HOUR),
  top: FLOOR - heightOf(SCORES[BEST_HOUR]),
  score: SCORES[BEST_HOUR],
};

/** A day's scores under its tide, with the best hour picked out. */
const ProArt = ({ heightPt }) => {
  const { aqua, deepBlue, onBlue } = useColors();
  const lettering = { fontFamily: FONTS.bold, textAnchor: 'middle' };
  return (
    <View aria-hidden>
      <Svg width="100%" height={heightPt} viewBox="0 0 340 134">
        <Circle cx={36} cy={26} r={18} fill={SUN_COLOR} fillOpacity={0.18} />
        <Circle cx={36} cy={26} r={11} fill={SUN_COLOR} />
        <Path d={MOON} fill={onBlue} fillOpacity={0.9} />
        <Path d={`${TIDE}V${FLOOR}H4Z`} fill={aqua} fillOpacity={0.14} />
        <Path d={TIDE} fill="none" stroke={aqua} strokeWidth={2} strokeLinecap="round" />

        <Rect
          x={BEST.x - 8}
          y={BEST.top - 2.5}
          width={16}
          height={FLOOR - BEST.top + 5}
          rx={5}
          fill={onBlue}
        />
        {SCORES.map((score, hour) => (
          <Rect
            key={hour}
            x={centreOf(hour) - BAR_WIDTH / 2}
            y={FLOOR - heightOf(score)}
            width={BAR_WIDTH}
            height={heightOf(score)}
            rx={3}
            fill={bandOf(score).fill}
          />
        ))}

        <Rect x={BEST.x - 21} y={BEST.top - 40} width={42} height={28} rx={14} fill={onBlue} />
        <Path d={`M${BEST.x - 6} ${BEST.top - 13}l6 8l6 -8Z`} fill={onBlue} />
        <Text x={BEST.x} y={BEST.top - 19.5} fontSize={18} fill={deepBlue} {...lettering}>
          {BEST.score}
        </Text>
        {Object.entries(HOUR_LABELS).map(([hour, label]) => (
          <Text key={hour} x={centreOf(hour)} y={130} fontSize={11} fill={onBlue} {...lettering}>
            {label}
          </Text>
        ))}
      </Svg>
    </View>
  );
};

export default ProArt;
