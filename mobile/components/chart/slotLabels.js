import { coastTime, formatHour } from '@grassline/rules/time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { withZone } from '../../services/device/zone.js';

const AXIS_HOURS = [6, 12, 18];

const describe = (slotsMs) => {
  const hours = slotsMs.map((slotMs) => coastTime(slotMs).hour);
  const nameOf = (slotMs, slot) => {
    // The night the clocks go back has two 1 AMs.
    if (hours[slot] === hours[slot + 1]) return `${formatHour(slotMs)} EDT`;
    if (hours[slot] === hours[slot - 1]) return `${formatHour(slotMs)} EST`;
    return withZone(formatHour(slotMs), slotMs);
  };
  return {
    names: slotsMs.map(nameOf),
    ticks: AXIS_HOURS.map((hour) => hours.indexOf(hour)).map((slot) => ({
      slot,
      text: formatHour(slotsMs[slot]),
    })),
  };
};

/** Each slot's name and the axis's ticks, written once for a day so that scrubbing formats nothing. */
export const slotLabels = weakMapMemoize(describe);
