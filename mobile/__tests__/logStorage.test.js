import { createMember } from '@grassline/dev/logins.js';
import { seedSampleLog } from '@grassline/dev/sample-log.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { REGION_CODES } from '@grassline/rules/regions';
import { jest } from '@jest/globals';
import {
  deleteRecord,
  retryConditions,
  selectLogStatus,
  selectSyncState,
  selectUnsentCount,
} from '../store/logbook/index.js';
import { onServer, startOfflinePhone } from './support/logPhone.js';
import { createDevice, stateReached } from './support/phone.js';
import { OFFLINE, ONLINE } from './support/signals.js';

const MB = 2 ** 20;

/** Android's limits, with a browser's habit of keeping the part of a write that fitted. */
const createCappedDevice = () => {
  const device = createDevice();
  const { entries, multiRemove } = device;
  const sizeOf = (key, value = entries.get(key)) => (value ? key.length + value.length : 0);
  const set = ([key, value]) => {
    const used = device.used + sizeOf(key, value) - sizeOf(key);
    if (value.length > 2 * MB || used > device.capacity)
      throw new Error('database or disk is full');
    entries.set(key, value);
    device.used = used;
  };
  return Object.assign(device, {
    capacity: 6 * MB,
    used: 0,
    setItem: async (...pair) => set(pair),
    multiSet: async (pairs) => pairs.forEach(set),
    multiRemove: (keys) => {
      keys.forEach((key) => (device.used -= sizeOf(key)));
      return multiRemove(keys);
    },
  });
};

let stack;
let member;
beforeAll(async () => {
  stack = await startTestStack({ now: '2027-01-09T15:00:00-05:00' });
});
beforeEach(async () => {
  member = await createMember(stack);
});
afterAll(() => stack.stop());

const newPhone = (options) => startOfflinePhone({ stack, member, ...options });

