import type { HttpFetch } from '../../http.ts';
import type { RoadDataSource } from '../road-data-source.ts';
import { cameraFeed } from './cameras.ts';
import { createClient } from './client.ts';
import { roadConditionFeed } from './road-conditions.ts';
import { situationFeed } from './situations.ts';
import { weatherFeed } from './weather.ts';

const TRAFIKVERKET_URL = 'https://api.trafikinfo.trafikverket.se/v2/data.json';

export function createTrafikverket(fetch: HttpFetch, key: string, url = TRAFIKVERKET_URL): RoadDataSource {
  const ask = createClient(fetch, url, key.trim());
  return {
    name: 'Trafikverket',
    host: new URL(url).host,
    authorityFor: 'SE',
    serves: () => true,
    feeds: [situationFeed(ask), roadConditionFeed(ask), weatherFeed(ask), cameraFeed(ask)],
  };
}
