import times from 'es-toolkit/compat/times';
import fc from 'fast-check';
import Papa from 'papaparse';
import { badgeProgress } from '../badges/index.js';
import {
  catchesAsCsv,
  catchesAsGpx,
  changedFields,
  photoFactsOf,
  tripCovering,
} from '../logbook/index.js';
import { SPECIES_CODES } from '../species/index.js';
import { parseRecord } from '../validation/index.js';

const FISH = { species: 'snook', caught_at: '2027-01-09T12:00:00.000Z', lat: 27.76, lon: -82.63 };
const NOW = { latestMs: Date.parse('2027-01-10T00:00Z') };

const parseCatch = (values) => parseRecord('catches', { ...FISH, ...values }, NOW);

describe('a catch’s rules', () => {
  test.each([
    ...[
      '27.5',
      '27,5',
      '27 1/2',
      '27-1/2"',
      '27½',
      '27 ½ in.',
      ' 27.5 Inches ',
      '２７.５',
      27.5,
    ].map((typed) => [typed, 27.5]),
    ...['27"', '27”', '27″', "27''", '27 in', '27.'].map((typed) => [typed, 27]),
    ...['', '  ', null, undefined].map((typed) => [typed, null]),
    ['7,5', 7.5],
    ['80', 80],
    ['1', 1],
  ])('a length of %p is %p', (typed, inches) => {
    expect(parseCatch({ length_in: typed }).length_in).toBe(inches);
  });

  test.each([
    '80,5',
    '95',
    95,
    '0',
    '-5',
    '1,000',
    '2 7',
    '27 1/0',
    '70 cm',
    "2'",
    '1e1',
    'in',
    true,
  ])('a length of %p is blocked', (typed) =>
    expect(() => parseCatch({ length_in: typed })).toThrow('1–80 inches'),
  );

  test('any eighth of an inch reads the same as a fraction and as a decimal', () => {
    const lengthOf = (typed) => parseCatch({ length_in: typed }).length_in;
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 79 }), fc.nat(7), (whole, eighths) => {
        expect(lengthOf(`${whole} ${eighths}/8"`)).toBe(whole + eighths / 8);
        expect(lengthOf(`${whole + eighths / 8}`)).toBe(whole + eighths / 8);
      }),
      { seed: 1 },
    );
  });

  test('a time is kept in UTC and cannot be ahead; notes count an emoji as one character', () => {
    expect(parseCatch({ caught_at: '2027-01-09T19:00:00-05:00' }).caught_at).toBe(
      '2027-01-10T00:00:00.000Z',
    );
    expect(() => parseCatch({ caught_at: '2027-01-09T19:00:01-05:00' })).toThrow('future');
    expect(parseCatch({ notes: '🐟'.repeat(1000) }).notes).toHaveLength(2000);
    expect(() => parseCatch({ notes: 'x'.repeat(1001) })).toThrow('1,000 characters');
    expect(() => parseCatch({ lat: null, lon: null })).toThrow(/^Pin the location on the chart$/);
  });

  test('an edit names only what changed, and a position whole', () => {
    const fish = parseCatch({ spot_id: 'abc' });
    expect(changedFields('catches', fish, { ...fish, lat: 27.8, notes: 'x' })).toEqual({
      lat: 27.8,
      lon: -82.63,
      spot_id: 'abc',
      notes: 'x',
    });
  });
});

test('a moment belongs to the latest trip under way', () => {
  const open = { started_at: '2027-01-08T10:00Z', ended_at: null };
  const morning = { started_at: '2027-01-09T11:00Z', ended_at: '2027-01-09T16:00Z' };
  const at = (time) => tripCovering([morning, open], Date.parse(`2027-01-${time}Z`));
  expect(['08T09:59', '09T11:00', '09T16:00', '09T16:01'].map(at)).toEqual([
    null,
    morning,
    morning,
    open,
  ]);
});

