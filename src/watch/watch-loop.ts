import { createAtom, type Readable } from '@xstate/store';
import { dequal } from 'dequal/lite';
import type { Fix } from '../geo/fix.ts';
import type { StorageFault } from '../storage/database.ts';
import type { SpokenWarning } from '../storage/trip.ts';
import { MINUTE_MS } from '../units.ts';
import type { ActiveTripParts } from './active-trip.ts';
import { Announcer } from './announcer.ts';
import { dataHealth, healthWithoutPosition, type DataHealth } from './data-health.ts';
import type { LocationMode, SpeechOutcome } from './device.ts';
import { Lifecycle } from './lifecycle.ts';
import { LocationControl } from './location-control.ts';
import { STATES } from './machine.ts';
import { MotionTracker } from './motion.ts';
import { createNearbyCounter } from './nearby-counter.ts';
import { listProblems } from './problems.ts';
import { RoadData, type RoadDataParts } from './road-data.ts';
import * as limits from './thresholds.ts';
import { createTime, type Time } from './time.ts';
import { recoverTrip } from './unfinished-trip.ts';
import type { RoadView, Watch, WatchStatus } from './watch.ts';
import { moveWhereabouts, type Whereabouts } from './whereabouts.ts';

export interface WatchParts extends Omit<
  ActiveTripParts & RoadDataParts,
  'time' | 'wake' | 'roadData' | 'lastWarning'
> {
  roadMapDamaged: boolean;
  storageFault: Readable<StorageFault | null>;
}

const isSameView = (a: RoadView | null, b: RoadView | null): boolean =>
  a?.car === b?.car && a?.sightings.length === b?.sightings.length;

/** Joins the watch's parts. Every fix, tick, tap and reply ends in `step`, which does whatever is due. */
class WatchLoop implements Watch {
  readonly status;
  readonly road = createAtom<RoadView | null>(null, { compare: isSameView });
  readonly lastWarning = createAtom<SpokenWarning | null>(null);
  readonly speaking;
  readonly feeds;
  private readonly parts: WatchParts;
  private readonly time: Time;
  private readonly roadData: RoadData;
  private readonly announcer: Announcer;
  private readonly lifecycle: Lifecycle;
  private readonly location: LocationControl;
  private readonly countNearby: ReturnType<typeof createNearbyCounter>;
  private readonly motion = new MotionTracker();
  private whereabouts: Whereabouts | null = null;
  private locatedAtMs = -Infinity;
  private locationMode: LocationMode = 'off';
  private glanceUntilMs = -Infinity;
  private tripInterrupted = false;
  private stepsOwed = 0;

  constructor(given: WatchParts) {
    this.parts = given;
    this.time = createTime(given.device.clock);
    const parts = { ...given, time: this.time, wake: this.step, lastWarning: this.lastWarning };
    const roadData = (this.roadData = new RoadData(parts));
    const announcer = (this.announcer = new Announcer(parts));
    this.lifecycle = new Lifecycle({ ...parts, roadData, announcer });
    this.location = new LocationControl(given.device.location, this.step);
    this.countNearby = createNearbyCounter({ ...parts, roadData });
    this.speaking = announcer.speaking;
    this.feeds = roadData.feeds;
    this.status = createAtom(this.readStatus(this.readDataHealth(0)), { compare: dequal });
  }

  async launch(): Promise<void> {
    const { device, settings, storageFault, trips } = this.parts;
    await this.roadData.loadCache();
    // Trips that cannot be read must not keep the watch from starting.
    const recovered = await recoverTrip(trips, this.time.wallMs(), this.lifecycle.canStart).catch(() => null);
    if (recovered === 'closed') this.tripInterrupted = true;
    else if (recovered) this.lifecycle.resume(recovered);

    const whenChanged = <T>(value: Readable<T>, react?: (now: T) => void): void =>
      void value.subscribe((now) => {
        react?.(now);
        this.step();
      });
    whenChanged(settings);
    whenChanged(storageFault);
    whenChanged(device.language);
    whenChanged(device.permissions.state, () => this.location.askAgain());
    whenChanged(device.online, (online) => online && this.roadData.networkReturned());
    whenChanged(device.inFront, (inFront) => {
      if (!inFront) return;
      this.announcer.voiceHealth.check();
      // Android lets location start only while the app is in front.
      if (this.location.failed) this.location.askAgain();
    });
    device.clock.onTick(this.step);
    device.location.onLost(() => this.location.noteLost(this.time.steadyMs()));
    // Arming comes first, since the fixes that woke the app are handed over on subscribing.
    this.step();
    device.location.onFixes((fixes) => this.takeFixes(fixes));
  }

  readonly start = (mode: 'manual' | 'voice'): void => {
    this.lifecycle.start(mode);
    if (this.location.failed) this.location.askAgain();
    this.step();
  };

  readonly stop = (): void => {
    this.lifecycle.stop();
    this.step();
  };

  readonly refresh = (): void => {
    if (this.lifecycle.state === 'off' && this.lifecycle.canStart) {
      this.whereabouts = null;
      this.glanceUntilMs = this.time.steadyMs() + limits.FIRST_FIX_MS;
    }
    this.roadData.wantRefresh();
    this.step();
  };

  readonly testVoice = (): Promise<SpeechOutcome> => {
    const outcome = this.announcer.testVoice();
    this.step();
    return outcome;
  };

