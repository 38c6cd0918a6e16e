import { isStructure } from '@grassline/rules/spots';
import { boxesOverlap, cellOf } from './boxes.js';

/**
 * @typedef {object} Figure - one thing that is coloured by score: a spot's outline, or a marker
 *   that stands for all the small spots in one cell and takes the best score among them
 * @property {number[]} members - indexes into the spot set's entries
 * @property {{ x: number, y: number }} anchor
 * @property {string} d
 * @property {boolean} isMarker
 * @property {boolean} isRaised - drawn over the rest: a structure or walkable bank may lie on a flat
 */

// These two bound the work of an hour step, however many spots are in view.
export const MOST_OUTLINES = 450;
export const MOST_MARKERS = 250;

const LEAST_CELL_PT = 10;
const CELL_GROWTH = 1.4;

const isBuilt = ({ spot }) => isStructure(spot);

/** Markers grow as the chart empties, whether by zooming in or by a filter. */
const markerRadiusPt = (spotsInView) => {
  if (spotsInView > 320) return 2.5;
  return spotsInView > 130 ? 3.5 : 5;
};

const radiusOf = (entry, radiusM) => Math.round(isBuilt(entry) ? radiusM : 0.6 * radiusM);

// Both run anticlockwise like the outlines, or they would cut holes where they overlap one.
const squareAt = (x, y, r) => `M${x - r} ${y - r}v${2 * r}h${2 * r}v${-2 * r}z`;
const discAt = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0z`;

const gatherIntoCells = (entries, cellM) => {
  const cells = new Map();
  for (const entry of entries) {
    const cell = cellOf(entry.outline.anchor, cellM);
    if (cells.has(cell)) cells.get(cell).push(entry);
    else cells.set(cell, [entry]);
  }
  return cells.size <= MOST_MARKERS
    ? [...cells.values()]
    : gatherIntoCells(entries, cellM * CELL_GROWTH);
};

const markerFigure = (entries, radiusM) => {
  const leader = entries.find(isBuilt) ?? entries[0];
  const { anchor } = leader.outline;
  const draw = isBuilt(leader) ? squareAt : discAt;
  return {
    members: entries.map(({ index }) => index),
    anchor,
    d: draw(Math.round(anchor.x), Math.round(anchor.y), radiusOf(leader, radiusM)),
    isMarker: true,
    isRaised: isBuilt(leader),
  };
};

const outlineFigure = (entry, { camera, isClose }) => ({
  members: [entry.index],
  anchor: entry.outline.anchor,
  d: entry.outline.pathAt(camera.mPerPt),
  isMarker: false,
  isRaised: isBuilt(entry) || (isClose && entry.spot.shore_access),
});

/** @returns {Figure[]} every spot within `box`, each in exactly one figure */
export const planFigures = (spots, frame) => {
  const { mPerPt } = frame.camera;
  const inView = spots.entries.filter(({ outline }) => boxesOverlap(outline.box, frame.box));
  const radiusM = markerRadiusPt(inView.length) * mPerPt;
  const outlined = [];
  const small = [];
  for (const entry of inView) {
    const isLarge = entry.outline.spanM > 2.4 * radiusOf(entry, radiusM);
    (isLarge && outlined.length < MOST_OUTLINES ? outlined : small).push(entry);
  }
  return [
    ...outlined.map((entry) => outlineFigure(entry, frame)),
    ...gatherIntoCells(small, LEAST_CELL_PT * mPerPt).map((cell) => markerFigure(cell, radiusM)),
  ];
};
