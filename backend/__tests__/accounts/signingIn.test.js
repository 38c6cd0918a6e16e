import { createMember, seedLogins } from '@grassline/dev/logins.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import times from 'es-toolkit/compat/times';
import { callerOn, mailTo, runJob, statusesOf } from '../support/calls.js';
import { startTwin } from '../support/twins.js';

const password = 'a good password';

let stack;
let twin;
const call = callerOn(() => stack.address);
const callTwin = callerOn(() => twin.address);

beforeAll(async () => {
  stack = await startTestStack();
  twin = await startTwin(stack);
});
afterAll(async () => {
  await twin.stop();
  await stack.stop();
});

const register = (email, more) =>
  call('POST /auth/register', { email, password, region: 'naples', ...more });
const registered = async (email) => (await register(email).expect(201)).body;
const refresh = (grant) => call('POST /auth/refresh', { refresh_token: grant.refresh_token });

describe('passwords', () => {
  test('registering starts a 7-day trial, and the address is matched however it is typed', async () => {
    const { user } = await registered("  Pat.O'Neil@Example.COM ");
    expect(user).toEqual({
      id: expect.any(String),
      email: "pat.o'neil@example.com",
      region: 'naples',
      plan: 'trial',
      created_at: expect.any(String),
      trial_ends_at: new Date(Date.parse(user.created_at) + 168 * HOUR_MS).toISOString(),
      pro_expires_at: null,
      has_password: true,
      checked_at: expect.any(String),
    });

    const login = await callTwin('POST /auth/login', {
      email: "PAT.O'NEIL@example.com ",
      password,
    });
    expect(login.headers['cache-control']).toBe('no-store');
    expect((await call('GET /me', undefined, login.body)).body.id).toBe(user.id);
  });

  test('of two registrations at once, one gets the address', async () => {
    expect(await statusesOf(times(2, () => register('race@example.com')))).toEqual([201, 409]);
  });

  test.each([
    [{ email: 'pat@example' }, /^email: Enter an address/],
    [{ email: 'pat@example.com\r\nBcc: sam@example.com' }, /^email:/],
    [{ password: 'seven..' }, /at least 8/],
    [{ password: '🐟🐟🐟🐟' }, /at least 8/],
    [{ password: 'é'.repeat(37) }, /at most 72/],
    [{ region: 'miami' }, /^region: must be one of tampa_bay/],
  ])('%j is refused by name', async (fields, message) => {
    expect((await register('new@example.com', fields).expect(400)).body.message).toMatch(message);
  });

  test('every byte of a password counts, but not how an accent was typed', async () => {
    const email = 'long@example.com';
    const longest = ` caf\u00e9${'x'.repeat(66)}`;
    await register(email, { password: longest }).expect(201);
    const logIn = (typed) => call('POST /auth/login', { email, password: typed });

    await logIn(longest.normalize('NFD')).expect(200);
    await logIn(longest.trim()).expect(401);
    await logIn(`${longest}y`).expect(400);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await createMember(stack);
    const wrong = await call('POST /auth/login', { email, password }).expect(401);
    await call('POST /auth/login', { email: 'nobody@example.com', password }).expect(
      401,
      wrong.body,
    );
  });

  test('the test logins are on their plans however often they are seeded', async () => {
    await seedLogins(stack);
    stack.clock.advance(30 * DAY_MS);
    await seedLogins(stack);
    for (const plan of ['trial', 'free', 'pro']) {
      const login = { email: `${plan}@example.com`, password: 'tight-lines' };
      expect((await call('POST /auth/login', login)).body.user.plan).toBe(plan);
    }
  });
});

