import { SHAPE_FIGURES } from '../gazetteer/columns.js';
import { isBlank } from '../gazetteer/rows.js';
import { Refusal, unlessRefused } from '../refusal.js';
import { toPoint } from '../water/points.js';
import { alongside, around } from '../water/shapes.js';
import { anchorShapes, anchorStructure } from './anchors.js';
import { createBoard, withoutScraps } from './board.js';
import { isAlwaysClosed } from './closedWaters.js';
import { cutBay, cutPass } from './enclosed.js';
import { cutFlat, flatSeed, OPEN_FLAT_SHAPES, shareFlats } from './flats.js';
import { cutStrip, shareStrips, stripSeeds } from './strips.js';

const withItsFigures = (place) => {
  const missing = SHAPE_FIGURES[place.shape].find((column) => isBlank(place[column]));
  if (missing) throw new Refusal(`A ${place.shape} needs its ${missing}`);
  return place;
};

/**
 * Cuts places out of the sea in three stages, each from the water that the earlier ones left.
 * Outlines gather in `shapes` and reasons in `refusals`, both keyed by place.
 *
 * @param {Map<object, object[]>} closedOutlines - from `cutClosedWaters`
 */
export const createCutter = (sea, closedOutlines) => {
  const shapes = new Map();
  const refusals = new Map();

  const openBoard = () => {
    const board = createBoard(sea);
    closedOutlines.forEach((outline, closed) => isAlwaysClosed(closed) && board.take(outline));
    return board;
  };

  /** The results of `step` for each place of these kinds that it does not refuse. */
  const each = (places, kinds, step) =>
    places
      .filter((place) => kinds.includes(place.shape) && !refusals.has(place))
      .flatMap((place) =>
        unlessRefused(
          () => [step(withItsFigures(place))],
          (why) => {
            refusals.set(place, why);
            return [];
          },
        ),
      );

  const takeInTurn = (board, places, kinds, cut) =>
    each(places, kinds, (place) => {
      const shape = cut(place);
      board.take(shape);
      shapes.set(place, shape);
      return shape;
    });

  const cutStrips = (board, places, kinds) => {
    const strips = shareStrips(
      board,
      each(places, kinds, (place) => stripSeeds(board, place)).flat(),
    );
    return takeInTurn(board, places, kinds, (place) => cutStrip(board, strips.get(place) ?? []));
  };

  const cutAlongLines = (places, kind, widen) => {
    const board = openBoard();
    takeInTurn(board, places, [kind], (place) =>
      withoutScraps(board.freePartOf(widen(place.line.map(toPoint), place.reach_m[0]))),
    );
  };

  const water = openBoard();
  const flatGrounds = (places) =>
    shareFlats(
      water,
      each(places, OPEN_FLAT_SHAPES, (place) => flatSeed(water, place)),
    );

  return {
    water,
    shapes,
    refusals,
    flatGrounds,

    cutNamedWater(places) {
      const smallestFirst = places.toSorted((a, b) => (a.reach_m[0] ?? 0) - (b.reach_m[0] ?? 0));
      // Passes and bays are found as if the banks were not there, so that they run shore to shore.
      const banks = openBoard();
      const bankShapes = cutStrips(banks, places, ['bank']);
      takeInTurn(water, smallestFirst, ['pass'], (place) => cutPass(water, place));
      takeInTurn(water, smallestFirst, ['bay'], (place) =>
        withoutScraps(banks.freePartOf(cutBay(water, place))),
      );
      bankShapes.forEach(water.take);
      cutStrips(water, places, ['mouth', 'shore', 'key']);
    },

    cutFlats(places) {
      const grounds = flatGrounds(places);
      takeInTurn(water, places, OPEN_FLAT_SHAPES, (place) =>
        cutFlat(water, grounds.get(place), place),
      );
    },

    /**
     * Structures stand in other spots' water, so they give way only to their own kind.
     *
     * @returns {Map<object, { anchor: object, geometry: object, shape?: object[] }>} every place cut
     */
    cutStructures(places) {
      cutAlongLines(places, 'span', alongside);
      cutAlongLines(places, 'reef', around);
      const standing = each(places, ['line', 'point'], (place) => [
        place,
        anchorStructure(sea, place),
      ]);
      return new Map([...anchorShapes(shapes), ...standing]);
    },
  };
};
