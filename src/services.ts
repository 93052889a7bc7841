import type { Readable } from '@xstate/store';
import { createLookout } from './ahead/lookout.ts';
import { createFeedback } from './feedback/create-feedback.ts';
import type { Feedback, FeedbackSender } from './feedback/feedback.ts';
import { openRoadPack } from './roads/open-road-pack.ts';
import type { RoadPack } from './roads/road-pack.ts';
import type { RoadDataSource } from './sources/road-data-source.ts';
import { openDatabase, type OpenSqlite } from './storage/database.ts';
import { createFeedStore } from './storage/feed-store.ts';
import { createFeedbackStore } from './storage/feedback-store.ts';
import { openSettingsStore, type SettingsStore } from './storage/settings-store.ts';
import { createSkippedLog, type SkippedLog } from './storage/skipped-log.ts';
import { countStored, type StoredCounts } from './storage/stored-counts.ts';
import { createTripStore, type TripStore } from './storage/trip-store.ts';
import type { Device } from './watch/device.ts';
import { launchWatch } from './watch/watch-loop.ts';
import type { Watch } from './watch/watch.ts';

/** What an entry hands in: real adapters on a phone, stand-ins anywhere else. */
export interface Platform {
  device: Device;
  sources: RoadDataSource[];
  openSqlite: OpenSqlite;
  /** Null runs without a map. A rejection counts as a damaged one. */
  loadRoadPack: () => Promise<Uint8Array | null>;
  feedbackSender: FeedbackSender | null;
  newUuid: () => string;
}

/** The running app, without its screens. */
export interface Services {
  device: Device;
  watch: Watch;
  settings: SettingsStore;
  trips: Pick<TripStore, 'list' | 'detail' | 'delete' | 'deleteAll'>;
  feedback: Feedback;
  roads: RoadPack | null;
  skippedLog: Pick<SkippedLog, 'list'>;
  countStored: () => Promise<StoredCounts>;
  /** Goes up whenever the database has changed. */
  storageRevision: Readable<number>;
}

async function openRoads(platform: Platform): Promise<{ roads: RoadPack | null; roadMapDamaged: boolean }> {
  try {
    const bytes = await platform.loadRoadPack();
    return { roads: bytes && openRoadPack(bytes), roadMapDamaged: false };
  } catch {
    return { roads: null, roadMapDamaged: true };
  }
}

/** Called once for each process, outside React. */
export async function launchServices(platform: Platform): Promise<Services> {
  const { device, sources, newUuid } = platform;
  const [database, { roads, roadMapDamaged }] = await Promise.all([
    openDatabase(platform.openSqlite),
    openRoads(platform),
  ]);
  const settings = await openSettingsStore(database);
  const trips = createTripStore(database);
  const skippedLog = createSkippedLog(database);
  const feedbackStore = createFeedbackStore(database);
  const watch = await launchWatch({
    device,
    sources,
    newUuid,
    lookout: createLookout(roads),
    roadMapDamaged,
    settings: settings.current,
    trips,
    skippedLog,
    feedStore: createFeedStore(database),
    noteNearestStation: feedbackStore.noteNearestStation,
    storageFault: database.fault,
  });
  const feedback = createFeedback({
    store: feedbackStore,
    sender: platform.feedbackSender,
    settings: settings.current,
    clock: device.clock,
    newUuid,
  });
  return {
    device,
    watch,
    settings,
    trips,
    feedback,
    roads,
    skippedLog,
    countStored: () => countStored(database),
    storageRevision: database.revision,
  };
}
