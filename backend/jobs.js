import { Logger, parseCronItems, run } from 'graphile-worker';
import { waitAtMost } from './utils/waiting.js';

/**
 * @typedef {object} Job - background work, listed in a service's `jobs`
 * @property {string} name
 * @property {string} schedule - a cron pattern, in UTC
 * @property {boolean} [runsAtStart] - every process also runs it before it takes requests
 * @property {(stopping: AbortSignal) => Promise<void>} run
 */

const START_WAIT_MS = 5000;
const STOP_WAIT_MS = 2000;

const cronItemOf = ({ name, schedule }) => ({
  task: name,
  match: schedule,
  // The key keeps waiting runs from piling up.
  options: { backfillPeriod: 0, jobKey: name, maxAttempts: 1 },
});

/** Runs scheduled work through PostgreSQL, so that each run happens in just one API process. */
export const startJobs = async ({ settings, log, services }) => {
  const jobs = Object.values(services).flatMap((service) => service.jobs ?? []);
  const stopping = new AbortController();
  // The next scheduled run is the retry. The queue would keep a failed one for good.
  const attempt = (job) =>
    job
      .run(stopping.signal)
      .catch(({ message, stack }) => log.error(`${job.name} failed: ${message}`, { stack }));

  const runner = await run({
    connectionString: settings.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (level === 'error') log.warn(`The job queue: ${message}`);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, () => attempt(job)])),
    parsedCronItems: parseCronItems(jobs.map(cronItemOf)),
  });
  const firstRuns = jobs.filter(({ runsAtStart }) => runsAtStart).map(attempt);
  await waitAtMost(START_WAIT_MS, firstRuns);

  return {
    stop: () => {
      stopping.abort();
      return waitAtMost(STOP_WAIT_MS, [runner.stop(), ...firstRuns]);
    },
  };
};
