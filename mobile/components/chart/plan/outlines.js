import { DETAIL_LEVELS, pathText, project } from '@grassline/chart/drawing.js';
import simplify from 'simplify-js';

const LINE_HALF_WIDTH_M = 12;

const toPoints = (coordinates) => coordinates.map(([lon, lat]) => project({ lat, lon }));

/** A pier or jetty's line as thin slabs, so that it is filled like every other spot. */
const slabsAlong = (line) =>
  line.slice(1).map((to, i) => {
    const from = line[i];
    const heading = Math.atan2(to.y - from.y, to.x - from.x);
    const beside = ({ x, y }, side) => ({
      x: x - side * Math.sin(heading) * LINE_HALF_WIDTH_M,
      y: y + side * Math.cos(heading) * LINE_HALF_WIDTH_M,
    });
    return [beside(from, 1), beside(to, 1), beside(to, -1), beside(from, -1)];
  });

const RINGS = {
  Point: () => [],
  LineString: (coordinates) => slabsAlong(toPoints(coordinates)),
  MultiLineString: (coordinates) => coordinates.flatMap(RINGS.LineString),
  Polygon: (coordinates) => coordinates.map(toPoints),
  MultiPolygon: (coordinates) => coordinates.flat().map(toPoints),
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
    pathAt: (level) =>
      (paths[level] ??= pathText(
        rings.map((ring) => simplify(ring, DETAIL_LEVELS[level].toleranceM, true)),
      )),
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