describe('storage', () => {
  test('caches give way to 2,000 catches and 3 queued, and a refused write is reported', async () => {
    await seedSampleLog(stack, member, { catches: 2000 });
    const device = createCappedDevice();
    const phone = await newPhone({ device, signal: OFFLINE });
    for (const region of REGION_CODES) {
      await phone.services.storage.cache.write(region, 'x'.repeat(1.4 * MB));
    }
    await phone.syncWith();
    // At this rate 5,000 take under half of a browser's 5.2 million characters.
    expect(device.used / 2000).toBeLessThan(450);
    for (let i = 0; i < 3; i += 1) await phone.log();

    const restarted = await phone.restart();
    expect(restarted.catches()).toHaveLength(2003);
    expect(restarted.catches()).toEqual(phone.catches());
    device.capacity = device.used;
    await expect(restarted.log()).rejects.toThrow('storage may be full');
    expect(restarted.catches()).toHaveLength(2003);
    expect(restarted.select(selectUnsentCount)).toBe(3);

    await restarted.dispatch(deleteRecord({ kind: 'catches', id: restarted.catches().at(-1).id }));
    await restarted.syncWith();
    expect(restarted.select(selectUnsentCount)).toBe(0);
  });

  test('a phone too full for the log still sends its own, and skips nothing once it has room', async () => {
    await seedSampleLog(stack, member, { catches: 12 });
    const device = createCappedDevice();
    const phone = await newPhone({ device, signal: OFFLINE });
    await phone.log();
    device.capacity = device.used + 2000;
    await phone.syncWith();
    await phone.syncWith();
    expect(phone.select(selectSyncState)).toMatchObject({ message: expect.stringMatching(/full/) });
    expect((await onServer(stack, member)).catches).toHaveLength(13);

    device.capacity = MB;
    await phone.syncWith();
    expect(phone.catches()).toHaveLength(13);
  });

  test('a failed read is never an empty log, and can be tried again', async () => {
    const phone = await newPhone();
    await phone.log();
    const reads = jest.spyOn(phone.device, 'multiGet').mockRejectedValue(new Error('locked'));
    const restarted = await phone.restart();
    expect(restarted.select(selectLogStatus)).toBe('failed');
    await expect(restarted.log()).rejects.toThrow('Couldn’t read your log');

    reads.mockRestore();
    await restarted.syncWith(OFFLINE);
    expect(restarted.select(selectLogStatus)).toBe('loaded');
    expect(restarted.catches()).toHaveLength(1);
  });

  test('a damaged record is fetched again, and costs no other', async () => {
    let phone = await newPhone();
    const { id } = await phone.log();
    await phone.syncWith();
    const key = [...phone.device.entries.keys()].find((each) => each.endsWith(id));

    for (const [i, damage] of ['{"saved":["redf', 'null', '{"edits":[],"saved":[]}'].entries()) {
      await phone.log({ species: 'snook' });
      phone.device.entries.set(key, damage);
      phone = await phone.restart();
      expect(phone.catches()).toHaveLength(i + 1);
      await phone.syncWith();
      expect(phone.catches()).toHaveLength(i + 2);
    }
  });

  test('a database that drops its connections mid-sync loses nothing and doubles nothing', async () => {
    const { database, log, models } = stack.context;
    const phone = await newPhone();
    await phone.log();
    jest.spyOn(log, 'error').mockReturnValue(log);
    jest.spyOn(console, 'warn').mockReturnValue();
    models.LogChange.addHook('beforeBulkCreate', 'outage', () =>
      database.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND state = 'idle in transaction'`),
    );
    await phone.syncWith();
    models.LogChange.removeHook('beforeBulkCreate', 'outage');
    jest.restoreAllMocks();
    expect(phone.select(selectSyncState).status).toBe('failed');
    expect([phone.select(selectUnsentCount), (await onServer(stack, member)).catches]).toEqual([
      1,
      [],
    ]);

    await phone.syncWith();
    expect((await onServer(stack, member)).catches).toHaveLength(1);
  });

  test('a Wi-Fi login page is not taken for an acknowledgement', async () => {
    const phone = await newPhone();
    await phone.log();
    await phone.syncWith(async (config) => ({ status: 200, data: '<html>', headers: {}, config }));
    expect(phone.select(selectSyncState).status).toBe('failed');
    expect(phone.select(selectUnsentCount)).toBe(1);
  });
});

describe('conditions', () => {
  const isForConditions = (url) => url.endsWith('/conditions');

  test('are retried after 5, 10 and 20 s, never for want of signal, and then by hand', async () => {
    const phone = await newPhone();
    const triesAfter = async (seconds) => {
      phone.requests.length = 0;
      phone.skewMs += seconds * 1000;
      await phone.syncWith();
      return [phone.requests.filter(isForConditions).length, phone.catches()[0].conditions_status];
    };
    const { id } = await phone.log({ caught_at: '2027-01-08T12:00:00Z' });
    for (let i = 0; i < 5; i += 1) {
      await phone.syncWith((request) => (isForConditions(request.url) ? OFFLINE : ONLINE)(request));
    }

    stack.standIns.weather.failWith(500);
    const stoppedAtMs = stack.clock.nowMs();
    const clock = jest.spyOn(stack.clock, 'nowMs').mockReturnValue(stoppedAtMs);
    expect(await triesAfter(0)).toEqual([1, 'pending']);
    for (const seconds of [5, 10, 20]) {
      expect(await triesAfter(seconds - 1)).toEqual([0, 'pending']);
      expect(await triesAfter(1)).toEqual([1, seconds < 20 ? 'pending' : 'failed']);
    }
    expect(await triesAfter(3600)).toEqual([0, 'failed']);
    clock.mockRestore();
    stack.standIns.weather.failWith(null);

    const restarted = await phone.restart();
    expect(restarted.catches()[0].conditions_status).toBe('failed');
    await restarted.dispatch(retryConditions(id));
    await restarted.syncWith();
    expect(restarted.catches()[0].conditions.wind_mph).toEqual(expect.any(Number));
  });

  test('follow an edit of the time, though the first answer arrives late', async () => {
    const phone = await newPhone();
    const fish = await phone.log({ caught_at: '2027-01-09T13:00:00-05:00' });
    let lateAnswer;
    await phone.syncWith(async (request) => {
      if (!isForConditions(request.url)) return ONLINE(request);
      phone.signal = ONLINE;
      lateAnswer = await ONLINE(request);
      await phone.edit(fish, { caught_at: '2027-01-09T07:00:00-05:00' });
      await stateReached(phone.store, (state) => selectUnsentCount(state) === 0);
      return lateAnswer;
    });
    const tide = (heightFt, phase) => ({ tide_ft: expect.closeTo(heightFt, 1), tide_phase: phase });
    expect(lateAnswer.data.conditions).toMatchObject(tide(0.39, 'rising'));
    expect(phone.catches()[0].conditions).toMatchObject(tide(0.14, 'falling'));

    const moved = await phone.edit(phone.catches()[0], { lat: 27.8 });
    expect(moved).toMatchObject({ conditions: null, conditions_status: 'pending' });
  });
});
