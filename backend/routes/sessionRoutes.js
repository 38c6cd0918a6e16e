import { addressInput, MAIL_LINK_PATH } from '@grassline/rules/accounts';
import { DAY_MS, MINUTE_MS } from '@grassline/rules/time';
import { Router } from 'express';
import { sessionController } from '../controllers/sessionController.js';
import { neverCache } from '../middleware/caller.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { limitRate } from '../middleware/rateLimits.js';
import { parseInput } from '../utils/input.js';

const emailOf = (req) => parseInput(addressInput, req.body).email;

export const sessionRoutes = (context) => {
  const router = Router();
  const controller = sessionController(context);
  const limit = (options) => limitRate(context, { windowMs: 15 * MINUTE_MS, ...options });

  // A marina or a carrier puts many people behind one address, so the strict limits are by email.
  const byNetwork = limit({ name: 'entry', limit: 2000 });
  const guesses = limit({ name: 'login', limit: 10, keyOf: emailOf, countedStatus: 401 });
  const mailLimits = [
    limit({ name: 'mail', limit: 5, keyOf: emailOf }),
    limit({ name: 'mail-daily', limit: 30, keyOf: emailOf, windowMs: DAY_MS }),
    limit({ name: 'mail-network', limit: 500 }),
  ];

  router.use('/auth', neverCache, jsonBody);

  // @route   POST /auth/register
  // @access  Public
  router.post('/auth/register', byNetwork, controller.register);

  // @route   POST /auth/login
  // @access  Public. Guesses refused for one account do not use up the network's share.
  router.post('/auth/login', guesses, byNetwork, controller.logIn);

  // @route   POST /auth/magic-link
  // @access  Public
  router.post('/auth/magic-link', mailLimits, controller.sendMail);

  // @route   POST /auth/link
  // @access  The holder of a mailed link
  router.post('/auth/link', byNetwork, controller.spendLink);

  // @route   POST /auth/code
  // @access  The holder of a mailed code
  router.post('/auth/code', byNetwork, controller.spendCode);

  // @route   POST /auth/refresh
  // @access  The holder of a refresh token
  router.post('/auth/refresh', controller.renew);

  // @route   POST /auth/logout
  // @access  The holder of a refresh token
  router.post('/auth/logout', controller.logOut);

  // @route   GET /sign-in/link
  // @access  Public. Spends nothing, since mail scanners open links.
  router.get(`/${MAIL_LINK_PATH}`, neverCache, controller.showLinkPage);

  return router;
};
