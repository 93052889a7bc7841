import { createAtom } from '@xstate/store';
import { delay } from 'es-toolkit';
import type { Language } from '../../src/i18n/language.ts';
import { SECOND_MS } from '../../src/units.ts';
import type { SpeechOutcome, Voice, VoiceStatus } from '../../src/watch/device.ts';

/** How much longer than the simulated voice a browser's may take. Some never report the end. */
const OVERRUN_MS = 4 * SECOND_MS;

/** `blocked`: the browser has voices but did not play the last phrase, as before a page's first click. */
export type Sound = 'on' | 'noVoices' | 'blocked';

/** Prefers the right language, and then a voice that sends its text to no speech service. */
function chooseVoice(language: Language): SpeechSynthesisVoice | undefined {
  const voices = speechSynthesis.getVoices();
  const fluent = voices.filter(({ lang }) => lang.startsWith(language));
  return (
    fluent.find((voice) => voice.localService && voice.default) ??
    fluent.find((voice) => voice.localService) ??
    fluent[0] ??
    voices[0]
  );
}

/** Lends the browser's speech to a simulated voice, which still decides how each phrase ends. */
export class BrowserVoice implements Voice {
  readonly sound = createAtom<Sound>('noVoices');
  private readonly simulated: Voice;

  constructor(simulated: Voice) {
    this.simulated = simulated;
    if (!('speechSynthesis' in window)) return;
    const countVoices = (): void =>
      this.sound.set(speechSynthesis.getVoices().length > 0 ? 'on' : 'noVoices');
    speechSynthesis.addEventListener('voiceschanged', countVoices);
    countVoices();
  }

  async speak(text: string, options: { language: Language; boost: boolean }): Promise<SpeechOutcome> {
    const simulated = this.simulated.speak(text, options);
    // A phrase that is refused at once, as during a call, must make no sound at all.
    const refused = await Promise.race([simulated, delay(0)]);
    if (refused || this.sound.get() === 'noVoices') return simulated;
    const played = this.play(text, options.language);
    if ((await simulated) === 'done') await Promise.race([played, delay(OVERRUN_MS)]);
    else speechSynthesis.cancel();
    return simulated;
  }

  release(): void {
    this.simulated.release();
    if (this.sound.get() !== 'noVoices') speechSynthesis.cancel();
  }

  status(): Promise<VoiceStatus> {
    return this.simulated.status();
  }

  private play(text: string, language: Language): Promise<void> {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = language;
    utterance.voice = chooseVoice(language) ?? null;
    return new Promise((resolve) => {
      utterance.onstart = () => this.sound.set('on');
      utterance.onend = () => resolve();
      utterance.onerror = ({ error }) => {
        if (error !== 'canceled' && error !== 'interrupted') this.sound.set('blocked');
        resolve();
      };
      speechSynthesis.speak(utterance);
    });
  }
}
