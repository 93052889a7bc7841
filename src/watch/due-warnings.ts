import type { Sighting } from '../ahead/outlook.ts';
import { HAZARD_TYPES, type Hazard } from '../hazards/hazard.ts';
import { SECOND_MS } from '../units.ts';
import { isAboutIce } from './repeats.ts';
import * as limits from './thresholds.ts';

const isBridge = ({ hazard }: Sighting): boolean => hazard.evidence.kind === 'bridge';

function announceDistanceM({ type, geometry }: Hazard, speedMps: number): number {
  if (geometry.type === 'MultiPolygon') return 0;
  if (type === 'camera') return limits.CAMERA_ANNOUNCE_M;
  return speedMps > limits.FAST_ROAD_MPS ? limits.FAST_ANNOUNCE_M : limits.SLOW_ANNOUNCE_M;
}

/** The sightings that are close enough to announce, with what the car has driven since the fix taken off. */
export function dueSightings(news: Sighting[], speedMps: number | null, fixAgeMs: number): Sighting[] {
  if (speedMps === null || speedMps < limits.CREEPING_MPS || fixAgeMs > limits.FIX_LIFETIME_MS) return [];
  const drivenM = (speedMps * fixAgeMs) / SECOND_MS;
  const firmerIceIsComing = news.some((sighting) => isAboutIce(sighting.hazard) && !isBridge(sighting));
  return news.flatMap((sighting) => {
    const leftM = sighting.distanceM - drivenM;
    const passed = leftM < 0 && sighting.hazard.geometry.type === 'Point';
    const tooFar = leftM > announceDistanceM(sighting.hazard, speedMps);
    if (sighting.tentative || passed || tooFar || (firmerIceIsComing && isBridge(sighting))) return [];
    return [{ ...sighting, distanceM: Math.max(0, Math.round(leftM)) }];
  });
}

export const byUrgency = (a: Sighting, b: Sighting): number =>
  HAZARD_TYPES.indexOf(a.hazard.type) - HAZARD_TYPES.indexOf(b.hazard.type) || a.distanceM - b.distanceM;
