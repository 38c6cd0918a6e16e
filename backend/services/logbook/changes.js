import { atlas } from '@grassline/chart/atlas.js';
import { tideTable } from '@grassline/chart/stations.js';
import {
  changedFields,
  hasMoved,
  isSameMoment,
  NAMED_BY_ANGLER,
  tideAndSkyOf,
  tripCovering,
} from '@grassline/rules/logbook';
import { createAtlas } from '@grassline/rules/spots';
import { MINUTE_MS } from '@grassline/rules/time';
import { parseRecord, RecordError } from '@grassline/rules/validation';
import { countOf } from '@grassline/rules/wording';
import { uniqBy } from 'es-toolkit';
import { presentRecord, tombstoneOf } from './replies.js';

/**
 * @typedef {object} Change - everything that a client has done to one record
 * @property {string} kind
 * @property {string} id
 * @property {boolean} [deleted]
 * @property {{ id?: string, fields: object }[]} [edits] - oldest first. One with an id is applied
 *   at most once, however often it arrives.
 */

const CLOCK_ALLOWANCE_MS = 5 * MINUTE_MS;
// Badges, bias and the export each read a whole log. A phone's storage fills well before this.
const MAX_RECORDS_OF_A_KIND = 20_000;

const REFERENCES = [
  { from: 'trips', field: 'boat_id', to: 'boats' },
  { from: 'catches', field: 'trip_id', to: 'trips' },
  { from: 'catches', field: 'gear_id', to: 'gear' },
];

const applyDeletion = async (writer, { kind, id }) => {
  await writer.deleteRecord(kind, id);
  for (const { from, field } of REFERENCES.filter(({ to }) => to === kind)) {
    const holders = await writer.findAll(from, { [field]: id }, { attributes: ['id'] });
    await writer.changeRecords(
      from,
      holders.map((holder) => holder.id),
      { [field]: null },
    );
  }
};

const withoutDeletedReferences = async (writer, kind, values) => {
  const kept = { ...values };
  for (const { field, to } of REFERENCES.filter(({ from }) => from === kind)) {
    if (kept[field] && (await writer.isDeleted(to, kept[field]))) kept[field] = null;
  }
  return kept;
};

/** The rules that a form cannot check. */
const checkOnServer = async (writer, kind, { stored, fields, values }) => {
  if (!stored && (await writer.count(kind)) >= MAX_RECORDS_OF_A_KIND) {
    const most = countOf(MAX_RECORDS_OF_A_KIND, 'record');
    throw new RecordError({ id: `A log holds at most ${most} of each kind` });
  }
  if (kind === 'home_waters' && !atlas.spot(values.spot_id)) {
    throw new RecordError({ spot_id: 'That spot is not on the chart' });
  }
  const unsaid = ['lat', 'lon'].filter((field) => !(field in fields));
  if (kind === 'catches' && unsaid.length === 1) {
    throw new RecordError({ [unsaid[0]]: 'Send lat and lon together' });
  }
  const hasNewPhoto = values.photo_key && values.photo_key !== stored?.photo_key;
  if (hasNewPhoto && !(await writer.find('photos', { key: values.photo_key }))) {
    throw new RecordError({ photo_key: 'That photo has not been uploaded' });
  }
};

/** The spot that the client named, if that is within reach of the position, or else ours. */
const spotIdOf = (position, namedId) => {
  const named = createAtlas([atlas.feature(namedId)].filter(Boolean));
  return (named.spotAt(position) ?? atlas.spotAt(position))?.id ?? null;
};

/**
 * Adds what follows from a client's change. A value that it sent back as it was received counts
 * for no more than one that it left out.
 */
const completeCatch = async (writer, { stored, fields, values }) => {
  const fish = { ...values };
  const isChanged = (field) => fish[field] !== stored?.[field];
  if (isChanged('species') && !isChanged('species_source') && !isChanged('ai_confidence')) {
    Object.assign(fish, NAMED_BY_ANGLER);
  }
  if (!stored || hasMoved(stored, fish) || isChanged('spot_id')) {
    fish.spot_id = spotIdOf(fish, isChanged('spot_id') ? fish.spot_id : null);
  }
  if (!stored && !('trip_id' in fields)) {
    const trips = await writer.findAll(
      'trips',
      {},
      { attributes: ['id', 'started_at', 'ended_at'] },
    );
    fish.trip_id = tripCovering(trips, Date.parse(fish.caught_at))?.id ?? null;
  }

  const keepsWeather = stored && isSameMoment(stored, fish);
  const keepsTide = keepsWeather && !isChanged('spot_id');
  return {
    ...fish,
    tide_and_sky: keepsTide ? stored.tide_and_sky : tideAndSkyOf(fish, { atlas, tideTable }),
    weather: keepsWeather ? stored.weather : null,
  };
};

/** Throws a RecordError before it writes anything. */
const applyFields = async (writer, { kind, id }, fields) => {
  const stored = await writer.find(kind, { id });
  const latestMs = writer.nowMs + CLOCK_ALLOWANCE_MS;
  const parsed = parseRecord(kind, { ...stored, ...fields }, { latestMs, stored });
  const values = await withoutDeletedReferences(writer, kind, parsed);
  await checkOnServer(writer, kind, { stored, fields, values });
  const row = kind === 'catches' ? await completeCatch(writer, { stored, fields, values }) : values;

  if (!stored) await writer.createRecords(kind, [{ ...row, id }]);
  else if (Object.keys(changedFields(kind, stored, row)).length > 0) {
    await writer.changeRecords(kind, [id], row);
  }
};

const applyEdits = async (writer, change) => {
  const withIds = (edits) => uniqBy(edits, ({ id }) => id).filter(({ id }) => id);
  const seen = await writer.findAll('applied_edits', {
    id: withIds(change.edits).map(({ id }) => id),
  });
  const fresh = change.edits.filter((edit) => !seen.some(({ id }) => id === edit.id));
  // Judged as one, so that a later edit can correct an earlier one that was rejected.
  const fields = fresh.reduce((merged, edit) => ({ ...merged, ...edit.fields }), {});
  await applyFields(writer, change, fields);
  await writer.insert('applied_edits', withIds(fresh));
};

/**
 * The one way that a client's change reaches a log.
 *
 * @param {Change} change
 * @returns {Promise<{ record: object } | { problems: Record<string, string> }>} the record or its
 *   tombstone as it now stands, or why the change was rejected
 */
export const applyChange = async (writer, change) => {
  const { kind, id } = change;
  const wasDeleted = await writer.isDeleted(kind, id);
  if (change.deleted && !wasDeleted) await applyDeletion(writer, change);
  if (change.deleted || wasDeleted) return { record: tombstoneOf(id) };

  try {
    await applyEdits(writer, change);
  } catch (error) {
    if (error instanceof RecordError) return { problems: error.problems };
    throw error;
  }
  return { record: presentRecord(kind, await writer.find(kind, { id })) };
};
