import { createAtom } from '@xstate/store';
import type { Device, VoiceStatus } from '../../src/watch/device.ts';
import { BrowserVoice } from '../stand-ins/browser-voice.ts';
import { SimulatedPhone } from '../stand-ins/simulated-phone.ts';
import type { SavedState } from './saved-state.ts';
import { settleInBrowser } from './timekeeper.ts';

export type Foreground = 'app' | 'locked' | 'mapApp' | 'systemSettings';

/** The simulated phone with a voice that can be heard, and the things that its owner can do to it. */
export class Handset {
  readonly phone: SimulatedPhone;
  readonly voice: BrowserVoice;
  readonly foreground = createAtom<Foreground>('app');
  readonly landscape = createAtom(false);
  readonly inCall = createAtom(false);
  readonly audioRoute = createAtom<VoiceStatus['route']>('speaker');

  constructor(saved: SavedState | null) {
    // Fast-forward leaves the clock ahead of the real one, and stored trips must not lie in its future.
    const phone = (this.phone = new SimulatedPhone(Math.max(Date.now(), saved?.nowMs ?? 0), settleInBrowser));
    this.voice = new BrowserVoice(phone.voice);
    phone.language.set(saved?.language ?? (navigator.language.startsWith('sv') ? 'sv' : 'en'));
    phone.online.set(saved?.online ?? true);
    phone.permissions.change(saved?.permissions ?? {});

    phone.permissions.openedPages.subscribe(() => this.foreground.set('systemSettings'));
    this.foreground.subscribe((foreground) => phone.inFront.set(foreground === 'app'));
    this.inCall.subscribe((inCall) => phone.voice.setInCall(inCall));
    this.audioRoute.subscribe((route) => (phone.voice.state = { ...phone.voice.state, route }));
  }

  get device(): Device {
    return { ...this.phone, voice: this.voice };
  }

  get stateToSave(): Omit<SavedState, 'car'> {
    const { clock, language, online, permissions } = this.phone;
    return {
      nowMs: clock.nowMs(),
      language: language.get(),
      online: online.get(),
      permissions: permissions.state.get(),
    };
  }
}
