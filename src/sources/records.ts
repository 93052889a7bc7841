import { z } from 'zod';
import { readingEndsAtMs } from '../hazards/freeze-rule.ts';
import type { Hazard } from '../hazards/hazard.ts';
import { UNCONFIRMED_LIFETIME_MS } from '../hazards/thresholds.ts';
import { SourceError, type FeedRecord, type FeedRequest, type FeedUpdate } from './road-data-source.ts';
import { DOUBT_MS, MAX_MALFORMED_RECORDS, MAX_RECORDS } from './thresholds.ts';
import { providerId } from './values.ts';

/** How one kind of a provider's records is read. */
export interface RecordFormat<Item> {
  /** Goes before the provider's id, to make it unique across kinds and providers. */
  idPrefix: string;
  /** The provider's id, from a record that may be malformed. */
  peekId(raw: unknown): unknown;
  /** Throws if the record is malformed. Depends on nothing but the record. */
  read(raw: unknown): Item;
}

export interface Malformed {
  /** Null if not even the id could be read. */
  id: string | null;
  reason: string;
}

export interface Batch<Item> {
  items: Item[];
  malformed: Malformed[];
}

export const hazardRecord = (hazard: Hazard): FeedRecord => ({
  id: hazard.id,
  hazards: [hazard],
  station: null,
});

/** Names the field and the fault, but never the value, which may be a position. */
function describe<Item>(format: RecordFormat<Item>, raw: unknown, error: unknown): Malformed {
  const ownId = providerId.safeParse(format.peekId(raw)).data;
  const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
  const fault = issue ? `${issue.path.join('.') || 'record'}: ${issue.message}` : 'cannot be read';
  const label = `${format.idPrefix}${ownId ?? '?'}`;
  return { id: ownId === undefined ? null : label, reason: `${label} ${fault}` };
}

export const unreadable = (message: string, malformed: Malformed[]): SourceError =>
  new SourceError(
    'unreadable',
    message,
    malformed.map(({ reason }) => reason),
  );

/** Reads each record alone. A reply with nothing but malformed records is a failure, not a quiet road. */
export function readEach<Item>(format: RecordFormat<Item>, raws: unknown[]): Batch<Item> {
  if (raws.length > MAX_RECORDS)
    throw new SourceError('tooLarge', `The reply has over ${MAX_RECORDS} records.`);
  const items: Item[] = [];
  const malformed: Malformed[] = [];
  for (const raw of raws) {
    try {
      items.push(format.read(raw));
    } catch (error) {
      malformed.push(describe(format, raw, error));
      if (malformed.length > MAX_MALFORMED_RECORDS)
        throw unreadable('Too many records are malformed.', malformed);
    }
  }
  if (items.length === 0 && malformed.length > 0) throw unreadable('No record could be read.', malformed);
  return { items, malformed };
}

/** `readEach`, but a record that is the same as in the last reply gives the same item without being read. */
export function rememberingReader<Item>(format: RecordFormat<Item>): (raws: unknown[]) => Batch<Item> {
  let previous = new Map<string, Item>();
  return (raws) => {
    const current = new Map<string, Item>();
    const read = (raw: unknown): Item => {
      const text = JSON.stringify(raw);
      const item = previous.get(text) ?? format.read(raw);
      current.set(text, item);
      return item;
    };
    const batch = readEach({ ...format, read }, raws);
    previous = current;
    return batch;
  };
}

/** What is left of a held record that a reply neither confirms nor clears. */
function fading(record: FeedRecord, nowMs: number, endOf: (hazard: Hazard) => number | null): FeedRecord {
  const { id, hazards, station } = record;
  return {
    id,
    hazards: hazards
      .map((hazard) => ({ ...hazard, validToMs: endOf(hazard) }))
      .filter(({ validToMs }) => validToMs === null || validToMs > nowMs),
    station: station && readingEndsAtMs(station) > nowMs ? station : null,
  };
}

/** The held records that a malformed one may stand for. They get an end, since nothing confirms them. */
function inDoubt({ held, nowMs }: FeedRequest, listed: FeedRecord[], malformed: Malformed[]): FeedRecord[] {
  if (malformed.length === 0) return [];
  const listedIds = new Set(listed.map(({ id }) => id));
  const malformedIds = new Set(malformed.map(({ id }) => id));
  const usualEnd = ({ type, validToMs }: Hazard): number | null =>
    validToMs ?? (type === 'camera' ? null : nowMs + UNCONFIRMED_LIFETIME_MS);
  const earlyEnd = ({ validToMs }: Hazard): number => Math.min(validToMs ?? Infinity, nowMs + DOUBT_MS);
  return [...held.values()].flatMap((record) => {
    if (listedIds.has(record.id)) return [];
    if (malformedIds.has(record.id)) return fading(record, nowMs, usualEnd);
    return malformedIds.has(null) ? fading(record, nowMs, earlyEnd) : [];
  });
}

/** The update for a reply's records, of which null ones are of no concern to a driver. */
export function toUpdate(
  request: FeedRequest,
  { items, malformed }: Batch<FeedRecord | null>,
  { extent = 'everything', memo = null }: Partial<Pick<FeedUpdate, 'extent' | 'memo'>>,
): FeedUpdate {
  const listed = items.filter((item) => item !== null);
  return {
    extent,
    records: listed.concat(inDoubt(request, listed, malformed)),
    skipped: malformed.map(({ reason }) => reason),
    memo,
  };
}
