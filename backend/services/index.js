import { createAccountServices } from './accounts/index.js';
import { createForecastServices } from './forecast/index.js';
import { createLogbookServices } from './logbook/index.js';

/** Each group is handed the services of the groups before it. */
export const createServices = (base) =>
  [createForecastServices, createLogbookServices, createAccountServices].reduce(
    (services, createGroup) => ({ ...services, ...createGroup({ ...base, services }) }),
    {},
  );
