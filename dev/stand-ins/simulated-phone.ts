import { createAtom } from '@xstate/store';
import type { Fix } from '../../src/geo/fix.ts';
import type { Language } from '../../src/i18n/language.ts';
import type {
  Banner,
  Device,
  LocationFeed,
  LocationMode,
  Permissions,
  PermissionState,
} from '../../src/watch/device.ts';
import { SimulatedClock, type Settle } from './simulated-clock.ts';
import { SimulatedVoice } from './simulated-voice.ts';

class SimulatedPermissions implements Permissions {
  readonly state = createAtom<PermissionState>({
    location: 'undetermined',
    precise: true,
    locationServicesOn: true,
    notifications: 'undetermined',
  });
  /** How the user answers the system's dialogs. */
  userAgrees = true;
  readonly openedPages = createAtom<string[]>([]);

  change(changes: Partial<PermissionState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }

  request(permission: 'whileUsing' | 'always' | 'notifications'): Promise<void> {
    const { location, notifications } = this.state.get();
    // As on a phone, a permission that has been refused is not asked for again.
    if (permission === 'notifications' && notifications === 'undetermined') {
      this.change({ notifications: this.userAgrees ? 'granted' : 'denied' });
    } else if (permission === 'whileUsing' && location === 'undetermined') {
      this.change({ location: this.userAgrees ? 'whileUsing' : 'denied' });
    } else if (permission === 'always' && location === 'whileUsing' && this.userAgrees) {
      this.change({ location: 'always' });
    }
    return Promise.resolve();
  }

  openSystemSettings(page: string): Promise<void> {
    this.openedPages.set((pages) => [...pages, page]);
    return Promise.resolve();
  }
}

class SimulatedLocation implements LocationFeed {
  mode: LocationMode = 'off';
  readonly modeHistory: LocationMode[] = [];
  /** Makes the system refuse to start location updates. */
  refusing = false;
  private readonly listeners: ((fixes: Fix[]) => void)[] = [];
  private readonly lostListeners: (() => void)[] = [];

  setMode(mode: LocationMode): Promise<void> {
    if (this.refusing && mode !== 'off') return Promise.reject(new Error('Location updates were refused.'));
    this.modeHistory.push((this.mode = mode));
    return Promise.resolve();
  }

  onFixes(listener: (fixes: Fix[]) => void): void {
    this.listeners.push(listener);
  }

  onLost(listener: () => void): void {
    this.lostListeners.push(listener);
  }

  /** The system ends the updates. */
  lose(): void {
    this.mode = 'off';
    for (const listener of this.lostListeners) listener();
  }

  deliver(fixes: Fix[]): void {
    if (this.mode !== 'off') for (const listener of this.listeners) listener(fixes);
  }
}

class SimulatedBanner implements Banner {
  readonly showing = createAtom<{ id: string; text: string }[]>([]);
  readonly note = createAtom<string | null>(null);

  show(id: string, text: string): Promise<void> {
    this.showing.set((banners) => [...banners, { id, text }]);
    return Promise.resolve();
  }

  dismiss(id: string): Promise<void> {
    this.showing.set((banners) => banners.filter((banner) => banner.id !== id));
    return Promise.resolve();
  }

  leaveNote(text: string): Promise<void> {
    this.note.set(text);
    return Promise.resolve();
  }

  clearNote(): Promise<void> {
    this.note.set(null);
    return Promise.resolve();
  }
}

/** The phone that the simulator, replay and the tests share. It begins as after a fresh install. */
export class SimulatedPhone implements Device {
  readonly clock: SimulatedClock;
  readonly voice: SimulatedVoice;
  readonly location = new SimulatedLocation();
  readonly banner = new SimulatedBanner();
  readonly permissions = new SimulatedPermissions();
  readonly online = createAtom(true);
  readonly inFront = createAtom(true);
  readonly language = createAtom<Language>('en');

  constructor(startMs: number, settle: Settle) {
    this.clock = new SimulatedClock(startMs, settle);
    this.voice = new SimulatedVoice(this.clock);
  }

  /** Lets time pass until the fix was measured, and delivers it if the app may have it. */
  travelTo(fix: Fix): Promise<void> {
    return this.clock.advanceTo(fix.atMs, () => {
      const { location, precise, locationServicesOn } = this.permissions.state.get();
      if (!locationServicesOn || (location !== 'whileUsing' && location !== 'always')) return;
      this.location.deliver([precise ? fix : { ...fix, speedMps: null, courseDeg: null, accuracyM: 3000 }]);
    });
  }
}
