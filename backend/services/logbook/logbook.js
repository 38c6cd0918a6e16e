import { isSameMoment } from '@grassline/rules/logbook';
import { RECORD_KINDS } from '@grassline/rules/validation';
import { sortBy } from 'es-toolkit';
import createError from 'http-errors';
import { LRUCache } from 'lru-cache';
import { applyChange } from './changes.js';
import { readFeed } from './feed.js';
import { awardBadges, badgesOf, biasOf, homeSpotIdsOf } from './learning.js';
import { presentRecord } from './replies.js';

const CACHED_PROFILES = 2000;

const inDependencyOrder = (changes) => sortBy(changes, [({ kind }) => RECORD_KINDS.indexOf(kind)]);

const photoKeysOf = async (ledger, changes) => {
  const id = changes.filter(({ kind }) => kind === 'catches').map((change) => change.id);
  const catches = await ledger.findAll('catches', { id }, { attributes: ['photo_key'] });
  return catches.flatMap((fish) => fish.photo_key ?? []);
};

const findCatch = async (ledger, id) => {
  const fish = await ledger.find('catches', { id });
  if (!fish) throw createError(404, 'There is no such catch.');
  return fish;
};

export const createLogbook = ({ services }, { logs, media }) => {
  const profiles = new LRUCache({
    max: CACHED_PROFILES,
    ignoreFetchAbort: true,
    fetchMethod: async (key, stale, { context: ledger }) => ({
      homeSpotIds: await homeSpotIdsOf(ledger),
      bias: await biasOf(ledger),
    }),
  });

  /** Changes a log, and awards in the same transaction whatever that earns. */
  const write = (userId, work) =>
    logs.write(userId, async (writer) => {
      const result = await work(writer);
      if (writer.hasChanges()) await awardBadges(writer);
      return result;
    });

  return {
    write,

    /**
     * Applies changes in one transaction. One that is rejected does not hold up the rest.
     * @param {import('./changes.js').Change[]} changes
     */
    push: async (userId, changes) => {
      const results = [];
      if (changes.length === 0) return results;
      const formerPhotos = await write(userId, async (writer) => {
        const photoKeys = await photoKeysOf(writer, changes);
        for (const change of inDependencyOrder(changes)) {
          results.push({
            kind: change.kind,
            id: change.id,
            ...(await applyChange(writer, change)),
          });
        }
        return photoKeys;
      });
      if (formerPhotos.length > 0) await media.release(userId, formerPhotos);
      return results;
    },

    pull: (userId, kinds, since) => readFeed(logs.read(userId), kinds, since),

    badgesOf: (userId) => badgesOf(logs.read(userId)),

    /** Adds the weather. A catch that was moved while the feed answered stays pending. */
    fillConditions: async (userId, id) => {
      const asked = await findCatch(logs.read(userId), id);
      if (asked.weather) return presentRecord('catches', asked);

      const { lat, lon, caught_at: caughtAt } = asked;
      const weather = await services.weather.conditionsAt({ lat, lon }, Date.parse(caughtAt));
      return write(userId, async (writer) => {
        const fish = await findCatch(writer, id);
        if (!fish.weather && isSameMoment(asked, fish)) {
          await writer.changeRecords('catches', [id], { weather });
        }
        return presentRecord('catches', await findCatch(writer, id));
      });
    },

    /**
     * What makes a user's scores their own. It costs no query until their log changes.
     * @returns {Promise<{ homeSpotIds: string[], bias: object[] }>}
     */
    profileOf: (user) =>
      profiles.fetch(`${user.id} ${user.log_revision}`, { context: logs.read(user.id) }),

    exportOf: async (userId) => {
      const ledger = logs.read(userId);
      const tables = {};
      for (const kind of RECORD_KINDS) {
        const rows = await ledger.findAll(kind, {}, { order: ['created_at', 'id'] });
        tables[kind] = rows.map((row) => presentRecord(kind, row));
      }
      return {
        ...tables,
        photos: await ledger.findAll('photos', {}, { attributes: ['key', 'uploaded_at'] }),
        user_badges: await badgesOf(ledger),
        personal_bias: await biasOf(ledger),
      };
    },
  };
};
