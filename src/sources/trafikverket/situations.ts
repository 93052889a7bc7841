import { z } from 'zod';
import { angleBetweenDeg, bearingDeg, distanceM, type LonLat } from '../../geo/geometry.ts';
import type { Hazard, HazardGeometry, HazardType } from '../../hazards/hazard.ts';
import { parseRoadNumbers } from '../../hazards/road-number.ts';
import { hazardRecord, rememberingReader, toUpdate } from '../records.ts';
import type { Feed, FeedRecord } from '../road-data-source.ts';
import { MIN_LEG_M, STRAIGHT_LINE_DEG } from '../thresholds.ts';
import { freeText, inessential, joinTexts, peek, providerId } from '../values.ts';
import type { Ask } from './client.ts';
import { either, equals, intersects, oneOf, within } from './query.ts';
import { onSchedule, schedule, type Schedule } from './schedule.ts';
import { swedishTimeMs } from './swedish-time.ts';
import { wktGeometry } from './wkt.ts';

const SITUATION = { name: 'Situation', namespace: 'Road.TrafficInfo', version: '1.6' };
const ID_PREFIX = 'trafikverket:situation:';

const TYPE_BY_MESSAGE_TYPE = new Map<string, HazardType>([
  ['Accident', 'accident'],
  ['AnimalPresenceObstruction', 'animal'],
  ['WeatherRelatedRoadConditions', 'slippery'],
  ['NonWeatherRelatedRoadConditions', 'slippery'],
]);

/** Every field is optional, and an accident without a type is still known by its icon. */
const ACCIDENT_ICON = 'roadAccident';

/** DATEX II files potholes and missing markings together with oil, mud and loose gravel. */
const NOT_SLIPPERY = ['roadSurfaceInPoorCondition', 'roadMarkingNotPresent'];

/** The code rates the effect on traffic, and about half of all deviations have none. */
const SEVERITY_BY_CODE: Record<number, Hazard['severity']> = { 1: 1, 2: 1, 4: 2, 5: 3 };

/** Enough to tell whether the rest is worth reading. */
const heading = z
  .object({
    MessageTypeValue: z.string().optional(),
    MessageCodeValue: freeText,
    IconId: freeText,
    Suspended: z.boolean().nullish(),
  })
  .refine(
    ({ MessageTypeValue, IconId }) => MessageTypeValue ?? IconId === ACCIDENT_ICON,
    'No MessageTypeValue',
  );

/** The line if it can be read, since the point may lie far along it. */
const place = z.union(
  [
    z.object({ Line: z.object({ WGS84: wktGeometry }) }).transform(({ Line }) => Line.WGS84),
    z.object({ Point: z.object({ WGS84: wktGeometry }) }).transform(({ Point }) => Point.WGS84),
    z.object({ WGS84: wktGeometry }).transform(({ WGS84 }) => WGS84),
  ],
  'No readable line or point',
);

const details = z.object({
  Id: providerId,
  Geometry: place,
  StartTime: swedishTimeMs.nullish(),
  EndTime: swedishTimeMs.nullish(),
  Schedule: inessential(schedule),
  RoadNumber: freeText,
  AffectedDirectionValue: freeText,
  SeverityCode: inessential(z.number()),
  MessageCode: freeText,
  Message: freeText,
  LocationDescriptor: freeText,
});

const FIELDS = [...Object.keys(heading.shape), ...Object.keys(details.shape)]
  .flatMap((name) => (name === 'Geometry' ? ['Geometry.Point.WGS84', 'Geometry.Line.WGS84'] : name))
  .map((name) => `Deviation.${name}`);

/** The heading of traffic that follows a line from its start, or null if no one heading fits all of it. */
function headingAlong(geometry: HazardGeometry): number | null {
  if (geometry.type !== 'MultiLineString') return null;
  const corners: LonLat[] = [];
  for (const point of geometry.coordinates.flat()) {
    const last = corners[corners.length - 1];
    if (!last || distanceM(last, point) >= MIN_LEG_M) corners.push(point);
  }
  if (corners.length < 2) return null;
  const overallDeg = bearingDeg(corners[0]!, corners[corners.length - 1]!);
  const legsDeg = corners.slice(1).map((to, index) => bearingDeg(corners[index]!, to));
  return legsDeg.every((legDeg) => angleBetweenDeg(legDeg, overallDeg) <= STRAIGHT_LINE_DEG)
    ? overallDeg
    : null;
}

interface Deviation {
  record: FeedRecord;
  periods: Schedule | undefined;
}

function readDeviation(raw: unknown): Deviation | null {
  const { MessageTypeValue = 'Accident', MessageCodeValue = '', Suspended } = heading.parse(raw);
  const type = TYPE_BY_MESSAGE_TYPE.get(MessageTypeValue);
  if (!type || Suspended || NOT_SLIPPERY.includes(MessageCodeValue)) return null;
  const wire = details.parse(raw);
  const record = hazardRecord({
    id: `${ID_PREFIX}${wire.Id}`,
    type,
    geometry: wire.Geometry,
    roadNumber: parseRoadNumbers(wire.RoadNumber)[0] ?? null,
    bearingDeg: wire.AffectedDirectionValue === 'OneDirection' ? headingAlong(wire.Geometry) : null,
    severity: SEVERITY_BY_CODE[wire.SeverityCode ?? 0] ?? 2,
    evidence: { kind: 'reported' },
    description: joinTexts([wire.Message ?? wire.MessageCode, wire.LocationDescriptor]),
    validFromMs: wire.StartTime ?? null,
    validToMs: wire.EndTime ?? null,
    source: 'roadAuthority',
    stationId: null,
  });
  return { record, periods: wire.Schedule };
}

function recordAt(nowMs: number, { record, periods }: Deviation): FeedRecord {
  if (!periods) return record;
  return { ...record, hazards: record.hazards.flatMap((hazard) => onSchedule(hazard, periods, nowMs) ?? []) };
}

/** A filter picks whole situations, so their closures and roadworks come along too. */
const deviationsOf = (situation: unknown): unknown =>
  peek(situation, 'Deleted') === true ? [] : peek(situation, 'Deviation');

/**
 * Accidents, animals, ice and oil. A box holds few, so they are fetched whole. A change id would never
 * tell of a situation that has lost its accident and kept its road closure.
 */
export function situationFetcher(ask: Ask): Feed['fetch'] {
  const read = rememberingReader({
    idPrefix: ID_PREFIX,
    peekId: (raw) => peek(raw, 'Id'),
    read: readDeviation,
  });
  return async (request) => {
    const { box, nowMs, signal } = request;
    const query = {
      type: SITUATION,
      area: either(
        within('Deviation.Geometry.Point.WGS84', box),
        intersects('Deviation.Geometry.Line.WGS84', box),
      ),
      filter: either(
        oneOf('Deviation.MessageTypeValue', [...TYPE_BY_MESSAGE_TYPE.keys()]),
        equals('Deviation.IconId', ACCIDENT_ICON),
      ),
      fields: { INCLUDE: ['Deleted', ...FIELDS] },
    };
    const { raws, extent } = await ask(query, signal);
    const { items, malformed } = read(raws.flatMap(deviationsOf));
    const records = items.map((deviation) => deviation && recordAt(nowMs, deviation));
    return toUpdate(request, { items: records, malformed }, { extent });
  };
}
