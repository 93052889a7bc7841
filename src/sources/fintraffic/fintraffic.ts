import type { HttpFetch } from '../../http.ts';
import { createGetJson } from '../download.ts';
import type { RoadDataSource } from '../road-data-source.ts';
import { reachesFinland } from './coverage.ts';
import { messageFeed } from './messages.ts';
import { weatherFeed } from './weather.ts';

const FINTRAFFIC_URL = 'https://tie.digitraffic.fi';

/** Fintraffic asks each app to name itself. It is the same for every user. */
const HEADERS = { 'Digitraffic-User': 'RoadSafetyVoiceAlert/1' };

export function createFintraffic(fetch: HttpFetch, url = FINTRAFFIC_URL): RoadDataSource {
  const getJson = createGetJson(fetch, HEADERS);
  const api = `${url.replace(/\/$/, '')}/api`;
  return {
    name: 'Fintraffic',
    host: new URL(url).host,
    authorityFor: 'FI',
    serves: reachesFinland,
    feeds: [
      messageFeed(getJson, `${api}/traffic-message/v2/traffic-announcements`),
      weatherFeed(getJson, `${api}/weather/v2/stations`),
    ],
  };
}
