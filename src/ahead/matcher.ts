import { sumBy } from 'es-toolkit';
import type { Fix } from '../geo/fix.ts';
import { angleBetweenDeg, distanceM, type LonLat } from '../geo/geometry.ts';
import { carriesAny, type Foot, type Link } from './link.ts';
import type { RoadGraph } from './road-graph.ts';
import * as limits from './thresholds.ts';

/** A place where the car may be. */
export interface Match {
  foot: Foot;
  chance: number;
}

/** What one fix adds to the ones before it. */
interface Stride {
  lengthM: number;
  /** From 0 for a car that stands to 1. */
  weight: number;
  /** How far the fix may be from the mapped line, and how much that may have changed since the last. */
  errorM: number;
  driftM: number;
  courseDeg: number | null;
  courseErrorDeg: number;
}

const bell = (deviations: number): number => Math.exp(-0.5 * deviations * deviations);

/** Like a bell near its middle, but one wild value cannot rule a road out. */
const wideBell = (deviations: number): number => (1 + (deviations * deviations) / 4) ** -2;

function strideTo(fix: Fix, lengthM: number): Stride {
  const accuracyM = fix.accuracyM ?? limits.USUAL_ACCURACY_M;
  const errorM = Math.hypot(accuracyM, limits.MAP_ERROR_M);
  const wobbleDeg = (Math.atan2(accuracyM * limits.DRIFT_SHARE, lengthM) * 180) / Math.PI;
  return {
    lengthM,
    weight: Math.min(1, lengthM / limits.FULL_EVIDENCE_M),
    errorM,
    driftM: errorM * Math.max(limits.DRIFT_SHARE, Math.sqrt(lengthM / limits.MAX_GAP_M)),
    courseDeg: fix.courseDeg,
    courseErrorDeg: Math.hypot(limits.COURSE_ERROR_DEG, wobbleDeg),
  };
}

function fitOf(foot: Foot, { errorM, courseDeg, courseErrorDeg, weight }: Stride): number {
  const courseFit =
    courseDeg === null ? 1 : wideBell(angleBetweenDeg(courseDeg, foot.courseDeg) / courseErrorDeg);
  return (bell(foot.awayM / errorM) * courseFit) ** weight;
}

const joinChance = ({ edge }: Link): number =>
  edge.tunnel || edge.bridge ? limits.SEALED_JOIN_CHANCE : limits.JOIN_CHANCE;

/**
 * Follows the car with a hidden Markov model. Its states are the links near the car, and one more for
 * everything that the pack leaves out: streets, car parks, railways and new roads.
 */
export class Matcher {
  private readonly graph: RoadGraph;
  private matches: Match[] = [];
  private offRoadChance = 1;
  private lastPosition: LonLat | null = null;

  constructor(graph: RoadGraph) {
    this.graph = graph;
  }

  /** The likeliest comes first. What their chances leave of 1 is the chance that the car is on none. */
  take(fix: Fix): Match[] {
    const movedM = this.lastPosition ? distanceM(this.lastPosition, fix.position) : Infinity;
    const stride = strideTo(fix, movedM);
    const matches = this.graph
      .feetNear(fix.position, limits.MATCH_RADIUS_M)
      .map((foot) => ({ foot, chance: 0 }));
    if (movedM <= limits.MAX_GAP_M) this.carryOver(matches, stride);
    else this.startAfresh(matches);

    for (const match of matches) match.chance *= fitOf(match.foot, stride);
    const offRoad = this.offRoadChance * limits.OFF_ROAD_FIT ** stride.weight;
    const total = offRoad + sumBy(matches, ({ chance }) => chance);
    for (const match of matches) match.chance /= total;
    this.offRoadChance = offRoad / total;
    this.lastPosition = fix.position;
    return (this.matches = matches
      .filter(({ chance }) => chance > limits.NEGLIGIBLE_CHANCE)
      .sort((a, b) => b.chance - a.chance));
  }

  private startAfresh(matches: Match[]): void {
    for (const match of matches) match.chance = 1;
    this.offRoadChance = 1;
  }

  private carryOver(matches: Match[], stride: Stride): void {
    for (const match of matches)
      match.chance = this.offRoadChance * joinChance(match.foot.link) * stride.weight;
    const byLink = new Map(matches.map((match) => [match.foot.link.key, match]));
    for (const earlier of this.matches) this.driveOn(earlier, byLink, stride);
    this.offRoadChance += (1 - this.offRoadChance) * limits.LEAVE_CHANCE * stride.weight;
  }

  /** Hands an earlier match's chance on to the places that the car could have driven to from there. */
  private driveOn({ foot: from, chance }: Match, byLink: Map<number, Match>, stride: Stride): void {
    const furthestM = stride.lengthM * 1.5 + stride.errorM;
    const reached = [{ link: from.link, startM: -from.alongM, chance }];
    for (const { link, startM, chance: share } of reached) {
      const match = byLink.get(link.key);
      if (match) {
        const { eastM, northM, alongM } = match.foot;
        const reversedM = Math.min(0, startM + alongM);
        const shiftM = Math.hypot(eastM - from.eastM, northM - from.northM, reversedM);
        match.chance += share * wideBell(shiftM / stride.driftM);
      }
      if (startM + link.lengthM > furthestM) continue;
      const exits = this.graph.exitsOf(link);
      for (const exit of exits) {
        if (reached.some((other) => other.link.key === exit.key)) continue;
        const turnsOff = exits.length > 1 && !carriesAny(exit, link.edge.roadNumbers);
        reached.push({
          link: exit,
          startM: startM + link.lengthM,
          chance: turnsOff ? share * limits.TURN_ODDS : share,
        });
      }
    }
  }
}
