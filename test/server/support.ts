import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';
import { startServer } from '../../bench/server/server-process.ts';
import { createTestDatabase } from '../support/postgres.ts';

export const answer = (more = {}) => ({
  kind: 'warning',
  hazardId: 'invented:1',
  spokenAt: '2027-01-12T06:10:00Z',
  answer: 'wrong',
  ...more,
});

export const miss = (more = {}) => ({
  kind: 'missed',
  type: 'animal',
  occurredAt: '2027-01-12T06:10:00Z',
  ...more,
});

/** Text and bytes are sent as they are, and anything else as JSON. */
export const post = (server, body, headers = {}) =>
  fetch(`${server.origin}/feedback`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
  });

export const statusOf = async (server, body, headers) => (await post(server, body, headers)).status;

export const healthOf = async (server) => (await fetch(`${server.origin}/health`)).status;

export async function databaseForTest() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database;
}

export async function serverForTest(database, settings = {}) {
  const server = await startServer({ DATABASE_URL: database.url, ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Runs a command to its end, with these settings alone: away from the project's root, it finds no .env. */
export const run = (script, env) =>
  spawnSync(process.execPath, [resolve(script)], {
    cwd: import.meta.dirname,
    env,
    encoding: 'utf8',
    timeout: 60_000,
  });

/** Makes answers wait for a lock. */
export async function holdAnswersBack(database) {
  const client = new Client(database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table warning_answers');
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    reached: () => vi.waitUntil(async () => (await database.query(waiting)).length > 0, { timeout: 30_000 }),
    release: () => client.query('commit'),
  };
}
