import { randomUUID } from 'node:crypto';
import { atlas } from '@grassline/chart/atlas.js';
import { createMember } from '@grassline/dev/logins.js';
import { startTestStack } from '@grassline/dev/test-stack.js';
import { readForecast } from '@grassline/rules/forecast';
import { REGION_CODES } from '@grassline/rules/regions';
import { MINUTE_MS } from '@grassline/rules/time';
import request from 'supertest';
import { bearer } from './support/calls.js';
import { startForkedTwin } from './support/twins.js';

const SATURDAY_7_10_AM = '2027-01-09T12:10:00Z';
const ST_PETERSBURG = '8726520';
const FORT_MYERS = '8725520';
const SCORES = '/scores?region=tampa_bay';
const REPORT = '/reports/tampa_bay/2027-01-09';
const TIDES = `/stations/${ST_PETERSBURG}/tides`;

const spotAt = (stationId) => atlas.spots.find((spot) => spot.nearest_station_id === stationId);

let stack;
let free;
let pro;

const get = (path, member) => request(stack.address).get(path).set(bearer(member));
const read = async (path, member) => (await get(path, member).expect(200)).body;
const save = (member, kind, fields) =>
  request(stack.address)
    .put(`/${kind}/${randomUUID()}`)
    .set(bearer(member))
    .send(fields)
    .expect(200);

const blow = (wind) => {
  stack.standIns.weather.setWind(wind);
  return stack.context.services.weather.refresh();
};

const expectTurn = (turns, kind, time, heightFt) => {
  const isNear = (turn) => Math.abs(Date.parse(turn.time) - Date.parse(time)) <= 10 * MINUTE_MS;
  expect(turns.find(isNear)).toMatchObject({ kind });
  if (heightFt !== undefined) expect(turns.find(isNear).height_ft).toBeCloseTo(heightFt, 1);
};

beforeAll(async () => {
  stack = await startTestStack({ now: SATURDAY_7_10_AM });
  [free, pro] = await Promise.all(['free', 'pro'].map((plan) => createMember(stack, { plan })));
  await blow(null);
});
beforeEach(() => stack.clock.set(SATURDAY_7_10_AM));
afterAll(() => stack.stop());

describe('the chart', () => {
  test('serves over a thousand spots, the stations and each habitat layer', async () => {
    const regions = await Promise.all(REGION_CODES.map((code) => read(`/spots?region=${code}`)));
    expect(regions.flatMap(({ features }) => features).length).toBeGreaterThan(1000);
    expect(regions[3].features.every(({ properties }) => properties.region === 'naples')).toBe(
      true,
    );

    const stations = await read('/stations');
    expect(stations).toHaveLength(125);
    expect(stations).toContainEqual({
      id: ST_PETERSBURG,
      name: 'St. Petersburg',
      lat: 27.7606,
      lon: -82.6269,
    });

    for (const kind of ['seagrass', 'oyster', 'artificial_reef']) {
      const { type, features } = await read(`/habitat?kind=${kind}`);
      expect([type, features[0].properties.kind]).toEqual(['FeatureCollection', kind]);
    }
  });

  test('tides run 48 hours from local midnight, above mean lower low water', async () => {
    const { points, turns } = await read(`${TIDES}?date=`);
    expect([points[0].time, points.at(-1).time]).toEqual([
      '2027-01-09T05:00:00.000Z',
      '2027-01-11T05:00:00.000Z',
    ]);
    expectTurn(turns, 'low', '2027-01-09T09:29-05:00', -0.53);

    const subordinate = await read('/stations/8726083/tides');
    expect(subordinate.points).toHaveLength(481);
    expectTurn(subordinate.turns, 'low', '2027-01-09T08:31-05:00', -0.48);
    expectTurn(subordinate.turns, 'high', '2027-01-09T15:03-05:00', 1.04);

    const rippled = (await read(`${TIDES}?date=2027-01-21`)).turns.slice(0, 2);
    expectTurn(rippled, 'low', '2027-01-21T07:50-05:00', -1.01);
    expectTurn(rippled, 'high', '2027-01-22T00:21-05:00', 2.38);

    const clockChange = (await read(`${TIDES}?date=2027-03-14`)).turns;
    expectTurn(clockChange, 'low', '2027-03-14T00:31-05:00');
    expectTurn(clockChange, 'high', '2027-03-14T17:57-04:00');
  });
});

