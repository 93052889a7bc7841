import { z } from 'zod';
import { parseRoadNumbers } from '../../hazards/road-number.ts';
import { position } from '../geojson.ts';
import type { RecordFormat } from '../records.ts';
import type { Measurement, Site } from '../stations.ts';
import { freeText, instantMs, peek, providerId } from '../values.ts';

const ID_PREFIX = 'fintraffic:station:';

/** Parts of a name that tell of the equipment: "OptX2", "R", "2". */
const EQUIPMENT = /^(Opt([A-Z\d]\w*)?|[A-Z\d]+)$/;

const listedStation = z.object({
  geometry: z.object({ coordinates: position }),
  properties: z.object({ id: providerId, name: z.string().trim().min(1).max(100) }),
});

/** A name such as "vt1_Espoo_Nupuri" holds the road, the municipality and the place. */
function readSite(raw: unknown): Site {
  const { geometry, properties } = listedStation.parse(raw);
  const parts = properties.name.split('_');
  const [roadNumber = null] = parseRoadNumbers(parts[0]);
  const spoken = parts.slice(roadNumber ? 1 : 0).filter((part) => !EQUIPMENT.test(part));
  return {
    id: `${ID_PREFIX}${properties.id}`,
    name: (spoken.length > 0 ? spoken : parts).join(' '),
    position: geometry.coordinates,
    roadNumber,
    source: 'neighbourAgency',
  };
}

export const siteFormat: RecordFormat<Site> = {
  idPrefix: ID_PREFIX,
  peekId: (raw) => peek(peek(raw, 'properties'), 'id'),
  read: readSite,
};

const SURFACE = { frost: 5, snow: 6, ice: 7, slush: 9 };
/** Not a rising scale. */
const WARNING = { alarm: 2, frost: 3, rain: 4 };
const PRECIPITATION = { faint: 8, freezingDrizzle: 18, freezingRain: 19 };

type Interpret = (value: number) => Omit<Measurement, 'atMs'>;

const SENSORS: { ids: number[]; interpret: Interpret }[] = [
  // ILMA
  { ids: [1], interpret: (airTempC) => ({ airTempC }) },
  // TIE_1 to TIE_4
  { ids: [3, 5, 101, 111], interpret: (roadTempC) => ({ roadTempC }) },
  // KASTEPISTE
  { ids: [9], interpret: (dewPointC) => ({ dewPointC }) },
  // KELI_1 to KELI_4, and the two optical ones
  {
    ids: [27, 28, 105, 115, 174, 184],
    interpret: (code) => ({ icy: Object.values(SURFACE).includes(code) }),
  },
  // VAROITUS_1 to VAROITUS_4, and the two optical ones
  {
    ids: [29, 30, 106, 116, 175, 185],
    interpret: (code) => ({
      icy: code === WARNING.alarm || code === WARNING.frost,
      precipitating: code === WARNING.rain,
    }),
  },
  // SATEEN_OLOMUOTO_PWDXX
  {
    ids: [25],
    interpret: (code) => ({
      precipitating: code >= PRECIPITATION.faint && code <= PRECIPITATION.freezingRain,
      freezingRain: code === PRECIPITATION.freezingDrizzle || code === PRECIPITATION.freezingRain,
    }),
  },
];

const INTERPRET_BY_SENSOR = new Map<unknown, Interpret>(
  SENSORS.flatMap(({ ids, interpret }) => ids.map((id) => [id, interpret] as const)),
);

/** A station has about a hundred sensors, and validating the unused ones would cost most of a refresh. */
function isUnused(sensor: unknown): boolean {
  const id = peek(sensor, 'id');
  return typeof id === 'number' && !INTERPRET_BY_SENSOR.has(id);
}

const sensorValue = z.object({
  id: z.number(),
  value: z.number().nullable(),
  measuredTime: instantMs,
  reliability: freeText,
});

const stationData = z.object({
  id: providerId,
  sensorValues: z.preprocess(
    (sensors) => (Array.isArray(sensors) ? sensors.filter((sensor) => !isUnused(sensor)) : sensors),
    z.array(sensorValue),
  ),
});

function readMeasurements(raw: unknown): [stationId: string, Measurement[]] {
  const { id, sensorValues } = stationData.parse(raw);
  const measurements = sensorValues.flatMap(({ id: sensorId, value, measuredTime, reliability }) =>
    value === null || reliability === 'FAULTY'
      ? []
      : { atMs: measuredTime, ...INTERPRET_BY_SENSOR.get(sensorId)?.(value) },
  );
  return [`${ID_PREFIX}${id}`, measurements];
}

export const measurementsFormat: RecordFormat<[stationId: string, Measurement[]]> = {
  idPrefix: ID_PREFIX,
  peekId: (raw) => peek(raw, 'id'),
  read: readMeasurements,
};
