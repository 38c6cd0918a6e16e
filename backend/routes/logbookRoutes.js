import { MINUTE_MS } from '@grassline/rules/time';
import { RECORD_KINDS } from '@grassline/rules/validation';
import { Router } from 'express';
import { logbookController } from '../controllers/logbookController.js';
import { callerGuards, neverCache } from '../middleware/caller.js';
import { limitRate } from '../middleware/rateLimits.js';

export const logbookRoutes = (context) => {
  const router = Router();
  const { member } = callerGuards(context);
  const writer = [
    member,
    limitRate(context, { name: 'log', limit: 6000, windowMs: 10 * MINUTE_MS }),
  ];
  const logbook = logbookController(context);

  // @route   POST /sync
  // @access  Member
  router.post('/sync', writer, logbook.sync);

  // @route   POST /catches/:id/conditions
  // @access  Member
  router.post('/catches/:id/conditions', writer, logbook.fillConditions);

  for (const kind of RECORD_KINDS) {
    // @route   GET /catches?since=, and the same for trips, boats, gear and home_waters
    // @access  Member
    router.get(`/${kind}`, member, neverCache, logbook.list(kind));

    // @route   PUT /catches/:id, DELETE /catches/:id, and the same for the other kinds
    // @access  Member
    router.put(`/${kind}/:id`, writer, logbook.put(kind));
    router.delete(`/${kind}/:id`, writer, logbook.remove(kind));
  }

  return router;
};
