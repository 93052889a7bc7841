import { union } from 'es-toolkit';
import type { Hazard } from '../hazards/hazard.ts';
import { concerns } from './cone.ts';
import { carriesAny, type Foot } from './link.ts';
import { crossingAngleDeg } from './lines.ts';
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

/** What stands by a ramp or a roundabout is there for the road that it serves. */
const likeliest = (feet: Foot[]): Foot[] =>
  union(closest(feet), closest(feet.filter(({ link }) => link.edge.kind === 'road')));

const runsAlong = ({ run }: Probe, courseDeg: number): boolean =>
  !run || crossingAngleDeg(run.courseDeg, courseDeg) <= limits.BEARING_TOLERANCE_DEG;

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

/** The links that run into the junction that a foot is in. Roads that cross on a flyover share none. */
function intoJunction({ link, alongM }: Foot, around: Foot[]): Foot[] {
  return around.filter(
    ({ link: { toNode } }) =>
      (toNode === link.fromNode && alongM <= limits.POSITION_ERROR_M) ||
      (toNode === link.toNode && link.lengthM - alongM <= limits.POSITION_ERROR_M),
  );
}

/** Puts one probe of a hazard on the road that it names, or else on the nearest. */
export function place(graph: RoadGraph, hazard: Hazard, probe: Probe): Placement {
  const around = graph.feetNear(
    probe.position,
    limits.NAMED_ROAD_M,
    (courseDeg) => concerns(hazard, courseDeg) && runsAlong(probe, courseDeg),
  );
  const names = hazard.roadNumber === null ? [] : [hazard.roadNumber];
  const named = around.filter(({ link }) => carriesAny(link, names));
  const nameFits = nearestM(named) <= limits.FIRMLY_PLACED_M;
  // A road may have been renumbered, so a name that fits badly does not overrule the position.
  const byPosition = nameFits
    ? []
    : likeliest(within(around, named.length > 0 ? limits.POSITION_ERROR_M : limits.ROADSIDE_M));

  const bothWays = hazard.bearingDeg === null;
  const roadNumbers = names.concat(byPosition.flatMap(({ link }) => link.edge.roadNumbers));
  const carriageways = around.filter(
    ({ link }) => bothWays && link.edge.oneWay && carriesAny(link, roadNumbers),
  );
  const onRoad = [...closest(named), ...byPosition, ...carriageways].filter(
    (foot, _, all) => !fallsShort(foot, all),
  );

  const blocksJunction = bothWays && !probe.run && hazard.type !== 'camera';
  return {
    feet: union(onRoad, blocksJunction ? onRoad.flatMap((foot) => intoJunction(foot, around)) : []),
    firm: nameFits || (names.length === 0 && nearestM(around) <= limits.FIRMLY_PLACED_M),
  };
}
