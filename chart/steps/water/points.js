/**
 * A point is `{ x, y }` in whole hundred-thousandths of a degree, the snapshot's own precision, so
 * a coordinate is rounded once and neighbours share their edges exactly.
 */
import { mean } from 'd3-array';
import { M_PER_DEG_LAT, M_PER_DEG_LON } from '../../extent.js';

export const UNITS_PER_DEGREE = 1e5;

export const UNIT_X_M = M_PER_DEG_LON / UNITS_PER_DEGREE;
const UNIT_Y_M = M_PER_DEG_LAT / UNITS_PER_DEGREE;

/** A unit's length where its direction is unknown. */
export const UNIT_M = Math.sqrt(UNIT_X_M * UNIT_Y_M);

export const toPoint = ({ lat, lon }) => ({
  x: Math.round(lon * UNITS_PER_DEGREE),
  y: Math.round(lat * UNITS_PER_DEGREE),
});

export const toPosition = ({ x, y }) => ({
  lat: Math.round(y) / UNITS_PER_DEGREE,
  lon: Math.round(x) / UNITS_PER_DEGREE,
});

export const fromCoordinates = ([lon, lat]) => toPoint({ lat, lon });

export const toCoordinates = ({ x, y }) => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];

/** A GeoJSON position as `{ lat, lon }`, at the snapshot's precision. */
export const positionOf = (coordinates) => toPosition(fromCoordinates(coordinates));

export const pointGeometry = ({ lat, lon }) => ({ type: 'Point', coordinates: [lon, lat] });

export const gapM = (a, b) =>
  Math.sqrt(((b.x - a.x) * UNIT_X_M) ** 2 + ((b.y - a.y) * UNIT_Y_M) ** 2);

/** Degrees clockwise from north, from 0 up to 360. */
export const bearingDeg = (from, to) =>
  ((Math.atan2((to.x - from.x) * UNIT_X_M, (to.y - from.y) * UNIT_Y_M) * 180) / Math.PI + 360) %
  360;

export const pointAlong = (from, headingDeg, distanceM) => ({
  x: Math.round(from.x + (Math.sin((headingDeg * Math.PI) / 180) * distanceM) / UNIT_X_M),
  y: Math.round(from.y + (Math.cos((headingDeg * Math.PI) / 180) * distanceM) / UNIT_Y_M),
});

export const middleOf = (points) => ({
  x: Math.round(mean(points, ({ x }) => x)),
  y: Math.round(mean(points, ({ y }) => y)),
});
