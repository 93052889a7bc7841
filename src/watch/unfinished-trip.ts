import { inBackground } from '../storage/database.ts';
import type { TripStore } from '../storage/trip-store.ts';
import type { TripSoFar } from './active-trip.ts';
import { AUTO_STOP_MS } from './thresholds.ts';

/**
 * Deals with trips that a dead process left open. The newest goes on if a parked car's watch would
 * still be running; the others end at their last sign of life.
 */
export async function recoverTrip(
  trips: TripStore,
  wallMs: number,
  canResume: boolean,
): Promise<TripSoFar | 'closed' | null> {
  const unfinished = await trips.unfinished();
  const [trip] = unfinished;
  if (!trip) return null;
  const resume = canResume && Math.abs(wallMs - trip.aliveAtMs) < AUTO_STOP_MS;
  for (const over of unfinished.slice(resume ? 1 : 0))
    inBackground(trips.save({ ...over, endedAtMs: over.aliveAtMs }));
  if (!resume) return 'closed';
  const [detail, mergedHazardIds] = await Promise.all([
    trips.detail(trip.id),
    trips.mergedHazardIds(trip.id),
  ]);
  return { trip, warnings: detail?.warnings ?? [], mergedHazardIds };
}
