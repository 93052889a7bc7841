import { createActor } from 'xstate';
import type { StartMode } from '../storage/trip.ts';
import { ActiveTrip, type ActiveTripParts, type TripSoFar } from './active-trip.ts';
import type { Announcer } from './announcer.ts';
import type { DataHealth } from './data-health.ts';
import { DriveDetector } from './drive-detector.ts';
import { watchMachine, type MachineEvent, type MachineState } from './machine.ts';
import type { Motion } from './motion.ts';
import { permissionProblem } from './problems.ts';
import * as limits from './thresholds.ts';

interface LifecycleParts extends ActiveTripParts {
  announcer: Announcer;
}

/** Drives the state machine from taps, motion and deadlines, and opens and closes trips as it moves. */
export class Lifecycle {
  state: MachineState = 'off';
  activeTrip: ActiveTrip | null = null;
  private readonly actor = createActor(watchMachine).start();
  private readonly driveDetector = new DriveDetector();
  private readonly parts: LifecycleParts;
  private stoppedAtMs = -Infinity;

  constructor(parts: LifecycleParts) {
    this.parts = parts;
  }

  get canStart(): boolean {
    return permissionProblem(this.parts.device.permissions.state.get()) === null;
  }

  start(startMode: 'manual' | 'voice'): void {
    const { announcer } = this.parts;
    if (this.canStart && !this.activeTrip) this.beginTrip('start', this.newTrip(startMode), 'started');
    // A driver who asks by voice is not looking at the screen, so they always get an answer.
    else if (startMode === 'voice')
      announcer.tell(this.canStart ? 'started' : 'cannotStart', { onlyInCar: false });
  }

  resume(tripSoFar: TripSoFar): void {
    this.beginTrip('start', tripSoFar, 'resumed');
  }

  stop(): void {
    if (!this.activeTrip) return;
    this.stoppedAtMs = this.parts.time.steadyMs();
    this.endTrip('stop', 0);
  }

  take(motion: Motion, measuredAtMs: number, steadyMs: number): void {
    // A parked phone sleeps, so the fix that wakes it may be the first chance to see that it stood.
    if (this.state === 'heldAfterStop' && this.hasStoodSinceStop(measuredAtMs)) this.send('stoodStill');
    this.driveDetector.take(motion, measuredAtMs, this.parts.device.inFront.get());
    this.activeTrip?.take(motion, measuredAtMs, steadyMs);
  }

  /** Makes the one transition that is due, if any, so that every state passed through can be seen. */
  advance(data: DataHealth, steadyMs: number): boolean {
    const { activeTrip } = this;
    const event = activeTrip ? this.eventOnTrip(activeTrip, data) : this.eventBetweenTrips(steadyMs);
    if (event === 'driveDetected') {
      this.beginTrip(event, this.newTrip('auto'), 'started');
    } else if (event === 'stoodStill' && activeTrip) {
      this.endTrip(event, steadyMs - activeTrip.journey.movedAtMs);
      this.parts.announcer.tell('stopped', { onlyInCar: true });
    } else if (event) {
      this.send(event);
    }
    return event !== null;
  }

  private eventOnTrip({ journey }: ActiveTrip, data: DataHealth): MachineEvent | null {
    if (journey.parked) return 'stoodStill';
    const lacksData = data.condition === 'outOfDate' || data.condition === 'unavailable';
    const cutOff = this.parts.device.online.get() ? data.unreachable && !data.retrying : lacksData;
    if (this.state === 'watching') return cutOff ? 'wentOffline' : null;
    return cutOff || data.unreachable || data.condition === 'loading' ? null : 'cameOnline';
  }

  private eventBetweenTrips(steadyMs: number): MachineEvent | null {
    const { settings, device } = this.parts;
    const allowed =
      settings.get().autoStart && device.permissions.state.get().location === 'always' && this.canStart;
    if (this.state === 'off') return allowed ? 'autoStartAllowed' : null;
    if (!allowed) return 'autoStartWithdrawn';
    if (this.state === 'heldAfterStop') return this.hasStoodSinceStop(steadyMs) ? 'stoodStill' : null;
    const stirring = steadyMs - this.driveDetector.stirredAtMs < limits.SPEED_CHECK_MS;
    if (this.state === 'armed') return stirring ? 'stirred' : null;
    if (!stirring) return 'noDriveFound';
    return this.driveDetector.isDriving() ? 'driveDetected' : null;
  }

  private hasStoodSinceStop(steadyMs: number): boolean {
    return (
      steadyMs - Math.max(this.stoppedAtMs, this.driveDetector.stirredAtMs) >= limits.REARM_AFTER_STOP_MS
    );
  }

  private newTrip(startMode: StartMode): TripSoFar {
    const atMs = this.parts.time.wallMs();
    const trip = {
      id: this.parts.newUuid(),
      startedAtMs: atMs,
      endedAtMs: null,
      aliveAtMs: atMs,
      distanceKm: 0,
      startMode,
    };
    return { trip, warnings: [], mergedHazardIds: [] };
  }

  private beginTrip(event: MachineEvent, tripSoFar: TripSoFar, notice: 'started' | 'resumed'): void {
    this.send(event);
    this.activeTrip = new ActiveTrip(tripSoFar, this.parts);
    this.parts.roadData.wantRefresh();
    this.parts.announcer.tell(notice, { onlyInCar: tripSoFar.trip.startMode === 'auto' });
  }

  private endTrip(event: MachineEvent, parkedForMs: number): void {
    this.send(event);
    this.parts.announcer.fallSilent();
    this.activeTrip?.recorder.end(parkedForMs);
    this.activeTrip = null;
    this.parts.lastWarning.set(null);
  }

  private send(type: MachineEvent): void {
    this.actor.send({ type });
    this.state = this.actor.getSnapshot().value;
    if (type === 'stoodStill' || type === 'autoStartAllowed') this.driveDetector.forgetDrive();
  }
}
