import { atlas } from '@grassline/chart/atlas.js';
import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS, HOUR_MS, toIso } from '@grassline/rules/time';
import {
  deleteRecord,
  markCelebrated,
  selectBadgesToCelebrate,
  selectEarnedBadges,
  selectHomeSpotIds,
  selectSyncState,
  selectUnsentCount,
  setHomeWater,
  syncNow,
} from '../store/logbook/index.js';
import { logIn, logOut, selectUserId } from '../store/session/index.js';
import { onServer, startOfflinePhone } from './support/logPhone.js';
import { stateReached } from './support/phone.js';
import { LOSES_REPLIES, OFFLINE, ONLINE } from './support/signals.js';

const [flat, otherFlat] = atlas.spots.filter(({ type }) => type === 'flat');

let stack;
let member;
beforeAll(async () => {
  stack = await startTestStack();
});
beforeEach(async () => {
  stack.clock.set('2027-06-09T15:00:00-04:00');
  member = await createMember(stack);
});
afterAll(() => stack.stop());

const newPhone = (options) => startOfflinePhone({ stack, member, ...options });
const serverCatches = async () => (await onServer(stack, member)).catches;
const syncAll = async (...phones) => {
  for (const phone of [...phones, ...phones]) await phone.syncWith();
};

/** Two phones that share one catch. */
const twoPhones = async (first, second) => {
  const [a, b] = [await newPhone(first), await newPhone(second)];
  await a.log();
  await syncAll(a, b);
  return { a, b, fish: a.catches()[0] };
};

test('a catch lands on the phone at once, and goes by itself when the server is back', async () => {
  const phone = await newPhone();
  const fish = await phone.log({ lat: flat.lat, lon: flat.lon, length_in: '27 1/2' });
  expect(fish).toMatchObject({ spot_id: flat.id, length_in: 27.5, sync_status: 'local' });
  await stateReached(phone.store, (state) => selectSyncState(state).status === 'offline');
  expect(phone.select(selectUnsentCount)).toBe(1);

  phone.signal = ONLINE;
  await stateReached(phone.store, () => phone.catches()[0].conditions_status === 'filled');
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(await serverCatches()).toMatchObject([{ id: fish.id, length_in: 27.5 }]);
});

test('a new phone cut off after 100 of 250 catches adds one, and there are 251 everywhere', async () => {
  await seedSampleLog(stack, member, { catches: 250 });
  const first = await newPhone();
  const second = await newPhone({ signal: OFFLINE });
  await second.syncWith((request) => (second.catches().length < 100 ? ONLINE : OFFLINE)(request));
  expect(second.catches().length).toBeLessThan(250);
  expect(second.select(selectSyncState)).toMatchObject({ status: 'offline', syncedAtMs: null });

  await second.log();
  const restarted = await second.restart();
  await syncAll(restarted, first);
  expect(await serverCatches()).toHaveLength(251);
  expect(restarted.catches()).toHaveLength(251);
  expect(first.catches()).toEqual(restarted.catches());
  const times = first.catches().map((fish) => fish.caught_at);
  expect(times).toEqual([...times].sort().reverse());
});

test('work queued when a session ends is hidden from the next user, and reaches its owner', async () => {
  const stranger = await createMember(stack);
  const phone = await newPhone();
  for (const species of ['snook', 'trout', 'tarpon']) await phone.log({ species });
  await stack.context.models.Session.destroy({ where: { user_id: member.user.id } });
  await phone.syncWith();
  expect(phone.select(selectUserId)).toBeNull();
  expect(phone.catches()).toEqual([]);
  await expect(phone.log()).rejects.toThrow('Sign in');

  phone.signal = ONLINE;
  await phone.dispatch(logIn({ email: stranger.email, password: stranger.password }));
  await phone.dispatch(syncNow());
  expect(phone.select(selectUserId)).toBe(stranger.user.id);
  expect(phone.catches()).toEqual([]);
  expect((await onServer(stack, stranger)).catches).toEqual([]);

  await phone.dispatch(logOut());
  await phone.dispatch(logIn({ email: member.email, password: member.password }));
  await phone.syncWith();
  expect(await serverCatches()).toHaveLength(3);
});

