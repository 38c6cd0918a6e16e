import Flatbush from 'flatbush';
import { boxOf } from './shapes.js';

const indexBoxes = (boxes) => {
  const index = new Flatbush(boxes.length);
  boxes.forEach((box) => index.add(...box));
  index.finish();
  return index;
};

/** Its `search(...box)` gives the places in the list of the shapes whose boxes meet that one. */
export const indexShapes = (shapes) => indexBoxes(shapes.map((shape) => boxOf(shape)));

export const indexPoints = (points) => indexBoxes(points.map(({ x, y }) => [x, y, x, y]));
