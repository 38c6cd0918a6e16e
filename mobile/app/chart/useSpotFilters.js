import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { accessChosen, selectAccess } from '../../store/preferences.js';

export const NO_KINDS = { types: [], species: [] };

/**
 * The chart's filters, as `matchesFilters` takes them, and a function that changes some. Access is
 * the angler's remembered answer; types and species last until the app closes.
 */
export const useSpotFilters = () => {
  const dispatch = useDispatch();
  const access = useSelector(selectAccess);
  const [kinds, setKinds] = useState(NO_KINDS);

  const change = useCallback(
    ({ access: newAccess, ...newKinds }) => {
      if (newAccess) dispatch(accessChosen(newAccess));
      setKinds((was) => ({ ...was, ...newKinds }));
    },
    [dispatch],
  );
  return [useMemo(() => ({ access, ...kinds }), [access, kinds]), change];
};
