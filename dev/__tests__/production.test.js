import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { apiFor } from '@grassline/backend/__tests__/support/calls.js';
import { readProductionSettings } from '@grassline/backend/config/settings.js';
import { systemClock as clock } from '@grassline/backend/runtime.js';
import { startPhone, stateReached } from '@grassline/mobile/__tests__/support/phone.js';
import {
  saveRecord,
  selectCatches,
  selectSyncState,
  selectUnsentCount,
  syncNow,
} from '@grassline/mobile/store/logbook/index.js';
import { toIso } from '@grassline/rules/time';
import pg from 'pg';
import request from 'supertest';
import { createScratchDatabase, ensureDatabase } from '../database.js';
import { startServerProcess } from '../server-process.js';
import { DEVELOPMENT_ENV } from '../stack.js';
import { startMailStandIn } from '../stand-ins/mail/index.js';
import { startWeatherStandIn } from '../stand-ins/weather/index.js';
import { startDatabaseProxy } from './support/databaseProxy.js';

let database;
let sql;
let proxy;
let feed;
let mail;
let env;
let servers;

beforeAll(async () => {
  database = await createScratchDatabase();
  sql = new pg.Client(database.url);
  await sql.connect();
  proxy = await startDatabaseProxy(database.url);
  feed = await startWeatherStandIn({ env: {}, clock });
  mail = await startMailStandIn({ env: {} });
  env = {
    ...feed.env,
    ...mail.env,
    DATABASE_URL: proxy.url,
    TOKEN_SECRET: randomBytes(48).toString('base64'),
    PUBLIC_URL: 'https://grassline.example',
    MAIL_FROM: 'hello@grassline.example',
    MEDIA_FOLDER: await mkdtemp(path.join(tmpdir(), 'grassline-media-')),
    HOST: '127.0.0.1',
    PORT: 0,
  };
  servers = await Promise.all([startServerProcess(env), startServerProcess(env)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.end('SIGKILL')));
  proxy.cut();
  await Promise.all([sql.end(), feed.stop(), mail.stop()]);
  await Promise.all([database.drop(), rm(env.MEDIA_FOLDER, { recursive: true })]);
});

const until = async (condition) => {
  while (!(await sql.query(`SELECT ${condition} AS holds`)).rows[0].holds) await pause(20);
};

/** Lets `begin` get as far as writing to some tables, and runs `meanwhile` while it waits there. */
const whileWriting = async (tables, begin, meanwhile) => {
  await sql.query(`BEGIN; LOCK ${tables} IN EXCLUSIVE MODE`);
  try {
    await begin();
    for (const table of tables) {
      await until(
        `EXISTS (SELECT FROM pg_locks WHERE relation = '${table}'::regclass AND NOT granted)`,
      );
    }
    await meanwhile();
  } finally {
    await sql.query('ROLLBACK');
  }
};

const register = async () => {
  const account = {
    email: `${randomUUID()}@example.com`,
    password: 'long enough',
    region: 'naples',
  };
  return (await request(servers[0].address).post('/auth/register').send(account).expect(201)).body;
};

const putGear = (api) => api.put(`/gear/${randomUUID()}`).send({ name: 'Spoon', kind: 'lure' });

/** A phone whose first catch the first server has acknowledged. */
const startAngler = async () => {
  const member = await register();
  const { store } = await startPhone({ stack: { ...servers[0], clock }, member });
  const log = (species) => {
    const values = { species, caught_at: toIso(clock.nowMs()), lat: 26.13, lon: -81.81 };
    return store.dispatch(saveRecord({ kind: 'catches', values }));
  };
  await log('snook');
  await store.dispatch(syncNow());

  return {
    member,
    log,
    nextFailure: async () => {
      await stateReached(store, (state) => selectSyncState(state).message);
      return selectSyncState(store.getState()).message;
    },
    /** Waits, without nudging the phone, and reads through the other server. */
    speciesOnceSent: async () => {
      await stateReached(store, (state) => selectUnsentCount(state) === 0);
      const { items } = (await apiFor(servers[1], member).get('/catches').expect(200)).body;
      expect(selectCatches(store.getState())).toHaveLength(items.length);
      return items.map(({ species }) => species).sort();
    },
  };
};

