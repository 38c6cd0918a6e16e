import dotenv from 'dotenv';
import { readSettings } from './config/settings.js';
import { startRuntime } from './runtime.js';
import { runUntilSignalled } from './utils/process.js';

dotenv.config({ quiet: true });

await runUntilSignalled(async () => {
  const runtime = await startRuntime({ settings: readSettings(process.env) });
  runtime.context.log.info(`Grassline is listening on port ${runtime.port}`);
  return runtime;
});
