import { HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import { countOf } from '@grassline/rules/wording';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import createError from 'http-errors';

const memberOrNetwork = (req) => req.caller?.user?.id ?? ipKeyGenerator(req.ip);

const describeWait = (waitMs) =>
  waitMs > HOUR_MS
    ? countOf(Math.ceil(waitMs / HOUR_MS), 'hour')
    : countOf(Math.max(1, Math.ceil(waitMs / MINUTE_MS)), 'minute');

const sharedStore = (counters, prefix, windowMs) => ({
  prefix,
  increment: async (key) => {
    const { hits, remainingMs } = await counters.add(prefix + key, windowMs);
    // The library measures this against the system's clock, not ours.
    return { totalHits: hits, resetTime: new Date(Date.now() + remainingMs) };
  },
  decrement: (key) => counters.takeBack(prefix + key),
  resetKey: (key) => counters.clear(prefix + key),
});

/**
 * Middleware that answers 429 past `limit` requests in a window, counted across API processes.
 *
 * @param {object} options
 * @param {string} options.name - routes that give the same name share a count
 * @param {(req: object) => string} [options.keyOf] - by default the member that a guard before it
 *   found, or else the network address
 * @param {number} [options.countedStatus] - requests answered otherwise count only while under way
 */
export const limitRate = (
  { services },
  { name, limit, windowMs, keyOf = memberOrNetwork, countedStatus },
) =>
  rateLimit({
    limit,
    windowMs,
    keyGenerator: keyOf,
    skipSuccessfulRequests: countedStatus !== undefined,
    requestWasSuccessful: (req, res) => res.statusCode !== countedStatus,
    store: sharedStore(services.rateCounters, `${name}:`, windowMs),
    standardHeaders: true,
    legacyHeaders: false,
    handler: (req) => {
      const wait = describeWait(req.rateLimit.resetTime - Date.now());
      throw createError(429, `Too many tries. Try again in ${wait}.`);
    },
  });
