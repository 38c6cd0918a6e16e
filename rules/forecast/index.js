export * from './regionDay.js';
export * from './reader.js';
export * from './reply.js';
export * from './scoreSheet.js';
export * from './windows.js';
