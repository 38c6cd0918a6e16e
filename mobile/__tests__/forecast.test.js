import { createMember } from '@grassline/dev/logins.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { DAY_MS, MINUTE_MS } from '@grassline/rules/time';
import { AxiosError } from 'axios';
import { createHttpClient } from '../services/http/client.js';
import {
  dateChosen,
  forecastApi,
  selectChosenDate,
  selectChosenSlotMs,
  selectViewer,
  slotChosen,
} from '../store/forecast/index.js';
import { checkClock, resume } from '../store/lifecycle.js';
import { setHomeWater } from '../store/logbook/index.js';
import { logOut } from '../store/session/index.js';
import { startPhone, stateReached } from './support/phone.js';

const NOW = '2027-01-13T09:10:00-05:00';
const [TODAY, TOMORROW, FRIDAY, SATURDAY] = [13, 14, 15, 16].map((day) => `2027-01-${day}`);

let stack;
beforeAll(async () => {
  stack = await startTestStack({ now: NOW });
});
beforeEach(() => stack.clock.set(NOW));
afterAll(() => stack.stop());

/** A phone whose signal a test can cut, or hold its replies back. */
const startAnglersPhone = async ({ hasSignal = true, nowMs, ...options } = {}) => {
  const link = { hasSignal, beforeReply: () => {} };
  const http = createHttpClient(stack.address);
  http.interceptors.response.use(async (response) => {
    await link.beforeReply(response);
    if (!link.hasSignal) throw new AxiosError('Network Error');
    return response;
  });
  const { store, device } = await startPhone({
    stack,
    services: { http, nowMs: nowMs ?? stack.clock.nowMs },
    ...options,
  });

  const queryFor = (date) => ({
    viewer: selectViewer(store.getState()),
    region: 'tampa_bay',
    date,
  });
  const settle = async () => {
    await new Promise(setImmediate);
    const running = store.dispatch(forecastApi.util.getRunningQueriesThunk());
    if (running.length > 0) await Promise.all(running).then(settle);
  };
  const run = (action) => {
    store.dispatch(action);
    return settle();
  };

  return {
    store,
    device,
    link,
    run,
    settle,
    read: (name, date) => forecastApi.endpoints[name].select(queryFor(date))(store.getState()),
    watch: (name, date) => run(forecastApi.endpoints[name].initiate(queryFor(date))),
    passTime: (time) => {
      stack.clock.set(time);
      return run(checkClock());
    },
    kept: () => [...device.entries].filter(([key]) => key.includes('/forecast/')),
  };
};

const launch = async (options) => {
  const phone = await startAnglersPhone(options);
  await phone.run(resume());
  return phone;
};

const keptDates = (phone) => [...new Set(phone.kept().map(([key]) => key.slice(-10)))].sort();

const expectNoProData = (phone) =>
  expect(JSON.stringify([phone.kept(), phone.store.getState().forecasts])).not.toMatch(
    /spot_seasons|tide_story/,
  );

describe('with no signal', () => {
  test('today and tomorrow were kept without being asked, and open after a restart', async () => {
    const first = await launch({ member: await createMember(stack) });
    const phone = await launch({ device: first.device, hasSignal: false });

    for (const date of [TODAY, TOMORROW]) {
      expect(phone.read('scores', date)).toMatchObject({ error: 'offline', data: { date } });
      expect(phone.read('scores', date).data.hours).toHaveLength(24);
      expect(phone.read('report', date).data.tide_story).toEqual(expect.any(String));
    }
  });

  test('what was kept is shown while the server has yet to answer', async () => {
    const phone = await startAnglersPhone({ device: (await launch()).device });
    const shownBeforeReply = [];
    phone.link.beforeReply = () => shownBeforeReply.push(phone.read('scores', TODAY).data?.date);
    await phone.run(resume());

    expect(shownBeforeReply).toEqual([TODAY, TODAY, TODAY, TODAY]);
  });

  test.each([
    ['cut short', (text) => text.slice(0, 200)],
    ['of another shape', () => '{"date":"2027-01-13"}'],
    ['missing a field', (text) => text.replace(/"(moon_event|lure_advice)"/, '"lost"')],
  ])('an entry that is %s reads as missing', async (_, damage) => {
    const { device, kept } = await launch({ member: await createMember(stack) });
    kept().forEach(([key, text]) => device.entries.set(key, damage(text)));
    const phone = await launch({ device, hasSignal: false });

    expect(phone.read('scores', TODAY).data).toBeUndefined();
    expect(phone.read('report', TODAY).data).toBeUndefined();
  });

  test('a failed fetch is tried again a minute later', async () => {
    const phone = await launch({ hasSignal: false });
    phone.link.hasSignal = true;
    await phone.passTime(Date.parse(NOW) + MINUTE_MS);

    expect(phone.read('scores', TODAY)).toMatchObject({ isSuccess: true, data: { date: TODAY } });
  });

  test('a Wi-Fi sign-in page does not replace good scores', async () => {
    const phone = await launch();
    const kept = phone.kept();
    phone.link.beforeReply = (response) => Object.assign(response, { data: '<html>Hi</html>' });
    await phone.run(resume());

    expect(phone.read('scores', TODAY)).toMatchObject({ error: 'failed', data: { date: TODAY } });
    expect(phone.kept()).toEqual(kept);
  });
});

