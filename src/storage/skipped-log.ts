import type { Database } from './database.ts';
import type { SkippedRecord } from './tables.ts';

/** Enough to see what a provider has changed, and too little to fill a phone. */
const MAX_ENTRIES = 500;
const MAX_REASON_LENGTH = 300;

/** The local log of malformed source records. */
export interface SkippedLog {
  /** A record that is skipped at every refresh keeps one entry, with the latest time. */
  add(source: string, reasons: string[], atMs: number): Promise<void>;
  /** Newest first. */
  list(): Promise<SkippedRecord[]>;
}

export function createSkippedLog({ read, write }: Database): SkippedLog {
  const newestFirst = read.selectFrom('skippedRecords').orderBy('id', 'desc');
  return {
    add: (source, reasons, atMs) =>
      write(async (db) => {
        const entries = reasons
          .slice(-MAX_ENTRIES)
          .map((reason) => ({ source, reason: reason.slice(0, MAX_REASON_LENGTH), atMs }));
        await db.replaceInto('skippedRecords').values(entries).execute();
        await db
          .deleteFrom('skippedRecords')
          .where('id', 'not in', newestFirst.select('id').limit(MAX_ENTRIES))
          .execute();
      }),
    list: () => newestFirst.select(['source', 'reason', 'atMs']).execute(),
  };
}
