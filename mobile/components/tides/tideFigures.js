import { tideTable } from '@grassline/chart/stations.js';
import { nextMarker, tideAt } from '@grassline/rules/tides';
import { DAY_MS } from '@grassline/rules/time';
import { formatFeet, TIDE_PHASE_NAMES } from '@grassline/rules/wording';
import { TURN_NAMES } from '../../wording/tideWords.js';
import { describeDuration, describeTime } from '../../wording/timeWords.js';

/** A station's water now and its next turn, each as one of KeyFigures' figures. */
export const tideFigures = (stationId, nowMs) => {
  const curve = tideTable.curve(stationId, nowMs, nowMs + DAY_MS);
  const { heightFt, phase } = tideAt(curve, nowMs);
  const next = nextMarker(curve, nowMs);
  return {
    height: {
      label: 'Predicted now',
      value: formatFeet(heightFt),
      detail: TIDE_PHASE_NAMES[phase],
    },
    nextTurn: {
      label: 'Next tide',
      value: describeTime(next.atMs),
      detail: `${TURN_NAMES[next.kind]} in ${describeDuration(next.atMs - nowMs)}`,
    },
  };
};
