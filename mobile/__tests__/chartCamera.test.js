import fc from 'fast-check';
import { boxHolds } from '../components/chart/plan/boxes.js';
import {
  aheadOf,
  dragBy,
  FARTHEST_M_PER_PT,
  fitCamera,
  fromScreen,
  NEAREST_M_PER_PT,
  ROAMING_BOX,
  stillServes,
  toScreen,
  zoomAbout,
} from '../components/chart/plan/camera.js';
import { scaleBarAt } from '../components/chart/plan/scale.js';

const SIZE = { width: 400, height: 700 };
const between = (min, max) => fc.integer({ min, max });
const points = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
const cameras = fc.record({
  x: between(140_000, 200_000),
  y: between(100_000, 180_000),
  mPerPt: between(NEAREST_M_PER_PT, 60),
});
const always = (...property) => fc.assert(fc.property(...property), { seed: 1 });
const near = ({ x, y }) => ({ x: expect.closeTo(x, 4), y: expect.closeTo(y, 4) });

test('the water under a finger stays under it through a drag or a zoom, even at the limit', () => {
  always(cameras, points, points, between(5, 80), (camera, from, to, tenths) => {
    const held = fromScreen(camera, SIZE, from);
    expect(toScreen(dragBy(camera, to.x - from.x, to.y - from.y), SIZE, held)).toEqual(near(to));
    expect(toScreen(zoomAbout(camera, SIZE, from, tenths / 10), SIZE, held)).toEqual(near(from));
  });
});

test('no gesture takes the chart off the coast or out of scale', () => {
  always(
    cameras,
    points,
    between(-1e6, 1e6),
    between(-20, 20),
    (start, point, farPt, doublings) => {
      const camera = zoomAbout(dragBy(start, farPt, -farPt), SIZE, point, 2 ** doublings);
      expect(boxHolds(ROAMING_BOX, camera)).toBe(true);
      expect(camera.mPerPt).toBeGreaterThanOrEqual(NEAREST_M_PER_PT);
      expect(camera.mPerPt).toBeLessThanOrEqual(FARTHEST_M_PER_PT);
    },
  );
});

test('a fitted box fills the room between the controls', () => {
  const camera = fitCamera([150_000, 100_000, 160_000, 145_000], SIZE, { top: 50, bottom: 200 });
  expect(toScreen(camera, SIZE, { x: 150_000, y: 100_000 })).toEqual(near({ x: 150, y: 50 }));
  expect(toScreen(camera, SIZE, { x: 160_000, y: 145_000 })).toEqual(near({ x: 250, y: 500 }));
});

test('a drawing is kept until its margin runs out or it is stretched too far', () => {
  const drawn = { x: 150_000, y: 100_000, mPerPt: 30 };
  const serves = (live) => stillServes(drawn, live, SIZE, 100);
  expect([99, 101].map((pt) => serves(dragBy(drawn, pt, 0)))).toEqual([true, false]);
  expect([14, 16, 38, 39].map((mPerPt) => serves({ ...drawn, mPerPt }))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('the scale bar is true and readable at every zoom', () => {
  expect(scaleBarAt(40)).toEqual({ label: '1 mi', widthPt: expect.closeTo(40.23) });
  expect(scaleBarAt(3)).toEqual({ label: '500 ft', widthPt: expect.closeTo(50.8) });
  for (let mPerPt = NEAREST_M_PER_PT; mPerPt <= FARTHEST_M_PER_PT; mPerPt *= 1.05) {
    expect(scaleBarAt(mPerPt).widthPt).toBeGreaterThan(20);
  }
});

test('a drawing made ahead of a moving camera serves it at once, and for longer', () => {
  const serves = (drawn, live) => stillServes(drawn, live, SIZE, 90);
  const shifts = between(-900, 900);
  const factors = fc.constantFrom(0.3, 1, 3);
  always(cameras, points, shifts, shifts, factors, (drawn, point, rightPt, downPt, factor) => {
    const live = zoomAbout(dragBy(drawn, rightPt, downPt), SIZE, point, factor);
    expect(serves(aheadOf(live, drawn), live)).toBe(true);
  });
  always(cameras, (drawn) => {
    const [live, later] = [95, 245].map((downPt) => dragBy(drawn, 0, downPt));
    expect([serves(live, later), serves(aheadOf(live, drawn), later)]).toEqual([false, true]);
  });
});
