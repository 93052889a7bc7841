import CheapRuler from 'cheap-ruler';

/** WGS 84 degrees, in GeoJSON order. */
export type LonLat = [lon: number, lat: number];

export type Box = [west: number, south: number, east: number, north: number];

const rulers = new Map<number, CheapRuler>();

/** Flat-earth measurements in metres, within 0.2 % over the distances that warnings concern. */
export function rulerAt(lat: number): CheapRuler {
  const tenthsOfDegree = Math.round(lat * 10);
  let ruler = rulers.get(tenthsOfDegree);
  if (!ruler) rulers.set(tenthsOfDegree, (ruler = new CheapRuler(tenthsOfDegree / 10, 'meters')));
  return ruler;
}

export const distanceM = (from: LonLat, to: LonLat): number => rulerAt(from[1]).distance(from, to);

/** Clockwise from north, 0 to 360. */
export const bearingDeg = (from: LonLat, to: LonLat): number =>
  (rulerAt(from[1]).bearing(from, to) + 360) % 360;

/** The smaller angle between two bearings, 0 to 180. */
export const angleBetweenDeg = (aDeg: number, bDeg: number): number =>
  Math.abs(((((aDeg - bDeg) % 360) + 540) % 360) - 180);

export const boxAround = (centre: LonLat, radiusM: number): Box =>
  rulerAt(centre[1]).bufferPoint(centre, radiusM);

export const boxContains = (outer: Box, inner: Box): boolean =>
  outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3];
