import { DETAIL_LEVELS, pathText, project } from '@grassline/chart/drawing.js';
import simplify from 'simplify-js';

const LINE_HALF_WIDTH_M = 12;

// For each of DETAIL_LEVELS. From far out a shoreline's strip is thinner than a hair. A stroke
// would widen it too, but costs several times as much to paint at each hour step.
const WIDENING_M = [230, 60, 0, 0];

const headingOf = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

const beside = ({ x, y }, heading, byM) => ({
  x: x - Math.sin(heading) * byM,
  y: y + Math.cos(heading) * byM,
});

const toPoints = (coordinates) => coordinates.map(([lon, lat]) => project({ lat, lon }));

/** A pier or jetty's line as thin slabs, so that it is filled like every other spot. */
const slabsAlong = (line) =>
  line.slice(1).map((to, i) => {
    const from = line[i];
    const heading = headingOf(from, to);
    const side = (byM) => [beside(from, heading, byM), beside(to, heading, byM)];
    return [...side(LINE_HALF_WIDTH_M), ...side(-LINE_HALF_WIDTH_M).reverse()];
  });

const RINGS = {
  Point: () => [],
  LineString: (coordinates) => slabsAlong(toPoints(coordinates)),
  MultiLineString: (coordinates) => coordinates.flatMap(RINGS.LineString),
  Polygon: (coordinates) => coordinates.map((ring) => toPoints(ring.slice(1))),
  MultiPolygon: (coordinates) => coordinates.flatMap(RINGS.Polygon),
};

/** Moves each corner of an anticlockwise ring outwards, half-way between its two sides. */
const widen = (ring, byM) => {
  const headings = ring.map((to, i) => headingOf(ring.at(i - 1), to));
  return ring.flatMap((corner, i) => {
    const [into, out] = [headings[i], headings[i + 1] ?? headings[0]];
    // A sharp corner becomes two, or a sliver would grow longer instead of wider.
    if (Math.cos(out - into) < -0.5) return [beside(corner, into, byM), beside(corner, out, byM)];
    const between = Math.atan2(Math.sin(into) + Math.sin(out), Math.cos(into) + Math.cos(out));
    return beside(corner, between, byM);
  });
};

const ringAt = (ring, level) => {
  const corners = simplify([...ring, ring[0]], DETAIL_LEVELS[level].toleranceM, true).slice(1);
  if (corners.length < 2) return ring;
  return WIDENING_M[level] === 0 ? corners : widen(corners, WIDENING_M[level]);
};

const boxOfPoints = (points) => {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
};

const traceOutline = ({ geometry, properties }) => {
  const anchor = project(properties);
  const rings = RINGS[geometry.type](geometry.coordinates);
  const box = boxOfPoints([anchor, ...rings.flat()]);
  const paths = [];
  return {
    anchor,
    box,
    spanM: Math.max(box[2] - box[0], box[3] - box[1]),
    pathAt: (level) => (paths[level] ??= pathText(rings.map((ring) => ringAt(ring, level)))),
  };
};

const traced = new WeakMap();

/**
 * A spot or closed water on the drawing plane. It is traced from the very feature that taps and
 * catches are matched against, once, and written as a path at each level when first seen there.
 *
 * @returns {{ anchor: object, box: number[], spanM: number, pathAt: (level: number) => string }}
 */
export const outlineOf = (feature) => {
  if (!traced.has(feature)) traced.set(feature, traceOutline(feature));
  return traced.get(feature);
};
