import { Op, QueryTypes } from 'sequelize';
import { createSigner } from './signer.js';

/** Counts in fixed windows, shared by every API process. Keys are kept only as digests. */
export const createRateCounters = ({ settings, clock, database, models: { RateCounter } }) => {
  const { digest } = createSigner({ settings, clock });
  return {
    add: async (key, windowMs) => {
      const nowMs = clock.nowMs();
      const [{ hits, expires_at: expiresAt }] = await database.query(
        `INSERT INTO rate_counters AS held (key, hits, expires_at) VALUES ($key, 1, $end)
         ON CONFLICT (key) DO UPDATE SET
           hits = CASE WHEN held.expires_at > $now THEN held.hits + 1 ELSE 1 END,
           expires_at = CASE WHEN held.expires_at > $now THEN held.expires_at ELSE $end END
         RETURNING hits, expires_at`,
        {
          bind: { key: digest(key), now: new Date(nowMs), end: new Date(nowMs + windowMs) },
          type: QueryTypes.SELECT,
        },
      );
      return { hits, remainingMs: expiresAt - nowMs };
    },
    takeBack: (key) =>
      RateCounter.decrement('hits', { where: { key: digest(key), hits: { [Op.gt]: 0 } } }),
    clear: (key) => RateCounter.destroy({ where: { key: digest(key) } }),
  };
};
