import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rulerAt } from '@grassline/rules/geometry';
import { HABITAT_KINDS } from '@grassline/rules/spots';
import { sum } from 'd3-array';
import { atlas } from '../atlas.js';
import { importHabitat } from '../steps/habitat/importHabitat.js';
import { readHabitatLayer } from '../steps/habitat/layers.js';

const EDITED_MS = Date.parse('2026-05-13T18:00:00Z');

const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

const square = (properties, lon, lat, side = 0.004) =>
  feature(properties, 'Polygon', [
    [0, 1, 1, 0, 0].map((east, i) => [lon + east * side, lat + (i === 2 || i === 3) * side]),
  ]);

const reef = (DeployID, lat, properties) =>
  feature({ DeployID, MatCat: 'Rock', last_edited_date: EDITED_MS, ...properties }, 'Point', [
    -82.9,
    lat,
    0,
  ]);

const acresIn = (features) =>
  sum(
    features.flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates] : coordinates,
    ),
    (polygon) => rulerAt(polygon[0][0][1]).area(polygon) / 4046.86,
  );

const withValue = ({ features }, field, value) =>
  features.filter(({ properties }) => properties[field] === value);

const GRASS = Array.from({ length: 7 }, (_, i) =>
  square(
    { SEAGRASS: i < 3 ? 'Continuous' : 'Discontinuous', SOURCEDATE: '2022' },
    -82.6,
    27.6 + i / 50,
  ),
);

const LAYERS = {
  15: { name: 'Seagrass Statewide', features: GRASS },
  17: {
    name: 'Oyster Beds',
    features: [
      square({ DESCRIPT: 'Oyster', SOURCEDATE: '2008-2012' }, -81.86, 26.42, 0.001),
      square({ DESCRIPT: 'Oyster', METADATA: 'oysters_2021' }, -81.8495, 26.4005, 0.0001),
      square({ DESCRIPT: 'Oyster', SOURCEDATE: '2021' }, -81.849, 26.401, 0.0001),
    ],
  },
  12: {
    name: 'Artificial Reefs',
    features: [
      reef('ZZ0001', 27.5, { Name: 'Barge Reef #1', Depth: 20, DDate: 19880000 }),
      reef('ZZ0002', 27.502, { Name: 'Barge Reef #2', Depth: 24, DDate: 20030900 }),
      reef('ZZ0003', 27.6, { Name: 'Old Site', Depth: 0, DDate: 19919999 }),
      reef('ZZ0004', 27.7, { Name: null, Depth: 9, DDate: 0, last_edited_date: null }),
      reef('ZZ0005', 27.8, { Name: 'Rubble', DDate: '19880000', last_edited_date: '2025-03-25' }),
    ],
  },
  3: {
    name: 'Seagrass in 2024',
    features: [
      square({ FLUCCSCODE: 9116 }, -82.6, 27.3),
      square({ FLUCCSCODE: '9113' }, -82.6, 27.35),
      square({ FLUCCSCODE: 6540 }, -82.6, 27.4, 0.001),
      square({ FLUCCSCODE: 5400 }, -82.7, 27.3, 0.1),
      square({ FLUCCSCODE: 0 }, -82.5, 27.3, 0.1),
    ],
  },
};

/** Like ArcGIS at its most awkward: it sends two records a page, whatever it advertises. */
const answerFor = ({ pathname, searchParams: query }) => {
  const { name, features } = LAYERS[pathname.split('/')[2]];
  if (!pathname.endsWith('/query')) {
    return { name, maxRecordCount: 3, fields: [{ name: 'FID', type: 'esriFieldTypeOID' }] };
  }
  if (query.has('returnCountOnly')) return { count: features.length };
  if (query.get('orderByFields') !== 'FID' || query.get('outSR') !== '4326') {
    return { error: { code: 400, message: 'Invalid query' } };
  }
  const offset = Number(query.get('resultOffset'));
  return { features: features.map((each, id) => ({ ...each, id })).slice(offset, offset + 2) };
};

let scratch;
let into;
let interfere;

const server = createServer((req, res) => {
  const url = new URL(req.url, 'http://localhost');
  const body = interfere?.(url, res) ?? answerFor(url);
  res.end(typeof body === 'string' ? body : JSON.stringify(body));
});

