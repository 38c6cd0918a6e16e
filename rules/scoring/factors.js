import { isLowLight } from '../sky/index.js';
import { isBiting } from '../species/index.js';

export const FACTOR_MAXIMUMS = {
  tide: 30,
  wind: 20,
  solunar: 20,
  season: 20,
  light: 10,
  personal: 10,
};

const UNKNOWN_WIND_POINTS = 10;

/** Full points from 0.3 ft an hour. */
export const tidePoints = ({ phase, rateFtPerHour }) =>
  phase === 'slack' ? 0 : Math.min(FACTOR_MAXIMUMS.tide, Math.round(100 * rateFtPerHour));

/** A ripple hides the angler, so flat calm earns half. `null` is unknown, never calm. */
export const windPoints = (windMph) => {
  if (windMph === null) return UNKNOWN_WIND_POINTS;
  if (windMph < 5) return Math.round(10 + 2 * windMph);
  if (windMph <= 12) return FACTOR_MAXIMUMS.wind;
  return Math.max(0, Math.round((FACTOR_MAXIMUMS.wind * (25 - windMph)) / 13));
};

const SOLUNAR_POINTS = { major: FACTOR_MAXIMUMS.solunar, minor: 10, none: 0 };

export const solunarPoints = (period) => SOLUNAR_POINTS[period];

export const seasonPoints = (speciesCodes, month) => {
  const biting = speciesCodes.filter((code) => isBiting(code, month));
  return Math.round((FACTOR_MAXIMUMS.season * biting.length) / speciesCodes.length);
};

export const lightPoints = (light) => (isLowLight(light) ? FACTOR_MAXIMUMS.light : 0);

export const totalScore = ({ tide, wind, solunar, season, light, personal }) =>
  Math.max(0, Math.min(100, tide + wind + solunar + season + light + personal));
