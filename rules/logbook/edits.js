import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { RECORD_FIELDS } from '../validation/index.js';

// Half of one phone's position joined to half of another's would be a place that neither chose.
const FIELDS_THAT_MOVE_TOGETHER = [
  ['lat', 'lon', 'spot_id'],
  ['species', 'species_source', 'ai_confidence'],
];

/** What a catch's species fields become once the angler names the fish. */
export const NAMED_BY_ANGLER = { species_source: 'user', ai_confidence: null };

/** The fields that an edit has to send to turn `before` into `after`. */
export const changedFields = (kind, before, after) =>
  pick(
    after,
    RECORD_FIELDS[kind]
      .filter((field) => !isEqual(before[field], after[field]))
      .flatMap((field) => FIELDS_THAT_MOVE_TOGETHER.find((set) => set.includes(field)) ?? field),
  );

export const hasMoved = (before, after) => before.lat !== after.lat || before.lon !== after.lon;

/** Whether two versions of a catch share a time and place, and so their conditions. */
export const isSameMoment = (before, after) =>
  before.caught_at === after.caught_at && !hasMoved(before, after);
