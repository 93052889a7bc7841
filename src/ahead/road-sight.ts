import { sumBy } from 'es-toolkit';
import type { Fix } from '../geo/fix.ts';
import type { LonLat } from '../geo/geometry.ts';
import type { RoadPack } from '../roads/road-pack.ts';
import { Doubt } from './doubt.ts';
import { HazardMap, type Prospect } from './hazard-map.ts';
import { pointOn, type Foot, type Link } from './link.ts';
import { MapGaps } from './map-gaps.ts';
import { Matcher } from './matcher.ts';
import type { Outlook, Sighting } from './outlook.ts';
import type { Reports } from './reports.ts';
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
  private gaps: MapGaps;

  constructor(pack: RoadPack, reports: Reports) {
    this.pack = pack;
    this.graph = new RoadGraph(pack);
    this.map = new HazardMap(pack, this.graph, reports);
    this.matcher = new Matcher(this.graph);
    this.gaps = new MapGaps(this.graph);
  }

  refresh(): void {
    this.map.refresh();
  }

  reset(): void {
    this.matcher = new Matcher(this.graph);
    this.gaps = new MapGaps(this.graph);
    this.doubt = new Doubt();
  }

  look(fix: Fix, withoutMap: Sighting[]): Outlook {
    const matches = this.matcher.take(fix).filter(({ chance }) => chance >= limits.WORTH_FOLLOWING_CHANCE);
    const possibilities = matches.map(({ foot, chance }) => {
      const prospect = this.map.prospectFrom(foot.link, fix.atMs);
      return { link: foot.link, prospect, chance, sightings: sightAlong(prospect, foot, fix.position) };
    });
    const mayBeOffRoad = 1 - sumBy(matches, ({ chance }) => chance) >= limits.POSSIBLE_CHANCE;
    const road = mayBeOffRoad || fix.courseDeg === null ? undefined : possibilities[0];
    if (road) this.gaps.noteOnRoad(road.link, road.prospect.deadEnds);
    else this.gaps.noteOffRoad(fix);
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
    if (placement.feet.some((foot) => this.gaps.leadTo(foot.link, meetsAt, position))) return false;
    if (!link) return placement.firm;
    const { roadNumbers } = link.edge;
    const namesAnotherRoad =
      hazard.roadNumber !== null && roadNumbers.length > 0 && !roadNumbers.includes(hazard.roadNumber);
    return placement.feet.length > 0 || (namesAnotherRoad && this.pack.covers(meetsAt));
  }
}
