import { dequal } from 'dequal/lite';
import { freezeHazardAt, readingEndsAtMs } from '../hazards/freeze-rule.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { FeedRecord, FeedUpdate } from '../sources/road-data-source.ts';
import type { StoredRecord } from '../storage/feed-store.ts';
import { MANY_STATIONS } from './thresholds.ts';

export interface CachedRecord extends StoredRecord {
  /** The record's own hazards, and its station's freeze risk. */
  hazards: readonly Hazard[];
}

/** One feed's records. An unchanged record keeps its objects, which is what makes a quiet refresh cheap. */
export class RecordCache {
  readonly held = new Map<string, FeedRecord>();
  readonly entries = new Map<string, CachedRecord>();
  /** When the last reading of a feed with many stations lapses. A stalled provider still answers. */
  readingsEndAtMs = Infinity;

  constructor(stored: StoredRecord[]) {
    for (const { record, fetchedAtMs } of stored) this.put(record, fetchedAtMs);
  }

  /** Returns the records that are new or changed, and the ids of those that they replace or that cleared. */
  apply(
    { extent, records }: FeedUpdate,
    fetchedAtMs: number,
  ): { added: StoredRecord[]; droppedIds: string[] } {
    const listed = new Map(records.map((record) => [record.id, record]));
    const added: StoredRecord[] = [];
    const droppedIds: string[] = [];
    const drop = (id: string): void => {
      if (this.held.delete(id) && this.entries.delete(id)) droppedIds.push(id);
    };
    if (extent === 'everything') for (const id of this.held.keys()) if (!listed.has(id)) drop(id);
    for (const record of listed.values()) {
      const entry = this.entries.get(record.id);
      if (entry && dequal(entry.record, record)) {
        entry.fetchedAtMs = fetchedAtMs;
        continue;
      }
      drop(record.id);
      if (record.hazards.length > 0 || record.station) added.push(this.put(record, fetchedAtMs));
    }
    const stations = [...this.held.values()]
      .map(({ station }) => station)
      .filter((station) => station !== null);
    this.readingsEndAtMs =
      stations.length < MANY_STATIONS
        ? Infinity
        : stations.reduce((endMs, station) => Math.max(endMs, readingEndsAtMs(station)), 0);
    return { added, droppedIds };
  }

  private put(record: FeedRecord, fetchedAtMs: number): CachedRecord {
    const freezeHazard = record.station && freezeHazardAt(record.station);
    const entry = {
      record,
      fetchedAtMs,
      hazards: freezeHazard ? [...record.hazards, freezeHazard] : record.hazards,
    };
    this.held.set(record.id, record);
    this.entries.set(record.id, entry);
    return entry;
  }
}
