// `npm run dev`: serves the simulator, and the feedback server too if there is a database for it.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { z } from 'zod';
import { readBuildSettings } from '../src/build-settings.ts';
import { runServer } from './run-server.ts';

const EXPO_CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const FEEDBACK_SERVER = fileURLToPath(import.meta.resolve('../server/main.ts'));

/** With these, Expo talks to nothing beyond this machine. */
const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function choosePort(): Promise<number> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
  const { data: port } = z.coerce.number().int().min(1).max(65_535).safeParse(values.port);
  if (!port) throw new Error(`--port takes a number from 1 to 65535, not "${values.port}".`);
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is not free. Choose another with: npm run dev -- --port NUMBER`);
  }
  return port;
}

async function startFeedbackServer(): Promise<string> {
  const port = await getPort();
  const address = `http://127.0.0.1:${port}`;
  await runServer([FEEDBACK_SERVER], { HOST: '127.0.0.1', PORT: String(port) }, `${address}/health`);
  return `${address}/feedback`;
}

async function start(): Promise<void> {
  const hasDatabase = Boolean(process.env.DATABASE_URL);
  const { TRAFIKVERKET_KEY = '', TRAFIKVERKET_URL = '' } = readBuildSettings(process.env);
  const port = await choosePort();
  const address = `http://localhost:${port}`;
  const settings = {
    ...EXPO_OFFLINE,
    // The root's tsconfig.json covers this folder.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    BROWSER: 'none',
    EXPO_PUBLIC_TRAFIKVERKET_KEY: TRAFIKVERKET_KEY,
    EXPO_PUBLIC_TRAFIKVERKET_URL: TRAFIKVERKET_KEY && TRAFIKVERKET_URL,
    EXPO_PUBLIC_FEEDBACK_URL: hasDatabase ? await startFeedbackServer() : '',
  };
  const expo = [EXPO_CLI, 'start', '--web', '--localhost', '--port', String(port)];
  await runServer(expo, settings, `${address}/status`);
  console.log(`
  The simulator is ready: ${address}

  Road data  ${TRAFIKVERKET_KEY ? 'from Trafikverket' : 'invented (TRAFIKVERKET_KEY in .env gives real data)'}
  Feedback   ${hasDatabase ? 'stored in PostgreSQL' : 'kept in memory (DATABASE_URL gives the real server)'}
`);
}

try {
  await start();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
