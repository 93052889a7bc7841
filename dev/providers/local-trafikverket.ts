import type { Fault } from './faults.ts';
import {
  fieldsAskedFor,
  fieldsNamedBy,
  matches,
  namesBox,
  parseRequest,
  type Query,
} from './trafikverket-query.ts';
import { SCHEMAS, type TypeSchema } from './trafikverket-schema.ts';
import type { Endpoint, ProviderRecords, Received, WireRecord } from './wire.ts';

const ACCEPTED_CONTENT = /^(text\/xml|application\/xml|text\/plain)\b/;

interface Version {
  json: string;
  changeId: bigint;
  removed: boolean;
}

const reply = (result: object, status = 200): Response =>
  new Response(JSON.stringify({ RESPONSE: { RESULT: [result] } }), { status });

const refusal = (status: number, MESSAGE: string, SOURCE = 'Request'): Response =>
  reply({ ERROR: { SOURCE, MESSAGE } }, status);

function objectionTo(query: Query, { version, fields }: TypeSchema, fault?: Fault): string | null {
  const { objecttype: type, schemaversion } = query;
  const current = fault === 'retired' ? '9.9' : version;
  if (schemaversion !== current) {
    return `${type} does not contain schemaversion ${schemaversion}. Valid versions for ${type} are ${current}`;
  }
  const unknown = fieldsNamedBy(query).find(
    (name) => !fields.some((field) => `${field}.`.startsWith(`${name}.`)),
  );
  if (unknown) return `Invalid query attribute ${type}.${unknown}`;
  return fault === 'noBoxFilter' && namesBox(query) ? 'Unsupported shape' : null;
}

export class LocalTrafikverket {
  private readonly records: ProviderRecords;
  private readonly histories = new Map<Endpoint, Map<unknown, Version>>();
  /** Like the real ones, too large for a number. */
  private lastChangeId = 7_000_000_000_000_000_000n;

  constructor(records: ProviderRecords) {
    this.records = records;
  }

  endpointOf({ body }: Received): Endpoint | undefined {
    return SCHEMAS.get(parseRequest(body)?.query.objecttype ?? '')?.endpoint;
  }

  answer({ method, headers, body }: Received, fault?: Fault): Response {
    const request =
      method === 'POST' && ACCEPTED_CONTENT.test(headers.get('Content-Type') ?? '') && parseRequest(body);
    if (!request) return refusal(400, 'The request cannot be read');
    if (!request.key || fault === 'badKey') return refusal(401, 'Invalid authentication', 'Security');
    if (fault === 'errorUnder200') return refusal(200, 'An internal error occurred', 'Server');
    const { query } = request;
    const schema = SCHEMAS.get(query.objecttype);
    if (!schema || query.namespace?.toLowerCase() !== schema.namespace) {
      return refusal(400, `ObjectType '${query.objecttype}' does not exists.`);
    }
    const objection = objectionTo(query, schema, fault);
    if (objection) return refusal(400, objection);

    const found = this.candidates(schema.endpoint, query.changeid)
      .filter((record) => (query.includedeletedobjects || record.Deleted !== true) && matches(record, query))
      .map((record) => fieldsAskedFor(record, query));
    const INFO = query.changeid === undefined ? undefined : { LASTCHANGEID: String(this.lastChangeId) };
    if (fault !== 'cutOff') return reply({ [query.objecttype]: found, INFO });
    const ERROR = { SOURCE: 'Request', MESSAGE: 'Maximum response size is reached' };
    return reply({ [query.objecttype]: found.slice(0, Math.ceil(found.length / 2)), INFO, ERROR }, 206);
  }

  forgetDeletions(): void {
    for (const endpoint of this.histories.keys()) {
      const history = this.noteChanges(endpoint);
      for (const [id, { removed }] of history) if (removed) history.delete(id);
    }
  }

  private candidates(endpoint: Endpoint, since: bigint | undefined): WireRecord[] {
    if (since === undefined) return this.records[endpoint];
    return [...this.noteChanges(endpoint).values()]
      .filter(({ changeId }) => changeId > since)
      .map(({ json, removed }) => ({
        ...(JSON.parse(json) as WireRecord),
        ...(removed && { Deleted: true }),
      }));
  }

  /** Gives a new change id to each record that was added, edited or removed since the last look. */
  private noteChanges(endpoint: Endpoint): Map<unknown, Version> {
    const history = this.histories.get(endpoint) ?? new Map<unknown, Version>();
    this.histories.set(endpoint, history);
    const present = new Map(this.records[endpoint].map((record) => [record.Id, JSON.stringify(record)]));
    for (const id of new Set([...history.keys(), ...present.keys()])) {
      const last = history.get(id);
      const json = present.get(id) ?? last!.json;
      const removed = !present.has(id);
      if (json !== last?.json || removed !== last.removed)
        history.set(id, { json, removed, changeId: ++this.lastChangeId });
    }
    return history;
  }
}
