import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '../../geo/fix.ts';
import type { LocationFeed, LocationMode } from '../../watch/device.ts';
import { LocationEvents } from '../location-events.ts';
import { ARMED_FILTER_M } from '../thresholds.ts';

/** The system stores this name, and wakes later versions of the app with it. */
const TASK = 'watch-location';
/** Core Location's `kCLErrorDenied`. Its other errors pass by themselves. */
const ACCESS_DENIED = 1;

const LOW_RATE: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: ARMED_FILTER_M,
  pausesUpdatesAutomatically: false,
};

// With a distance filter, iOS would suspend the app at a red light.
const FULL_RATE: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const unlessNegative = (value: number | null): number | null => (value !== null && value >= 0 ? value : null);

function toFixes({ coords, timestamp }: Location.LocationObject): Fix[] {
  // A negative accuracy means that the position itself is invalid.
  if ((coords.accuracy ?? 0) < 0) return [];
  return [
    {
      atMs: Math.round(timestamp),
      position: [coords.longitude, coords.latitude],
      speedMps: unlessNegative(coords.speed),
      courseDeg: unlessNegative(coords.heading),
      accuracyM: coords.accuracy,
    },
  ];
}

/** One background task, whose options change with the mode. It outlives the process. */
export class IosLocation extends LocationEvents implements LocationFeed {
  private glance: Location.LocationSubscription | null = null;

  /** Must run while the bundle loads: an event for a task that is not yet defined unregisters it. */
  constructor() {
    super();
    defineTask<{ locations?: Location.LocationObject[] }>(TASK, ({ data, error }) => {
      if (!error) this.deliver((data.locations ?? []).flatMap(toFixes));
      else if (error.code === ACCESS_DENIED) this.reportLoss();
      return Promise.resolve();
    });
  }

  async setMode(mode: LocationMode): Promise<void> {
    this.glance?.remove();
    this.glance = null;
    if (mode !== 'off' && mode !== 'glance') {
      // Never stopped first: updates that end in the background may not be allowed to begin again.
      return Location.startLocationUpdatesAsync(TASK, mode === 'armed' ? LOW_RATE : FULL_RATE);
    }
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    if (mode === 'glance') {
      this.glance = await Location.watchPositionAsync({ accuracy: Location.Accuracy.Balanced }, (location) =>
        this.deliver(toFixes(location)),
      );
    }
  }
}
