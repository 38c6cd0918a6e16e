import { MINUTE_MS } from '@grassline/rules/time';
import { Router } from 'express';
import { speciesController } from '../controllers/speciesController.js';
import { callerGuards } from '../middleware/caller.js';
import { jsonBody } from '../middleware/jsonBody.js';
import { limitRate } from '../middleware/rateLimits.js';

export const speciesRoutes = (context) => {
  const router = Router();
  const controller = speciesController(context);
  const { pro } = callerGuards(context);
  const withinRate = limitRate(context, { name: 'species', limit: 60, windowMs: 15 * MINUTE_MS });

  // @route   POST /ai/species
  // @access  Pro, for the caller's own photo
  router.post('/ai/species', pro, withinRate, jsonBody, controller.identify);

  return router;
};
