import type { Language } from '../i18n/language.ts';
import type { Device, SpeechOutcome, VoiceStatus } from './device.ts';
import type { Inaudible } from './phrases.ts';
import { AUDIBLE_VOLUME } from './thresholds.ts';

/** What is known about whether, where and in which language the driver can hear the voice. */
export class VoiceHealth {
  /** Null while a check is under way, since the driver may just have got into the car. */
  route: VoiceStatus['route'] | null = null;
  private status: VoiceStatus | null = null;
  private failing = false;
  private readonly device: Device;
  private readonly wake: () => void;

  constructor(device: Device, wake: () => void) {
    this.device = device;
    this.wake = wake;
  }

  check(): void {
    this.route = null;
    void this.device.voice
      .status()
      // An unknown status is not yet a fault: the next phrase shows whether the voice works.
      .catch(() => null)
      .then((status) => {
        this.status = status;
        this.route = status?.route ?? 'speaker';
        this.wake();
      });
  }

  noteOutcome(outcome: SpeechOutcome): void {
    if (outcome !== 'busy' && outcome !== 'interrupted') this.failing = outcome !== 'done';
    if (outcome === 'noVoice') this.check();
  }

  /** The phone's language if it has a voice, and otherwise one that has. */
  get language(): Language {
    const wanted = this.device.language.get();
    const installed = this.status?.languages ?? [];
    return installed.includes(wanted) ? wanted : (installed[0] ?? wanted);
  }

  get inaudible(): Inaudible | null {
    if (this.status?.languages.length === 0) return 'noVoice';
    if (this.failing) return 'voiceFailed';
    return (this.status?.volume ?? 1) < AUDIBLE_VOLUME ? 'volumeLow' : null;
  }
}
