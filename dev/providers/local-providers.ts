import type { HttpFetch } from '../../src/http.ts';
import { faultyReply, type Fault } from './faults.ts';
import { answerFintraffic, FINTRAFFIC_ENDPOINTS } from './local-fintraffic.ts';
import { LocalTrafikverket } from './local-trafikverket.ts';
import { withEtag, type Endpoint, type ProviderRecords, type Received } from './wire.ts';

const TRAFIKVERKET_PATH = '/v2/data.json';
const SMHI_PATH = '/ibww/api/version/1/warning.json';

/** The settings that point the real sources at a server that plays the providers. */
export const addressesAt = (
  origin: string,
): { trafikverketUrl: string; smhiUrl: string; fintrafficUrl: string } => ({
  trafikverketUrl: `${origin}${TRAFIKVERKET_PATH}`,
  smhiUrl: `${origin}${SMHI_PATH}`,
  fintrafficUrl: origin,
});

/** Plays Trafikverket, SMHI and Fintraffic from JSON records, and refuses what they are known to refuse. */
export class LocalProviders {
  /** May be changed at any time. ETags and change ids follow. */
  readonly records: ProviderRecords;
  /** How requests fail from now on. */
  faults: Partial<Record<Endpoint | 'all', Fault>> = {};
  private readonly trafikverket: LocalTrafikverket;

  constructor(records: Partial<ProviderRecords> = {}) {
    this.records = {
      situations: [],
      roadConditions: [],
      measurepoints: [],
      cameras: [],
      smhiWarnings: [],
      fintrafficMessages: [],
      fintrafficStations: [],
      fintrafficReadings: [],
      ...records,
    };
    this.trafikverket = new LocalTrafikverket(this.records);
  }

  /** Answers in place of the network, whatever the host. Any key is accepted. */
  readonly fetch: HttpFetch = (url, { method, headers, body = '', signal }) =>
    this.answer({
      url: new URL(url),
      method,
      headers: new Headers({ ...headers, 'Accept-Encoding': 'gzip' }),
      body,
      signal,
    });

  async answer(request: Received): Promise<Response> {
    const { pathname } = request.url;
    const fintraffic = FINTRAFFIC_ENDPOINTS.get(pathname);
    const endpoint =
      pathname === SMHI_PATH ? 'smhiWarnings' : (fintraffic ?? this.trafikverket.endpointOf(request));
    const fault = (endpoint && this.faults[endpoint]) ?? this.faults.all;
    const faulty = fault && (await faultyReply(fault, request.signal));
    if (faulty) return faulty;
    if (pathname === TRAFIKVERKET_PATH) return this.trafikverket.answer(request, fault);
    if (fault === 'retired' || request.method !== 'GET') return new Response(null, { status: 404 });
    if (pathname === SMHI_PATH) return withEtag(request, this.records.smhiWarnings);
    return fintraffic
      ? answerFintraffic(request, fintraffic, this.records[fintraffic])
      : new Response(null, { status: 404 });
  }

  /** As Trafikverket does with deletions that are a day old. */
  forgetDeletions(): void {
    this.trafikverket.forgetDeletions();
  }
}
