import polylabel from 'polylabel';
import { SHAPE_FIGURES } from '../gazetteer/columns.js';
import { Refusal, unlessRefused } from '../gazetteer/refusal.js';
import { isBlank } from '../gazetteer/tables.js';
import { centreOf } from '../water/grid.js';
import {
  alongside,
  around,
  overlap,
  piecesOf,
  toCoordinates,
  toGeometry,
  toPoint,
} from '../water/shapes.js';
import { createBoard, snap, withoutScraps } from './board.js';
import { isAlwaysClosed } from './closedWaters.js';
import { cutBay, cutPass } from './enclosed.js';
import { cutFlat, flatSeeds, shareFlats } from './flats.js';
import { cutStrip, shareStrips, stripSeeds } from './strips.js';

const ANCHOR_PRECISION = 2;
const ANCHOR_NEAR_M = 300;
const ROOMY_SHARE = 0.7;

// A pier's recorded position is often its landward end.
const PIER_SNAP_M = 200;

const poleOf = (shape) => {
  const [piece] = piecesOf(shape);
  return (
    piece &&
    polylabel(
      piece.map((ring) => ring.map(({ x, y }) => [x, y])),
      ANCHOR_PRECISION,
    )
  );
};

/** The roomiest water in a shape. A strip is as roomy all along, so its own position decides. */
const anchorIn = (shape, place) => {
  const pole = poleOf(shape);
  const nearPole = poleOf(overlap(shape, around([toPoint(place)], ANCHOR_NEAR_M)));
  const [x, y] = (nearPole?.distance >= ROOMY_SHARE * pole.distance ? nearPole : pole).map(
    Math.round,
  );
  return { x, y };
};

const withItsFigures = (place) => {
  const missing = SHAPE_FIGURES[place.shape].find((column) => isBlank(place[column]));
  if (missing) throw new Refusal(`A ${place.shape} needs its ${missing}`);
  return place;
};

const cutAlong = (widen) => (board, place) =>
  withoutScraps(board.freePartOf(widen(place.line.map(toPoint), place.reach_m[0])));

const drawStructure = (sea, place) => {
  const anchor = centreOf(snap(place, 'water', sea.isWater, PIER_SNAP_M));
  const geometry =
    place.shape === 'point'
      ? { type: 'Point', coordinates: toCoordinates(anchor) }
      : { type: 'LineString', coordinates: place.line.map(toPoint).map(toCoordinates) };
  return { anchor, geometry };
};

/**
 * Cuts places out of the sea in stages, each from the water that the earlier ones left. The
 * results gather in `cuts` and `refusals`, both keyed by place.
 *
 * @param {Map<object, object[]>} closedOutlines - from `cutClosedWaters`
 */
export const createCutter = (sea, closedOutlines) => {
  const cuts = new Map();
  const refusals = new Map();

  const openBoard = () => {
    const board = createBoard(sea);
    closedOutlines.forEach((outline, water) => isAlwaysClosed(water) && board.take(outline));
    return board;
  };

  /** Runs `step` on each place of these shapes, and notes those that it refuses. */
  const each = (places, shapes, step) =>
    places
      .filter((place) => shapes.includes(place.shape) && !refusals.has(place))
      .flatMap((place) => {
        const result = unlessRefused(
          () => step(withItsFigures(place)),
          (why) => refusals.set(place, why),
        );
        return refusals.has(place) ? [] : result;
      });

  const inTurn = (board, places, shapes, cut) =>
    each(places, shapes, (place) => {
      const shape = cut(board, place);
      board.take(shape);
      cuts.set(place, { shape, anchor: anchorIn(shape, place), geometry: toGeometry(shape) });
    });

  const board = openBoard();
  const share = (places, shapes, seedsOf, shareOut) =>
    shareOut(
      board,
      each(places, shapes, (place) => seedsOf(board, place)),
    );
  const cutStrips = (places, shapes) => {
    const strips = share(places, shapes, stripSeeds, shareStrips);
    inTurn(board, places, shapes, (_, place) => cutStrip(board, strips.get(place) ?? []));
  };
  const flatGrounds = (places) => share(places, ['grass', 'shoal'], flatSeeds, shareFlats);

  return {
    board,
    cuts,
    refusals,
    flatGrounds,

    cutNamedWater(places) {
      const smallestFirst = places.toSorted((a, b) => (a.reach_m[0] ?? 0) - (b.reach_m[0] ?? 0));
      // A bank lies over the edge of a pass, so that the pass still runs from shore to shore.
      const banks = openBoard();
      const strips = shareStrips(
        banks,
        each(places, ['bank'], (place) => stripSeeds(banks, place)),
      );
      inTurn(banks, places, ['bank'], (_, place) => cutStrip(banks, strips.get(place) ?? []));
      inTurn(board, smallestFirst, ['pass'], cutPass);
      inTurn(board, smallestFirst, ['bay'], (_, place) =>
        withoutScraps(banks.freePartOf(cutBay(board, place))),
      );
      each(places, ['bank'], (place) => board.take(cuts.get(place).shape));
      cutStrips(places, ['mouth', 'shore', 'key']);
    },

    cutFlats(places, grounds = flatGrounds(places)) {
      inTurn(board, places, ['grass', 'shoal'], (_, place) =>
        cutFlat(board, grounds.get(place), place),
      );
    },

    /** Structures stand in other spots' water, so they give way only to their own kind. */
    cutStructures(places) {
      inTurn(openBoard(), places, ['span'], cutAlong(alongside));
      inTurn(openBoard(), places, ['reef'], cutAlong(around));
      each(places, ['line', 'point'], (place) => {
        cuts.set(place, drawStructure(sea, place));
      });
    },
  };
};
