import { angleBetweenDeg } from '../geo/geometry.ts';
import type { Hazard } from '../hazards/hazard.ts';
import { concerns } from './cone.ts';
import { carriesAny, type Foot } from './link.ts';
import type { Probe } from './probes.ts';
import type { RoadGraph } from './road-graph.ts';
import * as limits from './thresholds.ts';

export interface Placement {
  /** Where traffic meets the hazard. Empty if it is on no road of the pack. */
  feet: Foot[];
  /** False if it may just as well be on a road that the pack lacks. */
  firm: boolean;
}

const nearestM = (feet: Foot[]): number =>
  feet.reduce((leastM, { awayM }) => Math.min(leastM, awayM), Infinity);

const within = (feet: Foot[], radiusM: number): Foot[] => feet.filter(({ awayM }) => awayM <= radiusM);

/** The nearest, and those that the position cannot tell from it. */
const closest = (feet: Foot[]): Foot[] => within(feet, nearestM(feet) + limits.POSITION_ERROR_M);

function runsAlong({ run }: Probe, courseDeg: number): boolean {
  if (!run) return true;
  const angleDeg = angleBetweenDeg(run.courseDeg, courseDeg);
  return Math.min(angleDeg, 180 - angleDeg) <= limits.BEARING_TOLERANCE_DEG;
}

/** Whether a foot is only the end of a link whose neighbour comes closer. */
function fallsShort({ link, alongM, awayM }: Foot, feet: Foot[]): boolean {
  if (alongM > 0 && alongM < link.lengthM) return false;
  return feet.some(
    (other) =>
      other.awayM < awayM &&
      other.link.edge.id !== link.edge.id &&
      (alongM === 0 ? other.link.toNode === link.fromNode : other.link.fromNode === link.toNode),
  );
}

/** Whether both feet are in one junction. Roads that cross on a flyover share no node. */
function shareJunction({ link, alongM }: Foot, other: Foot): boolean {
  const atStart = alongM < link.lengthM / 2;
  const node = atStart ? link.fromNode : link.toNode;
  return (
    (atStart ? alongM : link.lengthM - alongM) <= limits.POSITION_ERROR_M &&
    (other.link.fromNode === node || other.link.toNode === node)
  );
}

/** Puts one probe of a hazard on the road that it names, or else on the nearest. */
export function place(graph: RoadGraph, hazard: Hazard, probe: Probe): Placement {
  const around = graph.feetNear(
    probe.position,
    limits.NAMED_ROAD_M,
    (courseDeg) => concerns(hazard, courseDeg) && runsAlong(probe, courseDeg),
  );
  const { roadNumber } = hazard;
  const named =
    roadNumber === null ? [] : around.filter(({ link }) => link.edge.roadNumbers.includes(roadNumber));
  const firm = nearestM(roadNumber === null ? around : named) <= limits.FIRMLY_PLACED_M;

  // A road may have been renumbered, so a name that fits badly does not overrule the position.
  const byPositionM = named.length === 0 ? limits.ROADSIDE_M : firm ? -1 : limits.POSITION_ERROR_M;
  const anchors = [...closest(named), ...closest(within(around, byPositionM))];

  const isOtherCarriageway = (anchor: Foot, { link }: Foot): boolean =>
    link.edge.oneWay &&
    carriesAny(link, roadNumber && named.includes(anchor) ? [roadNumber] : anchor.link.edge.roadNumbers);
  const blocksJunction = !probe.run && hazard.type !== 'camera';
  const spreads = (anchor: Foot, foot: Foot): boolean =>
    hazard.bearingDeg === null &&
    (isOtherCarriageway(anchor, foot) || (blocksJunction && shareJunction(anchor, foot)));
  const feet = around.filter((foot) => anchors.some((anchor) => anchor === foot || spreads(anchor, foot)));
  return { feet: feet.filter((foot) => !fallsShort(foot, feet)), firm };
}
