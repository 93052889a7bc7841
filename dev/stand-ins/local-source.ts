import type { Box } from '../../src/geo/geometry.ts';
import type { Hazard, Station } from '../../src/hazards/hazard.ts';
import {
  SourceError,
  type Feed,
  type FeedRequest,
  type FeedUpdate,
  type RoadDataSource,
  type SourceErrorKind,
} from '../../src/sources/road-data-source.ts';

/** A road authority that answers with the hazards and stations that it is given, with no HTTP. */
export class LocalSource implements RoadDataSource {
  readonly name = 'Local data';
  readonly host = 'localhost';
  readonly authorityFor = 'SE';
  readonly feeds: Feed[] = [
    {
      id: 'local',
      subject: 'situations',
      cadence: 'live',
      boxSent: (box) => box,
      fetch: (request) => this.answer(request),
    },
  ];
  hazards: Hazard[] = [];
  stations: Station[] = [];
  /** How requests fail from now on. `hang` never answers. */
  fault: SourceErrorKind | 'hang' | null = null;
  readonly requests: { atMs: number; box: Box }[] = [];

  serves(): boolean {
    return true;
  }

  private answer({ box, nowMs }: FeedRequest): Promise<FeedUpdate> {
    this.requests.push({ atMs: nowMs, box });
    if (this.fault === 'hang') return new Promise(() => undefined);
    if (this.fault && this.fault !== 'cutOff')
      return Promise.reject(new SourceError(this.fault, 'A staged failure.'));
    const records = [
      ...this.hazards.map((hazard) => ({ id: hazard.id, hazards: [hazard], station: null })),
      ...this.stations.map((station) => ({ id: station.id, hazards: [], station })),
    ];
    return Promise.resolve({ extent: this.fault ?? 'everything', records, skipped: [], memo: null });
  }
}
