import { range } from 'es-toolkit';
import simplify from 'simplify-js';
import { keyAt, nodeAt, TILE_STEPS, tileOf, xOf, yOf } from '../../src/roads/grid.ts';
import { claimNode, endsOf, firstNode, lastNode, splitRoad, type Road } from './road.ts';

/** About 1.9 m. With rounding to the grid, a road stays within 3 m of the map's. */
const SIMPLIFY_TOLERANCE_STEPS = 1.7;

/** Cuts roads at the sides of the tiles, so that each tile is complete by itself. By tile key. */
export function cutIntoTiles(roads: Road[]): Map<number, Road[]> {
  const taken = new Set(roads.flatMap(endsOf));
  const tiles = new Map<number, Road[]>();
  for (const road of roads) {
    const nodes = withSideCrossings(road.nodes);
    const tileKeys = nodes.slice(1).map((node, index) => tileKeyBetween(nodes[index]!, node));
    // A ring is cut in two as well, or an edge's ends would not tell its directions apart.
    const ringMiddle = firstNode(road) === lastNode(road) ? nodes.length >> 1 : -1;
    const cuts = new Set(
      range(1, nodes.length - 1).filter(
        (index) => index === ringMiddle || tileKeys[index] !== tileKeys[index - 1],
      ),
    );
    for (const index of cuts) nodes[index] = claimNode(nodes[index]!, taken);

    for (const piece of splitRoad({ ...road, nodes }, (_, index) => cuts.has(index))) {
      const tileKey = tileKeyBetween(piece.nodes[0]!, piece.nodes[1]!);
      if (!tiles.has(tileKey)) tiles.set(tileKey, []);
      tiles.get(tileKey)!.push(simplified(piece));
    }
  }
  return tiles;
}

const tileKeyBetween = (from: number, to: number): number =>
  keyAt(tileOf((xOf(from) + xOf(to)) / 2), tileOf((yOf(from) + yOf(to)) / 2));

function withSideCrossings(nodes: number[]): number[] {
  const result = nodes.slice(0, 1);
  for (const to of nodes.slice(1)) {
    const from = result.at(-1)!;
    const [x, y, toX, toY] = [xOf(from), yOf(from), xOf(to), yOf(to)];
    for (const share of [...sideCrossings(x, toX), ...sideCrossings(y, toY)].sort((a, b) => a - b)) {
      const crossing = nodeAt(Math.round(x + (toX - x) * share), Math.round(y + (toY - y) * share));
      if (crossing !== result.at(-1)) result.push(crossing);
    }
    result.push(to);
  }
  return result;
}

/** How far from one coordinate to another, between 0 and 1, each tile side strictly between them lies. */
function sideCrossings(fromSteps: number, toSteps: number): number[] {
  const firstSide = tileOf(Math.min(fromSteps, toSteps)) + 1;
  const lastSide = tileOf(Math.max(fromSteps, toSteps) - 1);
  return range(firstSide, lastSide + 1).map(
    (side) => (side * TILE_STEPS - fromSteps) / (toSteps - fromSteps),
  );
}

function simplified(road: Road): Road {
  const points = road.nodes.map((node) => ({ x: xOf(node), y: yOf(node) }));
  const kept = simplify(points, SIMPLIFY_TOLERANCE_STEPS, true).map(({ x, y }) => nodeAt(x, y));
  // A tiny hook can shrink to no length, and then has no direction.
  if (kept.some((point, index) => point === kept[index - 1])) return road;
  return { ...road, nodes: [firstNode(road), ...kept.slice(1, -1), lastNode(road)] };
}
