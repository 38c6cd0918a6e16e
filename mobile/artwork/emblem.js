import { PALETTES } from '../config/theme.js';
import { blade, gradient, svg } from './shapes.js';

const { aqua, blue, deepBlue } = PALETTES.light;
const SIDE = 1024;

// A redfish feeding head down on a grass flat shows only this: its tail, with the spot.
const TAIL = `M-118 190 C-104 90 -74 10 -72 -60 C-72 -130 -150 -230 -206 -338 C-214 -356 -202 -368 -184 -364
  C-110 -350 -60 -334 0 -334 C60 -334 120 -354 190 -376 C208 -381 220 -368 212 -350
  C160 -236 72 -130 72 -60 C74 10 104 90 126 190Z`;
const FIN_RAYS = 'M-34 -170 L-112 -306 M0 -176 L0 -290 M34 -170 L116 -312';
const WATER = 'M-400 640 Q-200 560 0 640 T410 640 T820 640 T1230 640 T1640 640 V1500 H-400Z';

const BLADES = [
  [-60, 420, 60],
  [60, 330, -40],
  [150, 470, 70],
  [250, 350, 80],
  [370, 270, -40],
  [500, 230, 50],
  [640, 280, 60],
  [760, 370, -50],
  [860, 480, 70],
  [960, 340, 70],
  [1080, 420, -50],
];

const scene = `
  <g transform="translate(490 560) rotate(14)">
    <path d="${TAIL}" fill="#fff"/>
    <path d="${FIN_RAYS}" stroke="${aqua}" stroke-width="14" stroke-linecap="round"/>
    <circle cx="-14" cy="-78" r="36" fill="${deepBlue}"/>
  </g>
  <path d="${WATER}" fill="${aqua}"/>
  ${BLADES.map(([x, height, lean]) => blade({ x, y: 1300, height: height + 260, lean, width: 74, fill: '#075E3B' })).join('')}`;

/** @param {number} scale - under 1 leaves the margin that Android's icon masks cut into */
const emblem = (scale) => `
  ${gradient('sky', [
    [0, deepBlue],
    [0.7, blue],
  ])}
  <rect width="${SIDE}" height="${SIDE}" fill="url(#sky)"/>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${scene}</g>`;

export const squareIcon = () => svg(SIDE, SIDE, emblem(1));

export const adaptiveIcon = () => svg(SIDE, SIDE, emblem(0.66));

export const roundedIcon = () =>
  svg(
    SIDE,
    SIDE,
    `<clipPath id="corners"><rect width="${SIDE}" height="${SIDE}" rx="230"/></clipPath>
     <g clip-path="url(#corners)">${emblem(1)}</g>`,
  );
