import { isEqual } from 'es-toolkit';
import type { LonLat } from '../../src/geo/geometry.ts';
import type { TaggedLine } from '../../tools/roads/pack-from-lines.ts';

export interface Road extends TaggedLine {
  /** Two of the road's coordinates, in its own order. */
  bridge?: [from: LonLat, to: LonLat];
}

/** -1 if the road does not pass through the place. */
export const indexOn = ({ coordinates }: Road, place: LonLat): number =>
  coordinates.findIndex((other) => isEqual(other, place));

/** As in OpenStreetMap, a bridge is a line of its own. */
export function linesOf(road: Road): TaggedLine[] {
  const { tags, coordinates, bridge } = road;
  if (!bridge) return [{ tags, coordinates }];
  const [from, to] = [indexOn(road, bridge[0]), indexOn(road, bridge[1])];
  return [
    { tags, coordinates: coordinates.slice(0, from + 1) },
    { tags: { ...tags, bridge: 'yes', layer: '1' }, coordinates: coordinates.slice(from, to + 1) },
    { tags, coordinates: coordinates.slice(to) },
  ];
}
