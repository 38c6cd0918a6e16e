export * from './filters.js';
export * from './tallies.js';
