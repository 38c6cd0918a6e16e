import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { flattenReduce } from '@turf/meta';
import { rulerAt } from './distances.js';

const SPOT_REACH_M = 500;

const distanceToPartM = (ruler, point, { type, coordinates }) => {
  if (type === 'Point') return ruler.distance(point, coordinates);
  if (type === 'Polygon' && booleanPointInPolygon(point, { type, coordinates })) return 0;
  const lines = type === 'Polygon' ? coordinates : [coordinates];
  return Math.min(
    ...lines.map((line) => ruler.distance(point, ruler.pointOnLine(line, point).point)),
  );
};

const measure = (ruler, point, feature) =>
  flattenReduce(
    feature,
    (total, { geometry }) => ({
      feature,
      gapM: Math.min(total.gapM, distanceToPartM(ruler, point, geometry)),
      areaM2: total.areaM2 + (geometry.type === 'Polygon' ? ruler.area(geometry.coordinates) : 0),
    }),
    { gapM: Infinity, areaM2: 0 },
  );

/**
 * Finds the feature that a position belongs to: the smallest one containing it (edges are inside,
 * holes outside), else the one whose edge is nearest within reach, else null.
 *
 * @param {object[]} features - GeoJSON features of any geometry
 * @returns {(position: { lat: number, lon: number }, reachM?: number) => object | null}
 */
export const createSpotFinder = (features) => {
  const boxes = features.map((feature) => bbox(feature));

  return ({ lat, lon }, reachM = SPOT_REACH_M) => {
    const ruler = rulerAt(lat);
    const [west, south, east, north] = ruler.bufferPoint([lon, lat], reachM);
    const mayReach = (box) =>
      box[0] <= east && box[2] >= west && box[1] <= north && box[3] >= south;
    const [best] = features
      .filter((_, i) => mayReach(boxes[i]))
      .map((feature) => measure(ruler, [lon, lat], feature))
      .filter(({ gapM }) => gapM <= reachM)
      .sort((a, b) => a.gapM - b.gapM || a.areaM2 - b.areaM2);
    return best?.feature ?? null;
  };
};