  private takeFixes(fixes: Fix[]): void {
    const wallMs = this.time.wallMs();
    const steadyMs = this.time.steadyMs();
    for (const fix of fixes) {
      const motion = this.motion.take(fix, wallMs);
      if (!motion) continue;
      this.locatedAtMs = steadyMs - Math.max(0, wallMs - fix.atMs);
      this.whereabouts = moveWhereabouts(this.whereabouts, fix.position);
      this.lifecycle.take(motion, this.locatedAtMs, steadyMs);
    }
    this.step();
  }

  /** A call from inside a step, by a subscriber or a part, runs after it. */
  private readonly step = (): void => {
    if ((this.stepsOwed += 1) > 1) return;
    try {
      for (; this.stepsOwed > 0; this.stepsOwed -= 1) this.doWhatIsDue(this.time.steadyMs());
    } finally {
      this.stepsOwed = 0;
    }
  };

  private doWhatIsDue(steadyMs: number): void {
    const { lifecycle, announcer, roadData } = this;
    const { device } = this.parts;
    // With location off, the phone may be anywhere by now.
    if (this.locationMode === 'off' && steadyMs - this.locatedAtMs > limits.WATCHING_REFRESH_MS)
      this.whereabouts = null;
    lifecycle.activeTrip?.journey.judge(steadyMs);
    this.fetchWhatIsDue(steadyMs);
    const data = this.readDataHealth(steadyMs);
    const status = this.readStatus(data);
    this.status.set(status);
    if (lifecycle.advance(data, steadyMs)) return this.step();

    const { activeTrip } = lifecycle;
    const view = activeTrip?.view(steadyMs) ?? null;
    if (activeTrip) this.tripInterrupted = false;
    this.steerLocation(steadyMs);
    announcer.step(
      steadyMs,
      activeTrip && {
        warnings: () => activeTrip.takeDueWarnings(view, steadyMs),
        notices: () => activeTrip.dueNotices(status, view),
      },
    );
    this.steerLocation(steadyMs);
    activeTrip?.recorder.showSignOfLife();
    this.road.set(view);
    const resting = this.locationMode === 'off' || this.locationMode === 'armed';
    device.clock.setTicking(!resting || device.inFront.get() || announcer.needsTicks || roadData.fetching);
  }

  private fetchWhatIsDue(steadyMs: number): void {
    const { lifecycle, roadData, whereabouts } = this;
    roadData.giveUpSlowRequests(steadyMs);
    if (!whereabouts || (lifecycle.state === 'off' && steadyMs >= this.glanceUntilMs)) return;
    this.glanceUntilMs = -Infinity;
    const intervalMs = lifecycle.activeTrip ? limits.WATCHING_REFRESH_MS : limits.ARMED_REFRESH_MS;
    roadData.refreshWhatIsDue(whereabouts.position, intervalMs, steadyMs);
  }

  private steerLocation(steadyMs: number): void {
    const needed = STATES[this.lifecycle.state].location;
    if (needed !== 'off') this.locationMode = needed;
    else if (steadyMs < this.glanceUntilMs) this.locationMode = 'glance';
    // Location keeps a locked phone running, so it stays on until the last phrase has been said.
    else if (!this.announcer.hasMoreToSay) this.locationMode = 'off';
    this.location.want(this.locationMode, steadyMs);
  }

  private readDataHealth(steadyMs: number): DataHealth {
    const { serving } = this.roadData;
    if (this.whereabouts) return dataHealth(serving, this.whereabouts, steadyMs);
    return healthWithoutPosition(
      serving,
      this.lifecycle.state !== 'off' || steadyMs < this.glanceUntilMs,
      steadyMs,
    );
  }

  private readStatus(data: DataHealth): WatchStatus {
    const { device, roadMapDamaged, storageFault } = this.parts;
    const { state, activeTrip, canStart } = this.lifecycle;
    const { voiceHealth } = this.announcer;
    const gpsLost = activeTrip?.journey.gpsLost ?? false;
    // Nobody reads the count on a locked phone.
    const nearby = this.countNearby(device.inFront.get() ? (this.whereabouts?.position ?? null) : null);
    const seesAll =
      canStart && !gpsLost && !this.location.failed && !data.refused && !data.retired && !data.incomplete;
    return {
      state: STATES[state].shownAs,
      trip: activeTrip && { id: activeTrip.trip.id, startMode: activeTrip.trip.startMode },
      canStart,
      data: data.condition,
      dataAgeMin: data.ageMs === null ? null : Math.floor(data.ageMs / MINUTE_MS),
      nearby,
      quiet: seesAll && data.condition === 'fresh' && nearby?.hazards === 0,
      problems: listProblems({
        permissions: device.permissions.state.get(),
        locationFailed: this.location.failed,
        gpsLost,
        inaudible: voiceHealth.inaudible,
        voiceFallback: voiceHealth.language !== device.language.get(),
        data,
        roadMapDamaged,
        storageFault: storageFault.get(),
        tripInterrupted: this.tripInterrupted && !activeTrip,
      }),
    };
  }
}

/** Loads the cache, deals with a trip that a dead process left open, and arms the watch if it may. */
export async function launchWatch(parts: WatchParts): Promise<Watch> {
  const watch = new WatchLoop(parts);
  await watch.launch();
  return watch;
}
