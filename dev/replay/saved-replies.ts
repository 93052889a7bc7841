import { z } from 'zod';
import type { HttpRequest } from '../../src/http.ts';

/** A provider's reply as someone saved it. It is served as it is, whatever its shape. */
export interface SavedReply {
  text: string;
  json: unknown;
}

export interface SavedReplies {
  trafikverket: SavedReply[];
  smhi?: SavedReply;
  fintrafficMessages?: SavedReply;
  fintrafficStations?: SavedReply;
  fintrafficReadings?: SavedReply;
}

const envelope = z.object({ RESPONSE: z.object({ RESULT: z.array(z.record(z.string(), z.unknown())) }) });
const refusal = z.object({ ERROR: z.object({ SOURCE: z.literal('Security') }) });

const NO_FEATURES = '{"type":"FeatureCollection","features":[]}';

function trafikverketReply(saved: SavedReply[], objectType: string): Response {
  const files = saved.map(({ text, json }) => {
    const results = envelope.safeParse(json).data?.RESPONSE.RESULT ?? [];
    const objectTypes = results.flatMap(Object.keys).filter((key) => key !== 'INFO' && key !== 'ERROR');
    return { text, results, objectTypes };
  });
  // A file that names no object type is an error or of the wrong shape, unless it is just an empty result.
  const forAll = files.find(
    ({ results, objectTypes }) =>
      objectTypes.length === 0 && (results.length === 0 || results.some((result) => 'ERROR' in result)),
  );
  if (forAll) {
    const refused = forAll.results.some((result) => refusal.safeParse(result).success);
    return new Response(forAll.text, { status: refused ? 401 : 200 });
  }
  const results = files.flatMap((file) => file.results).filter((result) => objectType in result);
  const records =
    results.length === 1 ? results[0]?.[objectType] : results.flatMap((result) => result[objectType]);
  return Response.json({ RESPONSE: { RESULT: [Object.assign({}, ...results, { [objectType]: records })] } });
}

/** A provider without a file answers that it has nothing. */
export function answerFromSaved(saved: SavedReplies, url: string, { body }: HttpRequest): Response {
  const objectType = /objecttype="(\w+)"/.exec(body ?? '')?.[1];
  if (objectType) return trafikverketReply(saved.trafikverket, objectType);
  const { pathname } = new URL(url);
  if (pathname.endsWith('/warning.json')) return new Response(saved.smhi?.text ?? '[]');
  if (pathname.endsWith('/traffic-announcements'))
    return new Response(saved.fintrafficMessages?.text ?? NO_FEATURES);
  if (pathname.endsWith('/stations')) return new Response(saved.fintrafficStations?.text ?? NO_FEATURES);
  if (pathname.endsWith('/stations/data'))
    return new Response(saved.fintrafficReadings?.text ?? '{"stations":[]}');
  return new Response(null, { status: 404 });
}
