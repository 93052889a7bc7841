// Runs what `npm run dev` runs, once for all browser tests, with the real feedback server behind it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { createTestDatabase } from '../support/postgres.ts';
import { launchChromium } from './chromium.ts';

const COLD_BUILD_MS = 600_000;

async function startDevServer(databaseUrl, cleanUp) {
  const port = await getPort();
  // Started without .env, and with no key from the shell. CI turns file watching off.
  const env = {
    ...process.env,
    CI: '1',
    DATABASE_URL: databaseUrl,
    TRAFIKVERKET_KEY: '',
    TRAFIKVERKET_URL: '',
  };
  delete env.NODE_ENV;
  const server = spawn(process.execPath, ['dev/start.ts', '--port', port], { env });
  const closed = once(server, 'close');
  cleanUp.defer(() => server.kill() && closed);

  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [server.stdout, server.stderr]) {
      stream.on('data', (text) => (output += text).includes('The simulator is ready') && resolve());
    }
    closed.then(() => reject(new Error(`The dev server ended:\n${output}`)), reject);
  });
  return `http://localhost:${port}`;
}

export default async function setUp(project) {
  await using cleanUp = new AsyncDisposableStack();
  await using browser = await launchChromium();
  const database = cleanUp.adopt(await createTestDatabase(), ({ drop }) => drop());
  const origin = await startDevServer(database.url, cleanUp);

  // The first visit builds the bundles, which no test should have to wait for.
  const page = await browser.newPage();
  page.setDefaultTimeout(COLD_BUILD_MS);
  const brokenBuild = page
    .waitForResponse((response) => response.status() >= 500)
    .then(async (response) => {
      throw new Error(`The app does not build: ${await response.text()}`);
    });
  const crash = page.waitForEvent('pageerror').then((error) => Promise.reject(error));
  const shown = page.goto(origin).then(() => page.getByRole('complementary').waitFor());
  await Promise.race([shown, brokenBuild, crash]);

  project.provide('origin', origin);
  project.provide('databaseUrl', database.url);
  const afterTests = cleanUp.move();
  return () => afterTests.disposeAsync();
}
