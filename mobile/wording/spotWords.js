import { REGIONS } from '@grassline/rules/regions';
import { SPOT_TYPES, suitsAccess } from '@grassline/rules/spots';
import { joinFacts } from '@grassline/rules/wording';

export const SHELTER_NAMES = { sheltered: 'Sheltered', exposed: 'Exposed' };

/** `Flat · Tampa Bay`, for a list that spans regions. */
export const describeSpot = ({ type, region }) =>
  joinFacts([SPOT_TYPES[type].name, REGIONS[region].name]);

export const accessName = (spot) => {
  if (!suitsAccess(spot, 'shore')) return 'Boat';
  return suitsAccess(spot, 'boat') ? 'Shore or boat' : 'Shore';
};
