import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { identifyPhoto } from '../store/identification.js';
import { selectHasPro } from '../store/session/index.js';

/**
 * Identifies a newly added photo for a Pro member. The result is for `SpeciesSuggestions`: the
 * store's `Identification` with `retry()`, or a `status` of `locked`, `idle` or `identifying`.
 *
 * @param {?string} photoName - null when there is nothing to identify, as with a saved catch's photo
 * @param {{ onFailure: (reason: string) => void }} handlers - the cue to open the manual picker
 */
export const useIdentification = (photoName, { onFailure }) => {
  const dispatch = useDispatch();
  const hasPro = useSelector(selectHasPro);
  const [answer, setAnswer] = useState(null);
  const isWanted = hasPro && Boolean(photoName) && answer?.photoName !== photoName;

  const settle = useEffectEvent((identification) => {
    setAnswer({ photoName, identification });
    if (identification.status === 'failed') onFailure(identification.reason);
  });

  useEffect(() => {
    if (!isWanted) return undefined;
    let isCurrent = true;
    dispatch(identifyPhoto(photoName)).then((outcome) => isCurrent && settle(outcome));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isWanted, photoName]);

  if (!hasPro) return { status: 'locked' };
  if (!photoName) return { status: 'idle' };
  if (isWanted) return { status: 'identifying' };
  return { ...answer.identification, retry: () => setAnswer(null) };
};
