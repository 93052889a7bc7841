import { memoize } from 'es-toolkit';
import type { LonLat } from '../../src/geo/geometry.ts';
import { buildPack } from './build-pack.ts';
import { WayCollector } from './extract.ts';
import { gridPointAt } from './road.ts';

export interface TaggedLine {
  /** As in OpenStreetMap: `{ highway: 'motorway', ref: 'E 4' }`. */
  tags: Record<string, string>;
  coordinates: readonly LonLat[];
}

/** A pack of invented roads, marked as such. Lines join where their coordinates are equal. */
export function packFromLines(lines: Iterable<TaggedLine>): Uint8Array {
  const gridPoints: number[] = [];
  const nodeIdOf = memoize((position: LonLat) => gridPoints.push(gridPointAt(position)) - 1, {
    getCacheKey: String,
  });
  const ways = new WayCollector();
  for (const { tags, coordinates } of lines)
    ways.add(
      tags,
      coordinates.map((position) => nodeIdOf(position)),
    );
  return buildPack([ways.toExtract((id) => gridPoints[id])], { invented: true }).bytes;
}
