import fc from 'fast-check';
import {
  computeRegionDay,
  isForecastExpired,
  readForecast,
  scoresReply,
} from '../forecast/index.js';
import { addDays, slotsOf } from '../time/index.js';
import { aSpot, et, tideTable } from './support/coast.js';

const DATE = '2027-01-09';
const SPOTS = [
  aSpot({ id: 'bay' }),
  aSpot({ id: 'bayou', species: ['trout'] }),
  aSpot({ id: 'beach', nearest_station_id: '8726724' }),
];
const FALLING_BIAS = [{ spot_id: null, factor: 'tide_falling', weight: 8, catches: 4 }];

const dayWith = (windMphAt, date = DATE) => {
  const hours = new Map(slotsOf(date).map((atMs, slot) => [atMs, { wind_mph: windMphAt(slot) }]));
  return computeRegionDay({
    date,
    spots: SPOTS,
    tideTable,
    cells: [{ lat: 27.7, lon: -82.6, hours }],
  });
};
const overTheWire = (day, caller) =>
  readForecast(
    JSON.parse(
      JSON.stringify(scoresReply(day, { nowMs: et(`${day.date}T07:20`), hasPro: true, ...caller })),
    ),
  );

test('a score is the sum of its factors', () => {
  // 7 AM: falling 0.42 ft an hour, sunrise at 7:23, no moon event, and only redfish biting.
  const { hourly } = overTheWire(
    dayWith(() => 18),
    { bias: FALLING_BIAS },
  );
  expect(hourly.breakdownOf('bay', 7).factors).toEqual({
    tide: 30,
    wind: 11,
    solunar: 0,
    season: 10,
    light: 10,
    personal: 8,
  });
  expect(hourly.scoresOf('bay')[7]).toBe(69);
  expect(hourly.breakdownOf('bay', 9).factors).toMatchObject({ tide: 0, personal: 0 });
  expect(hourly.scoresOf('a spot of a later chart')).toBeNull();
});

test('without Pro there is the current hour and the window, with no bias', () => {
  const forecast = overTheWire(
    dayWith(() => 18),
    { hasPro: false, bias: FALLING_BIAS },
  );
  expect(forecast.hourly).toBeNull();
  expect(forecast.viewAt(et(`${DATE}T07:59`)).scoreOf('bay')).toBe(61);
  expect(forecast.viewAt(et(`${DATE}T08:00`))).toBeNull();
});

test('the window rests on home waters in this region, if there are any', () => {
  const day = dayWith(() => 8);
  const atHome = overTheWire(day, { homeSpotIds: ['beach', 'elsewhere'] });
  expect(atHome.window).toMatchObject({
    basis: 'home_waters',
    homeSpotIds: ['beach'],
    ...atHome.windowOf('beach'),
  });
  expect(overTheWire(day, { homeSpotIds: ['elsewhere'] }).window.basis).toBe('region');
});

test('any day and wind: free and Pro agree, the window is the best pair, and gaps in the wind do not move it', () => {
  const winds = fc.array(fc.integer({ min: 0, max: 35 }), { minLength: 25, maxLength: 25 });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 364 }), winds, (days, windsMph) => {
      const date = addDays('2027-01-01', days);
      const day = dayWith((slot) => windsMph[slot], date);
      const pro = overTheWire(day);
      const free = overTheWire(day, { hasPro: false });

      const medians = pro.hourly.views.map(
        (view) => SPOTS.map(({ id }) => view.scoreOf(id)).sort((a, b) => a - b)[1],
      );
      const pairSums = medians.slice(1).map((score, slot) => score + medians[slot]);
      const slot = pairSums.indexOf(Math.max(...pairSums));
      const [first, second] = pro.hourly.scoresOf('beach').slice(slot);
      expect(free.window.startMs).toBe(pro.slotsMs[slot]);
      expect(free.window.scoreOf('beach')).toBe(Math.round((first + second) / 2));

      const windowStartMs = (windMphAt) => overTheWire(dayWith(windMphAt, date)).window.startMs;
      expect(windowStartMs((hour) => (hour > 15 ? 8 : null))).toBe(windowStartMs(() => null));
    }),
    {
      seed: 27,
      numRuns: 25,
      examples: [
        [72, Array(25).fill(5)],
        [310, Array(25).fill(5)],
      ],
    },
  );
});

test('scores expire 24 elapsed hours after they were computed', () => {
  const computedAt = '2027-03-13T12:00:00Z';
  expect(isForecastExpired(computedAt, et('2027-03-14T12:00Z'))).toBe(false);
  expect(isForecastExpired(computedAt, et('2027-03-14T12:01Z'))).toBe(true);
});
