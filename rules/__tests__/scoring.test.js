import {
  bestWindowSlot,
  explainWeight,
  learnBias,
  median,
  seasonPoints,
  strongestWeight,
  totalScore,
  weightsAtSpot,
  windPoints,
} from '../scoring/index.js';

test.each([
  [0, 10],
  [2.5, 15],
  [5, 20],
  [12, 20],
  [18, 11],
  [18.5, 10],
  [25, 0],
  [40, 0],
  [null, 10],
])('wind of %s mph scores %i', (windMph, points) => expect(windPoints(windMph)).toBe(points));

test('season is the share of a spot’s species that are biting', () => {
  const species = ['snook', 'redfish', 'tarpon'];
  expect([1, 3, 6].map((month) => seasonPoints(species, month))).toEqual([7, 13, 20]);
});

test('the total stops at 100', () => {
  expect(totalScore({ tide: 30, wind: 20, solunar: 20, season: 20, light: 10, personal: 6 })).toBe(
    100,
  );
});

test('the window is the best adjacent pair, the earliest on a tie', () => {
  expect(bestWindowSlot([90, 0, 50, 50, 40, 60])).toBe(2);
  expect(bestWindowSlot([90, 0, 50, 50, 40, 60], (slot) => slot > 2)).toBe(4);
  expect(bestWindowSlot([90, 0, 50], (slot) => slot === 2)).toBeNull();
  expect([median([9, 100, 10]), median([1, 4, 2, 100])]).toEqual([10, 3]);
});

describe('personal bias', () => {
  const moment = (overrides) => ({
    spotId: null,
    tidePhase: 'falling',
    solunar: 'none',
    light: 'day',
    ...overrides,
  });
  const catchesOf = (count, overrides) => Array(count).fill(moment(overrides));
  const weightAt = (log, spotId, overrides) =>
    strongestWeight(weightsAtSpot(learnBias(log), spotId), moment(overrides));

  test.each([
    [2, undefined],
    [3, 6],
    [5, 10],
    [40, 10],
  ])('%i catches weigh %s', (count, weight) => {
    expect(weightAt(catchesOf(count), 'anywhere')?.weight).toBe(weight);
  });

  test('only the commonest tide counts, and weights never add up', () => {
    const log = [...catchesOf(4, { tidePhase: 'rising', light: 'dawn' }), ...catchesOf(5)];
    expect(weightAt(log, 'anywhere', { tidePhase: 'rising' })).toBeNull();
    expect(weightAt(log, 'anywhere', { tidePhase: 'rising', light: 'dusk' }).weight).toBe(8);
    expect(weightAt(log, 'anywhere', { light: 'dusk' }).weight).toBe(10);
  });

  test('a spot’s own weights replace the overall ones', () => {
    const log = [...catchesOf(5, { spotId: 'bayou' }), ...catchesOf(9, { tidePhase: 'rising' })];
    expect(weightAt(log, 'bayou', { tidePhase: 'rising' })).toBeNull();
    expect(explainWeight(weightAt(log, 'bayou'))).toBe(
      '5 of your catches here came on a falling tide',
    );
    expect(explainWeight(weightAt(log, 'pier', { tidePhase: 'rising' }))).toBe(
      '9 of your catches came on a rising tide',
    );
  });
});
