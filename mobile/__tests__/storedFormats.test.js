// Phones hold these texts, as the first release wrote them. Add a new version's beside them, and
// never edit one to make a test pass.
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { jest } from '@jest/globals';
import { selectCatchDrafts, selectDraftFields } from '../store/catchDrafts.js';
import * as logbook from '../store/logbook/index.js';
import { deliverLogout } from '../store/session/keeping.js';
import { selectAccount, selectPlan } from '../store/session/slice.js';
import * as fileSystem from './support/fileSystem.js';
import { startLogPhone } from './support/logPhone.js';
import { createDevice } from './support/phone.js';
import { answering, OFFLINE } from './support/signals.js';

jest.unstable_mockModule('expo-file-system', () => fileSystem);
jest.unstable_mockModule('react-native', () => ({ Platform: { OS: 'ios' } }));
const { photoStore } = await import('../services/device/photoStore.js');

const VERSION_1 = {
  'v1/preferences': `{"isOnboarded":true,"onboardingPanel":2,"region":"naples","access":"shore",
    "layers":["catches"]}`,
  'v1/account': `{"user":{"id":"u","email":"ann@example.com","region":"naples",
    "created_at":"2026-12-01T12:00:00.000Z","trial_ends_at":"2026-12-15T12:00:00.000Z",
    "pro_expires_at":"2027-02-01T12:00:00.000Z","plan":"pro","has_password":true},
    "serverTimeMs":1799503200000,"phoneAheadMs":0,"hasUnsentRegion":true}`,
  'v1.tokens': '{"userId":"u","access":"access-1","refresh":"refresh-1","savedAtMs":1799503200000}',
  'v1.logout': '{"refresh_token":"refresh-0"}',
  'v1/log/u/boats/b': `{"edits":[],
    "saved":{"name":"Skiff","length_ft":17,"updated_at":"2027-01-09T13:00:00.000Z"}}`,
  'v1/log/u/gear/g': '{"edits":[{"id":"e1","fields":{"name":"Spoon","kind":"lure"}}]}',
  'v1/log/u/trips/t': '{"edits":[],"deleted":true}',
  'v1/log/u/trips/t2': `{"edits":[],"saved":{"started_at":"2027-01-08T11:00:00.000Z",
    "ended_at":"2027-01-08T15:00:00.000Z","boat_id":"b","spot_ids":["s"],"notes":"Windy",
    "updated_at":"2027-01-09T13:00:00.000Z"}}`,
  'v1/log/u/home_waters/h': `{"edits":[],
    "saved":{"spot_id":"s","updated_at":"2027-01-09T13:00:00.000Z"}}`,
  'v1/log/u/catches/c': `{"edits":[{"id":"e2","fields":{"notes":"Edited"}}],
    "photo":{"name":"1_a","key":"k"},
    "saved":["snook","ai",0.9,30,"2027-01-09T12:00:00.000Z",27.76,-82.63,"s","t","g",true,"","k",
    "2027-01-09T13:00:00.000Z",[0.14,"falling",9,45,61,0.05,"none","dawn",false]]}`,
  'v1/log/u/sync': `{"cursor":"cursor-1","syncedAtMs":1799503200000,"badges":[
    {"code":"first_catch","earned_at":"2027-01-09T13:00:00.000Z","celebrated":true},
    {"code":"slam","earned_at":"2027-01-09T13:30:00.000Z","celebrated":false}]}`,
  'v1/log/u/draft': `{"/s/":{"params":{"spotId":"s"},"fields":{"species":"redfish",
    "length_in":"22.5","notes":"Half writ","photo_name":null,"time_source":"clock",
    "caught_at":"2027-01-09T14:30:00.000Z","lat":27.76,"lon":-82.63,"place_source":"spot"}}}`,
  'v1/log/u/stamp': '"stamp-1"',
};

const NO_SERVER = { address: '', clock: { nowMs: () => Date.parse('2027-01-09T15:00:00Z') } };

let documents;
let phone;

