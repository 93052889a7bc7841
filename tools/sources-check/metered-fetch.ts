import type { HttpFetch, HttpRequest } from '../../src/http.ts';

export interface Exchange {
  url: string;
  request: HttpRequest;
  status: number;
  headers: Headers;
  /** The reply's body, unpacked, as far as it has been read. */
  chunks: Uint8Array[];
}

/** Wraps a fetch, and adds each of its exchanges to `log`. */
export function meteredFetch(fetch: HttpFetch, log: Exchange[]): HttpFetch {
  return async (url, request) => {
    const { ok, status, headers, body } = await fetch(url, request);
    const chunks: Uint8Array[] = [];
    log.push({ url, request, status, headers, chunks });
    const meter = new TransformStream<Uint8Array<ArrayBuffer>, Uint8Array<ArrayBuffer>>({
      transform(chunk, controller) {
        chunks.push(chunk);
        controller.enqueue(chunk);
      },
    });
    return { ok, status, headers, body: body && body.pipeThrough(meter) };
  };
}