const layerAt = (number) => `http://127.0.0.1:${server.address().port}/MapServer/${number}`;

const importServices = async (settings) => {
  const lines = [];
  const env = {
    HABITAT_SEAGRASS_URL: layerAt(15),
    HABITAT_OYSTER_URL: `${layerAt(17)}/`,
    HABITAT_REEF_URL: `${layerAt(12)}/query?where=1%3D1`,
    ...settings,
  };
  await importHabitat({ env, into, report: (line) => lines.push(line) });
  return lines;
};

const importFiles = async (files) => {
  const from = await mkdtemp(join(scratch, 'from-'));
  for (const [name, features] of Object.entries(files)) {
    const text = typeof features === 'string' ? features : JSON.stringify({ features });
    await writeFile(join(from, name), text);
  }
  await importHabitat({ from, into, report: () => {} });
};

const readLayers = () => Promise.all(HABITAT_KINDS.map((kind) => readHabitatLayer(kind, into)));

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'grassline-habitat-'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(async () => {
  into = await mkdtemp(join(scratch, 'into-'));
  interfere = null;
});

afterAll(async () => {
  server.close().closeAllConnections();
  await rm(scratch, { recursive: true });
});

test('before any import, the layers give the figures surveyed in each spot', async () => {
  const [grass, oysters, reefs] = await readLayers();
  const spotOf = ({ properties }) => atlas.spot(properties.id.split('-')[1]);

  for (const layer of [grass, oysters, reefs]) {
    expect(layer.origin).toBe('gazetteer');
    expect(layer.features.length).toBeGreaterThan(100);
    expect(layer.survey_years[0]).toBeGreaterThan(2000);
  }
  expect(grass).toMatchObject({
    unsurveyed_regions: ['naples'],
    partly_surveyed_regions: ['charlotte_harbor'],
  });
  const covers = (density) => withValue(grass, 'density', density).map((f) => spotOf(f).grass_pct);
  expect(Math.min(...covers('continuous'))).toBeGreaterThan(Math.max(...covers('patchy')));
  expect(sum(oysters.features, (each) => each.properties.acres)).toBeCloseTo(
    sum(atlas.spots, (spot) => spot.oyster_acres),
  );
});

test('pages through FWC’s three layers', async () => {
  expect(await importServices()).toContain('  4 of 7 records');
  const [grass, oysters, reefs] = await readLayers();

  expect(grass).toMatchObject({
    origin: 'survey',
    survey_years: [2022, 2022],
    unsurveyed_regions: ['sarasota', 'charlotte_harbor', 'naples'],
    partly_surveyed_regions: ['tampa_bay'],
  });
  expect(withValue(grass, 'density', 'continuous')).toHaveLength(3);
  expect(acresIn(grass.features)).toBeCloseTo(acresIn(GRASS), 0);

  expect(oysters.survey_years).toEqual([2012, 2021]);
  expect(oysters.features).toMatchObject([
    { geometry: { type: 'Polygon' }, properties: { acres: expect.closeTo(2.73, 1) } },
    { geometry: { type: 'Point' }, properties: { acres: expect.closeTo(0.055, 2) } },
  ]);

  expect(reefs.features.map(({ properties }) => properties)).toMatchObject([
    { name: 'Barge Reef', depth_ft: 22, last_deployed_year: 2003, source_updated: '2026-05-13' },
    { name: 'Old Reef', depth_ft: null, last_deployed_year: null },
    { name: 'Unnamed Reef', last_deployed_year: null, source_updated: '2026-05-13' },
    { name: 'Rubble Reef', last_deployed_year: 1988, source_updated: '2025-03-25' },
  ]);
});

test('reads the water district’s one layer of every kind of bottom, past an empty page', async () => {
  interfere = ({ searchParams: query }) => {
    if (query.get('resultOffset') === '0') return { features: [], exceededTransferLimit: true };
    query.set('resultOffset', query.get('resultOffset') - 3);
  };
  await importServices({ HABITAT_SEAGRASS_URL: layerAt(3), HABITAT_OYSTER_URL: layerAt(3) });
  const [grass, oysters] = await readLayers();
  expect(grass.features.map(({ properties }) => properties)).toMatchObject([
    { density: 'continuous', source_updated: '2024-01-01' },
    { density: 'patchy' },
  ]);
  expect(oysters.features).toHaveLength(1);
});

