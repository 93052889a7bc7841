import type { Box, LonLat } from '../geo/geometry.ts';

/** A piece of road between two nodes, alike along its whole length. */
export interface RoadEdge {
  /** Unique in the pack, and the same each time its tile is decoded. */
  readonly id: number;
  readonly fromNode: number;
  readonly toNode: number;
  /** From `fromNode` to `toNode`. */
  readonly line: readonly LonLat[];
  readonly lengthM: number;
  /** As `parseRoadNumbers` spells them. Ramps and roundabouts may have none. */
  readonly roadNumbers: readonly string[];
  readonly kind: 'road' | 'ramp' | 'roundabout';
  /** Traffic runs only from `fromNode` to `toNode`. */
  readonly oneWay: boolean;
  readonly bridge: boolean;
  readonly tunnel: boolean;
}

/** The bundled road map, decoded only where it is asked about. No method throws. */
export interface RoadPack {
  /** At least every edge that touches the box. */
  edgesIn(box: Box): RoadEdge[];
  /** Every edge that starts or ends at a node, whichever tile it lies in. */
  edgesAt(node: number): readonly RoadEdge[];
  /** False outside the mapped area, and where the pack is damaged. */
  covers(position: LonLat): boolean;
}