test.each([
  ['/scores', 400, /^region: give one of tampa_bay/],
  ['/scores?region=miami', 400, /^region: “miami”/],
  ['/scores?region=naples&region=naples', 400, /^region/],
  [`${SCORES}&date=2027-02-30`, 400, /^date: “2027-02-30”/],
  [`${SCORES}&date=2027-01-08`, 400, /^date: 2027-01-08 is outside/],
  [`${SCORES}&date=2027-01-11`, 403, /^date: 2027-01-11 is part of Grassline Pro/],
  [`${SCORES}&date=2027-01-16`, 400, /2027-01-09 to 2027-01-15$/],
  ['/reports/constructor/2027-01-09', 400, /^region: “constructor”/],
  ['/reports/naples/today', 400, /^date: “today”/],
  ['/reports/naples/2027-01-12', 403, /Pro/],
  ['/outlook/naples', 403, /Pro/],
  ['/advisories?region=', 400, /^region/],
  ['/spots?region=keys', 400, /^region: “keys”/],
  ['/habitat?kind=kelp', 400, /^kind: “kelp”/],
  ['/stations/123/tides', 404, /station with the id 123/],
  [`${TIDES}?date=9999-01-01`, 400, /^date: “9999-01-01”/],
])('%s is refused with %i, and says why', async (path, status, message) => {
  expect((await get(path, free).expect(status)).body).toEqual({
    message: expect.stringMatching(message),
  });
});

describe('scores', () => {
  test('only Pro gets the hours, whoever asked first, and all agree on the window', async () => {
    const [full, ...others] = [
      await read(SCORES, pro),
      await read(SCORES, free),
      await read(`${SCORES}&date=`),
    ];
    expect(full).toMatchObject({ region: 'tampa_bay', date: '2027-01-09', is_sample: true });
    expect(full.hours).toHaveLength(24);
    expect(new Set(full.cells.map((cell) => cell.wind_mph[20])).size).toBeGreaterThan(2);

    const { hours, stations, cells, spot_seasons: seasons, bias, ...shared } = full;
    expect(others).toEqual([shared, shared]);
    expect(shared.current.start).toBe('2027-01-09T12:00:00.000Z');
    expect((await read(`${SCORES}&date=2027-01-15`, pro)).cells[0].wind_mph).not.toContain(null);
  });

  test('replies are small, and no shared cache may keep a member’s', async () => {
    for (const region of REGION_CODES) {
      const { headers } = await get(`/scores?region=${region}`, pro).expect(
        'Content-Encoding',
        'gzip',
      );
      expect(Number(headers['content-length'])).toBeLessThan(30_000);
      expect(headers['cache-control']).toBe('private, no-store');
    }
    const { headers, body } = await get(SCORES).expect('Vary', /Authorization/);
    await get(SCORES).set('If-None-Match', headers.etag).expect(304);
    await get(SCORES).set('Accept-Encoding', 'identity').expect(200, body);
  });

  test('the day and the current hour follow the coast’s clock', async () => {
    stack.clock.set('2027-01-09T23:59-05:00');
    expect(await read(SCORES)).toMatchObject({
      date: '2027-01-09',
      current: { start: '2027-01-10T04:00:00.000Z' },
    });
    stack.clock.advance(MINUTE_MS);
    expect(await read(SCORES)).toMatchObject({
      date: '2027-01-10',
      computed_at: '2027-01-10T05:00:00.000Z',
    });

    stack.clock.set('2027-03-14T12:00Z');
    expect((await read(SCORES, pro)).hours).toHaveLength(23);
    stack.clock.set('2027-11-07T12:00Z');
    expect(new Set((await read(SCORES, pro)).hours).size).toBe(25);
  });
});

