import type { Box, LonLat } from '../../src/geo/geometry.ts';

/** A record as a provider sends it. */
export type WireRecord = Record<string, unknown>;

export type Endpoint =
  | 'situations'
  | 'roadConditions'
  | 'measurepoints'
  | 'cameras'
  | 'smhiWarnings'
  | 'fintrafficMessages'
  | 'fintrafficStations'
  | 'fintrafficReadings';

export type ProviderRecords = Record<Endpoint, WireRecord[]>;

export interface Received {
  url: URL;
  method: string;
  headers: Headers;
  body: string;
  signal: AbortSignal;
}

export const isoTime = (atMs: number | undefined): string | undefined =>
  atMs === undefined ? undefined : new Date(atMs).toISOString();

export function checksum(text: string): number {
  let sum = 0;
  for (let index = 0; index < text.length; index++) sum = Math.imul(sum ^ text.charCodeAt(index), 16_777_619);
  return sum >>> 0;
}

export function withEtag({ headers }: Received, document: unknown): Response {
  const text = JSON.stringify(document);
  const ETag = `W/"${checksum(text)}"`;
  return headers.get('If-None-Match') === ETag
    ? new Response(null, { status: 304, headers: { ETag } })
    : new Response(text, { headers: { ETag, 'Content-Type': 'application/json' } });
}

/** Every position in GeoJSON coordinates of any depth. */
export function verticesOf(coordinates: unknown): LonLat[] {
  if (!Array.isArray(coordinates)) return [];
  return typeof coordinates[0] === 'number' ? [coordinates as LonLat] : coordinates.flatMap(verticesOf);
}

export const isInside = ([lon, lat]: LonLat, [west, south, east, north]: Box): boolean =>
  lon >= west && lon <= east && lat >= south && lat <= north;
