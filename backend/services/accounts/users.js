import { planOf, TRIAL_MS } from '@grassline/rules/plan';
import { toIso } from '@grassline/rules/time';

/** The columns of an account whose trial starts now. */
export const newUser = ({ email, region }, nowMs) => ({
  email,
  region,
  created_at: new Date(nowMs),
  trial_ends_at: new Date(nowMs + TRIAL_MS),
});

/** The User as callers see it. `checked_at` is the time by which its plan was judged. */
export const describeUser = (user, nowMs) => ({
  id: user.id,
  email: user.email,
  region: user.region,
  created_at: user.created_at,
  trial_ends_at: user.trial_ends_at,
  pro_expires_at: user.pro_expires_at,
  plan: planOf(user, nowMs),
  has_password: user.password_hash !== null,
  checked_at: toIso(nowMs),
});
