// Compares tides with NOAA's published highs and lows, and the sky with an ephemeris.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { skyEvents } from '@grassline/rules/sky';
import { HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import { least, mean, median } from 'd3-array';
import { tideTable } from '../stations.js';
import { folderArgument, runCommand } from '../steps/command.js';
import { readCsv } from '../steps/gazetteer/tables.js';

const MATCH_MS = 2 * HOUR_MS;
const SKY_COLUMNS = {
  sunrise: 'sunrise',
  sunset: 'sunset',
  moonrise: 'moonrise',
  moonset: 'moonset',
  overhead: 'moon_upper_transit',
  underfoot: 'moon_lower_transit',
};

const nearest = (events, kind, atMs) =>
  least(
    events
      .filter((event) => event.kind === kind)
      .map((event) => ({ ...event, errorMs: Math.abs(event.atMs - atMs) })),
    ({ errorMs }) => errorMs,
  );

/** How far our nearest marker is from each published high and low. */
const tideErrorsIn = (folder) =>
  readdirSync(folder).flatMap((file) => {
    const stationId = file.match(/^noaa-hilo-(\w+)\.csv$/)?.[1];
    if (!stationId) return [];

    return readCsv(join(folder, file)).map((row) => {
      const atMs = Date.parse(row.time_utc);
      const { markers } = tideTable.curve(stationId, atMs);
      const ours = nearest(markers, row.type === 'H' ? 'high' : 'low', atMs);
      return { errorMs: ours.errorMs, errorFt: ours.heightFt - row.predicted_ft_mllw };
    });
  });

const skyErrorsMsOf = (row) => {
  const position = { lat: Number(row.lat), lon: Number(row.lon) };
  return Object.entries(SKY_COLUMNS)
    .filter(([, column]) => row[column])
    .map(([kind, column]) => {
      const atMs = Date.parse(row[column]);
      return nearest(skyEvents(position, atMs), kind, atMs).errorMs;
    });
};

const skyErrorsMsIn = (folder) =>
  readdirSync(folder)
    .flatMap((file) => readCsv(join(folder, file)))
    .flatMap(skyErrorsMsOf);

await runCommand(() => {
  const folder = folderArgument('npm run almanac:check -- <folder holding tides/ and sky/>');
  const published = tideErrorsIn(join(folder, 'tides'));
  const matched = published.filter(({ errorMs }) => errorMs <= MATCH_MS);
  const skyErrorsMs = skyErrorsMsIn(join(folder, 'sky'));

  console.log(
    `${published.length} published highs and lows, ${skyErrorsMs.length} sun and moon events`,
  );
  for (const [measure, value, limit] of [
    ['Tide height error, RMS ft', Math.sqrt(mean(matched, ({ errorFt }) => errorFt ** 2)), 0.05],
    ['Tide time error, median minutes', median(matched, ({ errorMs }) => errorMs / MINUTE_MS), 5],
    ['Tides with no marker within 2 hours, %', 100 - (100 * matched.length) / published.length, 3],
    ['Sun and moon error, worst seconds', Math.max(...skyErrorsMs) / 1000, 10],
  ]) {
    console.log(`${measure}: ${value.toFixed(3)} (limit ${limit})`);
    if (!(value <= limit)) process.exitCode = 1;
  }
});
