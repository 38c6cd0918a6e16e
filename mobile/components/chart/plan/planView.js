import { detailLevelAt } from '@grassline/chart/drawing.js';
import { boxAround, boxesOverlap, boxHolds, cellOf } from './boxes.js';
import { boxInView, clamp, isClose, toScreen } from './camera.js';
import { planFigures } from './figures.js';
import { planLettering } from './lettering.js';
import { outlineOf } from './outlines.js';

/**
 * @typedef {object} ChartContent - everything on a chart that does not change with the hour
 * @property {object} coast - a tile set each for `land`, `innerFringe` and `outerFringe`
 * @property {object[]} places - the names of waters, towns and islands
 * @property {object[]} closedWaters - GeoJSON features
 * @property {ReturnType<import('./spotSet.js').createSpotSet>} spots
 * @property {{ kind: string, place: { lat: number, lon: number } }[]} marks - symbols, foremost first
 * @property {{ continuousGrass: object, patchyGrass: object } | null} [seagrass]
 * @property {{ oysterBeds: object, oysterMarks: number[][] } | null} [oysters]
 */

/**
 * @typedef {object} Insets - what the screen's controls cover, in points
 * @property {number} top
 * @property {number} bottom
 * @property {{ width: number, height: number }} [corner] - on the right, just under `top`
 */
export const NO_INSETS = { top: 0, bottom: 0 };

/** A number's pill, which stands on a tail above its spot. */
export const PIN = { widthPt: 36, heightPt: 24, tailPt: 7 };

const PT2_PER_PIN = 36_000;
const OYSTER_CELL_PT = 14;
const OYSTER_OUTLINE_REACH_M_PER_PT = 12;

export const pinBox = ({ x, y }) =>
  boxAround({ x, y: y - PIN.tailPt - PIN.heightPt / 2 - 3 }, PIN.widthPt / 2, PIN.heightPt / 2);

const tilesIn = (tileSet, { box, level }) =>
  tileSet[level].filter((tile) => boxesOverlap(tile.box, box));

const joinedTilesIn = (tileSet, frame) =>
  tilesIn(tileSet, frame)
    .map(({ d }) => d)
    .join('');

const diamondAt = (x, y, r) => `M${x - r} ${y}l${r} ${r} ${r} ${-r} ${-r} ${-r}z`;

/** Surveyed outlines when close enough to see them, and otherwise diamonds sized by acres. */
const planOysters = ({ oysterBeds, oysterMarks }, frame) => {
  const { mPerPt } = frame.camera;
  const beds = mPerPt <= OYSTER_OUTLINE_REACH_M_PER_PT ? joinedTilesIn(oysterBeds, frame) : '';
  if (beds !== '') return beds;

  const diamonds = new Map();
  for (const [x, y, acres] of oysterMarks) {
    const cell = cellOf({ x, y }, OYSTER_CELL_PT * mPerPt);
    if (!boxHolds(frame.box, { x, y }) || diamonds.has(cell)) continue;
    const radiusPt = clamp(3 + Math.sqrt(acres), 3.5, 6.5) * (frame.isClose ? 1 : 0.6);
    diamonds.set(cell, diamondAt(x, y, Math.round(radiusPt * mPerPt)));
  }
  return [...diamonds.values()].join('');
};

const planClosedWater = (closedWaters, { box, level }) =>
  closedWaters
    .map(outlineOf)
    .filter((outline) => boxesOverlap(outline.box, box))
    .map((outline) => outline.pathAt(level))
    .join('');

const coveredBoxes = ({ width, height }, { top, bottom, corner }) =>
  [
    top > 0 && [0, 0, width, top],
    bottom > 0 && [0, height - bottom, width, height],
    corner && [width - corner.width, top, width, top + corner.height],
  ].filter(Boolean);

/** Where a number could stand in full view. */
const planPinSites = (figures, { camera, size }, { isFree, isUncovered }) => {
  const sidePt = PIN.widthPt / 2 + 2;
  const onScreen = [sidePt, PIN.heightPt + PIN.tailPt, size.width - sidePt, size.height];
  return figures
    .map((figure) => ({ figure, ...toScreen(camera, size, figure.anchor) }))
    .filter((site) => boxHolds(onScreen, site))
    .filter((site) => isUncovered(pinBox(site)) && isUncovered(boxAround(site, 1)))
    .map((site) => ({ ...site, isClear: isFree(pinBox(site)) }));
};

/**
 * Works out everything that a camera shows, once for each place the chart comes to rest. Paths are
 * in metres on the drawing plane; symbols, names and pins are in points on the screen.
 *
 * @param {ChartContent} content
 * @param {{ camera: object, size: object, marginPt?: number, insets?: Insets }} viewpoint
 */
export const planView = (content, { camera, size, marginPt = 0, insets = NO_INSETS }) => {
  const { coast, spots, seagrass, oysters, closedWaters } = content;
  const frame = {
    camera,
    size,
    marginPt,
    box: boxInView(camera, size, marginPt),
    level: detailLevelAt(camera.mPerPt),
    isClose: isClose(camera),
  };
  const figures = planFigures(spots, frame);
  const { marks, labels, isFree } = planLettering(content, figures, frame);
  const covered = coveredBoxes(size, insets);
  const isUncovered = (box) => !covered.some((control) => boxesOverlap(control, box));
  const openPt2 = size.width * (size.height - insets.top - insets.bottom);
  return {
    ...frame,
    spots,
    figures,
    marks,
    labels: labels.filter((label) => isUncovered(label.box)),
    pinSites: planPinSites(figures, frame, { isFree, isUncovered }),
    pinCount: clamp(Math.round(openPt2 / PT2_PER_PIN), 3, 10),
    outerFringe: tilesIn(coast.outerFringe, frame),
    innerFringe: tilesIn(coast.innerFringe, frame),
    land: tilesIn(coast.land, frame),
    continuousGrass: seagrass ? joinedTilesIn(seagrass.continuousGrass, frame) : '',
    patchyGrass: seagrass ? joinedTilesIn(seagrass.patchyGrass, frame) : '',
    oysters: oysters ? planOysters(oysters, frame) : '',
    closedWater: planClosedWater(closedWaters, frame),
  };
};
