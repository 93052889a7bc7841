import type { Fix } from '../../src/geo/fix.ts';
import { angleBetweenDeg, bearingDeg, distanceM, type LonLat } from '../../src/geo/geometry.ts';
import { kmhToMps, SECOND_MS } from '../../src/units.ts';
import { pairs, ruler } from './drawing.ts';
import { indexOn, type Road } from './road.ts';

const ACCELERATION_MPS2 = 3.5;
const BRAKING_MPS2 = 1.5;
/** The sideways force that a careful driver accepts on a winter road. */
const CORNERING_MPS2 = 1.5;
const GPS_ACCURACY_M = 5;

export interface Route {
  from: LonLat;
  /** Each road is left at the first place where it meets the next. */
  via: Road[];
  to: LonLat;
}

interface Waypoint {
  position: LonLat;
  speedMps: number;
}

/** The shortest way along one road from `from` to a place that `isEnd` accepts, without `from` itself. */
function follow(road: Road, from: LonLat, isEnd: (place: LonLat) => boolean): LonLat[] {
  const { coordinates, tags } = road;
  const start = indexOn(road, from);
  const [before, after] = [coordinates.slice(0, start), coordinates.slice(start + 1)];
  const choices = tags.junction
    ? [[...after, ...before.slice(1)]]
    : [after, tags.oneway ? [] : before.reverse()];
  const way = choices.find((places) => places.some(isEnd));
  if (start < 0 || !way) throw new Error(`The route breaks off on ${tags.ref ?? tags.highway}.`);
  return way.slice(0, way.findIndex(isEnd) + 1);
}

function waypointsOf({ from, via, to }: Route): Waypoint[] {
  const waypoints = [{ position: from, speedMps: 0 }];
  for (const [index, road] of via.entries()) {
    const next = via[index + 1] ?? { tags: {}, coordinates: [to] };
    const places = follow(road, waypoints.at(-1)?.position ?? from, (place) => indexOn(next, place) >= 0);
    const speedMps = kmhToMps(Number(road.tags.maxspeed));
    waypoints.push(...places.map((position) => ({ position, speedMps })));
  }
  return waypoints;
}

/** Lowers the speed limits to what a car can do in bends, from rest and to rest. */
function easeSpeeds(waypoints: Waypoint[]): void {
  const legs = pairs(waypoints);
  for (const [[before, here], [, after]] of pairs(legs)) {
    const turnDeg = angleBetweenDeg(
      bearingDeg(before.position, here.position),
      bearingDeg(here.position, after.position),
    );
    const radiusM = distanceM(here.position, after.position) / ((turnDeg * Math.PI) / 180);
    here.speedMps = Math.min(here.speedMps, Math.sqrt(CORNERING_MPS2 * radiusM));
  }
  const limit = (waypoint: Waypoint, neighbour: Waypoint, changeMps2: number): void => {
    const gapM = distanceM(waypoint.position, neighbour.position);
    waypoint.speedMps = Math.min(
      waypoint.speedMps,
      Math.sqrt(neighbour.speedMps ** 2 + 2 * changeMps2 * gapM),
    );
  };
  for (const last of waypoints.slice(-1)) last.speedMps = 0;
  for (const [from, to] of legs) limit(to, from, ACCELERATION_MPS2);
  for (const [from, to] of legs.reverse()) limit(from, to, BRAKING_MPS2);
}

/** A fix for each second of driving the route, timed from 0. */
export function driveRoute(route: Route): [Fix, ...Fix[]] {
  const waypoints = waypointsOf(route);
  easeSpeeds(waypoints);
  const fixes: [Fix, ...Fix[]] = [
    { atMs: 0, position: route.from, speedMps: 0, courseDeg: null, accuracyM: GPS_ACCURACY_M },
  ];
  let legStartS = 0;
  for (const [from, to] of pairs(waypoints)) {
    const legS = (2 * distanceM(from.position, to.position)) / (from.speedMps + to.speedMps);
    const courseDeg = bearingDeg(from.position, to.position);
    while (fixes.length < legStartS + legS) {
      const intoLegS = fixes.length - legStartS;
      const speedMps = from.speedMps + ((to.speedMps - from.speedMps) * intoLegS) / legS;
      const position = ruler.destination(
        from.position,
        ((from.speedMps + speedMps) / 2) * intoLegS,
        courseDeg,
      );
      fixes.push({
        atMs: fixes.length * SECOND_MS,
        position,
        speedMps,
        courseDeg,
        accuracyM: GPS_ACCURACY_M,
      });
    }
    legStartS += legS;
  }
  return fixes;
}
