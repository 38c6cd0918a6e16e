import { formatFeet, TIDE_PHASE_NAMES } from '@grassline/rules/wording';
import { describeTime } from './timeWords.js';

export const TURN_NAMES = { high: 'High', low: 'Low' };

/** `Low −0.5 ft at 9:29 AM` */
export const describeTurn = ({ kind, heightFt, atMs }) =>
  `${TURN_NAMES[kind]} ${formatFeet(heightFt)} at ${describeTime(atMs)}`;

/** `0.1 ft, falling` */
export const describeTide = ({ heightFt, phase }) =>
  `${formatFeet(heightFt)}, ${TIDE_PHASE_NAMES[phase].toLowerCase()}`;
