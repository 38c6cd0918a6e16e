export { gatherFacts } from './facts.js';
export * from './replies.js';

/**
 * @typedef {object} ReportWindow - two hours. It has passed once `end` is behind the clock.
 * @property {string} date
 * @property {string} start
 * @property {string} end
 * @property {number} score
 * @property {string} why - `Rising water meets a major feeding period, with a gentle east breeze.`
 * @property {string | null} caution - a sentence, when thunder or strong wind falls in the window
 */

/**
 * @typedef {object} DayPart - a value is null where the forecast has none
 * @property {'Pre-dawn' | 'Morning' | 'Afternoon' | 'Evening'} name
 * @property {string} start
 * @property {string} end
 * @property {number | null} wind_mph - the mean
 * @property {number | null} wind_low_mph
 * @property {number | null} wind_high_mph
 * @property {number | null} peak_mph - the most in any one weather cell; the three above are over all
 * @property {number | null} wind_dir_deg
 * @property {number | null} gust_mph - the highest, as are the two chances
 * @property {number | null} air_f - the mean
 * @property {number | null} rain_pct
 * @property {number | null} thunder_pct
 */

/**
 * @typedef {object} Report - the reply of `GET /reports/:region/:date`
 *
 * For everyone:
 * @property {string} region
 * @property {string} date
 * @property {string} generated_at
 * @property {boolean} is_sample
 * @property {string} best_window_start
 * @property {string} best_window_end
 * @property {ReportWindow & { basis: 'home_waters' | 'region', home_spot_ids: string[] }} window
 * @property {ReportWindow | null} tomorrow_window - null unless `date` is today
 *
 * For members:
 * @property {string} [headline]
 *
 * For Pro:
 * @property {ReportWindow | null} [remaining_window] - the best of today's hours from this one on;
 *   null until `window` has passed, and when under two slots are left
 * @property {ReportWindow | null} [daylight_window] - the best of the daylight left; null unless `window` is at night
 * @property {string} [tide_story]
 * @property {{ station_id: string, station_name: string, range_ft: number,
 *   turns: { time: string, height_ft: number, kind: 'high' | 'low' }[] }} [tide] - at the station
 *   that most of the caller's home waters use, else the region's main one
 * @property {string} [weather_story]
 * @property {DayPart[]} [weather] - always four
 * @property {string} [sky_story]
 * @property {{ sunrise: string, sunset: string, moonrise: string | null, moonset: string | null,
 *   moon_phase: number, moon_name: string, moon_lit_pct: number, periods: { event: string,
 *   period: 'major' | 'minor', start: string, end: string }[] }} [sky] - `event` keys MOON_EVENTS
 * @property {string} [species_story]
 * @property {string[]} [species] - codes of those usually biting, the ones at their peak first
 * @property {{ species: string, advice: string }[]} [lure_advice] - a sentence each, for up to five
 * @property {string[]} [lures] - the same, as `Redfish: gold spoon along the mangrove edge.`
 */

/**
 * @typedef {object} Outlook - the reply of `GET /outlook/:region`
 * @property {string} region
 * @property {string} computed_at
 * @property {boolean} is_sample
 * @property {string} best_date - the highest score of the days that are not blown out
 * @property {(ReportWindow & { wind_mph: number | null, wind_dir_deg: number | null })[]} days -
 *   each day's best window and the wind during it, for seven days from today
 */
