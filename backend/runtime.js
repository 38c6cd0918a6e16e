import { once } from 'node:events';
import { promisify } from 'node:util';
import stoppable from 'stoppable';
import { createApp } from './app.js';
import { openDatabase } from './config/database.js';
import { createLog } from './config/log.js';
import { SetupError } from './config/settings.js';
import { startJobs } from './jobs.js';
import { defineModels } from './models/index.js';
import { createProviders } from './providers/index.js';
import { createServices } from './services/index.js';

/**
 * @typedef {object} Context - everything that services and routes are handed
 * @property {ReturnType<import('./config/settings.js').readSettings>} settings
 * @property {{ nowMs: () => number }} clock
 * @property {import('winston').Logger} log
 * @property {import('sequelize').Sequelize} database
 * @property {object} models
 * @property {ReturnType<createProviders>} providers
 * @property {ReturnType<createServices>} services
 */

/** Longer than the weather feed or photo ID may keep a request. */
const DRAIN_MS = 10_000;
/** Longer than a proxy keeps an idle connection, so that it never reuses one as we close it. */
const KEEP_ALIVE_MS = 65_000;

export const systemClock = { nowMs: () => Date.now() };

const listen = async (app, { PORT, HOST }) => {
  const server = stoppable(app.listen(PORT, HOST), DRAIN_MS);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, 'listening').catch((error) => {
    throw new SetupError(`PORT ${PORT} cannot be used: ${error.message}`);
  });
  return server;
};

/**
 * Migrates the database and starts the background work. The port opens last, so whatever answers
 * is ready to serve.
 *
 * @param {object} options
 * @param {object} [options.providers] - used in place of those that the settings describe
 * @param {boolean} [options.runsJobs]
 * @param {(context: Context) => Promise<void>} [options.prepare] - runs before the port opens
 */
export const startRuntime = async ({
  settings,
  clock = systemClock,
  providers,
  runsJobs = true,
  prepare,
}) => {
  const log = createLog(settings);
  const database = await openDatabase(settings);
  const base = { settings, clock, log, database, models: defineModels(database) };
  base.providers = { ...createProviders(base), ...providers };
  const context = { ...base, services: createServices(base) };

  const jobs = runsJobs ? await startJobs(context) : null;
  await prepare?.(context);
  const server = await listen(createApp(context), settings);

  return {
    context,
    port: server.address().port,
    /** Lets requests under way finish, then releases everything. */
    stop: async () => {
      await promisify(server.stop)();
      await Promise.all([
        jobs?.stop(),
        ...Object.values(context.providers).map((provider) => provider?.close?.()),
      ]);
      await database.close();
    },
  };
};
