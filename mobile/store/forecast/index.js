import { forecastApi } from './api.js';
import { choiceSlice } from './choice.js';

export { forecastApi, selectViewer } from './api.js';
export {
  choiceCleared,
  dateChosen,
  sameHourOn,
  selectChosenDate,
  selectChosenSlotMs,
  slotChosen,
} from './choice.js';
export { listenForForecasts, refreshForecasts } from './upkeep.js';

export const forecastSlices = [choiceSlice, forecastApi];
export const forecastMiddleware = [forecastApi.middleware];
