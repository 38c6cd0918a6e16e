import { describeFailure, isUnreachable } from '../../services/http/client.js';
import { createBackFill } from './backFill.js';
import { exchangeRecords } from './exchange.js';
import { LocalLogError } from './localLog.js';
import { syncStatusChanged } from './state.js';
import { uploadWaitingPhotos } from './uploads.js';

// The longest is short because signal often returns without the phone saying so.
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 20_000;

/**
 * Runs `work` one pass at a time: again if asked meanwhile, after the milliseconds that it gives,
 * or with backoff when it throws.
 */
const createLane = (work) => {
  let running = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let timer;

  const pass = async () => {
    try {
      const waitMs = await work();
      failures = 0;
      return waitMs;
    } catch {
      return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    }
  };

  const drain = async () => {
    let waitMs;
    while (isWanted) {
      isWanted = false;
      waitMs = await pass();
    }
    running = null;
    if (isStopped || !Number.isFinite(waitMs)) return;
    timer = setTimeout(run, waitMs);
    // In Node, a retry alone does not keep the process alive.
    timer.unref?.();
  };

  const run = () => {
    clearTimeout(timer);
    isWanted = true;
    return (running ??= drain());
  };

  return {
    run,
    finished: () => running,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
};

const failureOf = (error) => ({
  status: isUnreachable(error) ? 'offline' : 'failed',
  message: error instanceof LocalLogError ? error.message : describeFailure(error),
});

/**
 * Keeps a log in step with the server. Records, conditions and photos each have a lane, so that
 * a slow upload or a dead weather feed holds up no catch.
 *
 * @param {import('./localLog.js').LocalLog} log
 */
export const startSync = (log) => {
  let hasFailed = false;

  const records = createLane(async () => {
    // Retries leave the last failure on show, or it would flicker every few seconds.
    if (!hasFailed) log.report(syncStatusChanged({ status: 'sending', message: null }));
    await exchangeRecords(log).catch((error) => {
      hasFailed = true;
      log.report(syncStatusChanged(failureOf(error)));
      throw error;
    });
    hasFailed = false;
    log.report(syncStatusChanged({ status: 'idle', message: null }));
    followers.forEach((lane) => lane.run());
  });

  const followers = [
    createLane(createBackFill(log, records.run)),
    createLane(() => uploadWaitingPhotos(log, records.run)),
  ];

  return {
    /** Resolves when all that can be done now is done. It never rejects. */
    run: async () => {
      await records.run();
      const busy = () => [records, ...followers].flatMap((lane) => lane.finished() ?? []);
      while (busy().length > 0) await Promise.all(busy());
    },
    stop: () => [records, ...followers].forEach((lane) => lane.stop()),
  };
};
