import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';
import { SPECIES_CODES } from '../species/index.js';
import { degrees, instant, length, name, orNull, spotId, text, uuid } from './fields.js';

const NOTES_MAX_LENGTH = 1000;
const TRIP_MAX_SPOTS = 50;

export const GEAR_KINDS = { rod: 'Rod', reel: 'Reel', lure: 'Lure', bait: 'Bait', other: 'Other' };

const SCHEMAS = {
  boats: z.object({ name: name(40), length_ft: length(1, 200, 'feet') }),

  gear: z.object({
    name: name(60),
    kind: z.enum(Object.keys(GEAR_KINDS), 'Choose rod, reel, lure, bait or other'),
  }),

  trips: z
    .object({
      started_at: instant('Start'),
      ended_at: orNull(instant('End')),
      boat_id: orNull(uuid('Boat')),
      spot_ids: z
        .array(spotId, 'Spots must be a list')
        .max(TRIP_MAX_SPOTS, `A trip holds at most ${TRIP_MAX_SPOTS} spots`)
        .transform((ids) => uniq(ids))
        .default([]),
      notes: text('Notes', NOTES_MAX_LENGTH),
    })
    .refine((trip) => trip.ended_at === null || trip.ended_at >= trip.started_at, {
      path: ['ended_at'],
      error: 'A trip cannot end before it starts',
    }),

  home_waters: z.object({ spot_id: spotId }),

  catches: z.object({
    species: z.enum(SPECIES_CODES, 'Choose a species'),
    species_source: z.enum(['user', 'ai'], 'Species source must be user or ai').default('user'),
    ai_confidence: orNull(z.number('Confidence must be from 0 to 1').min(0).max(1)),
    length_in: length(1, 80, 'inches'),
    caught_at: instant('Catch time'),
    lat: degrees('Latitude', 90),
    lon: degrees('Longitude', 180),
    spot_id: orNull(spotId),
    trip_id: orNull(uuid('Trip')),
    gear_id: orNull(uuid('Gear')),
    released: z.boolean('Released must be true or false').default(true),
    notes: text('Notes', NOTES_MAX_LENGTH),
    photo_key: orNull(uuid('Photo key')),
  }),
};

/** Each kind refers only to kinds before it, so this is also the order to send them in. */
export const RECORD_KINDS = Object.keys(SCHEMAS);

/** The fields of each kind that its owner may write. */
export const RECORD_FIELDS = mapValues(SCHEMAS, (schema) => Object.keys(schema.shape));

export const recordIdSchema = uuid('The id');

/**
 * The rules of a whole record, for its form and for the server. Other fields are dropped.
 *
 * @param {string} kind - one of RECORD_KINDS
 * @param {object} [context] - needed for catches
 * @param {number} context.latestMs - a catch after this is in the future
 * @param {object} [context.stored] - the record being edited. Its own time always passes, so that
 *   a phone with a slow clock can still edit a fresh catch.
 */
export const recordSchema = (kind, context) =>
  kind === 'catches'
    ? SCHEMAS.catches.extend({
        caught_at: SCHEMAS.catches.shape.caught_at.refine(
          (time) => time === context.stored?.caught_at || Date.parse(time) <= context.latestMs,
          'Catch time cannot be in the future',
        ),
      })
    : SCHEMAS[kind];

/** A record that breaks a rule. `problems` has a sentence for each field at fault. */
export class RecordError extends Error {
  /** @param {Record<string, string>} problems */
  constructor(problems) {
    super(uniq(Object.values(problems)).join('. '));
    this.problems = problems;
  }
}

/** The record as it is stored, with defaults filled in. Throws a RecordError. */
export const parseRecord = (kind, values, context) => {
  const { data, error } = recordSchema(kind, context).safeParse(values);
  if (!error) return data;
  throw new RecordError(mapValues(z.flattenError(error).fieldErrors, ([first]) => first));
};
