import { SetupError } from '../config/settings.js';

const SHUTDOWN_GRACE_MS = 15_000;

/**
 * Runs a server as the whole of a process: a set-up fault prints its message alone, and Ctrl-C or
 * SIGTERM stops it cleanly.
 *
 * @param {() => Promise<{ stop: () => Promise<void> }>} start
 */
export const runUntilSignalled = async (start) => {
  const running = await start().catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
  // The job queue does not wait for its own bookkeeping, which fails when PostgreSQL goes away.
  // That is no reason to drop every request.
  process.on('unhandledRejection', (error) => console.error(error?.stack));
  // `on`, not `once`: npm forwards the terminal's Ctrl-C, so the signal arrives twice.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS);
  await running.stop();
  process.exit(0);
};
