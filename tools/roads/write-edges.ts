import { groupBy, minBy } from 'es-toolkit';
import type { PbfWriter } from 'pbf';
import { EDGE_FLAG, NUMBER_SEPARATOR } from '../../src/roads/format.ts';
import { columnOf, levelOf, nodeAt, rowOf, TILE_STEPS, xOf, yOf } from '../../src/roads/grid.ts';
import type { RoadTraits } from '../../src/roads/road-pack.ts';
import { endsOf, firstNode, lastNode, type Road } from './road.ts';

/** Writes a tile's content, as `readTile` reads it. */
export function writeEdges(writer: PbfWriter, edges: Road[], tileKey: number): void {
  let pen = nodeAt(columnOf(tileKey) * TILE_STEPS, rowOf(tileKey) * TILE_STEPS);
  const movePenTo = (node: number): void => {
    writer.writeSVarint(xOf(node) - xOf(pen));
    writer.writeSVarint(yOf(node) - yOf(pen));
    pen = node;
  };

  let previousNumbers = '';
  for (const edge of inDrawingOrder(edges, pen)) {
    const numbers = numbersOf(edge);
    const levels = endsOf(edge).map(levelOf);
    const flags =
      flagsOf(edge.traits) |
      (numbers === previousNumbers ? 0 : EDGE_FLAG.numbers) |
      (stepsBetween(pen, firstNode(edge)) > 0 ? EDGE_FLAG.jump : 0) |
      (levels.some(Boolean) ? EDGE_FLAG.levels : 0);
    writer.writeVarint(flags);
    if (flags & EDGE_FLAG.numbers) writer.writeString(numbers);
    if (flags & EDGE_FLAG.jump) movePenTo(firstNode(edge));
    if (flags & EDGE_FLAG.levels) for (const level of levels) writer.writeVarint(level);
    writer.writeVarint(edge.nodes.length);
    edge.nodes.slice(1).forEach(movePenTo);
    previousNumbers = numbers;
  }
}

const numbersOf = (edge: Road): string => edge.traits.roadNumbers.join(NUMBER_SEPARATOR);

const stepsBetween = (from: number, to: number): number =>
  Math.hypot(xOf(to) - xOf(from), yOf(to) - yOf(from));

const flagsOf = ({ kind, oneWay, bridge, tunnel }: RoadTraits): number =>
  (kind === 'road' ? 0 : EDGE_FLAG[kind]) |
  (oneWay ? EDGE_FLAG.oneWay : 0) |
  (bridge ? EDGE_FLAG.bridge : 0) |
  (tunnel ? EDGE_FLAG.tunnel : 0);

/** Road by road, and always the nearest edge next, so that most edges need neither numbers nor a jump. */
function* inDrawingOrder(edges: Road[], pen: number): Generator<Road> {
  for (const sameNumbers of Object.values(groupBy(edges, numbersOf))) {
    const waiting = new Set(sameNumbers);
    while (waiting.size > 0) {
      const next = minBy([...waiting], (edge) => stepsBetween(pen, firstNode(edge)))!;
      waiting.delete(next);
      pen = lastNode(next);
      yield next;
    }
  }
}
