import type { Fix } from '../geo/fix.ts';
import { boxAround } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { RoadPack } from '../roads/road-pack.ts';
import { sightInCone } from './cone.ts';
import { indexHazards } from './hazard-index.ts';
import { isInside, isWithin } from './outline.ts';
import type { Lookout, Sighting } from './outlook.ts';
import { REACH_M } from './thresholds.ts';

function sight(hazard: Hazard, { position, courseDeg }: Fix): Sighting | null {
  if (hazard.geometry.type === 'MultiPolygon')
    return isInside(hazard.geometry, position) ? { hazard, distanceM: 0, meetsAt: position } : null;
  return courseDeg === null ? null : sightInCone(hazard, { position, courseDeg });
}

export const createLookout: (roads: RoadPack | null) => Lookout = () => {
  let hazardsIn = indexHazards([]);
  return {
    update(hazards) {
      hazardsIn = indexHazards(hazards);
    },
    look: (fix) => ({
      sightings: hazardsIn(boxAround(fix.position, REACH_M))
        .flatMap((hazard) => sight(hazard, fix) ?? [])
        .sort((a, b) => a.distanceM - b.distanceM),
      roadNumbers: [],
      roadAhead: () => [],
    }),
    near: (position, radiusM) =>
      hazardsIn(boxAround(position, radiusM)).filter(({ geometry }) => isWithin(geometry, position, radiusM)),
    reset() {},
  };
};
