import type { FeedbackItem } from '../feedback/feedback.ts';
import { unsentItem } from '../feedback/items.ts';
import { MINUTE_MS } from '../units.ts';
import type { Database } from './database.ts';
import type { SentFeedback } from './tables.ts';
import type { Answer, MissedReport, Trip } from './trip.ts';

/** A trip's first note waits for a fix and for road data, so it also stands for this long before it. */
const FIRST_NOTE_REACH_MS = 5 * MINUTE_MS;

export interface FeedbackStore {
  /** Notes that from this time on, this station was the nearest. */
  noteNearestStation: (tripId: string, stationId: string | null, atMs: number) => Promise<void>;
  nearestStationAt(tripId: string, atMs: number): Promise<string | null>;
  trip(tripId: string): Promise<Trip | undefined>;
  /** A changed answer becomes unsent again. */
  setAnswer(warningId: string, answer: Answer): Promise<void>;
  addMissed(report: MissedReport): Promise<void>;
  deleteMissed(reportId: string): Promise<void>;
  /** False once the item has been sent, changed or deleted. */
  isWaiting(item: FeedbackItem): Promise<boolean>;
  /** Logs the bytes, and marks the item as sent unless it has changed since they left. */
  recordSent(item: FeedbackItem, sentAtMs: number): Promise<void>;
  /** Newest first. */
  sent(): Promise<SentFeedback[]>;
  clearSent(): Promise<void>;
}

const TABLE_OF = { warning: 'spokenWarnings', missed: 'missedReports' } as const;

async function isWaiting(db: Database['read'], { kind, id, body }: FeedbackItem): Promise<boolean> {
  const record = await db.selectFrom(TABLE_OF[kind]).selectAll().where('id', '=', id).executeTakeFirst();
  return record !== undefined && unsentItem(record)?.body === body;
}

export function createFeedbackStore({ read, write }: Database): FeedbackStore {
  return {
    noteNearestStation: (tripId, stationId, atMs) =>
      write((db) => db.insertInto('stationNotes').values({ tripId, stationId, atMs }).execute()),

    async nearestStationAt(tripId, atMs) {
      const notes = read.selectFrom('stationNotes').select('stationId').where('tripId', '=', tripId).limit(1);
      const note =
        (await notes.where('atMs', '<=', atMs).orderBy('atMs', 'desc').executeTakeFirst()) ??
        (await notes
          .where('atMs', '<=', atMs + FIRST_NOTE_REACH_MS)
          .orderBy('atMs')
          .executeTakeFirst());
      return note?.stationId ?? null;
    },

    trip: (tripId) => read.selectFrom('trips').selectAll().where('id', '=', tripId).executeTakeFirst(),

    setAnswer: (warningId, answer) =>
      write((db) =>
        db
          .updateTable('spokenWarnings')
          .set({ feedback: answer, sentAtMs: null })
          .where('id', '=', warningId)
          .where('feedback', '!=', answer)
          .execute(),
      ),

    addMissed: (report) => write((db) => db.insertInto('missedReports').values(report).execute()),

    deleteMissed: (reportId) =>
      write((db) => db.deleteFrom('missedReports').where('id', '=', reportId).execute()),

    isWaiting: (item) => isWaiting(read, item),

    recordSent: (item, sentAtMs) =>
      write(async (db) => {
        await db.insertInto('sentFeedback').values({ body: item.body, sentAtMs }).execute();
        if (await isWaiting(db, item)) {
          await db.updateTable(TABLE_OF[item.kind]).set({ sentAtMs }).where('id', '=', item.id).execute();
        }
      }),

    sent: () => read.selectFrom('sentFeedback').select(['body', 'sentAtMs']).orderBy('id', 'desc').execute(),

    clearSent: () => write((db) => db.deleteFrom('sentFeedback').execute()),
  };
}
