import QuickLRU from 'quick-lru';
import { angleBetweenDeg, boxAround, type LonLat } from '../geo/geometry.ts';
import type { RoadEdge, RoadPack } from '../roads/road-pack.ts';
import { createLink, feetOn, type Foot, type Link } from './link.ts';
import { SHARPEST_TURN_DEG } from './thresholds.ts';

/** Several times what lies within reach on a city's main roads, and keeps memory flat on a long drive. */
export const CACHED_LINKS = 1000;

export const turnDeg = (from: Link, to: Link): number => angleBetweenDeg(from.endDeg, to.startDeg);

/** The road pack as a car can drive it. */
export class RoadGraph {
  private readonly pack: RoadPack;
  private readonly links = new QuickLRU<number, Link[]>({ maxSize: CACHED_LINKS });
  private readonly exits = new QuickLRU<number, Link[]>({ maxSize: CACHED_LINKS });

  constructor(pack: RoadPack) {
    this.pack = pack;
  }

  feetNear(position: LonLat, radiusM: number, wanted?: (courseDeg: number) => boolean): Foot[] {
    return feetOn(this.linksOf(this.pack.edgesIn(boxAround(position, radiusM))), position, radiusM, wanted);
  }

  /** The links that a car can take at the end of this one, without turning round. */
  exitsOf(link: Link): Link[] {
    return this.exits.getOrInsertComputed(link.key, () =>
      this.linksOf(this.pack.edgesAt(link.toNode).filter(({ id }) => id !== link.edge.id)).filter(
        (exit) => exit.fromNode === link.toNode && turnDeg(link, exit) <= SHARPEST_TURN_DEG,
      ),
    );
  }

  private linksOf(edges: readonly RoadEdge[]): Link[] {
    return edges.flatMap((edge) =>
      this.links.getOrInsertComputed(edge.id, () =>
        edge.oneWay ? [createLink(edge, true)] : [createLink(edge, true), createLink(edge, false)],
      ),
    );
  }
}
