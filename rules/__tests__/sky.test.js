import { lightAt, moonAt, moonEventAt, moonPhaseName, skyEvents } from '../sky/index.js';
import { dayBounds } from '../time/index.js';
import { et } from './support/coast.js';

const TAMPA = { lat: 27.9506, lon: -82.4572 };

// Computed with PyEphem 4.1.4.
test.each([
  [
    '2027-01-14',
    {
      underfoot: '05:14:23',
      sunrise: '07:22:23',
      moonrise: '11:08:58',
      overhead: '17:36:11',
      sunset: '17:55:34',
    },
  ],
  [
    '2027-03-14',
    {
      moonset: '00:08:05',
      underfoot: '06:21:14',
      sunrise: '07:40:39',
      moonrise: '11:32:05',
      overhead: '18:51:19',
      sunset: '19:37:48',
    },
  ],
  [
    '2027-08-15',
    {
      overhead: '00:01:28',
      moonset: '05:24:42',
      sunrise: '06:59:59',
      underfoot: '12:24:14',
      moonrise: '19:17:53',
      sunset: '20:08:17',
    },
  ],
])('the events of %s are within 10 seconds of an ephemeris', (date, expected) => {
  const { startMs, endMs } = dayBounds(date);
  const events = skyEvents(TAMPA, startMs, endMs).filter(
    ({ atMs }) => atMs >= startMs && atMs < endMs,
  );

  expect(events.map(({ kind }) => kind)).toEqual(Object.keys(expected));
  for (const { kind, atMs } of events) {
    expect(Math.abs(atMs - et(`${date}T${expected[kind]}`))).toBeLessThan(10_000);
  }
});

test.each([
  ['2027-01-14T04:10', null, 'night'],
  ['2027-01-14T04:20', 'underfoot', 'night'],
  ['2027-01-14T06:30', null, 'dawn'],
  ['2027-01-14T08:30', null, 'day'],
  ['2027-01-14T11:30', 'moonrise', 'day'],
  ['2027-01-14T11:45', null, 'day'],
  ['2027-01-14T18:30', 'overhead', 'dusk'],
  ['2027-01-14T19:00', null, 'night'],
  ['2027-08-14T23:30', 'overhead', 'night'],
])('at %s the moon’s period is %s and the light is %s', (time, moonEvent, light) => {
  const events = skyEvents(TAMPA, et(time));
  expect([moonEventAt(events, et(time)), lightAt(events, et(time))]).toEqual([moonEvent, light]);
});

test('the moon’s phase is its place in the cycle', () => {
  expect(moonAt(et('2027-08-15T12:00')).phase).toBeCloseTo(0.45038, 3);
  expect([0.99, 0.1, 0.25, 0.45, 0.5, 0.6, 0.9].map(moonPhaseName)).toEqual([
    'New moon',
    'Waxing crescent',
    'First quarter',
    'Waxing gibbous',
    'Full moon',
    'Waning gibbous',
    'Waning crescent',
  ]);
});
