import * as clipper from 'clipper2-ts';
import { polygonHull } from 'd3-polygon';

/**
 * A point is `{ x, y }` in whole hundred-thousandths of a degree, the snapshot's own precision, so
 * a coordinate is rounded once and neighbours share their edges exactly. A shape is a list of
 * rings of points: outlines counter-clockwise, holes clockwise.
 */
export const UNITS_PER_DEGREE = 1e5;

export const M2_PER_ACRE = 4046.86;

// At 27° N. Over this coast the east-west figure is off by 1.3% at most.
const UNIT_X_M = 0.9925;
const UNIT_Y_M = 1.108;
const UNIT_M = Math.sqrt(UNIT_X_M * UNIT_Y_M);
const ARC_TOLERANCE = 3;
const MITER_LIMIT = 2;
const { NonZero } = clipper.FillRule;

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
  x: Math.round(points.reduce((sum, { x }) => sum + x, 0) / points.length),
  y: Math.round(points.reduce((sum, { y }) => sum + y, 0) / points.length),
});

export const areaM2 = (shape) => clipper.areaPaths(shape) * UNIT_M ** 2;

export const perimeterM = (ring) =>
  ring.reduce((sum, point, i) => sum + gapM(point, ring.at(i - 1)), 0);

/** `[west, south, east, north]` */
export const boxOf = (shape, marginM = 0) => {
  const { left, top, right, bottom } = clipper.getBoundsPaths(shape);
  const margin = Math.ceil(marginM / UNIT_X_M);
  return [left - margin, top - margin, right + margin, bottom + margin];
};

export const boxesMeet = (a, b) => a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

export const boxShape = ([west, south, east, north]) => [
  clipper.makePath([west, south, east, south, east, north, west, north]),
];

export const cropTo = (shape, [left, top, right, bottom]) =>
  clipper.rectClip({ left, top, right, bottom }, shape);

export const subtract = (shape, other) => clipper.difference(shape, other, NonZero);

export const overlap = (shape, other) => clipper.intersect(shape, other, NonZero);

export const merge = (shapes) => clipper.union(shapes.flat(), NonZero);

export const thinLine = (line, toleranceM) =>
  clipper.ramerDouglasPeucker(line, toleranceM / UNIT_M);

const offset = (paths, byM, join, end) =>
  clipper.inflatePaths(paths, byM / UNIT_M, join, end, MITER_LIMIT, ARC_TOLERANCE);

/** Shrinks when `byM` is negative. */
export const grow = (shape, byM) =>
  offset(shape, byM, clipper.JoinType.Miter, clipper.EndType.Polygon);

/** Everything within reach of a line, or of a single point. */
export const around = (line, reachM) =>
  offset([line], reachM, clipper.JoinType.Round, clipper.EndType.Round);

/** A band along a line, cut square a little beyond each end. */
export const alongside = (line, reachM) =>
  offset([line], reachM, clipper.JoinType.Miter, clipper.EndType.Square);

export const hullOf = (points) => {
  const hull = polygonHull(points.map(({ x, y }) => [x, y]));
  return hull ? [hull.reverse().map(([x, y]) => ({ x, y }))] : [];
};

export const contains = (shape, point) =>
  shape.filter(
    (ring) => clipper.pointInPolygon(point, ring) !== clipper.PointInPolygonResult.IsOutside,
  ).length %
    2 ===
  1;

const childrenOf = (node) => Array.from({ length: node.count }, (_, i) => node.child(i));

const piecesUnder = (node) =>
  childrenOf(node).flatMap((outline) => [
    [outline.polygon, ...childrenOf(outline).map((hole) => hole.polygon)],
    ...childrenOf(outline).flatMap(piecesUnder),
  ]);

/** A shape's separate polygons, largest first; each is an outline followed by its holes. */
export const piecesOf = (shape) => {
  const tree = new clipper.PolyTree64();
  clipper.booleanOpWithPolyTree(clipper.ClipType.Union, shape, null, tree, NonZero);
  return piecesUnder(tree).sort((a, b) => areaM2(b) - areaM2(a));
};

/** The shape of a GeoJSON Polygon or MultiPolygon, however its rings are wound. */
export const toShape = ({ type, coordinates }) =>
  (type === 'Polygon' ? [coordinates] : coordinates).flatMap((polygon) =>
    polygon.map((positions, i) => {
      const ring = positions.slice(1).map(fromCoordinates);
      return clipper.isPositive(ring) === (i === 0) ? ring : ring.reverse();
    }),
  );

export const toGeometry = (shape) => {
  const polygons = piecesOf(shape).map((piece) =>
    piece.map((ring) => [...ring, ring[0]].map(toCoordinates)),
  );
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
};
