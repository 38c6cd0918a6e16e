import { advisoriesInEffect, isCheckFresh } from '@grassline/rules/advisories';
import { MINUTE_MS } from '@grassline/rules/time';
import { useSelector } from 'react-redux';
import { forecastApi, selectViewer } from '../store/forecast/index.js';
import { selectIsOnline, selectNowMs } from '../store/lifecycle.js';

const POLLED = { pollingInterval: 3 * MINUTE_MS };

const statusOf = ({ currentData: reply, error, isFetching }, { isOnline, nowMs }) => {
  if (error || !isOnline || (reply && !reply.checked_at)) return 'unavailable';
  if (reply && isCheckFresh(reply.checked_at, nowMs)) return 'checked';
  return isFetching ? 'checking' : 'unavailable';
};

/**
 * The advisories known to be in effect. An empty list means "none" only when `status` is `checked`.
 *
 * @returns {{ advisories: import('@grassline/rules/advisories').Advisory[],
 *   status: 'checking' | 'checked' | 'unavailable', isSample: boolean }}
 */
export const useAdvisories = (region) => {
  const viewer = useSelector(selectViewer);
  const isOnline = useSelector(selectIsOnline);
  const nowMs = useSelector(selectNowMs);
  const query = forecastApi.useAdvisoriesQuery({ viewer, region }, POLLED);
  const { advisories = [], checked_at: checkedAt, is_sample: isSample } = query.currentData ?? {};

  // By a phone's slow clock, a new advisory would not be in effect yet.
  const atMs = checkedAt ? Math.max(nowMs, Date.parse(checkedAt)) : nowMs;
  return {
    advisories: advisoriesInEffect(advisories, atMs),
    status: statusOf(query, { isOnline, nowMs }),
    isSample: Boolean(isSample),
  };
};
