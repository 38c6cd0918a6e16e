import { project } from '@grassline/chart/drawing.js';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { PlanContext } from './ChartDrawing.jsx';
import { toScreen } from './plan/camera.js';
import { useChartColors } from './useChartColors.js';

const TIP = { x: 16, y: 39 };
const DROP = 'M16 39C12 31 3 24 3 15a13 13 0 0 1 26 0c0 9 -9 16 -13 24z';

/**
 * A pin whose tip is on a position. Goes inside a ChartDrawing or ChartCanvas.
 * @param {{ position: { lat: number, lon: number } }} props
 */
const PositionPin = ({ position }) => {
  const { camera, size } = use(PlanContext);
  const colors = useChartColors();
  const { x, y } = toScreen(camera, size, project(position));
  return (
    <View testID="position-pin" style={[styles.pin, { left: x - TIP.x, top: y - TIP.y }]}>
      <Svg width={32} height={43}>
        <Ellipse cx={TIP.x} cy={TIP.y} rx={6} ry={2.5} fill={colors.scrim} />
        <Path d={DROP} fill={colors.blue} stroke={colors.onBlue} strokeWidth={2} />
        <Circle cx={16} cy={15} r={4.5} fill={colors.onBlue} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  pin: { position: 'absolute', zIndex: 1 },
});

export default PositionPin;
