import { z } from 'zod';
import type { HttpFetch } from '../../http.ts';
import { download, failureOfStatus, wrongShape, type Reply } from '../download.ts';
import { SourceError, type SourceErrorKind } from '../road-data-source.ts';
import { freeText, inessential, joinTexts, parseJson } from '../values.ts';
import { requestXml, type Query } from './query.ts';

export interface Answer {
  raws: unknown[];
  extent: 'everything' | 'cutOff';
  changeId: string | null;
}

export type Ask = (query: Query, signal: AbortSignal) => Promise<Answer>;

const PARTIAL_CONTENT = 206;
const BAD_REQUEST = 400;
const MAX_MESSAGE_LENGTH = 200;

/** A withdrawn version is also reported as an unknown type or field. Only a new release mends any of them. */
const RETIRED = /schemaversion|ObjectType .{1,60} does not exist|Invalid query attribute/i;
const QUOTA = /quota|rate limit|too many requests/i;
const CUT_OFF = /Maximum response size/i;

const providerError = z.object({ SOURCE: freeText, MESSAGE: freeText });
type ProviderError = z.infer<typeof providerError>;

const results = z
  .object({
    RESPONSE: z.object({
      RESULT: z
        .array(
          z.looseObject({
            ERROR: providerError.optional(),
            // A string, since its 19 digits are more than a number holds.
            INFO: inessential(z.object({ LASTCHANGEID: z.string().regex(/^\d{1,30}$/) })),
          }),
        )
        .min(1),
    }),
  })
  .transform(({ RESPONSE }) => RESPONSE.RESULT);

function failureOf(status: number, { SOURCE, MESSAGE = '' }: ProviderError): SourceErrorKind {
  if (SOURCE === 'Security' || QUOTA.test(MESSAGE)) return 'refused';
  if (CUT_OFF.test(MESSAGE)) return 'cutOff';
  return RETIRED.test(MESSAGE) ? 'retired' : failureOfStatus(status);
}

function refusal(status: number, error: ProviderError, key: string): SourceError {
  const said = error.MESSAGE?.replaceAll(key, '***').slice(0, MAX_MESSAGE_LENGTH);
  return new SourceError(failureOf(status, error), joinTexts([`HTTP ${status}`, said], ': '));
}

function interpret({ status, text }: Reply, typeName: string, key: string): Answer | SourceError {
  const all = parseJson(text, results);
  const error = all?.find(({ ERROR }) => ERROR)?.ERROR;
  if (status !== 200 && status !== PARTIAL_CONTENT) return refusal(status, error ?? {}, key);
  if (!all) return wrongShape();

  const own = all.filter((result) => typeName in result);
  const lists = own.map((result) => result[typeName]);
  const raws = lists.flat();
  // An error can come under any status, and beside data that it has cut short.
  if (error && raws.length === 0) return refusal(status, error, key);
  // With no matches the list may be left out, but then nothing else is there in its place.
  const renamed = own.length === 0 && all.some(({ INFO, ...rest }) => Object.keys(rest).length > 0);
  if (renamed || !lists.every(Array.isArray)) return wrongShape();

  if (error || status === PARTIAL_CONTENT) return { raws, extent: 'cutOff', changeId: null };
  return { raws, extent: 'everything', changeId: (own[0] ?? all[0])?.INFO?.LASTCHANGEID ?? null };
}

export function createClient(fetch: HttpFetch, url: string, key: string): Ask {
  const headers = { 'Content-Type': 'text/xml' };
  const post = (query: Query, signal: AbortSignal): Promise<Reply> =>
    download(fetch, url, { method: 'POST', headers, body: requestXml(key, query), signal });

  return async (query, signal) => {
    if (!key) throw new SourceError('refused', 'No Trafikverket key is set.');
    const reply = await post(query, signal);
    let answer = interpret(reply, query.type.name, key);
    // Should the service turn down our form of box filter, the whole country is dearer but known to work.
    if (reply.status === BAD_REQUEST && answer instanceof SourceError && answer.kind === 'unreadable') {
      answer = interpret(await post({ ...query, area: null }, signal), query.type.name, key);
    }
    if (answer instanceof SourceError) throw answer;
    return answer;
  };
}
