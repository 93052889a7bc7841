import { uniqBy } from 'es-toolkit';
import type { Fix } from '../geo/fix.ts';
import { boxAround } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { RoadPack } from '../roads/road-pack.ts';
import { sightInCone } from './cone.ts';
import { isInside, isWithin } from './outline.ts';
import type { Lookout, Outlook, Sighting } from './outlook.ts';
import { createReports } from './reports.ts';
import { RoadSight } from './road-sight.ts';
import { REACH_M } from './thresholds.ts';

function sightWithoutMap(hazard: Hazard, { position, courseDeg }: Fix): Sighting | null {
  if (hazard.geometry.type === 'MultiPolygon')
    return isInside(hazard.geometry, position) ? { hazard, distanceM: 0, meetsAt: position } : null;
  return courseDeg === null ? null : sightInCone(hazard, { position, courseDeg });
}

export function createLookout(roads: RoadPack | null): Lookout {
  const reports = createReports();
  const roadSight = roads && new RoadSight(roads, reports);

  function bestOutlook(fix: Fix, sightings: Sighting[]): Outlook {
    try {
      if (roadSight) return roadSight.look(fix, sightings);
    } catch {
      // A fault in the map or its code must not mean silence: the cone stands in for this fix.
      roadSight?.reset();
    }
    return { sightings, roadNumbers: [], roadAhead: () => [] };
  }

  return {
    update(hazards, stations) {
      reports.hazards.replace(hazards);
      reports.stations.replace(stations);
      roadSight?.refresh();
    },
    look(fix) {
      const withoutMap = reports.hazards
        .search(boxAround(fix.position, REACH_M))
        .map((hazard) => sightWithoutMap(hazard, fix))
        .filter((sighting) => sighting !== null);
      const outlook = bestOutlook(fix, withoutMap);
      const nearestFirst = outlook.sightings.sort((a, b) => a.distanceM - b.distanceM);
      return { ...outlook, sightings: uniqBy(nearestFirst, ({ hazard }) => hazard.id) };
    },
    near: (position, radiusM) =>
      reports.hazards
        .search(boxAround(position, radiusM))
        .filter(({ geometry }) => isWithin(geometry, position, radiusM)),
    reset: () => roadSight?.reset(),
  };
}
