import { atlas } from '@grassline/chart/atlas.js';
import { project } from '@grassline/chart/drawing.js';
import coast from '@grassline/chart/generated/coast.json' with { type: 'json' };
import habitat from '@grassline/chart/generated/habitat.json' with { type: 'json' };
import closed from '@grassline/chart/snapshot/closed-waters.json' with { type: 'json' };
import places from '@grassline/chart/snapshot/labels.json' with { type: 'json' };
import launches from '@grassline/chart/snapshot/launches.json' with { type: 'json' };
import { tideTable } from '@grassline/chart/stations.js';
import { REGION_CODES } from '@grassline/rules/regions';
import { createAtlas } from '@grassline/rules/spots';
import { HOUR_MS, slotsOf } from '@grassline/rules/time';
import { bestHours } from '../app/chart/bestHours.js';
import { describeLayer } from '../components/chart/layers.js';
import { boxesOverlap, middleOfBox } from '../components/chart/plan/boxes.js';
import { fitCamera } from '../components/chart/plan/camera.js';
import { choosePins, DRAWN_BANDS, joinIntoBands } from '../components/chart/plan/colouring.js';
import { MOST_MARKERS, MOST_OUTLINES } from '../components/chart/plan/figures.js';
import { openingFocus } from '../components/chart/plan/focus.js';
import { outlineOf } from '../components/chart/plan/outlines.js';
import { pickAt } from '../components/chart/plan/picking.js';
import { planStill } from '../components/chart/plan/planStill.js';
import { planView } from '../components/chart/plan/planView.js';
import { createSpotSet } from '../components/chart/plan/spotSet.js';
import { slotLabels } from '../components/chart/slotLabels.js';
import { bandOf } from '../config/scoreBands.js';

const SIZE = { width: 390, height: 728 };
const INSETS = { top: 52, bottom: 170, corner: { width: 64, height: 166 } };
const MIDDLE = { x: SIZE.width / 2, y: SIZE.height / 2 };
const SLOTS_MS = slotsOf('2027-06-09');

const featuresIn = (region) =>
  atlas.features.filter(({ properties }) => properties.region === region);
const scoreOf = (spotId) => parseInt(spotId, 36) % 101;
const view = { startMs: SLOTS_MS[9], scoreOf };

const withEveryLayer = (features) => ({
  coast,
  places,
  closedWaters: closed.features,
  spots: createSpotSet(features),
  seagrass: habitat,
  oysters: habitat,
  marks: [
    ...closed.features.map(({ properties }) => ({ kind: 'closed', place: properties })),
    ...tideTable.stations.map((place) => ({ kind: 'station', place })),
    ...launches.map((place) => ({ kind: place.kind, place })),
    ...habitat.reefs.map((place) => ({ kind: 'reef', place })),
  ],
});

const planFor = (content, camera) =>
  planView(content, { camera, size: SIZE, marginPt: 110, insets: INSETS });
const planAround = (content, place, mPerPt) => planFor(content, { ...project(place), mPerPt });

/** The opening view, then the whole range of zooms on three of the region's spots. */
const plansAcross = (region, content) => [
  planFor(content, fitCamera(openingFocus(region), SIZE, INSETS)),
  ...[20, 70, 120].flatMap((i) =>
    [480, 130, 79, 24, 12, 3].map((mPerPt) =>
      planAround(content, featuresIn(region)[i].properties, mPerPt),
    ),
  ),
];

const textKb = (paths) => paths.reduce((sum, { d }) => sum + d.length, 0) / 1000;

const collisionsAmong = (things) =>
  things.flatMap((a, i) =>
    things.slice(i + 1).flatMap((b) => (boxesOverlap(a.box, b.box) ? [[a, b]] : [])),
  );