beforeAll(async () => {
  documents = await mkdtemp(path.join(tmpdir(), 'grassline-phone-'));
  fileSystem.Paths.document = pathToFileURL(documents).href;
  await mkdir(path.join(documents, 'photos/u'), { recursive: true });
  await writeFile(path.join(documents, 'photos/u/1_a.full.jpg'), 'A snook');
});
beforeEach(async () => {
  const device = createDevice();
  await device.multiSet(Object.entries(VERSION_1));
  const services = { photos: photoStore };
  phone = await startLogPhone({ stack: NO_SERVER, device, services, signal: OFFLINE });
});
afterAll(() => rm(documents, { recursive: true }));

/** From now on, keeps the latest request to each path, which `signals` may answer. */
const watchRequests = (signals = {}) => {
  const sent = {};
  phone.signal = (request) => {
    const { url, headers, data = 'null' } = request;
    sent[url] = { authorization: headers.Authorization, ...JSON.parse(data) };
    return (signals[url] ?? OFFLINE)(request);
  };
  return sent;
};

test('preferences and the account', () => {
  expect(phone.store.getState().preferences).toMatchObject(JSON.parse(VERSION_1['v1/preferences']));
  expect(phone.select(selectAccount)).toMatchObject(JSON.parse(VERSION_1['v1/account']));
  expect(phone.select(selectPlan)).toBe('pro');
});

test('the tokens, the cursor and an unsent sign-out are what the server is sent', async () => {
  const sent = watchRequests({ '/sync': answering(401) });
  await phone.dispatch(logbook.syncNow());
  await phone.dispatch(deliverLogout());

  expect(sent).toMatchObject({
    '/sync': { authorization: 'Bearer access-1', since: 'cursor-1' },
    '/auth/refresh': { refresh_token: 'refresh-1' },
    '/auth/logout': { refresh_token: 'refresh-0' },
  });
});

test('a catch, with its unsent edit, conditions and photo', async () => {
  expect(phone.catches()).toMatchObject([
    {
      ...{ id: 'c', species: 'snook', species_source: 'ai', ai_confidence: 0.9, length_in: 30 },
      ...{ caught_at: '2027-01-09T12:00:00.000Z', lat: 27.76, lon: -82.63, spot_id: 's' },
      ...{ trip_id: 't', gear_id: 'g', released: true, notes: 'Edited', photo_key: 'k' },
      photo_name: '1_a',
      conditions: {
        ...{ tide_ft: 0.14, tide_phase: 'falling', wind_mph: 9, wind_dir_deg: 45, air_f: 61 },
        ...{ moon_phase: 0.05, solunar: 'none', light: 'dawn', is_sample: false },
      },
    },
  ]);

  const { uri } = await phone.dispatch(logbook.openPhoto(phone.catches()[0], { size: 'full' }));
  expect(await readFile(new URL(uri), 'utf8')).toBe('A snook');
});

test('the rest of the log', () => {
  expect(phone.select(logbook.selectBoats)).toMatchObject([{ name: 'Skiff', length_ft: 17 }]);
  expect(phone.select(logbook.selectGear)).toMatchObject([{ name: 'Spoon', kind: 'lure' }]);
  expect(phone.select(logbook.selectTrips)).toMatchObject([
    { id: 't2', ...JSON.parse(VERSION_1['v1/log/u/trips/t2']).saved },
  ]);
  expect(phone.select(logbook.selectHomeSpotIds)).toEqual(['s']);
  expect(phone.select(logbook.selectUnsentCount)).toBe(3);
  expect(phone.select(logbook.selectSyncState).syncedAtMs).toBe(1799503200000);
  expect(phone.select(logbook.selectEarnedBadges)).toHaveLength(2);
  expect(phone.select(logbook.selectBadgesToCelebrate)).toEqual(['slam']);
});

test('a half-written catch', () => {
  const [draft] = Object.values(JSON.parse(VERSION_1['v1/log/u/draft']));
  expect(phone.select(selectCatchDrafts)).toEqual([draft]);
  expect(phone.select(selectDraftFields, { spotId: 's' })).toEqual(draft.fields);
});
