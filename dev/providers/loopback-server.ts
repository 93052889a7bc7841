import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import type { LocalProviders } from './local-providers.ts';

export interface LoopbackServer {
  origin: string;
  close(): Promise<void>;
}

async function relay(
  providers: LocalProviders,
  incoming: IncomingMessage,
  outgoing: ServerResponse,
): Promise<void> {
  const hungUp = new AbortController();
  outgoing.on('close', () => hungUp.abort());
  const headers = new Headers(incoming.headers as Record<string, string>);
  const response = await providers.answer({
    url: new URL(incoming.url ?? '/', 'http://127.0.0.1'),
    method: incoming.method ?? 'GET',
    headers,
    body: await text(incoming),
    signal: hungUp.signal,
  });
  outgoing.statusCode = response.status;
  response.headers.forEach((value, name) => outgoing.setHeader(name, value));
  if (!response.body) return void outgoing.end();
  if (!headers.get('Accept-Encoding')?.includes('gzip')) return pipeline(response.body, outgoing);
  outgoing.setHeader('Content-Encoding', 'gzip');
  // Flushed, so that a reply that stalls has sent its beginning.
  return pipeline(response.body, createGzip({ flush: constants.Z_SYNC_FLUSH }), outgoing);
}

/** Serves the providers over real HTTP, on a free port of this machine. */
export async function serveOnLoopback(providers: LocalProviders): Promise<LoopbackServer> {
  const server = createServer((incoming, outgoing) => {
    relay(providers, incoming, outgoing).catch(() => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
