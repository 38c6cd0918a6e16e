export * from './atlas.js';
export * from './kinds.js';
export * from './ranking.js';
export * from './shelter.js';
