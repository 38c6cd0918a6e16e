import { CODE_LIFE_MINUTES } from '@grassline/rules/accounts';
import { MINUTE_MS } from '@grassline/rules/time';
import createError from 'http-errors';
import { Op, UniqueConstraintError } from 'sequelize';
import { sessionEnded } from '../../utils/refusals.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { describeUser, newUser } from './users.js';

const wrongLogin = () => createError(401, 'That email and password don’t match.');

/** Registering, signing in and choosing a password. */
export const createCredentials = ({ clock, database, models: { Session, User } }, { sessions }) => {
  const hasJustProvenAddress = async (sessionId) => {
    const since = new Date(clock.nowMs() - CODE_LIFE_MINUTES * MINUTE_MS);
    const where = { id: sessionId, opened_by: 'mail', created_at: { [Op.gt]: since } };
    return (await Session.count({ where })) > 0;
  };

  const checkMayChangePassword = async ({ user, sessionId }, currentPassword) => {
    if (user.password_hash === null) return;
    if (currentPassword === undefined) {
      if (await hasJustProvenAddress(sessionId)) return;
      throw createError(403, 'Give your current password, or confirm by email again.');
    }
    if (!(await matchesPassword(currentPassword, user.password_hash))) {
      throw createError(403, 'That isn’t your current password.');
    }
  };

  return {
    register: async ({ email, password, region }) => {
      const passwordHash = await hashPassword(password);
      const row = { ...newUser({ email, region }, clock.nowMs()), password_hash: passwordHash };
      try {
        return await database.transaction(async (transaction) =>
          sessions.open(await User.create(row, { transaction }), 'password', transaction),
        );
      } catch (error) {
        if (!(error instanceof UniqueConstraintError)) throw error;
        throw createError(409, 'That email already has an account. Sign in instead.');
      }
    },

    logIn: async ({ email, password }) => {
      const passwordHash = (await User.findOne({ where: { email } }))?.password_hash;
      if (!(await matchesPassword(password, passwordHash))) throw wrongLogin();

      // The password may have been replaced while it was being compared.
      return database.transaction(async (transaction) => {
        const where = { email, password_hash: passwordHash };
        const user = await User.findOne({ where, lock: true, transaction });
        if (!user) throw wrongLogin();
        return sessions.open(user, 'password', transaction);
      });
    },

    /** Sets the caller's password, and signs their other devices out. */
    setPassword: async (caller, { password, current_password: currentPassword }) => {
      await checkMayChangePassword(caller, currentPassword);
      const passwordHash = await hashPassword(password);

      return database.transaction(async (transaction) => {
        const user = await User.findByPk(caller.user.id, { lock: true, transaction });
        // The address's owner may have put this caller out while the hash was being made.
        if (!(await Session.findByPk(caller.sessionId, { transaction }))) throw sessionEnded();
        await user.update({ password_hash: passwordHash }, { transaction });
        await Session.destroy({
          where: { user_id: user.id, id: { [Op.ne]: caller.sessionId } },
          transaction,
        });
        return describeUser(user, clock.nowMs());
      });
    },
  };
};
