import { createSpotFinder, distanceM, METERS_PER_MILE } from '@grassline/rules/geometry';
import { REGION_CODES, regionAt, REGIONS } from '@grassline/rules/regions';
import { SPECIES } from '@grassline/rules/species';
import { isRecommended, shelterOf, SPOT_TYPES } from '@grassline/rules/spots';
import { atlas } from '../atlas.js';
import closedWaters from '../snapshot/closed-waters.json' with { type: 'json' };
import launches from '../snapshot/launches.json' with { type: 'json' };
import reefs from '../snapshot/reefs.json' with { type: 'json' };
import stations from '../sources/stations.json' with { type: 'json' };
import { byId } from '../steps/gazetteer/rows.js';
import { readGazetteer } from '../steps/gazetteer/tables.js';
import { toPoint, toPosition } from '../steps/water/points.js';
import { readIslands } from '../steps/water/sea.js';
import { around, boxOf, grow, overlap, toShape } from '../steps/water/shapes.js';
import { indexShapes } from '../steps/water/spatialIndex.js';

const { spots, features } = atlas;
const [stationsById, launchesById] = [stations, launches].map(byId);
const isPolygon = ({ geometry }) => geometry.type.endsWith('Polygon');

const namesWhere = (test) => spots.filter(test).map(({ name }) => name);

const named = (name) => {
  const matches = spots.filter((spot) => spot.name === name);
  if (matches.length !== 1) throw new Error(`${matches.length} spots are named ${name}`);
  return matches[0];
};

const shapeOf = (feature) =>
  isPolygon(feature) ? toShape(feature.geometry) : around([toPoint(feature.properties)], 2);

/** Where a shape is more than the hairline that rounding leaves along a shared edge. */
const solidParts = (shape) => grow(shape, -1.5).map(([corner]) => toPosition(corner));

