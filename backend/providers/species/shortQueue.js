import { clamp } from 'es-toolkit';
import createError from 'http-errors';
import pLimit from 'p-limit';

// Of the 10 seconds that the phone waits, the rest is for the upload.
const ANSWER_LIMIT_MS = 8000;
const MOST_IN_LINE = 8;
const FIRST_GUESS_MS = 1000;
const LATEST_WEIGHT = 0.3;

/**
 * Runs tasks one at a time. Going by how long the last few took, one that could not finish in time
 * is refused at once, so that the angler picks the species instead of watching a spinner.
 */
export const createShortQueue = () => {
  const inTurn = pLimit(1);
  let usualMs = FIRST_GUESS_MS;

  const timed = async (task) => {
    const startMs = performance.now();
    const result = await task();
    usualMs += LATEST_WEIGHT * (performance.now() - startMs - usualMs);
    return result;
  };

  return async (task) => {
    const ahead = inTurn.activeCount + inTurn.pendingCount;
    // An empty queue always takes a task, or one slow run would close it for good.
    const room = clamp(Math.floor(ANSWER_LIMIT_MS / usualMs), 1, MOST_IN_LINE);
    if (ahead >= room) {
      throw createError(503, 'Photo ID is busy right now.', {
        headers: { 'Retry-After': String(Math.ceil((ahead * usualMs) / 1000)) },
      });
    }

    return new Promise((resolve, reject) => {
      let isLate = false;
      const deadline = setTimeout(() => {
        isLate = true;
        reject(createError(504, 'Photo ID took too long.'));
      }, ANSWER_LIMIT_MS);
      inTurn(() => (isLate ? null : timed(task)))
        .then(resolve, reject)
        .finally(() => clearTimeout(deadline));
    });
  };
};
