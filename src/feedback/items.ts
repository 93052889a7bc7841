import type { MissedReport, SpokenWarning } from '../storage/trip.ts';
import type { FeedbackItem } from './feedback.ts';
import type { Payload } from './payload.ts';

const toItem = (id: string, payload: Payload): FeedbackItem => ({
  kind: payload.kind,
  id,
  body: JSON.stringify(payload),
});

/** In UTC, so that the phone's time zone is not sent. */
const toInstant = (atMs: number): string => new Date(atMs).toISOString();

function warningItem(warning: SpokenWarning): FeedbackItem | null {
  const { id, hazardId, stationId, spokenAtMs, feedback } = warning;
  if (feedback === 'none') return null;
  return toItem(id, {
    kind: 'warning',
    // A bridge may borrow a station's reading, but the answer is about the bridge.
    ...(hazardId === stationId ? { stationId } : { hazardId }),
    spokenAt: toInstant(spokenAtMs),
    answer: feedback,
  });
}

function missedItem({ id, type, occurredAtMs, nearestStationId }: MissedReport): FeedbackItem {
  return toItem(id, {
    kind: 'missed',
    type,
    occurredAt: toInstant(occurredAtMs),
    nearestStationId: nearestStationId ?? undefined,
  });
}

/** What there is to send about a warning or a report: null if it is unanswered or already sent. */
export function unsentItem(record: SpokenWarning | MissedReport): FeedbackItem | null {
  if (record.sentAtMs !== null) return null;
  return 'feedback' in record ? warningItem(record) : missedItem(record);
}
