export interface HttpRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  /** Required, so that no request can carry a cookie. */
  credentials: 'omit';
  signal: AbortSignal;
}

/** The part of `fetch` that the app uses. Each entry hands in its own. */
export type HttpFetch = (
  url: string,
  request: HttpRequest,
) => Promise<Pick<Response, 'ok' | 'status' | 'headers' | 'body'>>;
