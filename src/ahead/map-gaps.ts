import type { Fix } from '../geo/fix.ts';
import { angleBetweenDeg, distanceM, type LonLat } from '../geo/geometry.ts';
import { isInCone } from './cone.ts';
import { carriesAny, type Link } from './link.ts';
import type { Leg } from './road-ahead.ts';
import type { RoadGraph } from './road-graph.ts';
import * as limits from './thresholds.ts';

/** A place from which a road may go on, though the map does not show it. */
export interface Gap {
  position: LonLat;
  courseDeg: number;
  roadNumbers: readonly string[];
}

export const deadEndsOf = (graph: RoadGraph, legs: Leg[]): Gap[] =>
  legs
    .filter(({ link }) => graph.exitsOf(link).length === 0)
    .map(({ link, roadNumbers }) => ({ position: link.line.at(-1)!, courseDeg: link.endDeg, roadNumbers }));

/** Notices where the map seems to have lost the car's road, so that what lies beyond is not silenced. */
export class MapGaps {
  private readonly graph: RoadGraph;
  /** Those of the road that the car was last on. */
  private deadEnds: Gap[] = [];
  private gaps: Gap[] = [];
  /** The road that the car was on, until it has been slow enough to turn off. */
  private keptTo: readonly string[] = [];

  constructor(graph: RoadGraph) {
    this.graph = graph;
  }

  noteOnRoad(link: Link, deadEnds: Gap[]): void {
    this.gaps = this.deadEnds = deadEnds;
    this.keptTo = link.edge.roadNumbers;
  }

  noteOffRoad({ position, courseDeg, speedMps }: Fix): void {
    if ((speedMps ?? 0) < limits.TURNING_OFF_MPS) this.keptTo = [];
    if (courseDeg === null) return;
    const roadNumbers = this.keptTo.length > 0 ? this.keptTo : this.drivenAgainst(position, courseDeg);
    this.gaps = [...this.deadEnds, { position, courseDeg, roadNumbers }];
  }

  /** Whether a place on a link lies where the car's road comes back onto the map. */
  leadTo(link: Link, place: LonLat, car: LonLat): boolean {
    return this.gaps.some(
      (gap) =>
        carriesAny(link, gap.roadNumbers) &&
        distanceM(car, gap.position) <= limits.REACH_M &&
        isInCone(place, gap),
    );
  }

  /** A car that goes the wrong way along a one-way road shows that the map is wrong. */
  private drivenAgainst(position: LonLat, courseDeg: number): string[] {
    const opposes = (roadDeg: number): boolean =>
      angleBetweenDeg(roadDeg + 180, courseDeg) <= limits.COURSE_ERROR_DEG;
    return this.graph
      .feetNear(position, limits.POSITION_ERROR_M, opposes)
      .flatMap(({ link }) => (link.edge.oneWay ? link.edge.roadNumbers : []));
  }
}
