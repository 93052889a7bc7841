import { minBy } from 'es-toolkit';
import { angleBetweenDeg, bearingDeg, boxAround, distanceM, rulerAt, type LonLat } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import { bearingsNear, crossingAngleDeg } from './lines.ts';
import { oncePer } from './once-per.ts';
import { piecesIn, type Stretch } from './outline.ts';
import type { Sighting } from './outlook.ts';
import * as limits from './thresholds.ts';

interface Car {
  position: LonLat;
  courseDeg: number;
}

/** Whether a hazard applies to traffic with this heading. */
export const concerns = (hazard: Hazard, headingDeg: number): boolean =>
  hazard.bearingDeg === null ||
  angleBetweenDeg(hazard.bearingDeg, headingDeg) <= limits.BEARING_TOLERANCE_DEG;

const entrancesOf = oncePer((stretch: Stretch) =>
  stretch.coordinates
    .flatMap((line) => [line, [...line].reverse()])
    .flatMap((line) => {
      const [at] = line;
      if (!at) return [];
      const further = rulerAt(at[1]).along(line, limits.STRETCH_START_M);
      // A stretch too short to have a direction is met like a point.
      return [
        { at, leadsDeg: distanceM(at, further) > limits.POSITION_ERROR_M ? bearingDeg(at, further) : null },
      ];
    }),
);

export const isInCone = (point: LonLat, { position, courseDeg }: Car): boolean =>
  angleBetweenDeg(bearingDeg(position, point), courseDeg) <= limits.CONE_HALF_ANGLE_DEG &&
  distanceM(position, point) <= limits.REACH_M;

const sightPoint = (hazard: Hazard, point: LonLat, car: Car): Sighting | null =>
  isInCone(point, car) ? { hazard, distanceM: distanceM(car.position, point), meetsAt: point } : null;

function isDrivingAlong(stretch: Stretch, { position, courseDeg }: Car): boolean {
  return piecesIn(stretch, boxAround(position, limits.ON_STRETCH_M))
    .flatMap((piece) => bearingsNear(piece, position, limits.ON_STRETCH_M))
    .some((segmentDeg) => crossingAngleDeg(segmentDeg, courseDeg) <= limits.ALONG_STRETCH_DEG);
}

/** Whether a point or a stretch lies ahead, judged by the car's course alone. */
export function sightInCone(hazard: Hazard, car: Car): Sighting | null {
  const { geometry } = hazard;
  if (geometry.type === 'MultiPolygon' || !concerns(hazard, car.courseDeg)) return null;
  if (geometry.type === 'Point') return sightPoint(hazard, geometry.coordinates, car);
  if (isDrivingAlong(geometry, car)) return { hazard, distanceM: 0, meetsAt: car.position };
  const entrances = entrancesOf(geometry)
    .filter(
      ({ at, leadsDeg }) =>
        leadsDeg === null || angleBetweenDeg(bearingDeg(car.position, at), leadsDeg) <= limits.LEADS_AWAY_DEG,
    )
    .flatMap(({ at }) => sightPoint(hazard, at, car) ?? []);
  return minBy(entrances, (sighting) => sighting.distanceM) ?? null;
}
