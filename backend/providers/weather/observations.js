import { z } from 'zod';
import { toBearing, toFahrenheit, toMph } from './units.js';

const measurement = z
  .object({
    unitCode: z.string().optional(),
    value: z.number().nullable(),
    qualityControl: z.string().optional(),
  })
  .optional();

const observation = z.object({
  timestamp: z.iso.datetime({ offset: true }),
  windSpeed: measurement,
  windDirection: measurement,
  temperature: measurement,
});

const observationsReply = z.object({ features: z.array(z.object({ properties: observation })) });

/** Questioned, rejected and bad, in the feed's quality control. */
const DOUBTED_FLAGS = ['Q', 'X', 'B'];

const trusted = (convert, { value, unitCode, qualityControl } = {}) =>
  DOUBTED_FLAGS.includes(qualityControl) ? null : convert(value, unitCode);

/**
 * @typedef {{ atMs: number, wind_mph: ?number, wind_dir_deg: ?number, air_f: ?number }} Reading
 * @returns {Reading[]}
 */
export const readObservations = (body) =>
  observationsReply.parse(body).features.map(({ properties }) => {
    const windMph = trusted(toMph, properties.windSpeed);
    return {
      atMs: Date.parse(properties.timestamp),
      wind_mph: windMph,
      // Stations report a calm as blowing from 0°.
      wind_dir_deg: windMph === 0 ? null : trusted(toBearing, properties.windDirection),
      air_f: trusted(toFahrenheit, properties.temperature),
    };
  });
