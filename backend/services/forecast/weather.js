import { REGION_CODES } from '@grassline/rules/regions';
import { DAY_MS, MINUTE_MS, toIso } from '@grassline/rules/time';
import { FORECAST_LIFE_MS } from './archive.js';
import { createConditionsFinder } from './conditions.js';
import { cellsOf } from './coverage.js';

// The job looks every ten minutes, so a cell is fetched twice an hour, and sooner after a failure.
const SCHEDULE = '*/10 * * * *';
const KEEP_FORECAST_MS = 25 * MINUTE_MS;

export const createWeather = (context, { archive, feedAnswers }) => {
  const { providers, clock } = context;
  const { weather: feed } = providers;

  const gridPathOf = async (cell, isForced) => {
    const { value, failure } = await feedAnswers.answer({
      name: `grid cell at ${cell.id}`,
      ask: () => feed.gridPathAt(cell),
      keepMs: DAY_MS,
      isForced,
    });
    if (!value) throw new Error(failure);
    return value;
  };

  const refreshCell = async (cell) => {
    const grid = await feed.grid(await gridPathOf(cell, false)).catch(async (error) => {
      // Offices redraw their grids now and then.
      if (error.status !== 404) throw error;
      return feed.grid(await gridPathOf(cell, true));
    });
    if (clock.nowMs() - grid.issuedAtMs > FORECAST_LIFE_MS) {
      throw new Error(`its forecast was issued at ${toIso(grid.issuedAtMs)}`);
    }
    await archive.save(cell, grid, feed.isSample);
  };

  /** Fetches and archives each cell's forecast. A cell that fails keeps its last one. */
  const refresh = async ({ isForced = true, stopping } = {}) => {
    if (!feed) return;
    // One call at a time for each region, which stays well inside the feed's rate limit.
    const refreshRegion = async (region) => {
      for (const cell of cellsOf(region)) {
        if (stopping?.aborted) return;
        await feedAnswers.answer({
          name: `forecast at ${cell.id}`,
          ask: () => refreshCell(cell),
          keepMs: KEEP_FORECAST_MS,
          isForced,
        });
      }
    };
    await Promise.all(REGION_CODES.map(refreshRegion));
    await feedAnswers.forgetOld();
  };

  return {
    refresh,
    /** `({ lat, lon }, atMs)` gives `{ wind_mph, wind_dir_deg, air_f, is_sample }`, or throws a 503. */
    conditionsAt: createConditionsFinder(context, { archive, feedAnswers }),
    jobs: [
      {
        name: 'refresh_weather',
        schedule: SCHEDULE,
        runsAtStart: true,
        run: (stopping) => refresh({ isForced: false, stopping }),
      },
    ],
  };
};
