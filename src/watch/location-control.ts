import type { LocationFeed, LocationMode } from './device.ts';
import { LOCATION_RETRY_MS } from './thresholds.ts';

/** Brings the phone's location to the wanted mode, one call at a time, and tries again when refused. */
export class LocationControl {
  failed = false;
  /** Null at launch, when an earlier process may have left location running. */
  private asked: { mode: LocationMode; atMs: number } | null = null;
  private waiting = false;
  private readonly location: LocationFeed;
  private readonly wake: () => void;

  constructor(location: LocationFeed, wake: () => void) {
    this.location = location;
    this.wake = wake;
  }

  want(mode: LocationMode, steadyMs: number): void {
    if (this.waiting) return;
    if (this.asked?.mode === mode && !(this.failed && steadyMs - this.asked.atMs >= LOCATION_RETRY_MS))
      return;
    this.asked = { mode, atMs: steadyMs };
    this.waiting = true;
    const settle = (failed: boolean) => (): void => {
      this.failed = failed;
      this.waiting = false;
      this.wake();
    };
    this.location.setMode(mode).then(settle(false), settle(mode !== 'off'));
  }

  /** Updates that had run for a while are simply started again. Ending at once counts as a refusal. */
  noteLost(steadyMs: number): void {
    if (!this.asked || this.asked.mode === 'off') return;
    if (steadyMs - this.asked.atMs < LOCATION_RETRY_MS) this.failed = true;
    else this.askAgain();
    this.wake();
  }

  /** For when something has changed that the system may have ended or refused updates over. */
  askAgain(): void {
    this.asked = null;
  }
}
