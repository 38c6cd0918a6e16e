import { detailLevelAt } from '@grassline/chart/drawing.js';
import { boxAround, boxesOverlap, boxHolds, cellOf, touchesAny } from './boxes.js';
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

/** A number's pill, which stands on a tail above its spot, or `hangs` below it. */
export const PIN = { widthPt: 36, heightPt: 24, tailPt: 7 };

// A pill may graze the symbol on its own spot.
const PIN_GRAZE_PT = 3;
const PT2_PER_PIN = 36_000;
const OYSTER_CELL_PT = 14;
const OYSTER_OUTLINE_REACH_M_PER_PT = 12;

const pinBox = ({ x, y, hangs }) => {
  const awayPt = PIN.tailPt + PIN.heightPt / 2;
  return boxAround(
    { x, y: y + (hangs ? awayPt : -awayPt) },
    PIN.widthPt / 2,
    PIN.heightPt / 2 - PIN_GRAZE_PT,
  );
};

const tilesIn = (tileSet, { box, level }) =>
  tileSet[level].filter((tile) => boxesOverlap(tile.box, box));

const joinedTilesIn = (tileSet, frame) =>
  tilesIn(tileSet, frame)
    .map(({ d }) => d)
    .join('');

/** A pattern has no sharp edge, so half the usual detail is enough. */
const planGrass = (tileSet, { box, camera }) =>
  tileSet ? joinedTilesIn(tileSet, { box, level: detailLevelAt(2 * camera.mPerPt) }) : '';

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

const planClosedWater = (closedWaters, { box, camera }) =>
  closedWaters
    .map((feature) => outlineOf(feature))
    .filter((outline) => boxesOverlap(outline.box, box))
    .map((outline) => outline.pathAt(camera.mPerPt))
    .join('');

const controlsOver = ({ width, height }, { top, bottom, corner }) =>
  [
    top > 0 && [0, 0, width, top],
    bottom > 0 && [0, height - bottom, width, height],
    corner && [width - corner.width, top, width, top + corner.height],
  ]
    .filter(Boolean)
    .map((box) => ({ box }));

/** Where each figure's number could go in full view, off the `obstacles` and if it can the marks. */
const planPinSites = (figures, { camera, size }, obstacles, marks) => {
  const [sidePt, endPt] = [PIN.widthPt / 2 + 2, PIN.heightPt + PIN.tailPt];
  const onScreen = [sidePt, endPt, size.width - sidePt, size.height - endPt];
  return figures.flatMap((figure) => {
    const { x, y } = toScreen(camera, size, figure.anchor);
    if (!boxHolds(onScreen, { x, y })) return [];
    const sites = [false, true]
      .map((hangs) => ({ figure, x, y, hangs, box: pinBox({ x, y, hangs }) }))
      .filter(({ box }) => !touchesAny(obstacles, box))
      .map((site) => ({ ...site, isClear: !touchesAny(marks, site.box) }));
    return sites.find(({ isClear }) => isClear) ?? sites.slice(0, 1);
  });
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
  const lettering = planLettering(content, figures, frame);
  const covered = controlsOver(size, insets);
  const labels = lettering.labels.filter(({ box }) => !touchesAny(covered, box));
  const openPt2 = size.width * (size.height - insets.top - insets.bottom);
  return {
    ...frame,
    spots,
    figures,
    marks: lettering.marks,
    labels,
    pinSites: planPinSites(figures, frame, [...covered, ...labels], lettering.marks),
    pinCount: clamp(Math.round(openPt2 / PT2_PER_PIN), 3, 10),
    outerFringe: tilesIn(coast.outerFringe, frame),
    innerFringe: tilesIn(coast.innerFringe, frame),
    land: tilesIn(coast.land, frame),
    continuousGrass: planGrass(seagrass?.continuousGrass, frame),
    patchyGrass: planGrass(seagrass?.patchyGrass, frame),
    oysters: oysters ? planOysters(oysters, frame) : '',
    closedWater: planClosedWater(closedWaters, frame),
  };
};
