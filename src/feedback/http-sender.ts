import type { HttpFetch, HttpRequest } from '../http.ts';
import { SECOND_MS } from '../units.ts';
import { ReceiverUnavailableError, type FeedbackSender } from './feedback.ts';

/** Enough for a TLS handshake in poor coverage, and about as long as anyone watches a spinner. */
const REPLY_TIMEOUT_MS = 10 * SECOND_MS;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Too many requests, and the replies of a server or proxy that has nothing behind it. */
const UNAVAILABLE_STATUSES = [429, 502, 503, 504];

interface HttpSenderParts {
  /** The whole address, such as https://feedback.example.org/feedback. */
  url: string;
  fetch: HttpFetch;
}

async function post({ url, fetch }: HttpSenderParts, body: string): ReturnType<HttpFetch> {
  const controller = new AbortController();
  // A timer is safe here: sending begins with a tap, so a screen is in front.
  const timer = setTimeout(() => controller.abort(), REPLY_TIMEOUT_MS);
  const request: HttpRequest & Pick<RequestInit, 'redirect'> = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
    credentials: 'omit',
    // A redirect could take the bytes to another host, or end in a 200 from a page that stored nothing.
    redirect: 'error',
    signal: controller.signal,
  };
  try {
    return await fetch(url, request);
  } catch (cause) {
    throw new ReceiverUnavailableError('The feedback server did not answer.', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Throws unless the address is HTTPS, or HTTP to this very machine. */
export function createHttpFeedbackSender(parts: HttpSenderParts): FeedbackSender {
  const { protocol, hostname, host } = new URL(parts.url);
  if (protocol !== 'https:' && !(protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname))) {
    throw new Error('The feedback address must begin with https://.');
  }
  return {
    host,
    async send(body) {
      const { ok, status } = await post(parts, body);
      if (ok) return;
      const message = `The feedback server answered ${status}.`;
      throw UNAVAILABLE_STATUSES.includes(status)
        ? new ReceiverUnavailableError(message)
        : new Error(message);
    },
  };
}
