import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';
import type { HazardType } from '../src/hazards/hazard.ts';
import { SECOND_MS } from '../src/units.ts';

/** Together shorter than the app's wait, so that a tester gets an answer even when PostgreSQL gives none. */
const CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
const QUERY_TIMEOUT_MS = 4 * SECOND_MS;

/** No row has a sender or a time of arrival, by which a proxy's log could tie it to one. */
export interface Tables {
  warning_answers: {
    subject_kind: 'hazard' | 'station';
    subject_id: string;
    spoken_at: Date;
    answer: 'correct' | 'wrong';
  };
  missed_hazards: { type: HazardType; occurred_at: Date; station_id: string | null };
}

export type Database = Kysely<Tables>;

function openDatabase(config: PoolConfig): Database {
  const pool = new Pool({ connectionTimeoutMillis: CONNECT_TIMEOUT_MS, ...config });
  // A broken connection fails its query and leaves the pool. Unheard, its event would end the process too.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** In pipeline mode pg closes a connection whose query timed out, where it would otherwise reuse it. */
export const openForRequests = (connectionString: string): Database =>
  openDatabase({ connectionString, query_timeout: QUERY_TIMEOUT_MS, pipeline: true });

/** For one job, which may take as long as it needs. */
export async function withDatabase<Result>(
  connectionString: string,
  job: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = openDatabase({ connectionString });
  try {
    return await job(db);
  } catch (cause) {
    throw new Error('Cannot use the database at DATABASE_URL', { cause });
  } finally {
    await db.destroy();
  }
}
