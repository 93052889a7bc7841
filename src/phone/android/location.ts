import { Location, LocationProfile, type Position, type PositionWatchHandle } from 'expo-location/next';
import type { Fix } from '../../geo/fix.ts';
import type { Clock, LocationFeed, LocationMode } from '../../watch/device.ts';
import { language } from '../app-state.ts';
import { LocationEvents } from '../location-events.ts';
import { phoneTexts } from '../texts.ts';
import { ARMED_INTERVAL_S, DRIVING_INTERVAL_S } from '../thresholds.ts';

interface Plan {
  /** What the standing notification says. Null needs no service. */
  shownAs: 'armed' | 'watching' | null;
  rate: { profile: LocationProfile; intervalS: number } | null;
}

const FULL_RATE = { profile: LocationProfile.AUTOMOTIVE_NAVIGATION, intervalS: DRIVING_INTERVAL_S };
// The low-power profile would hold fixes back for five minutes.
const LOW_RATE = { profile: LocationProfile.DEFAULT, intervalS: ARMED_INTERVAL_S };

const PLANS: Record<LocationMode, Plan> = {
  off: { shownAs: null, rate: null },
  glance: { shownAs: null, rate: FULL_RATE },
  // The service can start only while the app is in front, so Armed must already hold it.
  armed: { shownAs: 'armed', rate: LOW_RATE },
  checkingSpeed: { shownAs: 'armed', rate: FULL_RATE },
  watching: { shownAs: 'watching', rate: FULL_RATE },
};

const toFix = ({ timestamp, coordinates, speed, heading, horizontalAccuracy }: Position): Fix => ({
  atMs: timestamp,
  position: [coordinates.longitude, coordinates.latitude],
  speedMps: speed,
  courseDeg: heading,
  accuracyM: horizontalAccuracy,
});

async function holdService(shownAs: 'armed' | 'watching'): Promise<void> {
  const { title, body } = phoneTexts[language.get()][shownAs];
  try {
    await Location.ensureBackgroundSessionStarted({ notificationTitle: title, notificationBody: body });
  } catch (error) {
    // The options are saved even so, and would bring the service back at the next opening.
    await Location.stopBackgroundSession();
    throw error;
  }
}

/** Direct callbacks under a foreground service. The task API sends each fix through jobs that Android delays. */
export class AndroidLocation extends LocationEvents implements LocationFeed {
  private watcher: PositionWatchHandle | null = null;
  private expectsService = false;

  constructor(clock: Clock) {
    super();
    // The service dies without an event.
    clock.onTick(() => {
      if (!this.expectsService) return;
      if (Location.getBackgroundSessionStatus().unthrottled && this.watcher?.status().isSubscribed) return;
      this.expectsService = false;
      this.reportLoss();
    });
  }

  async setMode(mode: LocationMode): Promise<void> {
    const { shownAs, rate } = PLANS[mode];
    this.expectsService = false;
    this.watcher?.dispose();
    this.watcher = null;
    await (shownAs ? holdService(shownAs) : Location.stopBackgroundSession());
    if (!rate) return;
    this.watcher = Location.watchPosition({
      profile: rate.profile,
      onPosition: (position) => this.deliver([toFix(position)]),
      onError: () => this.reportLoss(),
    });
    if (!this.watcher.withInterval(rate.intervalS).restart())
      throw new Error('Location updates were refused.');
    this.expectsService = shownAs !== null;
  }
}
