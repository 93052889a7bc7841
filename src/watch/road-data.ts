import { createAtom } from '@xstate/store';
import type { Lookout } from '../ahead/outlook.ts';
import { boxAround, boxContains, type Box, type LonLat } from '../geo/geometry.ts';
import type { Hazard, Station } from '../hazards/hazard.ts';
import { isActive } from '../hazards/lifetime.ts';
import type { RoadDataSource } from '../sources/road-data-source.ts';
import { FeedKeeper, type FeedKeeperParts } from './feed-keeper.ts';
import { boxToAskAbout } from './privacy-box.ts';
import type { CachedRecord } from './record-cache.ts';
import { BOX_EDGE_M } from './thresholds.ts';
import type { FeedStatus } from './watch.ts';

export interface RoadDataParts extends Omit<FeedKeeperParts, 'onSettled'> {
  sources: RoadDataSource[];
  lookout: Lookout;
  /** Asks the watch to take another step. */
  wake: () => void;
}

/** All feeds together: which box they are asked about, and the hazards that they add up to. */
export class RoadData {
  readonly feeds = createAtom<FeedStatus[]>([]);
  /** The feeds of the providers that serve the current box. */
  serving: FeedKeeper[] = [];
  stations: Station[] = [];
  /** Goes up whenever any record has changed. */
  revision = 0;
  private keepers: FeedKeeper[] = [];
  private box: Box | null = null;
  private known = new Map<string, { hazard: Hazard; entry: CachedRecord; keeper: FeedKeeper }>();
  private readonly parts: RoadDataParts;

  constructor(parts: RoadDataParts) {
    this.parts = parts;
  }

  async loadCache(): Promise<void> {
    const { sources, feedStore, wake } = this.parts;
    const onSettled = (recordsChanged: boolean): void => {
      if (recordsChanged) this.gather();
      this.publish();
      wake();
    };
    const keepers = sources.flatMap((source) =>
      source.feeds.map(async (feed) => {
        // A cache that cannot be read is fetched again.
        const stored = await feedStore.load(feed.id).catch(() => null);
        return new FeedKeeper(source, feed, stored, { ...this.parts, onSettled });
      }),
    );
    this.keepers = await Promise.all(keepers);
    const lastBox = this.keepers.find(({ sync }) => sync.heldBox)?.sync.heldBox;
    if (lastBox) this.useBox(lastBox);
    this.gather();
    this.publish();
  }

  get fetching(): boolean {
    return this.keepers.some((keeper) => keeper.fetching);
  }

  hazardById(id: string): Hazard | undefined {
    return this.known.get(id)?.hazard;
  }

  isActive(hazard: Hazard, wallMs: number): boolean {
    const known = this.known.get(hazard.id);
    // Bridges come from the road pack, not from a feed.
    if (!known) return hazard.evidence.kind === 'bridge' && isActive(hazard, wallMs, wallMs);
    return isActive(
      known.hazard,
      Math.max(known.entry.fetchedAtMs, known.keeper.sync.lastFetchAtMs ?? 0),
      wallMs,
    );
  }

  wantRefresh(): void {
    for (const keeper of this.keepers) keeper.want();
  }

  networkReturned(): void {
    for (const keeper of this.keepers) keeper.networkReturned();
  }

  giveUpSlowRequests(steadyMs: number): void {
    for (const keeper of this.keepers) keeper.giveUpIfSlow(steadyMs);
  }

  /** The box changes only when a request is due anyway, so that its timing does not mark a cell's edge. */
  refreshWhatIsDue(position: LonLat, liveIntervalMs: number, steadyMs: number): void {
    const dueFor = (box: Box): FeedKeeper[] =>
      this.serving.filter((keeper) => keeper.isDue(box, liveIntervalMs, steadyMs));
    if (this.box && boxContains(this.box, boxAround(position, BOX_EDGE_M)) && dueFor(this.box).length === 0)
      return;
    const box = boxToAskAbout(position, this.box);
    if (box !== this.box) this.useBox(box);
    for (const keeper of dueFor(box)) keeper.refresh(box);
    this.publish();
  }

  private useBox(box: Box): void {
    const sources = this.parts.sources.filter((source) => source.serves(box));
    this.box = box;
    this.serving = this.keepers.filter(({ source }) => sources.includes(source));
  }

  private gather(): void {
    this.revision += 1;
    this.known = new Map();
    this.stations = [];
    for (const keeper of this.keepers) {
      for (const entry of keeper.cache.entries.values()) {
        for (const hazard of entry.hazards) this.known.set(hazard.id, { hazard, entry, keeper });
        if (entry.record.station) this.stations.push(entry.record.station);
      }
    }
    this.parts.lookout.update(
      Array.from(this.known.values(), ({ hazard }) => hazard),
      this.stations,
    );
  }

  private publish(): void {
    this.feeds.set(
      this.keepers.map(({ source, feed, sync: { lastFetchAtMs, lastError, lastRequest } }) => ({
        id: feed.id,
        sourceName: source.name,
        host: source.host,
        subject: feed.subject,
        lastFetchAtMs,
        lastError,
        lastRequest,
      })),
    );
  }
}
