import { z } from 'zod';
import type { HttpFetch } from '../../http.ts';
import { createGetJson, nothingChanged, type GetJson } from '../download.ts';
import { rememberingReader, toUpdate } from '../records.ts';
import type { Feed, RoadDataSource } from '../road-data-source.ts';
import { areasOf, warningAreaFormat } from './warning-area.ts';

const SMHI_URL = 'https://opendata-download-warnings.smhi.se/ibww/api/version/1/warning.json';

const warningList = z.array(z.unknown());

/** The list covers all of Sweden, so the request names no place. */
function warningFeed(getJson: GetJson, url: string): Feed {
  const read = rememberingReader(warningAreaFormat);
  return {
    id: 'smhi.warnings',
    subject: 'weatherWarnings',
    cadence: 'live',
    boxSent: () => null,
    async fetch(request) {
      const reply = await getJson({ url, shape: warningList, etag: request.memo, signal: request.signal });
      if (!reply) return nothingChanged(request.memo);
      return toUpdate(request, read(reply.body.flatMap(areasOf)), { memo: reply.etag });
    },
  };
}

export const createSmhi = (fetch: HttpFetch, url = SMHI_URL): RoadDataSource => ({
  name: 'SMHI',
  host: new URL(url).host,
  authorityFor: null,
  serves: () => true,
  feeds: [warningFeed(createGetJson(fetch), url)],
});
