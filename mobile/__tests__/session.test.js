import { randomUUID } from 'node:crypto';
import { createMember } from '@grassline/dev/logins.js';
import { createLocalBilling } from '@grassline/dev/stand-ins/billing/localBilling.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS, HOUR_MS } from '@grassline/rules/time';
import { createHttpClient, isUnreachable } from '../services/http/client.js';
import { createStorage } from '../services/storage.js';
import { checkClock, resume } from '../store/lifecycle.js';
import { saveRecord, syncNow } from '../store/logbook/index.js';
import { regionChosen, selectRegion } from '../store/preferences.js';
import { logIn } from '../store/session/entering.js';
import { deliverLogout, logOut, openSession } from '../store/session/keeping.js';
import { deleteAccount } from '../store/session/leaving.js';
import {
  selectAccount,
  selectFarewell,
  selectPlan,
  selectTrialDaysLeft,
  selectUserId,
} from '../store/session/slice.js';
import { restorePurchases, subscribe } from '../store/session/subscription.js';
import { createDevice, startPhone, stateReached } from './support/phone.js';
import { answering, LOSES_REPLIES, OFFLINE, ONLINE } from './support/signals.js';

let stack;
beforeAll(async () => {
  stack = await startTestStack();
});
afterAll(() => stack.stop());

const FORECAST_PATH = /^\/(scores|reports|advisories)/;

/** A phone whose `faults` take over requests by path, or `all` of them, and whose clock can be off. */
const openPhone = async ({ device = createDevice(), faults = {}, skewMs = 0 } = {}) => {
  const phone = { faults, skewMs, sent: [] };
  const nowMs = () => stack.clock.nowMs() + phone.skewMs;
  const http = createHttpClient(stack.address);
  http.defaults.adapter = (request) => {
    if (FORECAST_PATH.test(request.url)) return OFFLINE(request);
    phone.sent.push(request.url);
    return (phone.faults[request.url] ?? phone.faults.all ?? ONLINE)(request);
  };
  const ask = async () => 'approve';
  const billing = createLocalBilling({
    storage: createStorage(device),
    ask,
    nowMs,
    newId: randomUUID,
  });
  const { store } = await startPhone({ stack, device, services: { http, nowMs, billing } });
  return Object.assign(phone, {
    device,
    http,
    dispatch: store.dispatch,
    read: (selector) => selector(store.getState()),
    reaches: (selector, value) => stateReached(store, (state) => selector(state) === value),
  });
};

const signedInPhone = async (member, options) => {
  const phone = await openPhone(options);
  await phone.dispatch(logIn(member));
  await phone.dispatch(syncNow());
  return phone;
};

const expireAccess = () => stack.clock.advance(2 * HOUR_MS);
const sessionsOf = ({ user }) => ({ where: { user_id: user.id } });
const storedText = ({ device }) => JSON.stringify([...device.entries]);
// The device in memory answers within one turn of the event loop.
const deviceSettled = () => new Promise(setImmediate);

