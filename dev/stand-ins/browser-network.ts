import { createAtom, type Readable } from '@xstate/store';
import type { HttpFetch } from '../../src/http.ts';
import type { Clock } from '../../src/watch/device.ts';

/** Hours of watching. */
const KEPT_REQUESTS = 300;
/** Real time for the app to read a reply that has arrived. */
const READING_MS = 60;

export interface OutgoingRequest {
  number: number;
  atMs: number;
  method: string;
  url: string;
  body: string;
  /** Null while it is under way. */
  outcome: string | null;
}

interface NetworkParts {
  clock: Pick<Clock, 'nowMs'>;
  online: Readable<boolean>;
  /** Never shown. */
  secret: string;
}

/** The simulated phone's connection: it can be cut, and it notes all that the app sends. */
export class BrowserNetwork {
  /** Newest first. */
  readonly requests = createAtom<OutgoingRequest[]>([]);
  private underWay = 0;
  private readonly parts: NetworkParts;

  constructor(parts: NetworkParts) {
    this.parts = parts;
  }

  get busy(): boolean {
    return this.underWay > 0;
  }

  /** A fetch that reaches `remote` over this connection. */
  to(remote: HttpFetch): HttpFetch {
    return async (url, request) => {
      const end = this.begin(request.method, url, request.body ?? '');
      try {
        if (!this.parts.online.get()) throw new TypeError('Network request failed');
        const reply = await remote(url, request);
        end(String(reply.status));
        return reply;
      } catch (error) {
        end(this.parts.online.get() ? 'no reply' : 'offline');
        throw error;
      }
    };
  }

  private begin(method: string, url: string, body: string): (outcome: string) => void {
    const { clock, secret } = this.parts;
    const mask = (text: string): string => text.replaceAll(secret, '••••••');
    const number = (this.requests.get()[0]?.number ?? 0) + 1;
    const request = { number, atMs: clock.nowMs(), method, url: mask(url), body: mask(body), outcome: null };
    this.requests.set((earlier) => [request, ...earlier].slice(0, KEPT_REQUESTS));
    this.underWay += 1;
    return (outcome) => {
      this.requests.set((all) => all.map((other) => (other === request ? { ...request, outcome } : other)));
      setTimeout(() => (this.underWay -= 1), READING_MS);
    };
  }
}
