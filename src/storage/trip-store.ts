import type { Database } from './database.ts';
import type { SpokenWarning, Trip, TripDetail, TripSummary } from './trip.ts';

export interface TripStore {
  /** Newest first. Pass the last trip of a page to get the next page. */
  list(limit: number, olderThan?: Trip): Promise<TripSummary[]>;
  detail(tripId: string): Promise<TripDetail | null>;
  /** Takes the trip's warnings, reports and notes with it. A trip that is under way stays. */
  delete(tripId: string): Promise<void>;
  deleteAll(): Promise<void>;

  save(trip: Trip): Promise<void>;
  /** Saves the trip too, in case an earlier write failed. */
  addWarning(trip: Trip, warning: SpokenWarning): Promise<void>;
  /** Notes hazards that an earlier phrase stood for, so that a resumed trip does not speak them. */
  addMergedHazards(tripId: string, hazardIds: string[]): Promise<void>;
  mergedHazardIds(tripId: string): Promise<string[]>;
  /** Trips that a dead process left open, newest first. */
  unfinished(): Promise<Trip[]>;
}

export function createTripStore({ read, write }: Database): TripStore {
  const saveWith = (trip: Trip, more: Parameters<Database['write']>[0]): Promise<void> =>
    write(async (db) => {
      await db
        .insertInto('trips')
        .values(trip)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(trip))
        .execute();
      await more(db);
    });

  return {
    list(limit, olderThan) {
      const page = read
        .selectFrom('trips')
        .selectAll()
        .select((trip) =>
          trip
            .selectFrom('spokenWarnings')
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .whereRef('tripId', '=', 'trips.id')
            .$asScalar()
            .$notNull()
            .as('warningCount'),
        )
        .orderBy('startedAtMs', 'desc')
        .orderBy('id', 'desc')
        .limit(limit);
      if (!olderThan) return page.execute();
      return page
        .where((is) =>
          is(is.refTuple('startedAtMs', 'id'), '<', is.tuple(olderThan.startedAtMs, olderThan.id)),
        )
        .execute();
    },

    async detail(tripId) {
      const [trip, warnings, missedReports] = await Promise.all([
        read.selectFrom('trips').selectAll().where('id', '=', tripId).executeTakeFirst(),
        read
          .selectFrom('spokenWarnings')
          .selectAll()
          .where('tripId', '=', tripId)
          .orderBy('spokenAtMs')
          .execute(),
        read
          .selectFrom('missedReports')
          .selectAll()
          .where('tripId', '=', tripId)
          .orderBy('occurredAtMs')
          .execute(),
      ]);
      return trip ? { ...trip, warnings, missedReports } : null;
    },

    delete: (tripId) =>
      write((db) =>
        db.deleteFrom('trips').where('id', '=', tripId).where('endedAtMs', 'is not', null).execute(),
      ),

    deleteAll: () => write((db) => db.deleteFrom('trips').where('endedAtMs', 'is not', null).execute()),

    save: (trip) =>
      saveWith(trip, async (db) => {
        if (trip.endedAtMs !== null)
          await db.deleteFrom('mergedHazards').where('tripId', '=', trip.id).execute();
      }),

    addWarning: (trip, warning) =>
      saveWith(trip, (db) => db.insertInto('spokenWarnings').values(warning).execute()),

    addMergedHazards: (tripId, hazardIds) =>
      write((db) =>
        db
          .replaceInto('mergedHazards')
          .values(hazardIds.map((hazardId) => ({ tripId, hazardId })))
          .execute(),
      ),

    async mergedHazardIds(tripId) {
      const rows = await read
        .selectFrom('mergedHazards')
        .select('hazardId')
        .where('tripId', '=', tripId)
        .execute();
      return rows.map(({ hazardId }) => hazardId);
    },

    unfinished: () =>
      read
        .selectFrom('trips')
        .selectAll()
        .where('endedAtMs', 'is', null)
        .orderBy('startedAtMs', 'desc')
        .execute(),
  };
}
