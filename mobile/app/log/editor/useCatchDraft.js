import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { keepCatchDraft } from '../../../store/catchDrafts.js';

/**
 * Stores the form at every change, since a phone may close the app without warning.
 * @returns {() => Promise<void>} drops the draft and keeps no more
 */
export const useCatchDraft = (params, { original, values, changes }, isTouched) => {
  const dispatch = useDispatch();
  const stage = useRef('blank');
  // An edit keeps only what changed, so that it can be finished over another phone's later edit.
  const written = original ? changes : values;
  const text = JSON.stringify(isTouched ? written : null);

  const keep = useEffectEvent((fields) => {
    if (stage.current === 'dropped' || (stage.current === 'blank' && !fields)) return;
    stage.current = 'kept';
    dispatch(keepCatchDraft(params, fields));
  });
  useEffect(() => keep(JSON.parse(text)), [text]);

  return () => {
    stage.current = 'dropped';
    return dispatch(keepCatchDraft(params, null));
  };
};
