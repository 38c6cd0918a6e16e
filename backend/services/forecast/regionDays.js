import { atlas } from '@grassline/chart/atlas.js';
import { tideTable } from '@grassline/chart/stations.js';
import { computeRegionDay } from '@grassline/rules/forecast';
import { dayBounds, HOUR_MS, slotStartOf } from '@grassline/rules/time';
import { LRUCache } from 'lru-cache';
import { cellsOf } from './coverage.js';

/** Four regions' weeks, twice over for when one edition gives way to the next. */
const CACHED_DAYS = 56;

/**
 * @typedef {object} Edition
 * A region's forecast as it stands. A new one begins each hour and whenever weather arrives. It
 * follows from the clock and the database alone, so every API process is on the same one.
 *
 * @property {string} key
 * @property {string} region
 * @property {number} computedAtMs - when it began
 */

export const spotsOf = (region) => atlas.spots.filter((spot) => spot.region === region);

/** The factors behind every score. They are the same for all callers, so they are shared. */
export const createRegionDays = ({ clock, providers }, { archive }) => {
  const compute = async ({ region, computedAtMs }, date) => {
    const { startMs, endMs } = dayBounds(date);
    const span = { startMs, endMs: endMs - HOUR_MS, asOfMs: computedAtMs };
    const rows = providers.weather ? await archive.read(cellsOf(region), span) : [];
    const cells = cellsOf(region).map((cell) => {
      const own = rows.filter((row) => row.cell_id === cell.id);
      return { ...cell, hours: new Map(own.map((row) => [row.hour.getTime(), row])) };
    });
    return {
      day: computeRegionDay({ date, spots: spotsOf(region), tideTable, cells }),
      isSample: rows.some((row) => row.is_sample),
    };
  };

  const days = new LRUCache({
    max: CACHED_DAYS,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context }) => compute(context.edition, context.date),
  });

  return {
    /** @returns {Promise<Edition>} */
    editionOf: async (region) => {
      const { revision = 0, revised_at: revisedAt = 0 } = (await archive.revisionOf(region)) ?? {};
      const hourMs = slotStartOf(clock.nowMs());
      const computedAtMs = slotStartOf(revisedAt) === hourMs ? Number(revisedAt) : hourMs;
      return { key: `${region} ${revision} ${hourMs}`, region, computedAtMs };
    },

    /** @returns {Promise<{ day: object, isSample: boolean }>} `day` is a RegionDay */
    dayOf: (edition, date) => days.fetch(`${edition.key} ${date}`, { context: { edition, date } }),
  };
};
