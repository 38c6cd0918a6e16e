import { windPoints } from '@grassline/rules/scoring';
import { formatWind } from '@grassline/rules/wording';
import { readGrid, readGridPath } from '../providers/weather/grid.js';
import { readObservations } from '../providers/weather/observations.js';

const msAt = (time) => Date.parse(`2027-01-13T${time}-05:00`);

const NOON = '2027-01-13T17:00:00+00:00';
const layer = (uom, value, validTime = `${NOON}/PT1H`) => ({
  uom,
  values: [{ validTime, value }],
});
const hoursOf = (layers) =>
  readGrid({ properties: { updateTime: NOON, windSpeed: { values: [] }, ...layers } }).hours;

test.each([
  [29, 'wmoUnit:km_h-1', '18 mph', 11],
  [8.06, 'wmoUnit:m_s-1', '18 mph', 11],
  [10, 'kt', '12 mph', 20],
  [0, 'wmoUnit:km_h-1', 'Calm', 10],
  [null, 'wmoUnit:km_h-1', 'Wind unknown', 10],
  [29, 'wmoUnit:furlong_d-1', 'Wind unknown', 10],
  [29, undefined, 'Wind unknown', 10],
])('a wind of %s %s reads “%s” and earns %i points', (value, uom, words, points) => {
  const { wind_mph: windMph = null } = hoursOf({ windSpeed: layer(uom, value) }).get(msAt('12:00'));
  expect([formatWind({ wind_mph: windMph, wind_dir_deg: null }), windPoints(windMph)]).toEqual([
    words,
    points,
  ]);
});

test.each([
  [`${NOON}/P1DT2H`, '12:00', 26],
  [`${NOON}/2027-01-13T20:00:00+00:00`, '12:00', 3],
  [`PT2H/${NOON}`, '10:00', 2],
  ['2027-01-13T12:45:00-05:00/PT1H', '13:00', 1],
])('%s covers the slots from %s, %i in all', (validTime, first, count) => {
  const slotsMs = [...hoursOf({ temperature: layer('wmoUnit:degC', 20, validTime) }).keys()];
  expect([slotsMs[0], slotsMs.length]).toEqual([msAt(first), count]);
});

test('thunder comes from its own layer, else from the worded forecast', () => {
  const weather = layer(undefined, [{ coverage: 'likely', weather: 'thunderstorms' }]);
  const thunderOf = (pct) =>
    hoursOf({ weather, probabilityOfThunder: layer(undefined, pct) }).get(msAt('12:00'));
  expect([thunderOf(45), thunderOf(null)]).toEqual([{ thunder_pct: 45 }, { thunder_pct: 60 }]);
});

test('an error sent as a 200, a point with no grid and a broken interval are refused', () => {
  expect(() => readGrid({ title: 'Unexpected Problem', status: 500 })).toThrow();
  expect(() => readGridPath({ properties: { gridId: null, gridX: null, gridY: null } })).toThrow();
  for (const validTime of ['soon', `${NOON}/P900Y`]) {
    expect(() => hoursOf({ windGust: layer('kt', 1, validTime) })).toThrow(/interval/);
  }
});

test('observations that failed quality control are unknown, and a calm has no direction', () => {
  const properties = {
    timestamp: NOON,
    windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 0, qualityControl: 'V' },
    windDirection: { unitCode: 'wmoUnit:degree_(angle)', value: 0, qualityControl: 'V' },
    temperature: { unitCode: 'wmoUnit:degC', value: 60, qualityControl: 'X' },
  };
  expect(readObservations({ features: [{ properties }] })).toEqual([
    { atMs: msAt('12:00'), wind_mph: 0, wind_dir_deg: null, air_f: null },
  ]);
});