describe('a photo’s tags', () => {
  const DateTimeOriginal = '2026:12:05 07:30:00';

  test.each([
    [{ DateTimeOriginal }, Date.parse('2026-12-05T12:30Z')],
    [{ DateTimeOriginal, OffsetTimeOriginal: '-07:00' }, Date.parse('2026-12-05T14:30Z')],
    [{ DateTimeOriginal: '2026:07:05 07:30:00' }, Date.parse('2026-07-05T11:30Z')],
    [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
    [{}, null],
  ])('%j give the time on the coast’s clock unless they name another', (tags, takenAtMs) => {
    expect(photoFactsOf(tags).takenAtMs).toBe(takenAtMs);
  });

  test.each([
    ['a file', [27, 45, 36], [82, 37, 48], { lat: 27.76, lon: -82.63 }],
    ['iOS', 27.76, 82.63, { lat: 27.76, lon: -82.63 }],
    ['Android', 27.76, -82.63, { lat: 27.76, lon: -82.63 }],
    ['a camera with no fix', 0, 0, null],
    ['a photo with no place', undefined, undefined, null],
  ])('from %s give its place, if any', (_, GPSLatitude, GPSLongitude, position) => {
    const tags = { GPSLatitude, GPSLatitudeRef: 'N', GPSLongitude, GPSLongitudeRef: 'W' };
    expect(photoFactsOf(tags).position).toEqual(position);
  });
});

describe('export files', () => {
  test('the CSV keeps formulas as text, numbers as numbers and times Eastern', () => {
    const notes = ['=1+1', '+1\nsecond, "line"', '-2', '@SUM(A1)', 'Señor snook'];
    const csv = catchesAsCsv(
      notes.map((note) => ({ ...FISH, notes: note, conditions: { tide_ft: -0.5 } })),
    );
    const rows = Papa.parse(csv, { header: true }).data;
    expect(rows.map((row) => row.notes)).toEqual([
      ...notes.slice(0, 4).map((note) => `'${note}`),
      notes[4],
    ]);
    expect(rows[0]).toMatchObject({ time_et: '07:00', lon: '-82.63', tide_ft: '-0.5', air_f: '' });
  });

  test('the GPX keeps markup as text', () => {
    const gpx = catchesAsGpx([{ ...FISH, length_in: 30, notes: '</desc> & \u0007more' }]);
    expect(gpx).toContain('<wpt lat="27.760000" lon="-82.630000">');
    expect(gpx).toContain('<name>Snook 30 in</name>');
    expect(gpx).toContain('<desc>&lt;/desc&gt; &amp; more</desc>');
  });
});

describe('badges', () => {
  const atlas = {
    spot: (id) => (id ? { id, region: id.split(' ')[0], type: id.split(' ')[1] } : null),
  };
  const progressOf = (catches) =>
    badgeProgress(
      {
        catches: catches.map((fish) => ({ ...FISH, conditions: null, ...fish })),
        trips: [{ id: 'a' }, { id: 'b' }],
        homeSpotIds: ['naples'],
      },
      atlas,
    );
  const each = (field, values) => values.map((value) => ({ [field]: value }));
  const under = (field, values) => each('conditions', each(field, values));

  const JUST_ENOUGH = {
    first_catch: [{}],
    five_spots: each('spot_id', [
      'sarasota',
      'naples flat 0',
      ...times(5, (i) => `naples flat ${i}`),
    ]),
    slam: [
      ...['snook', 'redfish', 'trout'].map((species) => ({ species, trip_id: 'unknown' })),
      { species: 'trout', trip_id: 'b' },
      ...['jack', 'snook', 'redfish', 'trout'].map((species) => ({ species, trip_id: 'a' })),
    ],
    home_advantage: each('spot_id', ['sarasota', ...times(10, () => 'naples')]),
    honey_hole: times(4, (i) => ({ spot_id: 'naples', species: SPECIES_CODES[i] })),
    water_reader: each('spot_id', ['a flat', 'b flat', 'a pass', 'a pier', 'a reef']),
    every_tide: under('tide_phase', [null, 'rising', 'falling', 'slack']),
    dawn_patrol: under('light', ['dusk', ...times(5, () => 'dawn')]),
    night_shift: under('light', ['dusk', ...times(5, () => 'night')]),
    feeding_time: under('solunar', ['minor', ...times(5, () => 'major')]),
    moon_watcher: under('moon_phase', [0.99, 0.01, 0.25, 0.5, 0.75]),
    mixed_bag: each('species', SPECIES_CODES.slice(0, 10)),
    let_them_grow: each('released', [false, ...times(25, () => true)]),
    // The fourth is still November 30 on the coast.
    four_seasons: each(
      'caught_at',
      ['03-02T12', '06-15T12', '09-15T12', '12-01T04', '12-01T05'].map(
        (day) => `2026-${day}:00:00.000Z`,
      ),
    ),
    local_knowledge: each(
      'spot_id',
      times(25, (i) => `naples flat ${i}`),
    ),
    whole_coast: each('spot_id', [null, 'tampa_bay', 'sarasota', 'charlotte_harbor', 'naples']),
  };

  test.each(progressOf([]))('$title is earned by its last fish and not before', (badge) => {
    const after = (catches) => progressOf(catches).find(({ code }) => code === badge.code).progress;
    const enough = JUST_ENOUGH[badge.code];
    expect([badge.progress, after(enough.slice(0, -1)), after(enough)]).toEqual([
      0,
      badge.goal - 1,
      badge.goal,
    ]);
  });
});
