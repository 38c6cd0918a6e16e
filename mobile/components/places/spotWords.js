import { suitsAccess } from '@grassline/rules/spots';

export const SHELTER_NAMES = { sheltered: 'Sheltered', exposed: 'Exposed' };

/** `Flat · Boat`, leaving out whatever is missing. */
export const joinFacts = (facts) => facts.filter(Boolean).join(' · ');

export const accessName = (spot) => {
  if (!suitsAccess(spot, 'shore')) return 'Boat';
  return suitsAccess(spot, 'boat') ? 'Shore or boat' : 'Shore';
};
