import type { LonLat } from '../../src/geo/geometry.ts';
import { latToY, levelOf, lonToX, NODE_LEVELS, nodeAt } from '../../src/roads/grid.ts';
import type { RoadTraits } from '../../src/roads/road-pack.ts';

/** A line on its way into the pack. If it is one-way, its nodes follow the traffic. */
export interface Road {
  traits: RoadTraits;
  nodes: number[];
}

export const firstNode = (road: Road): number => road.nodes[0]!;
export const lastNode = (road: Road): number => road.nodes.at(-1)!;
export const endsOf = (road: Road): number[] => [firstNode(road), lastNode(road)];

/** The level-0 node nearest to a position. */
export const gridPointAt = ([lon, lat]: LonLat): number =>
  nodeAt(Math.round(lonToX(lon)), Math.round(latToY(lat)));

/** Takes the lowest free level at a grid point. When all are taken, the top one is shared. */
export function claimNode(gridPoint: number, taken: Set<number>): number {
  let node = gridPoint;
  while (taken.has(node) && levelOf(node) < NODE_LEVELS - 1) node++;
  taken.add(node);
  return node;
}

/** Cuts a road at the chosen inner nodes, each of which ends one piece and starts the next. */
export function splitRoad({ traits, nodes }: Road, isCut: (node: number, index: number) => boolean): Road[] {
  const pieces: Road[] = [];
  let start = 0;
  for (let index = 1; index < nodes.length; index++) {
    if (index < nodes.length - 1 && !isCut(nodes[index]!, index)) continue;
    pieces.push({ traits, nodes: nodes.slice(start, index + 1) });
    start = index;
  }
  return pieces;
}
