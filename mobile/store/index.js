import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { forecastMiddleware, forecastSlices, listenForForecasts } from './forecast/index.js';
import { lifecycleSlice, startingLifecycle } from './lifecycle.js';
import { listenForLogbook, logbookSlices } from './logbook/index.js';
import { listenForPreferences, preferencesSlice } from './preferences.js';
import { listenForSession, sessionSlices } from './session/index.js';
import { listenForDeletion } from './session/leaving.js';

/**
 * @param {object} options
 * @param {ReturnType<import('../services/index.js').createServices>} options.services
 * @param {object} options.preferences - as read from storage before the first paint
 */
export const createStore = ({ services, preferences }) => {
  const listeners = createListenerMiddleware({ extra: services });
  for (const listen of [
    listenForPreferences,
    listenForSession,
    listenForLogbook,
    listenForDeletion,
    listenForForecasts,
  ]) {
    listen(listeners.startListening);
  }

  return configureStore({
    reducer: combineSlices(
      lifecycleSlice,
      preferencesSlice,
      ...sessionSlices,
      ...logbookSlices,
      ...forecastSlices,
    ),
    preloadedState: { preferences, lifecycle: startingLifecycle(services.nowMs()) },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These development checks walk the whole state, log and forecasts, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(forecastMiddleware),
  });
};
