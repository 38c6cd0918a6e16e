import fc from 'fast-check';
import {
  filterCatches,
  leadersOf,
  likelySpecies,
  overallBiasOf,
  patternsOf,
  personalBests,
  tallyOf,
} from '../patterns/index.js';

const fishOf = (fields) => ({
  species: 'snook',
  caught_at: '2027-01-09T12:00:00.000Z',
  length_in: null,
  spot_id: null,
  conditions: null,
  ...fields,
});

const countsOf = (tally) => tally.map(({ count }) => count);

test('catches fall in the hour that the coast’s clock showed, whatever the season', () => {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/New_York',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const within = (from, to) => fc.integer({ min: Date.parse(from), max: Date.parse(to) });
  const instant = fc.oneof(
    within('1950-01-01', '2099-01-01'),
    within('2027-03-13', '2027-03-16'),
    within('2027-11-06', '2027-11-09'),
  );
  fc.assert(
    fc.property(fc.array(instant), (instants) => {
      const expected = Array(24).fill(0);
      for (const atMs of instants) expected[Number(clock.format(atMs))] += 1;
      const catches = instants.map((atMs) => fishOf({ caught_at: new Date(atMs).toISOString() }));
      expect(countsOf(patternsOf(catches).hour)).toEqual(expected);
    }),
    { seed: 6 },
  );
});

test('tide and moon count only the catches that have them', () => {
  const catches = [
    ...[0.97, 0.05, 0.45].map((phase) => ({ tide_phase: 'falling', moon_phase: phase })),
    { tide_phase: 'rising', moon_phase: 0.7 },
    { tide_phase: null, moon_phase: 0.5 },
    null,
  ].map((conditions) => fishOf({ conditions }));

  const { tide, moon } = patternsOf(catches);
  expect(countsOf(tide)).toEqual([1, 3, 0]);
  expect(countsOf(moon)).toEqual([2, 0, 2, 1]);
  expect(overallBiasOf(catches)).toEqual([
    { spot_id: null, factor: 'tide_falling', weight: 6, catches: 3 },
  ]);
});

test.each([
  [[3, 1, 0], []],
  [[0, 5, 0], [1]],
  [[7], [0]],
  [
    [20, 21, 7],
    [1, 0],
  ],
  [[12, 28, 8], [1]],
])('counts of %j are led by entries %j', (counts, leaders) => {
  const tally = counts.map((count, key) => ({ key, count }));
  expect(leadersOf(tally).map(({ key }) => key)).toEqual(leaders);
});

test('a personal best is the longest of its species, and a tie does not take it', () => {
  const first = fishOf({ length_in: 30, caught_at: '2026-05-01T12:00:00.000Z' });
  const tarpon = fishOf({ species: 'tarpon', length_in: 61 });
  const others = [
    fishOf({ length_in: 30 }),
    fishOf({ length_in: 9.5 }),
    fishOf({ species: 'jack' }),
  ];
  expect(personalBests([...others, first, tarpon])).toEqual([tarpon, first]);
  expect(personalBests([first, tarpon, ...others])).toEqual([tarpon, first]);
});

test('filters combine, and a date is the coast’s whole day', () => {
  const [before, first, last, after] = [
    '2027-11-07T03:59:59.999Z',
    '2027-11-07T04:00:00.000Z',
    '2027-11-08T04:59:59.999Z',
    '2027-11-08T05:00:00.000Z',
  ].map((time) => fishOf({ caught_at: time, spot_id: 'flat' }));
  const others = [
    { ...first, species: 'trout' },
    { ...first, spot_id: null },
  ];
  const catches = [before, first, last, after, ...others];
  const dates = { from: '2027-11-07', to: '2027-11-07' };

  expect(filterCatches(catches, { dates })).toEqual([first, last, ...others]);
  expect(filterCatches(catches, { dates, species: 'snook', spotId: 'flat' })).toEqual([
    first,
    last,
  ]);
  expect(tallyOf(catches, 'spot_id')).toEqual([{ key: 'flat', count: 5 }]);
});

test('the likely species are the angler’s recent ones, then the coast’s big three', () => {
  const caught = (species, count) => Array(count).fill(fishOf({ species }));
  const log = [...caught('trout', 10), ...caught('pompano', 40), ...caught('gag', 500)];
  expect(likelySpecies(log, 1).slice(0, 5)).toEqual([
    'pompano',
    'trout',
    'snook',
    'redfish',
    'sheepshead',
  ]);
});
