import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../hooks/useTheme.js';

const DIRECTIONS = {
  corner: { x1: 0, y1: 0, x2: 1, y2: 1 },
  top: { x1: 0, y1: 1, x2: 0, y2: 0.2 },
};

/**
 * Fills its parent with blue, behind text in `onBlue`.
 * @param {{ deepestAt?: keyof DIRECTIONS }} props
 */
const DeepWater = ({ deepestAt = 'corner' }) => {
  const id = useId();
  const { blue, deepBlue } = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} {...DIRECTIONS[deepestAt]}>
            <Stop offset={0} stopColor={blue} />
            <Stop offset={1} stopColor={deepBlue} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default DeepWater;
