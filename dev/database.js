import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { SetupError } from '@grassline/backend/config/settings.js';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';

// Where Debian and Homebrew put the socket. Over it the server knows the current user without a
// password.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const CONNECT_TIMEOUT_MS = 5000;
const NO_SUCH_DATABASE = '3D000';
// What the slower of two processes is told when both create the database.
const ALREADY_CREATED = ['42P04', '23505'];

const localServerUrl = () => {
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const user = encodeURIComponent(userInfo().username);
  return `postgres://${user}@localhost/grassline_dev${socket ? `?host=${socket}` : ''}`;
};

/** `DATABASE_URL`, or the local server as the current user. */
export const developmentDatabaseUrl = () => process.env.DATABASE_URL || localServerUrl();

const runSql = async (url, sql, overrides) => {
  const client = new pg.Client({
    ...parseIntoClientConfig(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...overrides,
  });
  await client.connect();
  await client.query(sql).finally(() => client.end());
};

const administer = (url, sql) => runSql(url, sql, { database: 'postgres' });

const quotedName = (url) => pg.escapeIdentifier(parseIntoClientConfig(url).database);

/** Creates the database at an address unless it exists, or says how to make that possible. */
export const ensureDatabase = async (url) => {
  try {
    await runSql(url, 'SELECT 1').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return administer(url, `CREATE DATABASE ${quotedName(url)}`);
    });
  } catch (error) {
    if (ALREADY_CREATED.includes(error.code)) return;
    throw new SetupError(
      [
        `Grassline could not use PostgreSQL: ${error.message || error.code}`,
        'Start the local server and let your user create databases:',
        `  sudo -u postgres createuser --createdb ${userInfo().username}`,
        'or name another server:',
        '  export DATABASE_URL=postgres://user:password@host/grassline_dev',
      ].join('\n'),
    );
  }
};

/** An empty database on the development server, for one test. */
export const createScratchDatabase = async () => {
  const address = new URL(developmentDatabaseUrl());
  address.pathname = `/grassline_test_${randomUUID().replaceAll('-', '')}`;
  const url = address.href;
  await ensureDatabase(url);
  return { url, drop: () => administer(url, `DROP DATABASE ${quotedName(url)} WITH (FORCE)`) };
};
