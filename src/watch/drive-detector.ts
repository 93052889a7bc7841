import { distanceM } from '../geo/geometry.ts';
import type { Motion } from './motion.ts';
import * as limits from './thresholds.ts';

/** Tells from sparse, coarse fixes that the phone has moved, and from its speed that this is a drive. */
export class DriveDetector {
  /** When the phone last moved, on the steady clock. */
  stirredAtMs = -Infinity;
  private restingAt: Motion | null = null;
  private fastRun: { first: Motion; last: Motion } | null = null;

  take(motion: Motion, measuredAtMs: number, inFront: boolean): void {
    // iOS launches the app in the background only because the phone has moved.
    const wokenByMoving = !this.restingAt && !inFront;
    const fast = (motion.speedMps ?? 0) > limits.DRIVING_MPS;
    const restingAt = (this.restingAt ??= motion);
    const errorM = (restingAt.accuracyM ?? 0) + (motion.accuracyM ?? 0);
    if (fast || wokenByMoving || distanceM(restingAt.position, motion.position) - errorM > limits.STIRRED_M) {
      this.restingAt = motion;
      this.stirredAtMs = measuredAtMs;
    } else if (motion.usable && !restingAt.usable) {
      this.restingAt = motion;
    }

    const run = this.fastRun;
    if (fast) {
      const unbroken = run && Math.abs(motion.atMs - run.last.atMs) <= limits.AUTO_START_MAX_GAP_MS;
      this.fastRun = { first: unbroken ? run.first : motion, last: motion };
    } else if (motion.usable && motion.speedMps !== null) {
      this.fastRun = null;
    }
  }

  isDriving(): boolean {
    if (!this.fastRun) return false;
    const { first, last } = this.fastRun;
    return (
      last.atMs - first.atMs >= limits.AUTO_START_MS &&
      distanceM(first.position, last.position) > limits.DRIFT_M
    );
  }

  /** The trip that has just ended must not start the next one. */
  forgetDrive(): void {
    this.fastRun = null;
    this.stirredAtMs = -Infinity;
  }
}
