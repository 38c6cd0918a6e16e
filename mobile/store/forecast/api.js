import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { pick } from 'es-toolkit/object/pick';
import { advisoriesRequest } from '../../services/http/advisories.js';
import { isUnreachable } from '../../services/http/client.js';
import { outlookRequest, reportRequest, scoresRequest } from '../../services/http/forecasts.js';
import { selectHasPro, selectUserId } from '../session/index.js';

const viewerOn = (plan, state) => `${selectUserId(state) ?? 'guest'}/${plan}`;

/**
 * Whom a reply is for. It is part of every query, so a reply to another user, or from before a
 * change of plan, can never be selected.
 */
export const selectViewer = (state) => viewerOn(selectHasPro(state) ? 'pro' : 'free', state);

/** Whom the same user becomes when Pro ends. */
export const selectFreeViewer = (state) => viewerOn('free', state);

const fits = (shape, reply) => shape.safeParse(reply).success;

/**
 * An endpoint that answers at once with what the phone kept, then asks the server and keeps that.
 * Its error is `offline` or `failed`, and leaves the last good reply in place.
 *
 * @param {(query: object) => import('../../services/http/forecasts.js').KeptRequest} requestFor
 * @param {string[]} [tags]
 */
const keptOnPhone = (requestFor, tags = []) => ({
  queryFn: async (query, { extra: { http, storage }, forced, getState, signal }) => {
    const { key, shape, freeFields, ...request } = requestFor(query);
    const kept = forced ? null : await storage.cache.read(key);
    if (fits(shape, kept)) return { data: kept, meta: { isKept: true } };

    try {
      const { data } = await http.request({ ...request, signal });
      const isLate = selectViewer(getState()) !== query.viewer;
      if (isLate || !fits(shape, data)) return { error: 'failed' };
      const freeKey = requestFor({ ...query, viewer: selectFreeViewer(getState()) }).key;
      await storage.cache.write(key, data);
      // A trial may end out of signal, and the daily window is free even then.
      if (freeFields && freeKey !== key) await storage.cache.write(freeKey, pick(data, freeFields));
      return { data };
    } catch (error) {
      return { error: isUnreachable(error) ? 'offline' : 'failed' };
    }
  },

  providesTags: (reply, error, query) => [
    ...tags,
    { type: 'Reply', id: requestFor(query).key },
    ...(error ? ['Failed'] : []),
    ...(reply?.current && !reply.hours ? [{ type: 'Hour', id: reply.current.start }] : []),
  ],

  onQueryStarted: async (query, { dispatch, queryFulfilled }) => {
    const outcome = await queryFulfilled.catch(() => null);
    if (!outcome?.meta?.isKept) return;
    dispatch(forecastApi.util.invalidateTags([{ type: 'Reply', id: requestFor(query).key }]));
  },
});

/** Each query is `{ viewer, region }`, with a `date` for scores and reports. */
export const forecastApi = createApi({
  reducerPath: 'forecasts',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['Reply', 'Personal', 'Hour', 'Failed'],
  // A request that hangs in weak signal must not hold up the refreshing of the others.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  // Replies that no screen shows leave memory at the hourly refresh.
  keepUnusedDataFor: Infinity,
  endpoints: (build) => ({
    scores: build.query(keptOnPhone(scoresRequest, ['Personal'])),
    report: build.query(keptOnPhone(reportRequest, ['Personal'])),
    outlook: build.query(keptOnPhone(outlookRequest, ['Personal'])),
    advisories: build.query(keptOnPhone(advisoriesRequest)),
  }),
});