describe.each(REGION_CODES)('%s with every layer on', (region) => {
  const content = withEveryLayer(featuresIn(region));
  const { entries } = content.spots;
  const scores = content.spots.scoresIn(view);
  const plans = plansAcross(region, content);

  test('draws each spot in view exactly once, within the budgets for paths', () => {
    for (const plan of plans) {
      const inView = entries.filter(({ outline }) => boxesOverlap(outline.box, plan.box));
      const drawn = plan.figures.flatMap(({ members }) => members).sort((a, b) => a - b);
      expect(drawn).toEqual(inView.map(({ index }) => index));
      expect(plan.figures.filter(({ d }) => !/^M[-\d Mlahvz]+z$/.test(d))).toEqual([]);

      const tiles = [...plan.outerFringe, ...plan.innerFringe, ...plan.land];
      expect(tiles.length).toBeLessThan(130);
      expect(textKb(tiles)).toBeLessThan(260);
      expect(textKb(plan.figures)).toBeLessThan(110);
    }
  });

  test('lets no name, symbol or number collide with another or hide under a control', () => {
    expect(plans[0].labels.length).toBeGreaterThan(2);
    for (const plan of plans) {
      const pins = choosePins(plan, scores);
      expect(collisionsAmong([...plan.labels, ...plan.marks, ...pins.slice(1)])).toEqual([]);
      expect(collisionsAmong([...plan.labels, ...pins])).toEqual([]);
      const dock = [0, SIZE.height - INSETS.bottom, SIZE.width, SIZE.height];
      expect([...plan.labels, ...pins].filter(({ box }) => boxesOverlap(box, dock))).toEqual([]);
    }
  });

  test('gives each figure the colour of its best recommended spot, and numbers the best first', () => {
    const [plan] = plans;
    const bands = joinIntoBands(plan.figures, scores);
    const miscoloured = plan.figures.filter(({ members, d, isRaised }) => {
      const spots = members.map((i) => entries[i].spot).filter((spot) => spot.recommended);
      if (spots.some((spot) => spot.closed_season)) return false;
      const best = spots.length === 0 ? null : Math.max(...spots.map(({ id }) => scoreOf(id)));
      return !bands[isRaised ? 'raised' : 'water'][DRAWN_BANDS.indexOf(bandOf(best))].includes(d);
    });
    expect(miscoloured).toEqual([]);

    const numbers = choosePins(plan, scores).map(({ score }) => score);
    const candidates = plan.pinSites.flatMap(({ figure }) => figure.members);
    expect(numbers.length).toBeGreaterThan(2);
    expect(numbers[0]).toBe(Math.max(...candidates.map((i) => scores[i])));
    expect(choosePins(plan, content.spots.scoresIn(null))).toEqual([]);
  });
});

test('ten times the spots make no more work for an hour step', () => {
  const moved = (coordinates, byDeg) =>
    coordinates.map((part) => (Array.isArray(part) ? moved(part, byDeg) : part + byDeg));
  const features = featuresIn('tampa_bay').flatMap(({ properties: spot, geometry }) =>
    Array.from({ length: 10 }, (_, i) => i * 0.004).map((byDeg) => ({
      properties: { ...spot, lat: spot.lat + byDeg, lon: spot.lon + byDeg },
      geometry: { ...geometry, coordinates: moved(geometry.coordinates, byDeg) },
    })),
  );
  const plan = planFor(
    withEveryLayer(features),
    fitCamera(openingFocus('tampa_bay'), SIZE, INSETS),
  );
  expect(plan.figures.flatMap(({ members }) => members).length).toBeGreaterThan(4000);
  expect(plan.figures.length).toBeLessThanOrEqual(MOST_OUTLINES + MOST_MARKERS);
  expect(textKb(plan.figures)).toBeLessThan(110);
});

test('a strip too thin to see from far out is widened, and is true to its edges close in', () => {
  const ring = [
    [-82.6, 27.6],
    [-82.58, 27.6],
    [-82.58, 27.601],
    [-82.6, 27.601],
    [-82.6, 27.6],
  ];
  const outline = outlineOf({
    properties: { lat: 27.6005, lon: -82.59 },
    geometry: { type: 'Polygon', coordinates: [ring] },
  });
  const widthM = (mPerPt) => {
    const steps = outline
      .pathAt(mPerPt)
      .match(/-?\d+/g)
      .filter((_, i) => i % 2 === 1);
    let y = 0;
    const ys = steps.map((step) => (y += Number(step)));
    return Math.max(...ys) - Math.min(...ys);
  };
  expect(widthM(3)).toBe(111);
  expect(widthM(130)).toBeGreaterThan(180);
  expect(widthM(300)).toBeGreaterThan(450);
});

test('a place’s name gives way to the angler’s own catch', () => {
  const bay = places.find(({ name }) => name === 'Tampa Bay');
  const plan = planAround(
    { ...withEveryLayer([]), marks: [{ kind: 'catch', place: bay }] },
    bay,
    130,
  );
  expect(plan.marks).toMatchObject([{ kind: 'catch', ...MIDDLE }]);
});

test('a still chart keeps its names whole, and off its subject', () => {
  const content = withEveryLayer(featuresIn('sarasota'));
  const piers = content.spots.entries.filter(({ outline }) => outline.spanM === 0);
  const labels = piers.flatMap(
    ({ outline }) => planStill(content, outline, { width: 320, height: 200 }).labels,
  );
  const isCut = ([left, top, right, bottom]) => left < 0 || top < 0 || right > 320 || bottom > 200;
  expect(labels.length).toBeGreaterThan(0);
  expect(labels.filter(({ box }) => isCut(box) || boxesOverlap(box, [150, 90, 170, 110]))).toEqual(
    [],
  );
});

