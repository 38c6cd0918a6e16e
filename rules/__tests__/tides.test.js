import fc from 'fast-check';
import { tidePoints } from '../scoring/index.js';
import { markersBetween, nextMarker, pointsBetween, tideAt, tideDuring } from '../tides/index.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, slotStartOf } from '../time/index.js';
import { formatFeet } from '../wording/index.js';
import { et, ST_PETERSBURG, tideTable } from './support/coast.js';

const expectMarker = (stationId, time, kind, heightFt) => {
  const atMs = et(time);
  const marker = nextMarker(tideTable.curve(stationId, atMs), atMs - HOUR_MS);
  expect(marker.kind).toBe(kind);
  expect(Math.abs(marker.atMs - atMs)).toBeLessThanOrEqual(10 * MINUTE_MS);
  expect(Math.abs(marker.heightFt - heightFt)).toBeLessThan(0.1);
};

describe('highs and lows', () => {
  test.each([
    ['8726034', '2026-05-24T05:17Z', 'low', 0.268],
    ['8726034', '2026-05-24T12:14Z', 'high', 1.517],
    ['8726034', '2026-05-25T19:27Z', 'low', 0.519],
    ['8726347', '2026-05-10T23:11Z', 'high', 1.724],
    ['8726347', '2026-05-11T06:36Z', 'low', 0.378],
    ['8726347', '2026-05-12T13:29Z', 'high', 1.679],
    ['8726520', '2026-05-03T02:02Z', 'low', -0.203],
    ['8726520', '2026-05-03T18:35Z', 'high', 2.524],
    ['8726520', '2026-05-05T03:22Z', 'low', -0.233],
  ])('station %s agrees with NOAA’s published table at %s', expectMarker);

  test.each([
    ['heights are above MLLW', ST_PETERSBURG, '2027-01-09T09:29', 'low', -0.53],
    ['before the clocks go forward', ST_PETERSBURG, '2027-03-14T00:31-05:00', 'low', -0.38],
    ['after the clocks go forward', ST_PETERSBURG, '2027-03-14T17:57-04:00', 'high', 2.16],
    ['a subordinate station’s low', '8726083', '2027-01-09T08:31', 'low', -0.48],
    ['a subordinate station’s high', '8726083', '2027-01-09T15:03', 'high', 1.04],
  ])('%s', (_, ...marker) => expectMarker(...marker));

  test('a ripple is not shown as a tide', () => {
    const span = [et('2027-01-21T06:00'), et('2027-01-22T02:00')];
    const markers = markersBetween(tideTable.curve(ST_PETERSBURG, ...span), ...span);
    expect(markers.map(({ heightFt }) => formatFeet(heightFt, 2))).toEqual(['−1.01 ft', '2.38 ft']);
  });

  test.each([ST_PETERSBURG, '8726083'])(
    'markers at %s alternate all year, day by day',
    (stationId) => {
      const kinds = Array.from({ length: 365 }, (_, day) => et('2027-01-01') + day * DAY_MS)
        .flatMap((startMs) =>
          markersBetween(
            tideTable.curve(stationId, startMs, startMs + DAY_MS),
            startMs,
            startMs + DAY_MS,
          ),
        )
        .map(({ kind }) => kind);
      expect(kinds.length).toBeGreaterThan(1000);
      expect(kinds.filter((kind, i) => kind === kinds[i + 1])).toEqual([]);
    },
  );
});

describe('the tide at a moment', () => {
  const curve = tideTable.curve(ST_PETERSBURG, et('2027-01-09'), et('2027-01-11'));

  test.each([
    ['07:00', 0.14, 'falling'],
    ['09:05', -0.51, 'slack'],
    ['13:00', 0.39, 'rising'],
  ])('at %s is %f ft and %s', (clock, heightFt, phase) => {
    expect(tideAt(curve, et(`2027-01-09T${clock}`))).toEqual({
      heightFt: expect.closeTo(heightFt, 1),
      phase,
    });
  });

  test('48 hours are 481 points', () => {
    expect(pointsBetween(curve, et('2027-01-09'), et('2027-01-11'))).toHaveLength(481);
  });
});

describe('the tide factor', () => {
  // Worked from the definition by a separate implementation.
  test.each([
    [ST_PETERSBURG, '2027-01-08T00:00Z', [8, 19, 24, 23, 18, 0, 11, 27, 30, 30, 30, 30]],
    ['8725889', '2027-01-03T00:00Z', [0, 13, 24, 30, 30, 30, 30, 25, 10, 0, 17, 27]],
    ['8725110', '2027-01-22T10:00Z', [30, 0, 30]],
  ])('at %s from %s', (stationId, start, expected) => {
    const curve = tideTable.curve(stationId, et(start), et(start) + DAY_MS);
    const points = expected.map((_, i) => tidePoints(tideDuring(curve, et(start) + i * HOUR_MS)));
    expect(points).toEqual(expected);
  });

  test('any station, any day: a marker’s hour scores 0, and the span asked for changes nothing', () => {
    const anyMoment = fc.integer({
      min: et('2020-01-01') / MINUTE_MS,
      max: et('2035-01-01') / MINUTE_MS,
    });
    fc.assert(
      fc.property(fc.constantFrom(...tideTable.stations), anyMoment, ({ id }, minute) => {
        const atMs = minute * MINUTE_MS;
        const curve = tideTable.curve(id, atMs, atMs + DAY_MS);
        const wider = tideTable.curve(id, atMs - DAY_MS, atMs + 2 * DAY_MS);
        const marker = nextMarker(curve, atMs);

        expect(tidePoints(tideDuring(curve, slotStartOf(marker.atMs)))).toBe(0);
        expect(nextMarker(wider, atMs).atMs).toBe(marker.atMs);
        expect(wider.heightAt(atMs)).toBeCloseTo(curve.heightAt(atMs), 6);
      }),
      { seed: 27, numRuns: 80 },
    );
  });
});
