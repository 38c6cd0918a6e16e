import { memo, use } from 'react';
import { PixelRatio } from 'react-native';
import { Path } from 'react-native-svg';
import { PlanContext } from './ChartDrawing.jsx';
import Pane from './Pane.jsx';
import { DRAWN_BANDS, joinIntoBands } from './plan/colouring.js';
import { useChartColors } from './useChartColors.js';

// A stroke of under one pixel is painted as a plain line, far faster than a wider one.
const HAIRLINE_PT = 0.99 / PixelRatio.get();
const BOLD_EDGE_PT = 1;
const BOLD_EDGE_REACH_M_PER_PT = 12;
const WATER_EDGE_REACH_M_PER_PT = 55;

const Band = memo(function Band(paint) {
  return <Path strokeLinejoin="bevel" {...paint} />;
});

/**
 * The spots, as one path for each band of scores. Goes inside a ChartDrawing or ChartCanvas.
 *
 * @param {object} props
 * @param {import('@grassline/rules/forecast').ForecastView | null} props.view - null draws them grey
 * @param {number} [props.opacity]
 * @param {React.ReactNode} [props.children] - SVG to draw over them, in metres
 */
const SpotLayer = ({ view, opacity = 1, children }) => {
  const plan = use(PlanContext);
  const colors = useChartColors();
  const { mPerPt } = plan.camera;
  const edgePt = mPerPt < BOLD_EDGE_REACH_M_PER_PT ? BOLD_EDGE_PT : HAIRLINE_PT;
  const { water, built } = joinIntoBands(plan.figures, plan.spots.scoresIn(view));

  const drawBands = (paths, edge) =>
    DRAWN_BANDS.map(({ fill }, band) => (
      <Band
        key={fill}
        d={paths[band]}
        fill={fill}
        fillOpacity={opacity}
        stroke={edge}
        strokeOpacity={opacity}
        strokeWidth={edgePt * mPerPt}
      />
    ));

  return (
    <Pane plan={plan} units="metres" testID="spot-layer">
      {drawBands(water, mPerPt < WATER_EDGE_REACH_M_PER_PT ? colors.spotEdge : 'none')}
      {drawBands(built, colors.builtEdge)}
      {children}
    </Pane>
  );
};

export default SpotLayer;
