import { isNearRegion } from '../geometry/index.js';
import {
  createAtlas,
  isRecommended,
  matchesFilters,
  rankSpots,
  shelterOf,
  shortList,
} from '../spots/index.js';
import { aSpot, et } from './support/coast.js';

describe('spot assignment', () => {
  const ring = (west, south, side) => [
    [west, south],
    [west + side, south],
    [west + side, south + side],
    [west, south + side],
    [west, south],
  ];
  const feature = (id, type, coordinates) => ({
    type: 'Feature',
    properties: { id },
    geometry: { type, coordinates },
  });
  const atlas = createAtlas([
    feature('bay', 'Polygon', [ring(-82.75, 27.5, 0.125), ring(-82.7, 27.55, 0.04)]),
    feature('bar', 'MultiPolygon', [[ring(-82.74, 27.51, 0.01)]]),
    feature('pier', 'LineString', [
      [-82.5, 27.5],
      [-82.4, 27.5],
    ]),
    feature('jetty', 'Point', [-82.3, 27.5]),
  ]);

  // A thousandth of a degree of latitude is 110.8 m here.
  test.each([
    ['inside', 27.6, -82.74, 'bay'],
    ['on the edge', 27.5, -82.7, 'bay'],
    ['in two spots', 27.515, -82.735, 'bar'],
    ['deep in a hole', 27.57, -82.68, null],
    ['488 m from an edge', 27.4956, -82.7, 'bay'],
    ['510 m from an edge', 27.4954, -82.7, null],
    ['beside the middle of a line', 27.504, -82.45, 'pier'],
    ['near a point', 27.504, -82.3, 'jetty'],
  ])('%s', (_, lat, lon, spotId) => expect(atlas.spotAt({ lat, lon })?.id ?? null).toBe(spotId));

  test('Sarasota is within 20 miles of Tampa Bay, and Naples is not', () => {
    expect(isNearRegion({ lat: 27.33, lon: -82.55 }, 'tampa_bay')).toBe(true);
    expect(isNearRegion({ lat: 26.13, lon: -81.81 }, 'tampa_bay')).toBe(false);
  });
});

test('filters combine access, type and species', () => {
  const spots = [
    aSpot({ id: 'flat' }),
    aSpot({ id: 'pier', type: 'pier', shore_access: true, species: ['pompano'] }),
    aSpot({ id: 'bridge', type: 'bridge', shore_access: true }),
  ];
  const matching = (filters) =>
    spots.filter((spot) => matchesFilters(spot, filters)).map(({ id }) => id);
  expect(matching({ access: 'shore' })).toEqual(['pier', 'bridge']);
  expect(matching({ access: 'boat' })).toEqual(['flat', 'bridge']);
  expect(matching({ types: ['pier', 'flat'], species: ['snook'] })).toEqual(['flat']);
});

test('a winter closure spans New Year', () => {
  const refuge = aSpot({ closed_season: { from: '11-15', to: '03-31' } });
  const dates = ['2027-11-14', '2027-11-15', '2027-03-31', '2027-04-01'];
  expect(dates.map((date) => isRecommended(refuge, date))).toEqual([true, false, false, true]);
});

describe('ranking', () => {
  const EAST_WIND = { wind_mph: 15, wind_dir_deg: 95 };
  const landToTheEast = Array.from({ length: 16 }, (_, sector) => (sector === 4 ? 300 : 10_000));
  const rank = (spots) => {
    const byId = (id) => spots.find((spot) => spot.id === id);
    return rankSpots(spots.map(aSpot), {
      startMs: et('2027-01-09T07:00'),
      scoreOf: (id) => byId(id).score ?? 80,
      tideOf: (id) => ({ rate_ft_h: byId(id).rate ?? 0.3 }),
      weatherOf: () => EAST_WIND,
    });
  };
  const ids = (ranking) => ranking.map(({ spot }) => spot.id);

  test('shelter depends on where the wind comes from', () => {
    const spot = aSpot({ fetch_m: landToTheEast });
    expect(shelterOf(spot, EAST_WIND)).toBe('sheltered');
    expect(shelterOf(spot, { wind_mph: 15, wind_dir_deg: 359 })).toBe('exposed');
    expect(shelterOf(spot, { wind_mph: null, wind_dir_deg: null })).toBeNull();
  });

  test('ties go to shelter, then moving water, then cover; a ruin is left out', () => {
    const ranking = rank([
      { id: 'bare' },
      { id: 'grassy', grass_pct: 70 },
      { id: 'swift', rate: 0.5 },
      { id: 'lee', fetch_m: landToTheEast },
      { id: 'best', score: 81 },
      { id: 'ruin', score: 99, recommended: false },
    ]);
    expect(ids(ranking)).toEqual(['best', 'lee', 'swift', 'grassy', 'bare']);
  });

  test('a short list skips neighbours while it can', () => {
    const ranking = rank([
      { id: 'first', score: 90 },
      { id: 'next door', score: 85 },
      { id: 'far', lat: 27.9 },
    ]);
    expect(ids(shortList(ranking, 2))).toEqual(['first', 'far']);
    expect(ids(shortList(ranking, 5))).toEqual(['first', 'next door', 'far']);
  });
});
