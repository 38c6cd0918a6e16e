import { WEATHER_FIELDS } from '@grassline/rules/forecast';
import { DAY_MS, slotStartOf, toIso } from '@grassline/rules/time';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';

/** Offices revise their grids at least twice a day, so an older one is a cache's mistake. */
export const FORECAST_LIFE_MS = DAY_MS;

/** How long one API process may go on unaware of a forecast that another has fetched. */
const REVISIONS_TTL_MS = 1000;

const REPLACED_COLUMNS = [...WEATHER_FIELDS, 'issued_at', 'is_sample'];

// One statement, so that the hours and the revision change together. A forecast that has dropped
// a past hour's wind does not erase it.
const SAVE_SQL = `
  WITH saved AS (
    INSERT INTO weather_hours SELECT * FROM json_populate_recordset(null::weather_hours, $rows)
    ON CONFLICT (cell_id, hour) DO UPDATE
      SET ${REPLACED_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}
      WHERE excluded.wind_mph IS NOT NULL OR excluded.hour >= $thisHour
  )
  INSERT INTO weather_revisions VALUES ($region, 1, $now)
  ON CONFLICT (region) DO UPDATE SET revision = weather_revisions.revision + 1, revised_at = $now`;

/** Every forecast hour that has been fetched. The feed drops the morning by evening; this keeps it. */
export const createArchive = ({ database, models: { WeatherHour, WeatherRevision }, clock }) => {
  const revisions = new LRUCache({
    max: 1,
    ttl: REVISIONS_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => WeatherRevision.findAll({ raw: true }),
  });
  // The cache's key, so that this process sees what it has saved at once.
  let ownSaves = 0;

  return {
    save: async (cell, { issuedAtMs, hours }, isSample) => {
      const shared = { cell_id: cell.id, issued_at: toIso(issuedAtMs), is_sample: isSample };
      const rows = [...hours].map(([atMs, fields]) => ({
        ...shared,
        ...fields,
        hour: toIso(atMs),
      }));
      const nowMs = clock.nowMs();
      await database.query(SAVE_SQL, {
        bind: {
          rows: JSON.stringify(rows),
          region: cell.region,
          now: toIso(nowMs),
          thisHour: toIso(slotStartOf(nowMs)),
        },
      });
      ownSaves += 1;
    },

    /**
     * The rows of some cells whose hours start within a span, both ends included. An hour is left
     * out if its forecast had outlived its use when the hour came, or by `asOfMs`.
     */
    read: async (cells, { startMs, endMs, asOfMs }) => {
      const rows = await WeatherHour.findAll({
        where: {
          cell_id: cells.map(({ id }) => id),
          hour: { [Op.between]: [new Date(startMs), new Date(endMs)] },
        },
        raw: true,
      });
      return rows.filter((row) => Math.min(row.hour, asOfMs) - row.issued_at <= FORECAST_LIFE_MS);
    },

    /** @returns {Promise<{ revision: number, revised_at: Date } | undefined>} */
    revisionOf: async (region) =>
      (await revisions.fetch(ownSaves)).find((row) => row.region === region),
  };
};
