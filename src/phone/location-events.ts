import type { Fix } from '../geo/fix.ts';
import { MAX_EARLY_FIXES } from './thresholds.ts';

/** The listening half of a location feed. */
export class LocationEvents {
  /** The fix that woke the app arrives before the watch has opened its database. */
  private early: Fix[] = [];
  private readonly fixListeners: ((fixes: Fix[]) => void)[] = [];
  private readonly lossListeners: (() => void)[] = [];

  onFixes(listener: (fixes: Fix[]) => void): void {
    this.fixListeners.push(listener);
    this.deliver(this.early.splice(0));
  }

  onLost(listener: () => void): void {
    this.lossListeners.push(listener);
  }

  protected deliver(fixes: Fix[]): void {
    if (fixes.length === 0) return;
    fixes.sort((a, b) => a.atMs - b.atMs);
    if (this.fixListeners.length === 0) this.early = [...this.early, ...fixes].slice(-MAX_EARLY_FIXES);
    for (const listener of this.fixListeners) listener(fixes);
  }

  protected reportLoss(): void {
    for (const listener of this.lossListeners) listener();
  }
}
