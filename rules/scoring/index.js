export * from './bias.js';
export * from './factors.js';
export * from './window.js';
