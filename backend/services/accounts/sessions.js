import { planOf, unlocksPro } from '@grassline/rules/plan';
import { DAY_MS, HOUR_MS } from '@grassline/rules/time';
import DataLoader from 'dataloader';
import { Op, QueryTypes } from 'sequelize';
import { createSigner } from './signer.js';
import { describeUser } from './users.js';

const ACCESS_LIFE_MS = HOUR_MS;
// Many anglers fish this coast for one season a year.
const IDLE_LIFE_MS = 365 * DAY_MS;

/**
 * @typedef {object} Caller
 * @property {object | null} user - the whole `users` row, so never send it as it is
 * @property {string} [sessionId]
 * @property {'guest' | 'free' | 'trial' | 'pro'} plan
 * @property {boolean} hasPro
 */

/** A session is one sign-in on one device. Its tokens only name it: the row decides. */
export const createSessions = ({ settings, clock, database, models: { Session, User } }) => {
  const signer = createSigner({ settings, clock });
  const idleDeadline = () => new Date(clock.nowMs() + IDLE_LIFE_MS);

  const grant = ({ id: sid, generation }, user) => ({
    token: signer.sign('access', { sub: user.id, sid }, ACCESS_LIFE_MS),
    refresh_token: signer.sign('refresh', { sub: user.id, sid, generation }, IDLE_LIFE_MS),
    user: describeUser(user, clock.nowMs()),
  });

  // Nothing is cached, so that a change made by any process holds at once. Requests that arrive in
  // the same turn of the event loop share one query instead.
  const usersBySession = new DataLoader(
    async (sessionIds) => {
      const rows = await database.query(
        `SELECT sessions.id AS session_id, users.*
           FROM sessions JOIN users ON users.id = sessions.user_id
          WHERE sessions.id = ANY($1::uuid[])`,
        { bind: [[...new Set(sessionIds)]], type: QueryTypes.SELECT },
      );
      const users = new Map(rows.map((row) => [row.session_id, row]));
      return sessionIds.map((id) => users.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return {
    /** @param {'password' | 'mail'} openedBy */
    open: async (user, openedBy, transaction) => {
      const session = await Session.create(
        {
          user_id: user.id,
          opened_by: openedBy,
          created_at: new Date(clock.nowMs()),
          expires_at: idleDeadline(),
        },
        { transaction },
      );
      return grant(session, user);
    },

    /** @returns {Promise<Caller | null>} */
    callerOf: async (accessToken) => {
      const claims = signer.read('access', accessToken);
      const user = claims && (await usersBySession.load(claims.sid));
      if (!user) return null;
      const plan = planOf(user, clock.nowMs());
      return { user, sessionId: claims.sid, plan, hasPro: unlocksPro(plan) };
    },

    /**
     * Trades a refresh token for the next generation's. Its reply may be lost, so a token stays
     * good until the next one is traded. Any older one has been copied, and ends the session.
     *
     * @returns {Promise<object | null>} null when refused
     */
    renew: async (token) => {
      const claims = signer.read('refresh', token);
      if (!claims) return null;
      const next = claims.generation + 1;
      const [, [session]] = await Session.update(
        { generation: next, expires_at: idleDeadline() },
        { where: { id: claims.sid, generation: { [Op.lte]: next } }, returning: true },
      );
      const user = session && (await User.findByPk(session.user_id));
      if (user) return grant(session, user);
      await Session.destroy({ where: { id: claims.sid } });
      return null;
    },

    /** Lets a phone that missed the reply to its deletion learn that it went through. */
    hasOutlivedAccount: async (token) => {
      const claims = signer.read('refresh', token);
      return claims !== null && (await User.findByPk(claims.sub)) === null;
    },

    close: async (token) => {
      const claims = signer.read('refresh', token);
      if (claims) await Session.destroy({ where: { id: claims.sid } });
    },
  };
};
