import type { Database } from './database.ts';

export interface FeedbackStore {
  /** Notes that from this time on, this station was the nearest. */
  noteNearestStation: (tripId: string, stationId: string | null, atMs: number) => Promise<void>;
}

export function createFeedbackStore({ write }: Database): FeedbackStore {
  return {
    noteNearestStation: (tripId, stationId, atMs) =>
      write((db) => db.insertInto('stationNotes').values({ tripId, stationId, atMs }).execute()),
  };
}
