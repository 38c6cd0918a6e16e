/** A box is `[left, top, right, bottom]`, in metres on the drawing plane or points on screen. */

export const boxAround = ({ x, y }, halfWidth, halfHeight = halfWidth) => [
  x - halfWidth,
  y - halfHeight,
  x + halfWidth,
  y + halfHeight,
];

export const boxesOverlap = (a, b) => a[0] < b[2] && a[2] > b[0] && a[1] < b[3] && a[3] > b[1];

/** @param {{ box: number[] }[]} things */
export const touchesAny = (things, box) => things.some((thing) => boxesOverlap(thing.box, box));

export const boxHolds = (box, { x, y }) => x >= box[0] && x <= box[2] && y >= box[1] && y <= box[3];

export const boxSurrounds = (outer, inner) =>
  inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3];

export const middleOfBox = (box) => ({ x: (box[0] + box[2]) / 2, y: (box[1] + box[3]) / 2 });

export const joinBoxes = (boxes) =>
  [Math.min, Math.min, Math.max, Math.max].map((pick, side) =>
    pick(...boxes.map((box) => box[side])),
  );

/** The same middle, with room around it: `factor` times the size, and at least `leastSpan`. */
export const loosenBox = (box, factor, leastSpan) =>
  boxAround(
    middleOfBox(box),
    Math.max((box[2] - box[0]) * factor, leastSpan) / 2,
    Math.max((box[3] - box[1]) * factor, leastSpan) / 2,
  );

/** Names the square of a grid that holds a point. The grid is fixed to the plane, not the screen. */
export const cellOf = ({ x, y }, cellM) => Math.floor(x / cellM) * 1e5 + Math.floor(y / cellM);