test('edits from a slow clock and a fast one both stand, and later changes still arrive', async () => {
  const [slow, fast] = [await newPhone({ skewMs: -HOUR_MS }), await newPhone({ skewMs: DAY_MS })];
  await fast.log({ caught_at: toIso(stack.clock.nowMs()) });
  await syncAll(fast, slow);
  await fast.edit(fast.catches()[0], { notes: 'Tailing' });
  await slow.edit(slow.catches()[0], { length_in: 24 });
  await syncAll(fast, slow);
  for (const phone of [slow, fast]) {
    expect(phone.catches()).toMatchObject([{ length_in: 24, notes: 'Tailing' }]);
  }

  await slow.edit(slow.catches()[0], { notes: 'On a spoon' });
  await syncAll(slow, fast);
  expect(fast.catches()[0].notes).toBe('On a spoon');
});

test('a deleted catch stays gone when another phone’s edit arrives 90 days later', async () => {
  const { a, b, fish } = await twoPhones();
  await a.dispatch(deleteRecord({ kind: 'catches', id: fish.id }));
  await a.syncWith();
  await b.edit(fish, { notes: 'Still here?' });
  stack.clock.advance(90 * DAY_MS);
  await syncAll(b, a);
  expect([a.catches(), b.catches(), await serverCatches()]).toEqual([[], [], []]);
  expect(b.select(selectUnsentCount)).toBe(0);
  await expect(b.edit(fish, { notes: 'Again' })).rejects.toThrow('deleted');
});

test('neither a replay, a slow request nor a form left open undoes a later edit', async () => {
  const { a, b, fish } = await twoPhones();
  await a.edit(fish, { notes: 'first' });
  await a.syncWith(LOSES_REPLIES);
  await b.edit(fish, { notes: 'second' });
  await syncAll(b, a);
  await a.edit(fish, { ...fish, length_in: 20 });
  await syncAll(a, b);
  expect(b.catches()).toMatchObject([{ notes: 'second', length_in: 20 }]);

  let slowRequest;
  await a.edit(a.catches()[0], { notes: 'third' });
  await a.syncWith((request) => OFFLINE((slowRequest = request)));
  await a.edit(a.catches()[0], { notes: 'fourth' });
  await a.syncWith();
  await ONLINE(slowRequest);
  expect(await serverCatches()).toMatchObject([{ notes: 'fourth' }]);
});

test('an edit made while a request is out survives its reply, however many there are', async () => {
  const { a, fish } = await twoPhones();
  await a.edit(fish, { notes: 'sent' });
  await a.syncWith(async (request) => {
    a.signal = ONLINE;
    const reply = await ONLINE(request);
    for (let i = 1; i <= 60; i += 1) await a.edit(fish, { notes: `typed meanwhile ${i}` });
    return reply;
  });
  expect(await serverCatches()).toMatchObject([{ notes: 'typed meanwhile 60' }]);
});

test('a rejected catch is flagged, holds up no other, and goes once corrected', async () => {
  const phone = await newPhone({ skewMs: DAY_MS });
  await phone.log({ species: 'snook', caught_at: toIso(phone.services.nowMs()) });
  await phone.log();
  await phone.syncWith();
  const [flagged] = (await phone.restart()).catches();
  expect(flagged.problems).toEqual({ caught_at: 'Catch time cannot be in the future' });
  expect(await serverCatches()).toMatchObject([{ species: 'redfish' }]);

  const again = await newPhone({ device: phone.device });
  await again.edit(flagged, { caught_at: toIso(stack.clock.nowMs()) });
  await again.syncWith();
  expect(again.catches()[0]).toMatchObject({ problems: null, sync_status: 'synced' });
  expect(await serverCatches()).toHaveLength(2);
});

