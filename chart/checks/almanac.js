// Compares tides with NOAA's published highs and lows, and the sky with an ephemeris.
// Usage: npm run almanac:check -- <folder holding tides/ and sky/>
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { median } from '@grassline/rules/scoring';
import { skyEvents } from '@grassline/rules/sky';
import { HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import { parse } from 'csv-parse/sync';
import { least, mean } from 'd3-array';
import { tideTable } from '../stations.js';

const MATCH_MS = 2 * HOUR_MS;
const SKY_COLUMNS = {
  sunrise: 'sunrise',
  sunset: 'sunset',
  moonrise: 'moonrise',
  moonset: 'moonset',
  overhead: 'moon_upper_transit',
  underfoot: 'moon_lower_transit',
};

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run almanac:check -- <folder holding tides/ and sky/>');
  process.exit(2);
}

const readRows = (...file) =>
  parse(readFileSync(path.join(folder, ...file)), { columns: true, bom: true });

const nearest = (events, kind, atMs) =>
  least(
    events
      .filter((event) => event.kind === kind)
      .map((event) => ({ ...event, errorMs: Math.abs(event.atMs - atMs) })),
    ({ errorMs }) => errorMs,
  );

const published = readdirSync(path.join(folder, 'tides')).flatMap((file) => {
  const stationId = file.match(/^noaa-hilo-(\w+)\.csv$/)?.[1];
  if (!stationId) return [];
  return readRows('tides', file).map((row) => {
    const atMs = Date.parse(row.time_utc);
    const ours = nearest(
      tideTable.curve(stationId, atMs).markers,
      row.type === 'H' ? 'high' : 'low',
      atMs,
    );
    return { errorMs: ours.errorMs, errorFt: ours.heightFt - row.predicted_ft_mllw };
  });
});
const matched = published.filter(({ errorMs }) => errorMs <= MATCH_MS);

const skyErrorsMs = readdirSync(path.join(folder, 'sky'))
  .flatMap((file) => readRows('sky', file))
  .flatMap((row) =>
    Object.entries(SKY_COLUMNS)
      .filter(([, column]) => row[column])
      .map(([kind, column]) => {
        const atMs = Date.parse(row[column]);
        return nearest(skyEvents({ lat: Number(row.lat), lon: Number(row.lon) }, atMs), kind, atMs)
          .errorMs;
      }),
  );

console.log(
  `${published.length} published highs and lows, ${skyErrorsMs.length} sun and moon events`,
);
for (const [measure, value, limit] of [
  ['Tide height error, RMS ft', Math.sqrt(mean(matched, ({ errorFt }) => errorFt ** 2)), 0.05],
  ['Tide time error, median minutes', median(matched.map(({ errorMs }) => errorMs / MINUTE_MS)), 5],
  ['Tides with no marker within 2 hours, %', 100 - (100 * matched.length) / published.length, 3],
  ['Sun and moon error, worst seconds', Math.max(...skyErrorsMs) / 1000, 10],
]) {
  console.log(`${measure}: ${value.toFixed(3)} (limit ${limit})`);
  if (!(value <= limit)) process.exitCode = 1;
}
