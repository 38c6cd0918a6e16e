export { FIRST_YEAR } from './fields.js';
export * from './records.js';