describe('sessions', () => {
  test('a refresh survives lost replies, and a copied token ends the session', async () => {
    const first = await registered('rotate@example.com');
    stack.clock.advance(2 * HOUR_MS);
    await call('GET /me', undefined, first).expect(401);

    expect(await statusesOf(times(3, () => refresh(first)))).toEqual([200, 200, 200]);
    stack.clock.advance(90 * DAY_MS);
    const { body: second } = await refresh(first).expect(200);
    expect(second.refresh_token).not.toBe(first.refresh_token);
    const { body: third } = await refresh(second).expect(200);
    await callTwin('GET /me', undefined, third).expect(200);

    await refresh(first).expect(401, { message: 'Your sign-in has ended. Sign in again.' });
    await refresh(third).expect(401);
    await callTwin('GET /me', undefined, third).expect(401);
  });

  test('signing out ends that session in every process, and no other', async () => {
    const phone = await createMember(stack);
    const { body: tablet } = await call('POST /auth/login', phone).expect(200);
    await callTwin('GET /me', undefined, phone).expect(200);

    await call('POST /auth/logout', phone).expect(204);
    await callTwin('GET /me', undefined, phone).expect(401);
    await refresh(phone).expect(401);
    await callTwin('GET /me', undefined, tablet).expect(200);
  });

  test('a token works only as it was signed, and only for its own use', async () => {
    const member = await createMember(stack);
    const [header, claims] = member.token.split('.');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
    for (const token of [member.refresh_token, unsigned, `${header}.${claims}.AAAA`, 'nonsense']) {
      await call('GET /me', undefined, { token }).expect(401);
      await call('GET /scores?region=naples', undefined, { token }).expect(401);
    }
    await refresh({ refresh_token: member.token }).expect(401);
    await call('GET /me').expect(401);
  });

  test('callers who arrive together each get their own account', async () => {
    const members = await Promise.all(times(12, () => createMember(stack)));
    const callers = [...members, ...members];
    const replies = await Promise.all(callers.map((each) => call('GET /me', undefined, each)));
    expect(replies.map(({ body }) => body.email)).toEqual(callers.map(({ email }) => email));
  });

  test('changing a password takes the current one, and signs other devices out', async () => {
    const phone = await createMember(stack);
    const { body: tablet } = await call('POST /auth/login', phone);
    const change = (current) =>
      call('PUT /me/password', { password, current_password: current }, phone);

    await change(undefined).expect(403);
    await change('a wrong guess').expect(403);
    await change(phone.password).expect(200);

    await call('GET /me', undefined, phone).expect(200);
    await call('GET /me', undefined, tablet).expect(401);
    await call('POST /auth/login', phone).expect(401);
    await call('POST /auth/login', { email: phone.email, password }).expect(200);
  });
});

describe('limits', () => {
  test('guesses are counted across processes, and lock out nobody else on the network', async () => {
    const [target, neighbour] = await Promise.all(times(2, () => createMember(stack)));
    const guess = { email: target.email.toUpperCase(), password };
    const guesses = times(12, (index) => [call, callTwin][index % 2]('POST /auth/login', guess));
    expect(await statusesOf(guesses)).toEqual([...Array(10).fill(401), 429, 429]);

    const refused = await call('POST /auth/login', target);
    expect(refused.body).toEqual({ message: 'Too many tries. Try again in 15 minutes.' });
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(800);
    await call('POST /auth/link', await mailTo(stack, target.email)).expect(200);
    for (let count = 0; count < 40; count++) await call('POST /auth/login', neighbour).expect(200);

    stack.clock.advance(15 * MINUTE_MS);
    await call('POST /auth/login', target).expect(200);
  });

  test('an address gets five mails in 15 minutes, whether or not it has an account', async () => {
    for (const { email } of [await createMember(stack), { email: 'unknown@example.com' }]) {
      const requests = times(6, () => call('POST /auth/magic-link', { email }));
      expect(await statusesOf(requests)).toEqual([202, 202, 202, 202, 202, 429]);
    }
  });

  test('the sweep removes what has expired, and nothing else', async () => {
    stack.clock.advance(3 * 365 * DAY_MS);
    await registered('recent@example.com');
    await mailTo(stack, 'recent@example.com');

    await runJob(stack, 'sweep_accounts');
    const { Session, MailCode, RateCounter } = stack.context.models;
    const counts = await Promise.all(
      [Session, MailCode, RateCounter].map((model) => model.count()),
    );
    expect(counts).toEqual([1, 1, 4]);
  });
});
