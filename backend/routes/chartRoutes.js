import { Router } from 'express';
import { chartController } from '../controllers/chartController.js';

export const chartRoutes = (context) => {
  const router = Router();
  const controller = chartController(context);

  // @route   GET /spots?region=
  // @access  Public
  router.get('/spots', controller.spots);

  // @route   GET /habitat?kind=
  // @access  Public
  router.get('/habitat', controller.habitat);

  // @route   GET /stations
  // @access  Public
  router.get('/stations', controller.stations);

  // @route   GET /stations/:id/tides?date=
  // @access  Public
  router.get('/stations/:id/tides', controller.tides);

  return router;
};
