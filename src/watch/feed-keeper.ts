import { dequal } from 'dequal/lite';
import { boxContains, type Box } from '../geo/geometry.ts';
import { SourceError, type Feed, type FeedUpdate, type RoadDataSource } from '../sources/road-data-source.ts';
import { inBackground } from '../storage/database.ts';
import type { FeedStore, StoredFeed, StoredRecord, SyncState } from '../storage/feed-store.ts';
import type { SkippedLog } from '../storage/skipped-log.ts';
import { RecordCache } from './record-cache.ts';
import * as limits from './thresholds.ts';
import type { Time } from './time.ts';

export interface FeedKeeperParts {
  time: Time;
  feedStore: FeedStore;
  skippedLog: SkippedLog;
  onSettled: (recordsChanged: boolean) => void;
}

interface Attempt {
  box: Box;
  wallMs: number;
  steadyMs: number;
  abort: AbortController;
}

const NEVER_SYNCED: SyncState = {
  lastFetchAtMs: null,
  lastError: null,
  lastRequest: null,
  heldBox: null,
  memo: null,
};

/** Keeps one feed current: its schedule, its one request in flight, its back-off and its cache. */
export class FeedKeeper {
  readonly source: RoadDataSource;
  readonly feed: Feed;
  readonly cache: RecordCache;
  sync: SyncState;
  private readonly parts: FeedKeeperParts;
  private fetchedAtSteadyMs: number;
  private attempt: Attempt | null = null;
  private failures = 0;
  private failedAtSteadyMs = 0;
  private wanted = false;
  /** False after a failed write: saving only the changes would then leave holes in the stored cache. */
  private storedInFull: boolean;

  constructor(source: RoadDataSource, feed: Feed, stored: StoredFeed | null, parts: FeedKeeperParts) {
    this.source = source;
    this.feed = feed;
    this.parts = parts;
    this.cache = new RecordCache(stored?.records ?? []);
    this.sync = stored?.sync ?? NEVER_SYNCED;
    this.storedInFull = stored !== null;
    const ageMs = parts.time.wallMs() - (this.sync.lastFetchAtMs ?? -Infinity);
    // Data from the future means that the clock has been set back, so it may be of any age.
    this.fetchedAtSteadyMs = parts.time.steadyMs() - (ageMs < 0 ? Infinity : ageMs);
  }

  /** Infinite if the feed was never fetched. */
  ageMs(steadyMs: number): number {
    return steadyMs - this.fetchedAtSteadyMs;
  }

  holds(area: Box): boolean {
    const { heldBox } = this.sync;
    return heldBox !== null && (boxContains(heldBox, area) || this.feed.boxSent(heldBox) === null);
  }

  /** The provider answers, but with nothing except lapsed readings. */
  get stalled(): boolean {
    return (this.sync.lastFetchAtMs ?? 0) >= this.cache.readingsEndAtMs;
  }

  get fetching(): boolean {
    return this.attempt !== null;
  }

  /** An attempt is coming or under way, and nothing has failed yet. */
  get hopeful(): boolean {
    return this.failures === 0 && (this.wanted || this.fetching);
  }

  /** Lifts the back-off, and makes a live feed due whatever its age. */
  want(): void {
    this.failures = 0;
    this.wanted = this.feed.cadence === 'live' && !this.fetching;
  }

  networkReturned(): void {
    if (this.failedToConnect()) this.failures = 0;
  }

  isDue(box: Box, liveIntervalMs: number, steadyMs: number): boolean {
    if (this.fetching) return false;
    if (this.failures > 0) return steadyMs - this.failedAtSteadyMs >= this.retryDelayMs(liveIntervalMs);
    const { heldBox, lastError } = this.sync;
    if (this.wanted || lastError || !heldBox) return true;
    if (this.ageMs(steadyMs) >= (this.feed.cadence === 'live' ? liveIntervalMs : limits.DAILY_REFRESH_MS))
      return true;
    return !boxContains(heldBox, box) && !dequal(this.feed.boxSent(heldBox), this.feed.boxSent(box));
  }

  refresh(box: Box): void {
    const { time } = this.parts;
    const attempt = { box, wallMs: time.wallMs(), steadyMs: time.steadyMs(), abort: new AbortController() };
    this.attempt = attempt;
    this.wanted = false;
    this.sync = { ...this.sync, lastRequest: { atMs: attempt.wallMs, box: this.feed.boxSent(box) } };
    void this.ask(attempt).then((outcome) => this.settle(attempt, outcome));
  }

  /** Ends the attempt here and now, so that a feed that ignores the abort cannot hang. */
  giveUpIfSlow(steadyMs: number): void {
    const { attempt } = this;
    if (!attempt || steadyMs - attempt.steadyMs < limits.REQUEST_DEADLINE_MS) return;
    attempt.abort.abort();
    this.settle(attempt, new SourceError('slow', 'No reply in time.'));
  }

  private async ask({ box, wallMs, abort }: Attempt): Promise<FeedUpdate | SourceError> {
    try {
      const { memo } = this.sync;
      return await this.feed.fetch({ box, nowMs: wallMs, signal: abort.signal, memo, held: this.cache.held });
    } catch (error) {
      return error instanceof SourceError ? error : new SourceError('unreadable', String(error));
    }
  }

  private settle(attempt: Attempt, outcome: FeedUpdate | SourceError): void {
    if (this.attempt !== attempt) return;
    this.attempt = null;
    if (outcome.skipped.length > 0) {
      inBackground(this.parts.skippedLog.add(this.source.name, outcome.skipped, attempt.wallMs));
    }
    const failed = outcome instanceof SourceError;
    const { added, droppedIds } = failed
      ? { added: [], droppedIds: [] }
      : this.cache.apply(outcome, attempt.wallMs);
    if (failed) {
      this.noteFailure(attempt, outcome);
    } else if (outcome.extent === 'cutOff') {
      this.noteFailure(attempt, new SourceError('cutOff', 'The provider cut the reply short.'));
      this.sync = { ...this.sync, memo: outcome.memo };
    } else {
      this.failures = 0;
      this.fetchedAtSteadyMs = attempt.steadyMs;
      this.sync = {
        ...this.sync,
        memo: outcome.memo,
        lastFetchAtMs: attempt.wallMs,
        heldBox: attempt.box,
        lastError: null,
      };
    }
    this.store(added, droppedIds);
    this.parts.onSettled(added.length + droppedIds.length > 0);
  }

  private noteFailure({ steadyMs }: Attempt, { kind, message }: SourceError): void {
    this.failures += 1;
    this.failedAtSteadyMs = steadyMs;
    this.sync = { ...this.sync, lastError: { kind, message } };
  }

  private store(added: StoredRecord[], droppedIds: string[]): void {
    const records = this.storedInFull ? added : [...this.cache.entries.values()];
    const dropIds = this.storedInFull ? droppedIds : 'all';
    this.storedInFull = true;
    this.parts.feedStore.save(this.feed.id, { sync: this.sync, records }, dropIds).catch(() => {
      this.storedInFull = false;
    });
  }

  private failedToConnect(): boolean {
    const kind = this.sync.lastError?.kind;
    return kind === 'unreachable' || kind === 'slow';
  }

  private retryDelayMs(liveIntervalMs: number): number {
    if (this.failedToConnect())
      return Math.min(liveIntervalMs, limits.FIRST_RETRY_MS * 2 ** (this.failures - 1));
    const kind = this.sync.lastError?.kind;
    return kind === 'unreadable' || kind === 'cutOff' ? liveIntervalMs : limits.REFUSED_RETRY_MS;
  }
}
