import { fastify, type FastifyError, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { payloadSchema } from '../src/feedback/payload.ts';
import { SECOND_MS } from '../src/units.ts';
import { describeFailure } from './failure.ts';
import { createOutageLog } from './outage-log.ts';
import { createFloodGuard, trustedProxies } from './rate-limit.ts';
import type { ServerSettings } from './settings.ts';
import type { Store } from './store.ts';

/** A hundred times an ordinary item. */
const MAX_BODY_BYTES = 16 * 1024;

/** The app has given up by then, so a request that is still arriving only holds a socket. */
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const UNAVAILABLE = { error: 'The database is unavailable' };

export async function createApp(store: Store, settings: ServerSettings): Promise<FastifyInstance> {
  const app = fastify({
    // Fastify's log would name each sender's address.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies(settings),
  });
  const succeeds = createOutageLog();

  app.removeContentTypeParser('text/plain');

  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const { statusCode = 500 } = error;
    if (statusCode < 500) return reply.code(statusCode).send({ error: error.message });
    console.error(`A request failed: ${describeFailure(error)}`);
    return reply.code(500).send({ error: 'Internal error' });
  });

  app.post('/feedback', { onRequest: await createFloodGuard(app, settings) }, async (request, reply) => {
    const payload = payloadSchema.safeParse(request.body);
    if (!payload.success) return reply.code(400).send({ error: z.prettifyError(payload.error) });
    if (!(await succeeds(store.save(payload.data)))) return reply.code(503).send(UNAVAILABLE);
    return reply.code(204).send();
  });

  app.get('/health', async (_request, reply) =>
    (await succeeds(store.check())) ? { status: 'ok' } : reply.code(503).send(UNAVAILABLE),
  );

  return app;
}
