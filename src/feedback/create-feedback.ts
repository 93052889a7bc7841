import { compact } from 'es-toolkit';
import type { Feedback } from './feedback.ts';
import { unsentItem } from './items.ts';
import { Outbox, type OutboxParts } from './outbox.ts';

interface FeedbackParts extends OutboxParts {
  newUuid: () => string;
}

export function createFeedback(parts: FeedbackParts): Feedback {
  const { store, sender, clock, newUuid } = parts;
  const outbox = new Outbox(parts);
  return {
    host: sender?.host ?? null,
    answer: (warningId, answer) => store.setAnswer(warningId, answer),

    async reportMissed(tripId, type, occurredAtMs) {
      const trip = await store.trip(tripId);
      const isWithinTrip =
        trip && occurredAtMs >= trip.startedAtMs && occurredAtMs <= (trip.endedAtMs ?? clock.nowMs());
      if (!isWithinTrip) throw new RangeError('A missed hazard must have a time within its trip.');
      const nearestStationId = await store.nearestStationAt(tripId, occurredAtMs);
      await store.addMissed({ id: newUuid(), tripId, type, occurredAtMs, nearestStationId, sentAtMs: null });
    },

    deleteMissed: (reportId) => store.deleteMissed(reportId),
    unsent: ({ warnings, missedReports }) => compact([...warnings, ...missedReports].map(unsentItem)),
    send: (items) => outbox.send(items),
    sent: () => store.sent(),
    clearSent: () => store.clearSent(),
  };
}
