import type { z } from 'zod';
import type { HttpFetch, HttpRequest } from '../http.ts';
import { SourceError, type FeedUpdate, type SourceErrorKind } from './road-data-source.ts';
import { MAX_REPLY_BYTES } from './thresholds.ts';
import { parseJson } from './values.ts';

export interface Reply {
  status: number;
  etag: string | null;
  text: string;
}

const NOT_MODIFIED = 304;

const FAILURE_BY_STATUS: Record<number, SourceErrorKind> = {
  401: 'refused',
  403: 'refused',
  404: 'retired',
  408: 'slow',
  410: 'retired',
  429: 'refused',
};

export const failureOfStatus = (status: number): SourceErrorKind =>
  FAILURE_BY_STATUS[status] ?? (status >= 500 ? 'unreachable' : 'unreadable');

export const wrongShape = (): SourceError =>
  new SourceError('unreadable', 'The reply is not in the expected form.');

/** Counts as it reads, since a compressed or endless body states no useful length. */
async function readText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.byteLength;
    if (bytes > MAX_REPLY_BYTES) {
      reader.cancel().catch(() => undefined);
      throw new SourceError('tooLarge', `The reply is larger than ${MAX_REPLY_BYTES / 1e6} MB.`);
    }
    parts.push(decoder.decode(chunk.value, { stream: true }));
  }
  return parts.join('') + decoder.decode();
}

/** Resolves with any status, since a provider may explain a refusal in the body. */
export async function download(
  fetch: HttpFetch,
  url: string,
  request: Omit<HttpRequest, 'credentials'>,
): Promise<Reply> {
  try {
    const { status, headers, body } = await fetch(url, { ...request, credentials: 'omit' });
    return { status, etag: headers.get('ETag'), text: body ? await readText(body) : '' };
  } catch (error) {
    if (error instanceof SourceError) throw error;
    // The platform's own message is left out, since it may quote the request and so the key.
    throw request.signal.aborted
      ? new SourceError('slow', 'No reply in time.')
      : new SourceError('unreachable', 'The connection failed.');
  }
}

interface JsonRequest<Body> {
  url: string;
  shape: z.ZodType<Body>;
  signal: AbortSignal;
  etag?: string | null;
}

/** Resolves with null if the document still has the given ETag. */
export type GetJson = <Body>(
  request: JsonRequest<Body>,
) => Promise<{ body: Body; etag: string | null } | null>;

export function createGetJson(fetch: HttpFetch, commonHeaders: Record<string, string> = {}): GetJson {
  return async ({ url, shape, signal, etag }) => {
    const headers = etag ? { ...commonHeaders, 'If-None-Match': etag } : commonHeaders;
    const reply = await download(fetch, url, { method: 'GET', headers, signal });
    if (etag && reply.status === NOT_MODIFIED) return null;
    if (reply.status !== 200) throw new SourceError(failureOfStatus(reply.status), `HTTP ${reply.status}`);
    const body = parseJson(reply.text, shape);
    if (body === null) throw wrongShape();
    return { body, etag: reply.etag };
  };
}

export const nothingChanged = (memo: string | null): FeedUpdate => ({
  extent: 'changes',
  records: [],
  skipped: [],
  memo,
});
