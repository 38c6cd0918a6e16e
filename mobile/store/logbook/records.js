import { isNearRegion } from '@grassline/rules/geometry';
import { changedFields, hasMoved, NAMED_BY_ANGLER, tripCovering } from '@grassline/rules/logbook';
import { REGION_CODES } from '@grassline/rules/regions';
import { createAtlas } from '@grassline/rules/spots';
import { parseRecord } from '@grassline/rules/validation';
import { omit } from 'es-toolkit/object/omit';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import { regionAtlases } from '../../services/atlases.js';
import { withinTime } from '../../services/timeLimit.js';
import { withLog } from './activeLog.js';
import { blankEntry, deletedEntry, keyOf, recordOf, withEdit } from './entries.js';
import { LocalLogError } from './localLog.js';
import { selectHomeWaters, selectTrips } from './state.js';

const ATLAS_PATIENCE_MS = 2000;

/** A browser fetches a region's spots, and weak signal must not hold up a save. */
const atlasIfAtHand = (region) =>
  withinTime(ATLAS_PATIENCE_MS, regionAtlases[region].load()).catch(() => null);

/** Where this finds no spot, the server looks again. */
const spotIdAt = async (position) => {
  const regions = REGION_CODES.filter((region) => isNearRegion(position, region));
  const atlases = await Promise.all(regions.map(atlasIfAtHand));
  const bestOfEach = atlases.flatMap((atlas) => atlas?.feature(atlas.spotAt(position)?.id) ?? []);
  return createAtlas(bestOfEach).spotAt(position)?.id ?? null;
};

const completeCatch = async (parsed, { given, original, trips }) => {
  const fish = { ...parsed };
  if (!original || hasMoved(original, fish)) fish.spot_id = await spotIdAt(fish);

  if (original) {
    const isRenamed =
      fish.species !== original.species && fish.ai_confidence === original.ai_confidence;
    return isRenamed ? { ...fish, ...NAMED_BY_ANGLER } : fish;
  }
  if ('trip_id' in given) return fish;
  return { ...fish, trip_id: tripCovering(trips, Date.parse(fish.caught_at))?.id ?? null };
};

/** Writes the entries that `makeEntries` gives, then lets them go to the server unawaited. */
const writeEntries = (makeEntries) =>
  withLog(async ({ log, sync, getState }) => {
    const written = await log.hold(async () => {
      const entries = await makeEntries(log, getState());
      await log.write({ entries });
      return entries;
    });
    sync.run();
    return written;
  });

const entryToEdit = (log, kind, original) => {
  if (!original) return blankEntry(kind, log.services.newId());
  const entry = log.entries.get(keyOf({ kind, id: original.id }));
  if (!entry || entry.deleted) throw new LocalLogError('This has been deleted from your log.');
  return entry;
};

const editedEntry = async (log, state, { kind, values, original }) => {
  const { newId, nowMs } = log.services;
  const entry = entryToEdit(log, kind, original);
  const derived = kind === 'catches' ? ['spot_id', 'photo_key'] : [];
  const given = omitBy(omit(values, derived), isUndefined);
  const parsed = parseRecord(
    kind,
    { ...original, ...given },
    { latestMs: nowMs(), stored: original },
  );
  const record =
    kind === 'catches'
      ? await completeCatch(parsed, { given, original, trips: selectTrips(state) })
      : parsed;
  const fields = changedFields(kind, original ?? {}, record);

  const name = given.photo_name;
  if (name === undefined || name === (original?.photo_name ?? null)) {
    return withEdit(entry, { id: newId(), fields });
  }
  return withEdit(
    { ...entry, photo: name && { name } },
    { id: newId(), fields: { ...fields, photo_key: null } },
  );
};

export const saveRecord = (request) => async (dispatch) => {
  const [entry] = await dispatch(
    writeEntries(async (log, state) => [await editedEntry(log, state, request)]),
  );
  return recordOf(entry);
};

export const deleteRecord = ({ kind, id }) => writeEntries(() => [deletedEntry(kind, id)]);

// Two phones may each have added the spot, so there can be several records to remove.
export const setHomeWater = (spotId, isHome) =>
  writeEntries(async (log, state) => {
    const kind = 'home_waters';
    const held = selectHomeWaters(state).filter((home) => home.spot_id === spotId);
    if (!isHome) return held.map(({ id }) => deletedEntry(kind, id));
    if (held.length > 0) return [];
    return [await editedEntry(log, state, { kind, values: { spot_id: spotId } })];
  });

export const retryConditions = (id) =>
  writeEntries((log) => {
    const entry = log.entries.get(keyOf({ kind: 'catches', id }));
    return entry ? [omit(entry, ['conditionsFailures'])] : [];
  });
