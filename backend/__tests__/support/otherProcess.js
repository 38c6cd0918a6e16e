import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts another API process with a test stack's database, feed and clock. */
export const startOtherProcess = async ({ context, clock }, env) => {
  const child = fork(new URL('apiProcess.js', import.meta.url), {
    env: { ...process.env, ...env },
    execArgv: ['--no-warnings'],
  });
  child.send({ settings: context.settings, aheadMs: clock.nowMs() - Date.now() });
  const [port] = await once(child, 'message');
  return {
    address: `http://127.0.0.1:${port}`,
    stop: () => {
      child.disconnect();
      return once(child, 'exit');
    },
  };
};
