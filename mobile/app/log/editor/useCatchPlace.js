import { useEffect, useEffectEvent, useRef } from 'react';
import { coastAtlas } from '../../../services/atlases.js';
import { locate } from '../../../services/device/location.js';
import { placed } from './catchValues.js';

/**
 * Finds a position whenever the form's `place_source` is `locating`, and drops an answer that
 * comes after the angler or a photo has given one.
 *
 * @param {{ spotId?: string, like: object | null }} origin - of "Log catch here" or "Same again"
 * @returns {{ placeFound: () => Promise<void>, findPhone: () => void }}
 */
export const useCatchPlace = ({ values, getValues, change }, { spotId, like }) => {
  const search = useRef(null);
  const wasAskedFor = useRef(false);
  const isLocating = values.place_source === 'locating';

  const replace = (source, fields) => getValues('place_source') === source && change(fields);

  const placeAtSpot = async () => {
    const atlas = await coastAtlas.load().catch(() => null);
    const spot = atlas?.spot(spotId);
    replace('locating', placed(spot, spot ? 'spot' : 'unavailable'));
    // Someone who is standing on the spot gets their own position, and nobody waits for it.
    locate({ mayAsk: false }).then(({ position }) => {
      if (position && atlas?.spotAt(position) === spot) replace('spot', placed(position, 'spot'));
    });
  };

  const placeAtPhone = async () => {
    const { position, problem } = await locate({ mayAsk: true });
    const isAsked = wasAskedFor.current;
    if (position) replace('locating', placed(position, isAsked ? 'angler' : 'gps'));
    else
      replace('locating', like && !isAsked ? placed(like, 'previous') : { place_source: problem });
  };

  const startSearch = useEffectEvent(() => {
    search.current = spotId && !wasAskedFor.current ? placeAtSpot() : placeAtPhone();
  });
  useEffect(() => {
    if (isLocating) startSearch();
  }, [isLocating]);

  return {
    placeFound: async () => getValues('place_source') === 'locating' && search.current,
    findPhone: () => {
      wasAskedFor.current = true;
      change({ place_source: 'locating' });
    },
  };
};
