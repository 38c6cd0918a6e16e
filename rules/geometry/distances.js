import CheapRuler from 'cheap-ruler';
import { minBy } from 'es-toolkit/array/minBy';
import { REGIONS } from '../regions/index.js';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;
const REGION_MARGIN_M = 20 * METERS_PER_MILE;

export const rulerAt = (lat) => new CheapRuler(lat, 'meters');

/** Straight-line distance between two `{ lat, lon }`; within 0.1% at this coast's scale. */
export const distanceM = (from, to) =>
  rulerAt((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);

/** The one of `places`, each with `lat` and `lon`, that is closest in a straight line. */
export const nearestTo = (position, places) => minBy(places, (place) => distanceM(position, place));

/** Whether a position is within the region's bounding area plus 20 miles. */
export const isNearRegion = ({ lat, lon }, region) => {
  const { bounds } = REGIONS[region];
  const ruler = rulerAt((bounds[1] + bounds[3]) / 2);
  return ruler.insideBBox([lon, lat], ruler.bufferBBox(bounds, REGION_MARGIN_M));
};
