import { noop } from 'es-toolkit';
import { watchSupport } from '../../modules/watch-support/index.ts';
import { LANGUAGES, type Language } from '../i18n/language.ts';
import type { SpeechOutcome, Voice, VoiceStatus } from '../watch/device.ts';
import { chimeFileUri } from './files.ts';
import type { EngineVoice, SpeechEngine, Wait } from './system.ts';
import * as limits from './thresholds.ts';

/** Best first. Some Android engines use three-letter codes. */
const VOICE_TAGS: Record<Language, RegExp[]> = {
  en: [/^eng?-GB/, /^eng?-US/, /^eng?(-|$)/],
  sv: [/^sv-SE/, /^(sv|swe)(-|$)/],
};

const chooseVoice = (voices: EngineVoice[], language: Language): EngineVoice | undefined =>
  VOICE_TAGS[language].flatMap((tag) => voices.filter(({ languageTag }) => tag.test(languageTag)))[0];

interface Attempt {
  text: string;
  language: Language;
  boost: boolean;
  settle: (outcome: SpeechOutcome) => void;
}

/** Wraps each phrase in the audio that it needs: duck, lead in, speak, hold, give back. */
export class PhoneVoice implements Voice {
  private attempt: Attempt | null = null;
  /** Goes up with each phrase and release, so that an earlier release knows that it has been overtaken. */
  private turn = 0;
  private linkAwake = false;
  private readonly engine: SpeechEngine;
  private readonly wait: Wait;

  constructor(engine: SpeechEngine, wait: Wait) {
    this.engine = engine;
    this.wait = wait;
    // After a call, an engine may never report on the phrase that it cut off.
    watchSupport.addListener('onAudioLost', () => this.end(this.attempt, 'interrupted'));
  }

  speak(text: string, options: { language: Language; boost: boolean }): Promise<SpeechOutcome> {
    this.end(this.attempt, 'interrupted');
    this.turn += 1;
    return new Promise((settle) => {
      const attempt = (this.attempt = { text, ...options, settle });
      const deadline = this.wait(limits.SPEECH_DEADLINE_MS).then((): SpeechOutcome => 'timeout');
      Promise.race([this.play(attempt), deadline]).then(
        (outcome) => this.end(attempt, outcome),
        () => this.end(attempt, 'failed'),
      );
    });
  }

  release(): void {
    this.end(this.attempt, 'interrupted');
    void this.giveAudioBack((this.turn += 1));
  }

  async status(): Promise<VoiceStatus> {
    const [voices, output] = await Promise.all([this.engine.voices(), watchSupport.audioOutput()]);
    return { ...output, languages: LANGUAGES.filter((language) => chooseVoice(voices, language)) };
  }

  private async play(attempt: Attempt): Promise<SpeechOutcome> {
    const voice = chooseVoice(await this.engine.voices(), attempt.language);
    if (!voice) return 'noVoice';
    if (this.attempt !== attempt) return 'interrupted';
    if (!(await watchSupport.takeAudio())) return 'busy';
    // A clipped warning is better than none.
    if (!this.linkAwake) await this.leadIn().catch(noop);
    if (this.attempt !== attempt) return 'interrupted';
    this.linkAwake = true;
    return this.engine.speak(
      attempt.text,
      voice,
      attempt.boost ? limits.BOOSTED_VOLUME : limits.NORMAL_VOLUME,
    );
  }

  /** A silent pause may not wake the link, so this is a real sound. */
  private async leadIn(): Promise<void> {
    const { route } = await watchSupport.audioOutput();
    if (route !== 'car') return;
    await watchSupport.playSound(await chimeFileUri());
    await this.wait(limits.LEAD_IN_MS);
  }

  private end(attempt: Attempt | null, outcome: SpeechOutcome): void {
    if (!attempt || attempt !== this.attempt) return;
    this.attempt = null;
    // A reset that fails shows in the outcome of the next phrase.
    if (outcome === 'interrupted' || outcome === 'failed' || outcome === 'timeout')
      this.engine.reset().catch(noop);
    attempt.settle(outcome);
  }

  private async giveAudioBack(turn: number): Promise<void> {
    for (let tried = 0; tried < limits.RELEASE_ATTEMPTS; tried += 1) {
      await this.wait(limits.TAIL_MS);
      if (turn !== this.turn) return;
      this.linkAwake = false;
      if (await watchSupport.releaseAudio()) return;
    }
  }
}
