import { createContext } from 'react';
import CoastLayer from './CoastLayer.jsx';
import DetailLayer from './DetailLayer.jsx';
import Pane from './Pane.jsx';

/** The plan being drawn, for the layers that are handed in as children. */
export const PlanContext = createContext(null);

/**
 * Draws a plan. Its children, such as a SpotLayer, lie between the coast and the names, and can
 * render again without either.
 *
 * @param {{ plan: ReturnType<import('./plan/planView.js').planView> }} props
 */
const ChartDrawing = ({ plan, children }) => (
  <PlanContext value={plan}>
    <Pane plan={plan} units="metres">
      <CoastLayer plan={plan} />
    </Pane>
    {children}
    <Pane plan={plan} units="points" testID="detail-layer">
      <DetailLayer plan={plan} />
    </Pane>
  </PlanContext>
);

export default ChartDrawing;
