import type { HazardType } from '../hazards/hazard.ts';
import type { SentFeedback } from '../storage/tables.ts';
import type { Answer, TripDetail } from '../storage/trip.ts';

export interface FeedbackSender {
  /** Who receives the feedback. */
  host: string;
  /** Sends these very bytes once. Resolves only on a 2xx reply. */
  send(body: string): Promise<void>;
}

/** From a sender: the fault is not this item's, so the next one would fail too. */
export class ReceiverUnavailableError extends Error {}

export interface FeedbackItem {
  kind: 'warning' | 'missed';
  /** Of the spoken warning or the missed report. */
  id: string;
  /** Exactly what Send will send. */
  body: string;
}

/** An item that was sent, changed or deleted after its preview counts as neither. */
export interface SendResult {
  sent: number;
  /** These are kept until the tester taps again. */
  failed: number;
}

/** A beta tester's answers. Nothing leaves the phone except through `send`. */
export interface Feedback {
  /** Null in a build without a feedback address. */
  host: string | null;
  /** A changed answer becomes unsent again. */
  answer(warningId: string, answer: Answer): Promise<void>;
  /** Rejects a time outside the trip. */
  reportMissed(tripId: string, type: HazardType, occurredAtMs: number): Promise<void>;
  deleteMissed(reportId: string): Promise<void>;
  unsent(trip: TripDetail): FeedbackItem[];
  /** Tries each item at most once, and only with Beta-test on. A second call meanwhile sends nothing twice. */
  send(items: FeedbackItem[]): Promise<SendResult>;
  /** Everything that has left the phone, newest first. It outlives the trips. */
  sent(): Promise<SentFeedback[]>;
  clearSent(): Promise<void>;
}
