import { writeProof } from './proofs.js';

export const PRICE = { amount: '$4.99', period: 'month' };

const KEY = 'test-store/purchase';
// Not from the rules, whose date library would then load before onboarding is painted.
const DAY_MS = 86_400_000;
const PERIOD_MS = 30 * DAY_MS;

/** What each choice on the test store's management sheet changes. */
const CHANGES = {
  renew: (held, nowMs) => ({
    isRefunded: false,
    expiresAtMs: Math.max(held.expiresAtMs, nowMs) + PERIOD_MS,
  }),
  refund: () => ({ isRefunded: true }),
  expire: (_, nowMs) => ({ expiresAtMs: nowMs - DAY_MS }),
};

/**
 * A store that lives in the device's storage, and asks the developer what should happen.
 *
 * @param {object} options
 * @param {(sheet: 'purchase' | 'manage' | 'empty') => Promise<string | null>} options.ask -
 *   resolves to `approve`, `decline`, one of CHANGES, or null if the sheet was closed
 * @returns {import('@grassline/mobile/services/billing.js').Billing}
 */
export const createLocalBilling = ({ storage, ask, nowMs, newId }) => {
  const read = () => storage.records.read(KEY);

  const getEntitlement = async () => {
    const held = await read();
    return held && { proof: writeProof(held) };
  };

  return {
    getPrice: async () => PRICE,
    getEntitlement,
    restore: getEntitlement,

    purchase: async () => {
      if ((await ask('purchase')) !== 'approve') return null;
      await storage.records.write(KEY, {
        purchaseId: newId(),
        expiresAtMs: nowMs() + PERIOD_MS,
        isRefunded: false,
        asOfMs: nowMs(),
      });
      return getEntitlement();
    },

    manage: async () => {
      const held = await read();
      const change = CHANGES[await ask(held ? 'manage' : 'empty')];
      if (!change) return;
      const asOfMs = Math.max(nowMs(), held.asOfMs + 1);
      await storage.records.write(KEY, { ...held, ...change(held, nowMs()), asOfMs });
    },
  };
};
