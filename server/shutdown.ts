import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '../src/units.ts';

/** Longer than a query may take, and shorter than the 10 s that Docker allows. */
const GRACE_MS = 5 * SECOND_MS;
const SWEEP_INTERVAL_MS = 50;

/** Waits for SIGTERM or SIGINT, finishes the requests under way, and ends the process. */
export async function stopOnSignal(app: FastifyInstance): Promise<never> {
  // The listeners stay: under npm, one Ctrl-C can arrive twice.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  // A connection that is busy now would otherwise be kept alive after its reply.
  setInterval(() => app.server.closeIdleConnections(), SWEEP_INTERVAL_MS);
  // What is cut off was never acknowledged, so the phone still has it.
  setTimeout(() => {
    console.log('Stopped without waiting for stalled connections');
    process.exit();
  }, GRACE_MS);

  await app.close();
  console.log('Stopped');
  process.exit();
}
