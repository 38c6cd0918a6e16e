import { memo, use } from 'react';
import { PixelRatio } from 'react-native';
import { Path } from 'react-native-svg';
import { PlanContext } from './ChartDrawing.jsx';
import Pane from './Pane.jsx';
import { DRAWN_BANDS, joinIntoBands } from './plan/colouring.js';
import { hasTrueEdges } from './plan/outlines.js';
import { useChartColors } from './useChartColors.js';

// A stroke of under one pixel is painted as a plain line, far faster than a wider one.
const HAIRLINE_PT = 0.99 / PixelRatio.get();
const CLOSE_OPACITY = 0.8;
const BOLD_EDGE_PT = 1;
const BOLD_EDGE_REACH_M_PER_PT = 12;

const Band = memo(function Band(paint) {
  return <Path strokeLinejoin="bevel" {...paint} />;
});

/**
 * The spots, as one path for each band of scores. Goes inside a ChartDrawing or ChartCanvas.
 *
 * @param {object} props
 * @param {import('@grassline/rules/forecast').ForecastView | null} props.view - null draws them grey
 * @param {number} [props.opacity] - fades them all
 * @param {React.ReactNode} [props.children] - SVG to draw over them, in metres
 */
const SpotLayer = ({ view, opacity, children }) => {
  const plan = use(PlanContext);
  const colors = useChartColors();
  const { mPerPt } = plan.camera;
  const edgePt = mPerPt < BOLD_EDGE_REACH_M_PER_PT ? BOLD_EDGE_PT : HAIRLINE_PT;
  const { water, raised } = joinIntoBands(plan.figures, plan.spots.scoresIn(view));

  const drawBands = (paths, edge, fillOpacity) =>
    DRAWN_BANDS.map(({ fill }, band) => (
      <Band
        key={fill}
        d={paths[band]}
        fill={fill}
        fillOpacity={opacity ?? fillOpacity}
        stroke={edge}
        strokeOpacity={opacity}
        strokeWidth={edgePt * mPerPt}
      />
    ));

  return (
    <Pane plan={plan} units="metres" testID="spot-layer">
      {drawBands(
        water,
        hasTrueEdges(mPerPt) ? colors.spotEdge : 'none',
        plan.isClose ? CLOSE_OPACITY : 1,
      )}
      {drawBands(raised, colors.raisedEdge, 1)}
      {children}
    </Pane>
  );
};

export default SpotLayer;
