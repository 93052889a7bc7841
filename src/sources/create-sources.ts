import type { HttpFetch } from '../http.ts';
import { createFintraffic } from './fintraffic/fintraffic.ts';
import type { RoadDataSource } from './road-data-source.ts';
import { createSmhi } from './smhi/smhi.ts';
import { createTrafikverket } from './trafikverket/trafikverket.ts';

/** An address that is left out or empty is the provider's real one. */
export interface SourceSettings {
  fetch: HttpFetch;
  trafikverketKey: string;
  trafikverketUrl?: string;
  smhiUrl?: string;
  fintrafficUrl?: string;
}

export const createSources = (settings: SourceSettings): RoadDataSource[] => [
  createTrafikverket(settings.fetch, settings.trafikverketKey, settings.trafikverketUrl || undefined),
  createSmhi(settings.fetch, settings.smhiUrl || undefined),
  createFintraffic(settings.fetch, settings.fintrafficUrl || undefined),
];
