import type { Readable } from '@xstate/store';
import type { Lookout } from '../ahead/outlook.ts';
import type { LonLat } from '../geo/geometry.ts';
import type { RoadData } from './road-data.ts';
import { wantsType, type Settings } from './settings.ts';
import { NEARBY_INTERVAL_MS, NEARBY_RADIUS_M } from './thresholds.ts';
import { every, type Time } from './time.ts';
import type { WatchStatus } from './watch.ts';

interface Parts {
  lookout: Lookout;
  roadData: RoadData;
  settings: Readable<Settings>;
  time: Time;
}

type Nearby = WatchStatus['nearby'];

/** Counts the hazards around a position for Home: again when data or settings change, and otherwise seldom. */
export function createNearbyCounter({
  lookout,
  roadData,
  settings,
  time,
}: Parts): (position: LonLat | null) => Nearby {
  const recountIsDue = every(NEARBY_INTERVAL_MS, time);
  let last: { nearby: Nearby; revision: number; settings: Settings } | null = null;
  return (position) => {
    if (!position) return (last = null);
    if (recountIsDue() || last?.revision !== roadData.revision || last.settings !== settings.get()) {
      const wallMs = time.wallMs();
      const active = lookout
        .near(position, NEARBY_RADIUS_M)
        .filter((hazard) => wantsType(settings.get(), hazard.type) && roadData.isActive(hazard, wallMs));
      const cameras = active.filter(({ type }) => type === 'camera').length;
      last = {
        nearby: { hazards: active.length - cameras, cameras },
        revision: roadData.revision,
        settings: settings.get(),
      };
    }
    return last.nearby;
  };
}
