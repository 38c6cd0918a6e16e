import { regionAt } from '@grassline/rules/regions';
import { describeRow } from '../gazetteer/rows.js';
import { Refusal, unlessRefused } from '../refusal.js';
import { pointGeometry, toPoint } from '../water/points.js';
import { alongside, areaM2, around, merge, piecesOf, toGeometry } from '../water/shapes.js';
import { createBoard } from './board.js';
import { cutBay, withPockets } from './enclosed.js';
import { smallIslandAt } from './strips.js';

const LARGEST_BASIN_M2 = 1e6;
const LONGEST_BASIN_M = 3000;
const SCRAP_M2 = 1500;

// A zone drawn across the mouth of a basin closes all the water behind it.
const withBasins = (board, zone) =>
  withPockets(board, board.freePartOf(zone), LARGEST_BASIN_M2, LONGEST_BASIN_M);

const cornersOf = ({ line }) => {
  if (!line) throw new Refusal('It needs its line');
  return line.map(toPoint);
};

const reachOf = ({ reach_m: [reachM] }) => {
  if (!reachM) throw new Refusal('It needs its reach_m');
  return reachM;
};

const OUTLINES = {
  area: (board, water) => withBasins(board, merge([[cornersOf(water)]])),
  band: (board, water) => withBasins(board, alongside(cornersOf(water), reachOf(water))),
  key: (board, water) =>
    board.freePartOf(around(smallIslandAt(board.sea, water)[0], reachOf(water))),
  bay: (board, water) => cutBay(board, { ...water, reach_m: [reachOf(water)] }),
};

const outlineOf = (board, water) => {
  const pieces = piecesOf(OUTLINES[water.shape](board, water)).filter(
    (piece) => areaM2(piece) > SCRAP_M2,
  );
  if (pieces.length === 0) throw new Refusal('It holds no water');
  return pieces.flat();
};

/** The outline of each closed water that has one. */
export const cutClosedWaters = (sea, closedWaters) => {
  const board = createBoard(sea);
  const refuse = (water) => (why) => {
    throw new Refusal(`Cannot cut ${describeRow(water)}: ${why}`);
  };
  return new Map(
    closedWaters
      .filter(({ shape }) => shape !== 'point')
      .map((water) => [water, unlessRefused(() => outlineOf(board, water), refuse(water))]),
  );
};

export const isAlwaysClosed = ({ rule, from }) => rule === 'no_entry' && from === null;

const dayText = (day) =>
  new Date(`2000-${day}T00:00Z`).toLocaleDateString('en-US', {
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });

const seasonText = ({ from, to }) => from && `${dayText(from)} to ${dayText(to)}`;

const PROHIBITIONS = {
  no_entry: 'no entry',
  no_entry_where_posted: 'keep out of the posted area',
  no_stopping: 'no stopping or anchoring',
  no_landing: 'no landing on its islands',
};

/** What a spot in or beside this closed water tells an angler. */
export const cautionFor = (water) =>
  `${water.name}: ${PROHIBITIONS[water.rule]}, ${seasonText(water) ?? 'all year'}.`;

export const closedWaterFeature = (water, outline) => {
  const { id, name, rule, summary, citation, lat, lon } = water;
  const season = seasonText(water) ?? 'All year';
  return {
    type: 'Feature',
    properties: { id, name, region: regionAt(water), rule, summary, season, citation, lat, lon },
    geometry: outline ? toGeometry(outline) : pointGeometry(water),
  };
};
