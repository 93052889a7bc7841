import type { Box } from '../../geo/geometry.ts';

/** The service refuses a box that reaches outside this one. */
const ACCEPTED: Box = [20, 59, 32, 71];

/**
 * Mainland Finland, from south to north. It follows the land borders, but stays up to 45 km inside the
 * west coast: a car on that coast still reaches it, and one across the sea does not.
 */
const MAINLAND: Box[] = [
  [22, 59.8, 31.6, 63.5],
  [23, 63.5, 31, 64.5],
  [24, 64.5, 30.5, 65.7],
  [23.4, 65.7, 30.2, 68],
  [22.4, 68, 29.4, 70.1],
  [20.5, 68.4, 22.4, 69.4],
];

/** A box reaches 100 km or more from the car. Its outer 50 km are not worth Finland's large replies. */
const FRINGE = { lonDeg: 1, latDeg: 0.5 };

function overlap(a: Box, b: Box): Box | null {
  const shared: Box = [
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ];
  return shared[0] < shared[2] && shared[1] < shared[3] ? shared : null;
}

export function reachesFinland([west, south, east, north]: Box): boolean {
  const { lonDeg, latDeg } = FRINGE;
  const core: Box = [west + lonDeg, south + latDeg, east - lonDeg, north - latDeg];
  return MAINLAND.some((part) => overlap(part, core) !== null);
}

/** Null if nothing is left of the box. */
export const acceptedPartOf = (box: Box): Box | null => overlap(box, ACCEPTED);
