import { z } from 'zod';
import { nothingChanged, type GetJson } from '../download.ts';
import { featureCollection } from '../geojson.ts';
import { rememberingReader, toUpdate } from '../records.ts';
import type { Feed } from '../road-data-source.ts';
import { parseJson } from '../values.ts';
import { acceptedPartOf } from './coverage.ts';
import { messageFormat } from './message.ts';

/** An ETag speaks only for the box that it came with. */
const memoShape = z.object({ url: z.string(), etag: z.string().nullable() });

export function messageFeed(getJson: GetJson, endpoint: string): Feed {
  const read = rememberingReader(messageFormat);
  return {
    id: 'fintraffic.messages',
    subject: 'situations',
    cadence: 'live',
    boxSent: acceptedPartOf,
    async fetch(request) {
      const box = acceptedPartOf(request.box);
      if (!box) return toUpdate(request, read([]), {});
      const url = `${endpoint}?xMin=${box[0]}&yMin=${box[1]}&xMax=${box[2]}&yMax=${box[3]}`;
      const last = parseJson(request.memo, memoShape);
      const etag = last?.url === url ? last.etag : null;
      const reply = await getJson({ url, shape: featureCollection, etag, signal: request.signal });
      if (!reply) return nothingChanged(request.memo);
      return toUpdate(request, read(reply.body.features), {
        memo: JSON.stringify({ url, etag: reply.etag }),
      });
    },
  };
}
