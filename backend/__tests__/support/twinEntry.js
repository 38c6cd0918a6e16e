import { serveForked } from '@grassline/dev/forked.js';
import { startRuntime } from '../../runtime.js';

await serveForked(async ({ settings, aheadMs }) => {
  const { port, stop } = await startRuntime({
    settings: { ...settings, PORT: 0 },
    clock: { nowMs: () => Date.now() + aheadMs },
    runsJobs: false,
  });
  return { address: `http://127.0.0.1:${port}`, stop };
});
