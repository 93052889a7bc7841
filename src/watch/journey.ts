import { distanceM, type LonLat } from '../geo/geometry.ts';
import type { Motion } from './motion.ts';
import * as limits from './thresholds.ts';

/** How far the car has come on a trip, and whether it has parked or lost GPS. Times are on the steady clock. */
export class Journey {
  distanceM: number;
  movedAtMs: number;
  private readonly startedAtMs: number;
  private usableFixAtMs: number | null = null;
  private lastSeenFast = false;
  private countedTo: LonLat | null = null;

  constructor(startedAtMs: number, distanceSoFarM: number) {
    this.startedAtMs = this.movedAtMs = startedAtMs;
    this.distanceM = distanceSoFarM;
  }

  take(motion: Motion, measuredAtMs: number, nowMs: number): void {
    const speedMps = motion.speedMps ?? 0;
    const fast = speedMps > limits.TUNNEL_MPS;
    // In a tunnel, phones go on reporting rough positions with no speed. Those do not mean "parked".
    if (fast || (motion.usable && motion.speedMps !== null)) this.lastSeenFast = fast;
    if (!motion.usable) return;
    if (nowMs - measuredAtMs <= limits.FIX_LIFETIME_MS) this.usableFixAtMs = measuredAtMs;

    const legM = distanceM((this.countedTo ??= motion.position), motion.position);
    const moving = speedMps >= (motion.progressing ? limits.STANDING_MPS : limits.CREEPING_MPS);
    if (!moving || legM < limits.DRIFT_M) return;
    this.countedTo = motion.position;
    this.distanceM += legM;
    this.movedAtMs = Math.max(this.movedAtMs, measuredAtMs);
  }

  hasParked(nowMs: number): boolean {
    const inTunnel = this.lastSeenFast && nowMs - (this.usableFixAtMs ?? -Infinity) > limits.GPS_LOST_MS;
    return nowMs - this.movedAtMs >= (inTunnel ? limits.TUNNEL_STOP_MS : limits.AUTO_STOP_MS);
  }

  hasLostGps(nowMs: number): boolean {
    if (this.usableFixAtMs === null) return nowMs - this.startedAtMs >= limits.FIRST_FIX_MS;
    const droveBlind = this.lastSeenFast || this.movedAtMs > this.usableFixAtMs + limits.FIX_LIFETIME_MS;
    return droveBlind && nowMs - this.usableFixAtMs >= limits.GPS_LOST_MS;
  }
}
