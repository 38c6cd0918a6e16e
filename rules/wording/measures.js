const COMPASS = [
  ['N', 'north'],
  ['NE', 'northeast'],
  ['E', 'east'],
  ['SE', 'southeast'],
  ['S', 'south'],
  ['SW', 'southwest'],
  ['W', 'west'],
  ['NW', 'northwest'],
];

const compassEntry = (bearingDeg) => COMPASS[Math.round(bearingDeg / 45) % COMPASS.length];

/** `NE` */
export const compassPoint = (bearingDeg) => compassEntry(bearingDeg)[0];

/** `northeast` */
export const compassWord = (bearingDeg) => compassEntry(bearingDeg)[1];

/** Rounds without leaving a negative zero. */
export const roundTo = (value, decimals) => Number(value.toFixed(decimals)) + 0;

/** `−0.5 ft`, with a true minus sign. */
export const formatFeet = (heightFt, decimals = 1) =>
  `${roundTo(heightFt, decimals).toFixed(decimals).replace('-', '−')} ft`;

/** `0.7 mi`, `12 mi` */
export const formatMiles = (miles) => `${miles.toFixed(miles < 9.95 ? 1 : 0)} mi`;

/** `E 8 mph`, `Calm` or `Wind unknown`. The direction is where it blows from. */
export const formatWind = ({ wind_mph: windMph, wind_dir_deg: fromDeg }) => {
  if (windMph === null) return 'Wind unknown';
  if (Math.round(windMph) === 0) return 'Calm';
  return `${fromDeg === null ? '' : `${compassPoint(fromDeg)} `}${Math.round(windMph)} mph`;
};

/** `1 catch`, `2,000 catches` */
export const countOf = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

// High and low water are not slack current, least of all in a pass, so the words promise none.
export const TIDE_PHASE_NAMES = { rising: 'Rising', falling: 'Falling', slack: 'Turning' };
export const SOLUNAR_NAMES = { major: 'Major period', minor: 'Minor period', none: 'No period' };
export const LIGHT_NAMES = { dawn: 'Dawn', day: 'Full day', dusk: 'Dusk', night: 'Night' };
