import type { Box } from '../geo/geometry.ts';
import type { Hazard, Station } from '../hazards/hazard.ts';

/** One provider. The watch knows nothing of it beyond this. */
export interface RoadDataSource {
  /** As shown to the user: "Trafikverket". */
  name: string;
  /** Who receives the requests. */
  host: string;
  /** The ISO 3166-1 code of the country whose road authority this is. */
  authorityFor: string | null;
  /** Whether the provider is worth asking about this box. */
  serves(box: Box): boolean;
  feeds: Feed[];
}

export type FeedSubject = 'situations' | 'roadConditions' | 'weather' | 'weatherWarnings' | 'cameras';

/** One kind of record from a provider. Each feed is scheduled, cached and allowed to fail by itself. */
export interface Feed {
  /** Unique across providers and stable between releases, since the cache is filed under it. */
  id: string;
  subject: FeedSubject;
  /** A live feed follows the watch's schedule and counts towards the data's age. */
  cadence: 'live' | 'daily';
  /** The exact box that a request about `box` reveals, or null if it names no place. */
  boxSent(box: Box): Box | null;
  /** Rejects with a `SourceError`. */
  fetch(request: FeedRequest): Promise<FeedUpdate>;
}

export interface FeedRequest {
  box: Box;
  nowMs: number;
  /** Aborted when the provider is too slow. */
  signal: AbortSignal;
  /** What this feed returned with its last update: an ETag, a change id. */
  memo: string | null;
  /** The cached records by id. Returning one of these objects marks it as unchanged at no cost. */
  held: ReadonlyMap<string, FeedRecord>;
}

/** What one of the provider's records amounts to. It replaces the held record of the same id. */
export interface FeedRecord {
  readonly id: string;
  /** With no hazards and no station, the record has cleared. */
  readonly hazards: readonly Hazard[];
  /** The watch applies the freeze rule; a feed only reports the reading. */
  readonly station: Station | null;
}

export interface FeedUpdate {
  /**
   * - `everything`: held records that are not listed have cleared.
   * - `changes`: held records that are not listed still hold.
   * - `cutOff`: nothing is known about held records that are not listed, so they stay and grow older.
   */
  extent: 'everything' | 'changes' | 'cutOff';
  records: FeedRecord[];
  /** Why each malformed record was left out. Never holds a key or a position. */
  skipped: string[];
  memo: string | null;
}

export type SourceErrorKind =
  /** No connection, or the service is down. */
  | 'unreachable'
  | 'slow'
  /** A bad key or a spent quota. */
  | 'refused'
  /** The provider has withdrawn the version that this app asks for. */
  | 'retired'
  | 'unreadable'
  | 'tooLarge'
  | 'cutOff';

export class SourceError extends Error {
  readonly kind: SourceErrorKind;
  /** The malformed records behind an `unreadable` reply. */
  readonly skipped: string[];

  constructor(kind: SourceErrorKind, message: string, skipped: string[] = []) {
    super(message);
    this.kind = kind;
    this.skipped = skipped;
  }
}
