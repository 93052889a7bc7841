export type Fault =
  | 'unreachable'
  | 'hang'
  | 'hangMidBody'
  | 'dropMidBody'
  | 'endless'
  | 'quota'
  | 'serverError'
  | 'wrongShape'
  | 'retired'
  // The rest are Trafikverket's alone.
  | 'badKey'
  | 'cutOff'
  | 'errorUnder200'
  | 'noBoxFilter';

const MEGABYTE = 1_000_000;

const aborted = (signal: AbortSignal): Promise<never> =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

/** A reply that begins well, and goes on with whatever `more` gives. */
function streamed(more: () => Promise<string>): Response {
  const encoder = new TextEncoder();
  const body = new ReadableStream<Uint8Array>({
    start: (controller) => controller.enqueue(encoder.encode('[')),
    pull: async (controller) => controller.enqueue(encoder.encode(await more())),
  });
  return new Response(body);
}

/** Null for a fault that each provider shows in its own way. */
export async function faultyReply(fault: Fault, signal: AbortSignal): Promise<Response | null> {
  switch (fault) {
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'hang':
      return aborted(signal);
    case 'hangMidBody':
      return streamed(() => aborted(signal));
    case 'dropMidBody':
      return streamed(() => Promise.reject(new TypeError('The connection was lost')));
    case 'endless':
      return streamed(() => Promise.resolve(' '.repeat(MEGABYTE)));
    case 'quota':
      return new Response('Too Many Requests', { status: 429 });
    case 'serverError':
      return new Response('<h1>Service Unavailable</h1>', { status: 503 });
    case 'wrongShape':
      return new Response('{"items":[{"kind":"accident"}]}');
    default:
      return null;
  }
}
