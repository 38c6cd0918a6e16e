import { DAY_MS } from '@grassline/rules/time';
import createError from 'http-errors';
import { Op } from 'sequelize';
import { sessionEnded } from '../../utils/refusals.js';
import { describeUser } from './users.js';

/**
 * @typedef {object} PurchaseState - the store's word on one subscription
 * @property {string} purchaseId - the same through all its renewals
 * @property {number} expiresAtMs
 * @property {boolean} isRefunded
 * @property {number} asOfMs - when the store said so
 *
 * @typedef {object} PurchaseVerifier - handed in as `providers.purchases`
 * @property {(proof: string) => Promise<PurchaseState | null>} verify - gives the latest state of
 *   the purchase that a proof names, or null for a false proof. Throws if the store is unreachable.
 */

// Stores keep retrying a failed renewal for up to two months.
const LATE_RENEWAL_MS = 60 * DAY_MS;

export const createPurchases = ({ clock, log, database, providers, models }) => {
  const { Purchase, User } = models;

  const verify = async (proof) => {
    if (!providers.purchases) {
      throw createError(503, 'Subscriptions are not available on this server.');
    }
    return providers.purchases.verify(proof).catch((error) => {
      // The message may quote the proof.
      log.error(`A purchase could not be checked: ${error.code ?? error.name}`);
      throw createError(503, 'The store did not answer. Try again in a moment.');
    });
  };

  const record = (userId, proof, state) =>
    database.transaction(async (transaction) => {
      const user = await User.findByPk(userId, { lock: true, transaction });
      if (!user) throw sessionEnded();

      const row = {
        id: state.purchaseId,
        user_id: userId,
        proof,
        expires_at: new Date(state.expiresAtMs),
        is_refunded: state.isRefunded,
        as_of: new Date(state.asOfMs),
      };
      await Purchase.bulkCreate([row], { ignoreDuplicates: true, transaction });
      const purchase = await Purchase.findByPk(row.id, { transaction });
      if (purchase?.user_id !== userId) {
        throw createError(409, 'That subscription belongs to another Grassline account.');
      }
      if (row.as_of > purchase.as_of) await purchase.update(row, { transaction });

      const longest = await Purchase.findOne({
        where: { user_id: userId, is_refunded: false },
        order: [['expires_at', 'DESC']],
        transaction,
      });
      return user.update({ pro_expires_at: longest?.expires_at ?? null }, { transaction });
    });

  /** Learns of renewals and refunds that no phone has reported. */
  const recheck = async () => {
    const purchases = await Purchase.findAll({
      where: { expires_at: { [Op.gt]: new Date(clock.nowMs() - LATE_RENEWAL_MS) } },
    });
    for (const { user_id: userId, proof } of purchases) {
      try {
        const state = await verify(proof);
        if (state) await record(userId, proof, state);
      } catch (error) {
        if (!createError.isHttpError(error)) throw error;
      }
    }
  };

  return {
    redeem: async (userId, proof) => {
      const state = await verify(proof);
      if (!state) throw createError(400, 'The store does not recognize that purchase.');
      return describeUser(await record(userId, proof, state), clock.nowMs());
    },
    jobs: providers.purchases
      ? [{ name: 'recheck_purchases', schedule: '40 */6 * * *', run: recheck }]
      : [],
  };
};
