import { useEffect, useEffectEvent, useRef } from 'react';
import { coastAtlas } from '../../../services/atlases.js';
import { locate } from '../../../services/device/location.js';
import { withinTime } from '../../../services/timeLimit.js';
import { placed } from './catchValues.js';

// A browser's permission prompt can be left open for ever.
const SAVE_PATIENCE_MS = 16_000;

// A rougher fix would put the catch on the wrong spot.
const FIX_WITHIN_M = 500;

/**
 * Finds a position whenever the form's `place_source` is `locating`, and drops an answer that
 * comes after the angler or a photo has given one.
 *
 * @param {{ spotId?: string, like: object | null }} origin - of "Log catch here" or "Same again"
 * @returns {{ placeFound: () => Promise<void>, findPhone: () => void }}
 */
export const useCatchPlace = ({ values, getValues, change }, { spotId, like }) => {
  const endWait = useRef(null);
  const wasAskedFor = useRef(false);
  const isLocating = values.place_source === 'locating';

  const replace = (source, fields) => getValues('place_source') === source && change(fields);

  const placeAtSpot = async () => {
    const atlas = await coastAtlas.load().catch(() => null);
    const spot = atlas?.spot(spotId);
    replace('locating', placed(spot, spot ? 'spot' : 'unavailable'));
    // Someone who is standing on the spot gets their own position, and nobody waits for it.
    locate({ mayAsk: false, withinM: FIX_WITHIN_M }).then(({ position }) => {
      if (position && atlas?.spotAt(position) === spot) replace('spot', placed(position, 'spot'));
    });
  };

  const placeAtPhone = async () => {
    const { position, problem } = await locate({ mayAsk: true, withinM: FIX_WITHIN_M });
    const isAsked = wasAskedFor.current;
    if (position) replace('locating', placed(position, isAsked ? 'angler' : 'gps'));
    else
      replace('locating', like && !isAsked ? placed(like, 'previous') : { place_source: problem });
  };

  const startSearch = useEffectEvent(() =>
    spotId && !wasAskedFor.current ? placeAtSpot() : placeAtPhone(),
  );
  useEffect(() => {
    if (isLocating) startSearch();
    else endWait.current?.();
  }, [isLocating]);

  const searchEnded = () => new Promise((resolve) => (endWait.current = resolve));

  return {
    placeFound: async () =>
      getValues('place_source') === 'locating' && withinTime(SAVE_PATIENCE_MS, searchEnded()),
    findPhone: () => {
      wasAskedFor.current = true;
      change({ place_source: 'locating' });
    },
  };
};
