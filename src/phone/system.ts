import type { Clock, LocationFeed, Permissions } from '../watch/device.ts';

/** All that Android and iOS do differently. */
export interface System {
  wait: Wait;
  createLocation(clock: Clock): LocationFeed;
  speech: SpeechEngine;
  createStartRequests(): StartRequests;
  openSettings: Permissions['openSystemSettings'];
}

/** A timer that also runs while the phone is locked. */
export type Wait = (durationMs: number) => Promise<void>;

export interface EngineVoice {
  id: string;
  languageTag: string;
}

export interface SpeechEngine {
  /** Only those that work on the device: a network voice would send station names off the phone. */
  voices(): Promise<EngineVoice[]>;
  /** May never settle. */
  speak(text: string, voice: EngineVoice, volume: number): Promise<'done' | 'interrupted' | 'failed'>;
  /** Cuts off any phrase, and leaves the engine fit for the next. */
  reset(): Promise<void>;
}

/** Each `take` reports an event once. */
export interface StartRequests {
  /** When the assistant or the shortcut last asked for the watch. */
  takeAskedAtMs(): Promise<number | null>;
  /** Whether the user has just opened the app, and not by a link. */
  takeOpening(): boolean;
  /** For requests that can come while the app stays in front. */
  onAsked?(listener: () => void): void;
}
