import { fileURLToPath, pathToFileURL } from 'node:url';
import { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;

export const connectDatabase = ({ DATABASE_URL }) =>
  new Sequelize(DATABASE_URL, {
    logging: false,
    pool: { max: POOL_SIZE },
    define: { timestamps: false },
    dialectOptions: { connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
  });

/**
 * Applies the migrations that have not run. Each file exports `up(context)`, whose context holds
 * Sequelize's `queryInterface` and the `transaction` to run in.
 */
export const migrate = (database) => {
  const queryInterface = database.getQueryInterface();
  const umzug = new Umzug({
    migrations: {
      glob: ['*.js', { cwd: fileURLToPath(new URL('../migrations', import.meta.url)) }],
      resolve: ({ name, path }) => ({
        name,
        up: async () => {
          const { up } = await import(pathToFileURL(path).href);
          await database.transaction((transaction) => up({ queryInterface, transaction }));
        },
      }),
    },
    storage: new SequelizeStorage({ sequelize: database, tableName: 'migrations' }),
    logger: undefined,
  });

  // Processes that start together take turns.
  return database.transaction(async (transaction) => {
    await database.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))", { transaction });
    await umzug.up();
  });
};
