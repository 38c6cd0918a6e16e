import { distanceM } from '@grassline/rules/geometry';
import { polygonContains } from 'd3-polygon';
import fc from 'fast-check';
import { DETAIL_LEVELS, pathText, project, unproject } from '../drawing.js';
import coast from '../generated/coast.json' with { type: 'json' };
import { cutTileSet } from '../steps/tiles/tileSet.js';

const readRings = (d) =>
  d.match(/M[^z]+z/g).map((ring) => {
    const numbers = ring.match(/-?\d+/g).map(Number);
    let [x, y] = [0, 0];
    return Array.from({ length: numbers.length / 2 }, (_, i) => [
      (x += numbers[2 * i]),
      (y += numbers[2 * i + 1]),
    ]);
  });

const tilesFilling = (tiles, { x, y }) =>
  tiles.filter(({ d }) => readRings(d).filter((ring) => polygonContains(ring, [x, y])).length % 2);

test('the drawing plane keeps distances within 1.5% and gives positions back', () => {
  const position = fc.record({
    lat: fc.double({ min: 25.75, max: 28.3, noNaN: true }),
    lon: fc.double({ min: -83.2, max: -81.3, noNaN: true }),
  });
  const check = (from, to) => {
    const [a, b] = [project(from), project(to)];
    const trueM = distanceM(from, to);
    expect(Math.abs(Math.hypot(a.x - b.x, a.y - b.y) - trueM)).toBeLessThan(0.015 * trueM + 0.001);
    expect(distanceM(unproject(a), from)).toBeLessThan(0.001);
  };
  fc.assert(fc.property(position, position, check), { seed: 1 });
});

test('rounding does not pile up along a relative path', () => {
  const ring = Array.from({ length: 500 }, (_, i) => ({ x: i * 10.4, y: 1000 - i * 1.6 }));
  expect(readRings(pathText([ring]))).toEqual([
    ring.map(({ x, y }) => [Math.round(x), Math.round(y)]),
  ]);
});

test('tiles keep holes, and overlap only when asked to', () => {
  const square = (from, to) => [
    { x: from, y: from },
    { x: to, y: from },
    { x: to, y: to },
    { x: from, y: to },
  ];
  const shape = [square(80_000, 110_000), square(100_000, 105_000).reverse()];
  const besideASeam = { x: 96_005, y: 85_000 };

  for (const [overlaps, count] of [
    [false, 1],
    [true, 2],
  ]) {
    for (const tiles of cutTileSet(shape, { overlaps })) {
      expect(tilesFilling(tiles, besideASeam)).toHaveLength(count);
      expect(tilesFilling(tiles, { x: 102_500, y: 102_500 })).toEqual([]);
    }
  }
});

test.each([
  ['central St. Petersburg', 27.78, -82.68, ['land', 'innerFringe', 'outerFringe']],
  ['the middle of Pine Island', 26.61, -82.115, ['land', 'innerFringe', 'outerFringe']],
  ['the middle of Tampa Bay', 27.74, -82.56, []],
  ['the Gulf off Naples', 26.14, -81.9, []],
])('%s is drawn alike at every level of detail', (_, lat, lon, expected) => {
  for (const level of DETAIL_LEVELS.keys()) {
    const isDrawn = (name) => tilesFilling(coast[name][level], project({ lat, lon })).length > 0;
    expect(Object.keys(coast).filter(isDrawn)).toEqual(expected);
  }
});
