import type { Fix } from '../geo/fix.ts';
import { distanceM, type LonLat } from '../geo/geometry.ts';
import * as limits from './thresholds.ts';

/** The way from one fix to the next, and how far it can be trusted. */
export interface Stride {
  /** Infinite for the first fix. */
  lengthM: number;
  /** How much it proves, from 0 for a car that stands to 1. */
  weight: number;
  /** How far the fix may be from the mapped line. */
  errorM: number;
  /** How much that error may have changed since the fix before. */
  driftM: number;
  courseErrorDeg: number;
}

/** How far the middle one of three fixes is from where steady driving would have put it. */
function unevennessM(first: Fix, middle: Fix, last: Fix): number {
  if (first.atMs >= middle.atMs || middle.atMs >= last.atMs) return 0;
  const share = (middle.atMs - first.atMs) / (last.atMs - first.atMs);
  const steady: LonLat = [
    first.position[0] * (1 - share) + last.position[0] * share,
    first.position[1] * (1 - share) + last.position[1] * share,
  ];
  return Math.min(distanceM(steady, middle.position), limits.MATCH_RADIUS_M);
}

/** A phone's stated accuracy says nothing of how much its fixes jitter, so that is measured. */
export function createStrideMeter(): (fix: Fix) => Stride {
  let beforeLast: Fix | null = null;
  let last: Fix | null = null;
  let jitterM = limits.DRIFT_M;
  return (fix) => {
    const lengthM = last ? distanceM(last.position, fix.position) : Infinity;
    if (beforeLast && last) jitterM += (unevennessM(beforeLast, last, fix) - jitterM) / limits.JITTER_FIXES;
    beforeLast = last;
    last = fix;
    return {
      lengthM,
      weight: Math.min(1, lengthM / limits.FULL_EVIDENCE_M),
      errorM: Math.hypot(limits.MAP_ERROR_M, fix.accuracyM ?? limits.USUAL_ACCURACY_M),
      driftM: Math.hypot(limits.DRIFT_M, jitterM),
      courseErrorDeg: Math.hypot(limits.COURSE_ERROR_DEG, (Math.atan2(jitterM, lengthM) * 180) / Math.PI),
    };
  };
}
