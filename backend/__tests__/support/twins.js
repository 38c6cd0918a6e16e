import { startForked } from '@grassline/dev/forked.js';
import { startStack } from '@grassline/dev/stack.js';

/** A second API on a stack's database, sharing nothing else but the clock. */
export const startTwin = async ({ context: { settings }, clock }, options) => {
  const twin = await startStack({
    env: { ...settings, PORT: 0 },
    clock,
    runsJobs: false,
    ...options,
  });
  return { ...twin, address: `http://127.0.0.1:${twin.port}` };
};

/** A twin in a process of its own, whose environment `env` adds to. It asks the stack's feed. */
export const startForkedTwin = ({ context: { settings }, clock }, env) =>
  startForked(
    new URL('twinEntry.js', import.meta.url),
    { settings, aheadMs: clock.nowMs() - Date.now() },
    env,
  );
