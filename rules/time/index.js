export * from './calendar.js';
export * from './clockText.js';
export * from './durations.js';
