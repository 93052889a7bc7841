import { z } from 'zod';
import type { LonLat } from '../../geo/geometry.ts';
import { parseRoadNumbers } from '../../hazards/road-number.ts';
import { hazardRecord, rememberingReader, toUpdate } from '../records.ts';
import type { Feed, FeedRecord } from '../road-data-source.ts';
import { freeText, inessential, peek, providerId } from '../values.ts';
import type { Ask } from './client.ts';
import { within } from './query.ts';
import { wktPoint } from './wkt.ts';

const CAMERA = { name: 'TrafficSafetyCamera', namespace: 'Road.Infrastructure', version: '1' };
const FIELDS = { INCLUDE: ['Id', 'Deleted', 'Name', 'Bearing', 'RoadNumber', 'Geometry.WGS84'] };
const ID_PREFIX = 'trafikverket:camera:';

const camera = z.object({
  Id: providerId.nullish(),
  Name: freeText,
  Bearing: inessential(z.number().min(0).max(360)),
  RoadNumber: freeText,
  Geometry: z.object({ WGS84: wktPoint }),
});

/** The two cameras of a pair can share a pole, so the bearing is part of it. */
const derivedId = ([lon, lat]: LonLat, lensDeg = 0): string =>
  [lon * 1e5, lat * 1e5, lensDeg].map((part) => Math.round(part).toString(36)).join('-');

function readCamera(raw: unknown): FeedRecord | null {
  if (peek(raw, 'Deleted') === true) return null;
  const { Id, Name, Bearing: lensDeg, RoadNumber, Geometry } = camera.parse(raw);
  return hazardRecord({
    id: `${ID_PREFIX}${Id ?? derivedId(Geometry.WGS84, lensDeg)}`,
    type: 'camera',
    geometry: { type: 'Point', coordinates: Geometry.WGS84 },
    roadNumber: parseRoadNumbers(RoadNumber)[0] ?? null,
    // The lens faces the traffic that it watches, and 0 stands for "not given".
    bearingDeg: lensDeg ? (lensDeg + 180) % 360 : null,
    severity: 1,
    evidence: { kind: 'reported' },
    description: Name?.trim() ?? '',
    validFromMs: null,
    validToMs: null,
    source: 'roadAuthority',
    stationId: null,
  });
}

export function cameraFetcher(ask: Ask): Feed['fetch'] {
  const read = rememberingReader({ idPrefix: ID_PREFIX, peekId: (raw) => peek(raw, 'Id'), read: readCamera });
  return async (request) => {
    const area = within('Geometry.WGS84', request.box);
    const { raws, extent } = await ask({ type: CAMERA, area, fields: FIELDS }, request.signal);
    return toUpdate(request, read(raws), { extent });
  };
}
