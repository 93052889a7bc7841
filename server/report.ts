import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import type { HazardType } from '../src/hazards/hazard.ts';
import type { Database, Tables } from './database.ts';

/** About as many as an operator will follow up. */
const LIST_LENGTH = 20;

const UNDEFINED_TABLE = '42P01';

export interface Tally {
  answers: number;
  wrong: number;
}

export interface Report {
  total: Tally;
  worstHazards: (Tally & { id: string })[];
  worstStations: (Tally & { id: string })[];
  missesByType: { type: HazardType; misses: number }[];
  missesByStation: { id: string | null; types: HazardType[]; misses: number }[];
}

// Cast, because pg hands a bigint over as text.
const rowCount = sql<number>`count(*)::int`;
const wrongCount = sql<number>`count(*) filter (where answer = 'wrong')::int`;
const tally = [rowCount.as('answers'), wrongCount.as('wrong')] as const;

const mostOftenWrong = (
  db: Database,
  kind: Tables['warning_answers']['subject_kind'],
): Promise<Report['worstHazards']> =>
  db
    .selectFrom('warning_answers')
    .select(['subject_id as id', ...tally])
    .where('subject_kind', '=', kind)
    .groupBy('subject_id')
    .having(wrongCount, '>', 0)
    .orderBy('wrong', 'desc')
    .orderBy('answers')
    .orderBy('id')
    .limit(LIST_LENGTH)
    .execute();

async function count(db: Database): Promise<Report> {
  const misses = db.selectFrom('missed_hazards').select(rowCount.as('misses')).orderBy('misses', 'desc');
  return {
    total: await db.selectFrom('warning_answers').select(tally).executeTakeFirstOrThrow(),
    worstHazards: await mostOftenWrong(db, 'hazard'),
    worstStations: await mostOftenWrong(db, 'station'),
    missesByType: await misses.select('type').groupBy('type').orderBy('type').execute(),
    missesByStation: await misses
      .select(['station_id as id', sql<HazardType[]>`array_agg(distinct type order by type)`.as('types')])
      .groupBy('station_id')
      .orderBy('id')
      .limit(LIST_LENGTH)
      .execute(),
  };
}

/** Reads from one snapshot, so that the figures agree while feedback keeps arriving. */
export async function readReport(db: Database): Promise<Report> {
  try {
    return await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(count);
  } catch (error) {
    const hasNoTables = error instanceof DatabaseError && error.code === UNDEFINED_TABLE;
    throw hasNoTables
      ? new Error('it has no feedback tables. The server creates them when it starts')
      : error;
  }
}
