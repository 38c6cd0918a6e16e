import { DAY_MS, HOUR_MS } from '@grassline/rules/time';
import { LRUCache } from 'lru-cache';
import { Interval } from 'luxon';
import { z } from 'zod';
import { toBearing, toFahrenheit, toMph } from './units.js';

const LONGEST_INTERVAL_MS = 30 * DAY_MS;

const layerOf = (value) =>
  z.object({
    uom: z.string().nullish(),
    values: z.array(z.object({ validTime: z.string(), value: value.nullable() })),
  });

const numberLayer = layerOf(z.number());
const wordedWeather = z.object({ weather: z.string().nullable(), coverage: z.string().nullable() });

const gridReply = z.object({
  properties: z.object({
    updateTime: z.iso.datetime({ offset: true }),
    windSpeed: numberLayer,
    windDirection: numberLayer.optional(),
    windGust: numberLayer.optional(),
    temperature: numberLayer.optional(),
    probabilityOfPrecipitation: numberLayer.optional(),
    probabilityOfThunder: numberLayer.optional(),
    weather: layerOf(z.array(wordedWeather)).optional(),
  }),
});

const pointReply = z.object({
  properties: z.object({ gridId: z.string(), gridX: z.int(), gridY: z.int() }),
});

// Some offices give thunder only in words. Each stands for a band of chances; this is its floor.
const THUNDER_PCT = {
  chance: 30,
  scattered: 30,
  likely: 60,
  numerous: 60,
  definite: 80,
  widespread: 80,
  occasional: 80,
  frequent: 80,
  periods: 80,
};
const SLIGHT_THUNDER_PCT = 20;

const thunderFromWords = (entries) => {
  const storms = entries?.find(({ weather }) => weather === 'thunderstorms');
  return storms ? (THUNDER_PCT[storms.coverage] ?? SLIGHT_THUNDER_PCT) : 0;
};

const toPercent = (value) => (value === null ? null : Math.round(value));

/** Where two layers give one field, the later has the last word. */
const LAYERS = [
  ['windSpeed', 'wind_mph', toMph],
  ['windDirection', 'wind_dir_deg', toBearing],
  ['windGust', 'gust_mph', toMph],
  ['temperature', 'air_f', toFahrenheit],
  ['probabilityOfPrecipitation', 'rain_pct', toPercent],
  ['weather', 'thunder_pct', thunderFromWords],
  ['probabilityOfThunder', 'thunder_pct', toPercent],
];

/** The slots whose half hour an interval covers. Layers and cells repeat the same few hundred. */
const slotsByInterval = new LRUCache({
  max: 5000,
  memoMethod: (validTime) => {
    const { start, end } = Interval.fromISO(validTime, { zone: 'utc' });
    if (!start || end - start > LONGEST_INTERVAL_MS) {
      throw new Error(`${validTime} is not a forecast's interval`);
    }
    const [first, last] = [start, end].map((time) => Math.ceil(time.toMillis() / HOUR_MS - 0.5));
    return Array.from({ length: last - first }, (_, i) => (first + i) * HOUR_MS);
  },
});

/** The path of the grid cell that a reply of `/points` names. */
export const readGridPath = (body) => {
  const { gridId, gridX, gridY } = pointReply.parse(body).properties;
  return `/gridpoints/${gridId}/${gridX},${gridY}`;
};

/**
 * @returns {{ issuedAtMs: number, hours: Map<number, object> }} `hours` maps a slot's start to
 *   those of the WEATHER_FIELDS that are known
 */
export const readGrid = (body) => {
  const { properties } = gridReply.parse(body);
  const hours = new Map();
  for (const [name, field, convert] of LAYERS) {
    const { uom, values = [] } = properties[name] ?? {};
    for (const { validTime, value } of values) {
      const converted = convert(value, uom);
      for (const slotMs of slotsByInterval.memo(validTime)) {
        if (!hours.has(slotMs)) hours.set(slotMs, {});
        if (converted !== null) hours.get(slotMs)[field] = converted;
      }
    }
  }
  return { issuedAtMs: Date.parse(properties.updateTime), hours };
};
