import { hex as contrast } from 'wcag-contrast';
import { bandOf, SCORE_BANDS, UNSCORED_BAND } from '../config/scoreBands.js';
import { PALETTES } from '../config/theme.js';

const PLAIN_GROUNDS = ['page', 'surface', 'tile', 'field', 'chip', 'tint', 'highlight'];
const TEXT_ON_GROUND = [
  ...['ink', 'muted', 'link', 'error', 'success', 'warning'].flatMap((text) =>
    PLAIN_GROUNDS.map((ground) => [text, ground]),
  ),
  ...['error', 'success', 'warning'].map((text) => [text, `${text}Ground`]),
  ['onAqua', 'aqua'],
  ['onBlue', 'blue'],
  ['onBlue', 'deepBlue'],
  ['waterName', 'water'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  test('keeps text at 4.5:1 or more', () => {
    expect(
      TEXT_ON_GROUND.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5),
    ).toEqual([]);
  });

  test('keeps an input’s border at 3:1 or more', () => {
    expect(contrast(colors.fieldBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test('in the dark, a floating control’s rim stands out from land and water', () => {
  const { rim, land, water } = PALETTES.dark;
  expect(Math.min(contrast(rim, land), contrast(rim, water))).toBeGreaterThanOrEqual(3);
});

test('a score is readable on every band', () => {
  expect(
    [...SCORE_BANDS, UNSCORED_BAND].filter(({ fill, ink }) => contrast(fill, ink) < 4.5),
  ).toEqual([]);
  expect([0, 100, null].map(bandOf)).toEqual([SCORE_BANDS[0], SCORE_BANDS[9], UNSCORED_BAND]);
});
