import { changedFields, isSameMoment } from '@grassline/rules/logbook';
import { RECORD_FIELDS } from '@grassline/rules/validation';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';

/**
 * @typedef {object} Entry - all that this phone knows of one record. What the angler sees is the
 *   server's copy with the unsent edits laid over it, so no pull can overwrite an edit.
 * @property {string} kind
 * @property {string} id
 * @property {object} [saved] - the server's copy, as last heard
 * @property {{ id: string, fields: object }[]} edits - not yet acknowledged, oldest first
 * @property {true} [deleted] - and the server has yet to hear of it
 * @property {Record<string, string>} [problems] - why the server rejected the edits
 * @property {{ name: string, key?: string, problem?: string }} [photo] - one added on this phone.
 *   It gains a key when it has been uploaded, or a problem if it never can be.
 * @property {number} [conditionsFailures]
 */

export const CONDITIONS_RETRY_DELAYS_MS = [5000, 10_000, 20_000];
const RECENT_EDITS = 20;

export const keyOf = ({ kind, id }) => `${kind}/${id}`;

export const blankEntry = (kind, id) => ({ kind, id, edits: [] });

export const deletedEntry = (kind, id) => ({ ...blankEntry(kind, id), deleted: true });

export const fieldsOf = ({ saved, edits }) =>
  Object.assign({}, saved, ...edits.map((edit) => edit.fields));

export const hasFields = (fields) => Object.keys(fields).length > 0;

export const isUnsent = (entry) => entry.deleted === true || entry.edits.length > 0;

export const awaitsUpload = ({ photo }) => Boolean(photo && !photo.key && !photo.problem);

export const lacksConditions = (entry) => entry.saved?.conditions === null;

export const photoNameOf = (entry) => entry.photo?.name ?? fieldsOf(entry).photo_key ?? null;

/** Whether the server knows the catch's present time and place. */
export const isMomentSent = (entry) =>
  Boolean(entry.saved) && isSameMoment(entry.saved, fieldsOf(entry));

export const hasGivenUpOnConditions = (entry) =>
  entry.conditionsFailures > CONDITIONS_RETRY_DELAYS_MS.length;

const catchDetailsOf = (entry) => {
  const conditions = isMomentSent(entry) ? entry.saved.conditions : null;
  const statusWithout = hasGivenUpOnConditions(entry) ? 'failed' : 'pending';
  return {
    conditions,
    conditions_status: conditions ? 'filled' : statusWithout,
    photo_name: photoNameOf(entry),
    photo_problem: entry.photo?.problem ?? null,
  };
};

/** @returns {import('./index.js').LogRecord} */
export const recordOf = (entry) => ({
  id: entry.id,
  ...fieldsOf(entry),
  sync_status: isUnsent(entry) || awaitsUpload(entry) ? 'local' : 'synced',
  problems: entry.problems ?? null,
  ...(entry.kind === 'catches' && catchDetailsOf(entry)),
});

/** Applies changes, and forgets whatever they make untrue. */
const revise = (entry, changes) => {
  const { problems, photo, conditionsFailures, ...revised } = { ...entry, ...changes };
  const fields = fieldsOf(revised);
  const isPhotoCurrent = photo && (!photo.key || photo.key === fields.photo_key);
  const stillFails = lacksConditions(revised) && isSameMoment(fieldsOf(entry), fields);
  return {
    ...revised,
    ...(problems && isUnsent(revised) && { problems }),
    ...(isPhotoCurrent && { photo }),
    ...(conditionsFailures && stillFails && { conditionsFailures }),
  };
};

const withoutFields = (edits, names) =>
  edits.map((edit) => ({ ...edit, fields: omit(edit.fields, names) }));

/**
 * Queues an edit. Edits are never joined, because the server may already have an earlier one. A
 * recent one that is wholly overridden stays, empty, so that a slow copy of it arrives as a replay.
 */
export const withEdit = (entry, edit) => {
  if (!hasFields(edit.fields)) return entry;
  const earlier = withoutFields(entry.edits, Object.keys(edit.fields)).filter(
    ({ fields }, i) => hasFields(fields) || i >= entry.edits.length - RECENT_EDITS,
  );
  return revise(entry, { edits: [...earlier, edit], problems: null });
};

export const withServerCopy = (entry, record, acknowledged = []) =>
  entry.deleted
    ? entry
    : revise(entry, {
        saved: pick(record, [...RECORD_FIELDS[entry.kind], 'updated_at', 'conditions']),
        edits: entry.edits.filter((edit) => !acknowledged.some(({ id }) => id === edit.id)),
      });

/** An upload that the server has since swept away is sent again. The rest is for the angler. */
export const withRejection = (entry, problems) =>
  problems.photo_key
    ? revise(entry, {
        edits: withoutFields(entry.edits, ['photo_key']),
        photo: { name: photoNameOf(entry) },
      })
    : revise(entry, { problems });

/** Queues again whatever the server once acknowledged and has lost, as after a restored backup. */
export const withLostFields = (entry, record, editId) => {
  const { kind, saved, edits } = entry;
  if (!saved || record?.deleted || record?.updated_at >= saved.updated_at) return entry;
  const fields = changedFields(kind, record ?? {}, saved);
  return hasFields(fields) ? { ...entry, edits: [{ id: editId, fields }, ...edits] } : entry;
};
