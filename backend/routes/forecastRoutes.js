import { Router } from 'express';
import { forecastController } from '../controllers/forecastController.js';
import { callerGuards } from '../middleware/caller.js';

export const forecastRoutes = (context) => {
  const router = Router();
  const controller = forecastController(context);
  const { anyone, pro } = callerGuards(context);

  // @route   GET /scores?region=&date=
  // @access  Public. The hours, and days after tomorrow, need Pro.
  router.get('/scores', anyone, controller.scores);

  // @route   GET /reports/:region/:date
  // @access  Public. The headline needs an account, and the full report Pro.
  router.get('/reports/:region/:date', anyone, controller.report);

  // @route   GET /outlook/:region
  // @access  Pro
  router.get('/outlook/:region', pro, controller.outlook);

  // @route   GET /advisories?region=
  // @access  Public
  router.get('/advisories', controller.advisories);

  return router;
};
