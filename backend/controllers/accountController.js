import { passwordResetInput, purchaseInput, regionInput } from '@grassline/rules/accounts';
import { parseInput } from '../utils/input.js';

export const accountController = ({ services: { accounts, credentials, purchases } }) => ({
  show: (req, res) => {
    res.json(accounts.describe(req.caller.user));
  },

  update: async (req, res) => {
    res.json(await accounts.update(req.caller.user, parseInput(regionInput, req.body)));
  },

  setPassword: async (req, res) => {
    res.json(await credentials.setPassword(req.caller, parseInput(passwordResetInput, req.body)));
  },

  redeemPurchase: async (req, res) => {
    const { proof } = parseInput(purchaseInput, req.body);
    res.json(await purchases.redeem(req.caller.user.id, proof));
  },

  exportAll: async (req, res) => {
    res.json(await accounts.exportOf(req.caller.user));
  },

  erase: async (req, res) => {
    await accounts.erase(req.caller.user);
    res.status(204).end();
  },
});
