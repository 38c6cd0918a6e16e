import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSnapshot } from '../steps/cut/snapshot.js';
import { readGazetteer, writeGazetteer } from '../steps/gazetteer/tables.js';
import { createDraft } from '../steps/measure/draft.js';
import { fromRecord, mergeRows } from '../steps/measure/records.js';
import { loadSea } from '../steps/water/sea.js';

const gazetteer = readGazetteer();
const placeNamed = (name) => gazetteer.places.find((place) => place.name === name);

describe('the tables', () => {
  let folder;
  const contents = () =>
    readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
  const editPlaces = (edit) => {
    const file = join(folder, 'places.csv');
    writeFileSync(file, edit(readFileSync(file, 'utf8')));
  };

  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'gazetteer-'));
    cpSync(new URL('../sources/gazetteer', import.meta.url), folder, { recursive: true });
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test('are written back exactly as they were, even after a spreadsheet has saved one', () => {
    const before = contents();
    editPlaces((text) => `\ufeff${text.replaceAll('\n', '\r\n')}\r\n`);
    writeGazetteer(readGazetteer(folder), folder);
    expect(contents()).toEqual(before);
  });

  test.each([
    [
      'a misspelt type',
      'Gandy Bridge,bridge',
      'Gandy Bridge,brige',
      /places.csv, Gandy Bridge: type/,
    ],
    ['a lost minus sign', /(Gandy Bridge,bridge,span,[\d.]+,)-/, '$1', /Gandy Bridge: lon/],
    ['an unquoted comma', 'Gandy Bridge,', 'Gandy Bridge, Tampa,', /places.csv: .* line \d+/],
    [
      'a copied id',
      placeNamed('Gandy Bridge').id,
      placeNamed('Pier 60').id,
      /Gandy Bridge: the id \w+ is used twice/,
    ],
  ])('name the row that has %s', (_, right, wrong, message) => {
    editPlaces((text) => text.replace(right, wrong));
    expect(() => readGazetteer(folder)).toThrow(message);
  });

  test('are all left alone when one value cannot be written', () => {
    const before = contents();
    const broken = { ...gazetteer, places: [], labels: [{ ...gazetteer.labels[0], name: null }] };
    expect(() => writeGazetteer(broken, folder)).toThrow();
    expect(contents()).toEqual(before);
  });
});

describe('measuring again', () => {
  test('keeps corrections, fills blanks, adds rows and tells where the source differs', () => {
    const differences = [];
    const merged = mergeRows(
      [{ id: 'a', lanes: 3, fee: null, restrooms: false }],
      [
        { id: 'a', lanes: 2, fee: '$5', restrooms: null },
        { id: 'b', lanes: 1 },
      ],
      (row, column, value) => differences.push([row.id, column, value]),
    );
    expect(merged).toEqual([
      { id: 'a', lanes: 3, fee: '$5', restrooms: false },
      { id: 'b', lanes: 1 },
    ]);
    expect(differences).toEqual([['a', 'lanes', 2]]);
  });

  test('finds a renamed place by its source record, and never brings back one left out', () => {
    const draft = createDraft(gazetteer, () => {});
    draft.add([
      { ...fromRecord('nbi-100300'), name: 'Old Tampa Bay bridge' },
      gazetteer.leftOut[0],
    ]);
    expect(draft.places).toEqual(gazetteer.places);
  });

  test('leaves out a new place that fails, but only reports an old one', () => {
    const reports = [];
    const draft = createDraft(gazetteer, (line) => reports.push(line));
    const newcomer = { ...placeNamed('Bull Bay'), ...fromRecord('gnis:1'), name: 'New Bay' };
    draft.add([newcomer]);
    [newcomer, placeNamed('Bull Bay')].forEach((place) => draft.reject(place, 'Too small'));
    expect(draft.places).toEqual(gazetteer.places);
    expect(draft.leftOut().at(-1)).toMatchObject({ name: 'New Bay', reason: 'Too small' });
    expect(reports).toEqual([expect.stringMatching(/^Check Bull Bay .*: Too small$/)]);
  });
});

describe('the build', () => {
  let sea;
  const build = (tables) => () =>
    buildSnapshot(sea, { ...gazetteer, closedWaters: [], ...tables }, () => {});
  beforeAll(() => {
    sea = loadSea();
  });

  test('refuses every row that it cannot cut, by name', () => {
    const inland = { lat: 27.3, lon: -82.2 };
    const midBay = { lat: 27.7, lon: -82.58 };
    const faults = [
      [
        { ...placeNamed('Pier 60'), name: 'Merry Pier' },
        'Another spot in its region has this name',
      ],
      [
        { ...placeNamed('Naples Pier'), id: gazetteer.leftOut[0].id },
        'Its id is in left-out.csv, and is never reused',
      ],
      [{ ...placeNamed('Stump Pass'), ...midBay, line: [midBay] }, 'No shore on both sides'],
      [{ ...placeNamed('Bull Bay'), ...inland }, 'No free water within 450 m'],
      [{ ...placeNamed('Hemp Key'), ...inland }, 'The coast has no small island here'],
      [{ ...placeNamed('Gandy Bridge'), line: null }, 'A span needs its line'],
    ];
    const places = [
      placeNamed('Merry Pier'),
      placeNamed('Redfish Pass'),
      ...faults.map(([place]) => place),
    ];
    const message = faults
      .map(([{ name, id }, why]) => `Cannot cut ${name} (${id}): ${why}`)
      .join('\n');
    expect(build({ places })).toThrow(new Error(message));
  });

  test('refuses a closed water without its corners', () => {
    const macDill = gazetteer.closedWaters.find(({ id }) => id === 'macdill');
    expect(build({ closedWaters: [{ ...macDill, line: null }] })).toThrow(
      /Cannot cut MacDill.*needs its line/,
    );
  });
});
