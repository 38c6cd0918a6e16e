import { isForecastExpired, readForecast } from '@grassline/rules/forecast';
import { forecastDates } from '@grassline/rules/plan';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { forecastApi, refreshForecasts, selectViewer } from '../store/forecast/index.js';
import { selectIsOnline, selectNowMs, selectToday } from '../store/lifecycle.js';

/**
 * @typedef {object} Standing - how far a reply can be trusted
 * @property {'loading' | 'ready' | 'offline' | 'failed' | 'expired'} status - when `offline` or
 *   `failed`, what the phone kept is still given if it is under 24 hours old
 * @property {number | null} computedAtMs
 * @property {boolean} isSample
 * @property {() => Promise<unknown>} refresh
 */

const readOnce = weakMapMemoize(readForecast);

// Screens don't re-render for a refresh that changes nothing.
const OUTCOME_ONLY = {
  selectFromResult: ({ currentData, error }) => ({ kept: currentData, error }),
};

const statusOf = ({ kept, failure, isExpired }) => {
  if (isExpired) return 'expired';
  return failure ?? (kept ? 'ready' : 'loading');
};

const useStanding = ({ kept, error }, computedAt) => {
  const dispatch = useDispatch();
  const refresh = useCallback(() => dispatch(refreshForecasts()), [dispatch]);
  const isOnline = useSelector(selectIsOnline);
  const isExpired = useSelector(
    (state) => Boolean(kept) && isForecastExpired(computedAt, selectNowMs(state)),
  );
  return {
    reply: kept && !isExpired ? kept : null,
    status: statusOf({ kept, failure: isOnline ? error : 'offline', isExpired }),
    computedAtMs: kept ? Date.parse(computedAt) : null,
    isSample: Boolean(kept?.is_sample),
    refresh,
  };
};

/**
 * A region's scores for a date. `forecast` is null when there are none, or they have expired.
 * @returns {Standing & { forecast: ReturnType<typeof readForecast> | null }}
 */
export const useForecast = (region, date) => {
  const viewer = useSelector(selectViewer);
  const query = forecastApi.useScoresQuery({ viewer, region, date }, OUTCOME_ONLY);
  const { reply, ...standing } = useStanding(query, query.kept?.computed_at);
  return { forecast: reply && readOnce(reply), ...standing };
};

/** @returns {Standing & { report: import('@grassline/rules/report').Report | null }} */
export const useReport = (region, date) => {
  const viewer = useSelector(selectViewer);
  const query = forecastApi.useReportQuery({ viewer, region, date }, OUTCOME_ONLY);
  const { reply, ...standing } = useStanding(query, query.kept?.generated_at);
  return { report: reply, ...standing };
};

/**
 * Pro's seven days. A day's `window` is null until the server has sent it.
 * @returns {Standing & { days: { date: string, window: object | null, isBest: boolean }[] }}
 */
export const useWeek = (region) => {
  const viewer = useSelector(selectViewer);
  const today = useSelector(selectToday);
  const query = forecastApi.useOutlookQuery({ viewer, region }, OUTCOME_ONLY);
  const { reply, ...standing } = useStanding(query, query.kept?.computed_at);
  const days = forecastDates(today, true).map((date) => ({
    date,
    window: reply?.days.find((day) => day.date === date) ?? null,
    isBest: reply?.best_date === date,
  }));
  return { days, ...standing };
};
