import { Mutex } from 'es-toolkit/promise/mutex';
import {
  awaitsUpload,
  isUnsent,
  keyOf,
  lacksConditions,
  photoNameOf,
  recordOf,
} from './entries.js';
import { releasePhotos } from './photoFiles.js';
import { logRead, logStatusChanged, logWritten } from './state.js';
import { storedLogOf } from './storedLog.js';

/** A failure on the phone itself, with a message for the angler. */
export class LocalLogError extends Error {}

export const refuseWrite = (cause) => {
  throw new LocalLogError('Couldn’t save to this phone. Its storage may be full.', { cause });
};

const changeOf = (entry) => ({
  kind: entry.kind,
  id: entry.id,
  record: entry.deleted ? null : recordOf(entry),
});

/**
 * One user's log on this phone. Storage is the truth: a change is written there first, and only
 * then reaches memory and the screens.
 */
export class LocalLog {
  /** @type {Map<string, import('./entries.js').Entry>} by `keyOf` */
  entries = new Map();
  /** The few entries that still need something of the server. */
  unfinished = new Map();
  notes = { sync: {}, draft: null };
  /** The server's keys of the photos uploaded since launch, by name. */
  uploadedKeys = new Map();

  #stored;
  #dispatch;
  #turns = new Mutex();
  /** The storage's stamp when memory last matched it. Undefined forces a read. */
  #stamp;
  #isClosed = false;

  constructor({ userId, services, dispatch }) {
    this.userId = userId;
    this.services = services;
    this.#dispatch = dispatch;
    this.#stored = storedLogOf(services.storage, userId);
  }

  /** The client is shared between users, so work left over from a closed log is denied it. */
  get http() {
    this.#assertOpen();
    return this.services.http;
  }

  report(action) {
    if (!this.#isClosed) this.#dispatch(action);
  }

  /** Runs `work` alone, on a log that matches storage. Keep the network out of it. */
  async hold(work) {
    await this.#turns.acquire();
    try {
      this.#assertOpen();
      await this.#catchUp();
      return await work();
    } finally {
      this.#turns.release();
    }
  }

  /** Stores changes and shows them. Call it only within `hold`. */
  async write({ entries = [], removed = [], notes = {} }) {
    this.#stamp = undefined;
    this.#stamp = await this.#stored
      .write({ entries, removed, notes }, this.services.newId())
      .catch(refuseWrite);

    const formerPhotos = [...entries, ...removed].flatMap((entry) => {
      const former = this.entries.get(keyOf(entry));
      return (former && photoNameOf(former)) ?? [];
    });
    removed.forEach((entry) => this.#forget(entry));
    const summary = this.#remember(entries, notes);
    summary.changes.push(...removed.map(({ kind, id }) => ({ kind, id })));
    this.report(logWritten(summary));

    const keptPhotos = entries.map(photoNameOf);
    await releasePhotos(
      this,
      formerPhotos.filter((name) => !keptPhotos.includes(name)),
    );
  }

  /** Refuses all further work, and resolves once the last write has finished. */
  async close() {
    this.#isClosed = true;
    await this.#turns.acquire();
    this.#turns.release();
  }

  #assertOpen() {
    if (this.#isClosed) throw new LocalLogError('Sign in to use your log.');
  }

  async #catchUp() {
    try {
      const stamp = await this.#stored.readStamp();
      if (stamp === this.#stamp) return;
      const { entries, notes } = await this.#stored.read();
      this.entries.clear();
      this.unfinished.clear();
      this.report(logRead(this.#remember(entries, notes)));
      this.#stamp = stamp;
    } catch (cause) {
      this.#stamp = undefined;
      this.report(logStatusChanged('failed'));
      throw new LocalLogError('Couldn’t read your log from this phone.', { cause });
    }
  }

  #forget(entry) {
    this.entries.delete(keyOf(entry));
    this.unfinished.delete(keyOf(entry));
  }

  #remember(entries, notes) {
    const isWaiting = (entry) => isUnsent(entry) || awaitsUpload(entry);
    for (const entry of entries) {
      this.entries.set(keyOf(entry), entry);
      if (isWaiting(entry) || lacksConditions(entry)) this.unfinished.set(keyOf(entry), entry);
      else this.unfinished.delete(keyOf(entry));
    }
    this.notes = { ...this.notes, ...notes };
    return {
      changes: entries.map(changeOf),
      notes: this.notes,
      unsentCount: [...this.unfinished.values()].filter(isWaiting).length,
    };
  }
}
