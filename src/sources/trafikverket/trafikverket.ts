import type { HttpFetch } from '../../http.ts';
import type { Feed, FeedSubject, RoadDataSource } from '../road-data-source.ts';
import { cameraFetcher } from './cameras.ts';
import { createClient } from './client.ts';
import { roadConditionFetcher } from './road-conditions.ts';
import { situationFetcher } from './situations.ts';
import { weatherFetcher } from './weather.ts';

const TRAFIKVERKET_URL = 'https://api.trafikinfo.trafikverket.se/v2/data.json';

const feed = (subject: FeedSubject, cadence: Feed['cadence'], fetch: Feed['fetch']): Feed => ({
  id: `trafikverket.${subject}`,
  subject,
  cadence,
  boxSent: (box) => box,
  fetch,
});

export function createTrafikverket(fetch: HttpFetch, key: string, url = TRAFIKVERKET_URL): RoadDataSource {
  const ask = createClient(fetch, url, key.trim());
  return {
    name: 'Trafikverket',
    host: new URL(url).host,
    authorityFor: 'SE',
    serves: () => true,
    feeds: [
      feed('situations', 'live', situationFetcher(ask)),
      feed('roadConditions', 'live', roadConditionFetcher(ask)),
      feed('weather', 'live', weatherFetcher(ask)),
      feed('cameras', 'daily', cameraFetcher(ask)),
    ],
  };
}
