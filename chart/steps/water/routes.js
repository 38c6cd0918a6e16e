import FlatQueue from 'flatqueue';
import { CELL_COUNT, cellAt, columnOf, gridPoint, nearestCell, NEIGHBOURS, rowOf } from './grid.js';
import { gapM, toPoint } from './points.js';

const BLOCK_CELLS = 8;

// The coast is simplified, so a creek, basin or lagoon may be missing from it or sealed off.
const PLACE_SNAP_M = 450;
const SPOT_SNAP_M = 1000;

const blockOf = (cell) =>
  Math.floor(rowOf(cell) / BLOCK_CELLS) * 2 ** 16 + Math.floor(columnOf(cell) / BLOCK_CELLS);

/**
 * One node for each connected pool of water in each 160 m block. That keeps the graph small while
 * a creek stays open and a causeway stays shut. Node 0 stands for no water.
 */
const buildGraph = (sea) => {
  const nodeOf = new Int32Array(CELL_COUNT);
  const nodes = [{ links: [] }];

  const addPool = (first) => {
    const id = nodes.length;
    const block = blockOf(first);
    const links = [];
    const pool = [first];
    let [columns, rows] = [0, 0];
    nodeOf[first] = id;
    for (const cell of pool) {
      columns += columnOf(cell) + 0.5;
      rows += rowOf(cell) + 0.5;
      for (const step of NEIGHBOURS) {
        const other = nodeOf[cell + step];
        if (other === 0 && sea.isWater(cell + step) && blockOf(cell + step) === block) {
          nodeOf[cell + step] = id;
          pool.push(cell + step);
        } else if (other !== 0 && other !== id && !links.includes(other)) {
          links.push(other);
          nodes[other].links.push(id);
        }
      }
    }
    nodes.push({ point: gridPoint(columns / pool.length, rows / pool.length), links });
  };

  for (let cell = 0; cell < CELL_COUNT; cell++) {
    if (sea.isWater(cell) && nodeOf[cell] === 0) addPool(cell);
  }
  return { nodeOf, nodes };
};

/** The first node is the south-westernmost water, which is in the Gulf. */
const joinedToGulf = (nodes) => {
  const joined = new Set([1]);
  for (const id of joined) nodes[id].links.forEach((other) => joined.add(other));
  return joined;
};

/**
 * Distances by water to `places`, each with `lat` and `lon`. One with an `outlet` joins the water
 * there, and not at the water nearest to it.
 *
 * @returns {(from: object, limitM: number, wantsWater?: (point: object) => boolean) =>
 *   Iterable<{ place?: object, distanceM: number }>} the places that a point reaches, and any water
 *   that is wanted, nearest first
 */
export const createRoutes = (sea, places) => {
  const { nodeOf, nodes } = buildGraph(sea);
  const tidal = joinedToGulf(nodes);
  const nodeNear = (point, withinM) =>
    nodeOf[nearestCell(cellAt(point), withinM, (cell) => tidal.has(nodeOf[cell]))];

  // A place is a dead end that hangs off the water.
  for (const place of places) {
    nodes[nodeNear(toPoint(place.outlet ?? place), PLACE_SNAP_M)]?.links.push(nodes.length);
    nodes.push({ point: toPoint(place), links: [], place });
  }
  const bestM = new Float64Array(nodes.length);

  return function* placesFrom(from, limitM, wantsWater) {
    const start = nodeNear(from, SPOT_SNAP_M);
    if (start === undefined) return;
    const queue = new FlatQueue();
    const offer = (id, distanceM) => {
      if (distanceM >= bestM[id]) return;
      bestM[id] = distanceM;
      queue.push(id, distanceM);
    };

    bestM.fill(limitM);
    offer(start, gapM(from, nodes[start].point));
    while (queue.length > 0) {
      const distanceM = queue.peekValue();
      const id = queue.pop();
      if (distanceM > bestM[id]) continue;
      const { point, links, place } = nodes[id];
      if (place ?? wantsWater?.(point)) yield { place, distanceM };
      for (const other of links) offer(other, distanceM + gapM(point, nodes[other].point));
    }
  };
};
