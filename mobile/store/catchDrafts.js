import { createSelector } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { saveDraft, selectCatches, selectDraft } from './logbook/index.js';

/**
 * @typedef {object} CatchDraft - a half-written catch form
 * @property {{ catchId?: string, spotId?: string, likeId?: string }} params - what opens the form
 * @property {object} fields - to lay over the form's starting values
 */

// One for each way into the form, so that editing an old catch cannot overwrite an unfinished one.
const keyOf = ({ catchId, spotId, likeId }) => [catchId, spotId, likeId].join('/');

export const selectDraftFields = (state, params) =>
  selectDraft(state)?.[keyOf(params)]?.fields ?? null;

/** @returns {CatchDraft[]} */
export const selectCatchDrafts = createSelector(selectDraft, selectCatches, (drafts, catches) =>
  Object.values(drafts ?? {}).filter(
    ({ params: { catchId } }) => !catchId || catches.some(({ id }) => id === catchId),
  ),
);

/** Null `fields` drop the draft. A phone too full to keep one says so when the catch is saved. */
export const keepCatchDraft = (params, fields) => async (dispatch, getState) => {
  const key = keyOf(params);
  const others = omit(selectDraft(getState()) ?? {}, [key]);
  await dispatch(saveDraft(fields ? { ...others, [key]: { params, fields } } : others)).catch(
    () => {},
  );
};