describe('the report', () => {
  test('guests get the window, free members the headline too, and Pro the rest', async () => {
    const [full, { headline, ...member }, guest] = [
      await read(REPORT, pro),
      await read(REPORT, free),
      await read(REPORT),
    ];
    expect(Object.keys(guest).join(' ')).toBe(
      'region date generated_at is_sample best_window_start best_window_end window tomorrow_window',
    );
    expect(member).toEqual(guest);
    expect(full).toMatchObject({ ...guest, headline, species: expect.arrayContaining(['trout']) });
    expect(full.species).not.toContain('tarpon');
    expect(full.tide_story).toMatch(/St\. Petersburg.*−0\.5 ft at 9:29 AM.*empty the flats/);

    for (const window of [guest.window, guest.tomorrow_window]) {
      const { start, end, score } = (await read(`${SCORES}&date=${window.date}`)).window;
      expect(window).toMatchObject({ start, end, score });
    }
    const stored = await stack.context.models.DailyReport.findOne({
      where: { region: 'tampa_bay' },
    });
    expect(full).toMatchObject(stored.body);
  });

  test('the outlook has each day’s window for a week', async () => {
    const { days, best_date: bestDate } = await read('/outlook/sarasota', pro);
    expect(days.map(({ date }) => date.slice(8)).join()).toBe('09,10,11,12,13,14,15');
    const { window } = await read(`/scores?region=sarasota&date=${bestDate}`, pro);
    expect(window.score).toBe(Math.max(...days.map(({ score }) => score)));
  });

  test('home waters and catches shape one angler’s replies, and nobody else’s', async () => {
    const paths = ['/scores?region=charlotte_harbor', '/reports/charlotte_harbor/2027-01-09'];
    const readBoth = (member) => Promise.all(paths.map((path) => read(path, member)));
    const [angler, lapsed] = await Promise.all(
      ['pro', 'free'].map((plan) => createMember(stack, { plan })),
    );
    const before = await readBoth(angler);

    const { id, lat, lon } = spotAt(FORT_MYERS);
    for (const member of [angler, lapsed]) {
      await save(member, 'home_waters', { spot_id: id });
      const atDawn = { species: 'snook', caught_at: '2027-01-08T12:15:00Z', lat, lon };
      await Promise.all([1, 2, 3].map(() => save(member, 'catches', atDawn)));
    }

    const [scores, report] = await readBoth(angler);
    expect(readForecast(scores).hourly.breakdownOf(id, 7).factors.personal).toBe(6);
    expect(report.tide.station_id).toBe(FORT_MYERS);
    const { start, score } = scores.window;
    expect(report.window).toMatchObject({
      start,
      score,
      basis: 'home_waters',
      home_spot_ids: [id],
    });

    const [unbiased] = await readBoth(lapsed);
    expect(unbiased.window.basis).toBe('home_waters');
    expect(unbiased.current).toEqual(before[0].current);
    expect(await readBoth(pro)).toEqual(before);
    expect((await read(SCORES, angler)).window.basis).toBe('region');
  });
});

describe('processes in other time zones, on the same database', () => {
  let others;
  let addresses;

  beforeAll(async () => {
    stack.clock.set(SATURDAY_7_10_AM);
    const zones = ['America/Los_Angeles', 'Asia/Tokyo'];
    others = await Promise.all(zones.map((TZ) => startForkedTwin(stack, { TZ })));
    addresses = others.map(({ address }) => address);
  });
  afterAll(() => Promise.all(others.map((other) => other.stop())));

  test('give the same answers, and together ask the feed once', async () => {
    stack.standIns.weather.takeRequests();
    for (const path of [SCORES, REPORT, TIDES, '/advisories?region=sarasota']) {
      const replies = await Promise.all(
        [stack.address, ...addresses, ...addresses].map((address) =>
          request(address).get(path).set(bearer(pro)).expect(200),
        ),
      );
      // Only the development entry point marks its own feed's advisories as a sample.
      expect(
        new Set(replies.map(({ body }) => JSON.stringify({ ...body, is_sample: true }))).size,
      ).toBe(1);
    }
    const asked = stack.standIns.weather.takeRequests();
    expect(asked.filter((path) => path.startsWith('/alerts'))).toHaveLength(1);
    expect(asked).toEqual([...new Set(asked)]);

    const { points } = await read(TIDES);
    expect(points[70]).toEqual({
      time: '2027-01-09T12:00:00.000Z',
      height_ft: expect.closeTo(0.14, 1),
    });
    const { hourly } = readForecast(await read(SCORES, pro));
    expect(hourly.views[7].tideOf(spotAt(ST_PETERSBURG).id).phase).toBe('falling');
    expect(hourly.breakdownOf(spotAt(ST_PETERSBURG).id, 9).factors.tide).toBe(0);
  });

  test('see a new forecast soon, and answer all the while it arrives', async () => {
    const path = '/scores?region=sarasota';
    const readUntil = async (address, check) => {
      const { body } = await request(address).get(path).expect(200);
      return check(body) ? body : readUntil(address, check);
    };
    const isBlowing = ({ current }) => current.weather.every((cell) => cell.wind_mph === 40);
    const readers = [stack.address, addresses[0]].map((address) => readUntil(address, isBlowing));
    await Promise.all([blow({ mph: 40, fromDeg: 315 }), ...readers]);

    // For up to a second, the other process may date the last cell's wind by an earlier cell's.
    const here = await read(path);
    const there = await readUntil(addresses[0], (body) => body.computed_at === here.computed_at);
    expect(there).toEqual(here);
    expect((await read(REPORT, free)).headline).toBe(
      'Gale-force northwest wind to 40 mph: stay off the water',
    );
    expect((await read(REPORT, pro)).weather_story).toMatch(/^Northwest wind 40 mph all day/);
  });
});
