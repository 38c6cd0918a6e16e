export * from './readings.js';
export * from './tideTable.js';
