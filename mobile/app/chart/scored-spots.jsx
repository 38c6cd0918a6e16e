import { memo } from 'react';
import ScorePins from '../../components/chart/ScorePins.jsx';
import SpotLayer from '../../components/chart/SpotLayer.jsx';
import { useShownView } from './shownView.js';

/** The only part of the chart itself that follows the hour. */
const ScoredSpots = ({ forecast }) => {
  const view = useShownView(forecast);
  return (
    <>
      <SpotLayer view={view} />
      <ScorePins view={view} />
    </>
  );
};

export default memo(ScoredSpots);
