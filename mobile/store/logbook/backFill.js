import { postConditions } from '../../services/http/logbook.js';
import {
  CONDITIONS_RETRY_DELAYS_MS,
  hasGivenUpOnConditions,
  isMomentSent,
  keyOf,
  lacksConditions,
} from './entries.js';

const NOT_FOUND = 404;

const momentOf = ({ id, saved }) => [id, saved.caught_at, saved.lat, saved.lon].join();

const needsConditions = (entry) =>
  lacksConditions(entry) && isMomentSent(entry) && !hasGivenUpOnConditions(entry);

/**
 * Makes the work that has the server fill in the conditions of each catch that lacks them.
 *
 * @param {import('./localLog.js').LocalLog} log
 * @param {() => Promise<void>} pull - answers arrive through it, in order with every other change,
 *   so a late one cannot land on a catch that has since moved
 * @returns {() => Promise<number>} gives the milliseconds until a retry is due
 */
export const createBackFill = (log, pull) => {
  const { nowMs } = log.services;
  const failedAtMs = new Map();

  const waiting = () => [...log.unfinished.values()].filter(needsConditions);

  const restMsOf = (entry) => {
    const delayMs = CONDITIONS_RETRY_DELAYS_MS[entry.conditionsFailures - 1] ?? 0;
    // Either way, since a clock that is put back must not stretch the wait.
    return Math.max(0, delayMs - Math.abs(nowMs() - (failedAtMs.get(entry.id) ?? 0)));
  };

  const countFailure = (asked) =>
    log.hold(async () => {
      const entry = log.entries.get(keyOf(asked));
      if (!entry || !needsConditions(entry) || momentOf(entry) !== momentOf(asked)) return;
      failedAtMs.set(entry.id, nowMs());
      const conditionsFailures = (entry.conditionsFailures ?? 0) + 1;
      await log.write({ entries: [{ ...entry, conditionsFailures }] });
    });

  // Only an answer that the server could not fill them uses up a retry. Having no signal does not.
  const ask = (entry) =>
    postConditions(log.http, entry.id).then(pull, (error) => {
      if (error.response?.status >= 500) return countFailure(entry);
      if (error.response?.status === NOT_FOUND) return pull().then(() => countFailure(entry));
      throw error;
    });

  return async () => {
    for (const entry of waiting().reverse()) if (restMsOf(entry) === 0) await ask(entry);
    const retries = waiting().filter((entry) => entry.conditionsFailures > 0);
    return retries.reduce((soonestMs, entry) => Math.min(soonestMs, restMsOf(entry)), Infinity);
  };
};
