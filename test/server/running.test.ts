import { once } from 'node:events';
import { connect } from 'node:net';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { freePort } from '../../bench/server/cluster.ts';
import {
  answer,
  databaseForTest,
  healthOf,
  holdAnswersBack,
  miss,
  run,
  serverForTest,
  statusOf,
} from './support.ts';

function failureOf(env) {
  const { status, stdout, stderr } = run('server/main.ts', { PORT: '0', ...env });
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^.+\n$/);
  return stderr;
}

describe('starting', () => {
  test('says that the address is missing', () => {
    expect(failureOf({})).toContain('DATABASE_URL is not set');
  });

  test('says that the database cannot be reached, without showing the password', async () => {
    const line = failureOf({ DATABASE_URL: `postgres://user:sesame@localhost:${await freePort()}/feedback` });
    expect(line).toMatch(/^Cannot use the database at DATABASE_URL: .*ECONNREFUSED/);
    expect(line).not.toContain('sesame');
  });

  test('does not show the password in an address that pg cannot read', () => {
    expect(failureOf({ DATABASE_URL: 'postgres://user:sesame@localhost:port/feedback' })).not.toContain(
      'sesame',
    );
  });

  test('says that the port is taken', async () => {
    const database = await databaseForTest();
    const { origin } = await serverForTest(database);
    expect(failureOf({ DATABASE_URL: database.url, PORT: new URL(origin).port })).toContain('already in use');
  });

  test('leaves the tables of a later release alone', async () => {
    const database = await databaseForTest();
    await serverForTest(database);
    await database.query(`insert into feedback_migrations values ('999-later', '2099-01-01T00:00:00Z')`);
    expect(failureOf({ DATABASE_URL: database.url })).toContain('cannot be brought to this version');
  });

  test('refuses a database that could not hold every id', async () => {
    const database = await databaseForTest();
    await database.drop();
    await database.administer(
      `create database ${database.name} template template0 encoding 'LATIN1' locale 'C'`,
    );
    expect(failureOf({ DATABASE_URL: database.url })).toContain('must be UTF8');
  });

  test('lets several servers start at once on an empty database, and store each item once', async () => {
    const database = await databaseForTest();
    const servers = await Promise.all(range(4).map(() => serverForTest(database)));
    const items = range(40).flatMap((n) => [
      answer({ hazardId: `${n}` }),
      miss({ nearestStationId: `${n}` }),
    ]);
    const statuses = servers.flatMap((server, index) =>
      (index % 2 ? items : items.toReversed()).map((item) => statusOf(server, item)),
    );
    expect(new Set(await Promise.all(statuses))).toEqual(new Set([204]));
    expect(await database.query('select from warning_answers')).toHaveLength(40);
    expect(await database.query('select from missed_hazards')).toHaveLength(40);
  });
});

describe('a database outage', () => {
  test('gives 503, also to a request under way, and passes without a restart', async () => {
    const database = await databaseForTest();
    const server = await serverForTest(database, { PGAPPNAME: database.name });
    const hold = await holdAnswersBack(database);
    const underWay = statusOf(server, answer());
    await hold.reached();
    expect(await statusOf(server, miss())).toBe(204);

    await database.administer(`alter database ${database.name} allow_connections false`);
    await database.administer(
      'select pg_terminate_backend(pid) from pg_stat_activity where application_name = $1',
      [database.name],
    );
    expect([await underWay, await statusOf(server, answer()), await healthOf(server)]).toEqual([
      503, 503, 503,
    ]);

    await hold.release();
    await database.administer(`alter database ${database.name} allow_connections true`);
    expect([await statusOf(server, answer()), await healthOf(server)]).toEqual([204, 200]);
    await server.stop();
    expect(server.output().match(/The database is \w+/g)).toEqual([
      'The database is unavailable',
      'The database is available',
    ]);
  });

  test('gives 503 when the database hangs, and does not reuse the stuck connection', async () => {
    const database = await databaseForTest();
    const server = await serverForTest(database);
    await holdAnswersBack(database);
    expect(await statusOf(server, answer())).toBe(503);
    expect(await statusOf(server, miss())).toBe(204);
  });
});

describe('stopping', () => {
  test('answers the request under way after its commit, and then exits, also on a double Ctrl-C', async () => {
    const database = await databaseForTest();
    const server = await serverForTest(database);
    const hold = await holdAnswersBack(database);
    const onReply = vi.fn();
    const underWay = statusOf(server, answer()).then(onReply);
    await hold.reached();

    server.stop('SIGINT');
    await vi.waitFor(() => expect(fetch(server.origin)).rejects.toThrow(), { timeout: 3000 });
    const exitCode = server.stop('SIGINT');
    expect(onReply).not.toHaveBeenCalled();

    await hold.release();
    await underWay;
    expect(onReply).toHaveBeenCalledWith(204);
    expect(await exitCode).toBe(0);
    expect(server.output()).toMatch(/\nStopped\n$/);
    expect(await database.query('select from warning_answers')).toHaveLength(1);
  });

  test('does not wait for ever for a sender who has stalled', async () => {
    const server = await serverForTest(await databaseForTest());
    const { port, hostname } = new URL(server.origin);
    const stalled = connect(port, hostname).on('error', () => {});
    stalled.write(
      'POST /feedback HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\nExpect: 100-continue\r\n\r\n',
    );
    await once(stalled, 'data');
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
