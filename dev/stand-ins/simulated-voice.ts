import type { Language } from '../../src/i18n/language.ts';
import type { SpeechOutcome, Voice, VoiceStatus } from '../../src/watch/device.ts';
import type { SimulatedClock } from './simulated-clock.ts';

/** About 170 words a minute, the default pace of phone voices. */
const MS_PER_CHARACTER = 65;

export interface Utterance {
  atMs: number;
  text: string;
  language: Language;
  boost: boolean;
  /** Null while it is being said. */
  outcome: SpeechOutcome | null;
}

/** A voice that makes no sound, but takes as long on the clock as speaking would. */
export class SimulatedVoice implements Voice {
  readonly attempts: Utterance[] = [];
  /** How phrases end from now on. `hang` never answers, like an engine that has lost its callback. */
  behaviour: SpeechOutcome | 'hang' = 'done';
  state: VoiceStatus = { languages: ['en', 'sv'], route: 'speaker', volume: 0.7 };
  ducking = false;
  timesDucked = 0;
  private end: ((outcome: SpeechOutcome) => void) | null = null;
  private readonly clock: SimulatedClock;

  constructor(clock: SimulatedClock) {
    this.clock = clock;
  }

  speak(text: string, { language, boost }: { language: Language; boost: boolean }): Promise<SpeechOutcome> {
    const utterance: Utterance = { atMs: this.clock.nowMs(), text, language, boost, outcome: null };
    this.attempts.push(utterance);
    const behaviour = this.state.languages.includes(language) ? this.behaviour : 'noVoice';
    return new Promise((resolve) => {
      const end = (outcome: SpeechOutcome): void => resolve((utterance.outcome ??= outcome));
      if (behaviour === 'busy' || behaviour === 'noVoice') return end(behaviour);
      if (!this.ducking) this.timesDucked += 1;
      this.ducking = true;
      if (behaviour === 'hang') return;
      this.end = end;
      this.clock.after(behaviour === 'failed' ? 0 : text.length * MS_PER_CHARACTER, () => end(behaviour));
    });
  }

  release(): void {
    this.ducking = false;
    this.end?.('interrupted');
  }

  status(): Promise<VoiceStatus> {
    return Promise.resolve(this.state);
  }

  /** A call cuts the current phrase off, and refuses new ones until it ends. */
  setInCall(inCall: boolean): void {
    this.behaviour = inCall ? 'busy' : 'done';
    if (inCall) this.end?.('interrupted');
  }
}
