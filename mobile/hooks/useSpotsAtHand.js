import { createAtlas } from '@grassline/rules/spots';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { coastAtlas } from '../services/atlases.js';
import { selectIsOnline } from '../store/lifecycle.js';

const NO_SPOTS = createAtlas([]);

/**
 * The atlas of the whole coast, empty until it has loaded. It never throws, because a browser with
 * no signal may be unable to fetch it, and the log has to work without it.
 */
export const useSpotsAtHand = () => {
  const [atlas, setAtlas] = useState(coastAtlas.current ?? NO_SPOTS);
  const isOnline = useSelector(selectIsOnline);
  useEffect(() => {
    coastAtlas.load().then(setAtlas, () => {});
  }, [isOnline]);
  return atlas;
};
