import { fileURLToPath } from 'node:url';
import { developmentDatabaseUrl, ensureDatabase } from './database.js';
import { seedLogins } from './logins.js';
import { startStack } from './stack.js';

const dataFolder = (name) => fileURLToPath(new URL(`../.data/${name}`, import.meta.url));

/**
 * The API as a developer runs it: a lasting database, the stand-ins and the test logins.
 * @param {object} defaults - settings for whatever the environment leaves unset
 */
export const startDevelopmentApi = async (defaults) => {
  const databaseUrl = developmentDatabaseUrl();
  await ensureDatabase(databaseUrl);
  let loginNotices;
  const stack = await startStack({
    env: {
      MEDIA_FOLDER: dataFolder('media'),
      SPECIES_MODEL_FOLDER: dataFolder('species-model'),
      LOG_LEVEL: 'warn',
      SAMPLE_ADVISORY_REGION: 'naples',
      ...defaults,
      ...process.env,
      DATABASE_URL: databaseUrl,
    },
    prepare: async (context) => {
      loginNotices = await seedLogins({ context });
    },
  });
  const standInNotices = Object.values(stack.standIns).flatMap(({ notice }) => notice ?? []);
  console.log(
    [`API: http://localhost:${stack.port}`, ...standInNotices, ...loginNotices].join('\n'),
  );
  return stack;
};
