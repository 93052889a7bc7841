import { at } from '../../support/scene.ts';

const PROMOTION_MS = 100;

/** `expo-location/next` on Android. */
export class AndroidGps {
  /** The options of the running foreground service. */
  service = null;
  savedOptions = null;
  watchers = new Set();

  constructor(phone) {
    this.phone = phone;
  }

  get rate() {
    const rates = [...this.watchers].map(({ profile, intervalS }) =>
      profile === 'automotiveNavigation' && intervalS === 1 ? 'full' : 'low',
    );
    return rates.join() || (this.service || this.savedOptions ? 'service without a watcher' : 'off');
  }

  processDied() {
    this.service = null;
    this.watchers.clear();
  }

  receive({ northM, atMs, speedMps, courseDeg }) {
    if (this.phone.appState !== 'active' && !this.service) return;
    const [longitude, latitude] = at(northM);
    for (const watcher of [...this.watchers]) {
      if (atMs - watcher.lastAtMs < watcher.intervalS * 1000) continue;
      watcher.lastAtMs = atMs;
      const fine = watcher.profile === 'automotiveNavigation';
      watcher.onPosition({
        coordinates: { latitude, longitude },
        timestamp: atMs,
        horizontalAccuracy: fine ? 5 : 65,
        speed: fine ? speedMps : null,
        heading: fine ? courseDeg : null,
      });
    }
  }

  exports = {
    LocationProfile: { DEFAULT: 'default', AUTOMOTIVE_NAVIGATION: 'automotiveNavigation' },
    Location: {
      ensureBackgroundSessionStarted: async (options) => {
        await new Promise((resolve) => this.phone.after(PROMOTION_MS, resolve));
        this.savedOptions = options;
        if (!this.service && this.phone.appState !== 'active')
          throw new Error('ERR_BACKGROUND_SESSION_REQUIRES_FOREGROUND');
        this.service = options;
      },
      stopBackgroundSession: async () => {
        this.service = this.savedOptions = null;
      },
      getBackgroundSessionStatus: () => ({ unthrottled: this.service !== null }),
      watchPosition: ({ profile, onPosition }) => {
        const watcher = { profile, onPosition, intervalS: profile === 'default' ? 5 : 1, lastAtMs: 0 };
        let stagedS = watcher.intervalS;
        this.watchers.add(watcher);
        return {
          withInterval(intervalS) {
            stagedS = intervalS;
            return this;
          },
          restart: () => Boolean((watcher.intervalS = stagedS)),
          status: () => ({ isSubscribed: this.watchers.has(watcher) }),
          dispose: () => this.watchers.delete(watcher),
        };
      },
    },
  };
}
