import { setTimeout as delay } from 'node:timers/promises';

/** Waits until some work has ended, well or badly, but no longer than `limitMs`. The work goes on. */
export const waitAtMost = (limitMs, promises) =>
  Promise.race([Promise.allSettled(promises), delay(limitMs, null, { ref: false })]);
