import { accountRoutes } from './accountRoutes.js';
import { chartRoutes } from './chartRoutes.js';
import { forecastRoutes } from './forecastRoutes.js';
import { healthRoutes } from './healthRoutes.js';
import { logbookRoutes } from './logbookRoutes.js';
import { mediaRoutes } from './mediaRoutes.js';
import { sessionRoutes } from './sessionRoutes.js';
import { speciesRoutes } from './speciesRoutes.js';

/** Paths have no prefix, so each router spells its own in full. The busiest comes first. */
export const createRoutes = (context) =>
  [
    forecastRoutes,
    chartRoutes,
    logbookRoutes,
    mediaRoutes,
    speciesRoutes,
    sessionRoutes,
    accountRoutes,
    healthRoutes,
  ].map((createRouter) => createRouter(context));