test.each([
  [{ error: { code: 500, message: 'Unable to complete' } }, 200, 'answered "Unable to complete"'],
  [{ status: 'error', messages: ['No server machines'] }, 200, 'answered "No server machines"'],
  ['<html>Closed for the night</html>', 200, 'is not JSON'],
  [{}, 200, 'holds no list of features'],
  [{ features: [] }, 200, 'sent only 2 of its 5 records'],
  [{}, 503, 'answered HTTP 503'],
])('a late page of %j (%i) keeps the last good import', async (body, status, message) => {
  await importServices();
  const before = await readLayers();
  interfere = ({ pathname, searchParams: query }, res) => {
    if (!pathname.includes('/12/') || !(query.get('resultOffset') > 0)) return undefined;
    res.statusCode = status;
    return body;
  };
  await expect(importServices({ HABITAT_SEAGRASS_URL: layerAt(3) })).rejects.toThrow(message);
  expect(await readLayers()).toEqual(before);
});

test('the newer survey wins wherever it looked, and a folder replaces only its own kinds', async () => {
  await importServices();
  const bed = (lon, side) => square({ FLUCCSCODE: 9116 }, lon, 27.3, side);
  const [under, diedBack, beside] = [bed(-82.6), bed(-82.5955, 0.002), bed(-82.589)];
  await importFiles({
    'a-2020.geojson': [under, diedBack, beside],
    'b-2024.JSON': `\uFEFF${JSON.stringify({ features: [bed(-82.6), bed(-82.593)] })}`,
  });
  const [grass, oysters] = await readLayers();
  const acresFrom = (year) => acresIn(withValue(grass, 'source_updated', `${year}-01-01`));
  expect(acresFrom(2024)).toBeCloseTo(2 * acresIn([under]), 0);
  expect(acresFrom(2020)).toBeCloseTo(acresIn([beside]), 0);
  expect(oysters.origin).toBe('survey');
});

test('a ragged bed is thinned and cut at the chart’s edge, keeping its hole and acreage', async () => {
  const ring = (radius) =>
    Array.from({ length: 5001 }, (_, i) => {
      const angle = (2 * Math.PI * i) / 5000;
      const reach = radius + 0.00005 * Math.sin(400 * angle);
      return [-82.8 + reach * Math.cos(angle), 28.3 + reach * Math.sin(angle)];
    });
  const halfInside = feature({ FLUCCSCODE: 9113 }, 'Polygon', [ring(0.02), ring(0.01)]);
  await importFiles({ '2024.geojson': [halfInside, square({ FLUCCSCODE: 9113 }, -85, 29.7)] });
  const [{ features }] = await readLayers();
  expect(features).toHaveLength(1);
  expect(features[0].geometry.coordinates.flat().length).toBeLessThan(100);
  expect(Math.abs(acresIn(features) / acresIn([halfInside]) - 0.5)).toBeLessThan(0.01);
});

test.each([
  [{ 'notes.txt': '' }, 'holds no .geojson file'],
  [{ '2024.geojson': '{"features":[' }, '2024.geojson is not a GeoJSON FeatureCollection'],
  [{ '2024.geojson': [square({ CLASS: 1 }, -82.6, 27.3)] }, 'holds no seagrass, oysters or reefs'],
  [{ '2024.geojson': [square({ FLUCCSCODE: 9116 }, 530000, 410000, 90)] }, 'longitude, latitude'],
  [{ '2024.geojson': [feature({ FLUCCSCODE: 9116 }, 'Polygon', [1])] }, 'feature 1 is not a well'],
  [{ 'grass.geojson': [square({ FLUCCSCODE: 9116 }, -82.6, 27.3)] }, 'gives no survey year'],
  [{ 'all.json': [...GRASS, reef('ZZ1', 27, { last_edited_date: '05/06/2026' })] }, '2026-05-13'],
])('names what is wrong with folder %#', async (files, message) => {
  await expect(importFiles(files)).rejects.toThrow(message);
});
