import type { Fix } from '../geo/fix.ts';
import { bearingDeg, distanceM } from '../geo/geometry.ts';
import { SECOND_MS } from '../units.ts';
import * as limits from './thresholds.ts';

/** A fix whose unknown speed and course have been derived, where earlier fixes allow it. */
export interface Motion extends Fix {
  usable: boolean;
  /** The latest fixes line up as travel does, and a drifting or jumping position does not. */
  progressing: boolean;
}

const speedBetweenMps = (from: Fix, to: Fix): number =>
  (distanceM(from.position, to.position) * SECOND_MS) / (to.atMs - from.atMs);

interface Leg {
  from: Fix;
  lengthM: number;
  speedMps: number;
}

function isProgress(legs: Leg[], fix: Fix): boolean {
  if (!legs[0] || legs.length < limits.MIN_PROGRESS_LEGS) return false;
  const pathM = legs.reduce((sumM, leg) => sumM + leg.lengthM, 0);
  const [fastestMps = 0, nextFastestMps = 0] = legs.map((leg) => leg.speedMps).sort((a, b) => b - a);
  return (
    distanceM(legs[0].from.position, fix.position) > pathM * limits.PROGRESS_STRAIGHTNESS &&
    fastestMps <= nextFastestMps * limits.JUMP_SPEED_RATIO
  );
}

function deriveSpeedMps(legs: Leg[], fix: Fix, progressing: boolean): number | null {
  const baseline = legs.findLast(({ from }) => fix.atMs - from.atMs >= limits.SPEED_BASELINE_MS) ?? legs[0];
  if (!baseline) return null;
  const speedMps = speedBetweenMps(baseline.from, fix);
  return progressing || speedMps < limits.CREEPING_MPS ? speedMps : null;
}

function deriveCourseDeg(legs: Leg[], { position }: Fix): number | null {
  const baseline = legs.findLast(
    ({ from }) => distanceM(from.position, position) >= limits.COURSE_BASELINE_M,
  );
  return baseline ? bearingDeg(baseline.from.position, position) : null;
}

export class MotionTracker {
  private legs: Leg[] = [];
  private lastUsable: Motion | null = null;
  private lastAtMs = -Infinity;

  /** Returns null for a fix that is repeated or has been overtaken. */
  take(fix: Fix, wallMs: number): Motion | null {
    if (fix.atMs <= this.lastAtMs) {
      const clockWentBack = Math.abs(wallMs - fix.atMs) < this.lastAtMs - wallMs;
      if (!clockWentBack) return null;
      this.legs = [];
      this.lastUsable = null;
    }
    this.lastAtMs = fix.atMs;
    if ((fix.accuracyM ?? 0) > limits.USABLE_ACCURACY_M) return { ...fix, usable: false, progressing: false };

    const { legs, lastUsable: from } = this;
    if (from)
      legs.push({
        from,
        lengthM: distanceM(from.position, fix.position),
        speedMps: speedBetweenMps(from, fix),
      });
    if (legs.length > limits.PROGRESS_LEGS) legs.shift();
    const progressing = isProgress(legs, fix);
    const speedMps = fix.speedMps ?? deriveSpeedMps(legs, fix, progressing);
    const moving = (speedMps ?? 0) >= limits.STANDING_MPS;
    const newCourseDeg = moving ? (fix.courseDeg ?? deriveCourseDeg(legs, fix)) : null;
    const courseDeg = newCourseDeg ?? from?.courseDeg ?? null;
    return (this.lastUsable = { ...fix, speedMps, courseDeg, usable: true, progressing });
  }
}
