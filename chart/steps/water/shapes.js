/** A shape is a list of rings of points: outlines counter-clockwise, holes clockwise. */
import * as clipper from 'clipper2-ts';
import { sum } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import { fromCoordinates, gapM, toCoordinates, UNIT_M, UNIT_X_M } from './points.js';

export const M2_PER_ACRE = 4046.86;

const ARC_TOLERANCE = 3;
const MITER_LIMIT = 2;
const { NonZero } = clipper.FillRule;

export const areaM2 = (shape) => clipper.areaPaths(shape) * UNIT_M ** 2;

export const perimeterM = (ring) => sum(ring, (point, i) => gapM(point, ring.at(i - 1)));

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

/** A point in a hole is within two rings, so an odd count means inside. */
export const contains = (shape, point) => {
  const isWithin = (ring) =>
    clipper.pointInPolygon(point, ring) !== clipper.PointInPolygonResult.IsOutside;
  return shape.filter(isWithin).length % 2 === 1;
};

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
