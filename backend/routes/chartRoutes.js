import { Router } from 'express';
import { chartController } from '../controllers/chartController.js';

export const chartRoutes = (context) => {
  const router = Router();
  const chart = chartController(context);

  // @route   GET /spots?region=
  // @access  Public
  router.get('/spots', chart.spots);

  // @route   GET /habitat?kind=
  // @access  Public
  router.get('/habitat', chart.habitat);

  // @route   GET /stations
  // @access  Public
  router.get('/stations', chart.stations);

  // @route   GET /stations/:id/tides?date=
  // @access  Public
  router.get('/stations/:id/tides', chart.tides);

  return router;
};
