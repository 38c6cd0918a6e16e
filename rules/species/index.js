import { SPECIES } from './catalogue.js';

export { SPECIES };

/** What a catch may be logged as. */
export const SPECIES_CODES = [...Object.keys(SPECIES), 'other'];

export const speciesName = (code) => SPECIES[code]?.name ?? 'Other fish';

/** "In season" means usually biting. It never means legal to keep. */
export const isBiting = (code, month) => SPECIES[code].months.includes(month);

export const isPeaking = (code, month) => SPECIES[code].peakMonths.includes(month);

/** Those of `codes` that usually bite in `month`, the ones at their peak first. */
export const bitingSpecies = (codes, month) =>
  codes
    .filter((code) => isBiting(code, month))
    .sort((a, b) => isPeaking(b, month) - isPeaking(a, month));
