import { toIso } from '@grassline/rules/time';
import AsyncLock from 'async-lock';
import { groupBy } from 'es-toolkit';
import { sessionEnded } from '../../utils/refusals.js';

const MODEL_NAMES = {
  boats: 'Boat',
  gear: 'Gear',
  trips: 'Trip',
  home_waters: 'HomeWater',
  catches: 'Catch',
  log_changes: 'LogChange',
  applied_edits: 'AppliedEdit',
  user_badges: 'UserBadge',
  photos: 'Photo',
};

// In place, since a whole log can pass through here.
const withIsoTimes = (rows) => {
  for (const column of Object.keys(rows[0] ?? {}).filter((name) => name.endsWith('_at'))) {
    for (const row of rows) row[column] &&= row[column].toISOString();
  }
  return rows;
};

/** One user's rows, as plain objects. Every query of a log goes through here, so none can stray. */
const ledgerOf = ({ models }, userId, transaction) => {
  const modelOf = (table) => models[MODEL_NAMES[table]];
  const scoped = (where) => ({ where: { ...where, user_id: userId }, transaction });

  const findAll = async (table, where, options) =>
    withIsoTimes(await modelOf(table).findAll({ ...options, ...scoped(where), raw: true }));

  return {
    findAll,
    find: async (table, where) => (await findAll(table, where, { limit: 1 }))[0] ?? null,
    count: (table) => modelOf(table).count(scoped()),
    insert: (table, rows) =>
      modelOf(table).bulkCreate(
        rows.map((row) => ({ ...row, user_id: userId })),
        { transaction, returning: false },
      ),
    update: (table, where, values) => modelOf(table).update(values, scoped(where)),
    destroy: (table, where) => modelOf(table).destroy(scoped(where)),
  };
};

/** Adds to a ledger the writes that phones must hear of, and lists them in `changes`. */
const writerOf = (ledger, nowMs, changes) => {
  const now = toIso(nowMs);
  const note = (kind, ids, isDeletion = false) =>
    ids.forEach((id) =>
      changes.set(`${kind}/${id}`, { kind, record_id: id, is_deletion: isDeletion }),
    );

  return {
    ...ledger,
    nowMs,
    createRecords: (kind, records) => {
      note(
        kind,
        records.map(({ id }) => id),
      );
      return ledger.insert(
        kind,
        records.map((record) => ({ ...record, created_at: now, updated_at: now })),
      );
    },
    changeRecords: (kind, ids, values) => {
      note(kind, ids);
      return ledger.update(kind, { id: ids }, { ...values, updated_at: now });
    },
    deleteRecord: (kind, id) => {
      note(kind, [id], true);
      return ledger.destroy(kind, { id });
    },
    isDeleted: async (kind, id) => {
      const latest =
        changes.get(`${kind}/${id}`) ??
        (await ledger.find('log_changes', { kind, record_id: id, is_latest: true }));
      return latest?.is_deletion ?? false;
    },
    hasChanges: () => changes.size > 0,
  };
};

const publish = async (ledger, changes, lastRevision) => {
  for (const [kind, ofKind] of Object.entries(groupBy(changes, (change) => change.kind))) {
    const earlier = { kind, record_id: ofKind.map((change) => change.record_id), is_latest: true };
    await ledger.update('log_changes', earlier, { is_latest: false });
  }
  await ledger.insert(
    'log_changes',
    changes.map((change, i) => ({ ...change, revision: lastRevision + i + 1, is_latest: true })),
  );
};

/**
 * Runs `work(writer)` in one transaction that holds the user's row. Writers to a log therefore
 * take turns across every API process, and revisions are numbered in the order that they commit.
 */
const writeLog = (context, userId, work) =>
  context.database.transaction(async (transaction) => {
    const user = await context.models.User.findByPk(userId, {
      attributes: ['id', 'log_revision'],
      lock: transaction.LOCK.NO_KEY_UPDATE,
      transaction,
    });
    if (!user) throw sessionEnded();

    const ledger = ledgerOf(context, userId, transaction);
    const changes = new Map();
    const result = await work(writerOf(ledger, context.clock.nowMs(), changes));
    if (changes.size > 0) {
      await publish(ledger, [...changes.values()], user.log_revision);
      await user.update({ log_revision: user.log_revision + changes.size }, { transaction });
    }
    return result;
  });

/** The way in to each user's log. */
export const createLogs = (context) => {
  // A user's writers queue here first. Waiting for the row, they would each hold a connection, and
  // one busy account could leave none for anybody else.
  const turns = new AsyncLock({ maxPending: Infinity });
  return {
    read: (userId) => ledgerOf(context, userId),
    write: (userId, work) => turns.acquire(userId, () => writeLog(context, userId, work)),
  };
};
