import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openPhoto, selectSyncState } from '../store/logbook/index.js';

/**
 * An address for an image view, or null while there is none: no photo, still loading, or taken on
 * another phone and out of reach. One that was out of reach is tried again after the next sync.
 *
 * @param {{ photo_name: string | null, photo_key?: string | null }} owner - a catch or a draft
 * @param {'full' | 'thumbnail'} [size]
 */
export const usePhotoUri = ({ photo_name: name, photo_key: key }, size = 'full') => {
  const dispatch = useDispatch();
  const [opened, setOpened] = useState(null);
  const uri = opened && opened.name === name && opened.size === size ? opened.uri : null;
  const isWanted = Boolean(name) && uri === null;
  const syncedAtMs = useSelector((state) => isWanted && selectSyncState(state).syncedAtMs);

  useEffect(() => {
    if (!isWanted) return undefined;
    const request = new AbortController();
    const { signal } = request;
    dispatch(openPhoto({ photo_name: name, photo_key: key }, { size, signal })).then((photo) => {
      if (signal.aborted) photo?.close();
      else if (photo) setOpened({ ...photo, name, size });
    });
    return () => request.abort();
  }, [dispatch, isWanted, name, key, size, syncedAtMs]);

  useEffect(() => opened?.close, [opened]);

  return uri;
};
