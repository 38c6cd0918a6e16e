export { regionAt } from '@grassline/rules/regions';
