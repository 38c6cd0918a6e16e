import { range } from 'es-toolkit/math/range';
import { disc } from './fish/marks.js';

/**
 * Each badge's emblem, inside a circle of radius 40 in the middle of a 100 × 100 box. Its layers
 * name inks and not colours, so that a locked badge can be drawn in greys.
 */

const solid = (ink, d, transform) => ({ ink, d, transform });
const line = (ink, width, d, transform) => ({ ink, width, d, transform });
const placed = (x, y, scale = 1, turnDeg = 0) =>
  `translate(${x} ${y}) rotate(${turnDeg}) scale(${scale})`;

const FISH = `M-22,0C-16,-9 -6,-10 -2,-9.5L3,-13 8,-7Q12,-5 15,-2L23,-8 20.5,0 23,8 15,2Q11,5 7,7L5,11 1,8.5C-8,10 -16,8 -22,0Z${disc([-14, -1.5], 1.7)}`;
const PIN = `M0,0C-3,-5 -8,-9 -8,-14a8,8 0 0 1 16,0C8,-9 3,-5 0,0Z${disc([0, -14], 3)}`;
const SPARKLE = 'M0,-6Q1,-1 6,0 1,1 0,6 -1,1 -6,0 -1,-1 0,-6Z';
const HEXAGON = 'M0,-10 8.7,-5 8.7,5 0,10 -8.7,5 -8.7,-5Z';
const ARROW = 'M0,8V-8M-6,-2 0,-8 6,-2';
const RIPPLE = 'q2,-3 4,0t4,0t4,0t4,0';
const HALF_MOON = 'M0,-11a11,11 0 0 1 0,22Z';
const WATER = solid('deep', `M12.4,64q4.7,-4 9.4,0${'t9.4,0'.repeat(7)}A40,40 0 0 1 12.4,64Z`);

const inks = (ground, deep, accent = '#FFD25E') => ({ ground, deep, accent, light: '#FFFFFF' });
const SEA = inks('#0B8AC9', '#03507F');
const GRASS = inks('#2E9A5C', '#12603A');
const LAGOON = inks('#12A0A6', '#08626E');
const COPPER = inks('#D2642A', '#8A3510', '#FFE08F');
const NIGHT = inks('#31407F', '#171F4A');
const PLUM = inks('#8152B0', '#4B2A73');

export const LOCKED_INKS = {
  light: { ground: '#C3CCD6', deep: '#9AA7B5', accent: '#EDF1F5', light: '#FFFFFF' },
  dark: { ground: '#3A4A5B', deep: '#293746', accent: '#75879A', light: '#93A3B4' },
};

