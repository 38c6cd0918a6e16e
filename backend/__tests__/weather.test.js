import { once } from 'node:events';
import { createServer } from 'node:http';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { advisoriesInEffect, advisoryTiming } from '@grassline/rules/advisories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@grassline/rules/time';
import request from 'supertest';

const UNAVAILABLE = { message: 'Advisories unavailable — check official sources' };
const NOT_RECORDED = { wind_mph: null, wind_dir_deg: null, air_f: null, is_sample: false };
const SARASOTA_BAY = { lat: 27.33, lon: -82.56 };
const QUIET = { LOG_LEVEL: 'silent' };

const at = (time) => `2027-01-13T${time}:00-05:00`;
const msAt = (time) => Date.parse(at(time));

const advisoriesOf = (stack, region = 'sarasota') =>
  request(stack.address).get(`/advisories?region=${region}`);
const scoresOf = async (stack) =>
  (await request(stack.address).get('/scores?region=sarasota').expect(200)).body;
const windNow = async (stack) => (await scoresOf(stack)).current.weather[0].wind_mph;

describe('with the stand-in feed', () => {
  let stack;
  let feed;
  let weather;

  beforeAll(async () => {
    stack = await startTestStack({ now: '2027-01-12T00:00Z', env: QUIET });
    feed = stack.standIns.weather;
    ({ weather } = stack.context.services);
  });
  // A day on, every earlier answer is due again.
  beforeEach(() => {
    stack.clock.advance(DAY_MS + HOUR_MS);
    feed.failWith(null);
    feed.setAlerts([]);
    feed.takeRequests();
  });
  afterAll(() => stack.stop());

  test('a warning lasts until its hazard ends, not until its message expires', async () => {
    feed.setAlerts([
      { effective: at('04:00'), expires: at('12:00'), onset: at('14:00'), ends: at('22:00') },
    ]);
    const shownAt = async (time) => {
      stack.clock.set(at(time));
      const { advisories } = (await advisoriesOf(stack).expect(200)).body;
      return advisoriesInEffect(advisories, msAt(time)).map((each) =>
        advisoryTiming(each, msAt(time)),
      );
    };
    expect(await shownAt('03:00')).toEqual([]);
    expect(await shownAt('13:00')).toEqual(['from 2 PM']);
    expect(await shownAt('15:00')).toEqual(['until 10 PM']);
    expect(await shownAt('22:00')).toEqual([]);

    const until = (expires) => advisoryTiming({ effective: at('04:00'), expires }, msAt('15:00'));
    expect(['14T00', '14T12', '15T09'].map((time) => until(`2027-01-${time}:00-05:00`))).toEqual([
      'until midnight',
      'until noon tomorrow',
      'until 9 AM Friday',
    ]);
  });

  test('advisories come most severe first, without tests, cancellations or other regions’', async () => {
    feed.setAlerts([
      {
        event: 'Small Craft Advisory',
        description: '* WHAT...Winds of\n20 kt.\n\n* WHERE...The bay.',
      },
      { event: 'Tornado Watch', severity: 'Extreme', headline: null, geocode: { UGC: ['FLC115'] } },
      { event: 'Hurricane Warning', severity: 'Extreme' },
      { event: 'Test Message', status: 'Test' },
      { event: 'Flood Warning', messageType: 'Cancel' },
      {
        event: 'Gale Watch',
        parameters: { VTEC: ['/O.UPG.KTBW.GL.A.0004.270113T0600Z-270114T1400Z/'] },
      },
      { event: 'Dense Fog Advisory', geocode: { UGC: ['GMZ656'] } },
    ]);
    const { body } = await advisoriesOf(stack).expect('Cache-Control', 'no-store');
    expect(body).toMatchObject({
      is_sample: true,
      advisories: [
        { event: 'Hurricane Warning' },
        { headline: 'Tornado Watch' },
        { description: '* WHAT...Winds of 20 kt.\n\n* WHERE...The bay.' },
      ],
    });
  });

  test.each([
    [500, '/'],
    [503, '/alerts'],
    [429, '/alerts'],
    [200, '/alerts'],
    ['html', '/alerts'],
    [404, '/GMZ853'],
    [200, '/zones'],
  ])('%s from %s is never a false “none”, and passes', async (how, pathPart) => {
    feed.failWith(how, pathPart);
    await advisoriesOf(stack).expect(503, UNAVAILABLE);
    feed.takeRequests();
    await advisoriesOf(stack).expect(503, UNAVAILABLE);
    expect(feed.takeRequests()).toEqual([]);

    feed.failWith(null);
    stack.clock.advance(15_000);
    expect((await advisoriesOf(stack).expect(200)).body.advisories).toEqual([]);
  });

  test('a hanging feed holds up nothing else, and a known warning outlives it', async () => {
    feed.setAlerts([{ event: 'Gale Warning' }]);
    await advisoriesOf(stack).expect(200);
    feed.failWith('hang');
    feed.takeRequests();
    stack.clock.advance(MINUTE_MS);

    const waiting = Promise.all(Array.from({ length: 30 }, () => advisoriesOf(stack).expect(503)));
    const others = Promise.all([
      scoresOf(stack),
      request(stack.address).get('/health').expect(200),
    ]);
    expect(await Promise.race([waiting, others.then(() => 'served')])).toBe('served');
    expect((await waiting)[0].body).toMatchObject({
      ...UNAVAILABLE,
      advisories: [{ event: 'Gale Warning' }],
    });
    expect(feed.takeRequests()).toHaveLength(1);
  });

  test('the job fetches only what is due, and a forecast outlasts an outage by a day', async () => {
    const [job] = weather.jobs;
    const countOf = (paths, start) => paths.filter((path) => path.startsWith(start)).length;
    feed.setWind({ mph: 9, fromDeg: 90 });
    await job.run();
    const asked = feed.takeRequests();
    expect([countOf(asked, '/points'), countOf(asked, '/gridpoints')]).toEqual([25, 25]);
    await job.run();
    expect(feed.takeRequests()).toEqual([]);

    // One cell has gone: it is looked up again, and the others carry on.
    stack.clock.advance(30 * MINUTE_MS);
    feed.failWith(404, asked.at(-1));
    await job.run();
    const again = feed.takeRequests();
    expect([countOf(again, '/points'), countOf(again, '/gridpoints')]).toEqual([1, 26]);

    feed.failWith(503);
    stack.clock.advance(20 * HOUR_MS);
    await job.run();
    expect(await windNow(stack)).toBe(9);
    stack.clock.advance(6 * HOUR_MS);
    expect(await windNow(stack)).toBeNull();
  });

  test('a catch’s weather comes from the archive, else observations, else is not recorded', async () => {
    stack.clock.advance(30 * DAY_MS);
    const caughtAtMs = stack.clock.nowMs();
    feed.setWind({ mph: 14, fromDeg: 200 });
    await weather.refresh();
    stack.clock.advance(3 * HOUR_MS);
    feed.setWind({ mph: null });
    await weather.refresh();
    expect(await windNow(stack)).toBeNull();

    stack.clock.advance(60 * DAY_MS);
    const daysAgo = (days) =>
      weather.conditionsAt(SARASOTA_BAY, stack.clock.nowMs() - days * DAY_MS);
    feed.failWith(503);
    expect(await weather.conditionsAt(SARASOTA_BAY, caughtAtMs)).toEqual({
      wind_mph: 14,
      wind_dir_deg: 200,
      air_f: expect.any(Number),
      is_sample: true,
    });
    expect(await weather.conditionsAt({ lat: 24.55, lon: -81.8 }, caughtAtMs)).toEqual(
      NOT_RECORDED,
    );
    expect(await daysAgo(8)).toEqual(NOT_RECORDED);
    await expect(daysAgo(3)).rejects.toMatchObject({ status: 503 });

    feed.failWith(503, '/KSRQ');
    feed.setWind({ mph: 6, fromDeg: 45 });
    expect(await daysAgo(3)).toMatchObject({ wind_mph: 6, wind_dir_deg: 45, is_sample: true });
  });
});

