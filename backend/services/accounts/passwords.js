import createError from 'http-errors';
import { Piscina } from 'piscina';

const MOST_WAITING = 250;

// bcryptjs holds its thread for the whole of a hash, so it runs beside the one that answers.
const pool = new Piscina({
  filename: new URL('./passwordWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
});

const run = async (name, task) => {
  if (pool.queueSize >= MOST_WAITING) {
    throw createError(503, 'A lot of people are signing in. Try again in a moment.');
  }
  return pool.run(task, { name });
};

export const hashPassword = (password) => run('hash', password);

/** @param {string | null} [passwordHash] - without one, no password matches */
export const matchesPassword = (password, passwordHash) =>
  run('compare', { password, passwordHash });
