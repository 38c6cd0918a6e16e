export * from './distances.js';
export * from './spotFinder.js';
