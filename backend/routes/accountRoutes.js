import { MINUTE_MS } from '@grassline/rules/time';
import { Router } from 'express';
import { accountController } from '../controllers/accountController.js';
import { callerGuards, neverCache } from '../middleware/caller.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { limitRate } from '../middleware/rateLimits.js';

export const accountRoutes = (context) => {
  const router = Router();
  const controller = accountController(context);
  const member = [neverCache, callerGuards(context).member];
  const atMost = (limit, name) => limitRate(context, { name, limit, windowMs: 15 * MINUTE_MS });

  // @route   GET /me
  // @access  Member
  router.get('/me', member, controller.show);

  // @route   PATCH /me
  // @access  Member
  router.patch('/me', member, jsonBody, controller.update);

  // @route   PUT /me/password
  // @access  Member
  router.put('/me/password', member, atMost(10, 'password'), jsonBody, controller.setPassword);

  // @route   POST /purchases
  // @access  Member
  router.post('/purchases', member, atMost(60, 'purchase'), jsonBody, controller.redeemPurchase);

  // @route   GET /export
  // @access  Member
  router.get('/export', member, atMost(20, 'export'), controller.exportAll);

  // @route   DELETE /account
  // @access  Member
  router.delete('/account', member, controller.erase);

  return router;
};
