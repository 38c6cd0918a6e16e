import { addDays, DAY_MS } from '../time/index.js';

export const TRIAL_DAYS = 7;
export const TRIAL_MS = TRIAL_DAYS * DAY_MS;

const FREE_FORECAST_DAYS = 2;
const PRO_FORECAST_DAYS = 7;

/**
 * A plan is never stored: it follows from the user's two dates and the time.
 * @returns {'guest' | 'free' | 'trial' | 'pro'}
 */
export const planOf = (user, nowMs) => {
  if (!user) return 'guest';
  if (user.pro_expires_at && nowMs < new Date(user.pro_expires_at)) return 'pro';
  return nowMs < new Date(user.trial_ends_at) ? 'trial' : 'free';
};

export const unlocksPro = (plan) => plan === 'trial' || plan === 'pro';

export const trialDaysLeft = (user, nowMs) =>
  Math.max(0, Math.ceil((new Date(user.trial_ends_at) - nowMs) / DAY_MS));

/** The dates that may be forecast, starting with today. */
export const forecastDates = (today, hasPro) =>
  Array.from({ length: hasPro ? PRO_FORECAST_DAYS : FREE_FORECAST_DAYS }, (_, days) =>
    addDays(today, days),
  );
