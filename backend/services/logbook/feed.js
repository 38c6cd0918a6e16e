import { recordIdSchema } from '@grassline/rules/validation';
import { groupBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { presentRecord, tombstoneOf } from './replies.js';

const PAGE_SIZE = 100;
const START = { revision: 0, cursor: 'start' };

// A cursor is a change's random name and not its number, because a database restored from a
// backup gives the same numbers to different changes.
const findChange = (ledger, cursor) => {
  if (!cursor || cursor === START.cursor) return START;
  return recordIdSchema.safeParse(cursor).success ? ledger.find('log_changes', { cursor }) : null;
};

const itemsOf = async (ledger, changes) => {
  const rows = new Map();
  for (const [kind, ofKind] of Object.entries(groupBy(changes, (change) => change.kind))) {
    const found = await ledger.findAll(kind, { id: ofKind.map((change) => change.record_id) });
    for (const row of found) rows.set(`${kind}/${row.id}`, presentRecord(kind, row));
  }
  // A row that was deleted a moment ago is left out: its tombstone lies past this page's cursor.
  return changes
    .map(({ kind, record_id: id, is_deletion: isDeletion }) => ({
      kind,
      record: isDeletion ? tombstoneOf(id) : rows.get(`${kind}/${id}`),
    }))
    .filter(({ record }) => record);
};

/**
 * The next page of the records that changed after a cursor, each once, in commit order. A cursor
 * that this log never gave out starts from the beginning, and the page says so with `is_reset`.
 */
export const readFeed = async (ledger, kinds, since) => {
  const known = await findChange(ledger, since);
  const from = known ?? START;
  const changes = await ledger.findAll(
    'log_changes',
    { kind: kinds, is_latest: true, revision: { [Op.gt]: from.revision } },
    { order: ['revision'], limit: PAGE_SIZE + 1 },
  );
  const page = changes.slice(0, PAGE_SIZE);
  return {
    items: await itemsOf(ledger, page),
    cursor: (page.at(-1) ?? from).cursor,
    has_more: changes.length > PAGE_SIZE,
    is_reset: known === null,
  };
};
