import { angleBetweenDeg, bearingDeg, rulerAt, type Box, type LonLat } from '../geo/geometry.ts';

export type Line = readonly LonLat[];

export function boxOf(lines: readonly Line[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of lines) {
    for (const point of line) {
      if (point[0] < box[0]) box[0] = point[0];
      if (point[1] < box[1]) box[1] = point[1];
      if (point[0] > box[2]) box[2] = point[0];
      if (point[1] > box[3]) box[3] = point[1];
    }
  }
  return box;
}

/** The angle at which two lines cross, 0 to 90, whichever way each is drawn. */
export const crossingAngleDeg = (aDeg: number, bDeg: number): number =>
  90 - Math.abs(90 - angleBetweenDeg(aDeg, bDeg));

/** The bearing of each segment that passes within the radius. */
export function bearingsNear(line: Line, position: LonLat, radiusM: number): number[] {
  const ruler = rulerAt(position[1]);
  return line.flatMap((to, i) =>
    i > 0 && ruler.pointToSegmentDistance(position, line[i - 1]!, to) <= radiusM
      ? [bearingDeg(line[i - 1]!, to)]
      : [],
  );
}
