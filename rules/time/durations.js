export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Elapsed time. A calendar day is 23 or 25 hours when the clocks change: use `dayBounds`. */
export const DAY_MS = 24 * HOUR_MS;

export const toIso = (atMs) => new Date(atMs).toISOString();

/** Eastern offsets are whole hours, so a slot starts on the UTC hour. */
export const slotStartOf = (atMs) => Math.floor(atMs / HOUR_MS) * HOUR_MS;
