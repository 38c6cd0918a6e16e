import { METERS_PER_MILE } from '@grassline/rules/geometry';
import { DAY_MS, HOUR_MS, MINUTE_MS, slotStartOf, toIso } from '@grassline/rules/time';

// The real feed starts six hours back. A whole day back, a new database has this morning's wind.
const HOURS_BEHIND = 25;
const HOURS_AHEAD = 7 * 24 + 1;
const OBSERVED_AT_MS = 53 * MINUTE_MS;
const OBSERVATIONS_KEPT_MS = 7 * DAY_MS;

const toKmh = (mph) => (mph === null ? null : (mph * METERS_PER_MILE) / 1000);

const MEASURES = {
  windSpeed: { unit: 'km_h-1', read: ({ windMph }) => toKmh(windMph) },
  windDirection: { unit: 'degree_(angle)', read: ({ fromDeg }) => fromDeg },
  windGust: { unit: 'km_h-1', read: ({ gustMph }) => toKmh(gustMph) },
  temperature: { unit: 'degC', read: ({ airF }) => (airF - 32) / 1.8 },
};

const LAYERS = {
  ...MEASURES,
  probabilityOfPrecipitation: { unit: 'percent', read: ({ rainPct }) => rainPct },
  probabilityOfThunder: { unit: 'percent', read: ({ thunderPct }) => thunderPct },
};

const forEach = (measures, describe) =>
  Object.fromEntries(
    Object.entries(measures).map(([name, { unit, read }]) => [
      name,
      describe(`wmoUnit:${unit}`, read),
    ]),
  );

/** Equal hours are merged, as the feed merges them. */
const mergeHours = (values, startMs) => {
  const breaks = [...values.keys()].filter((i) => i === 0 || values[i] !== values[i - 1]);
  return breaks.map((first, i) => ({
    validTime: `${toIso(startMs + first * HOUR_MS)}/PT${(breaks[i + 1] ?? values.length) - first}H`,
    value: values[first],
  }));
};

export const feature = (properties) => ({ type: 'Feature', geometry: null, properties });

const collection = (items) => ({ type: 'FeatureCollection', features: items.map(feature) });

export const gridReply = (weatherAt, nowMs) => {
  const startMs = slotStartOf(nowMs) - HOURS_BEHIND * HOUR_MS;
  const hours = Array.from({ length: HOURS_BEHIND + HOURS_AHEAD }, (_, i) =>
    weatherAt(startMs + (i + 0.5) * HOUR_MS),
  );
  return feature({
    updateTime: toIso(slotStartOf(nowMs)),
    ...forEach(LAYERS, (uom, read) => ({ uom, values: mergeHours(hours.map(read), startMs) })),
  });
};

/** One an hour, the newest first, for as long as the feed keeps them. */
export const observationsReply = (weatherAt, { start, end }, nowMs) => {
  const firstMs = Math.max(Date.parse(start), nowMs - OBSERVATIONS_KEPT_MS);
  const lastMs = slotStartOf(Math.min(Date.parse(end), nowMs) - OBSERVED_AT_MS) + OBSERVED_AT_MS;
  const observations = [];
  for (let atMs = lastMs; atMs >= firstMs; atMs -= HOUR_MS) {
    const measure = (unitCode, read) => ({
      unitCode,
      value: read(weatherAt(atMs)),
      qualityControl: 'V',
    });
    observations.push({ timestamp: toIso(atMs), ...forEach(MEASURES, measure) });
  }
  return collection(observations);
};

/** Fills in whatever an alert leaves out. It is in effect for the next six hours by default. */
export const completeAlert = ({ event = 'Small Craft Advisory', ...given }, index, nowMs) => ({
  id: `sample-alert-${index}`,
  event,
  status: 'Actual',
  messageType: 'Alert',
  urgency: 'Expected',
  severity: event.endsWith('Warning') ? 'Severe' : 'Minor',
  effective: toIso(slotStartOf(nowMs)),
  onset: null,
  expires: toIso(slotStartOf(nowMs) + 6 * HOUR_MS),
  ends: null,
  areaDesc: 'Sample coastal waters',
  headline: `${event} for the sample coastal waters`,
  description: 'This is a sample, not an official message.',
  instruction: null,
  ...given,
});

/** An alert without `geocode.UGC` covers every zone. */
export const alertsReply = (alerts, zoneIds) =>
  collection(
    alerts.filter(({ geocode }) => geocode?.UGC.some((id) => zoneIds.includes(id)) ?? true),
  );
