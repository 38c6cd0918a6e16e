import { MINUTE_MS } from '@grassline/rules/time';
import { RECORD_KINDS } from '@grassline/rules/validation';
import { Router } from 'express';
import { logbookController } from '../controllers/logbookController.js';
import { callerGuards, neverCache } from '../middleware/caller.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { limitRate } from '../middleware/rateLimits.js';

export const logbookRoutes = (context) => {
  const router = Router();
  const controller = logbookController(context);
  const { member } = callerGuards(context);
  const writer = [
    member,
    limitRate(context, { name: 'log', limit: 6000, windowMs: 10 * MINUTE_MS }),
  ];

  // @route   POST /sync
  // @access  Member
  router.post('/sync', writer, jsonBody, controller.sync);

  // @route   POST /catches/:id/conditions
  // @access  Member
  router.post('/catches/:id/conditions', writer, controller.fillConditions);

  for (const kind of RECORD_KINDS) {
    // @route   GET /catches?since=, and the same for trips, boats, gear and home_waters
    // @access  Member
    router.get(`/${kind}`, member, neverCache, controller.list(kind));

    // @route   PUT /catches/:id, DELETE /catches/:id, and the same for the other kinds
    // @access  Member
    router.put(`/${kind}/:id`, writer, jsonBody, controller.put(kind));
    router.delete(`/${kind}/:id`, writer, controller.remove(kind));
  }

  return router;
};
