import { Logger, parseCronItems, run } from 'graphile-worker';

/**
 * @typedef {object} Job - background work, listed in a service's `jobs`
 * @property {string} name
 * @property {string} schedule - a cron pattern, in UTC
 * @property {boolean} [runsAtStart]
 * @property {() => Promise<void>} run
 */

// The next scheduled run is the retry, and the key keeps waiting runs from piling up.
const optionsOf = ({ name }) => ({ jobKey: name, maxAttempts: 1 });

/** Runs scheduled work through PostgreSQL, so that each run happens in just one API process. */
export const startJobs = async ({ settings, log, services }) => {
  const jobs = Object.values(services).flatMap((service) => service.jobs ?? []);
  const runner = await run({
    connectionString: settings.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.error(message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => job.run()])),
    parsedCronItems: parseCronItems(
      jobs.map((job) => ({
        task: job.name,
        match: job.schedule,
        options: { backfillPeriod: 0, ...optionsOf(job) },
      })),
    ),
  });
  for (const job of jobs.filter(({ runsAtStart }) => runsAtStart)) {
    await runner.addJob(job.name, {}, optionsOf(job));
  }
  return runner;
};
