import type { Readable } from '@xstate/store';
import { Mutex } from 'es-toolkit';
import type { FeedbackStore } from '../storage/feedback-store.ts';
import type { Clock } from '../watch/device.ts';
import type { Settings } from '../watch/settings.ts';
import {
  ReceiverUnavailableError,
  type FeedbackItem,
  type FeedbackSender,
  type SendResult,
} from './feedback.ts';

export interface OutboxParts {
  store: FeedbackStore;
  sender: FeedbackSender | null;
  settings: Readable<Settings>;
  clock: Pick<Clock, 'nowMs'>;
}

/** Carries out taps on Send, one at a time. Nothing is ever retried without a new tap. */
export class Outbox {
  private readonly parts: OutboxParts;
  private readonly turn = new Mutex();
  private readonly tapsUnderWay = new Map<string, Promise<SendResult>>();

  constructor(parts: OutboxParts) {
    this.parts = parts;
  }

  /** A double tap shares the first tap's result. */
  send(items: FeedbackItem[]): Promise<SendResult> {
    const tap = JSON.stringify(items);
    const result =
      this.tapsUnderWay.get(tap) ?? this.sendInTurn(items).finally(() => this.tapsUnderWay.delete(tap));
    this.tapsUnderWay.set(tap, result);
    return result;
  }

  private async sendInTurn(items: FeedbackItem[]): Promise<SendResult> {
    await this.turn.acquire();
    try {
      return await this.sendEach(items);
    } finally {
      this.turn.release();
    }
  }

  private async sendEach(items: FeedbackItem[]): Promise<SendResult> {
    const { store, sender, settings, clock } = this.parts;
    const result = { sent: 0, failed: 0 };
    let stopped = false;
    for (const item of items) {
      if (!(await store.isWaiting(item))) continue;
      stopped ||= !settings.get().betaOn;
      if (stopped || !sender) {
        result.failed++;
        continue;
      }
      try {
        await sender.send(item.body);
        await store.recordSent(item, clock.nowMs());
        result.sent++;
      } catch (error) {
        stopped = error instanceof ReceiverUnavailableError;
        result.failed++;
      }
    }
    return result;
  }
}
