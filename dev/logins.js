import { randomUUID } from 'node:crypto';
import { createSessions } from '@grassline/backend/services/accounts/sessions.js';
import { describeUser, newUser } from '@grassline/backend/services/accounts/users.js';
import { DAY_MS } from '@grassline/rules/time';
import bcrypt from 'bcryptjs';
import { seedSampleLog } from './sample-log.js';

const PLANS = ['trial', 'free', 'pro'];
const PASSWORD = 'tight-lines';
// The least cost that bcrypt allows, since tests make members by the hundred.
const PASSWORD_HASH = bcrypt.hashSync(PASSWORD, 4);
const YEAR_MS = 365 * DAY_MS;

const loginOf = (plan) => `${plan}@example.com`;

const userOnPlan = ({ plan, email, region = 'tampa_bay' }, nowMs) => ({
  ...newUser({ email, region }, plan === 'trial' ? nowMs : nowMs - YEAR_MS),
  pro_expires_at: plan === 'pro' ? new Date(nowMs + YEAR_MS) : null,
  email_proven_at: new Date(nowMs),
  password_hash: PASSWORD_HASH,
});

/**
 * A signed-in member for a test. The tokens last a year longer than real ones, so that the test
 * may move the clock.
 *
 * @param {{ plan?: 'trial' | 'free' | 'pro', email?: string, region?: string }} [options]
 * @returns {Promise<{ email: string, password: string, token: string, refresh_token: string, user: object }>}
 */
export const createMember = async (
  { context },
  { plan = 'trial', email = `angler-${randomUUID().slice(0, 8)}@example.com`, region } = {},
) => {
  const nowMs = context.clock.nowMs();
  const row = await context.models.User.create(userOnPlan({ plan, email, region }, nowMs));
  const sessions = createSessions({ ...context, clock: { nowMs: () => nowMs + YEAR_MS } });
  const user = JSON.parse(JSON.stringify(describeUser(row, nowMs)));
  return { ...(await sessions.open(row, 'password')), email, password: PASSWORD, user };
};

/** Puts one login on each plan, keeping whatever it has logged. Returns lines that list them. */
export const seedLogins = async (stack) => {
  const { clock, models } = stack.context;
  const users = PLANS.map((plan) => userOnPlan({ plan, email: loginOf(plan) }, clock.nowMs()));
  await models.User.bulkCreate(users, {
    conflictAttributes: ['email'],
    updateOnDuplicate: ['trial_ends_at', 'pro_expires_at', 'password_hash'],
  });
  await seedSampleLog(stack, {
    user: await models.User.findOne({ where: { email: loginOf('pro') } }),
  });
  return [`Test logins: ${PLANS.map(loginOf).join(', ')} (password ${PASSWORD})`];
};
