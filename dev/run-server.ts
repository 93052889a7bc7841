import { spawn } from 'node:child_process';
import { retry } from 'es-toolkit';

const READY_POLL_MS = 200;

// Without a handler, a signal ends this process with no `exit` event and leaves the servers running.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

/** Runs a Node program until either it or this process ends, and resolves once `readyUrl` answers. */
export async function runServer(
  command: string[],
  settings: Record<string, string>,
  readyUrl: string,
): Promise<void> {
  const server = spawn(process.execPath, command, {
    cwd: import.meta.dirname,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => server.kill());
  server.on('exit', (code) => process.exit(code ?? 1));
  await retry(() => fetch(readyUrl), { delay: READY_POLL_MS });
}
