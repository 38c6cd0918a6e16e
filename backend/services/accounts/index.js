import { createAccounts } from './accounts.js';
import { createCredentials } from './credentials.js';
import { createMailCodes } from './mailCodes.js';
import { createPurchases } from './purchases.js';
import { createRateCounters } from './rateCounters.js';
import { createSessions } from './sessions.js';

export const createAccountServices = (context) => {
  const sessions = createSessions(context);
  return {
    sessions,
    credentials: createCredentials(context, { sessions }),
    mailCodes: createMailCodes(context, { sessions }),
    accounts: createAccounts(context),
    purchases: createPurchases(context),
    rateCounters: createRateCounters(context),
  };
};
