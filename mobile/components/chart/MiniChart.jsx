import { project } from '@grassline/chart/drawing.js';
import { regionAt, REGION_CODES } from '@grassline/rules/regions';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { bandOf } from '../../config/scoreBands.js';
import { SPACE } from '../../config/theme.js';
import { useSize } from '../../hooks/useSize.js';
import { regionAtlases } from '../../services/atlases.js';
import ChartDrawing from './ChartDrawing.jsx';
import CoastCredit from './CoastCredit.jsx';
import { boxAround } from './plan/boxes.js';
import { outlineOf } from './plan/outlines.js';
import { planStill } from './plan/planStill.js';
import PositionPin from './PositionPin.jsx';
import SpotLayer from './SpotLayer.jsx';
import { useChartColors } from './useChartColors.js';
import { usePlainChart } from './usePlainChart.js';

// A faded yellow over blue water is the colour of land, so the spots around go uncoloured.
const NEIGHBOUR_OPACITY = 0.3;
const POINT_RADIUS_PT = 7;

/** The one region that has to be loaded, unless the spot is in none that already is. */
const regionOf = (spotId, position) =>
  spotId
    ? REGION_CODES.find((region) => regionAtlases[region].current?.spot(spotId))
    : position && regionAt(position);

const Subject = ({ plan, feature, view }) => {
  const { anchor, pathAt } = outlineOf(feature);
  const { mPerPt } = plan.camera;
  const paint = {
    fill: bandOf(view?.scoreOf(feature.properties.id) ?? null).fill,
    stroke: useChartColors().raisedEdge,
    strokeWidth: 1.8 * mPerPt,
    strokeLinejoin: 'round',
  };
  return feature.geometry.type === 'Point' ? (
    <Circle cx={anchor.x} cy={anchor.y} r={POINT_RADIUS_PT * mPerPt} {...paint} />
  ) : (
    <Path d={pathAt(mPerPt)} {...paint} />
  );
};

/**
 * A still chart around a spot, a pin, or both.
 *
 * @param {object} props
 * @param {string} [props.spotId]
 * @param {{ lat: number, lon: number }} [props.position]
 * @param {import('@grassline/rules/forecast').ForecastView | null} [props.view] - colours the spot
 * @param {number} props.heightPt
 */
const MiniChart = ({ spotId, position, view = null, heightPt }) => {
  const [size, onLayout] = useSize();
  const { water } = useChartColors();
  const coast = usePlainChart(regionOf(spotId, position));
  const feature = coast?.atlas.feature(spotId);
  const { lat, lon } = position ?? {};

  const plan = useMemo(() => {
    const pin = lat === undefined ? null : project({ lat, lon });
    const subject = pin ? { anchor: pin, box: boxAround(pin, 0) } : feature && outlineOf(feature);
    return coast && size && subject ? planStill(coast.content, subject, size) : null;
  }, [coast, size, feature, lat, lon]);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${feature?.properties.name ?? 'the place'}`}
      onLayout={onLayout}
      style={[styles.frame, { height: heightPt, backgroundColor: water }]}
    >
      {plan && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <ChartDrawing plan={plan}>
            <SpotLayer view={null} opacity={NEIGHBOUR_OPACITY}>
              {feature && <Subject plan={plan} feature={feature} view={view} />}
            </SpotLayer>
            {position && <PositionPin position={position} />}
          </ChartDrawing>
          <CoastCredit style={styles.credit} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  credit: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
});

export default MiniChart;
