import { round } from 'es-toolkit';
import type { Station } from '../hazards/hazard.ts';
import { BROKEN_SENSOR_GAP_C } from '../hazards/thresholds.ts';
import type { FeedRecord } from './road-data-source.ts';
import { PLAUSIBLE_TEMP_C, SENSOR_LAG_MS, WARMEST_ICY_ROAD_C } from './thresholds.ts';

export type Site = Pick<Station, 'id' | 'name' | 'position' | 'roadNumber' | 'source'>;

/** What one sensor, or one group of sensors, measured. */
export interface Measurement {
  atMs: number;
  roadTempC?: number | null;
  airTempC?: number | null;
  dewPointC?: number | null;
  /** Ice, frost or snow on the road. */
  icy?: boolean | null;
  freezingRain?: boolean;
  precipitating?: boolean;
}

const isPlausible = (tempC: number | null | undefined): tempC is number =>
  typeof tempC === 'number' && tempC >= PLAUSIBLE_TEMP_C.min && tempC <= PLAUSIBLE_TEMP_C.max;

/** Makes one station of all the sensors at a site. Its road is the coldest that a working sensor reports. */
export function stationRecord(site: Site, measurements: Measurement[]): FeedRecord {
  const newestMs = measurements.reduce((newest, { atMs }) => Math.max(newest, atMs), 0);
  const current = measurements.filter(({ atMs }) => newestMs - atMs <= SENSOR_LAG_MS);
  const airTempC = current.map((each) => each.airTempC).find(isPlausible) ?? null;
  const dewPointC = current.map((each) => each.dewPointC).find(isPlausible) ?? null;
  // The air is never colder than its dew point, so that can stand in for it.
  const coldestCredibleC = round((airTempC ?? dewPointC ?? -Infinity) - BROKEN_SENSOR_GAP_C, 3);
  const [roadTempC = null] = current
    .map((each) => each.roadTempC)
    .filter(isPlausible)
    .filter((tempC) => tempC >= coldestCredibleC)
    .sort((a, b) => a - b);
  const couldBeIcy = roadTempC === null || roadTempC <= WARMEST_ICY_ROAD_C;
  const station = {
    ...site,
    roadTempC,
    airTempC,
    dewPointC,
    iceReported: current.some(({ icy, freezingRain }) => freezingRain || (icy && couldBeIcy)),
    precipitating: current.some(({ precipitating }) => precipitating),
    measuredAtMs: current.reduce((oldest, { atMs }) => Math.min(oldest, atMs), newestMs),
  };
  return { id: site.id, hazards: [], station };
}