export const BADGE_EMBLEMS = {
  first_catch: {
    inks: SEA,
    layers: [
      WATER,
      line('light', 4.5, `${disc([58, 24], 4.5)}M58,29V60a12,12 0 0 1 -24,0V47l8,9`),
      solid('accent', SPARKLE, placed(35, 31, 1.3)),
      solid('accent', SPARKLE, placed(73, 44, 0.9)),
    ],
  },
  five_spots: {
    inks: GRASS,
    layers: [
      WATER,
      ...[
        [23, 58],
        [35, 41],
        [65, 41],
        [77, 58],
      ].map(([x, y]) => solid('light', PIN, placed(x, y, 0.8))),
      solid('accent', PIN, placed(50, 72, 1.45)),
    ],
  },
  slam: {
    inks: { ...NIGHT, ground: '#0A5C8F', deep: '#D9A21B', accent: '#F39A54' },
    layers: [
      solid('light', FISH, placed(52, 30, 0.82)),
      line('ground', 1.4, 'M44,30H66'),
      solid('accent', FISH, placed(47, 51, 1.05)),
      solid('ground', disc([58, 49.5], 1.8)),
      solid('light', FISH, placed(52, 72, 0.82)),
      solid(
        'ground',
        [
          [46, 69],
          [50, 72],
          [53, 68],
          [57, 71],
        ]
          .map((at) => disc(at, 1))
          .join(''),
      ),
    ],
  },
  home_advantage: {
    inks: LAGOON,
    layers: [
      WATER,
      line('light', 3, 'M37,56V73M50,56V75M63,56V73M28,57H72'),
      solid('light', 'M34,38H66V56H34ZM46,44V56H54V44Z'),
      solid('accent', 'M25,40 50,20 75,40Z'),
    ],
  },
  honey_hole: {
    inks: inks('#D98A12', '#8A4F05', '#FFE08F'),
    layers: [
      ...range(6).map((i) =>
        solid('accent', HEXAGON, `rotate(${i * 60} 50 50) ${placed(78, 50, 0.8)}`),
      ),
      solid('deep', HEXAGON, placed(50, 50, 2.15)),
      solid('light', FISH, placed(50, 50, 0.68)),
    ],
  },
  water_reader: {
    inks: SEA,
    layers: [
      solid('accent', 'M20,36H80V72H56Q50,76 44,72H20Z'),
      solid('light', 'M49,34Q38,26 24,30V66Q38,63 49,70ZM51,34Q62,26 76,30V66Q62,63 51,70Z'),
      line('ground', 2, [40, 48, 56].map((y) => `M28.5,${y}${RIPPLE}`).join('')),
      solid('deep', FISH, placed(63.5, 48, 0.45, 25)),
    ],
  },
  every_tide: {
    inks: LAGOON,
    layers: [
      solid('deep', 'M10,50Q30,20 50,50T90,50A40,40 0 0 1 10,50Z'),
      line('light', 3.5, 'M11,49Q30,20 50,50T89,51'),
      line('accent', 4, ARROW, placed(32, 60)),
      line('accent', 4, ARROW, placed(68, 40, 1, 180)),
    ],
  },
  dawn_patrol: {
    inks: inks('#EE7B45', '#8C2F4B', '#FFE08F'),
    layers: [
      ...range(-2, 3).map((i) => line('light', 3.5, 'M0,-24V-33', placed(50, 58, 1, i * 34))),
      solid('accent', disc([50, 58], 18)),
      WATER,
      line('accent', 2.5, 'M38,72H62M44,79H56'),
    ],
  },
  night_shift: {
    inks: NIGHT,
    layers: [
      WATER,
      solid('accent', 'M46,21A18,18 0 1 0 63,46 15,15 0 0 1 46,21Z'),
      solid('light', SPARKLE, placed(63, 29)),
      solid('light', SPARKLE, placed(76, 46, 0.7)),
      line('accent', 2.5, 'M36,72H56M44,79H58'),
    ],
  },
  feeding_time: {
    inks: COPPER,
    layers: [
      ...range(12).map((i) => line('deep', 2.5, 'M0,-33V-37', placed(50, 50, 1, i * 30))),
      solid('light', FISH, placed(58, 52, 0.98, 8)),
      solid('ground', 'M33,44 44,53 33,55Z'),
      ...[
        [31, 37],
        [25, 50],
        [31, 63],
      ].map(([x, y]) => solid('accent', FISH, placed(x, y, 0.3, 50 - y))),
    ],
  },
  moon_watcher: {
    inks: PLUM,
    layers: [
      solid(
        'deep',
        [
          [50, 72],
          [28, 50],
          [72, 50],
        ]
          .map((at) => disc(at, 11))
          .join(''),
      ),
      line('light', 1.5, disc([50, 72], 10.3)),
      solid('light', HALF_MOON, placed(28, 50)),
      solid('accent', disc([50, 28], 12)),
      solid('light', HALF_MOON, placed(72, 50, 1, 180)),
      solid('light', SPARKLE, placed(50, 50, 0.8)),
    ],
  },
  mixed_bag: {
    inks: PLUM,
    layers: [
      solid('accent', FISH, placed(38, 42, 0.8, 65)),
      solid('light', FISH, placed(59, 40, 0.85, -68)),
      solid('deep', 'M29,48H71L66,79H34Z'),
      line('light', 3.5, 'M28,48H72M30,49 35,78H65L70,49'),
      line('accent', 2.2, `M42,63${RIPPLE}`),
    ],
  },
  let_them_grow: {
    inks: GRASS,
    layers: [
      WATER,
      solid('light', FISH, placed(55, 51, 1.1, -48)),
      solid('accent', 'M0,9C-16,-2 -7,-13 0,-5 7,-13 16,-2 0,9Z', placed(33, 34, 1.05)),
      line('light', 1.5, disc([32, 73], 2) + disc([27, 68], 1.2)),
    ],
  },
  four_seasons: {
    inks: COPPER,
    layers: [
      solid('deep', 'M50,50H10A40,40 0 0 1 50,10ZM50,50H90A40,40 0 0 1 50,90Z'),
      ...range(3).map((i) => line('light', 2.5, 'M0,-9V9', placed(34, 34, 1, i * 60))),
      ...range(5).map((i) => solid('light', disc([0, -6], 3.8), placed(66, 34, 1, i * 72))),
      solid('accent', disc([66, 34], 3) + disc([66, 66], 5.5)),
      ...range(8).map((i) => line('accent', 2, 'M0,-8.5V-11', placed(66, 66, 1, i * 45))),
      solid('accent', 'M26,74C23,62 31,57 43,57 43,69 38,77 26,74Z'),
      line('deep', 1.5, 'M25,75 37,63'),
    ],
  },
  local_knowledge: {
    inks: NIGHT,
    layers: [
      line('light', 1.5, disc([50, 50], 25)),
      solid('accent', SPARKLE, placed(50, 50, 4.2, 45)),
      solid('light', 'M50,14 57,43 86,50 57,57 50,86 43,57 14,50 43,43Z'),
      ...range(4).map((i) => solid('accent', 'M0,0V-36L7,-7Z', placed(50, 50, 1, i * 90))),
      solid('deep', disc([50, 50], 3.5)),
    ],
  },
  whole_coast: {
    inks: SEA,
    layers: [
      solid(
        'light',
        'M23,29H41L42,31.4 61,32.6 62,30.6 66,31.4 68,40 72.4,49.4 72,52 76,62.6 75,71.4 73,75.4 68.5,75.8 66.8,70.6 64,69 60.8,64 56.6,54.6 57.6,46.6 50.3,37.8 46,36.6 39,39.4 35.6,35.4 30.7,33.8 23.7,34.6Z',
      ),
      solid(
        'accent',
        [
          [50, 51],
          [51.5, 59.5],
          [55.5, 67],
          [61, 74],
        ]
          .map((at) => disc(at, 3.3))
          .join(''),
      ),
      line('deep', 2.2, `M21,52${RIPPLE}M27,64${RIPPLE}`),
    ],
  },
};
