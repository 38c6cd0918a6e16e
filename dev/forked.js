// A server in a process of its own, for tests that need another time zone or other globals.
import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts a file that calls `serveForked`.
 * @returns what its server gave, as far as JSON carries it, and `stop`
 */
export const startForked = async (file, input, env) => {
  const child = fork(file, { env: { ...process.env, ...env }, execArgv: ['--no-warnings'] });
  child.send(input);
  const [started] = await once(child, 'message');
  return {
    ...started,
    stop: () => {
      child.disconnect();
      return once(child, 'exit');
    },
  };
};

/** Runs `start(input)` → `{ stop, … }` until the test stops it or is itself gone. */
export const serveForked = async (start) => {
  const disconnected = once(process, 'disconnect');
  const [input] = await once(process, 'message');
  const { stop, ...started } = await start(input);
  if (process.connected) process.send(started);
  await disconnected;
  await stop();
};
