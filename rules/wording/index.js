export * from './measures.js';
export * from './notices.js';
