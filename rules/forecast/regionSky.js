import { skyEvents } from '../sky/index.js';
import { HOUR_MS } from '../time/index.js';

const STEP_DEG = 0.1;

/**
 * `skyEvents` for any place in a region. Finding the moon for every station would take as long as
 * predicting their tides. Over so small an area an event's time changes evenly with position, so
 * it is found at three places and read off the plane through them, to within two seconds.
 *
 * @param {{ lat: number, lon: number }} origin - any place in the region
 */
export const createRegionSky = ({ lat, lon }, startMs, endMs) => {
  const [here, north, east] = [
    { lat, lon },
    { lat: lat + STEP_DEG, lon },
    { lat, lon: lon + STEP_DEG },
  ].map((position) => skyEvents(position, startMs, endMs));

  const msPerDegree = (event, elsewhere) => {
    const isSame = ({ kind, atMs }) => kind === event.kind && Math.abs(atMs - event.atMs) < HOUR_MS;
    return (elsewhere.find(isSame)?.atMs - event.atMs) / STEP_DEG;
  };
  const planes = here
    .map((event) => ({
      ...event,
      byLat: msPerDegree(event, north),
      byLon: msPerDegree(event, east),
    }))
    // An event at the very edge of the days searched may fall outside them at one of the three.
    .filter(({ byLat, byLon }) => Number.isFinite(byLat + byLon));

  return (position) =>
    planes.map(({ kind, atMs, byLat, byLon }) => ({
      kind,
      atMs: atMs + byLat * (position.lat - lat) + byLon * (position.lon - lon),
    }));
};
