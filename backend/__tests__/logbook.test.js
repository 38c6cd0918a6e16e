import { randomUUID } from 'node:crypto';
import { atlas } from '@grassline/chart/atlas.js';
import { createMember } from '@grassline/dev/logins.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { createAtlas } from '@grassline/rules/spots';
import { toIso } from '@grassline/rules/time';
import { RECORD_FIELDS, RECORD_KINDS } from '@grassline/rules/validation';
import { jest } from '@jest/globals';
import times from 'es-toolkit/compat/times';
import fc from 'fast-check';
import supertest from 'supertest';
import { apiFor } from './support/calls.js';
import { startTwin } from './support/twins.js';

const flat = atlas.spots.find(({ type }) => type === 'flat');
const BY_ST_PETE_STATION = { lat: 27.7606, lon: -82.6269 };
const FISH = { species: 'snook', caught_at: '2027-01-09T12:00:00.000Z', ...BY_ST_PETE_STATION };
const VALID = {
  catches: FISH,
  trips: { started_at: '2027-01-09T11:00:00Z' },
  boats: { name: 'Skiff' },
  gear: { name: 'Spoon', kind: 'lure' },
  home_waters: { spot_id: flat.id },
};

let stack;
let member;
let api;

beforeAll(async () => {
  stack = await startTestStack();
});
beforeEach(async () => {
  stack.clock.set('2027-01-09T20:00:00Z');
  member = await createMember(stack);
  api = apiFor(stack, member);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => stack.stop());

const put = (kind, fields, id = randomUUID()) => api.put(`/${kind}/${id}`).send(fields);
const create = async (kind, fields) =>
  (await put(kind, { ...VALID[kind], ...fields }).expect(200)).body;
const list = async (kind, since) => (await api.get(`/${kind}`).query({ since }).expect(200)).body;
const fill = (fish) => api.post(`/catches/${fish.id}/conditions`);

test('a plain PUT is given its spot and trip, and a replay changes nothing', async () => {
  const trip = await create('trips');
  const fields = { ...FISH, lat: flat.lat, lon: flat.lon, user_id: randomUUID(), conditions: {} };
  const fish = await create('catches', fields);
  expect(fish).toMatchObject({
    user_id: member.user.id,
    spot_id: flat.id,
    trip_id: trip.id,
    conditions: null,
    conditions_status: 'pending',
  });

  const { cursor, ...page } = await list('catches');
  expect(page).toMatchObject({ items: [fish], has_more: false });
  await put('catches', fields, fish.id).expect(200, fish);
  await put('catches', fish, fish.id.toUpperCase()).expect(200, fish);
  expect(await list('catches', cursor)).toMatchObject({ items: [], cursor });
  for (const unknown of ['2099-01-01T00:00:00Z', randomUUID()]) {
    expect(await list('catches', unknown)).toMatchObject({ items: [fish], is_reset: true });
  }

  const moved = await put('catches', { ...fish, lat: 27, lon: -84 }, fish.id);
  expect(moved.body).toMatchObject({ species: 'snook', spot_id: null });
  await put('catches', { lat: 26 }, fish.id).expect(400, /lon: /);
});

test('a catch sent back whole is edited as if only its changes had been sent', async () => {
  const isOwnCentre = (spot) => atlas.spotAt(spot) === spot;
  const neighbourOf = (spot) => {
    const alone = createAtlas([atlas.feature(spot.id)]);
    return atlas.spots.find((other) => other !== spot && alone.spotAt(other) && isOwnCentre(other));
  };
  const from = atlas.spots.find((spot) => isOwnCentre(spot) && neighbourOf(spot));
  const to = neighbourOf(from);
  const identified = { species_source: 'ai', ai_confidence: 0.9 };
  const { body: fish } = await fill(
    await create('catches', { ...identified, lat: from.lat, lon: from.lon }),
  );
  const sendBack = async (edit) =>
    (await put('catches', { ...fish, ...edit }, fish.id).expect(200)).body;

  expect(await sendBack({ notes: 'Dock light', caught_at: '2027-01-09T07:00-05:00' })).toEqual({
    ...fish,
    notes: 'Dock light',
    updated_at: expect.any(String),
  });
  expect(await sendBack({ species: 'jack', lat: to.lat, lon: to.lon })).toMatchObject({
    species_source: 'user',
    ai_confidence: null,
    spot_id: to.id,
    conditions_status: 'pending',
  });
});

test('one member’s waiting writes leave connections for everyone else', async () => {
  const { logbook } = stack.context.services;
  const other = apiFor(stack, await createMember(stack));
  const othersWrite = () => other.put(`/gear/${randomUUID()}`).send(VALID.gear).expect(200);
  await Promise.all([
    logbook.write(member.user.id, othersWrite),
    ...times(30, () => logbook.write(member.user.id, () => {})),
  ]);
});

test('deletions are tombstones that beat edits, and keep what referred to them', async () => {
  const [boat, gear] = [await create('boats'), await create('gear')];
  const trip = await create('trips', { boat_id: boat.id });
  const fish = await create('catches', { gear_id: gear.id });
  const { cursor } = await list('catches');

  await api.delete(`/boats/${boat.id}`).expect(204);
  expect((await list('trips', cursor)).items).toMatchObject([{ id: trip.id, boat_id: null }]);
  await api.delete(`/gear/${gear.id}`).expect(204);
  await put('trips', { deleted: true }, trip.id).expect(200, { id: trip.id, deleted: true });
  expect((await list('catches', cursor)).items).toMatchObject([
    { id: fish.id, trip_id: null, gear_id: null },
  ]);

  await put('gear', VALID.gear, gear.id).expect(410);
  expect((await list('gear')).items).toEqual([{ id: gear.id, deleted: true }]);
  expect(await create('catches', { gear_id: gear.id })).toMatchObject({ gear_id: null });
});

test('nobody reads or changes another member’s log, even knowing its ids', async () => {
  const fish = await create('catches');
  const { cursor } = await list('catches');
  const other = apiFor(stack, await createMember(stack));
  await other.put(`/catches/${fish.id}`).send({ notes: 'Mine now' }).expect(400);
  await other.post(`/catches/${fish.id}/conditions`).expect(404);
  expect((await other.post('/sync').send({ since: cursor })).body).toMatchObject({
    items: [],
    badges: [],
  });
  await other.delete(`/catches/${fish.id}`);
  await supertest(stack.address).get('/catches').expect(401);
  expect((await list('catches')).items).toEqual([fish]);
});

test('each invalid field gets a message that names it', async () => {
  for (const [kind, field, ...values] of [
    ['catches', 'length_in', 95, 1e308, 'long'],
    ['catches', 'notes', 'a\0b', 'a\ud83d', 'x'.repeat(1001), 7],
    [
      'catches',
      'caught_at',
      '2027-01-09T20:06:00Z',
      '0001-01-01T00:00:00Z',
      '2026-02-30T10:00:00Z',
    ],
    ['catches', 'caught_at', '9999-12-31T23:59:59-23:00', '2027-01-09T07:00:00', 0, null],
    ['catches', 'lat', 91, '27', null],
    ['catches', 'species', 'constructor', ''],
    ['catches', 'ai_confidence', 2],
    ['catches', 'trip_id', 'tuesday'],
    ['catches', 'photo_key', randomUUID(), '../photo'],
    ['trips', 'ended_at', '2027-01-09T10:00:00Z'],
    ['trips', 'spot_ids', ['\0'], 'abc'],
    ['boats', 'name', ' ', 'x'.repeat(41)],
    ['gear', 'name', 'x'.repeat(61)],
    ['gear', 'kind', 'net'],
    ['home_waters', 'spot_id', 'nowhere'],
  ]) {
    for (const value of values) {
      const { status, body } = await put(kind, { ...VALID[kind], [field]: value });
      expect([value, status, body.message]).toEqual([
        value,
        400,
        expect.stringMatching(`^${field}: `),
      ]);
    }
  }
  await create('catches', { caught_at: '2027-01-09T20:04:00Z' });
  await put('catches', FISH, 'seven').expect(400, /id: /);
  await api
    .post('/sync')
    .send({ changes: Array(201).fill({}) })
    .expect(400, /at most 200/);
});

test('generated values are stored whole or rejected, and never fail the others in their batch', async () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.double({ min: -90, max: 90, noNaN: true }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom("'; --", '$1 $$ :id ?', '\\', { toString: 1 }),
    fc.date({ min: new Date('1900'), max: new Date('2030'), noInvalidDate: true }).map(toIso),
  );
  const change = fc.constantFrom(...RECORD_KINDS, 'catches', 'catches').chain((kind) =>
    fc.tuple(fc.constantFrom(...RECORD_FIELDS[kind]), value).map(([field, odd]) => ({
      kind,
      id: randomUUID(),
      edits: [{ id: randomUUID(), fields: { ...VALID[kind], [field]: odd } }],
    })),
  );
  for (const seed of [1, 2]) {
    const changes = fc.sample(change, { seed, numRuns: 200 });
    const { results } = (await api.post('/sync').send({ changes }).expect(200)).body;
    expect(results).toHaveLength(200);
    for (const { id, record } of results.filter((result) => result.record?.notes)) {
      expect(record.notes).toBe(
        changes.find((each) => each.id === id).edits[0].fields.notes.trim(),
      );
    }
  }
});

