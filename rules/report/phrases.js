import { speciesName } from '../species/index.js';
import { coastTime } from '../time/index.js';
import { compassWord } from '../wording/index.js';

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Joins sentences, leaving out those that the day gave no cause for. */
export const paragraph = (...sentences) => sentences.filter(Boolean).map(capitalised).join(' ');

/** `a, b and c` */
export const listed = (items, lastJoin = ' and ') =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(lastJoin);

export const withArticle = (text) => `${/^[aeiou]/.test(text) ? 'an' : 'a'} ${text}`;

/** `east wind`, or `wind` when its direction is unknown. */
export const windWords = ({ wind_dir_deg: fromDeg }, noun = 'wind') =>
  fromDeg === null ? noun : `${compassWord(fromDeg)} ${noun}`;

export const fishWords = (code) => speciesName(code).toLowerCase().replace('spanish', 'Spanish');

/** `in the morning`, `around midday`, `after dark` */
export const timeOfDay = (atMs, { sunriseMs, sunsetMs }) => {
  const { hour } = coastTime(atMs);
  if (atMs < sunriseMs) return hour < 4 ? 'in the wee hours' : 'before sunrise';
  if (atMs > sunsetMs) return hour < 22 ? 'after sunset' : 'late at night';
  if (hour < 11) return 'in the morning';
  if (hour < 14) return 'around midday';
  return hour < 18 ? 'in the afternoon' : 'in the evening';
};
