import { tideTable } from '@grassline/chart/stations.js';
import { scoresReply } from '@grassline/rules/forecast';
import { forecastDates } from '@grassline/rules/plan';
import {
  bestWindowOf,
  gatherFacts,
  writeOutlook,
  writeOverlay,
  writeReportBody,
} from '@grassline/rules/report';
import { addDays, dateOf, toIso } from '@grassline/rules/time';
import createError from 'http-errors';
import { createRegionDays, spotsOf } from './regionDays.js';

/**
 * @typedef {object} Asked
 * @property {string} [date] - today by default
 * @property {boolean} isMember
 * @property {boolean} hasPro
 * @property {string[]} homeSpotIds
 * @property {object[]} bias - applied only with Pro
 */

const todayOf = (edition) => dateOf(edition.computedAtMs);

const allowedDate = (edition, { date = todayOf(edition), hasPro }) => {
  const today = todayOf(edition);
  if (forecastDates(today, hasPro).includes(date)) return date;
  const week = forecastDates(today, true);
  throw week.includes(date)
    ? createError(403, `date: ${date} is part of Grassline Pro. Today and tomorrow are free.`)
    : createError(400, `date: ${date} is outside the forecast, ${today} to ${week.at(-1)}`);
};

/** Scores, reports and the week ahead. Each takes an Edition and what was {@link Asked}. */
export const createForecast = (context, { archive }) => {
  const { DailyReport } = context.models;
  const { editionOf, dayOf } = createRegionDays(context, { archive });

  const factsOf = async (edition, date, { hasPro, homeSpotIds, bias } = {}) => {
    const { region } = edition;
    const { day, isSample } = await dayOf(edition, date);
    const angler = { homeSpotIds, bias: hasPro ? bias : [] };
    return { ...gatherFacts({ region, day, spots: spotsOf(region), tideTable }, angler), isSample };
  };

  const regionReportBody = async (edition, date) => {
    const issue = { region: edition.region, date, generated_at: new Date(edition.computedAtMs) };
    const stored = await DailyReport.findOne({ where: issue });
    if (stored) return stored.body;

    const facts = await factsOf(edition, date);
    const { start, end } = bestWindowOf(facts);
    const body = writeReportBody(facts);
    const window = { best_window_start: start, best_window_end: end };
    await DailyReport.upsert({ ...issue, ...window, body, is_sample: facts.isSample });
    return body;
  };

  // Tides within a region run hours apart, so home waters get the story of their own water.
  const bodyFor = (edition, facts) =>
    facts.basis === 'region' ? regionReportBody(edition, facts.day.date) : writeReportBody(facts);

  return {
    editionOf,

    scores: async (edition, asked) => {
      const { day, isSample } = await dayOf(edition, allowedDate(edition, asked));
      return {
        region: edition.region,
        computed_at: toIso(edition.computedAtMs),
        is_sample: isSample,
        ...scoresReply(day, { ...asked, nowMs: edition.computedAtMs }),
      };
    },

    /** @returns {Promise<import('@grassline/rules/report').Report>} */
    report: async (edition, asked) => {
      const date = allowedDate(edition, asked);
      const facts = await factsOf(edition, date, asked);
      const isToday = date === todayOf(edition);
      const tomorrow = isToday ? await factsOf(edition, addDays(date, 1), asked) : null;
      return {
        region: edition.region,
        date,
        generated_at: toIso(edition.computedAtMs),
        is_sample: facts.isSample,
        ...writeOverlay(facts, { ...asked, nowMs: edition.computedAtMs }),
        tomorrow_window: tomorrow && bestWindowOf(tomorrow),
        ...(asked.hasPro && (await bodyFor(edition, facts))),
      };
    },

    /** @returns {Promise<import('@grassline/rules/report').Outlook>} */
    outlook: async (edition, asked) => {
      const week = [];
      // A day at a time, so that other requests are served in between.
      for (const date of forecastDates(todayOf(edition), asked.hasPro)) {
        week.push(await factsOf(edition, date, asked));
      }
      return {
        region: edition.region,
        computed_at: toIso(edition.computedAtMs),
        is_sample: week.some((facts) => facts.isSample),
        ...writeOutlook(week),
      };
    },
  };
};
