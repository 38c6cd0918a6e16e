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

const TIDE_POINTS_PER_FT_AN_HOUR = 100;

const UNKNOWN_WIND_POINTS = 10;
const CALM_POINTS = 10;
const WIND_MPH = { idealFrom: 5, idealTo: 12, blownOut: 25 };

/** Full points from 0.3 ft an hour. */
export const tidePoints = ({ phase, rateFtPerHour }) =>
  phase === 'slack'
    ? 0
    : Math.min(FACTOR_MAXIMUMS.tide, Math.round(TIDE_POINTS_PER_FT_AN_HOUR * rateFtPerHour));

/** A ripple hides the angler, so flat calm earns half. `null` is unknown, never calm. */
export const windPoints = (windMph) => {
  if (windMph === null) return UNKNOWN_WIND_POINTS;

  const { idealFrom, idealTo, blownOut } = WIND_MPH;
  const fullPoints = FACTOR_MAXIMUMS.wind;
  if (windMph < idealFrom) {
    return Math.round(CALM_POINTS + ((fullPoints - CALM_POINTS) / idealFrom) * windMph);
  }
  if (windMph <= idealTo) return fullPoints;
  return Math.max(0, Math.round((fullPoints * (blownOut - windMph)) / (blownOut - idealTo)));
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