describe('as time passes', () => {
  test('the free score follows the hour, even on a phone whose clock is fast', async () => {
    const phone = await launch({ nowMs: () => stack.clock.nowMs() + 2 * MINUTE_MS });
    await phone.passTime('2027-01-13T09:58:00-05:00');
    expect(phone.read('scores', TODAY).data.current.start).toBe('2027-01-13T14:00:00.000Z');

    await phone.passTime('2027-01-13T10:00:00-05:00');
    expect(phone.read('scores', TODAY).data.current.start).toBe('2027-01-13T15:00:00.000Z');
  });

  test('midnight brings the next day and drops the last', async () => {
    const phone = await launch();
    expect(keptDates(phone)).toEqual([TODAY, TOMORROW]);

    await phone.passTime('2027-01-14T00:00:10-05:00');
    expect(keptDates(phone)).toEqual([TOMORROW, FRIDAY]);
  });

  test('the chosen hour follows the clock until moved, and carries to another day', async () => {
    const phone = await launch({ member: await createMember(stack) });
    const chosen = () => selectChosenSlotMs(phone.store.getState());
    expect(chosen()).toBe(Date.parse('2027-01-13T09:00-05:00'));

    await phone.run(slotChosen(Date.parse('2027-01-13T18:00-05:00')));
    await phone.run(dateChosen(SATURDAY));
    expect(chosen()).toBe(Date.parse('2027-01-16T18:00-05:00'));

    await phone.run(dateChosen(TODAY));
    await phone.passTime('2027-01-14T00:00:10-05:00');
    expect(chosen()).toBe(Date.parse('2027-01-14T00:00-05:00'));
  });

  test('an hour that the clocks skip becomes the next, and a repeated one stays itself', async () => {
    stack.clock.set('2027-03-13T02:10-05:00');
    const phone = await launch({ member: await createMember(stack, { plan: 'pro' }) });
    await phone.run(dateChosen('2027-03-14'));
    expect(selectChosenSlotMs(phone.store.getState())).toBe(Date.parse('2027-03-14T03:00-04:00'));

    await phone.passTime('2027-11-07T01:10-05:00');
    expect(selectChosenSlotMs(phone.store.getState())).toBe(Date.parse('2027-11-07T01:00-05:00'));
  });
});

describe('when the user or plan changes', () => {
  test('a trial that ends with no signal keeps the free window and no Pro data', async () => {
    stack.clock.set(Date.parse(NOW) - 7 * DAY_MS + 5 * MINUTE_MS);
    const member = await createMember(stack);
    stack.clock.set(NOW);
    const phone = await launch({ member });
    await phone.watch('scores', SATURDAY);
    await phone.run(dateChosen(SATURDAY));
    expect(keptDates(phone)).toEqual([TODAY, TOMORROW, SATURDAY]);

    phone.link.hasSignal = false;
    await phone.passTime(Date.parse(NOW) + 10 * MINUTE_MS);
    expectNoProData(phone);
    expect(selectChosenDate(phone.store.getState())).toBe(TODAY);
    expect(keptDates(phone)).toEqual([TODAY, TOMORROW]);

    const shown = () => ['scores', 'report'].map((name) => phone.read(name, TODAY).data);
    const [scores, { window, headline }] = shown();
    phone.link.hasSignal = true;
    await phone.run(resume());
    expect(shown()).toEqual([
      { ...scores, computed_at: expect.any(String) },
      expect.objectContaining({ window, headline }),
    ]);
  });

  test('a Pro reply that arrives after signing out is dropped', async () => {
    const phone = await launch({ member: await createMember(stack) });
    const deliverLate = await new Promise((onHeld) => {
      phone.link.beforeReply = ({ data }) =>
        data.hours && data.date === TODAY && new Promise(onHeld);
      phone.store.dispatch(resume());
    });
    await phone.run(logOut());
    deliverLate();
    await phone.settle();

    expectNoProData(phone);
    expect(phone.read('scores', TODAY).data.window.basis).toBe('region');
  });

  test('a new home water moves the window on to it', async () => {
    const phone = await launch({ member: await createMember(stack, { plan: 'free' }) });
    const [spotId] = phone.read('scores', TODAY).data.spot_ids;
    await phone.store.dispatch(setHomeWater(spotId, true));
    await stateReached(
      phone.store,
      () => phone.read('report', TODAY).data.window.basis === 'home_waters',
    );
    await phone.settle();

    expect(phone.read('scores', TOMORROW).data.window.home_spot_ids).toEqual([spotId]);
  });

  test('a known advisory outlasts a dead feed, and then a sign-out with no signal', async () => {
    const { weather } = stack.standIns;
    const gale = { event: 'Gale Warning' };
    weather.setAlerts([{ ...gale, ends: '2027-01-13T22:00:00-05:00' }]);
    const phone = await launch({ member: await createMember(stack) });
    await phone.watch('advisories');
    expect(phone.read('advisories').data.checked_at).toEqual(expect.any(String));

    weather.failWith(500);
    stack.clock.advance(20 * MINUTE_MS);
    await phone.run(resume());
    expect(phone.read('advisories').data.checked_at).toBeUndefined();

    phone.link.hasSignal = false;
    await phone.run(logOut());
    await phone.watch('advisories');
    expect(phone.read('advisories')).toMatchObject({
      error: 'offline',
      data: { advisories: [gale] },
    });
  });
});
