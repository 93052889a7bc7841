import { createAtom, type Readable } from '@xstate/store';
import { Kysely, sql } from 'kysely';
import { DatabaseTooNewError, migrate } from './migrations.ts';
import { sqliteDialect, type SqliteConnection } from './sqlite-dialect.ts';
import type { Tables } from './tables.ts';

export type OpenSqlite = (place: 'disk' | 'memory') => Promise<SqliteConnection>;

export type StorageFault = 'storageTooNew' | 'storageFailed';

export interface Database {
  read: Pick<Kysely<Tables>, 'selectFrom'>;
  /** Runs one transaction. A failure rejects, and shows in `fault` until a write succeeds. */
  write: (work: (db: Kysely<Tables>) => Promise<unknown>) => Promise<void>;
  /** Goes up after each write, so that screens know when to read again. */
  revision: Readable<number>;
  fault: Readable<StorageFault | null>;
}

async function prepare(sqlite: SqliteConnection): Promise<Kysely<Tables>> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(sqlite) });
  // The default rollback journal stays: a write-ahead log would keep a deleted trip on disk.
  for (const pragma of ['busy_timeout = 2000', 'foreign_keys = on', 'secure_delete = on']) {
    await sql.raw(`pragma ${pragma}`).execute(db);
  }
  await migrate(db);
  return db;
}

/** A file that cannot be used is left as it is, and the app runs from memory so that it can still warn. */
export async function openDatabase(openSqlite: OpenSqlite): Promise<Database> {
  let lastingFault: StorageFault | null = null;
  let db: Kysely<Tables>;
  try {
    db = await prepare(await openSqlite('disk'));
  } catch (error) {
    lastingFault = error instanceof DatabaseTooNewError ? 'storageTooNew' : 'storageFailed';
    db = await prepare(await openSqlite('memory'));
  }
  const revision = createAtom(0);
  const fault = createAtom<StorageFault | null>(lastingFault);
  return {
    read: db,
    revision,
    fault,
    async write(work) {
      try {
        await db.transaction().execute(work);
      } catch (error) {
        fault.set(lastingFault ?? 'storageFailed');
        throw error;
      }
      fault.set(lastingFault);
      revision.set((count) => count + 1);
    },
  };
}

/** For a write that the watch cannot wait for. Its failure is not lost: it shows in `fault`. */
export function inBackground(write: Promise<void>): void {
  write.catch(() => undefined);
}
