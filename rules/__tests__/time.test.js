import { Settings } from 'luxon';
import { forecastDates, planOf, trialDaysLeft } from '../plan/index.js';
import {
  dateOf,
  formatClock,
  formatDate,
  formatHour,
  formatRelativeDate,
  formatSpan,
  slotsOf,
} from '../time/index.js';
import { et } from './support/coast.js';

describe.each(['UTC', 'America/Los_Angeles', 'Asia/Tokyo'])('on a device in %s', (zone) => {
  beforeAll(() => Object.assign(Settings, { defaultZone: zone, defaultLocale: 'ja' }));

  test('times and dates are the coast’s', () => {
    expect(formatClock(Date.parse('2027-01-09T12:00Z'))).toBe('7:00 AM');
    expect(dateOf(Date.parse('2027-01-10T04:59Z'))).toBe('2027-01-09');
    expect(formatDate('2027-04-17')).toBe('Saturday, April 17');
    expect(formatSpan(et('2027-04-17T10:00'), et('2027-04-17T12:00'))).toBe('10 AM – Noon');
    expect(formatRelativeDate('2028-01-01', '2027-12-31')).toBe('Tomorrow');
  });

  test('a day has as many slots as real hours', () => {
    expect(['2027-03-13', '2027-03-14', '2027-11-07'].map((date) => slotsOf(date).length)).toEqual([
      24, 23, 25,
    ]);
    expect(slotsOf('2027-11-07').slice(0, 4).map(formatHour)).toEqual([
      'Midnight',
      '1 AM',
      '1 AM',
      '2 AM',
    ]);
  });
});

describe('plans', () => {
  const user = { trial_ends_at: '2027-03-17T13:00:00Z', pro_expires_at: null };

  test.each([
    ['2027-03-10T13:00Z', 'trial', 7],
    ['2027-03-11T12:59Z', 'trial', 7],
    ['2027-03-17T12:59Z', 'trial', 1],
    ['2027-03-17T13:00Z', 'free', 0],
  ])('at %s a new account is %s with %i days left', (time, plan, daysLeft) => {
    expect([planOf(user, et(time)), trialDaysLeft(user, et(time))]).toEqual([plan, daysLeft]);
  });

  test('a purchase outranks the trial until it expires', () => {
    const buyer = { ...user, pro_expires_at: '2027-03-12T00:00:00Z' };
    expect(
      ['2027-03-11', '2027-03-13', '2027-03-18'].map((date) => planOf(buyer, et(date))),
    ).toEqual(['pro', 'trial', 'free']);
  });

  test('Pro sees seven days and everyone else two', () => {
    expect(forecastDates('2027-02-28', false)).toEqual(['2027-02-28', '2027-03-01']);
    expect(forecastDates('2027-02-28', true).at(-1)).toBe('2027-03-06');
  });
});
