import { existsSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { readProductionSettings } from './config/settings.js';
import { startRuntime } from './runtime.js';
import { runUntilSignalled } from './utils/process.js';

dotenv.config({ quiet: true });

const builtWebApp = path.join(import.meta.dirname, '../mobile/dist');
if (existsSync(builtWebApp)) process.env.WEB_BUILD_FOLDER ??= builtWebApp;

await runUntilSignalled(async () => {
  const runtime = await startRuntime({ settings: readProductionSettings(process.env) });
  runtime.context.log.info(`Grassline is listening on port ${runtime.port}`);
  return runtime;
});
