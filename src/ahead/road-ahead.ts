import { angleBetweenDeg } from '../geo/geometry.ts';
import { carriesAny, type Link } from './link.ts';
import { turnDeg, type RoadGraph } from './road-graph.ts';
import * as limits from './thresholds.ts';

/** One link of a road's continuation. */
export interface Leg {
  link: Link;
  /** From the start of the first leg to the start of this one. */
  startM: number;
  /** The numbers of the road being followed. */
  roadNumbers: readonly string[];
  /** False where the car will probably come, but the road's number does not lead it. */
  plain: boolean;
  previous: Leg | null;
}

const endOf = ({ startM, link }: Leg): number => startM + link.lengthM;

const extend = (previous: Leg, link: Link, plain = true, roadNumbers = previous.roadNumbers): Leg => ({
  link,
  startM: endOf(previous),
  roadNumbers,
  plain: plain && previous.plain,
  previous,
});

/** Whether an exit leads back the way that the car came, as one of every roundabout's does. */
function turnsBack(leg: Leg, exit: Link): boolean {
  for (let earlier = leg.previous; earlier; earlier = earlier.previous) {
    if (earlier.link.edge.id === exit.edge.id) return true;
    if (endOf(leg) - endOf(earlier) > limits.TURN_BACK_M) break;
    const circling = earlier.link.edge.kind === 'roundabout' || exit.edge.kind === 'roundabout';
    if (!circling && angleBetweenDeg(earlier.link.endDeg, exit.startDeg) >= limits.TURN_BACK_DEG) return true;
  }
  return false;
}

function waysOn(graph: RoadGraph, leg: Leg): Link[] {
  const exits = graph.exitsOf(leg.link);
  // On a two-way road, what looks like turning back is a hairpin bend.
  return exits.length > 1 && leg.link.edge.oneWay ? exits.filter((exit) => !turnsBack(leg, exit)) : exits;
}

/** The legs on which a road's number comes back after a short gap. */
function acrossGap(graph: RoadGraph, last: Leg): Leg[] {
  const resumed: Leg[] = [];
  const seen = new Set([last.link.edge.id]);
  const gap = [last];
  for (const leg of gap) {
    if (endOf(leg) - endOf(last) > limits.NUMBER_GAP_M) continue;
    for (const exit of waysOn(graph, leg)) {
      if (seen.has(exit.edge.id)) continue;
      seen.add(exit.edge.id);
      if (carriesAny(exit, last.roadNumbers)) resumed.push(extend(leg, exit));
      else gap.push(extend(leg, exit, exit.edge.kind === 'roundabout'));
    }
  }
  return resumed;
}

function nextLegs(graph: RoadGraph, leg: Leg): Leg[] {
  const exits = waysOn(graph, leg);
  const sameRoad = exits.filter((exit) => carriesAny(exit, leg.roadNumbers));
  if (sameRoad.length > 0) return sameRoad.map((exit) => extend(leg, exit));

  const resumed = leg.roadNumbers.length > 0 ? acrossGap(graph, leg) : [];
  if (resumed.length > 0) return resumed;

  // A ramp merges, or one road becomes another.
  const [straight, alsoStraight] = exits.filter((exit) => turnDeg(leg.link, exit) <= limits.STRAIGHT_ON_DEG);
  if (!straight || alsoStraight || straight.edge.kind === 'roundabout') return [];
  const merges = leg.roadNumbers.length === 0 && exits.length === 1;
  return [extend(leg, straight, merges, straight.edge.roadNumbers)];
}

/**
 * A link and its road's continuation, for as far as can be seen from the link's end. It follows the
 * road's numbers, down both branches where they part, and stops where only the driver knows the way.
 */
export function followRoad(graph: RoadGraph, link: Link): Leg[] {
  const { roadNumbers, kind } = link.edge;
  const open: Leg[] = [{ link, startM: 0, roadNumbers, plain: kind !== 'roundabout', previous: null }];
  // By edge, so that no way round a loop leads back along the same road.
  const legs = new Map<number, Leg>();
  for (let leg = open.pop(); leg; leg = open.pop()) {
    if (legs.has(leg.link.edge.id)) continue;
    for (let step: Leg | null = leg; step && !legs.has(step.link.edge.id); step = step.previous)
      legs.set(step.link.edge.id, step);
    if (endOf(leg) - link.lengthM >= limits.REACH_M) continue;
    if (open.push(...nextLegs(graph, leg)) > 1) open.sort((a, b) => b.startM - a.startM);
  }
  return [...legs.values()];
}