describe('an expired token', () => {
  test('is refreshed once for all the requests that meet it', async () => {
    const member = await createMember(stack);
    const phone = await signedInPhone(member);
    expireAccess();

    const replies = await Promise.all([
      phone.http.get('/me'),
      phone.http.get('/me'),
      phone.http.patch('/me', { region: 'naples' }),
    ]);
    expect(replies[2].data).toMatchObject({ id: member.user.id, region: 'naples' });
    expect(phone.sent.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test.each([
    ['no signal', OFFLINE],
    ['a lost reply', LOSES_REPLIES],
    ['a server error', answering(503)],
    ['a rate limit', answering(429)],
    ['a Wi-Fi portal', async () => ({ status: 200, data: '<html>Welcome aboard</html>' })],
  ])('signs nobody out when its refresh meets %s', async (_, fault) => {
    const member = await createMember(stack);
    const phone = await signedInPhone(member, { faults: { '/auth/refresh': fault } });
    expireAccess();
    await expect(phone.http.get('/me')).rejects.not.toMatchObject({ response: { status: 401 } });
    expect(phone.read(selectUserId)).toBe(member.user.id);

    const restarted = await openPhone({ device: phone.device });
    expect((await restarted.http.get('/me')).data.id).toBe(member.user.id);
  });

  test('in a forgotten browser tab picks up from the tab that was in use', async () => {
    const active = await signedInPhone(await createMember(stack));
    const forgotten = await openPhone({ device: active.device });
    for (const tab of [active, active, active, forgotten, active]) {
      expireAccess();
      expect((await tab.http.get('/me')).status).toBe(200);
    }
  });

  test.each(['/me', '/auth/refresh'])(
    'is not retried as someone who signs in during %s',
    async (path) => {
      const [pat, sam] = [await createMember(stack), await createMember(stack)];
      const phone = await signedInPhone(pat);
      expireAccess();
      phone.faults[path] = (request) =>
        ONLINE(request).finally(() => phone.dispatch(openSession(sam)));

      await expect(phone.http.patch('/me', { region: 'naples' })).rejects.toMatchObject({
        status: 401,
      });
      phone.faults = {};
      expect((await phone.http.get('/me')).data).toMatchObject({
        id: sam.user.id,
        region: 'tampa_bay',
      });
    },
  );
});

describe('leaving', () => {
  const phoneWithBoat = async (member) => {
    const phone = await signedInPhone(member);
    await phone.dispatch(saveRecord({ kind: 'boats', values: { name: 'Reel Deal' } }));
    await phone.dispatch(syncNow());
    return phone;
  };

  test('signing out with no signal is at once, and is revoked when signal returns', async () => {
    const member = await createMember(stack);
    const { Session } = stack.context.models;
    await Session.destroy(sessionsOf(member));
    const phone = await signedInPhone(member);
    phone.faults.all = OFFLINE;
    await phone.dispatch(logOut());
    expect(await Session.count(sessionsOf(member))).toBe(1);

    const restarted = await openPhone({ device: phone.device });
    expect(restarted.read(selectPlan)).toBe('guest');
    await restarted.dispatch(deliverLogout());
    expect(await Session.count(sessionsOf(member))).toBe(0);
    expect(storedText(phone)).not.toContain('eyJ');
  });

  test('a refused refresh signs out but keeps the log, even if the server has lost the account', async () => {
    const member = await createMember(stack);
    const phone = await phoneWithBoat(member);
    await stack.context.models.User.destroy({ where: { id: member.user.id } });

    await expect(phone.http.get('/me')).rejects.toMatchObject({ status: 401 });
    await deviceSettled();
    expect([phone.read(selectPlan), phone.read(selectFarewell)]).toEqual(['guest', 'refused']);
    expect(storedText(phone)).toContain('Reel Deal');
  });

  test('the phone is wiped only once the server confirms a deletion, however late', async () => {
    const member = await createMember(stack);
    const phone = await phoneWithBoat(member);
    for (const fault of [OFFLINE, LOSES_REPLIES]) {
      phone.faults['/account'] = fault;
      expect(await phone.dispatch(deleteAccount()).catch(isUnreachable)).toBe(true);
      expect(storedText(phone)).toContain('Reel Deal');
    }

    const restarted = await openPhone({ device: phone.device });
    await restarted.reaches(selectFarewell, 'deleted');
    await deviceSettled();
    expect(storedText(phone)).not.toMatch(
      new RegExp(`Reel Deal|${member.user.id}|${member.email}`),
    );
  });

  test('a damaged stored session opens as a guest', async () => {
    const { device } = await signedInPhone(await createMember(stack));
    device.entries.set('v1/account', '{"user":');
    expect((await openPhone({ device })).read(selectPlan)).toBe('guest');
  });
});

describe('the plan', () => {
  test('runs out offline, and winding the clock back does not pass the server’s last time', async () => {
    const phone = await signedInPhone(await createMember(stack));
    const daysLeftAt = (skewMs) => {
      phone.skewMs = skewMs;
      phone.dispatch(checkClock());
      return phone.read(selectTrialDaysLeft);
    };
    expect([0, -30, 0.5, 1.1, 6.9, 7.1].map((days) => daysLeftAt(days * DAY_MS))).toEqual([
      7, 7, 7, 6, 1, 0,
    ]);

    stack.clock.advance(8 * DAY_MS);
    expect(daysLeftAt(-8 * DAY_MS)).toBe(7);
    phone.dispatch(resume());
    await phone.reaches(selectPlan, 'free');
    const offline = await openPhone({ ...phone, faults: { all: OFFLINE } });
    expect(offline.read(selectPlan)).toBe('free');
  });

  test('is not cut short by a clock that runs fast', async () => {
    const phone = await signedInPhone(await createMember(stack), { skewMs: 10 * DAY_MS });
    expect(phone.read(selectTrialDaysLeft)).toBe(7);
  });

  test('catches up with a purchase that the server missed, for its buyer alone', async () => {
    const member = await createMember(stack, { plan: 'free' });
    const phone = await signedInPhone(member, { faults: { '/purchases': OFFLINE } });
    expect(await phone.dispatch(subscribe()).catch(() => phone.read(selectPlan))).toBe('free');

    phone.faults = {};
    phone.dispatch(resume());
    await phone.reaches(selectPlan, 'pro');

    await phone.dispatch(logIn(await createMember(stack, { plan: 'free' })));
    await expect(phone.dispatch(restorePurchases())).rejects.toMatchObject({ status: 409 });
    expect(phone.read(selectPlan)).toBe('free');
  });
});

test('a region chosen offline reaches the account after a restart, and then other phones', async () => {
  const member = await createMember(stack, { region: 'sarasota' });
  const [phone, tablet] = [await signedInPhone(member), await signedInPhone(member)];
  expect(phone.read(selectRegion)).toBe('sarasota');
  phone.faults.all = OFFLINE;
  phone.dispatch(regionChosen('naples'));

  const restarted = await openPhone({ device: phone.device });
  restarted.dispatch(resume());
  await restarted.reaches((state) => selectAccount(state).hasUnsentRegion, false);
  expect((await restarted.http.get('/me')).data.region).toBe('naples');

  tablet.dispatch(resume());
  await tablet.reaches(selectRegion, 'naples');
  await deviceSettled();
  expect(tablet.sent.filter((path) => path === '/me')).toHaveLength(1);
});
