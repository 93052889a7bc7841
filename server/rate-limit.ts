import rateLimit from '@fastify/rate-limit';
import proxyAddr from '@fastify/proxy-addr';
import type { FastifyInstance, FastifyServerOptions, onRequestAsyncHookHandler } from 'fastify';
import { MINUTE_MS } from '../src/units.ts';
import type { ServerSettings } from './settings.ts';

/** A peer that is only presumed to be a proxy may be forging its header, so it gets this many senders' worth. */
const SENDERS_PER_PRESUMED_PROXY = 3;

const isPrivate = proxyAddr.compile(['loopback', 'linklocal', 'uniquelocal']);

/**
 * Whose X-Forwarded-For is believed. With no proxy named, that is a peer on a private network, and only
 * for the last address, which it added itself.
 */
export const trustedProxies = (settings: ServerSettings): FastifyServerOptions['trustProxy'] =>
  settings.TRUSTED_PROXIES ?? ((address, hop) => hop === 0 && isPrivate(address, hop));

/** Returns a hook that refuses a flood before its bodies are read. The counts live only in memory. */
export async function createFloodGuard(
  app: FastifyInstance,
  { RATE_LIMIT_PER_MINUTE: max, TRUSTED_PROXIES }: ServerSettings,
): Promise<onRequestAsyncHookHandler> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const bySender = app.createRateLimit({ max });
  const byPeer = app.createRateLimit({
    max: max * SENDERS_PER_PRESUMED_PROXY,
    keyGenerator: (request) => request.socket.remoteAddress ?? '',
  });
  // The sender comes first, so that what it is refused costs the others behind its proxy nothing.
  const limits = TRUSTED_PROXIES ? [bySender] : [bySender, byPeer];

  return async (request, reply) => {
    for (const count of limits) {
      const limit = await count(request);
      if (!limit.isAllowed && limit.isExceeded) {
        return reply.code(429).header('Retry-After', limit.ttlInSeconds).send({ error: 'Too many requests' });
      }
    }
  };
}
