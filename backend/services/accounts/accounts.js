import { toIso } from '@grassline/rules/time';
import { Op } from 'sequelize';
import { sessionEnded } from '../../utils/refusals.js';
import { describeUser } from './users.js';

const EXPORT_VERSION = 1;

/** What a member can see of their account, change in it, take away and delete. */
export const createAccounts = ({ clock, database, models, services }) => {
  const { MailCode, Purchase, RateCounter, Session, User } = models;
  const describe = (user) => describeUser(user, clock.nowMs());

  const sweep = async () => {
    const where = { expires_at: { [Op.lte]: new Date(clock.nowMs()) } };
    for (const model of [MailCode, Session, RateCounter]) await model.destroy({ where });
  };

  return {
    describe,

    update: async (user, { region = user.region }) => {
      const [, [changed]] = await User.update(
        { region },
        { where: { id: user.id }, returning: true },
      );
      if (!changed) throw sessionEnded();
      return describe(changed);
    },

    /** Everything held about a user, by table, less what would let a reader act as them. */
    exportOf: async (user) => {
      const owned = (model, attributes) =>
        model.findAll({ where: { user_id: user.id }, attributes, raw: true });
      return {
        version: EXPORT_VERSION,
        exported_at: toIso(clock.nowMs()),
        user: { ...describe(user), email_proven_at: user.email_proven_at },
        sessions: await owned(Session, ['opened_by', 'created_at', 'expires_at']),
        purchases: await owned(Purchase, ['id', 'expires_at', 'is_refunded', 'as_of']),
        ...(await services.logbook.exportOf(user.id)),
      };
    },

    erase: (user) =>
      database.transaction(async (transaction) => {
        await MailCode.destroy({ where: { email: user.email }, transaction });
        await User.destroy({ where: { id: user.id }, transaction });
        // Before the commit: once the account is gone, nobody could ask for this again.
        await services.media.erase(user.id);
      }),

    jobs: [{ name: 'sweep_accounts', schedule: '20 * * * *', run: sweep }],
  };
};
