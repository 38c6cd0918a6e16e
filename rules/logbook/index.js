export * from './conditions.js';
export * from './edits.js';
export * from './exportFiles.js';
export * from './photos.js';
export * from './trips.js';
