import type { Box, LonLat } from '../geo/geometry.ts';

/** What holds along the whole length of an edge. */
export interface RoadTraits {
  /** As `parseRoadNumbers` spells them. Ramps and roundabouts may have none. */
  readonly roadNumbers: readonly string[];
  readonly kind: 'road' | 'ramp' | 'roundabout';
  /** Traffic runs only from `fromNode` to `toNode`. */
  readonly oneWay: boolean;
  readonly bridge: boolean;
  readonly tunnel: boolean;
}

/**
 * A piece of road between two different nodes. It ends at a junction, where its traits change and at
 * the side of its tile, so one bridge can be several edges.
 */
export interface RoadEdge extends RoadTraits {
  /** Unique in the pack, and the same each time its tile is decoded. */
  readonly id: number;
  /** Node ids take up to 53 bits. */
  readonly fromNode: number;
  readonly toNode: number;
  /** From `fromNode` to `toNode`. Neighbouring points are never equal. */
  readonly line: readonly LonLat[];
  readonly box: Box;
  readonly lengthM: number;
}

/** The bundled road map, decoded only where it is asked about. No method throws. */
export interface RoadPack {
  /** Made from invented lines, not from a map, and so unfit for a release. */
  readonly invented: boolean;
  /** At least every edge that touches the box. */
  edgesIn(box: Box): RoadEdge[];
  /** Every edge that starts or ends at a node, whichever tile it lies in. */
  edgesAt(node: number): readonly RoadEdge[];
  /** False outside the mapped area, and where the pack is damaged. */
  covers(position: LonLat): boolean;
}
