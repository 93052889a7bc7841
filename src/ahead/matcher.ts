import { sumBy } from 'es-toolkit';
import type { Fix } from '../geo/fix.ts';
import { angleBetweenDeg } from '../geo/geometry.ts';
import { carriesAny, type Foot, type Link } from './link.ts';
import type { RoadGraph } from './road-graph.ts';
import { createStrideMeter, type Stride } from './stride.ts';
import * as limits from './thresholds.ts';

/** A place where the car may be. */
interface Match {
  foot: Foot;
  chance: number;
}

const bell = (deviations: number): number => Math.exp(-0.5 * deviations * deviations);

/** Like a bell near its middle, but one wild value cannot rule a road out. */
const wideBell = (deviations: number): number => (1 + (deviations * deviations) / 4) ** -2;

function fitOf(foot: Foot, { courseDeg }: Fix, { errorM, courseErrorDeg }: Stride): number {
  const offCourseDeg = courseDeg === null ? 0 : angleBetweenDeg(courseDeg, foot.courseDeg);
  return bell(foot.awayM / errorM) * wideBell(offCourseDeg / courseErrorDeg);
}

const joinChance = ({ edge }: Link): number =>
  edge.tunnel || edge.bridge ? limits.SEALED_JOIN_CHANCE : limits.JOIN_CHANCE;

/**
 * Follows the car with a hidden Markov model. Its states are the links near the car, and one more for
 * everything that the pack leaves out: streets, car parks, railways and new roads.
 */
export class Matcher {
  private readonly graph: RoadGraph;
  private readonly strideTo = createStrideMeter();
  private matches: Match[] = [];
  private offRoadChance = 1;

  constructor(graph: RoadGraph) {
    this.graph = graph;
  }

  /** The likeliest comes first. What their chances leave of 1 is the chance that the car is on none. */
  take(fix: Fix): Match[] {
    const stride = this.strideTo(fix);
    const matches = this.graph
      .feetNear(fix.position, limits.MATCH_RADIUS_M)
      .map((foot) => ({ foot, chance: 1 }));
    if (stride.lengthM <= limits.MAX_GAP_M) this.carryOver(matches, stride);
    else this.offRoadChance = 1;

    for (const match of matches) match.chance *= fitOf(match.foot, fix, stride) ** stride.weight;
    const offRoad = this.offRoadChance * limits.OFF_ROAD_FIT ** stride.weight;
    const total = offRoad + sumBy(matches, ({ chance }) => chance);
    for (const match of matches) match.chance /= total;
    this.offRoadChance = offRoad / total;
    return (this.matches = matches
      .filter(({ chance }) => chance > limits.NEGLIGIBLE_CHANCE)
      .sort((a, b) => b.chance - a.chance));
  }

  private carryOver(matches: Match[], stride: Stride): void {
    for (const match of matches)
      match.chance = this.offRoadChance * joinChance(match.foot.link) * stride.weight;
    for (const earlier of this.matches) this.driveOn(earlier, matches, stride);
    this.offRoadChance += (1 - this.offRoadChance) * limits.LEAVE_CHANCE * stride.weight;
  }

  /**
   * Hands an earlier match's chance on to the places that the car could have driven to from there.
   * The errors of GPS and of a map both change slowly, so on the right road the offset stays the same.
   */
  private driveOn(earlier: Match, matches: Match[], stride: Stride): void {
    const from = earlier.foot;
    const furthestM = stride.lengthM * limits.DETOUR_RATIO + stride.errorM;
    const reached = [{ link: from.link, startM: -from.alongM, chance: earlier.chance }];
    for (const { link, startM, chance } of reached) {
      const match = matches.find(({ foot }) => foot.link.key === link.key);
      if (match) {
        const { eastM, northM, alongM } = match.foot;
        const reversedM = Math.min(0, startM + alongM);
        const shiftM = Math.hypot(eastM - from.eastM, northM - from.northM, reversedM);
        match.chance += chance * wideBell(shiftM / stride.driftM);
      }
      if (startM + link.lengthM > furthestM) continue;
      const exits = this.graph.exitsOf(link);
      for (const exit of exits) {
        if (reached.some((other) => other.link.key === exit.key)) continue;
        const turnsOff = exits.length > 1 && !carriesAny(exit, link.edge.roadNumbers);
        reached.push({
          link: exit,
          startM: startM + link.lengthM,
          chance: turnsOff ? chance * limits.TURN_ODDS : chance,
        });
      }
    }
  }
}
