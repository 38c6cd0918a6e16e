import { METERS_PER_MILE, METERS_PER_NAUTICAL_MILE } from '@grassline/rules/geometry';
import { roundTo } from '@grassline/rules/wording';

/** A missing value or a unit that we don't know gives null: a guess would be scored as fact. */
const converter = (decimals, byUnit) => (value, unitCode) => {
  const convert = byUnit[unitCode?.split(':').at(-1)];
  return convert && typeof value === 'number' ? roundTo(convert(value), decimals) : null;
};

export const toMph = converter(1, {
  'km_h-1': (speed) => (speed * 1000) / METERS_PER_MILE,
  'm_s-1': (speed) => (speed * 3600) / METERS_PER_MILE,
  kt: (speed) => (speed * METERS_PER_NAUTICAL_MILE) / METERS_PER_MILE,
});

export const toFahrenheit = converter(0, { degC: (air) => air * 1.8 + 32, degF: (air) => air });

export const toBearing = converter(0, { 'degree_(angle)': (angle) => Math.round(angle) % 360 });
