import { mean, range } from 'd3-array';

const SECTORS = 16;
const SECTOR_DEG = 360 / SECTORS;
const RAY_OFFSETS_DEG = [-SECTOR_DEG / 3, 0, SECTOR_DEG / 3];
const FETCH_CAP_M = 10_000;
const FETCH_STEP_M = 50;

const GULF_SIGHT_M = 20_000;
const GULF_HORIZON_DEG = 40;
const HORIZON_STEP_DEG = 5;

/** Open water in each compass sector, clockwise from north: the mean of three rays. */
export const fetchAround = (sea, anchor) =>
  range(0, 360, SECTOR_DEG).map((headingDeg) => {
    const meanM = mean(RAY_OFFSETS_DEG, (offsetDeg) =>
      Math.min(FETCH_CAP_M, sea.sightM(anchor, headingDeg + offsetDeg, FETCH_CAP_M)),
    );
    return Math.round(meanM / FETCH_STEP_M) * FETCH_STEP_M;
  });

/** Whether the open Gulf fills a fair part of the horizon. From a pass, a glimpse is enough. */
export const facesGulf = (sea, anchor, type) => {
  const openRays = range(0, 360, HORIZON_STEP_DEG).filter(
    (headingDeg) => sea.sightM(anchor, headingDeg, GULF_SIGHT_M) === Infinity,
  );
  return (
    openRays.length * HORIZON_STEP_DEG >= (type === 'pass' ? HORIZON_STEP_DEG : GULF_HORIZON_DEG)
  );
};