describe('boundaries and names', () => {
  test('there are spots of every type, and enough in each region, no two of one name', () => {
    expect(spots.length).toBeGreaterThanOrEqual(1500);
    expect(features.filter(isPolygon).length / spots.length).toBeGreaterThanOrEqual(0.85);
    expect(new Set(spots.map(({ type }) => type))).toEqual(new Set(Object.keys(SPOT_TYPES)));
    for (const region of REGION_CODES) {
      const own = spots.filter((spot) => spot.region === region);
      expect(own.length).toBeGreaterThanOrEqual(150);
      expect(new Set(own.map(({ name }) => name.toLowerCase())).size).toBe(own.length);
    }
  });

  test("ids and names are the gazetteer's, and ids that catches refer to stay put", () => {
    const pairs = (rows) => rows.map(({ id, name }) => `${id} ${name}`).sort();
    expect(pairs(spots)).toEqual(pairs(readGazetteer().places));
    expect(
      ['Boca Grande Pass', 'Gandy Bridge', 'Weedon Island flat'].map((name) => named(name).id),
    ).toEqual(['ayknr0', '07auk5', 'u8a7th']);
  });

  test('no name reads like an inventory record', () => {
    const record =
      /\b(US|SR|CR|I)-\d|\b[NSEW]B\b|[#()/]| - |stretch|unnamed|unknown name|historical/i;
    expect(namesWhere(({ name }) => record.test(name) || name.length > 40)).toEqual([]);
  });

  // NOAA surveyed these positions, and none of them went into the gazetteer.
  test.each([
    ["John's Pass", 'pass', '8726533'],
    ['Big Sarasota Pass', 'pass', '8726034'],
    ['Venice Inlet', 'pass', '8725889'],
    ['Boca Grande Pass', 'pass', '8725577'],
    ['Redfish Pass', 'pass', '8725441'],
    ['Matanzas Pass', 'pass', '8725366'],
    ['Wiggins Pass', 'pass', '8725235'],
    ['Caxambas Pass', 'pass', '8724967'],
    ['Gandy Bridge', 'bridge', '8726641'],
    ['Matlacha Bridge', 'bridge', '8725506'],
    ['Cape Coral Bridge', 'bridge', '8725451'],
    ['Pier 60', 'pier', '8726724'],
    ['Anna Maria City Pier', 'pier', '8726282'],
    ['Naples Pier', 'pier', '8725110'],
    ['The Kitchen', 'flat', '8726572'],
    ['Perico Bayou', 'flat', '8726254'],
    ['Kreamer Bayou', 'flat', '8726899'],
    ['Ballast Point', 'shoreline', '8726639'],
    ['Galt Island', 'shoreline', '8725411'],
    ['Locust Point', 'shoreline', '8725745'],
  ])('%s is a %s beside its tide gauge', (name, type, stationId) => {
    const feature = atlas.feature(named(name).id);
    expect(feature.properties).toMatchObject({ type, nearest_station_id: stationId });
    expect(createSpotFinder([feature])(stationsById.get(stationId), 700)).toBe(feature);
  });

  test('no spot lies on land', () => {
    expect(solidParts(overlap(features.flatMap(shapeOf), readIslands().flat()))).toEqual([]);
  });

  test.each(Object.keys(SPOT_TYPES))('no %s overlaps another', (type) => {
    const shapes = features.filter(({ properties }) => properties.type === type).map(shapeOf);
    const index = indexShapes(shapes);
    const shared = shapes.flatMap((shape, i) =>
      overlap(
        shape,
        index.search(...boxOf(shape), (other) => other > i).flatMap((other) => shapes[other]),
      ),
    );
    expect(solidParts(shared)).toEqual([]);
  });

  test("a catch logged at a spot's own position joins that spot", () => {
    expect(namesWhere((spot) => atlas.spotAt(spot, 1) !== spot)).toEqual([]);
  });

  test.each(REGION_CODES)('the bounds of %s hold its spots and main station', (region) => {
    const [west, south, east, north] = REGIONS[region].bounds;
    const corners = features
      .filter(({ properties }) => properties.region === region)
      .flatMap(shapeOf)
      .flat()
      .map(toPosition);
    expect(
      corners.filter(({ lat, lon }) => lon < west || lon > east || lat < south || lat > north),
    ).toEqual([]);
    expect(regionAt(stationsById.get(REGIONS[region].mainStationId))).toBe(region);
  });

  test('every reef spot is a site of the reef layer, which also holds the offshore ones', () => {
    const spotIds = reefs.map((reef) => reef.spot_id).filter(Boolean);
    expect(spotIds.map((id) => atlas.spot(id).name).sort()).toEqual(
      namesWhere(({ type }) => type === 'reef').sort(),
    );
    expect(reefs.find(({ name }) => name === 'USS Mohawk Reef').spot_id).toBeNull();
  });
});

describe('tides, species and shelter', () => {
  test.each([
    ['Indian Rocks Beach, south end', '8726601', 'Indian Rocks Causeway Bridge', '8726625'],
    ['Manasota Beach', '8725858', 'Manasota Beach Bridge', '8725809'],
    ['Englewood Beach', '8725858', 'Tom Adams Bridge', '8725747'],
    ['Naples Beach', '8725110', 'Naples Bay', '8725114'],
    ['Keewaydin Island, middle beach', '8725110', 'Rookery Channel', '8725019'],
  ])(
    '%s takes the Gulf tide (%s), and %s across the key the bay tide (%s)',
    (beach, gulfId, bay, bayId) => {
      expect(distanceM(named(beach), named(bay))).toBeLessThan(2500);
      expect([beach, bay].map((name) => named(name).nearest_station_id)).toEqual([gulfId, bayId]);
    },
  );

  test('every spot has a real station and real species, which differ by habitat', () => {
    expect(namesWhere((spot) => !stationsById.has(spot.nearest_station_id))).toEqual([]);
    expect(
      namesWhere(({ species }) => species.length === 0 || !species.every((code) => SPECIES[code])),
    ).toEqual([]);
    const places = ['Weedon Island flat', 'Naples Beach', 'Port Manatee Reef'];
    const holding = (code) => places.filter((name) => named(name).species.includes(code));
    expect(['trout', 'whiting', 'gag'].map(holding)).toEqual(places.map((name) => [name]));
  });

  test('grass is unknown, not absent, where no survey reaches', () => {
    expect(named('Weedon Island flat').grass_pct).toBeGreaterThan(50);
    expect(named('Naples Pier')).toMatchObject({ grass_pct: null, oyster_acres: null });
    expect(named('Pineland flat')).toMatchObject({ grass_pct: null, grass_likely: true });
    expect(named('Sunshine Skyway Bridge')).toMatchObject({ grass_pct: 0, grass_year: 2024 });
  });

  test.each([
    ['West Wall, middle', 270, 90],
    ['Burnt Store Bar, north', 90, 270],
    ['Naples Beach', 90, 270],
    ['Tarpon Bay Road Beach', 0, 180],
  ])('%s is sheltered from %i° and exposed to %i°', (name, ...headings) => {
    const shelter = headings.map((fromDeg) =>
      shelterOf(named(name), { wind_mph: 15, wind_dir_deg: fromDeg }),
    );
    expect(shelter).toEqual(['sheltered', 'exposed']);
  });
});

describe('access', () => {
  const onFoot = spots.filter((spot) => spot.shore_access);

  test('shore access is plentiful, and always says how and on whose word', () => {
    expect(onFoot.length).toBeGreaterThanOrEqual(250);
    for (const region of REGION_CODES) {
      expect(onFoot.filter((spot) => spot.region === region).length).toBeGreaterThanOrEqual(20);
    }
    expect(onFoot.filter(({ shore }) => !(shore?.via && shore.source && shore.as_of))).toEqual([]);
    expect(new Set(onFoot.map(({ type }) => type))).toEqual(
      new Set(['bridge', 'pier', 'jetty', 'shoreline']),
    );
    expect(namesWhere((spot) => !spot.shore_access && spot.shore)).toEqual([]);
  });

  test.each([
    ['Naples Pier', 'destroyed', false, false],
    ['Rod and Reel Pier', 'destroyed', false, false],
    ['Ballast Point Pier', 'closed', false, false],
    ['Bokeelia Fishing Pier', 'private', false, false],
    ['Anger Fishing Pier', 'doubtful', true, false],
    ['South Skyway Fishing Pier', 'partly_closed', true, true],
  ])('%s is %s: on foot %s, recommended %s', (name, state, isOnFoot, recommended) => {
    expect(named(name)).toMatchObject({ status: { state }, shore_access: isOnFoot, recommended });
  });

  test('nobody is sent on foot to an island without a road, or onto a highway', () => {
    const boatOnly =
      /^(Anclote Key|Three Rooker|Caladesi|Shell Key|Egmont|Passage Key|Tarpon Key|Jewfish Key|Knight Island|Don Pedro|Little Gasparilla|Cayo Costa|North Captiva|Useppa|Keewaydin|Cape Romano|Gordon Pass south|Sunshine Skyway Bridge|Howard Frankland|Gandy Bridge)|interstate/;
    expect(namesWhere(({ name }) => boatOnly.test(name)).length).toBeGreaterThan(30);
    expect(namesWhere((spot) => boatOnly.test(spot.name) && spot.shore_access)).toEqual([]);
    expect(named('Ringling Bridge').shore.rules).toEqual(['Walkway; fish only where signs allow.']);
  });

  test('water closed to entry holds no spot, and spots beside closures say so', () => {
    const closed = closedWaters.features.filter(isPolygon);
    expect(closed.map(({ properties }) => properties.id)).toContain('macdill');
    expect(solidParts(overlap(features.flatMap(shapeOf), closed.flatMap(shapeOf)))).toEqual([]);
    expect(named('Picnic Island flat').cautions.join()).toMatch(/MacDill.*no entry/);
    expect(named('Tarpon Key').cautions.join()).toMatch(/no landing/);
    expect(named('Sunshine Skyway Bridge').cautions.join()).toMatch(/no stopping/);
  });

  test.each([
    ['Broken Islands', '2027-06-01', '2027-01-09'],
    ['Carlos Point', '2027-08-31', '2027-09-01'],
  ])('%s is not recommended on %s, but is on %s', (name, ...dates) => {
    expect(dates.map((date) => isRecommended(named(name), date))).toEqual([false, true]);
  });

  test('every spot has a ramp, and no way by water is shorter than a straight line', () => {
    const hasRamp = (spot) => spot.launches.some(({ id }) => launchesById.get(id).kind === 'ramp');
    const takesShortCut = (spot) =>
      spot.launches.some(
        ({ id, miles }) => miles * METERS_PER_MILE < distanceM(spot, launchesById.get(id)),
      );
    expect(namesWhere((spot) => !hasRamp(spot) || takesShortCut(spot))).toEqual([]);
  });

  test('a ramp across the road from a beach is no way to reach it by boat', () => {
    const ramp = launches.find(({ name }) => name === 'Manasota Beach Park ramp');
    expect(distanceM(named('Manasota Beach'), ramp)).toBeLessThan(800);
    expect(named('Manasota Beach').launches[0].miles).toBeGreaterThan(7);
    expect(named('Manasota Beach Bridge').launches.map(({ id }) => id)).toContain(ramp.id);
  });
});
