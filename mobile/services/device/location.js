import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

const currentFix = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * Where the phone is.
 *
 * @param {{ mayAsk: boolean }} options - whether the system's permission prompt may be shown
 * @returns {Promise<{ position: { lat: number, lon: number } } | { problem: 'denied' | 'unavailable' }>}
 */
export const locate = async ({ mayAsk }) => {
  try {
    const { granted } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { problem: 'denied' };
    const { coords } = await currentFix();
    return { position: { lat: coords.latitude, lon: coords.longitude } };
  } catch {
    return { problem: 'unavailable' };
  }
};
