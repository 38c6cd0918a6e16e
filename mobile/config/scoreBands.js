const DARK_INK = '#101820';
const LIGHT_INK = '#FFFFFF';

/** Red to green over a fixed 0–100. Most scores fall in 30–90, so the bands are narrowest there. */
export const SCORE_BANDS = [
  { from: 0, fill: '#8E1B1B', ink: LIGHT_INK },
  { from: 25, fill: '#D13F2A', ink: LIGHT_INK },
  { from: 37, fill: '#EA7B2C', ink: DARK_INK },
  { from: 47, fill: '#F1A72F', ink: DARK_INK },
  { from: 55, fill: '#F2C933', ink: DARK_INK },
  { from: 62, fill: '#BBCC3B', ink: DARK_INK },
  { from: 68, fill: '#87C343', ink: DARK_INK },
  { from: 75, fill: '#42AA4F', ink: DARK_INK },
  { from: 84, fill: '#1D8348', ink: LIGHT_INK },
  { from: 93, fill: '#075E3B', ink: LIGHT_INK },
];

export const UNSCORED_BAND = { fill: '#A7B1BC', ink: DARK_INK };

/** @param {number | null} score */
export const bandOf = (score) =>
  score === null ? UNSCORED_BAND : SCORE_BANDS.findLast((band) => score >= band.from);
