import type { Hazard } from './hazard.ts';
import { UNCONFIRMED_LIFETIME_MS } from './thresholds.ts';

/** Whether a hazard holds now, given when a refresh last confirmed it. */
export function isActive(hazard: Hazard, confirmedAtMs: number, nowMs: number): boolean {
  if (hazard.validFromMs !== null && nowMs < hazard.validFromMs) return false;
  if (hazard.validToMs !== null) return nowMs < hazard.validToMs;
  return hazard.type === 'camera' || nowMs < confirmedAtMs + UNCONFIRMED_LIFETIME_MS;
}
