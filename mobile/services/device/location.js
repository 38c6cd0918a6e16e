import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

const currentFix = (mayAsk) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      maximumAge: 0,
      // Android would otherwise ask to turn location on, whenever the chart came to the front.
      mayShowUserSettingsDialog: mayAsk,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * Where the phone is.
 *
 * @param {object} options
 * @param {boolean} options.mayAsk - whether the system's prompts may be shown
 * @param {number} [options.withinM] - with precise location off, a phone's answer is miles out
 * @returns {Promise<{ position: { lat: number, lon: number } }
 *   | { problem: 'denied' | 'unavailable' | 'approximate' }>}
 */
export const locate = async ({ mayAsk, withinM = Infinity }) => {
  try {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { problem: 'denied' };
    const { coords } = await currentFix(mayAsk);
    if (coords.accuracy > withinM) return { problem: 'approximate' };
    return { position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
};
