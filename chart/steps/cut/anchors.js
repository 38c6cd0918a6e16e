import { greatest, sum } from 'd3-array';
import polylabel from 'polylabel';
import { centreOf } from '../water/grid.js';
import { toCoordinates, toPoint } from '../water/points.js';
import { areaM2, around, boxOf, overlap, piecesOf, subtract, toGeometry } from '../water/shapes.js';
import { indexShapes } from '../water/spatialIndex.js';
import { snap } from './board.js';
import { fetchAround } from './exposure.js';

const POLE_PRECISION_UNITS = 2;
const NEAR_POSITION_M = 300;
const ROOMY_SHARE = 0.7;

// A pier's recorded position is often its landward end.
const PIER_SNAP_M = 200;

const poleOf = (shape) => {
  const rings = piecesOf(shape)[0]?.map((ring) => ring.map(({ x, y }) => [x, y]));
  return rings && polylabel(rings, POLE_PRECISION_UNITS);
};

/** The roomiest water in a shape. A strip is as roomy all along, so its own position decides. */
const anchorIn = (shape, place) => {
  const pole = poleOf(shape);
  const nearPole = poleOf(overlap(shape, around([toPoint(place)], NEAR_POSITION_M)));
  const [x, y] = (nearPole?.distance >= ROOMY_SHARE * pole.distance ? nearPole : pole).map(
    Math.round,
  );
  return { x, y };
};

/**
 * Gives each place's shape its geometry and anchor. A catch logged at the anchor has to join that
 * spot, and the smallest spot wins, so the anchor keeps out of any smaller one that overlaps it.
 */
export const anchorShapes = (shapesByPlace) => {
  const shapes = [...shapesByPlace.values()];
  const areasM2 = shapes.map(areaM2);
  const index = indexShapes(shapes);
  return [...shapesByPlace].map(([place, shape], i) => {
    const smaller = index.search(...boxOf(shape), (other) => areasM2[other] < areasM2[i]);
    const own = subtract(
      shape,
      smaller.flatMap((other) => shapes[other]),
    );
    return [
      place,
      { shape, anchor: anchorIn(own.length > 0 ? own : shape, place), geometry: toGeometry(shape) },
    ];
  });
};

/** A pier is a point on the water. A jetty is a line that starts from its seaward end. */
export const anchorStructure = (sea, place) => {
  const waterBy = (position) => centreOf(snap(position, 'water', sea.isWater, PIER_SNAP_M));
  if (place.shape === 'point') {
    const anchor = waterBy(place);
    return { anchor, geometry: { type: 'Point', coordinates: toCoordinates(anchor) } };
  }
  const [tip, ...rest] = greatest([place.line, place.line.toReversed()], ([end]) =>
    sum(fetchAround(sea, waterBy(end))),
  );
  const anchor = waterBy(tip);
  const coordinates = [anchor, ...rest.map(toPoint)].map(toCoordinates);
  return { anchor, geometry: { type: 'LineString', coordinates } };
};
