// A second API process for a test: it is sent its settings and the time, and answers with its port.
import { once } from 'node:events';
import { startRuntime } from '../../runtime.js';

const [{ settings, aheadMs }] = await once(process, 'message');
const clock = { nowMs: () => Date.now() + aheadMs };
const runtime = await startRuntime({ settings: { ...settings, PORT: 0 }, clock, runsJobs: false });
process.send(runtime.port);

await once(process, 'disconnect');
await runtime.stop();