test('a server restored from a backup gets back what it lost, and wipes nothing', async () => {
  const { a, b, fish } = await twoPhones();
  const { Catch, LogChange, AppliedEdit, User } = stack.context.models;
  const tables = [Catch, LogChange, AppliedEdit];
  const where = { user_id: member.user.id };
  const backup = await Promise.all(tables.map((table) => table.findAll({ where, raw: true })));
  const { log_revision } = await User.findByPk(member.user.id);

  await a.edit(fish, { notes: 'After the backup' });
  const snook = await a.log({ species: 'snook' });
  await a.syncWith();
  await a.edit(snook, { length_in: 30 });

  for (const [i, table] of tables.entries()) {
    await table.destroy({ where });
    await table.bulkCreate(backup[i]);
  }
  await User.update({ log_revision }, { where: { id: member.user.id } });
  for (let i = 0; i < 3; i += 1) await b.log({ species: 'trout' });
  await syncAll(b, a);

  expect(b.catches()).toHaveLength(5);
  expect(b.catches()).toEqual(a.catches());
  expect(b.catches()).toContainEqual(expect.objectContaining({ notes: 'After the backup' }));
  expect(b.catches()).toContainEqual(expect.objectContaining({ species: 'snook', length_in: 30 }));
});

test('an open trip collects a Slam, which is celebrated once and outlives the trip', async () => {
  const phone = await newPhone();
  const trip = await phone.save('trips', { started_at: '2027-01-09T06:00:00-05:00' });
  for (const species of ['snook', 'redfish']) await phone.log({ species });
  await phone.log({ species: 'trout', trip_id: null });
  await phone.syncWith();
  expect(phone.select(selectBadgesToCelebrate)).toEqual(['first_catch']);
  await phone.dispatch(markCelebrated(['first_catch']));

  await phone.log({ species: 'trout' });
  await phone.syncWith();
  expect(phone.select(selectBadgesToCelebrate)).toEqual(['slam']);
  await phone.dispatch(markCelebrated(['slam']));
  await phone.dispatch(deleteRecord({ kind: 'trips', id: trip.id }));

  const restarted = await phone.restart();
  await restarted.syncWith();
  for (const each of [restarted, await newPhone()]) {
    expect(each.catches().map((fish) => fish.trip_id)).toEqual([null, null, null, null]);
    expect(each.select(selectEarnedBadges).map(({ code }) => code)).toEqual([
      'first_catch',
      'slam',
    ]);
    expect(each.select(selectBadgesToCelebrate)).toEqual([]);
  }
});

test('renaming an identified fish makes the species the angler’s own', async () => {
  const phone = await newPhone();
  const fish = await phone.log({ species_source: 'ai', ai_confidence: 0.9 });
  expect(await phone.edit(fish, { ...fish, notes: 'Big' })).toMatchObject({ species_source: 'ai' });
  expect(await phone.edit(fish, { ...fish, species: 'black_drum' })).toMatchObject({
    species_source: 'user',
    ai_confidence: null,
  });
});

test('home waters follow the account, even when two phones add the same spot', async () => {
  const [a, b] = [await newPhone(), await newPhone()];
  await Promise.all([a, a, b].map((phone) => phone.dispatch(setHomeWater(flat.id, true))));
  await syncAll(a, b);
  await b.dispatch(setHomeWater(otherFlat.id, true));
  await syncAll(b, a);
  expect(a.select(selectHomeSpotIds)).toEqual([flat.id, otherFlat.id]);

  await a.dispatch(setHomeWater(flat.id, false));
  await syncAll(a, b);
  expect(b.select(selectHomeSpotIds)).toEqual([otherFlat.id]);
  await b.dispatch(setHomeWater(flat.id, true));
  await syncAll(b, a);
  expect(a.select(selectHomeSpotIds)).toEqual([otherFlat.id, flat.id]);
});

test('two tabs on one storage keep each other’s work, and an old reply revives nothing', async () => {
  const tab = await newPhone();
  const other = await newPhone({ device: tab.device });
  const fish = await tab.log();
  await other.log({ species: 'snook' });
  await tab.edit(fish, { notes: 'From one tab' });
  await other.edit(fish, { length_in: 22 });
  await tab.syncWith();
  expect(await serverCatches()).toHaveLength(2);
  expect(await serverCatches()).toContainEqual(
    expect.objectContaining({ notes: 'From one tab', length_in: 22 }),
  );

  await tab.edit(fish, { notes: 'Last words' });
  await tab.syncWith(async (request) => {
    tab.signal = OFFLINE;
    const oldReply = await ONLINE(request);
    await other.dispatch(deleteRecord({ kind: 'catches', id: fish.id }));
    await other.syncWith();
    return oldReply;
  });
  expect(tab.catches()).toMatchObject([{ species: 'snook' }]);
});
