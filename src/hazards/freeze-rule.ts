import type { Hazard, Station } from './hazard.ts';
import {
  BROKEN_SENSOR_GAP_C,
  DEW_POINT_MARGIN_C,
  FREEZING_ROAD_C,
  READING_LIFETIME_MS,
} from './thresholds.ts';

/** Readings come in tenths of a degree, and binary fractions must not tip one over a limit. */
const differenceC = (aC: number, bC: number): number => Math.round((aC - bC) * 1000) / 1000;

function hasBrokenSensor({ roadTempC, airTempC }: Station): boolean {
  return roadTempC !== null && airTempC !== null && differenceC(airTempC, roadTempC) > BROKEN_SENSOR_GAP_C;
}

/** The road temperature, or null where it is missing or cannot be true. */
export const usableRoadTempC = (station: Station): number | null =>
  hasBrokenSensor(station) ? null : station.roadTempC;

/** Whether the road at a station may freeze, or would if it were `colderByC` colder. */
export function isFreezing(station: Station, colderByC = 0): boolean {
  if (station.iceReported) return true;
  const measuredC = usableRoadTempC(station);
  if (measuredC === null) return false;
  const roadC = differenceC(measuredC, colderByC);
  if (roadC > FREEZING_ROAD_C) return false;
  if (station.precipitating) return true;
  return station.dewPointC !== null && differenceC(roadC, station.dewPointC) <= DEW_POINT_MARGIN_C;
}

export const readingEndsAtMs = (station: Station): number => station.measuredAtMs + READING_LIFETIME_MS;

export function freezeHazardAt(station: Station): Hazard | null {
  if (!isFreezing(station)) return null;
  return {
    id: station.id,
    type: 'freezeRisk',
    geometry: { type: 'Point', coordinates: station.position },
    roadNumber: station.roadNumber,
    bearingDeg: null,
    severity: station.iceReported ? 2 : 1,
    evidence: { kind: 'station', stationName: station.name },
    description: '',
    validFromMs: null,
    validToMs: readingEndsAtMs(station),
    source: station.source,
    stationId: station.id,
  };
}
