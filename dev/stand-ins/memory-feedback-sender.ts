import { createAtom } from '@xstate/store';
import { ReceiverUnavailableError, type FeedbackSender } from '../../src/feedback/feedback.ts';
import { payloadSchema } from '../../src/feedback/payload.ts';

/** Keeps feedback in memory in place of the server, and refuses what the server would refuse. */
export class MemoryFeedbackSender implements FeedbackSender {
  readonly host = 'feedback.example';
  /** Every body that the app has tried to send, oldest first. */
  readonly attempts: string[] = [];
  /** The bodies that were accepted, oldest first. */
  readonly received = createAtom<string[]>([]);
  private readonly isOnline: () => boolean;

  constructor(isOnline: () => boolean = () => true) {
    this.isOnline = isOnline;
  }

  send(body: string): Promise<void> {
    return new Promise((resolve) => {
      this.attempts.push(body);
      if (!this.isOnline()) throw new ReceiverUnavailableError('The simulated network is down.');
      payloadSchema.parse(JSON.parse(body));
      this.received.set((bodies) => [...bodies, body]);
      resolve();
    });
  }
}
