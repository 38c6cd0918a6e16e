import { compassWord } from '@grassline/rules/wording';
import { bearingDeg, gapM, toPoint } from '../water/points.js';

export const UNNAMED = 'Unnamed flat';

const FARTHEST_LANDMARK_M = 4000;

// How much farther away each kind of landmark counts: anglers name a flat for a key or a point first.
const HANDICAP_M = { key: 0, shore: 0, island: 0, town: 100, mouth: 300, bay: 400, pass: 600 };
const OUT_OF_SIGHT_M = 900;
const DIRECTION_M = 450;

// A key's or a town's position is on land, so the view need only reach this close to it.
const INLAND_M = 600;

const landmarkName = ({ name }) => name.replace(/, .*| mouth$/, '');

const namesFor = (sea, flat, middle, landmark) => {
  const point = toPoint(landmark);
  const awayM = gapM(middle, point);
  if (awayM > FARTHEST_LANDMARK_M) return [];
  const isInSight = sea.sightM(middle, bearingDeg(middle, point), awayM) >= awayM - INLAND_M;
  const costM =
    awayM + HANDICAP_M[landmark.shape ?? landmark.kind] + (isInSight ? 0 : OUT_OF_SIGHT_M);
  const direction = compassWord(bearingDeg(point, middle));
  return [
    { flat, name: `${landmarkName(landmark)} flat`, costM },
    { flat, name: `${landmarkName(landmark)} ${direction} flat`, costM: costM + DIRECTION_M },
  ];
};

/**
 * Each nameless flat takes the name of its nearest landmark, and a second one there adds its direction.
 *
 * @param {Map<object, { middle: object }>} fits - by flat
 * @param {object[]} named - places and labels
 */
export const nameFlats = (sea, fits, named) => {
  const landmarks = named.filter(
    ({ shape, kind, name }) => (shape ?? kind) in HANDICAP_M && !(shape && /beach/i.test(name)),
  );
  const choices = [...fits]
    .filter(([flat]) => flat.name === UNNAMED)
    .flatMap(([flat, { middle }]) =>
      landmarks.flatMap((landmark) => namesFor(sea, flat, middle, landmark)),
    );

  const used = new Set(named.map(({ name }) => name));
  const names = new Map();
  for (const { flat, name } of choices.sort((a, b) => a.costM - b.costM)) {
    if (names.has(flat) || used.has(name)) continue;
    names.set(flat, name);
    used.add(name);
  }
  return names;
};
