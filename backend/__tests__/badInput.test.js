import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { createMember } from '@grassline/dev/logins.js';
import { plainPicture } from '@grassline/dev/pictures.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { RECORD_FIELDS } from '@grassline/rules/validation';
import { jest } from '@jest/globals';
import fc from 'fast-check';
import { apiFor, routesOf } from './support/calls.js';

/** Of each kind of fault, for each route. */
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 5);
const ID = randomUUID();

jest.setTimeout(RUNS * 20_000);

/** Between them these satisfy nearly every route, so that one odd value gets as far as it can. */
const SOUND = {
  email: 'angler@example.com',
  password: 'long enough',
  current_password: 'long enough',
  purpose: 'sign_in',
  code: '12345678',
  token: 'a.b.c',
  refresh_token: 'a.b.c',
  proof: 'proof',
  region: 'sarasota',
  species: 'snook',
  caught_at: '2027-01-09T12:00:00Z',
  lat: 27.33,
  lon: -82.56,
  started_at: '2027-01-09T11:00:00Z',
  name: 'Spoon',
  kind: 'lure',
};
const SOUND_QUERY = {
  region: 'sarasota',
  date: '2027-01-09',
  kind: 'oyster',
  since: 'start',
  size: 'full',
};
const SOUND_CHANGE = {
  kind: 'catches',
  id: ID,
  deleted: false,
  edits: [{ id: ID, fields: SOUND }],
};
const FIELDS = [...Object.keys(SOUND), ...Object.values(RECORD_FIELDS).flat(), '__proto__'];

const ODD_HEADERS = {
  Authorization: ['Bearer', 'Basic YTpi', 'Bearer e30.e30.', 'Bearer eyJhbGciOiJub25lIn0.e30.'],
  'Content-Type': ['application/json; charset=latin9', 'multipart/form-data', ';;'],
  'Content-Encoding': ['gzip', 'br', 'rot13'],
  'Accept-Encoding': ['identity;q=0', '*;q=x'],
  'X-Forwarded-For': ['::ffff:', 'unknown'],
  Range: ['bytes=9-1'],
};

let stack;
let jpeg;
let bystander;

const send = async (route, { member, params, query, headers, body }) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const reply = await fetch(`${stack.address}${path}?${new URLSearchParams(query)}`, {
    method,
    headers: { Authorization: `Bearer ${member.token}`, ...headers },
    body: method === 'GET' ? undefined : body,
  });
  return {
    status: reply.status,
    type: reply.headers.get('Content-Type'),
    text: await reply.text(),
  };
};

const exportOf = async (member) => {
  const { user, exported_at: at, ...tables } = (await apiFor(stack, member).get('/export')).body;
  return { ...tables, region: user.region };
};

beforeAll(async () => {
  stack = await startTestStack({ now: '2027-01-09T20:00Z' });
  jpeg = await plainPicture().jpeg().toBuffer();

  const member = await createMember(stack);
  const api = apiFor(stack, member);
  const { body: photo } = await api.post('/media').attach('photo', jpeg, 'fish.jpg');
  const fields = { ...SOUND, ...photo, notes: 'My secret spot' };
  const { body: fish } = await api.put(`/catches/${randomUUID()}`).send(fields).expect(200);
  const { cursor } = (await api.get('/catches')).body;
  bystander = { ...member, guessedIds: [fish.id, fish.photo_key, cursor] };
});
afterAll(() => stack.stop());

const formOf = (parts) => {
  const form = new FormData();
  for (const [name, value] of parts) form.append(name, value);
  return form;
};

/** One arbitrary for each part of a request that can be wrong. */
const faultsOf = (route, sound) => {
  const oddText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...bystander.guessedIds),
    fc.constantFrom('\0', "'; --", '$1 :id ?', 'constructor', '../x', '-1', '9'.repeat(1000)),
    fc.constantFrom('1900-01-01', '2099-12-31', '2027-02-30', '1950-01-01T00:00:00Z'),
  );
  const oddValue = fc.oneof(
    oddText,
    fc.jsonValue({ maxDepth: 3 }),
    fc.constantFrom('half \ud800 a pair', 1e308, -90, { $ne: null }, { toString: 1 }, [[]]),
  );
  const withOdd = (fields, names = Object.keys(fields)) =>
    fc
      .dictionary(fc.constantFrom(...names), oddValue, { minKeys: Math.ceil(names.length / 6) })
      .map((odd) => ({ ...fields, ...odd }));
  const json =
    route === 'POST /sync'
      ? fc.record({ since: oddText, changes: fc.tuple(withOdd(SOUND_CHANGE)) })
      : withOdd({ ...SOUND, user_id: bystander.user.id }, FIELDS);
  const damaged = (bytes) =>
    fc
      .tuple(fc.nat(bytes.length), fc.uint8Array())
      .map(([at, noise]) => new Blob([bytes.subarray(0, at), noise, bytes.subarray(at + 9)]));
  const part = fc.tuple(
    fc.constantFrom('photo', 'photo', 'a[b][9999999999]', '__proto__', ''),
    fc.oneof(damaged(jpeg), damaged(jpeg), oddText),
  );
  const inPath = fc.oneof(oddText.map(encodeURIComponent), fc.constantFrom('%', '%E0%A4'));
  const queryPair = fc.tuple(fc.constantFrom(...Object.keys(SOUND_QUERY), 'region[a]'), oddText);

  return [
    fc
      .constantFrom(...Object.entries(ODD_HEADERS))
      .chain(([name, values]) => fc.record({ [name]: fc.constantFrom(...values) }))
      .map((headers) => ({ headers })),
    ...[...route.matchAll(/:(\w+)/g)].map(([, name]) =>
      inPath.map((value) => ({ params: { ...sound.params, [name]: value } })),
    ),
    ...(route.startsWith('GET')
      ? [
          queryPair.map(([name, value]) => ({ query: { ...SOUND_QUERY, [name]: value } })),
          fc.record({ query: fc.array(queryPair, { minLength: 8 }) }),
        ]
      : [
          fc.record({ body: json.map((value) => JSON.stringify(value)) }),
          fc.record({ body: fc.oneof(fc.json(), damaged(Buffer.from(sound.body))) }),
          fc.record({ body: fc.array(part, { maxLength: 2 }).map(formOf) }),
        ]),
  ];
};

