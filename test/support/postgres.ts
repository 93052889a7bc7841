import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** Where `psql postgres` would connect: to the local socket as you, unless PG variables say otherwise. */
function defaultAddress({ PGHOST, PGPORT = '5432', PGUSER = userInfo().username, PGPASSWORD }) {
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = encodeURIComponent(PGHOST ?? socketFolder ?? 'localhost');
  const login = [PGUSER, PGPASSWORD].filter(Boolean).map(encodeURIComponent).join(':');
  return `postgres://${login}@${host}:${PGPORT}/postgres`;
}

async function queryAt(connectionString, text, values) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the PostgreSQL at TEST_DATABASE_URL. Call `drop` afterwards. */
export async function createTestDatabase() {
  const address = process.env.TEST_DATABASE_URL || defaultAddress(process.env);
  const name = `road_safety_test_${randomBytes(6).toString('hex')}`;
  const administer = (text, values) => queryAt(address, text, values);
  try {
    await administer(`create database ${name} template template0 encoding 'UTF8' locale 'C'`);
  } catch (error) {
    const line = `The tests need a running PostgreSQL in which they may create databases: see the README, or set TEST_DATABASE_URL (${error.message || error.code}).`;
    throw Object.assign(new Error(line), { stack: line });
  }
  const url = address.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
  return {
    name,
    url,
    /** Resolves to the rows. */
    query: (text, values) => queryAt(url, text, values),
    /** As `query`, but from outside the test's database. */
    administer,
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}
