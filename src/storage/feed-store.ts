import { chunk } from 'es-toolkit';
import type { Box, LonLat } from '../geo/geometry.ts';
import type { Evidence, Hazard, HazardGeometry, Station } from '../hazards/hazard.ts';
import type { FeedRecord, SourceErrorKind } from '../sources/road-data-source.ts';
import type { Database } from './database.ts';
import type { HazardRow, StationRow } from './tables.ts';

/** Keeps each statement short, so that saving a large refresh never holds a warning back. */
const ROWS_PER_STATEMENT = 100;

export interface SyncState {
  /** When the last complete refresh began. */
  lastFetchAtMs: number | null;
  lastError: { kind: SourceErrorKind; message: string } | null;
  /** `box` is exactly what was sent, and null if the request named no place. */
  lastRequest: { atMs: number; box: Box | null } | null;
  /** The box of the last complete refresh. */
  heldBox: Box | null;
  memo: string | null;
}

export interface StoredRecord {
  record: FeedRecord;
  fetchedAtMs: number;
}

export interface StoredFeed {
  sync: SyncState;
  records: StoredRecord[];
}

export interface FeedStore {
  load(feedId: string): Promise<StoredFeed | null>;
  /** Removes the records named by `dropIds`, then adds those of `feed`. */
  save(feedId: string, feed: StoredFeed, dropIds: string[] | 'all'): Promise<void>;
}

function firstPoint(geometry: HazardGeometry): LonLat | undefined {
  if (geometry.type === 'Point') return geometry.coordinates;
  return geometry.type === 'MultiLineString'
    ? geometry.coordinates[0]?.[0]
    : geometry.coordinates[0]?.[0]?.[0];
}

function toRows(feedId: string, records: StoredRecord[]): { hazards: HazardRow[]; stations: StationRow[] } {
  const hazards: HazardRow[] = [];
  const stations: StationRow[] = [];
  for (const { record, fetchedAtMs } of records) {
    const key = { feedId, recordId: record.id, fetchedAtMs };
    for (const { geometry, evidence, ...hazard } of record.hazards) {
      const [lon, lat] = firstPoint(geometry) ?? [0, 0];
      hazards.push({
        ...key,
        ...hazard,
        lon,
        lat,
        geometry: JSON.stringify(geometry),
        evidence: JSON.stringify(evidence),
      });
    }
    if (record.station) {
      const { position, iceReported, precipitating, ...station } = record.station;
      const [lon, lat] = position;
      stations.push({
        ...key,
        ...station,
        lon,
        lat,
        iceReported: +iceReported,
        precipitating: +precipitating,
      });
    }
  }
  return { hazards, stations };
}

function fromRows(hazards: HazardRow[], stations: StationRow[]): StoredRecord[] {
  type Draft = { id: string; hazards: Hazard[]; station: Station | null };
  const records = new Map<string, { record: Draft; fetchedAtMs: number }>();
  const draft = (id: string, fetchedAtMs: number): Draft => {
    const stored = records.get(id) ?? { record: { id, hazards: [], station: null }, fetchedAtMs };
    records.set(id, stored);
    return stored.record;
  };
  for (const { feedId, recordId, fetchedAtMs, lon, lat, geometry, evidence, ...hazard } of hazards) {
    draft(recordId, fetchedAtMs).hazards.push({
      ...hazard,
      geometry: JSON.parse(geometry) as HazardGeometry,
      evidence: JSON.parse(evidence) as Evidence,
    });
  }
  for (const {
    feedId,
    recordId,
    fetchedAtMs,
    lon,
    lat,
    iceReported,
    precipitating,
    ...station
  } of stations) {
    draft(recordId, fetchedAtMs).station = {
      ...station,
      position: [lon, lat],
      iceReported: iceReported === 1,
      precipitating: precipitating === 1,
    };
  }
  return [...records.values()];
}

export function createFeedStore({ read, write }: Database): FeedStore {
  return {
    async load(feedId) {
      const [sync, hazards, stations] = await Promise.all([
        read.selectFrom('syncStates').selectAll().where('feedId', '=', feedId).executeTakeFirst(),
        read.selectFrom('hazards').selectAll().where('feedId', '=', feedId).execute(),
        read.selectFrom('stations').selectAll().where('feedId', '=', feedId).execute(),
      ]);
      if (!sync) return null;
      return {
        sync: {
          lastFetchAtMs: sync.lastFetchAtMs,
          lastError: JSON.parse(sync.lastError) as SyncState['lastError'],
          lastRequest: JSON.parse(sync.lastRequest) as SyncState['lastRequest'],
          heldBox: JSON.parse(sync.heldBox) as SyncState['heldBox'],
          memo: sync.memo,
        },
        records: fromRows(hazards, stations),
      };
    },

    save: (feedId, { sync, records }, dropIds) =>
      write(async (db) => {
        for (const table of ['hazards', 'stations'] as const) {
          const drop = db.deleteFrom(table).where('feedId', '=', feedId);
          if (dropIds === 'all') await drop.execute();
          else
            for (const ids of chunk(dropIds, ROWS_PER_STATEMENT))
              await drop.where('recordId', 'in', ids).execute();
        }
        for (const some of chunk(records, ROWS_PER_STATEMENT)) {
          const { hazards, stations } = toRows(feedId, some);
          if (hazards.length > 0) await db.replaceInto('hazards').values(hazards).execute();
          if (stations.length > 0) await db.replaceInto('stations').values(stations).execute();
        }
        await db
          .replaceInto('syncStates')
          .values({
            ...sync,
            feedId,
            lastError: JSON.stringify(sync.lastError),
            lastRequest: JSON.stringify(sync.lastRequest),
            heldBox: JSON.stringify(sync.heldBox),
          })
          .execute();
      }),
  };
}
