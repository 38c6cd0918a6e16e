// Replays recorded National Weather Service replies through the real provider. The expected values
// were read from the recordings separately, without this code.
// Usage: npm run weather:check -- <folder holding weather/, or that folder itself>
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { typedPath } from '@grassline/chart/steps/command.js';
import { advisoriesInEffect } from '@grassline/rules/advisories';
import { WEATHER_FIELDS } from '@grassline/rules/forecast';
import { MINUTE_MS, toIso } from '@grassline/rules/time';
import { createWeatherFeed } from '../providers/weather/index.js';

const NOW_MS = Date.parse('2027-01-13T12:00Z');

const given = typedPath(process.argv[2] ?? '');
const folder = [given, path.join(given, 'weather')].find((each) =>
  existsSync(path.join(each, 'alerts-empty.json')),
);
if (!folder) {
  console.error('Usage: npm run weather:check -- <folder holding weather/, or that folder itself>');
  process.exit(2);
}

/** Some recordings have `date:now +125 minutes` in place of a time. */
const withTimes = (text) =>
  text.replace(/date:now ([+-]\d+) (minutes|seconds)/g, (_, count, unit) =>
    toIso(NOW_MS + count * (unit === 'minutes' ? MINUTE_MS : 1000)),
  );

// The first part of the path names the recording that answers.
const server = createServer((req, res) => {
  const text = withTimes(readFileSync(path.join(folder, `${req.url.split('/')[1]}.json`), 'utf8'));
  res.writeHead(JSON.parse(text).status ?? 200).end(text);
}).listen(0, '127.0.0.1');
await once(server, 'listening');
after(() => server.close());

const feedOf = (recording) =>
  createWeatherFeed({
    settings: { WEATHER_FEED_URL: `http://127.0.0.1:${server.address().port}/${recording}` },
    clock: { nowMs: () => NOW_MS },
  });

const advisoriesOf = async (recording) =>
  (await feedOf(`alerts-${recording}`).alerts([])).advisories;

/** By UTC hour: mph, direction, gust, °F, and the chances of rain and thunder. */
const GRIDS = {
  'florida-TAE-2022': {
    '2022-02-03T22': [12.7, 170, 18.4, 72, 8, 0],
    '2022-02-04T19': [8.1, 320, 13.8, 69, 71, 20],
    '2022-02-10T12': [2.3, 350, 8.1, 39, 11, 0],
  },
  'kansas-TOP-2026': {
    '2026-09-02T02': [9.2, 170, 10.4, 82, 0, 0],
    '2026-09-06T15': [4.6, 200, 8.1, 83, 15, 10],
  },
  'marine-LOT-trimmed': {
    '2026-08-15T05': [6.9, 70, 10.4, 73, 18, 11],
    '2026-08-15T08': [6.9, 130, 9.2, 73, 31, 17],
  },
};

test('grids', async () => {
  const hoursWithWind = [];
  for (const [name, expected] of Object.entries(GRIDS)) {
    const { hours } = await feedOf(`gridpoints-${name}`).grid('/');
    hoursWithWind.push([...hours.values()].filter((hour) => 'wind_mph' in hour).length);
    for (const [time, values] of Object.entries(expected)) {
      const hour = hours.get(Date.parse(`${time}:00Z`));
      assert.deepEqual(
        WEATHER_FIELDS.map((field) => hour[field]),
        values,
      );
    }
  }
  assert.deepEqual(hoursWithWind, [181, 193, 83]);
});

test('points and zones', async () => {
  const gridPathOf = (name) => feedOf(`points-${name}`).gridPathAt({ lat: 0, lon: 0 });
  assert.equal(await gridPathOf('florida-land'), '/gridpoints/JAX/42,32');
  assert.equal(await gridPathOf('marine'), '/gridpoints/LOT/75,76');
  await assert.rejects(gridPathOf('marine-no-grid'));
  await assert.doesNotReject(feedOf('zone-coastal-GMZ470').confirmZone('GMZ470'));
});

test('alerts end when their hazard does', async () => {
  const endsOf = async (name) =>
    (await advisoriesOf(name)).map(({ expires }) => expires.slice(0, 19));
  assert.deepEqual(await endsOf('small-craft-advisory'), ['2026-11-04T12:00:00']);
  assert.deepEqual(await endsOf('naples-sca.date-tokens'), [
    '2027-01-13T20:05:00',
    '2027-01-13T14:05:00',
  ]);
  assert.deepEqual(await endsOf('special-marine-warning.date-tokens'), [
    '2027-01-13T12:29:15',
    '2027-01-13T12:59:15',
  ]);
});

test('tests and cancellations are dropped', async () => {
  assert.deepEqual(await advisoriesOf('empty'), []);
  assert.deepEqual(await advisoriesOf('cancelled-but-listed.date-tokens'), []);
  const kept = await advisoriesOf('list-test-cancel-update');
  assert.deepEqual(
    kept.map(({ severity }) => severity),
    ['Moderate', 'Moderate', 'Severe'],
  );
});

test('Hurricane Milton’s warnings come first', async () => {
  const shown = advisoriesInEffect(
    await advisoriesOf('milton-hillsborough'),
    Date.parse('2024-10-09T17:00-04:00'),
  );
  // The thirteenth, that morning's statement, ended at 5 PM.
  assert.equal(shown.length, 12);
  assert.deepEqual(
    shown.slice(0, 3).map(({ event }) => event),
    ['Storm Surge Warning', 'Hurricane Warning', 'Tornado Watch'],
  );
  assert.equal(shown[1].expires, '2024-10-10T02:15:00.000Z');
});

test('observations', async () => {
  const readings = await feedOf('observations-KSLC').observations('KSLC', 0, 0);
  assert.deepEqual(
    readings.map((reading) => reading.wind_mph),
    [15, 13.8, 15, 15, 15],
  );
  assert.deepEqual(readings[4], {
    atMs: Date.parse('2026-09-02T07:10Z'),
    wind_mph: 15,
    wind_dir_deg: 180,
    air_f: 73,
  });
});

test('errors are failures, never empty answers', async () => {
  for (const name of [
    '404-invalid-point',
    '404-marine-forecast',
    '500-unexpected',
    '503-grid-expired',
  ]) {
    await assert.rejects(feedOf(`error-${name}`).alerts([]), { status: parseInt(name, 10) });
  }
});
