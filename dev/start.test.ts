import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { expect, test } from 'vitest';

const start = (port, env = {}) =>
  promisify(execFile)(process.execPath, ['dev/start.ts', '--port', port], { env });
const oneLine = (words) => ({ code: 1, stderr: expect.stringMatching(new RegExp(`^.*${words}.*\n$`)) });

/** Holds a port, and hangs up on whoever calls. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

test('a port that is taken gets one line that says what to do', async () => {
  await using other = await occupyPort();
  await expect(start(other.address().port)).rejects.toMatchObject(oneLine('npm run dev -- --port'));
});

test('a port that is no number gets one line', async () => {
  await expect(start('eighty')).rejects.toMatchObject(oneLine('not "eighty"'));
});

test('a database that does not answer ends it with the server’s one line', async () => {
  await using database = await occupyPort();
  const env = { DATABASE_URL: `postgres://tester@127.0.0.1:${database.address().port}/feedback` };
  await expect(start(await getPort(), env)).rejects.toMatchObject(oneLine('(PostgreSQL|database)'));
});
