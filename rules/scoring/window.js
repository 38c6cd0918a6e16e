export const WINDOW_HOURS = 2;

export const median = (values) => {
  // Each spot's own day comes this way, for every hour.
  if (values.length === 1) return values[0];
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

/**
 * The first slot of the adjacent pair with the highest sum, the earliest on a tie.
 *
 * @param {number[]} slotScores
 * @param {(slot: number) => boolean} [isAllowed] - both slots of the pair must pass
 * @returns {number | null} null when no pair is allowed
 */
export const bestWindowSlot = (slotScores, isAllowed = () => true) => {
  const sumFrom = (slot) => slotScores[slot] + slotScores[slot + 1];
  let best = null;
  for (let slot = 0; slot < slotScores.length - 1; slot += 1) {
    if (!isAllowed(slot) || !isAllowed(slot + 1)) continue;
    if (best === null || sumFrom(slot) > sumFrom(best)) best = slot;
  }
  return best;
};

export const windowScore = (slotScores, slot) =>
  Math.round((slotScores[slot] + slotScores[slot + 1]) / WINDOW_HOURS);
