import { forecastDates } from '@grassline/rules/plan';
import { REGION_CODES } from '@grassline/rules/regions';
import { addDays, HOUR_MS, toIso } from '@grassline/rules/time';
import {
  FORECAST_KEY_PREFIX,
  outlookRequest,
  reportRequest,
  scoresRequest,
} from '../../services/http/forecasts.js';
import { appResumed, minutePassed, selectCurrentSlotMs, selectToday } from '../lifecycle.js';
import { profileChanged } from '../logbook/index.js';
import { selectRegion } from '../preferences.js';
import { selectHasPro } from '../session/index.js';
import { whenChanged } from '../whenChanged.js';
import { forecastApi, selectFreeViewer, selectViewer } from './api.js';
import { choiceCleared } from './choice.js';

const { endpoints, internalActions, util } = forecastApi;

const onResumeOrChangeOf =
  (...selectors) =>
  (action, ...states) =>
    appResumed.match(action) || selectors.some((select) => whenChanged(select)(action, ...states));

/** The viewer's own replies: the week for their region, and today and tomorrow for the others. */
const keysWorthKeeping = (state) =>
  REGION_CODES.flatMap((region) => {
    const keysFor = (viewer, keepsWeek) =>
      forecastDates(selectToday(state), keepsWeek).flatMap((date) =>
        [scoresRequest, reportRequest, outlookRequest].map(
          (requestFor) => requestFor({ viewer, region, date }).key,
        ),
      );
    return [
      ...keysFor(selectViewer(state), selectHasPro(state) && region === selectRegion(state)),
      ...keysFor(selectFreeViewer(state), false),
    ];
  });

const pruneStorage = async (_, { getState, extra: { storage } }) => {
  const keys = await storage.cache.keys(FORECAST_KEY_PREFIX);
  const wanted = keysWorthKeeping(getState());
  await Promise.all(keys.filter((key) => !wanted.includes(key)).map(storage.cache.removeAll));
};

/** Holds today and tomorrow whether or not a screen shows them, ready for a day with no signal. */
const holdTwoDays = () => {
  let held = [];
  return (_, { dispatch, getState }) => {
    const state = getState();
    const query = { viewer: selectViewer(state), region: selectRegion(state) };
    const today = selectToday(state);
    const released = held;
    held = [today, addDays(today, 1)].flatMap((date) =>
      [endpoints.scores, endpoints.report].map(({ initiate }) =>
        dispatch(initiate({ ...query, date })),
      ),
    );
    released.forEach((subscription) => subscription.unsubscribe());
  };
};

/** Asks again for everything that is shown or held, and resolves when the answers are in. */
export const refreshForecasts = () => (dispatch) => {
  dispatch(internalActions.onFocus());
  return Promise.all(dispatch(util.getRunningQueriesThunk()));
};

export const listenForForecasts = (startListening) => {
  startListening({
    predicate: whenChanged(selectViewer),
    effect: (_, { dispatch }) => {
      dispatch(util.resetApiState());
      dispatch(choiceCleared());
    },
  });

  const needsChanged = onResumeOrChangeOf(selectViewer, selectRegion, selectToday);
  startListening({ predicate: needsChanged, effect: holdTwoDays() });
  startListening({ predicate: needsChanged, effect: pruneStorage });

  startListening({
    predicate: onResumeOrChangeOf(selectCurrentSlotMs),
    effect: (_, { dispatch }) => dispatch(refreshForecasts()),
  });

  startListening({
    actionCreator: profileChanged,
    effect: (_, { dispatch }) => dispatch(util.invalidateTags(['Personal'])),
  });

  // A phone whose clock runs fast asks before the server's hour has turned, and so asks again.
  startListening({
    actionCreator: minutePassed,
    effect: (_, { dispatch, getState, getOriginalState }) => {
      const slotMs = selectCurrentSlotMs(getState());
      if (slotMs !== selectCurrentSlotMs(getOriginalState())) return;
      dispatch(util.invalidateTags(['Failed', { type: 'Hour', id: toIso(slotMs - HOUR_MS) }]));
    },
  });
};
