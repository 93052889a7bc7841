import { sortBy, uniqBy } from 'es-toolkit';
import type { Payload } from '../src/feedback/payload.ts';
import { inBatches } from './batches.ts';
import type { Database, Tables } from './database.ts';

export interface Store {
  /** Resolves after the commit. An item is stored once, and a later answer replaces an earlier one. */
  save(payload: Payload): Promise<void>;
  /** Rejects while the database cannot be used. */
  check(): Promise<void>;
}

type AnswerRow = Tables['warning_answers'];
type MissRow = Tables['missed_hazards'];

const keyOf = (row: AnswerRow): string => `${row.subject_kind} ${row.spoken_at.getTime()} ${row.subject_id}`;

function saveAnswers(db: Database, rows: AnswerRow[]): Promise<unknown> {
  // A statement may change a row only once, and servers that lock rows in one order cannot deadlock.
  const latestInOrder = sortBy(uniqBy(rows.toReversed(), keyOf), [keyOf]);
  return db
    .insertInto('warning_answers')
    .values(latestInOrder)
    .onConflict((conflict) =>
      conflict
        .constraint('warning_answers_once')
        .doUpdateSet((row) => ({ answer: row.ref('excluded.answer') })),
    )
    .execute();
}

function saveMisses(db: Database, rows: MissRow[]): Promise<unknown> {
  return db
    .insertInto('missed_hazards')
    .values(sortBy(rows, [(row) => JSON.stringify(row)]))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Items that arrive together share one statement, and so one flush to disk. */
export function createStore(db: Database): Store {
  const saveAnswer = inBatches<AnswerRow>((rows) => saveAnswers(db, rows));
  const saveMiss = inBatches<MissRow>((rows) => saveMisses(db, rows));
  return {
    save(payload) {
      if (payload.kind === 'missed') {
        const { type, occurredAt, nearestStationId = null } = payload;
        return saveMiss({ type, occurred_at: new Date(occurredAt), station_id: nearestStationId });
      }
      const { hazardId, stationId, spokenAt, answer } = payload;
      return saveAnswer({
        subject_kind: hazardId ? 'hazard' : 'station',
        // The schema lets through exactly one of the two.
        subject_id: hazardId ?? stationId!,
        spoken_at: new Date(spokenAt),
        answer,
      });
    },
    check: inBatches<void>(() => db.selectFrom('warning_answers').select('answer').limit(0).execute()),
  };
}
