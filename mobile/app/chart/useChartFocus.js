import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openingFocus } from '../../components/chart/plan/focus.js';
import { selectHomeSpotIds } from '../../store/logbook/index.js';
import { regionChosen } from '../../store/preferences.js';

/**
 * Where the camera is sent: to the region's home waters whenever either changes.
 * `visit(region, focus)` changes region without that, and goes to `focus` or stays where it is.
 */
export const useChartFocus = (region, homeFeatures) => {
  const dispatch = useDispatch();
  const homeSpotIds = useSelector(selectHomeSpotIds);
  const opening = openingFocus(region, homeFeatures);
  const visitTo = (visited) => [visited, ...homeSpotIds].join();
  const [sent, setSent] = useState({ opening, focus: opening, visit: null });

  if (opening.join() !== sent.opening.join()) {
    const isVisiting = sent.visit === visitTo(region);
    setSent(isVisiting ? { ...sent, opening } : { opening, focus: opening, visit: null });
  }

  const visit = (visited, focus) => {
    setSent((was) => ({ ...was, focus: focus ?? was.focus, visit: visitTo(visited) }));
    if (visited !== region) dispatch(regionChosen(visited));
  };
  return [sent.focus, visit];
};
