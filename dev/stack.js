import { readSettings } from '@grassline/backend/config/settings.js';
import { startRuntime, systemClock } from '@grassline/backend/runtime.js';
import { startBillingStandIn } from './stand-ins/billing/index.js';
import { startMailStandIn } from './stand-ins/mail/index.js';
import { startSpeciesStandIn } from './stand-ins/species/index.js';
import { startWeatherStandIn } from './stand-ins/weather/index.js';

/**
 * @typedef {object} StandIn - beside these, each has controls of its own for tests
 * @property {object} [env] - settings that point the API at it
 * @property {(settings: object) => object} [providers] - providers to hand in
 * @property {string} [notice] - a line for the developer at start-up
 * @property {() => Promise<void>} [stop]
 */

export const DEVELOPMENT_ENV = {
  // A phrase, so that production refuses it.
  TOKEN_SECRET: 'a secret for development, which signs nothing of value',
  MAIL_FROM: 'Grassline <hello@grassline.example>',
};

/**
 * Starts the API with a stand-in for each outside service that `env` does not name.
 * Its other options are those of `startRuntime`.
 */
export const startStack = async ({ env, clock = systemClock, providers, ...options }) => {
  const standIns = {
    weather: await startWeatherStandIn({ env, clock }),
    mail: await startMailStandIn({ env, clock }),
    billing: await startBillingStandIn({ env, clock }),
    species: await startSpeciesStandIn({ env, clock }),
  };
  const everyStandIn = Object.values(standIns);
  const merged = (read) => Object.assign({}, ...everyStandIn.map(read));

  const settings = readSettings({ ...DEVELOPMENT_ENV, ...env, ...merged((each) => each.env) });
  const runtime = await startRuntime({
    ...options,
    settings,
    clock,
    providers: { ...merged((each) => each.providers?.(settings)), ...providers },
  });

  return {
    ...runtime,
    standIns,
    stop: async () => {
      await runtime.stop();
      await Promise.all(everyStandIn.map((each) => each.stop?.()));
    },
  };
};