test('no route answers generated bad input with a server error or another member’s data', async () => {
  const before = await exportOf(bystander);
  const leak = new RegExp(`secret spot|${bystander.user.id}|${bystander.email}|\\.js:\\d`);
  const routes = routesOf(stack);
  expect(routes.length).toBeGreaterThan(40);

  for (const [seed, route] of routes.entries()) {
    const sound = {
      member: await createMember(stack),
      params: { ...SOUND_QUERY, key: ID, id: route.includes('/stations/') ? '8726083' : ID },
      query: SOUND_QUERY,
      body: JSON.stringify(SOUND),
    };
    const guesses = bystander.guessedIds.map((id) => ({
      params: { ...sound.params, id, key: id },
      query: { ...SOUND_QUERY, since: id },
      body: JSON.stringify({ photo_key: id }),
    }));
    const faults = faultsOf(route, sound).flatMap((each) =>
      fc.sample(each, { seed, numRuns: RUNS }),
    );

    for (const fault of [...guesses, ...faults]) {
      const { status, type, text } = await send(route, { ...sound, ...fault });
      // A limit that has been reached would hide whatever lies behind it.
      if (status === 429) await stack.context.models.RateCounter.truncate();
      const isSafe = status < 500 && !leak.test(text) && type !== 'image/jpeg';
      const isClear = status < 400 || /^\{"message":".{5,}"\}$/s.test(text);
      expect(isSafe && isClear ? null : { route, status, text, fault }).toBeNull();
    }
  }
  expect(await exportOf(bystander)).toEqual(before);
});

describe('limits', () => {
  const nested = (levels) => `${'{"a":'.repeat(levels)}1${'}'.repeat(levels)}`;
  const withField = (name, value) => JSON.stringify({ ...SOUND, [name]: value });
  const tooLarge = withField('notes', 'x'.repeat(2 ** 20));

  test.each([
    ['POST /sync', 413, '1 MB or smaller', { body: tooLarge }],
    [
      'POST /auth/login',
      413,
      '1 MB or smaller',
      { body: gzipSync(tooLarge), headers: { 'Content-Encoding': 'gzip' } },
    ],
    ['PATCH /me', 200, 'trial', { body: nested(16) }],
    ['PATCH /me', 400, '16 levels', { body: nested(17) }],
    ['POST /sync', 400, '16 levels', { body: nested(150_000) }],
    ['POST /sync', 400, 'must be a JSON object', { body: new URLSearchParams({ changes: '' }) }],
    // Each of these two would hold the process for minutes if it were read.
    [
      'PUT /catches/:id',
      400,
      '1–80 inches',
      { body: withField('length_in', `1${' '.repeat(1e6)}x`) },
    ],
    [
      'POST /auth/register',
      400,
      'at most 72',
      { body: withField('password', '\u0301'.repeat(250_000) + '\u0316'.repeat(250_000)) },
    ],
  ])('%s answers %i with “%s”', async (route, status, words, request) => {
    const member = await createMember(stack);
    expect(await send(route, { member, params: { id: ID }, ...request })).toMatchObject({
      status,
      text: expect.stringContaining(words),
    });
  });

  test('a full log takes no new record, but can still be edited and thinned', async () => {
    const member = await createMember(stack);
    const api = apiFor(stack, member);
    const putGear = (id = randomUUID()) => api.put(`/gear/${id}`).send(SOUND);
    await putGear(ID);
    await stack.context.database.query(
      `INSERT INTO gear SELECT user_id, gen_random_uuid(), name, kind, created_at, updated_at
         FROM gear, generate_series(2, 20000) WHERE user_id = '${member.user.id}'`,
    );
    await putGear().expect(400, /at most 20,000 records/);
    await putGear(ID).expect(200);
    await api.delete(`/gear/${ID}`);
    await putGear().expect(200);
  });

  test.each(['/sync', '/media', '/ai/species', '/purchases'])(
    'past its rate, %s says how long to wait, and only to that member',
    async (path) => {
      const [api, other] = [await createMember(stack), bystander].map((each) =>
        apiFor(stack, each),
      );
      const { RateCounter } = stack.context.models;
      await RateCounter.truncate();
      const { headers } = await api.post(path);
      await RateCounter.update({ hits: headers['ratelimit-limit'] }, { where: {} });

      await api
        .post(path)
        .expect(429, /Try again in 1\d minutes/)
        .expect('Retry-After', /^\d+$/);
      expect((await other.post(path)).status).not.toBe(429);
    },
  );
});
