import { nearestTo } from '@grassline/rules/geometry';
import { byId, describeRow, regionalNameOf } from '../gazetteer/rows.js';
import { mergeRows } from './records.js';

/**
 * The places while they are being measured. A new one is on trial, and goes to left-out.csv with
 * the reason if it fails. One that was there before is never removed: its fault is only reported.
 */
export const createDraft = (gazetteer, report) => {
  const established = byId(gazetteer.places);
  const leftOut = byId(gazetteer.leftOut);
  const reported = new Set();
  const districts = gazetteer.labels.filter(({ kind }) => kind !== 'island');

  const draft = {
    places: gazetteer.places,
    leftOut: () => [...leftOut.values()],
    isWanted: ({ id }) => !leftOut.has(id),

    add(proposals) {
      const wanted = proposals.filter(draft.isWanted).map((place) => ({ reach_m: [], ...place }));
      draft.places = mergeRows(draft.places, wanted);
    },

    /** @returns {boolean} whether the place is gone */
    reject(place, reason) {
      if (established.has(place.id)) {
        if (!reported.has(place.id)) report(`Check ${describeRow(place)}: ${reason}`);
        reported.add(place.id);
        return false;
      }
      leftOut.set(place.id, { ...place, reason });
      draft.places = draft.places.filter(({ id }) => id !== place.id);
      return true;
    },

    /** Tells a new Bird Key from the others in its region by the water or town that it is near. */
    tellNamesApart() {
      const keys = draft.places.map(regionalNameOf);
      const isShared = (key) => keys.indexOf(key) !== keys.lastIndexOf(key);
      draft.places = draft.places.map((place) =>
        !established.has(place.id) && isShared(regionalNameOf(place))
          ? { ...place, name: `${place.name}, ${nearestTo(place, districts).name}` }
          : place,
      );
    },
  };
  return draft;
};
