// Within this distance of the upwind shore, a 20 mph wind raises under half a foot of chop
// (the fetch-limited JONSWAP relation, H = 0.0016 × U × √(F / g)).
const LEE_FETCH_M = 1000;

/** Open water upwind of a spot. `fetch_m` runs clockwise from north in equal steps. */
const upwindFetchM = (spot, fromDeg) =>
  spot.fetch_m[Math.round((fromDeg / 360) * spot.fetch_m.length) % spot.fetch_m.length];

const isKnown = (weather) => weather.wind_mph !== null && weather.wind_dir_deg !== null;

/** @returns {'sheltered' | 'exposed' | null} null when the wind is unknown */
export const shelterOf = (spot, weather) => {
  if (!isKnown(weather)) return null;
  return upwindFetchM(spot, weather.wind_dir_deg) <= LEE_FETCH_M ? 'sheltered' : 'exposed';
};

/** Below mean lower low water, a flat may be too thin to float a boat. */
export const mayRunDry = (spot, tide) => spot.type === 'flat' && tide.height_ft < 0;
