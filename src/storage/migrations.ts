import { sql, type Kysely } from 'kysely';
import type { Tables } from './tables.ts';

/** Step N takes `PRAGMA user_version` from N - 1 to N. A released step is never edited. */
const STEPS: string[][] = [
  [
    `create table settings (name text primary key, value text not null)`,
    `create table hazards (
      feedId text not null, recordId text not null, id text not null, type text not null,
      lon real not null, lat real not null, geometry text not null, roadNumber text, bearingDeg real,
      severity integer not null, evidence text not null, description text not null,
      validFromMs integer, validToMs integer, source text not null, stationId text,
      fetchedAtMs integer not null, primary key (feedId, recordId, id))`,
    `create table stations (
      feedId text not null, recordId text not null, id text not null, name text not null,
      lon real not null, lat real not null, roadNumber text, roadTempC real, airTempC real, dewPointC real,
      iceReported integer not null, precipitating integer not null, measuredAtMs integer not null,
      source text not null, fetchedAtMs integer not null, primary key (feedId, recordId))`,
    `create table syncStates (
      feedId text primary key, lastFetchAtMs integer, lastError text not null, lastRequest text not null,
      heldBox text not null, memo text)`,
    `create table trips (
      id text primary key, startedAtMs integer not null, endedAtMs integer, aliveAtMs integer not null,
      distanceKm real not null, startMode text not null)`,
    `create index tripsByStart on trips (startedAtMs, id)`,
    `create table spokenWarnings (
      id text primary key, tripId text not null references trips on delete cascade,
      hazardId text not null, stationId text, type text not null, text text not null,
      providerText text not null, spokenAtMs integer not null, distanceM real not null,
      feedback text not null, sentAtMs integer)`,
    `create index spokenWarningsByTrip on spokenWarnings (tripId)`,
    `create table mergedHazards (
      tripId text not null references trips on delete cascade, hazardId text not null,
      primary key (tripId, hazardId))`,
    `create table missedReports (
      id text primary key, tripId text not null references trips on delete cascade, type text not null,
      occurredAtMs integer not null, nearestStationId text, sentAtMs integer)`,
    `create index missedReportsByTrip on missedReports (tripId)`,
    `create table stationNotes (
      tripId text not null references trips on delete cascade, stationId text, atMs integer not null)`,
    `create index stationNotesByTrip on stationNotes (tripId, atMs)`,
    `create table sentFeedback (id integer primary key, body text not null, sentAtMs integer not null)`,
    `create table skippedRecords (
      id integer primary key, source text not null, reason text not null, atMs integer not null,
      unique (source, reason))`,
  ],
];

export class DatabaseTooNewError extends Error {}

/** Kysely's own migrator cannot be used: Hermes rejects its dynamic import. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > STEPS.length) {
    throw new DatabaseTooNewError(`The database has version ${version}; this app knows ${STEPS.length}.`);
  }
  for (const [index, statements] of STEPS.entries()) {
    if (index < version) continue;
    await db.transaction().execute(async (step) => {
      for (const statement of [...statements, `pragma user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(step);
      }
    });
  }
}
