import { fromRecord } from './records.js';

const SOURCE = 'FWC Boat Ramp Inventory';

const tidy = (text) => text?.replaceAll('""', '"').replace(/\s+/g, ' ').trim() || null;

const feeText = ({ is_fee_required: isRequired, fee_amount: amount, fee_rate: rate }) => {
  if (isRequired === 'No' && !amount) return 'Free';
  if (isRequired !== 'Yes') return null;
  if (!amount) return 'Fee charged';
  const dollars = `$${Number.isInteger(amount) ? amount : amount.toFixed(2)}`;
  // The rate column sometimes only repeats the amount.
  return /[a-z]/i.test(rate ?? '') ? `${dollars} ${rate.toLowerCase()}` : dollars;
};

/** The ramps and paddle launches on salt water that are open to the public. */
export const readLaunches = (sources) =>
  sources
    .points('access/boat-ramps')
    .filter((ramp) => ramp.salt && ramp.open_to_public)
    .map((ramp) => ({
      ...fromRecord(ramp.id),
      name: tidy(ramp.name),
      kind: ramp.launch,
      lat: ramp.lat,
      lon: ramp.lon,
      lanes: ramp.total_lanes || null,
      hours: tidy(ramp.hours),
      fee: feeText(ramp),
      trailer_spaces: ramp.trailer_spaces,
      restrooms: ramp.restroom_type && ramp.restroom_type !== 'No',
      parking: ramp.vehicle_spaces > 0 || null,
      operator: tidy(ramp.admin_entity),
      isGovernment: Boolean(ramp.access_type?.startsWith('Government')),
      source: SOURCE,
      as_of: ramp.as_of,
    }));
