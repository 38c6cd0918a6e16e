import { NAMED_BY_ANGLER } from '@grassline/rules/logbook';
import { toIso } from '@grassline/rules/time';
import { RECORD_FIELDS } from '@grassline/rules/validation';
import { pick } from 'es-toolkit/object/pick';

/**
 * @typedef {object} CatchValues - a catch's fields as its form holds them, and these. Drafts store
 *   them, so the names stay as they are. An undefined `trip_id` follows the time.
 * @property {string | null} photo_name
 * @property {string} opened_at - the time to fall back on
 * @property {'clock' | 'photo' | 'angler'} time_source
 * @property {'locating' | 'gps' | 'spot' | 'previous' | 'photo' | 'angler'
 *   | 'denied' | 'unavailable' | 'approximate' | 'not_in_photo'} place_source - or why it has none
 * @property {'camera' | 'library' | null} open_picker - that Android may close the app behind
 * @property {{ caught_at?: string, position: object | null } | null} photo_facts
 */

const CHOSEN_PLACES = ['angler', 'spot'];
const PLACES_FROM_PHOTO = ['photo', 'not_in_photo'];

export const placed = (position, source) => ({
  lat: position?.lat ?? null,
  lon: position?.lon ?? null,
  place_source: source,
});

export const timed = (time, source) => ({ caught_at: time, time_source: source });

export const positionOf = ({ lat, lon }) => (lat === null ? null : { lat, lon });

/** @param {object | null} like - a catch to log the same again as */
export const newCatchValues = (nowMs, like) => ({
  species: like?.species ?? null,
  ...NAMED_BY_ANGLER,
  length_in: '',
  released: like?.released ?? true,
  gear_id: like?.gear_id ?? null,
  notes: '',
  photo_name: null,
  photo_facts: null,
  open_picker: null,
  opened_at: toIso(nowMs),
  ...timed(toIso(nowMs), 'clock'),
  ...placed(null, 'locating'),
});

export const savedCatchValues = (fish) => ({
  ...pick(fish, [...RECORD_FIELDS.catches, 'photo_name']),
  length_in: `${fish.length_in ?? ''}`,
  photo_facts: null,
  open_picker: null,
  time_source: 'angler',
  place_source: 'angler',
});

/** A draft may be finished miles from the fish, so one that never got its fix asks for a pin. */
export const resumedFields = (fields) =>
  fields?.place_source === 'locating' ? { ...fields, place_source: 'unavailable' } : fields;

/** Whether the angler made any of these changes. A position that came by itself is no loss. */
export const isTouchedBy = ({ lat, lon, place_source: _, ...others }, values) =>
  Object.keys(others).length > 0 ||
  (values.place_source === 'angler' && (lat ?? lon) !== undefined);

const timeWith = (values, facts) => {
  if (values.time_source === 'angler') return {};
  return facts?.caught_at ? timed(facts.caught_at, 'photo') : timed(values.opened_at, 'clock');
};

// Where the phone is now says nothing of where an old photo was taken.
const placeWith = ({ place_source: source }, facts) => {
  if (CHOSEN_PLACES.includes(source)) return {};
  if (facts) return placed(facts.position, facts.position ? 'photo' : 'not_in_photo');
  return PLACES_FROM_PHOTO.includes(source) ? placed(null, 'locating') : {};
};

/**
 * The fields that change with a catch's photo. What the angler has set stays.
 *
 * @param {CatchValues} values
 * @param {string | null} photoName - null removes the photo
 * @param {{ takenAtMs: number | null, position: object | null }} [tags] - of one from the library
 */
export const fieldsWithPhoto = (values, photoName, tags) => {
  const facts = tags
    ? { caught_at: tags.takenAtMs && toIso(tags.takenAtMs), position: tags.position }
    : null;
  return {
    photo_name: photoName,
    photo_facts: facts,
    ...NAMED_BY_ANGLER,
    ...timeWith(values, facts),
    ...placeWith(values, facts),
  };
};
