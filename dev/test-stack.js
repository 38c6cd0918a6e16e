import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { createScratchDatabase } from './database.js';
import { startStack } from './stack.js';

/** A clock that runs on from wherever a test puts it. */
const createTestClock = () => {
  let aheadMs = 0;
  return {
    nowMs: () => Date.now() + aheadMs,
    set: (time) => {
      aheadMs = new Date(time) - Date.now();
    },
    advance: (byMs) => {
      aheadMs += byMs;
    },
  };
};

/**
 * The real API on loopback, with its stand-ins and a database and photo folder of its own.
 * Background jobs are off unless asked for, so that a test decides when each one runs.
 *
 * @param {{ now?: string | number, env?: object, providers?: object, runsJobs?: boolean }} [options]
 */
export const startTestStack = async ({
  now = Date.now(),
  env,
  providers,
  runsJobs = false,
} = {}) => {
  const database = await createScratchDatabase();
  const mediaFolder = await mkdtemp(path.join(tmpdir(), 'grassline-media-'));
  const port = await getPort({ host: '127.0.0.1' });
  const address = `http://127.0.0.1:${port}`;
  const clock = createTestClock();
  clock.set(now);

  const stack = await startStack({
    env: {
      DATABASE_URL: database.url,
      MEDIA_FOLDER: mediaFolder,
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: address,
      LOG_LEVEL: 'error',
      ...env,
    },
    clock,
    providers,
    runsJobs,
  });

  return {
    ...stack,
    address,
    clock,
    stop: async () => {
      await stack.stop();
      await Promise.all([database.drop(), rm(mediaFolder, { recursive: true })]);
    },
  };
};