describe('settings', () => {
  test('with none, the server names each that it needs, and ends', async () => {
    const { code, message } = await startServerProcess({}).catch((error) => error);
    expect([code, message.replace(/ is not set\..*\n/g, ' ')]).toEqual([
      1,
      'DATABASE_URL TOKEN_SECRET PUBLIC_URL SMTP_URL MAIL_FROM MEDIA_FOLDER ',
    ]);
  });

  test.each([
    ['TOKEN_SECRET', DEVELOPMENT_ENV.TOKEN_SECRET],
    ['TOKEN_SECRET', 'hunter2'],
    ['TOKEN_SECRET', 'changeme'.repeat(8)],
    ['DATABASE_URL', 'postgres://user:pass/word@host/grassline'],
    ['PUBLIC_URL', 'grassline.example'],
    ['MAIL_FROM', 'Grassline'],
    ['PORT', '70000'],
    ['TRUSTED_PROXY_HOPS', 'true'],
  ])('%s=%s is refused by name', (name, value) => {
    expect(() => readProductionSettings({ ...env, [name]: value })).toThrow(
      new RegExp(`^${name} must [^\\n]+$`),
    );
  });
});

test('two processes that start together agree at once, and share their work and limits', async () => {
  const [first, second] = await Promise.all(
    servers.map(({ address }) => request(address).get('/scores?region=naples').expect(200)),
  );
  expect(second.body).toEqual(first.body);
  expect(first.body.current.weather.map((cell) => cell.wind_mph)).not.toContain(null);
  const asked = feed.takeRequests();
  expect(asked).toEqual([...new Set(asked)]);

  const statuses = [];
  for (const { address } of [...servers, ...servers, ...servers]) {
    const reply = await request(address).post('/auth/magic-link').send({ email: 'a@example.com' });
    statuses.push(reply.status);
  }
  expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
});

test('a server killed during a sync loses nothing, and the phone carries on by itself', async () => {
  const angler = await startAngler();
  await whileWriting(
    ['log_changes'],
    () => angler.log('trout'),
    () => servers[0].end('SIGKILL'),
  );
  expect(await angler.nextFailure()).toMatch(/^Can’t reach/);

  servers[0] = await startServerProcess({ ...env, PORT: servers[0].port });
  expect(await angler.speciesOnceSent()).toEqual(['snook', 'trout']);
});

test('PostgreSQL goes away during a sync and a job, and everything resumes when it is back', async () => {
  const queue = new pg.Client(database.url);
  await queue.connect();
  const addSweep = () => queue.query("SELECT graphile_worker.add_job('sweep_accounts')");
  const angler = await startAngler();
  await whileWriting(
    ['log_changes', 'mail_codes'],
    () => Promise.all([angler.log('trout'), addSweep()]),
    proxy.cut,
  );
  expect(await angler.nextFailure()).toMatch(/^The server is busy/);
  await request(servers[1].address).get('/health').expect(503);
  await putGear(apiFor(servers[0], angler.member)).expect(503, /Try again/);
  await expect(ensureDatabase(proxy.url)).rejects.toThrow(
    /could not use PostgreSQL.*DATABASE_URL/s,
  );

  await proxy.mend();
  expect(await angler.speciesOnceSent()).toEqual(['snook', 'trout']);
  await sql.query("INSERT INTO rate_counters VALUES ('spent', 1, '2000-01-01')");
  await addSweep().finally(() => queue.end());
  await until("NOT EXISTS (SELECT FROM rate_counters WHERE key = 'spent')");
});

test('SIGTERM closes idle connections, lets a write finish, and ends cleanly', async () => {
  const [server] = servers;
  const api = apiFor(server, await register());
  const idle = net.connect(server.port, '127.0.0.1').resume();
  await once(idle, 'connect');

  const outcomes = [];
  await whileWriting(
    ['log_changes'],
    () => outcomes.push(putGear(api).then(({ status }) => status)),
    () => {
      outcomes.push(server.end('SIGTERM'));
      return once(idle, 'close');
    },
  );
  expect(await Promise.all(outcomes)).toEqual([200, 0]);

  proxy.cut();
  expect(await servers[1].end('SIGTERM')).toBe(0);
});
