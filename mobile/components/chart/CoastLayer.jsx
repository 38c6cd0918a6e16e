import { CHARTED_BOX } from '@grassline/chart/drawing.js';
import { memo } from 'react';
import { G, Path } from 'react-native-svg';
import { loosenBox } from './plan/boxes.js';
import { useChartColors } from './useChartColors.js';

const EDGE_PT = { close: 0.8, far: 0.5 };

const boxPath = ([left, top, right, bottom]) => `M${left} ${top}H${right}V${bottom}H${left}z`;
const OFF_CHART = boxPath(loosenBox(CHARTED_BOX, 8, 0)) + boxPath(CHARTED_BOX);

const Tile = memo(function Tile({ d }) {
  return <Path d={d} />;
});

const Tiles = ({ tiles, ...paint }) => (
  <G {...paint}>
    {tiles.map(({ box, d }) => (
      <Tile key={box.join()} d={d} />
    ))}
  </G>
);

/** The land and the pale water around it. Open water is the background behind it. */
const CoastLayer = ({ plan }) => {
  const colors = useChartColors();
  const edgeM = EDGE_PT[plan.isClose ? 'close' : 'far'] * plan.camera.mPerPt;
  return (
    <>
      <Tiles tiles={plan.outerFringe} fill={colors.outerFringe} />
      <Tiles tiles={plan.innerFringe} fill={colors.innerFringe} />
      {/* Land is filled after all of it is stroked, which hides the cuts between its tiles. */}
      <Tiles
        tiles={plan.land}
        fill="none"
        stroke={colors.landEdge}
        strokeWidth={2 * edgeM}
        strokeLinejoin="bevel"
      />
      <Tiles tiles={plan.land} fill={colors.land} />
      <Path d={OFF_CHART} fill={colors.offChart} fillRule="evenodd" />
    </>
  );
};

export default memo(CoastLayer);