test('stale answers from a cache in front of the feed are not passed on as current', async () => {
  const dayBefore = '2027-01-12T08:00:00-05:00';
  const windSpeed = {
    uom: 'wmoUnit:km_h-1',
    values: [{ validTime: `${dayBefore}/P7D`, value: 29 }],
  };
  const properties = { gridId: 'TBW', gridX: 1, gridY: 1, updateTime: dayBefore, windSpeed };
  const headers = { Age: 16 * 60 };
  const server = createServer((req, res) => {
    const status = req.headers['user-agent'].startsWith('Grassline') ? 200 : 403;
    res.writeHead(status, headers).end(JSON.stringify({ properties, features: [] }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const env = { ...QUIET, WEATHER_FEED_URL: `http://127.0.0.1:${server.address().port}` };
  const stack = await startTestStack({ now: at('09:10'), env });

  try {
    await stack.context.services.weather.refresh();
    expect(await windNow(stack)).toBeNull();
    await advisoriesOf(stack).expect(503, UNAVAILABLE);

    properties.updateTime = at('08:00');
    headers.Age = 20;
    await stack.context.services.weather.refresh();
    expect([await windNow(stack), (await scoresOf(stack)).is_sample]).toEqual([18, false]);
    await advisoriesOf(stack, 'naples').expect(200);
  } finally {
    await stack.stop();
    server.close();
  }
});

test('with no feed, wind is unknown and advisories are unavailable', async () => {
  const stack = await startTestStack({ providers: { weather: null } });
  try {
    const { weather } = stack.context.services;
    await weather.refresh();
    expect(await windNow(stack)).toBeNull();
    expect(await weather.conditionsAt(SARASOTA_BAY, stack.clock.nowMs())).toEqual(NOT_RECORDED);
    await advisoriesOf(stack).expect(503, UNAVAILABLE);
  } finally {
    await stack.stop();
  }
});
