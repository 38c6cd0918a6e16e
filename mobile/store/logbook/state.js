import { RECORD_KINDS } from '@grassline/rules/validation';
import { createAction, createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { mapValues } from 'es-toolkit/object/mapValues';
import { isEqual } from 'es-toolkit/predicate/isEqual';

export const logReplaced = createAction('logbook/logReplaced');
export const logStatusChanged = createAction('logbook/logStatusChanged');
export const logRead = createAction('logbook/logRead');
export const logWritten = createAction('logbook/logWritten');
export const syncStatusChanged = createAction('logbook/syncStatusChanged');

/** The server now holds catches or home waters that may alter this user's scores. */
export const profileChanged = createAction('logbook/profileChanged');

const NONE = [];

const EMPTY = {
  status: 'loaded',
  lists: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, NONE])),
  notes: { sync: {}, draft: null },
  unsentCount: 0,
  syncing: { status: 'idle', message: null },
};

const compareText = (a, b) => (a > b) - (a < b);
const newestFirst = (field) => (a, b) => compareText(b[field], a[field]);
const byName = (a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase());
const UNSENT_TIME = '9999';

const ORDERS = {
  catches: newestFirst('caught_at'),
  trips: newestFirst('started_at'),
  boats: byName,
  gear: byName,
  home_waters: (a, b) => compareText(a.updated_at ?? UNSENT_TIME, b.updated_at ?? UNSENT_TIME),
};

/** One pass over the list: only the changed records are sorted. A change with no record removes. */
const mergeInto = (list, changes, order) => {
  const compare = (a, b) => order(a, b) || compareText(a.id, b.id);
  const changedIds = new Set(changes.map(({ id }) => id));
  const arrivals = changes.flatMap(({ record }) => record ?? []).sort(compare);
  const merged = [];
  let next = 0;
  for (const record of list) {
    while (next < arrivals.length && compare(arrivals[next], record) < 0) {
      merged.push(arrivals[next++]);
    }
    if (!changedIds.has(record.id)) merged.push(record);
  }
  return merged.concat(arrivals.slice(next));
};

const withChanges = (state, { changes, notes, unsentCount }) => {
  const changedLists = mapValues(
    groupBy(changes, ({ kind }) => kind),
    (ofKind, kind) => mergeInto(state.lists[kind], ofKind, ORDERS[kind]),
  );
  return { ...state, lists: { ...state.lists, ...changedLists }, notes, unsentCount };
};

/** A plain reducer, since Immer would walk and freeze thousands of catches on every save. */
export const logbookSlice = {
  reducerPath: 'logbook',
  reducer: (state = EMPTY, { type, payload }) => {
    switch (type) {
      case logReplaced.type:
        return { ...EMPTY, status: payload };
      case logStatusChanged.type:
        return { ...state, status: payload };
      case logRead.type:
        return withChanges({ ...EMPTY, syncing: state.syncing }, payload);
      case logWritten.type:
        return withChanges(state, payload);
      case syncStatusChanged.type:
        return isEqual(state.syncing, payload) ? state : { ...state, syncing: payload };
      default:
        return state;
    }
  },
};

const listOf = (kind) => (state) => state.logbook.lists[kind];
const selectSyncNote = (state) => state.logbook.notes.sync;
const KEEP_IF_EQUAL = { memoizeOptions: { resultEqualityCheck: isEqual } };

export const selectLogStatus = (state) => state.logbook.status;
export const selectCatches = listOf('catches');
export const selectTrips = listOf('trips');
export const selectBoats = listOf('boats');
export const selectGear = listOf('gear');
export const selectHomeWaters = listOf('home_waters');
export const selectUnsentCount = (state) => state.logbook.unsentCount;
export const selectDraft = (state) => state.logbook.notes.draft;
export const selectEarnedBadges = (state) => selectSyncNote(state).badges ?? NONE;

export const selectRecord = (state, kind, id) =>
  state.logbook.lists[kind].find((record) => record.id === id) ?? null;

export const selectHomeSpotIds = createSelector(
  selectHomeWaters,
  (homeWaters) => uniq(homeWaters.map((home) => home.spot_id)),
  KEEP_IF_EQUAL,
);

export const selectBadgesToCelebrate = createSelector(
  selectEarnedBadges,
  (badges) => badges.filter((badge) => !badge.celebrated).map(({ code }) => code),
  KEEP_IF_EQUAL,
);

export const selectSyncState = createSelector(
  (state) => state.logbook.syncing,
  (state) => selectSyncNote(state).syncedAtMs ?? null,
  (syncing, syncedAtMs) => ({ ...syncing, syncedAtMs }),
);
