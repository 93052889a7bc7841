import type { Readable } from '@xstate/store';
import type { Fix } from '../geo/fix.ts';
import type { Language } from '../i18n/language.ts';

/** All that the watch needs from a phone. */
export interface Device {
  clock: Clock;
  location: LocationFeed;
  voice: Voice;
  banner: Banner;
  permissions: Permissions;
  /** Whether the phone has a network at all. Only a request tells whether a provider can be reached. */
  online: Readable<boolean>;
  /** False when the phone is locked or another app is in front. */
  inFront: Readable<boolean>;
  language: Readable<Language>;
}

export interface Clock {
  nowMs(): number;
  /** Ticks come each second while switched on, also when the phone is locked. Called often with the same value. */
  setTicking(on: boolean): void;
  onTick(listener: () => void): void;
}

export type LocationMode =
  | 'off'
  /** The app is in front and wants to know the area. Needs no background session. */
  | 'glance'
  /** Sparse, coarse fixes at low power. */
  | 'armed'
  /** Still Armed to the user, but at full rate, to see whether this is a drive. */
  | 'checkingSpeed'
  | 'watching';

export interface LocationFeed {
  /** Rejects when the system refuses. Calls never overlap, and repeating a mode restarts it. */
  setMode(mode: LocationMode): Promise<void>;
  /** A batch is in time order, and may be old. */
  onFixes(listener: (fixes: Fix[]) => void): void;
  /** Updates that were running have ended without being asked to. */
  onLost(listener: () => void): void;
}

/** Only `done` means that the phrase played. `busy` is a phone call, or audio refused. */
export type SpeechOutcome = 'done' | 'interrupted' | 'busy' | 'noVoice' | 'failed' | 'timeout';

export interface VoiceStatus {
  /** The languages that have an on-device voice. */
  languages: Language[];
  /** `car` is Bluetooth, CarPlay or Android Auto. */
  route: 'speaker' | 'headphones' | 'car';
  /** The system's media volume, 0 to 1. */
  volume: number | null;
}

export interface Voice {
  /** Ducks other audio until `release`, speaks, and settles exactly once. */
  speak(text: string, options: { language: Language; boost: boolean }): Promise<SpeechOutcome>;
  /** Ends any phrase and gives the audio back. Safe to repeat. */
  release(): void;
  status(): Promise<VoiceStatus>;
}

export interface Banner {
  /** Drops down over other apps, without a sound. */
  show(id: string, text: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Waits in the notification list without dropping down, in place of the previous note. */
  leaveNote(text: string): Promise<void>;
  clearNote(): Promise<void>;
}

export interface PermissionState {
  location: 'undetermined' | 'denied' | 'whileUsing' | 'always';
  /** False when the user has granted only an approximate position. */
  precise: boolean;
  /** The system's own location switch. */
  locationServicesOn: boolean;
  notifications: 'undetermined' | 'denied' | 'granted';
}

export interface Permissions {
  /** Read again after each request, and each time the app comes to the front. */
  state: Readable<PermissionState>;
  request(permission: 'whileUsing' | 'always' | 'notifications'): Promise<void>;
  openSystemSettings(page: 'app' | 'location' | 'voice' | 'battery' | 'store'): Promise<void>;
}
