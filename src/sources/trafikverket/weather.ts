import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { rememberingReader, toUpdate } from '../records.ts';
import type { Feed, FeedRecord } from '../road-data-source.ts';
import { stationRecord, type Measurement, type Site } from '../stations.ts';
import { peek, providerId } from '../values.ts';
import type { Ask } from './client.ts';
import { within } from './query.ts';
import { swedishTimeMs } from './swedish-time.ts';
import { wktPoint } from './wkt.ts';

const MEASUREPOINT = { name: 'WeatherMeasurepoint', namespace: 'Road.WeatherInfo', version: '2.1' };
const ID_PREFIX = 'trafikverket:station:';

const OBSERVED = [
  'Sample',
  'Surface.Temperature.Value',
  'Surface.Ice',
  'Surface.Snow',
  'Air.Temperature.Value',
  'Air.Dewpoint.Value',
  'Weather.Precipitation',
];
const FIELDS = {
  INCLUDE: ['Id', 'Deleted', 'Name', 'Geometry.WGS84', ...OBSERVED.map((name) => `Observation.${name}`)],
};

const PRECIPITATION = ['rain', 'freezing_rain', 'snow', 'sleet', 'yes'];

/** Measuring point 2214100, "2214 Kävstabron Fjärryta", is an extra road sensor of station 2214. */
const EXTRA_SENSOR = /^(?:(\d+) )?(.+) Fjärryta/i;
const SENSOR_SUFFIX = /1\d\d$/;

const temperature = z.object({ Value: z.number().nullish() }).nullish();

const measurepoint = z.object({
  Id: providerId,
  Name: z.string().trim().min(1).max(100),
  Geometry: z.object({ WGS84: wktPoint }),
  Observation: z.object({
    Sample: swedishTimeMs,
    Surface: z
      .object({ Temperature: temperature, Ice: z.boolean().nullish(), Snow: z.boolean().nullish() })
      .nullish(),
    Air: z.object({ Temperature: temperature, Dewpoint: temperature }).nullish(),
    Weather: z.object({ Precipitation: z.string().nullish() }).nullish(),
  }),
});

interface Measurepoint {
  site: Site;
  isExtra: boolean;
  measurement: Measurement;
  /** The station, where this is its only measuring point. */
  alone: FeedRecord;
}

function readMeasurepoint(raw: unknown): Measurepoint | null {
  if (peek(raw, 'Deleted') === true) return null;
  const { Id, Name, Geometry, Observation } = measurepoint.parse(raw);
  const { Sample, Surface, Air, Weather } = Observation;
  const extra = EXTRA_SENSOR.exec(Name);
  const site: Site = {
    id: `${ID_PREFIX}${extra ? (extra[1] ?? String(Id).replace(SENSOR_SUFFIX, '')) : Id}`,
    // "GBG" marks a kind of station, and is no part of the place's name.
    name: (extra?.[2] ?? Name).replace(/ GBG$/, ''),
    position: Geometry.WGS84,
    roadNumber: null,
    source: 'roadAuthority',
  };
  const measurement = {
    atMs: Sample,
    roadTempC: Surface?.Temperature?.Value,
    airTempC: Air?.Temperature?.Value,
    dewPointC: Air?.Dewpoint?.Value,
    icy: Surface?.Ice || Surface?.Snow,
    freezingRain: Weather?.Precipitation === 'freezing_rain',
    precipitating: PRECIPITATION.includes(Weather?.Precipitation ?? ''),
  };
  return { site, isExtra: extra !== null, measurement, alone: stationRecord(site, [measurement]) };
}

function toStation(points: Measurepoint[]): FeedRecord {
  const main = points.find(({ isExtra }) => !isExtra) ?? points[0]!;
  if (points.length === 1) return main.alone;
  return stationRecord(
    main.site,
    points.map(({ measurement }) => measurement),
  );
}

/** Every station has a new reading at every refresh, so a change id would save nothing. */
export function weatherFetcher(ask: Ask): Feed['fetch'] {
  const read = rememberingReader({
    idPrefix: ID_PREFIX,
    peekId: (raw) => peek(raw, 'Id'),
    read: readMeasurepoint,
  });
  return async (request) => {
    const area = within('Geometry.WGS84', request.box);
    const { raws, extent } = await ask({ type: MEASUREPOINT, area, fields: FIELDS }, request.signal);
    const { items, malformed } = read(raws);
    // An extra sensor has no dew point, so by itself it must not replace the reading that is held.
    const keptIds = new Set(malformed.map(({ id }) => id).filter((id) => id && request.held.has(id)));
    const points = items.filter((point) => point !== null).filter(({ site }) => !keptIds.has(site.id));
    const stations = Object.values(groupBy(points, ({ site }) => site.id)).map(toStation);
    return toUpdate(request, { items: stations, malformed }, { extent });
  };
}
