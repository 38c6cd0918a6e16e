import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createMember } from '@grassline/dev/logins.js';
import { plainPicture } from '@grassline/dev/pictures.js';
import { writeProof } from '@grassline/dev/stand-ins/billing/proofs.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@grassline/rules/time';
import { jest } from '@jest/globals';
import times from 'es-toolkit/compat/times';
import { callerOn, runJob, statusesOf } from '../support/calls.js';
import { startTwin } from '../support/twins.js';

let stack;
const call = callerOn(() => stack.address);

beforeAll(async () => {
  stack = await startTestStack();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => stack.stop());

const select = async (sql, ...bind) => (await stack.context.database.query(sql, { bind }))[0];
const planOf = async (member) => (await call('GET /me', undefined, member).expect(200)).body.plan;
const askForPro = (member) => call('GET /outlook/naples', undefined, member);

describe('plans', () => {
  const newPurchase = () => ({
    purchaseId: randomUUID(),
    expiresAtMs: stack.clock.nowMs() + 30 * DAY_MS,
    isRefunded: false,
    asOfMs: stack.clock.nowMs(),
  });
  const later = (state, changes) => ({ ...state, ...changes, asOfMs: state.asOfMs + 1 });
  const redeem = (state, member) => call('POST /purchases', { proof: writeProof(state) }, member);

  test('a trial ends after seven days, a purchase opens Pro, and its expiry closes it', async () => {
    const member = await createMember(stack);
    stack.clock.advance(7 * DAY_MS - MINUTE_MS);
    expect(await planOf(member)).toBe('trial');
    stack.clock.advance(MINUTE_MS);
    expect(await planOf(member)).toBe('free');
    await askForPro(member).expect(403);

    const bought = newPurchase();
    const { body } = await redeem(bought, member).expect(200);
    expect(body).toMatchObject({ plan: 'pro', pro_expires_at: toIso(bought.expiresAtMs) });
    await askForPro(member).expect(200);

    stack.clock.advance(30 * DAY_MS);
    expect((await redeem(bought, member)).body.plan).toBe('free');
    await askForPro(member).expect(403);
  });

  test('an old proof cannot undo a refund, even if the verifier forgets it', async () => {
    const member = await createMember(stack, { plan: 'free' });
    const bought = newPurchase();
    await redeem(bought, member);
    expect((await redeem(later(bought, { isRefunded: true }), member)).body.plan).toBe('free');

    stack.standIns.billing.latestStates.clear();
    expect((await redeem(bought, member)).body.plan).toBe('free');
    expect((await redeem(newPurchase(), member)).body.plan).toBe('pro');
  });

  test('one purchase binds to one account', async () => {
    const members = await Promise.all(times(3, () => createMember(stack, { plan: 'free' })));
    const bought = newPurchase();
    expect(await statusesOf(members.map((each) => redeem(bought, each)))).toEqual([200, 409, 409]);
    expect((await Promise.all(members.map(planOf))).sort()).toEqual(['free', 'free', 'pro']);
  });

  test('the server learns of renewals and refunds that no phone reports', async () => {
    const members = await Promise.all(times(2, () => createMember(stack, { plan: 'free' })));
    const changes = [{ expiresAtMs: stack.clock.nowMs() + 60 * DAY_MS }, { isRefunded: true }];
    for (const [index, member] of members.entries()) {
      const bought = newPurchase();
      await redeem(bought, member);
      stack.standIns.billing.latestStates.set(bought.purchaseId, later(bought, changes[index]));
    }

    await runJob(stack, 'recheck_purchases');
    expect(await planOf(members[1])).toBe('free');
    stack.clock.advance(45 * DAY_MS);
    expect(await planOf(members[0])).toBe('pro');
  });

  test('nothing that a client sends raises its plan or changes another account', async () => {
    const member = await createMember(stack, { plan: 'free' });
    const other = await createMember(stack);
    const far = '2099-01-01T00:00:00Z';
    const claims = { plan: 'pro', pro_expires_at: far, trial_ends_at: far, id: other.user.id };

    const patch = { ...claims, email: 'new@example.com', region: 'sarasota' };
    const { body } = await call('PATCH /me', patch, member).expect(200);
    expect(body).toEqual({ ...member.user, region: 'sarasota', checked_at: expect.any(String) });
    expect((await call('GET /me', undefined, other)).body.region).toBe('tampa_bay');

    const refunded = writeProof({ ...newPurchase(), isRefunded: true });
    for (const proof of [JSON.stringify(newPurchase()), refunded.replace('true', 'false')]) {
      await call('POST /purchases', { ...claims, proof }, member).expect(400);
    }
    expect(await planOf(member)).toBe('free');

    const joined = await call('POST /auth/register', { ...patch, password: 'long enough' });
    stack.clock.advance(7 * DAY_MS);
    expect((await call('POST /auth/refresh', joined.body)).body.user.plan).toBe('free');
  });

  test('with no verifier, or one that is down, a proof changes nothing', async () => {
    const member = await createMember(stack, { plan: 'free' });
    const twin = await startTwin(stack, { providers: { purchases: null } });
    const body = { proof: writeProof(newPurchase()) };
    const { status } = await callerOn(() => twin.address)('POST /purchases', body, member);
    await twin.stop();
    expect(status).toBe(503);

    const { log, providers } = stack.context;
    jest.spyOn(providers.purchases, 'verify').mockRejectedValue(new Error(body.proof));
    const logged = jest.spyOn(log, 'error').mockImplementation(() => {});
    await call('POST /purchases', body, member).expect(503);
    expect(logged.mock.calls).toEqual([['A purchase could not be checked: Error']]);
    expect(await planOf(member)).toBe('free');
  });
});

describe('export and deletion', () => {
  // These hold only random ids and their order, so they are deleted but not exported.
  const SYNC_BOOKKEEPING = ['applied_edits', 'log_changes'];

  /** A member with a row in every table that can hold one, and a photo. */
  const createFullMember = async () => {
    const member = await createMember(stack, { plan: 'free' });
    const at = toIso(stack.clock.nowMs() - HOUR_MS);
    const picture = plainPicture();
    const upload = call('POST /media', undefined, member);
    const { body: photo } = await upload.attach('photo', await picture.jpeg().toBuffer(), 'a.jpg');
    const { body: spots } = await call('GET /spots?region=naples');

    const records = {
      boats: { name: 'Skiff' },
      gear: { name: 'Gold spoon', kind: 'lure' },
      trips: { started_at: at },
      home_waters: { spot_id: spots.features[0].properties.id },
      catches: { species: 'snook', caught_at: at, lat: 27.76, lon: -82.62, ...photo },
    };
    const changes = Object.entries(records).map(([kind, fields]) => ({
      kind,
      id: randomUUID(),
      edits: [{ id: randomUUID(), fields }],
    }));
    await call('POST /sync', { changes }, member).expect(200);

    const lapsed = { purchaseId: randomUUID(), expiresAtMs: 0, isRefunded: false, asOfMs: 0 };
    await call('POST /purchases', { proof: writeProof(lapsed) }, member).expect(200);
    await call('POST /auth/magic-link', member).expect(202);
    return member;
  };

  /** How many rows mention a member, by id or address, in each table that has any. */
  const tracesOf = async ({ user }) => {
    const traces = {};
    for (const { name } of await select(
      "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
    )) {
      const rows = await select(
        `SELECT 1 FROM ${name} held WHERE strpos(held::text, $1) + strpos(held::text, $2) > 0`,
        user.id,
        user.email,
      );
      if (rows.length > 0) traces[name] = rows.length;
    }
    return traces;
  };

  const photoFiles = async () =>
    (await readdir(stack.context.settings.MEDIA_FOLDER, { recursive: true })).sort();

  test('every table with a user’s rows is exported, and emptied by deletion', async () => {
    const stayer = await createFullMember();
    const [stayersTraces, stayersPhotos] = [await tracesOf(stayer), await photoFiles()];
    const leaver = await createFullMember();
    const traces = await tracesOf(leaver);
    expect(await photoFiles()).not.toEqual(stayersPhotos);

    // A new table fails here until createFullMember gives it a row.
    const owned = await select(
      `SELECT table_name::text AS name FROM information_schema.columns WHERE column_name = 'user_id'
       UNION SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass`,
    );
    const tables = owned.map(({ name }) => name);
    expect(Object.keys(traces).sort()).toEqual([...tables, 'mail_codes', 'users'].sort());

    const { body: exported, text } = await call('GET /export', undefined, leaver).expect(200);
    expect(exported.user).toMatchObject({ id: leaver.user.id, email: leaver.email });
    const theirs = tables.filter((name) => !SYNC_BOOKKEEPING.includes(name));
    expect(theirs.map((name) => [name, exported[name]?.length])).toEqual(
      theirs.map((name) => [name, traces[name]]),
    );
    expect(text).not.toContain(stayer.user.id);
    expect(text).not.toMatch(/password_hash|\$2[aby]\$|"proof"/);

    await call('DELETE /account', undefined, leaver).expect(204);
    expect(await tracesOf(leaver)).toEqual({});
    expect(await tracesOf(stayer)).toEqual(stayersTraces);
    expect(await photoFiles()).toEqual(stayersPhotos);
  });

  test('a deletion that cannot remove the photos says so, and can be asked for again', async () => {
    const { log, providers } = stack.context;
    const photosBefore = await photoFiles();
    const leaver = await createFullMember();
    jest.spyOn(log, 'error').mockReturnValue(log);
    jest.spyOn(providers.photos, 'removeAll').mockRejectedValueOnce(new Error('The disk is away'));

    await call('DELETE /account', undefined, leaver).expect(500);
    await call('DELETE /account', undefined, leaver).expect(204);
    expect(await photoFiles()).toEqual(photosBefore);
  });

  test('after deletion nothing signs in, and the address is free again', async () => {
    const member = await createMember(stack);
    await call('POST /auth/magic-link', { ...member, purpose: 'create_account', region: 'naples' });
    const { code } = await stack.standIns.mail.nextMessageTo(member.email);
    await call('DELETE /account', undefined, member).expect(204);

    await call('POST /auth/login', member).expect(401);
    await call('POST /auth/code', { ...member, code }).expect(400);
    await call('POST /auth/register', { ...member, region: 'naples' }).expect(201);
    await call('GET /export', undefined, member).expect(401);
    expect((await call('POST /auth/refresh', member).expect(401)).body.is_account_gone).toBe(true);
  });
});
