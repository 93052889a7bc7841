import type { Database } from './database.ts';

const COUNTED_TABLES = [
  'trips',
  'spokenWarnings',
  'missedReports',
  'stationNotes',
  'hazards',
  'stations',
] as const;

export type StoredCounts = Record<(typeof COUNTED_TABLES)[number], number>;

/** How much the database holds, for the privacy page. */
export async function countStored({ read }: Database): Promise<StoredCounts> {
  const counts = COUNTED_TABLES.map(async (table) => {
    const { count } = await read
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return [table, count] as const;
  });
  return Object.fromEntries(await Promise.all(counts)) as StoredCounts;
}
