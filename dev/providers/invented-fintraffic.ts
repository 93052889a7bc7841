// Invented records in Fintraffic's wire shapes.
import type { Geometry } from 'geojson';
import type { LonLat } from '../../src/geo/geometry.ts';
import { isoTime, type WireRecord } from './wire.ts';

interface MessageFacts {
  id: string;
  geometry: Geometry | null;
  /** Stock phrases: "Onnettomuus" (accident), "Poroja tiellä" (reindeer), "Huono ajokeli" (poor conditions). */
  phrases: string[];
  /** "general", "accident report", "unconfirmed observation", "ended". */
  kind?: string;
  title?: string;
  road?: number;
  fromMs?: number;
  toMs?: number;
}

export function inventedFintrafficMessage(facts: MessageFacts): WireRecord {
  const {
    id,
    geometry,
    phrases,
    kind = 'general',
    title = 'Keksitty liikennetiedote.',
    road,
    fromMs,
    toMs,
  } = facts;
  const announcement = {
    language: 'fi',
    title,
    locationDetails: road
      ? { roadAddressLocation: { primaryPoint: { roadAddress: { road } }, direction: 'pos' } }
      : {},
    features: phrases.map((name) => ({ name })),
    timeAndDuration: { startTime: isoTime(fromMs), endTime: isoTime(toMs) },
  };
  return {
    type: 'Feature',
    geometry,
    properties: { situationId: id, trafficAnnouncementType: kind, announcements: [announcement] },
  };
}

/** `name` is like "vt29_Tornio_Keksitty". */
export const inventedFintrafficStation = ({
  id,
  name,
  at,
}: {
  id: number;
  name: string;
  at: LonLat;
}): WireRecord => ({
  type: 'Feature',
  id,
  geometry: { type: 'Point', coordinates: [...at, 0] },
  properties: { id, name, collectionStatus: 'GATHERING', state: null },
});

const SENSOR_IDS = {
  ILMA: 1,
  TIE_1: 3,
  TIE_1_DERIVAATTA: 4,
  TIE_2: 5,
  KASTEPISTE: 9,
  SATEEN_OLOMUOTO_PWDXX: 25,
  KELI_1: 27,
  KELI_2: 28,
  VAROITUS_1: 29,
};
type SensorName = keyof typeof SENSOR_IDS;

interface ReadingFacts {
  id: number;
  measuredAtMs: number;
  /** ILMA is the air, TIE the road and KASTEPISTE the dew point. */
  values: Partial<Record<SensorName, number>>;
}

export const inventedFintrafficReading = ({
  id,
  measuredAtMs,
  values,
}: ReadingFacts): WireRecord & { sensorValues: WireRecord[] } => ({
  id,
  dataUpdatedTime: isoTime(measuredAtMs),
  sensorValues: Object.entries(values).map(([name, value]) => ({
    id: SENSOR_IDS[name as SensorName],
    stationId: id,
    name,
    measuredTime: isoTime(measuredAtMs),
    value,
  })),
});
