import type { Readable } from '@xstate/store';
import { Banners } from './banners.ts';
import type { SpeechOutcome } from './device.ts';
import { inaudibleText, noticePhrase, type Inaudible } from './phrases.ts';
import { noticeCandidate, SpeechQueue, type Candidate, type SpeechQueueParts } from './speech-queue.ts';
import { EVENT_NOTICE_LIFETIME_MS, VOICE_CHECK_INTERVAL_MS } from './thresholds.ts';
import { every } from './time.ts';
import { VoiceHealth } from './voice-health.ts';
import type { Notice, Phrase } from './watch.ts';

type AnnouncerParts = Omit<SpeechQueueParts, 'banners' | 'voiceHealth'>;

/** Asked only when the voice is free. */
interface TripCandidates {
  warnings: () => Candidate[];
  notices: () => Candidate[];
}

/** Everything that the watch says or puts over other apps. */
export class Announcer {
  readonly voiceHealth: VoiceHealth;
  readonly speaking: Readable<Phrase | null>;
  private readonly queue: SpeechQueue;
  private readonly banners: Banners;
  private readonly parts: AnnouncerParts;
  private readonly voiceCheckIsDue: () => boolean;
  private event: { notice: Notice; onlyInCar: boolean; expiresAtMs: number } | null = null;
  private voiceTesters: ((outcome: SpeechOutcome) => void)[] = [];
  private toldInaudible: Inaudible | null = null;

  constructor(parts: AnnouncerParts) {
    this.parts = parts;
    this.banners = new Banners(parts.device, parts.time);
    this.voiceHealth = new VoiceHealth(parts.device, parts.wake);
    this.queue = new SpeechQueue({ ...parts, banners: this.banners, voiceHealth: this.voiceHealth });
    this.speaking = this.queue.speaking;
    this.voiceCheckIsDue = every(VOICE_CHECK_INTERVAL_MS, parts.time);
  }

  get hasMoreToSay(): boolean {
    return this.queue.busy || this.event !== null;
  }

  get needsTicks(): boolean {
    return this.hasMoreToSay || this.banners.showing;
  }

  /** Says that the watch has started or stopped. What nobody asked for is not said on a bus or in an office. */
  tell(notice: Notice, { onlyInCar }: { onlyInCar: boolean }): void {
    this.event = { notice, onlyInCar, expiresAtMs: this.parts.time.steadyMs() + EVENT_NOTICE_LIFETIME_MS };
    this.queue.forgetFailures(notice);
    this.banners.clearNote();
    this.toldInaudible = null;
    this.voiceHealth.check();
  }

  testVoice(): Promise<SpeechOutcome> {
    this.queue.forgetFailures('voiceTest');
    this.voiceHealth.check();
    return new Promise((resolve) => this.voiceTesters.push(resolve));
  }

  fallSilent(): void {
    this.event = null;
    this.queue.reset();
    this.banners.dismissDueBy(Infinity);
    this.banners.clearNote();
  }

  step(steadyMs: number, trip: TripCandidates | null): void {
    const { device } = this.parts;
    this.banners.dismissDueBy(steadyMs);
    this.routeEvent(steadyMs);
    this.queue.step(steadyMs, () => [
      ...(trip?.warnings() ?? []),
      ...this.ownCandidates(),
      ...(trip?.notices() ?? []),
    ]);
    if ((trip || device.inFront.get()) && this.voiceCheckIsDue()) this.voiceHealth.check();

    const inaudible = trip && this.voiceHealth.inaudible;
    // The one fault that cannot be told aloud, so it is shown even with banners switched off.
    if (inaudible && inaudible !== this.toldInaudible) {
      const text = inaudibleText(inaudible, device.language.get());
      this.banners.show(text);
      if (!device.inFront.get()) this.banners.leaveNote(text);
    }
    if (!inaudible && this.toldInaudible) this.banners.clearNote();
    this.toldInaudible = inaudible;
  }

  private routeEvent(steadyMs: number): void {
    const { event } = this;
    const { route } = this.voiceHealth;
    if (!event) return;
    const expired = steadyMs >= event.expiresAtMs;
    if (route === 'car') event.onlyInCar = false;
    const toNote = event.onlyInCar && (route !== null || expired);
    if (toNote) this.banners.leaveNote(noticePhrase(event.notice, this.parts.device.language.get()).text);
    if (toNote || expired) this.event = null;
  }

  private ownCandidates(): Candidate[] {
    const { event } = this;
    const candidates: Candidate[] = [];
    if (event && !event.onlyInCar) {
      candidates.push(
        noticeCandidate(event.notice, (outcome) => {
          if (outcome === 'done' && this.event === event) this.event = null;
        }),
      );
    }
    if (this.voiceTesters.length > 0) {
      candidates.push(
        noticeCandidate('voiceTest', (outcome) =>
          this.voiceTesters.splice(0).forEach((tell) => tell(outcome)),
        ),
      );
    }
    return candidates;
  }
}
