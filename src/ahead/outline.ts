import pointInPolygon from 'point-in-polygon-hao';
import { boxAround, distanceM, rulerAt, type Box, type LonLat } from '../geo/geometry.ts';
import type { HazardGeometry } from '../hazards/hazard.ts';
import { indexByBox } from './box-index.ts';
import { boxOf, type Line } from './lines.ts';
import { oncePer } from './once-per.ts';

export type Stretch = Extract<HazardGeometry, { type: 'MultiLineString' }>;
export type Area = Extract<HazardGeometry, { type: 'MultiPolygon' }>;

const SEGMENTS_PER_PIECE = 8;

export function linesOf(geometry: HazardGeometry): Line[] {
  if (geometry.type === 'Point') return [[geometry.coordinates]];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

const pieceFinder = oncePer((shape: Stretch | Area) => {
  const pieces: Line[] = [];
  for (const line of linesOf(shape)) {
    for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_PIECE)
      pieces.push(line.slice(start, start + SEGMENTS_PER_PIECE + 1));
  }
  return indexByBox(pieces, (piece) => boxOf([piece]));
});

/** The short pieces of a stretch, or of an area's border, that may touch the box. */
export const piecesIn = (shape: Stretch | Area, box: Box): Line[] => pieceFinder(shape)(box);

const lastAnswers = new WeakMap<Area, { position: LonLat; inside: boolean }>();

/** An area can have 14,000 corners, so it is tested afresh only where its border may have been crossed. */
export function isInside(area: Area, position: LonLat): boolean {
  const last = lastAnswers.get(area);
  const inside =
    last && piecesIn(area, boxOf([[last.position, position]])).length === 0
      ? last.inside
      : area.coordinates.some((rings) => pointInPolygon(position, closedRings(rings)) !== false);
  lastAnswers.set(area, { position, inside });
  return inside;
}

/** The library refuses a ring that does not end where it began. */
const closedRings = oncePer((rings: LonLat[][]) =>
  rings.flatMap((ring) => (ring[0] ? [ring.concat([ring[0]])] : [])),
);

export function isWithin(geometry: HazardGeometry, position: LonLat, radiusM: number): boolean {
  if (geometry.type === 'Point') return distanceM(position, geometry.coordinates) <= radiusM;
  // Settles most shapes without building their index.
  if (linesOf(geometry).some(([start]) => start && distanceM(position, start) <= radiusM)) return true;
  const ruler = rulerAt(position[1]);
  const comesClose = (piece: Line): boolean =>
    piece.some((to, i) => i > 0 && ruler.pointToSegmentDistance(position, piece[i - 1]!, to) <= radiusM);
  return (
    piecesIn(geometry, boxAround(position, radiusM)).some(comesClose) ||
    (geometry.type === 'MultiPolygon' && isInside(geometry, position))
  );
}
