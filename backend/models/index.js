import { defineAccounts } from './accounts.js';
import { defineForecast } from './forecast.js';
import { defineLogLedgers } from './logLedgers.js';
import { defineLogRecords } from './logRecords.js';

export const defineModels = (database) => {
  for (const define of [defineAccounts, defineForecast, defineLogRecords, defineLogLedgers]) {
    define(database);
  }
  return database.models;
};
