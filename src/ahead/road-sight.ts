import { sumBy } from 'es-toolkit';
import type { Fix } from '../geo/fix.ts';
import { distanceM, type LonLat } from '../geo/geometry.ts';
import type { Station } from '../hazards/hazard.ts';
import type { RoadPack } from '../roads/road-pack.ts';
import { isInCone } from './cone.ts';
import { Doubt } from './doubt.ts';
import type { HazardIndex } from './hazard-index.ts';
import { HazardMap, type Prospect } from './hazard-map.ts';
import { carriesAny, pointOn, type Foot, type Link } from './link.ts';
import { Matcher } from './matcher.ts';
import type { Outlook, Sighting } from './outlook.ts';
import type { Leg } from './road-ahead.ts';
import { RoadGraph } from './road-graph.ts';
import * as limits from './thresholds.ts';

function sightAlong({ marks }: Prospect, car: Foot, position: LonLat): Sighting[] {
  const nearest = new Map<string, Sighting>();
  for (const { leg, mark } of marks) {
    const { hazard } = mark;
    const toLegM = leg.startM - car.alongM;
    const aheadM = Math.max(0, toLegM + mark.fromM);
    if (toLegM + mark.toM <= 0 || aheadM >= (nearest.get(hazard.id)?.distanceM ?? limits.REACH_M)) continue;
    const meetsAt = aheadM > 0 ? pointOn(leg.link, mark.fromM) : position;
    nearest.set(hazard.id, { hazard, distanceM: aheadM, meetsAt, tentative: !leg.plain });
  }
  return [...nearest.values()];
}

/** Sights hazards along the car's own road, and keeps from the cone only what the map cannot rule out. */
export class RoadSight {
  private readonly pack: RoadPack;
  private readonly graph: RoadGraph;
  private readonly map: HazardMap;
  private matcher: Matcher;
  private doubt = new Doubt();
  /** Where the map loses the road that the car was last on. */
  private deadEnds: Leg[] = [];

  constructor(pack: RoadPack, hazards: HazardIndex) {
    this.pack = pack;
    this.graph = new RoadGraph(pack);
    this.map = new HazardMap(pack, this.graph, hazards);
    this.matcher = new Matcher(this.graph);
  }

  refresh(stations: readonly Station[]): void {
    this.map.refresh(stations);
  }

  reset(): void {
    this.matcher = new Matcher(this.graph);
    this.doubt = new Doubt();
    this.deadEnds = [];
  }

  look(fix: Fix, withoutMap: Sighting[]): Outlook {
    const matches = this.matcher.take(fix).filter(({ chance }) => chance >= limits.WORTH_FOLLOWING_CHANCE);
    const possibilities = matches.map(({ foot, chance }) => {
      const prospect = this.map.prospectFrom(foot.link, fix.atMs);
      return { link: foot.link, prospect, chance, sightings: sightAlong(prospect, foot, fix.position) };
    });
    const mayBeOffRoad = 1 - sumBy(matches, ({ chance }) => chance) >= limits.POSSIBLE_CHANCE;
    const road = mayBeOffRoad || fix.courseDeg === null ? undefined : possibilities[0];
    if (road) this.deadEnds = road.prospect.deadEnds;
    return {
      sightings: [
        ...this.doubt.weigh(fix.courseDeg === null ? [] : possibilities, fix),
        ...withoutMap.filter((sighting) => !this.mapKnowsBetter(sighting, fix.position, road?.link)),
      ],
      roadNumbers: road?.link.edge.roadNumbers ?? [],
      roadAhead: () => road?.prospect.legs.map(({ link }) => link.line) ?? [],
    };
  }

  private mapKnowsBetter({ hazard, meetsAt }: Sighting, position: LonLat, link: Link | undefined): boolean {
    const placement = this.map.placementAt(hazard, meetsAt);
    if (!placement || !this.pack.covers(position)) return false;
    if (placement.feet.some((foot) => this.isBeyondDeadEnd(foot, meetsAt, position))) return false;
    if (!link) return placement.firm;
    const { roadNumbers } = link.edge;
    const namesAnotherRoad =
      hazard.roadNumber !== null && roadNumbers.length > 0 && !roadNumbers.includes(hazard.roadNumber);
    return placement.feet.length > 0 || (namesAnotherRoad && this.pack.covers(meetsAt));
  }

  /** Whether a place lies where the car's road comes back, after a piece that the map lacks. */
  private isBeyondDeadEnd(foot: Foot, place: LonLat, car: LonLat): boolean {
    return this.deadEnds.some(({ link, roadNumbers }) => {
      const end = link.line[link.line.length - 1]!;
      return (
        carriesAny(foot.link, roadNumbers) &&
        distanceM(car, end) <= limits.REACH_M &&
        isInCone(place, { position: end, courseDeg: link.endDeg })
      );
    });
  }
}
