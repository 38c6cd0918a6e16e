import { fileURLToPath, pathToFileURL } from 'node:url';
import { ConnectionError, DatabaseError, QueryTypes, Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import { SetupError } from './settings.js';

const POOL = { max: 10, acquire: 15_000 };
const CONNECT_TIMEOUT_MS = 5000;

// A machine that dies closes no connection. Without these, its peer would wait on it, or hold a
// user's row for it, until TCP gave up.
const REQUEST_TIMEOUTS_MS = { query_timeout: 20_000, idle_in_transaction_session_timeout: 60_000 };

/** SQLSTATE classes: a broken connection, no resources left, and a server that is stopping. */
const OUTAGE_CODE = /^(08|53|57)/;

const connect = (url, timeouts) =>
  new Sequelize(url, {
    logging: false,
    pool: POOL,
    define: { timestamps: false },
    // Every time carries its offset, so a new connection needs no setting up.
    keepDefaultTimezone: true,
    dialectOptions: {
      clientMinMessages: 'ignore',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      ...timeouts,
    },
  });

const MIGRATION_FILES = {
  glob: ['*.js', { cwd: fileURLToPath(new URL('../migrations', import.meta.url)) }],
  resolve: ({ name, path, context }) => ({
    name,
    up: async () => (await import(pathToFileURL(path).href)).up(context),
  }),
};

/**
 * Applies the migrations that have not run; each exports `up({ queryInterface, transaction })`.
 * They commit together with the record of them, so a start that is cut short changes nothing.
 */
const migrate = (database) =>
  database.transaction(async (transaction) => {
    const query = (sql, bind) =>
      database.query(sql, { bind, transaction, type: QueryTypes.SELECT });
    // Processes that start together take turns.
    await query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    await new Umzug({
      migrations: MIGRATION_FILES,
      context: { queryInterface: database.getQueryInterface(), transaction },
      storage: {
        executed: async () => (await query('SELECT name FROM migrations')).map(({ name }) => name),
        logMigration: ({ name }) => query('INSERT INTO migrations VALUES ($1)', [name]),
        unlogMigration: ({ name }) => query('DELETE FROM migrations WHERE name = $1', [name]),
      },
      logger: undefined,
    }).up();
  });

/** Brings the database up to date, and gives the pool that requests use. */
export const openDatabase = async ({ DATABASE_URL }) => {
  const patient = connect(DATABASE_URL);
  try {
    await migrate(patient);
  } catch (error) {
    const fault = error instanceof ConnectionError ? 'cannot be reached' : 'cannot be migrated';
    throw new SetupError(`DATABASE_URL ${fault}: ${error.message || error.parent?.code}`);
  } finally {
    await patient.close();
  }
  return connect(DATABASE_URL, REQUEST_TIMEOUTS_MS);
};

/** Whether PostgreSQL is away, not refusing a query. Only its own errors have a severity. */
export const isDatabaseOutage = (error) =>
  error instanceof ConnectionError ||
  (error instanceof DatabaseError &&
    (!error.parent.severity || OUTAGE_CODE.test(error.parent.code)));
