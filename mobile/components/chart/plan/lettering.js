import { project } from '@grassline/chart/drawing.js';
import { boxAround, boxHolds, joinBoxes, touchesAny } from './boxes.js';
import { boxInView, toScreen } from './camera.js';

/** `emWidth` is a generous mean width of a letter, since SVG text cannot be measured in advance. */
export const LETTERING = {
  water: { sizePt: 13, spacingPt: 0.3, emWidth: 0.52 },
  town: { sizePt: 11, spacingPt: 0.8, emWidth: 0.64 },
  island: { sizePt: 12, spacingPt: 0, emWidth: 0.52 },
  spot: { sizePt: 12, spacingPt: 0, emWidth: 0.53 },
};

export const LINE_HEIGHT_EM = 1.15;
export const MARK_RADIUS_PT = 9;

const LABEL_PADDING_PT = 3;
const LONGEST_LINE = 17;
const SPOTS_WORTH_NO_MOVE = 2;
const MOST_SPOT_NAMES = 36;
const MOST_TRIED_SPOT_NAMES = 150;

// How far out each kind is still shown.
const RANK_REACH_M_PER_PT = { 1: Infinity, 2: 100, 3: 45 };
const SPOT_NAME_REACH_M_PER_PT = 22;
const CLOSED_MARK_REACH_M_PER_PT = 60;
const PACKED_MARKS_REACH_M_PER_PT = 60;
const SIDESTEP_REACH_M_PER_PT = 6;

const ALWAYS_SHOWN_MARKS = ['home', 'me'];

// Where a name may stand, in its own half-widths and half-heights from its point. A spot's name
// keeps off the point and the space above it, where the spot's marker and number go.
const PLACE_STANCES = [
  [0, 0],
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
];
const SPOT_STANCES = [
  [0, 1],
  [1, 0],
  [-1, 0],
];
const TEXT_ANCHORS = ['end', 'middle', 'start'];
const STANCE_GAPS_PT = [4, MARK_RADIUS_PT + 1];

/** Breaks a long name at the space nearest its middle. */
const toLines = (text) => {
  const offCentre = (at) => Math.abs(at - text.length / 2);
  const [at] = [...text.matchAll(/ /g)]
    .map(({ index }) => index)
    .sort((a, b) => offCentre(a) - offCentre(b));
  return text.length <= LONGEST_LINE || !at ? [text] : [text.slice(0, at), text.slice(at + 1)];
};

const waysToWrite = (name, kind, point) => {
  const { sizePt, spacingPt, emWidth } = LETTERING[kind];
  const lines = toLines(kind === 'town' ? name.toUpperCase() : name);
  const letters = Math.max(...lines.map((line) => line.length));
  const halfWidth = (letters * (sizePt * emWidth + spacingPt)) / 2 + LABEL_PADDING_PT;
  const halfHeight = (lines.length * sizePt * LINE_HEIGHT_EM) / 2 + LABEL_PADDING_PT;
  return STANCE_GAPS_PT.flatMap((gapPt) =>
    (kind === 'spot' ? SPOT_STANCES : PLACE_STANCES).map(([across, down]) => {
      const x = Math.round(point.x + across * (halfWidth + gapPt));
      const y = Math.round(point.y + down * (halfHeight + gapPt));
      const box = boxAround({ x, y }, halfWidth, halfHeight);
      // A name beside its point is set from the near end, so that spare width falls on the far one.
      const fromX = x - Math.round(across * (halfWidth - LABEL_PADDING_PT));
      return { name, kind, lines, x: fromX, y, anchor: TEXT_ANCHORS[across + 1], box };
    }),
  );
};

/** Of the ways that hide about the fewest spots, the first. */
const leastInTheWay = (ways, spotPoints) => {
  const reach = joinBoxes(ways.map(({ box }) => box));
  const near = spotPoints.filter((point) => boxHolds(reach, point));
  const hidden = ways.map(({ box }) => near.filter((point) => boxHolds(box, point)).length);
  return ways.find((_, i) => hidden[i] <= Math.min(...hidden) + SPOTS_WORTH_NO_MOVE);
};

