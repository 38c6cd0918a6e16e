/**
 * The builds that fish share. A fin is `[shape, from, to, height]`, `head` is how far along the
 * gill cover ends, `eye` is `[along, down, radius]`, and `mouth` runs from `[down]` at the snout
 * to `[along, down]`.
 */

export const DRUM = {
  back: [19, 32, 0.55],
  belly: [16, 40, 0.5],
  snout: 4,
  wrist: 6.5,
  head: 25,
  eye: [9, 0.34, 2.9],
  mouth: [0.78, 9, 0.74],
  dorsals: [
    ['sail', 31, 52, 15],
    ['soft', 54, 88, 10],
  ],
  ventrals: [
    ['blade', 31, 37, 11],
    ['peak', 70, 79, 13],
  ],
  pectoral: [22, 6, 5],
  tail: ['square', 30, 18],
};

export const PIKE = {
  ...DRUM,
  back: [17, 44, 0.12],
  belly: [16, 42, 0.45],
  snout: 3,
  head: 29,
  eye: [11, 0.32, 2.7],
  mouth: [0.3, 12, 0.68],
  dorsals: [
    ['sail', 39, 55, 18],
    ['peak', 61, 77, 16],
  ],
  ventrals: [
    ['blade', 36, 42, 13],
    ['peak', 70, 79, 15],
  ],
  pectoral: [19, 5, 5],
  tail: ['fork', 33, 22],
};

export const HERRING = {
  ...DRUM,
  back: [17, 44, 0.25],
  belly: [20, 36, 0.7],
  snout: -6,
  head: 22,
  eye: [9, 0.28, 3.6],
  mouth: [0.1, 10, 0.72],
  dorsals: [['peak', 50, 61, 18]],
  ventrals: [
    ['blade', 44, 50, 10],
    ['sickle', 70, 88, 15],
  ],
  pectoral: [22, 12, 4],
  tail: ['fork', 34, 29],
};

export const PERCH = {
  ...DRUM,
  back: [26, 38, 0.25],
  belly: [21, 42, 0.4],
  snout: 5,
  wrist: 8,
  head: 30,
  eye: [14, 0.32, 3.6],
  mouth: [0.5, 12, 0.72],
  dorsals: [
    ['comb', 32, 64, 12],
    ['lobe', 66, 86, 13],
  ],
  ventrals: [
    ['blade', 35, 42, 14],
    ['lobe', 69, 83, 14],
  ],
  pectoral: [28, 7, 6],
  tail: ['square', 32, 22],
};

export const MACKEREL = {
  ...DRUM,
  back: [15, 46, 0.25],
  belly: [15, 50, 0.3],
  snout: 1,
  wrist: 2.6,
  head: 20,
  eye: [9.5, 0.38, 2.4],
  mouth: [0.5, 10, 0.68],
  dorsals: [
    ['sail', 24, 50, 10],
    ['sickle', 53, 65, 13],
    ['finlets', 69, 94, 3.4],
  ],
  ventrals: [
    ['blade', 25, 28, 5],
    ['sickle', 56, 67, 12],
    ['finlets', 70, 94, 3.4],
  ],
  pectoral: [18, -1, 4],
  tail: ['crescent', 31, 27],
};

export const JACK = {
  ...DRUM,
  back: [28, 36, 0.85],
  belly: [24, 48, 0.5],
  snout: 6,
  wrist: 3,
  head: 26,
  eye: [10, 0.36, 3.4],
  mouth: [0.66, 11, 0.76],
  dorsals: [
    ['sail', 35, 49, 9],
    ['sickle', 53, 93, 19],
  ],
  ventrals: [
    ['blade', 31, 36, 9],
    ['sickle', 59, 93, 17],
  ],
  pectoral: [42, -5, 5],
  tail: ['crescent', 34, 32],
};

export const FLATFISH = {
  ...DRUM,
  back: [32, 48, 0.4],
  belly: [32, 46, 0.4],
  snout: 0,
  wrist: 7.5,
  head: 24,
  eye: [10, 0.42, 2.7],
  secondEye: [11.5, 0.22, 2.7],
  mouth: [0.4, 10, 0.76],
  dorsals: [['fringe', 9, 94, 12]],
  ventrals: [
    ['blade', 20, 24, 7],
    ['fringe', 29, 94, 12],
  ],
  pectoral: [17, -2, 6],
  tail: ['round', 31, 18],
};

export const SHARK = {
  ...DRUM,
  back: [15, 38, 0.22],
  belly: [15, 40, 0.25],
  snout: 1,
  wrist: 3.6,
  head: 24,
  hasGillSlits: true,
  eye: [10, 0.42, 1.6],
  mouth: null,
  dorsals: [
    ['keel', 36, 53, 23],
    ['keel', 81, 88, 6],
  ],
  ventrals: [
    ['keel', 27, 39, 23],
    ['keel', 63, 71, 8],
    ['keel', 82, 88, 6],
  ],
  pectoral: null,
  tail: ['fork', 35, 31, 0.55],
};
