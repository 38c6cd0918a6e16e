import { memo, use } from 'react';
import { Path } from 'react-native-svg';
import { PlanContext } from './ChartDrawing.jsx';
import Pane from './Pane.jsx';
import { DRAWN_BANDS, joinIntoBands } from './plan/colouring.js';
import { useChartColors } from './useChartColors.js';

// From far out a shoreline is thinner than a hair, so it is widened with a stroke of its own colour.
const RIBBON_PT = 1.3;
const EDGE_PT = 0.9;

const Band = memo(function Band(paint) {
  return <Path strokeLinejoin="round" {...paint} />;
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
  const { water, built } = joinIntoBands(plan.figures, plan.spots.scoresIn(view));

  const drawBands = (paths, edge, edgePt) =>
    DRAWN_BANDS.map(({ fill }, band) => (
      <Band
        key={fill}
        d={paths[band]}
        fill={fill}
        fillOpacity={opacity}
        stroke={edge ?? fill}
        strokeOpacity={opacity}
        strokeWidth={edgePt * plan.camera.mPerPt}
      />
    ));

  return (
    <Pane plan={plan} units="metres" testID="spot-layer">
      {plan.isClose
        ? drawBands(water, colors.spotEdge, EDGE_PT)
        : drawBands(water, null, RIBBON_PT)}
      {drawBands(built, colors.builtEdge, plan.isClose ? EDGE_PT : EDGE_PT / 1.5)}
      {children}
    </Pane>
  );
};

export default SpotLayer;