/** A sheet on which whatever comes first keeps its place, and what would touch it is left out. */
const createSheet = ({ camera, size, box }, figures) => {
  const spotPoints = figures.map(({ anchor }) => toScreen(camera, size, anchor));
  const marks = [];
  const labels = [];
  const isFree = (area) => !touchesAny(labels, area) && !touchesAny(marks, area);
  // Half a name can read as another place: the Gulf would be "Mexico".
  const isCutOff = ([left, , right]) => [0, size.width].some((x) => left < x && x < right);
  const markRoomPt = MARK_RADIUS_PT * (camera.mPerPt > PACKED_MARKS_REACH_M_PER_PT ? 3 : 1);

  const addMark = ({ kind, place }) => {
    const anchor = project(place);
    if (!boxHolds(box, anchor)) return;
    if (kind === 'closed' && camera.mPerPt > CLOSED_MARK_REACH_M_PER_PT) return;
    const { x, y } = toScreen(camera, size, anchor);
    // Close in, a symbol steps aside, so that a station on a ramp's dock can still be tapped.
    const steps = camera.mPerPt > SIDESTEP_REACH_M_PER_PT ? [0] : [0, 1, -1];
    const point = steps
      .map((step) => ({ x: Math.round(x + step * (2 * MARK_RADIUS_PT + 2)), y: Math.round(y) }))
      .find(
        (at) =>
          ALWAYS_SHOWN_MARKS.includes(kind) ||
          (isFree(boxAround(at, MARK_RADIUS_PT)) && !touchesAny(marks, boxAround(at, markRoomPt))),
      );
    if (point) marks.push({ kind, place, ...point, box: boxAround(point, MARK_RADIUS_PT) });
  };

  const addLabel = (name, kind, anchor) => {
    if (!boxHolds(box, anchor) || labels.some((label) => label.name === name)) return;
    const ways = waysToWrite(name, kind, toScreen(camera, size, anchor)).filter((way) =>
      isFree(way.box),
    );
    const way = ways.length > 0 && leastInTheWay(ways, spotPoints);
    if (way && !isCutOff(way.box)) labels.push(way);
  };

  return { marks, labels, addMark, addLabel };
};

/**
 * Places symbols and names so that none collide: the angler's own, the chief place names,
 * the layers' symbols, lesser names, and close in the names of spots.
 *
 * @param {{ places: object[], marks: { kind: string, place: object }[], spots: object }} content
 * @param {import('./figures.js').Figure[]} figures
 */
export const planLettering = ({ places, marks, spots }, figures, frame) => {
  const { addMark, addLabel, ...sheet } = createSheet(frame, figures);
  const { mPerPt } = frame.camera;
  const isOwn = ({ kind }) => kind === 'home' || kind === 'catch';
  const addPlaces = (rank) =>
    places
      .filter((place) => place.rank === rank && mPerPt <= RANK_REACH_M_PER_PT[rank])
      .forEach((place) => addLabel(place.name, place.kind, project(place)));

  marks.filter(isOwn).forEach(addMark);
  addPlaces(1);
  marks.filter((mark) => !isOwn(mark)).forEach(addMark);
  [2, 3].forEach(addPlaces);

  if (mPerPt > SPOT_NAME_REACH_M_PER_PT) return sheet;

  const mostLabels = sheet.labels.length + MOST_SPOT_NAMES;
  const onScreen = boxInView(frame.camera, frame.size, 0);
  const named = figures.filter(({ anchor }) => boxHolds(onScreen, anchor));
  for (const { members, anchor } of named.slice(0, MOST_TRIED_SPOT_NAMES)) {
    if (sheet.labels.length < mostLabels)
      addLabel(spots.entries[members[0]].spot.name, 'spot', anchor);
  }
  return sheet;
};
