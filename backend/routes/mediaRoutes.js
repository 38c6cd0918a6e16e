import { MINUTE_MS } from '@grassline/rules/time';
import { Router } from 'express';
import { mediaController } from '../controllers/mediaController.js';
import { callerGuards, neverCache } from '../middleware/caller.js';
import { limitRate } from '../middleware/rateLimits.js';

export const mediaRoutes = (context) => {
  const router = Router();
  const controller = mediaController(context);
  const { member } = callerGuards(context);
  const uploads = limitRate(context, { name: 'uploads', limit: 120, windowMs: 10 * MINUTE_MS });

  // @route   POST /media
  // @access  Member
  router.post('/media', member, uploads, controller.upload);

  // @route   GET /media/:key?size=
  // @access  The photo's owner
  router.get('/media/:key', member, neverCache, controller.download);

  return router;
};
