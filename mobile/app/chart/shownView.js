import { useShownSlotMs } from '../../hooks/useShownSlotMs.js';

/** What colours the chart: the chosen hour for Pro, and the best window for everyone else. */
export const shownView = (forecast, slotMs) => {
  if (!forecast) return null;
  return forecast.hourly ? forecast.viewAt(slotMs) : forecast.window;
};

/** Whatever calls this renders at each step of the hour strip, so keep it to small components. */
export const useShownView = (forecast) => shownView(forecast, useShownSlotMs());
