import type { Clock } from './device.ts';

export interface Time {
  /** For what is stored, and for providers' validity times. */
  wallMs(): number;
  /** For deadlines. It never runs backwards, so setting the phone's clock back postpones nothing. */
  steadyMs(): number;
}

export function createTime(clock: Clock): Time {
  let lastWallMs = clock.nowMs();
  let steadyMs = 0;
  return {
    wallMs: () => clock.nowMs(),
    steadyMs() {
      const wallMs = clock.nowMs();
      steadyMs += Math.max(0, wallMs - lastWallMs);
      lastWallMs = wallMs;
      return steadyMs;
    },
  };
}

/** Returns a function that says yes at its first call, and then once for each interval. */
export function every(intervalMs: number, time: Time): () => boolean {
  let dueAtMs = -Infinity;
  return () => {
    if (time.steadyMs() < dueAtMs) return false;
    dueAtMs = time.steadyMs() + intervalMs;
    return true;
  };
}
