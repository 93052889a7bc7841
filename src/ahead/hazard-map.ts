import { minBy } from 'es-toolkit';
import QuickLRU from 'quick-lru';
import { angleBetweenDeg, boxAround, distanceM, rulerAt, type LonLat } from '../geo/geometry.ts';
import { readingEndsAtMs } from '../hazards/freeze-rule.ts';
import type { Hazard } from '../hazards/hazard.ts';
import type { RoadPack } from '../roads/road-pack.ts';
import { bridgeOf, freezeHazardOn, nearestUsableStation } from './bridges.ts';
import type { Foot, Link } from './link.ts';
import { deadEndsOf, type Gap } from './map-gaps.ts';
import { oncePer } from './once-per.ts';
import { place, type Placement } from './placement.ts';
import { probesIn, type Probe } from './probes.ts';
import type { Reports } from './reports.ts';
import { followRoad, type Leg } from './road-ahead.ts';
import { CACHED_LINKS, type RoadGraph } from './road-graph.ts';
import * as limits from './thresholds.ts';

/** Where along a link a hazard begins and ends. A stretch can begin before the link does. */
interface Mark {
  hazard: Hazard;
  fromM: number;
  toM: number;
}

/** The continuation of a link's road, and what lies on it. */
export interface Prospect {
  legs: Leg[];
  deadEnds: Gap[];
  marks: { leg: Leg; mark: Mark }[];
}

/** Only the links that the car may be on need theirs. */
const CACHED_PROSPECTS = 50;

function markOf(hazard: Hazard, { run }: Probe, { alongM, courseDeg }: Foot): Mark {
  const behindM = !run ? 0 : angleBetweenDeg(run.courseDeg, courseDeg) < 90 ? run.beforeM : run.afterM;
  // The road between two probes can be a little longer than the provider's line.
  return { hazard, fromM: behindM > 0 ? alongM - behindM - limits.POSITION_ERROR_M : alongM, toM: alongM };
}

/** Makes one mark of each row of overlapping ones. */
function joined(marks: Mark[]): Mark[] {
  const rows: Mark[] = [];
  for (const mark of marks.sort((a, b) => a.toM - b.toM || a.fromM - b.fromM)) {
    const last = rows[rows.length - 1];
    if (last && mark.fromM <= last.toM) last.toM = mark.toM;
    else rows.push(mark);
  }
  return rows;
}

/** The hazards as they lie on the roads. Each is placed only when a road near it is asked about. */
export class HazardMap {
  private readonly pack: RoadPack;
  private readonly graph: RoadGraph;
  private readonly reports: Reports;
  private readonly marks = new QuickLRU<number, Mark[]>({ maxSize: CACHED_LINKS });
  private readonly prospects = new QuickLRU<number, Prospect>({ maxSize: CACHED_PROSPECTS });
  private readonly placerOf = oncePer((hazard: Hazard) =>
    oncePer((probe: Probe) => place(this.graph, hazard, probe)),
  );
  /** When the first reading that a bridge was judged by runs out. */
  private staleAtMs = Infinity;

  constructor(pack: RoadPack, graph: RoadGraph, reports: Reports) {
    this.pack = pack;
    this.graph = graph;
    this.reports = reports;
  }

  /** To be called whenever the hazards or the stations have changed. */
  refresh(): void {
    this.marks.clear();
    this.prospects.clear();
    this.staleAtMs = Infinity;
  }

  prospectFrom(link: Link, nowMs: number): Prospect {
    if (nowMs >= this.staleAtMs) this.refresh();
    return this.prospects.getOrInsertComputed(link.key, () => {
      const legs = followRoad(this.graph, link);
      return {
        legs,
        deadEnds: deadEndsOf(this.graph, legs),
        marks: legs.flatMap((leg) => this.marksOn(leg.link, nowMs).map((mark) => ({ leg, mark }))),
      };
    });
  }

  /** How the part of a hazard that is at a position lies on the map. */
  placementAt(hazard: Hazard, position: LonLat): Placement | undefined {
    const probes = probesIn(hazard, boxAround(position, limits.PROBE_SPACING_M));
    const probe = minBy(probes, (candidate) => distanceM(position, candidate.position));
    return probe && this.placerOf(hazard)(probe);
  }

  private marksOn(link: Link, nowMs: number): Mark[] {
    return this.marks.getOrInsertComputed(link.key, () => [
      ...this.reportedOn(link),
      ...this.bridgeOn(link, nowMs),
    ]);
  }

  private reportedOn(link: Link): Mark[] {
    const box = rulerAt(link.edge.box[1]).bufferBBox([...link.edge.box], limits.NAMED_ROAD_M);
    return this.reports.hazards.search(box).flatMap((hazard) =>
      joined(
        probesIn(hazard, box).flatMap((probe) => {
          const foot = this.placerOf(hazard)(probe).feet.find((candidate) => candidate.link.key === link.key);
          return foot ? [markOf(hazard, probe, foot)] : [];
        }),
      ),
    );
  }

  private bridgeOn(link: Link, nowMs: number): Mark[] {
    const bridge = bridgeOf(this.pack, link.edge);
    const station = bridge && nearestUsableStation(this.reports.stations, bridge.position, nowMs);
    if (!station) return [];
    this.staleAtMs = Math.min(this.staleAtMs, readingEndsAtMs(station));
    const hazard = freezeHazardOn(bridge, station);
    return hazard ? [{ hazard, fromM: 0, toM: link.lengthM }] : [];
  }
}
