import { range, windowed } from 'es-toolkit';
import { bearingDeg, distanceM, rulerAt, type LonLat } from '../../src/geo/geometry.ts';

/** In the forests of inland Sweden, more than one privacy box away from any border. */
const ORIGIN: LonLat = [15.5437, 61.1283];
/** About as dense as a surveyed road's points. */
const POINT_SPACING_M = 40;
const RING_POINTS = 16;

export const ruler = rulerAt(ORIGIN[1]);

export const at = (eastM: number, northM: number): LonLat => ruler.offset(ORIGIN, eastM, northM);

/** The place `alongM` into a line and `rightM` to the right of it. */
export function beside(line: LonLat[], alongM: number, rightM: number): LonLat {
  const behind = ruler.along(line, alongM - POINT_SPACING_M);
  const ahead = ruler.along(line, alongM + POINT_SPACING_M);
  return ruler.destination(ruler.along(line, alongM), rightM, bearingDeg(behind, ahead) + 90);
}

const between = (from: LonLat, to: LonLat, share: number): LonLat => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

export const pairs = <T>(items: T[]): [T, T][] => windowed(items, 2) as [T, T][];

function bezier(controls: LonLat[], share: number): LonLat[] {
  if (controls.length === 1) return controls;
  const closer = pairs(controls).map(([from, to]) => between(from, to, share));
  return bezier(closer, share);
}

/**
 * A smooth line that passes exactly through each given place, so that roads can meet there. If it
 * ends where it began, the seam is smooth too.
 */
export function curveThrough(...places: LonLat[]): LonLat[] {
  const [beforeFirst, afterLast] = places[0] === places.at(-1) ? [places.at(-2), places[1]] : [];
  const knots = places.map((place, index) => {
    const towards = (other = place): LonLat => between(place, other, 1 / (distanceM(place, other) || 1));
    const [before, after] = [places[index - 1] ?? beforeFirst, places[index + 1] ?? afterLast];
    return { place, headingDeg: bearingDeg(towards(before), towards(after)) };
  });
  const bends = pairs(knots).flatMap(([from, to]) => {
    const spanM = distanceM(from.place, to.place);
    const controls = [
      from.place,
      ruler.destination(from.place, spanM / 3, from.headingDeg),
      ruler.destination(to.place, -spanM / 3, to.headingDeg),
      to.place,
    ];
    const steps = Math.ceil(spanM / POINT_SPACING_M);
    return range(steps).flatMap((step) => bezier(controls, step / steps));
  });
  return [...bends, ...places.slice(-1)];
}

/** A closed ring, anticlockwise as Swedish roundabouts run. */
export const ringAround = (centre: LonLat, radiusM: number): LonLat[] =>
  range(RING_POINTS + 1).map((step) =>
    ruler.destination(centre, radiusM, (360 - (step * 360) / RING_POINTS) % 360),
  );
