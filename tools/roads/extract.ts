import { isPublicRoad, roadOf, type Tags } from './road-tags.ts';
import { claimNode, type Road } from './road.ts';

/** Nodes lie tens of metres apart, so this many of them seldom span a tile. */
const NODES_PER_SAMPLE = 16;

/** The part of a map that goes into a pack. Its nodes are the pack's own, so extracts can be mixed. */
export interface Extract {
  roads: Road[];
  /** Grid points on the streets that the pack leaves out. They show how far the map reaches. */
  streetPoints: number[];
}

/** The grid point of an OpenStreetMap node, or undefined if the map lacks it. */
export type Locate = (nodeId: number) => number | undefined;

/** Gathers a map's ways first, so that only the nodes which they use need to be kept. */
export class WayCollector {
  private readonly roads: Road[] = [];
  private readonly streetNodeIds: number[] = [];

  add(tags: Tags, nodeIds: number[]): void {
    if (!isPublicRoad(tags)) return;
    const road = roadOf(tags, nodeIds);
    if (road) this.roads.push(road);
    else
      this.streetNodeIds.push(
        ...nodeIds.filter((_, i) => i % NODES_PER_SAMPLE === 0 || i === nodeIds.length - 1),
      );
  }

  /** In rising order, with repeats. */
  neededNodeIds(): Float64Array {
    const lists = [this.streetNodeIds, ...this.roads.map((road) => road.nodes)];
    const ids = new Float64Array(lists.reduce((count, list) => count + list.length, 0));
    let filled = 0;
    for (const list of lists) {
      ids.set(list, filled);
      filled += list.length;
    }
    return ids.sort();
  }

  toExtract(locate: Locate): Extract {
    return {
      roads: placeOnGrid(this.roads, locate),
      streetPoints: this.streetNodeIds.map((id) => locate(id)).filter((point) => point !== undefined),
    };
  }
}

/** Swaps OpenStreetMap's node ids for the pack's, and breaks a way where the map lacks its nodes. */
function placeOnGrid(roads: Road[], locate: Locate): Road[] {
  const gridPoints = roads.map((road) => road.nodes.map((id) => locate(id) ?? NaN));
  const survivorOf = mergeCloseNeighbours(roads, gridPoints);
  const taken = new Set<number>();
  const placed = new Map<number, number>();
  return roads.flatMap(({ traits, nodes: ids }, roadIndex) => {
    const runs: number[][] = [[]];
    gridPoints[roadIndex]!.forEach((point, index) => {
      if (Number.isNaN(point)) return void runs.push([]);
      const id = survivorOf(ids[index]!);
      let node = placed.get(id);
      if (node === undefined) placed.set(id, (node = claimNode(point, taken)));
      const run = runs.at(-1)!;
      if (run.at(-1) !== node) run.push(node);
    });
    return runs.filter((nodes) => nodes.length > 1).map((nodes) => ({ traits, nodes }));
  });
}

/** Neighbours on a way that round to one grid point become one node, with the connections of both. */
function mergeCloseNeighbours(roads: Road[], gridPoints: number[][]): (id: number) => number {
  const mergedInto = new Map<number, number>();
  const survivorOf = (id: number): number => {
    while (mergedInto.has(id)) id = mergedInto.get(id)!;
    return id;
  };
  roads.forEach(({ nodes: ids }, roadIndex) => {
    const points = gridPoints[roadIndex]!;
    for (let index = 1; index < ids.length; index++) {
      if (points[index] !== points[index - 1]) continue;
      const kept = survivorOf(ids[index - 1]!);
      const dropped = survivorOf(ids[index]!);
      if (kept !== dropped) mergedInto.set(dropped, kept);
    }
  });
  return survivorOf;
}
