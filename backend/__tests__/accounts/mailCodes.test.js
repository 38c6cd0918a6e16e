import { createMember } from '@grassline/dev/logins.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { MINUTE_MS } from '@grassline/rules/time';
import { jest } from '@jest/globals';
import times from 'es-toolkit/compat/times';
import request from 'supertest';
import { callerOn, mailTo, statusesOf } from '../support/calls.js';

const password = 'a good password';

let stack;
const call = callerOn(() => stack.address);

beforeAll(async () => {
  stack = await startTestStack();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => stack.stop());

test('Sign in answers alike for any address, and only Create account makes one', async () => {
  const email = 'stranger@example.com';
  const member = await createMember(stack);
  const unknown = await call('POST /auth/magic-link', { email, region: 'naples' }).expect(202);
  await call('POST /auth/magic-link', { email: member.email }).expect(202, unknown.body);
  expect(await stack.context.models.MailCode.count({ where: { email } })).toBe(0);

  const { token } = await mailTo(stack, email, { purpose: 'create_account', region: 'sarasota' });
  expect(await stack.context.models.User.count({ where: { email } })).toBe(0);
  const { body } = await call('POST /auth/link', { token }).expect(200);
  expect(body.user).toMatchObject({ email, region: 'sarasota', plan: 'trial' });
});

test('opening a link spends nothing, and posting it works once', async () => {
  const { email } = await createMember(stack);
  const { link, token, code, html } = await mailTo(stack, email);
  expect(link).toBe(`${stack.address}/sign-in/link#${token}`);
  expect(html).toContain(`href="${link}"`);
  expect((await request(stack.standIns.mail.inboxAddress).get('/')).text).toContain(code);
  expect(JSON.stringify(await stack.context.models.MailCode.findAll())).not.toMatch(
    new RegExp(`${token}|${code}`),
  );

  await call('HEAD /sign-in/link').expect(200);
  const { text } = await call(`GET /sign-in/link?token=${token}`).expect(200);
  expect(text).toContain('grassline://sign-in/link?token=');
  expect(text).not.toContain('in this browser');

  const spends = times(2, () => call('POST /auth/link', { token }));
  expect(await statusesOf(spends)).toEqual([200, 400]);
  await call('POST /auth/code', { email, code }).expect(400);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { email } = await createMember(stack);
  const { code } = await mailTo(stack, email);
  const wrong = code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);
  await Promise.all(
    times(tries, () => call('POST /auth/code', { email, code: wrong }).expect(400)),
  );

  const spaced = ` ${code.slice(0, 4)} ${code.slice(4)} `;
  await call('POST /auth/code', { email, code: spaced }).expect(status);
});

test('a mail lasts 15 minutes, for its own address, even after another is sent', async () => {
  const [pat, sam] = await Promise.all(times(2, () => createMember(stack)));
  const [forPat, forSam] = [await mailTo(stack, pat.email), await mailTo(stack, sam.email)];
  await call('POST /auth/code', { email: sam.email, code: forPat.code }).expect(400);

  stack.clock.advance(14 * MINUTE_MS);
  const resent = await mailTo(stack, pat.email);
  await call('POST /auth/code', { email: pat.email, code: forPat.code }).expect(200);
  await call('POST /auth/link', { token: resent.token }).expect(400);

  stack.clock.advance(MINUTE_MS);
  await call('POST /auth/code', { email: sam.email, code: forSam.code }).expect(400);
  await call('POST /auth/link', { token: forSam.token }).expect(400);
});

test('the first proof of an address puts out whoever registered it, and later ones do not', async () => {
  const email = 'owner@example.com';
  const { body: squatter } = await call('POST /auth/register', {
    email,
    password,
    region: 'naples',
  }).expect(201);
  const { body: owner } = await call('POST /auth/link', await mailTo(stack, email)).expect(200);
  expect(owner).toMatchObject({ asks_password: true, user: { has_password: false } });
  await call('GET /me', undefined, squatter).expect(401);
  await call('POST /auth/refresh', squatter).expect(401);
  await call('POST /auth/login', { email, password }).expect(401);

  await call('PUT /me/password', { password: 'the owner’s own' }, owner).expect(200);
  const { body: again } = await call('POST /auth/link', await mailTo(stack, email));
  expect(again).toMatchObject({ asks_password: false, user: { has_password: true } });
  await call('GET /me', undefined, owner).expect(200);
});

test('a mail lets a forgotten password be replaced, for 15 minutes', async () => {
  const { email } = await createMember(stack);
  const mail = await mailTo(stack, email, { purpose: 'reset_password' });
  const { body: grant } = await call('POST /auth/link', mail);
  expect(grant.asks_password).toBe(true);

  await call('PUT /me/password', { password }, grant).expect(200);
  stack.clock.advance(15 * MINUTE_MS);
  await call('PUT /me/password', { password }, grant).expect(403);
});

test('no request waits for a mail server that hangs', async () => {
  const { email } = await createMember(stack);
  const answer = stack.standIns.mail.hang();
  await call('POST /auth/magic-link', { email }).expect(202);
  await call('GET /health').expect(200);
  expect(stack.standIns.mail.messages.map(({ to }) => to)).not.toContain(email);

  answer();
  expect((await stack.standIns.mail.nextMessageTo(email)).code).toMatch(/^\d{8}$/);
});

test('a failed delivery is logged without its link or code', async () => {
  const { log, providers } = stack.context;
  jest.spyOn(providers.mail, 'send').mockRejectedValue(new Error('Greeting never received'));
  const logged = jest.spyOn(log, 'error').mockImplementation(() => {});

  await call('POST /auth/magic-link', await createMember(stack)).expect(202);
  expect(logged.mock.calls).toEqual([
    ['A sign-in mail was not delivered: Greeting never received'],
  ]);
});
