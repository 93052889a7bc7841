import { distanceM, type LonLat } from '../geo/geometry.ts';
import type { Motion } from './motion.ts';
import * as limits from './thresholds.ts';

/** How far the car has come on a trip, and whether it has parked or lost GPS. Times are on the steady clock. */
export class Journey {
  distanceM: number;
  movedAtMs: number;
  parked = false;
  gpsLost = false;
  private readonly startedAtMs: number;
  private judgedAtMs: number;
  private wokeAtMs = -Infinity;
  private usableFixAtMs: number | null = null;
  private lastSeenDriving = false;
  private countedTo: LonLat | null = null;
  private roughlyAwayM = 0;

  constructor(startedAtMs: number, distanceSoFarM: number) {
    this.startedAtMs = this.movedAtMs = this.judgedAtMs = startedAtMs;
    this.distanceM = distanceSoFarM;
  }

  take(motion: Motion, measuredAtMs: number, nowMs: number): void {
    const awayM = distanceM(this.countedTo ?? motion.position, motion.position);
    if (!motion.usable) return this.takeRough(awayM - (motion.accuracyM ?? 0), measuredAtMs);

    const { speedMps, progressing, position } = motion;
    this.countedTo ??= position;
    if (nowMs - measuredAtMs <= limits.FIX_LIFETIME_MS) this.usableFixAtMs = measuredAtMs;
    if (speedMps === null) return;
    this.lastSeenDriving = speedMps > limits.TUNNEL_MPS;
    if (speedMps < (progressing ? limits.STANDING_MPS : limits.CREEPING_MPS) || awayM < limits.DRIFT_M)
      return;
    this.countedTo = position;
    this.roughlyAwayM = 0;
    this.distanceM += awayM;
    this.movedAtMs = Math.max(this.movedAtMs, measuredAtMs);
  }

  judge(nowMs: number): void {
    if (nowMs - this.judgedAtMs > limits.WAKE_GAP_MS) this.wokeAtMs = nowMs;
    this.judgedAtMs = nowMs;
    if (nowMs - this.wokeAtMs < limits.WAKE_GRACE_MS) return;

    const blindMs = nowMs - (this.usableFixAtMs ?? this.startedAtMs);
    const droveBlind = this.lastSeenDriving && blindMs >= limits.GPS_LOST_MS;
    this.gpsLost = droveBlind || (this.usableFixAtMs === null && blindMs >= limits.FIRST_FIX_MS);
    this.parked = nowMs - this.movedAtMs >= (droveBlind ? limits.TUNNEL_STOP_MS : limits.AUTO_STOP_MS);
  }

  /** Rough fixes never show that a car has parked, and show that it drives only by getting ever further away. */
  private takeRough(surelyAwayM: number, measuredAtMs: number): void {
    if (surelyAwayM < this.roughlyAwayM + limits.ROUGH_PROGRESS_M) return;
    this.roughlyAwayM = surelyAwayM;
    this.lastSeenDriving = true;
    this.movedAtMs = Math.max(this.movedAtMs, measuredAtMs);
  }
}
