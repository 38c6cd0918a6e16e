import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { MARK_SYMBOLS } from '../../config/chartColors.js';
import MarkSymbols from './MarkSymbols.jsx';
import PatternFill from './PatternFill.jsx';
import PlaceName from './PlaceName.jsx';
import { metresToPoints } from './plan/camera.js';
import { useChartColors } from './useChartColors.js';

const PATTERNED = ['patchyGrass', 'continuousGrass', 'closedWater'];

/** What lies over the spots and is the same at every hour: habitat, closed water, symbols and names. */
const DetailLayer = ({ plan }) => {
  const colors = useChartColors();
  const { camera, size, marginPt } = plan;
  const fromMetres = metresToPoints(camera, size);
  const area = {
    x: -marginPt,
    y: -marginPt,
    width: size.width + 2 * marginPt,
    height: size.height + 2 * marginPt,
  };

  return (
    <>
      {PATTERNED.map((name) => (
        <PatternFill key={name} pattern={name} d={plan[name]} transform={fromMetres} area={area} />
      ))}
      <G transform={fromMetres} strokeLinejoin="round">
        <Path
          d={plan.closedWater}
          fill="none"
          stroke={colors.closed}
          strokeWidth={(plan.isClose ? 1.2 : 0.6) * camera.mPerPt}
        />
        <Path
          testID="oysters"
          d={plan.oysters}
          fill={colors.oyster}
          stroke={colors.halo}
          strokeWidth={0.5 * camera.mPerPt}
        />
      </G>
      {Object.keys(MARK_SYMBOLS).map((kind) => (
        <MarkSymbols key={kind} kind={kind} points={plan.marks.filter((m) => m.kind === kind)} />
      ))}
      {plan.labels.map((label) => (
        <PlaceName key={label.name} label={label} />
      ))}
    </>
  );
};

export default memo(DetailLayer);
