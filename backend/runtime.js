import { once } from 'node:events';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import { connectDatabase, migrate } from './config/database.js';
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

export const systemClock = { nowMs: () => Date.now() };

/**
 * Migrates the database, then starts the API and its background work.
 *
 * @param {object} options
 * @param {object} [options.providers] - used in place of those that the settings describe
 * @param {boolean} [options.runsJobs]
 */
export const startRuntime = async ({
  settings,
  clock = systemClock,
  providers,
  runsJobs = true,
}) => {
  const log = createLog(settings);
  const database = connectDatabase(settings);
  await database.authenticate().catch((error) => {
    throw new SetupError(`PostgreSQL did not answer at DATABASE_URL: ${error.message}`);
  });
  await migrate(database);

  const base = { settings, clock, log, database, models: await defineModels(database) };
  base.providers = { ...createProviders(base), ...providers };
  const context = { ...base, services: createServices(base) };

  const server = createApp(context).listen(settings.PORT, settings.HOST);
  await once(server, 'listening').catch((error) => {
    throw new SetupError(`PORT ${settings.PORT} cannot be used: ${error.message}`);
  });
  const jobs = runsJobs ? await startJobs(context) : null;

  return {
    context,
    port: server.address().port,
    /** Lets requests under way finish, then releases everything. */
    stop: async () => {
      await promisify(server.close).call(server);
      await Promise.all(Object.values(context.providers).map((provider) => provider?.close?.()));
      await jobs?.stop();
      await database.close();
    },
  };
};
