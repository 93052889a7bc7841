import { z } from 'zod';
import type { LonLat } from '../geo/geometry.ts';
import type { HazardGeometry } from '../hazards/hazard.ts';

/** Perhaps with a height after it. */
const isPosition = (value: unknown): value is LonLat =>
  Array.isArray(value) &&
  typeof value[0] === 'number' &&
  typeof value[1] === 'number' &&
  Math.abs(value[0]) <= 180 &&
  Math.abs(value[1]) <= 90 &&
  // 0, 0 is what a register holds when it has no position.
  (value[0] !== 0 || value[1] !== 0);

const withoutHeight = (point: LonLat): LonLat => (point.length === 2 ? point : [point[0], point[1]]);

export const position = z.custom<LonLat>(isPosition, 'Not a position').transform(withoutHeight);

/** One check for a whole line: a schema for each vertex would cost more than all the rest of a refresh. */
const positions = (fewest: number): z.ZodType<LonLat[]> =>
  z
    .custom<LonLat[]>(
      (value) => Array.isArray(value) && value.length >= fewest && value.every(isPosition),
      `Not a list of ${fewest} or more positions`,
    )
    .transform((points) => points.map(withoutHeight));

function closed(points: LonLat[]): LonLat[] {
  const [first, last] = [points[0]!, points[points.length - 1]!];
  return first[0] === last[0] && first[1] === last[1] ? points : [...points, first];
}

const line = positions(2);
const ring = positions(3).transform(closed);
/** SMHI's own examples also give a polygon as one bare ring. */
const polygon = z.union([z.array(ring).min(1), ring.transform((outline) => [outline])]);

const simpleGeometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
]);

/** One GeoJSON geometry, as a hazard's. */
export const geometry = simpleGeometry.transform((shape): HazardGeometry => {
  if (shape.type === 'LineString') return { type: 'MultiLineString', coordinates: [shape.coordinates] };
  return shape.type === 'Polygon' ? { type: 'MultiPolygon', coordinates: [shape.coordinates] } : shape;
});

const parts: z.ZodType<HazardGeometry[]> = z.lazy(() =>
  z.union([
    z.object({ features: z.array(parts) }).transform(({ features }) => features.flat()),
    z.object({ geometries: z.array(parts) }).transform(({ geometries }) => geometries.flat()),
    z
      .object({ type: z.literal('Feature'), geometry: parts.nullish() })
      .transform((feature) => feature.geometry ?? []),
    geometry.transform((part) => [part]),
  ]),
);

function merge(shapes: HazardGeometry[]): HazardGeometry {
  const areas = shapes.flatMap((shape) => (shape.type === 'MultiPolygon' ? shape.coordinates : []));
  if (areas.length > 0) return { type: 'MultiPolygon', coordinates: areas };
  const lines = shapes.flatMap((shape) => (shape.type === 'MultiLineString' ? shape.coordinates : []));
  return lines.length > 0 ? { type: 'MultiLineString', coordinates: lines } : shapes[0]!;
}

/** A geometry, a feature or a collection, as one hazard's geometry: its areas, or failing that its lines. */
export const anyGeoJson = parts.refine((shapes) => shapes.length > 0, 'No geometry').transform(merge);

/** Its features are left to be validated one by one. */
export const featureCollection = z.object({ features: z.array(z.unknown()) });
