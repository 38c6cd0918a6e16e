import { WEATHER_FIELDS } from '@grassline/rules/forecast';
import { z } from 'zod';

/**
 * @typedef {object} KeptRequest - axios's options for a GET whose reply is kept on the phone, and:
 * @property {string} key - where the reply is kept
 * @property {z.ZodType} shape - what the screens rely on. It turns away a damaged entry, and the
 *   sign-in page of a marina's Wi-Fi.
 * @property {string[]} [freeFields] - those of a Pro reply that outlast the plan
 */

export const FORECAST_KEY_PREFIX = 'v1/forecast/';

const keyOf = (...parts) => FORECAST_KEY_PREFIX + parts.join('/');

const instant = z.iso.datetime();
const numbers = z.array(z.number());
const objects = z.array(z.object({}));
const columns = (names) =>
  z.array(z.object(Object.fromEntries(names.map((name) => [name, z.custom(Array.isArray)]))));

const scoredSpan = z.object({
  start: instant,
  end: instant,
  scores: numbers,
  tides: objects,
  weather: objects,
});

const freeScores = z.object({
  date: z.iso.date(),
  computed_at: instant,
  spot_ids: z.array(z.string()),
  spot_stations: numbers,
  spot_cells: numbers,
  spot_window_slots: numbers,
  window: scoredSpan.extend({ score: z.number(), home_spot_ids: z.array(z.string()) }),
  current: scoredSpan.nullable(),
  hours: z.never().optional(),
});

const proScores = freeScores.extend({
  hours: z.array(instant),
  stations: columns([
    'tide',
    'height_ft',
    'rate_ft_h',
    'phase',
    'solunar',
    'moon_event',
    'light',
    'daylight',
  ]),
  cells: columns(['wind', ...WEATHER_FIELDS]),
  spot_seasons: numbers,
  bias: objects,
});

const scores = z.union([freeScores, proScores]);

const bestWindow = z.object({
  date: z.iso.date(),
  start: instant,
  end: instant,
  score: z.number(),
  why: z.string(),
});

const freeReport = z.object({
  date: z.iso.date(),
  generated_at: instant,
  window: bestWindow.extend({ home_spot_ids: z.array(z.string()) }),
  tomorrow_window: bestWindow.nullable(),
  headline: z.string().optional(),
  tide_story: z.never().optional(),
});

const proReport = freeReport.extend({
  remaining_window: bestWindow.nullable(),
  daylight_window: bestWindow.nullable(),
  tide_story: z.string(),
  tide: z.object({ station_id: z.string() }),
  weather_story: z.string(),
  weather: z.array(z.object({ name: z.string() })),
  sky_story: z.string(),
  species_story: z.string(),
  species: z.array(z.string()),
  lure_advice: z.array(z.object({ species: z.string(), advice: z.string() })),
});

const report = z.union([freeReport, proReport]);

const outlook = z.object({ computed_at: instant, days: z.array(bestWindow) });

const fieldsOf = ({ shape }, proMark) => [
  'region',
  'is_sample',
  ...Object.keys(shape).filter((field) => field !== proMark),
];

/** @returns {KeptRequest} */
export const scoresRequest = ({ viewer, region, date }) => ({
  url: '/scores',
  params: { region, date },
  key: keyOf(viewer, 'scores', region, date),
  shape: scores,
  freeFields: fieldsOf(freeScores, 'hours'),
});

/** @returns {KeptRequest} */
export const reportRequest = ({ viewer, region, date }) => ({
  url: `/reports/${region}/${date}`,
  key: keyOf(viewer, 'report', region, date),
  shape: report,
  freeFields: fieldsOf(freeReport, 'tide_story'),
});

/** @returns {KeptRequest} */
export const outlookRequest = ({ viewer, region }) => ({
  url: `/outlook/${region}`,
  key: keyOf(viewer, 'outlook', region),
  shape: outlook,
});
