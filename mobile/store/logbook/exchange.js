import { changedFields } from '@grassline/rules/logbook';
import { RECORD_KINDS } from '@grassline/rules/validation';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { postSync } from '../../services/http/logbook.js';
import {
  blankEntry,
  hasFields,
  isUnsent,
  keyOf,
  withLostFields,
  withRejection,
  withServerCopy,
} from './entries.js';
import { profileChanged } from './state.js';

const CHANGES_PER_REQUEST = 50;
const PROFILE_KINDS = ['catches', 'home_waters'];

const keyOfItem = ({ kind, record }) => keyOf({ kind, id: record.id });
const lastEditIdOf = ({ edits }) => edits.at(-1)?.id;

const nextChanges = (log, rejectedEditIds) => {
  const waiting = [...log.unfinished.values()].filter(
    (entry) => isUnsent(entry) && !rejectedEditIds.has(lastEditIdOf(entry)),
  );
  return sortBy(waiting, [({ kind }) => RECORD_KINDS.indexOf(kind)])
    .slice(0, CHANGES_PER_REQUEST)
    .map(({ kind, id, edits, deleted }) => ({ kind, id, edits, deleted }));
};

/** A full merge has to see the server's whole log before it can tell what the server lacks. */
const withRemainingPages = async (log, first) => {
  const pages = [first];
  while (pages.at(-1).has_more)
    pages.push(await postSync(log.http, { since: pages.at(-1).cursor }));
  return {
    ...pages.at(-1),
    // An edit of a record that the server had lost was rejected through no fault of its own.
    results: first.results.filter(({ record }) => record),
    items: pages.flatMap(({ items }) => items),
    is_reset: true,
  };
};

/** What a reply does to the log's entries, as `{ entries, removed }`. */
const entryChangesOf = (log, sent, { results, items, is_reset: isReset }) => {
  const revised = new Map();
  const revise = ({ kind, id }, change) => {
    const key = keyOf({ kind, id });
    const entry = revised.has(key)
      ? revised.get(key)
      : (log.entries.get(key) ?? blankEntry(kind, id));
    revised.set(key, entry && change(entry));
  };
  const hear = (kind, record, acknowledged) =>
    revise({ kind, id: record.id }, (entry) =>
      record.deleted ? null : withServerCopy(entry, record, acknowledged),
    );

  if (isReset) {
    const onServer = new Map(items.map((item) => [keyOfItem(item), item.record]));
    for (const [key, entry] of log.entries) {
      revised.set(key, withLostFields(entry, onServer.get(key), log.services.newId()));
    }
  }
  for (const result of results) {
    const change = sent.find((each) => keyOf(each) === keyOf(result));
    const entry = log.entries.get(keyOf(result));
    if (result.record) hear(result.kind, result.record, change.edits);
    else if (entry && lastEditIdOf(entry) === lastEditIdOf(change)) {
      revise(result, () => withRejection(entry, result.problems));
    }
  }
  for (const { kind, record } of items) if (RECORD_KINDS.includes(kind)) hear(kind, record);

  const keys = [...revised.keys()].filter(
    (key) => !isEqual(revised.get(key), log.entries.get(key)),
  );
  return {
    entries: keys.flatMap((key) => revised.get(key) ?? []),
    removed: keys.filter((key) => !revised.get(key)).flatMap((key) => log.entries.get(key) ?? []),
  };
};

const altersProfile = (log, item) => {
  if (!PROFILE_KINDS.includes(item.kind)) return false;
  const saved = log.entries.get(keyOfItem(item))?.saved ?? {};
  return item.record.deleted || hasFields(changedFields(item.kind, saved, item.record));
};

const withNewBadges = (known, awarded) => {
  const added = differenceBy(awarded, known, ({ code }) => code).map((badge) => ({
    ...badge,
    celebrated: false,
  }));
  return added.length > 0 ? [...known, ...added] : known;
};

const storeReply = async (log, sent, reply) => {
  if (!log.notes.sync.badges) {
    // Stored by themselves, so that a phone too full to take the log can still send its own.
    const badges = reply.badges.map((badge) => ({ ...badge, celebrated: true }));
    await log.write({ notes: { sync: { badges } } });
  }
  const sync = {
    cursor: reply.cursor,
    badges: withNewBadges(log.notes.sync.badges, reply.badges),
    syncedAtMs: reply.has_more ? log.notes.sync.syncedAtMs : log.services.nowMs(),
  };
  await log.write({ ...entryChangesOf(log, sent, reply), notes: { sync } });
};

/**
 * Sends every waiting change and pulls every new one. A rejected record is offered once in each
 * exchange, since time alone may mend it, as it does a catch from a fast clock.
 *
 * @param {import('./localLog.js').LocalLog} log
 */
export const exchangeRecords = async (log) => {
  const rejectedEditIds = new Set();
  let hasProfileChanged = false;

  const nextRequest = () => ({
    since: log.notes.sync.cursor,
    // A phone's first request only asks, to learn which badges are not its news to celebrate.
    changes: log.notes.sync.badges ? nextChanges(log, rejectedEditIds) : [],
  });

  /** @returns the next request, or null when there is nothing left to say or hear */
  const settle = async (request, reply) => {
    // Another tab has synced meanwhile, so this reply may be older than what is stored.
    if (log.notes.sync.cursor !== request.since) return nextRequest();

    hasProfileChanged ||= reply.items.some((item) => altersProfile(log, item));
    await storeReply(log, request.changes, reply);
    for (const result of reply.results) {
      const entry = log.entries.get(keyOf(result));
      if (result.problems && entry?.problems) rejectedEditIds.add(lastEditIdOf(entry));
    }
    const next = nextRequest();
    return reply.has_more || next.changes.length > 0 ? next : null;
  };

  try {
    for (let request = await log.hold(nextRequest); request;) {
      const first = await postSync(log.http, request);
      const reply = first.is_reset ? await withRemainingPages(log, first) : first;
      request = await log.hold(() => settle(request, reply));
    }
  } finally {
    if (hasProfileChanged) log.report(profileChanged());
  }
};
