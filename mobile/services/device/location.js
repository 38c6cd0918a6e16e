import * as Location from 'expo-location';
import { withinTime } from '../timeLimit.js';

const FIX_TIMEOUT_MS = 15_000;

const currentFix = (mayAsk) =>
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    maximumAge: 0,
    // Android would otherwise ask to turn location on, whenever the chart came to the front.
    mayShowUserSettingsDialog: mayAsk,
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
    const { coords } = await withinTime(FIX_TIMEOUT_MS, currentFix(mayAsk), {});
    if (!coords) return { problem: 'unavailable' };
    if (coords.accuracy > withinM) return { problem: 'approximate' };
    return { position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
};
