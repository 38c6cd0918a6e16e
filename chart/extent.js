/** The stretch of coast that is charted, in degrees. West of it there is only open Gulf. */
export const EXTENT = { west: -83.1, south: 25.75, east: -81.3, north: 28.3 };

// True at 27° N. At the two ends of this coast, east-west lengths are off by 1.3%.
export const M_PER_DEG_LON = 99_250;
export const M_PER_DEG_LAT = 110_800;