test('a reader that follows its cursor misses nothing that two API processes write at once', async () => {
  const second = await startTwin(stack);
  const apis = [api, apiFor(second, member)];
  const ids = times(40, () => randomUUID());

  let isWriting = true;
  const writes = Promise.all(
    ids.map((id, i) => apis[i % 2].put(`/gear/${id}`).send(VALID.gear).expect(200)),
  ).finally(() => (isWriting = false));

  const seen = [];
  for (let cursor, isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await list('gear', cursor);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.cursor;
  }
  await writes.finally(second.stop);
  expect(seen.sort()).toEqual(ids.sort());
});

describe('conditions', () => {
  test('are those of the catch’s own time and place', async () => {
    stack.standIns.weather.setWind({ mph: 9, fromDeg: 45 });
    const { body } = await fill(await create('catches')).expect(200);
    expect(body.conditions_status).toBe('filled');
    // The new moon of 2027-01-07 20:24 UTC was 1.65 days before.
    expect(body.conditions).toMatchObject({
      tide_ft: expect.closeTo(0.14, 1),
      tide_phase: 'falling',
      wind_mph: expect.closeTo(9, 0),
      wind_dir_deg: 45,
      moon_phase: expect.closeTo(0.055, 1.7),
    });
  });

  test('leave out what nothing can know, and are filled all the same', async () => {
    const old = await fill(await create('catches', { caught_at: '1985-06-01T12:00:00Z' }));
    expect(old.body.conditions).toMatchObject({ tide_ft: expect.any(Number), wind_mph: null });
    const polar = await fill(await create('catches', { lat: 90, lon: 180 }));
    expect(polar.body.conditions).toMatchObject({ tide_ft: null, light: null, wind_mph: null });
  });

  test('that arrive after the catch has moved are discarded', async () => {
    const fish = await create('catches', { caught_at: '2027-01-09T13:00:00-05:00' });
    jest.spyOn(stack.context.services.weather, 'conditionsAt').mockImplementationOnce(async () => {
      await put('catches', { caught_at: '2027-01-09T07:00:00-05:00' }, fish.id);
      return { wind_mph: 40 };
    });
    expect((await fill(fish)).body.conditions_status).toBe('pending');
    expect((await fill(fish)).body.conditions.tide_phase).toBe('falling');
    expect((await put('catches', { notes: 'x' }, fish.id)).body.conditions_status).toBe('filled');
  });
});

test('the profile is rebuilt after every change, and costs no query in between', async () => {
  const { database, models, services } = stack.context;
  const readUser = () => models.User.findByPk(member.user.id, { raw: true });
  const fallingWeight = async () =>
    (await services.logbook.profileOf(await readUser())).bias.find(
      ({ spot_id: spotId, factor }) => spotId === null && factor === 'tide_falling',
    )?.weight ?? 0;

  const weights = [];
  let last;
  for (let i = 0; i < 5; i += 1) {
    last = await create('catches');
    weights.push(await fallingWeight());
  }
  await api.delete(`/catches/${last.id}`);
  await create('home_waters');
  expect([...weights, await fallingWeight()]).toEqual([0, 0, 6, 8, 10, 8]);

  const scores = await api.get('/scores').query({ region: 'tampa_bay' });
  expect(scores.body.bias).toContainEqual({
    spot_id: null,
    factor: 'tide_falling',
    weight: 8,
    catches: 4,
  });

  const user = await readUser();
  const query = jest.spyOn(database, 'query');
  expect((await services.logbook.profileOf(user)).homeSpotIds).toEqual([flat.id]);
  expect(query).not.toHaveBeenCalled();
});
