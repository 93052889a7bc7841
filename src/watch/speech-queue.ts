import { createAtom, type Readable } from '@xstate/store';
import type { Language } from '../i18n/language.ts';
import type { Banners } from './banners.ts';
import type { Device, SpeechOutcome } from './device.ts';
import { noticePhrase } from './phrases.ts';
import type { Settings } from './settings.ts';
import { BUSY_RETRY_MS, FAILURE_RETRY_MS, NOTICE_RETRY_MS, PHRASE_DEADLINE_MS } from './thresholds.ts';
import type { Time } from './time.ts';
import type { VoiceHealth } from './voice-health.ts';
import type { Notice, Phrase } from './watch.ts';

/** Something that could be said now. */
export interface Candidate {
  /** The same at each attempt to say this thing. */
  key: string;
  phrase: (language: Language) => Phrase;
  onOutcome: (outcome: SpeechOutcome, phrase: Phrase) => void;
}

export const noticeCandidate = (notice: Notice, onOutcome: Candidate['onOutcome']): Candidate => ({
  key: notice,
  phrase: (language) => noticePhrase(notice, language),
  onOutcome,
});

export interface SpeechQueueParts {
  device: Device;
  time: Time;
  settings: Readable<Settings>;
  banners: Banners;
  voiceHealth: VoiceHealth;
  wake: () => void;
}

/**
 * Says one thing at a time. It holds no list: each time the voice is free it is offered what is
 * true at that moment, so nothing stale is ever spoken.
 */
export class SpeechQueue {
  readonly speaking = createAtom<Phrase | null>(null);
  private current: { candidate: Candidate; phrase: Phrase; deadlineMs: number } | null = null;
  private readonly unplayed = new Map<string, { failures: number; retryAtMs: number }>();
  private holdingAudio = false;
  private readonly parts: SpeechQueueParts;

  constructor(parts: SpeechQueueParts) {
    this.parts = parts;
  }

  get busy(): boolean {
    return this.current !== null;
  }

  /** `candidates` gives the most urgent first. */
  step(steadyMs: number, candidates: () => Candidate[]): void {
    if (this.current && steadyMs >= this.current.deadlineMs) this.finish('timeout');
    if (this.current) return;
    const next = candidates().find(({ key }) => steadyMs >= (this.unplayed.get(key)?.retryAtMs ?? 0));
    // Audio is kept between phrases that follow each other, so that music dips only once.
    if (next) this.say(next, steadyMs);
    else this.releaseAudio();
  }

  /** Falls silent at once, and forgets earlier failures. */
  reset(): void {
    this.finish('interrupted');
    this.unplayed.clear();
  }

  forgetFailures(key: string): void {
    this.unplayed.delete(key);
  }

  private say(candidate: Candidate, steadyMs: number): void {
    const { device, settings, banners, voiceHealth, wake } = this.parts;
    const { language } = voiceHealth;
    const phrase = candidate.phrase(language);
    const attempt = (this.current = { candidate, phrase, deadlineMs: steadyMs + PHRASE_DEADLINE_MS });
    this.holdingAudio = true;
    void device.voice
      .speak(phrase.text, { language, boost: settings.get().volumeBoost })
      .catch((): SpeechOutcome => 'failed')
      .then((outcome) => {
        if (this.current !== attempt) return;
        this.finish(outcome);
        wake();
      });
    if (settings.get().bannerOn && !this.unplayed.has(candidate.key)) banners.show(phrase.text);
    this.speaking.set(phrase);
  }

  private finish(outcome: SpeechOutcome): void {
    if (!this.current) return;
    const { candidate, phrase } = this.current;
    this.current = null;
    this.parts.voiceHealth.noteOutcome(outcome);
    if (outcome === 'done') {
      this.unplayed.delete(candidate.key);
    } else {
      this.postpone(candidate.key, phrase, outcome);
      this.releaseAudio();
    }
    candidate.onOutcome(outcome, phrase);
    this.speaking.set(null);
  }

  /** A call is no fault of the voice's, so it uses up none of a phrase's attempts. */
  private postpone(key: string, { kind }: Phrase, outcome: SpeechOutcome): void {
    const failures = this.unplayed.get(key)?.failures ?? 0;
    const inCall = outcome === 'busy' || outcome === 'interrupted';
    const lastPauseMs = kind === 'notice' ? NOTICE_RETRY_MS : Infinity;
    const pauseMs = inCall ? BUSY_RETRY_MS : (FAILURE_RETRY_MS[failures] ?? lastPauseMs);
    this.unplayed.set(key, {
      failures: inCall ? failures : failures + 1,
      retryAtMs: this.parts.time.steadyMs() + pauseMs,
    });
  }

  private releaseAudio(): void {
    if (this.holdingAudio) this.parts.device.voice.release();
    this.holdingAudio = false;
  }
}