describe('a tap', () => {
  const content = withEveryLayer(featuresIn('tampa_bay'));
  const closedWaterAt = createAtlas(closed.features).spotAt;
  const tap = (plan, point = MIDDLE) => pickAt(plan, point, { view, closedWaterAt });
  const only = (feature) => ({ ...content, marks: [], spots: createSpotSet([feature]) });

  test('on a number opens the spot that it stands on', () => {
    const [plan] = plansAcross('tampa_bay', content);
    for (const pin of choosePins(plan, content.spots.scoresIn(view))) {
      expect(scoreOf(tap(plan, middleOfBox(pin.box)).place.id)).toBe(pin.score);
    }
  });

  test('that narrowly misses a pier finds it, and one in open water finds nothing', () => {
    const pier = {
      id: 'pier',
      name: 'Pier',
      type: 'pier',
      recommended: true,
      lat: 27.7,
      lon: -82.9,
    };
    const geometry = { type: 'Point', coordinates: [pier.lon, pier.lat] };
    const plan = planAround(only({ type: 'Feature', properties: pier, geometry }), pier, 100);
    expect(tap(plan, { x: MIDDLE.x + 22, y: MIDDLE.y })).toEqual({ kind: 'spot', place: pier });
    expect(tap(plan, { x: MIDDLE.x + 40, y: MIDDLE.y })).toBeNull();
  });

  test('reaches every tide station and every closed water once close in', () => {
    const wanted = content.marks.filter(({ kind }) => kind === 'station' || kind === 'closed');
    const missed = wanted.filter(({ place }) => {
      const plan = planAround(content, place, 2);
      const mark = plan.marks.find((each) => each.place === place);
      return !mark || pickAt(plan, mark, { view: null, closedWaterAt }).place !== place;
    });
    expect(missed).toEqual([]);
  });

  test('anywhere in closed water explains it', () => {
    const plan = planAround({ ...content, marks: [] }, { lat: 27.82, lon: -82.48 }, 130);
    expect(tap(plan)).toMatchObject({
      kind: 'closed',
      place: { name: expect.stringMatching('MacDill') },
    });
  });
});

test('the strip names each real hour when the clocks change', () => {
  const [spring, autumn] = ['2027-03-14', '2027-11-07'].map((date) => slotLabels(slotsOf(date)));
  const early = ({ names }) => names.slice(0, 4).map((name) => name.replace(' ET', ''));
  expect(early(spring)).toEqual(['Midnight', '1 AM', '3 AM', '4 AM']);
  expect(early(autumn)).toEqual(['Midnight', '1 AM EDT', '1 AM EST', '2 AM']);
  expect([spring, autumn].map(({ ticks }) => ticks[1])).toEqual([
    { slot: 11, text: 'Noon' },
    { slot: 13, text: 'Noon' },
  ]);
});

test('the best hour and tonight are never in the past, and tonight starts at dusk', () => {
  const peaks = { 5: 99, 14: 90, 20: 80, 22: 80 };
  const hourly = {
    views: SLOTS_MS.map((startMs, slot) => ({
      startMs,
      endMs: startMs + HOUR_MS,
      scoreOf: () => peaks[slot] ?? 40,
    })),
    breakdownOf: (_, slot) => ({ light: slot > 6 && slot < 19 ? 'day' : 'night' }),
  };
  const spots = createSpotSet(featuresIn('sarasota'));
  const from = (slot) => bestHours(hourly, spots, SLOTS_MS[slot]);
  expect(from(9)).toEqual({ bestMs: SLOTS_MS[14], tonightMs: SLOTS_MS[20] });
  expect(from(21)).toEqual({ bestMs: SLOTS_MS[22], tonightMs: SLOTS_MS[22] });
  expect(bestHours(hourly, createSpotSet([]), SLOTS_MS[9])).toEqual({});
});

test('the legend says which habitat is shown, its years, and where nobody surveyed', () => {
  const survey = {
    origin: 'gazetteer',
    survey_years: [2020, 2024],
    unsurveyed_regions: ['naples'],
    partly_surveyed_regions: ['charlotte_harbor'],
  };
  const imported = { ...survey, origin: 'survey', survey_years: [2024, 2024] };
  expect(describeLayer('seagrass', 'tampa_bay', survey)).toBe('Surveyed cover by spot, 2020–2024');
  expect(describeLayer('seagrass', 'naples', survey)).toBe('No survey data in this build');
  expect(describeLayer('seagrass', 'charlotte_harbor', imported)).toBe(
    'Survey outlines, 2024, part of this region only',
  );
});
