import { z } from 'zod';
import { nothingChanged, type GetJson } from '../download.ts';
import { featureCollection } from '../geojson.ts';
import { readEach, toUpdate, type Batch } from '../records.ts';
import type { Feed, FeedRequest, FeedUpdate } from '../road-data-source.ts';
import { stationRecord, type Site } from '../stations.ts';
import { STATION_LIST_LIFETIME_MS } from '../thresholds.ts';
import { parseJson } from '../values.ts';
import { measurementsFormat, siteFormat } from './station.ts';

const memoShape = z.object({ listedAtMs: z.number(), etag: z.string().nullable() });
const readings = z.object({ stations: z.array(z.unknown()) });

/** Null if the list fails and an earlier one is held: stations do not move, so their readings still serve. */
async function listSites(
  getJson: GetJson,
  url: string,
  { held, signal }: FeedRequest,
): Promise<Batch<Site> | null> {
  try {
    const reply = await getJson({ url, shape: featureCollection, signal });
    return reply && readEach(siteFormat, reply.body.features);
  } catch (error) {
    if (held.size === 0) throw error;
    return null;
  }
}

async function fetchWeather(getJson: GetJson, url: string, request: FeedRequest): Promise<FeedUpdate> {
  const { held, nowMs, signal } = request;
  const last = parseJson(request.memo, memoShape) ?? { listedAtMs: 0, etag: null };
  const listIsDue = held.size === 0 || Math.abs(nowMs - last.listedAtMs) >= STATION_LIST_LIFETIME_MS;
  const list = listIsDue ? await listSites(getJson, url, request) : null;

  const reply = await getJson({ url: `${url}/data`, shape: readings, etag: list ? null : last.etag, signal });
  if (!reply) return nothingChanged(request.memo);
  const { items, malformed } = readEach(measurementsFormat, reply.body.stations);
  const measurements = new Map(items);

  // Every listed station is held, with a reading or without, so the cache doubles as the list.
  const sites = list?.items ?? [...held.values()].flatMap(({ station }) => station ?? []);
  const stations = sites.map((site) => {
    const measured = measurements.get(site.id);
    const inDoubt = !measured && malformed.some(({ id }) => id === null || id === site.id);
    return (inDoubt ? held.get(site.id) : null) ?? stationRecord(site, measured ?? []);
  });
  const memo = JSON.stringify({ listedAtMs: list ? nowMs : last.listedAtMs, etag: reply.etag });
  return toUpdate(
    request,
    { items: stations, malformed: [...(list?.malformed ?? []), ...malformed] },
    { memo },
  );
}

/** Neither call takes a box, and asking for single stations would tell where the car is. */
export const weatherFeed = (getJson: GetJson, stationsUrl: string): Feed => ({
  id: 'fintraffic.weather',
  subject: 'weather',
  cadence: 'live',
  boxSent: () => null,
  fetch: (request) => fetchWeather(getJson, stationsUrl, request),
});
