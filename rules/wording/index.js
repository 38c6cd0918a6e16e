export * from './lists.js';
export * from './measures.js';
export * from './notices.js';
