import { pathText, project } from '@grassline/chart/drawing.js';
import { weakMapMemoize } from '@reduxjs/toolkit';
import simplify from 'simplify-js';

const LINE_HALF_WIDTH_M = 12;

// From far out a shoreline's strip is thinner than a hair, so it is widened to about three points.
// A stroke would do the same, but costs several times as much to paint at each hour step.
const TRACINGS = [
  { fromMPerPt: 280, toleranceM: 240, wideningM: 320 },
  { fromMPerPt: 170, toleranceM: 140, wideningM: 190 },
  { fromMPerPt: 100, toleranceM: 80, wideningM: 115 },
  { fromMPerPt: 55, toleranceM: 40, wideningM: 55 },
  { fromMPerPt: 20, toleranceM: 14, wideningM: 0 },
  { fromMPerPt: 12, toleranceM: 8, wideningM: 0 },
  { fromMPerPt: 0, toleranceM: 2, wideningM: 0 },
];

const tracingAt = (mPerPt) => TRACINGS.find(({ fromMPerPt }) => mPerPt >= fromMPerPt);

/** Whether outlines are drawn on their true edges, so that neighbours meet without overlapping. */
export const hasTrueEdges = (mPerPt) => tracingAt(mPerPt).wideningM === 0;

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

const traceRing = (ring, { toleranceM, wideningM }) => {
  const corners = simplify([...ring, ring[0]], toleranceM, true).slice(1);
  if (corners.length < 2) return ring;
  return wideningM === 0 ? corners : widen(corners, wideningM);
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
  const pathOf = weakMapMemoize((tracing) =>
    pathText(rings.map((ring) => traceRing(ring, tracing))),
  );
  return {
    anchor,
    box,
    spanM: Math.max(box[2] - box[0], box[3] - box[1]),
    pathAt: (mPerPt) => pathOf(tracingAt(mPerPt)),
  };
};

/**
 * A spot or closed water on the drawing plane. It is traced from the very feature that taps and
 * catches are matched against, once, and written as a path for each range of zoom when first seen in it.
 *
 * @returns {{ anchor: object, box: number[], spanM: number, pathAt: (mPerPt: number) => string }}
 */
export const outlineOf = weakMapMemoize(traceOutline);
