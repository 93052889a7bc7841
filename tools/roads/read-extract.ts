import { sortedIndex } from 'es-toolkit/compat';
import { WayCollector, type Extract } from './extract.ts';
import { readOsmBlocks } from './osm-file.ts';
import { gridPointAt } from './road.ts';

/** Reads a file twice, ways and then nodes: a country has too many nodes to keep until its ways come. */
export async function readExtract(path: string, onProgress: (share: number) => void): Promise<Extract> {
  const ways = new WayCollector();
  let unreadNodes = 0;
  for await (const block of readOsmBlocks(path, (share) => onProgress(share / 2))) {
    for (const element of block) {
      if (element.type === 'node') unreadNodes++;
      else if (element.type === 'way' && element.tags) ways.add(element.tags, element.refs);
    }
  }

  const nodes = new NodeTable(ways.neededNodeIds());
  for await (const block of readOsmBlocks(path, (share) => onProgress((1 + share) / 2))) {
    for (const element of block) {
      if (element.type !== 'node') continue;
      nodes.offer(element.id, element.lon, element.lat);
      unreadNodes--;
    }
    if (unreadNodes === 0) break;
  }

  const extract = ways.toExtract((id) => nodes.gridPointOf(id));
  if (!extract.roads.some((road) => road.traits.roadNumbers.length > 0)) {
    throw new Error('the extract holds no numbered roads');
  }
  return extract;
}

/** The grid points of chosen nodes, in 16 bytes each. */
class NodeTable {
  private readonly sortedIds: Float64Array;
  private readonly gridPoints: Float64Array;
  private cursor = 0;

  constructor(sortedIds: Float64Array) {
    this.sortedIds = sortedIds;
    this.gridPoints = new Float64Array(sortedIds.length).fill(NaN);
  }

  offer(id: number, lon: number, lat: number): void {
    if (this.seek(id)) this.gridPoints[this.cursor] = gridPointAt([lon, lat]);
  }

  gridPointOf(id: number): number | undefined {
    const point = this.seek(id) ? this.gridPoints[this.cursor] : undefined;
    return Number.isNaN(point) ? undefined : point;
  }

  /** Files list nodes by rising id as a rule, so most ids fall in the gap that the cursor is at. */
  private seek(id: number): boolean {
    const ids = this.sortedIds;
    if (id > (ids[this.cursor] ?? Infinity) || id <= (ids[this.cursor - 1] ?? -Infinity)) {
      this.cursor = sortedIndex(ids, id);
    }
    return ids[this.cursor] === id;
  }
}
